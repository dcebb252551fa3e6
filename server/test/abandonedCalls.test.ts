import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';
import {test, vi} from 'vitest';
import {openDatabaseRelay} from './databaseRelay';
import {connect, createTeam, SITE, times} from './harness';
import {
  createClient,
  createScratchDatabase,
  envelope,
  newLogin,
  startServer,
} from './support';

/** Servers behind a relay, and a connection of the test's own, which sees only what is committed. */
async function setUp(onTestFinished, poolSize: number, serverCount = 1) {
  const database = await createScratchDatabase();
  const relay = await openDatabaseRelay(database.url);
  const servers = await Promise.all(
    times(serverCount, () => startServer({databaseUrl: relay.url, poolSize})),
  );
  const witness = new pg.Client(database.url);
  await witness.connect();
  onTestFinished(async () => {
    await witness.end();
    await Promise.all(servers.map(server => server.stop()));
    await database.drop();
  });
  const count = async (rows: string) =>
    (await witness.query(`select from ${rows}`)).rowCount;
  return {relay, servers, witness, count, ...(await createTeam(servers[0]))};
}

const CALLS = {
  'a sign-in': ({boss}) =>
    boss.call('POST', '/auth/login', {
      email: boss.email,
      password: boss.password,
    }),
  'an invite': ({boss}) =>
    boss.call('POST', '/invites', {
      ...newLogin(),
      fullName: 'Lena Vogt',
      role: 'driver',
    }),
};

test.concurrent.for([
  ['a sign-in', 'begin'],
  ['an invite', 'begin'],
  ['an invite', 'commit'],
])(
  'after PostgreSQL is silent for 13 s as %s says %s, every acknowledged record is committed',
  async ([call, statement], {expect, onTestFinished}) => {
    const world = await setUp(onTestFinished, 1);
    const silence = world.relay.delay(new RegExp(`${statement}\0`), 13_000);
    expect((await CALLS[call](world)).status).toBe(503);
    await silence;

    const {phone} = world;
    await phone.deliver(...times(20, index => phone.message(`No. ${index}`)));
    expect(await world.count('ledger')).toBe(20);
  },
);

test.concurrent(
  'a connection handed back inside a transaction is never used again',
  async ({expect, onTestFinished}) => {
    const {servers, phone, count} = await setUp(onTestFinished, 1);
    const client = await servers[0].db.pool.connect();
    await client.query('begin');
    client.release();
    await phone.deliver(phone.message('On my way'));
    expect(await count('ledger')).toBe(1);
  },
);

test.concurrent(
  'a write whose transaction could not begin is not committed by itself',
  async ({expect, onTestFinished}) => {
    const {servers, count} = await setUp(onTestFinished, 1);
    const {db} = servers[0];
    db.pool.once('acquire', client =>
      vi
        .spyOn(client, 'query')
        .mockImplementationOnce(() => client.query('begin badly')),
    );
    await expect(
      db
        .transaction()
        .execute(tx =>
          tx.updateTable('users').set({fullName: 'Nobody'}).execute(),
        ),
    ).rejects.toThrow('badly');
    await db.selectFrom('users').execute();
    expect(await count(`users where full_name = 'Nobody'`)).toBe(0);
  },
);

test.concurrent.for(['ledger', 'visits', 'journeys'])(
  'a record whose insert into %s fails is neither acknowledged nor half stored',
  async (table, {expect, onTestFinished}) => {
    const {witness, phone, count} = await setUp(onTestFinished, 1);
    const stored = async () => [
      await count('ledger'),
      await count('visits'),
      await count('journeys'),
    ];
    const arrival = phone.day(Date.now()).record('visit', 0, {
      visitId: randomUUID(),
      siteId: randomUUID(),
      step: 'arrived',
      source: 'manual',
    });
    await witness.query(
      `alter table ${table} add constraint shut check (false)`,
    );
    expect((await phone.send(arrival)).status).toBe(500);
    expect(await stored()).toEqual([0, 0, 0]);

    await witness.query(`alter table ${table} drop constraint shut`);
    await phone.deliver(arrival);
    expect(await stored()).toEqual([1, 1, 1]);
  },
);

test.concurrent(
  'while the ledger is locked, two servers stay within their pools and lose nothing',
  async ({expect, onTestFinished}) => {
    const poolSize = 2;
    const world = await setUp(onTestFinished, poolSize, 2);
    const {servers, witness, count, phone, driver} = world;
    await witness.query('begin; lock table ledger');

    const calls = [];
    let mostConnections = 0;
    for (let second = 0; second < 23; second++) {
      for (const {url} of servers) {
        const client = createClient(url, driver.token);
        const item = envelope(phone.message(`Second ${second}`));
        calls.push(client.call('POST', '/outbox', item));
        calls.push(client.call('GET', '/timeline'));
      }
      await sleep(1000);
      await witness.query('select pg_stat_clear_snapshot()');
      const open = await count(`pg_stat_activity
        where datname = current_database() and application_name = 'dayhaul'`);
      mostConnections = Math.max(mostConnections, open);
    }
    await witness.query('commit');

    const stored = (await Promise.all(calls)).filter(
      ({body}) => body.status === 'stored',
    );
    await phone.deliver(...times(20, index => phone.message(`No. ${index}`)));
    expect(await count('ledger')).toBe(stored.length + 20);
    // Each server has two more for its socket events.
    expect(mostConnections).toBeLessThanOrEqual(2 * (poolSize + 2));
  },
);

test.concurrent(
  'PostgreSQL ends a transaction whose server has gone silent, and frees its locks',
  async ({expect, onTestFinished}) => {
    const {servers, witness} = await setUp(onTestFinished, 1);
    const client = await servers[0].db.pool.connect();
    await client.query('begin; lock table ledger');
    await witness.query(`set lock_timeout = '20s'`);
    const read = await witness.query('select from ledger').catch(String);
    client.release();
    expect(read).toMatchObject({rowCount: 0});
  },
);

test('after its LISTEN has timed out, a server hears the others once, and they hear it', async ({
  expect,
  onTestFinished,
}) => {
  const {relay, servers, boss} = await setUp(onTestFinished, 2, 2);
  const deaf = await Promise.all(servers.map(it => connect(it, boss)));
  const silence = relay.delay(/LISTEN/, 14_000);
  relay.cut();
  relay.mend();
  await Promise.all([silence, ...deaf.map(socket => socket.closed)]);

  const sockets = await Promise.all(servers.map(it => connect(it, boss)));
  for (const [index, {url}] of servers.entries()) {
    await createClient(url, boss.token).ok(
      'PUT',
      `/sites/${randomUUID()}`,
      SITE,
    );
    await expect
      .poll(() => sockets.map(it => it.heard('company:changed').length), {
        timeout: 20_000,
      })
      .toEqual([index + 1, index + 1]);
  }
});
