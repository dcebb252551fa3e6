import {randomUUID} from 'node:crypto';
import {io} from 'socket.io-client';
import {afterAll, afterEach, expect, onTestFinished} from 'vitest';
import {
  addUser,
  createCompany,
  createPhone,
  startServer,
  type TestServerOptions,
} from './support';

/** Set SEED to try the properties on other cases. */
export const SEED = Number(process.env.SEED ?? 1);

export const VEHICLE = {plate: 'ABC-1D23', startOdometer: 120_300};
export const SITE = {name: 'North Dock', lat: 52.52, lng: 13.405, radiusM: 100};
export const TEMPLATE = {
  name: 'Walk-round',
  moment: 'start_day',
  items: [
    {key: 'lights', label: 'Lights work', kind: 'yes_no', required: true},
  ],
};
export const AWKWARD_TEXT = `🚚 مرحبا "O'Neil" <b>&amp;</b> \\ $1 {a,b}`;

/** A server for one test file, whose clock a test can put forward until it ends. */
export async function serverForFile(options: TestServerOptions = {}) {
  let ahead = 0;
  const server = await startServer({now: () => Date.now() + ahead, ...options});
  afterAll(() => server.stop());
  afterEach(() => {
    ahead = 0;
  });
  return {...server, passTime: (ms: number) => (ahead += ms)};
}

/** A company of one supervisor and one driver, with a truck to bind. */
export async function createTeam(server, details = {}) {
  const boss = await createCompany(server, details);
  const driver = await addUser(server, boss);
  const add = (things: string, body: object) =>
    boss.ok('PUT', `/${things}/${randomUUID()}`, body);
  const vehicle = await add('vehicles', VEHICLE);
  return {
    boss,
    driver,
    add,
    vehicle,
    truck: {method: 'qr', vehicleId: vehicle.id},
    phone: createPhone(driver),
    desk: createPhone(boss),
    reviews: async () => (await boss.ok('GET', '/reviews')).reviews,
  };
}

export async function ledgerIds(server, user: {id: string}) {
  const rows = await server.rows(
    'select id from ledger where user_id = $1 order by position',
    [user.id],
  );
  return idsOf(rows);
}

export function idsOf(things: {id: string}[]) {
  return things.map(thing => thing.id);
}

export function statusesOf(answers: {status: number}[]) {
  return answers.map(answer => answer.status).sort();
}

export function times<Value>(count: number, make: (index: number) => Value) {
  return Array.from({length: count}, (_, index) => make(index));
}

export function eventually(read: () => unknown) {
  return expect.poll(read, {timeout: 60_000});
}

/** Connects a socket for the length of the test. Rejects with the server's refusal. */
export async function connect(
  {url}: {url: string},
  {token}: {token?: string},
  extraHeaders = {},
) {
  const socket = io(url, {
    auth: {token},
    extraHeaders,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => {
    socket.close();
  });
  const events = [];
  socket.onAny((name, body) => events.push({name, body}));
  const closed = new Promise(resolve => socket.on('disconnect', resolve));
  await new Promise((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return {
    closed,
    events,
    heard: (wanted: string) =>
      events.filter(({name}) => name === wanted).map(({body}) => body),
    ask: (name: string, body: unknown) => socket.emitWithAck(name, body),
    tell: (name: string) => socket.emit(name),
  };
}

/** Empties the journal, which is quicker than a new driver for each run of a property. */
export async function forgetRecords(server) {
  const tables = [
    'ledger',
    'journeys',
    'trips',
    'visits',
    'messages',
    'threads',
    'reviews',
  ];
  await server.rows(tables.map(table => `delete from ${table}`).join(';'));
}
