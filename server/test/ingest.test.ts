import {randomUUID} from 'node:crypto';
import {LIMITS, SESSION_ENDED} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {
  AWKWARD_TEXT,
  connect,
  createTeam,
  idsOf,
  ledgerIds,
  serverForFile,
  SITE,
  TEMPLATE,
  times,
} from './harness';
import {addUser, createPhone, envelope, signInAgain} from './support';

const MONDAY = '2026-03-02T06:00:00.000Z';
const server = await serverForFile();

test('each kind lands in its own table', async () => {
  const {driver, phone, truck, add} = await createTeam(server);
  const [site, template] = [
    await add('sites', SITE),
    await add('templates', TEMPLATE),
  ];
  const [tripId, visitId, photoId] = times(3, () => randomUUID());
  const answers = [
    {key: 'load', label: AWKWARD_TEXT, kind: 'photo', value: photoId},
  ];
  const day = phone.day(MONDAY);
  const visit = (minutes, step, source) =>
    day.record('visit', minutes, {visitId, siteId: site.id, step, source});
  const items = [
    day.start(truck),
    day.record('checklist', 5, {templateId: template.id, answers}),
    day.event('driving', 60, {
      trip: {id: tripId, startOdometer: 100},
      lat: 52.5,
      lng: 13.4,
    }),
    visit(120, 'arrived', 'geofence'),
    visit(180, 'left', 'manual'),
    phone.message(AWKWARD_TEXT),
    day.record('trip_end', 480, {tripId, endOdometer: 450, note: AWKWARD_TEXT}),
    day.event('end_day', 540),
  ];
  expect((await phone.deliver(...items)).flat()).toEqual([]);

  const table = name =>
    server.rows(`select * from ${name} where driver_id = $1`, [driver.id]);
  const at = hour => `2026-03-02T${hour}:00:00.000Z`;
  expect(await ledgerIds(server, driver)).toEqual(idsOf(items));
  expect(await table('journeys')).toMatchObject([
    {
      vehicle_id: truck.vehicleId,
      bind_method: 'qr',
      unverified: false,
      state: 'off',
      ended_at: at(15),
      worked_min: 540,
      overtime_min: 60,
    },
  ]);
  expect(await table('journey_events')).toHaveLength(3);
  expect(await table('trips')).toMatchObject([
    {
      id: tripId,
      started_at: at('07'),
      ended_at: at(14),
      start_odometer: 100,
      end_odometer: 450,
      note: AWKWARD_TEXT,
    },
  ]);
  expect(await table('checklist_responses')).toMatchObject([
    {answers, photo_ids: [photoId]},
  ]);
  expect(await table('visits')).toMatchObject([
    {id: visitId, arrived_at: at('08'), left_at: at('09'), source: 'geofence'},
  ]);
  expect(await table('messages')).toMatchObject([{body: AWKWARD_TEXT}]);
});

test('a repeated id returns the original, whatever it holds now', async () => {
  const {driver, phone} = await createTeam(server);
  const item = phone.message('Original');
  const {body} = await phone.send(item);
  expect(body).toEqual({
    id: item.id,
    status: 'stored',
    receivedAt: expect.any(String),
    flags: [],
    record: item,
  });

  for (const change of [
    {},
    {payload: {...item.payload, body: 'Changed'}},
    {payload: 7},
    {after: randomUUID()},
  ]) {
    expect((await phone.send(item, change)).body).toEqual(body);
  }
  const shouted = item.id.toUpperCase();
  expect((await phone.send(item, {id: shouted})).body).toEqual({
    ...body,
    id: shouted,
  });
  expect(await ledgerIds(server, driver)).toEqual([item.id]);
});

test('one item sent at once by two sessions and the socket is stored once', async () => {
  const {driver, phone} = await createTeam(server);
  const other = createPhone(await signInAgain(server, driver));
  const socket = await connect(server, driver);
  const item = phone.message('Once');
  const replies = await Promise.all([
    socket.ask('message:send', envelope(item)),
    ...times(
      10,
      async index => (await [phone, other][index % 2].send(item)).body,
    ),
  ]);
  expect(replies).toEqual(times(11, () => ({...replies[0], status: 'stored'})));
  expect((await driver.ok('GET', '/messages')).messages).toHaveLength(1);
});

test('a seq used twice, as after a power loss, stores both records', async () => {
  const {driver, phone, truck} = await createTeam(server);
  const day = phone.day(MONDAY);
  const items = [
    day.start(truck),
    day.event('pause', 5),
    {...day.event('working', 9), seq: 1},
  ];
  expect(await phone.deliver(...items)).toEqual([[], [], []]);
  expect(await ledgerIds(server, driver)).toEqual(idsOf(items));
});

test('calls that overtake their predecessors are committed in the order made', async () => {
  const {driver, phone} = await createTeam(server);
  const items = times(4, index => phone.message(`Number ${index}`));
  const early = [3, 2, 1].map(index =>
    phone.send(items[index], {after: items[index - 1].id}),
  );
  expect((await driver.ok('GET', '/messages')).messages).toEqual([]);
  await Promise.all([phone.send(items[0]), ...early]);
  expect(await ledgerIds(server, driver)).toEqual(idsOf(items));
});

test("a call is not stored while its predecessor is refused, missing or someone else's", async () => {
  const {driver, phone, desk} = await createTeam(server);
  const [refused, foreign] = [
    phone.message(''),
    desk.message('Hi', {driverId: driver.id}),
  ];
  await Promise.all([phone.send(refused), desk.deliver(foreign)]);
  const answers = await Promise.all(
    [refused.id, foreign.id, randomUUID()].map(after =>
      phone.send(phone.message('Next'), {after}),
    ),
  );
  expect(answers).toMatchObject(
    times(3, () => ({status: 503, body: {code: 'predecessor_missing'}})),
  );
  expect(await ledgerIds(server, driver)).toEqual([]);
});

test('the second of five is refused by name and kept, and the others are stored', async () => {
  const {driver, phone, reviews} = await createTeam(server);
  const tooLong = 'x'.repeat(LIMITS.messageChars + 1);
  const items = ['1', tooLong, '3', '4', '5'].map(body => phone.message(body));
  const [first, second, ...rest] = items;
  await phone.deliver(first);
  await phone.send(second);
  expect(await phone.send(second)).toMatchObject({
    status: 400,
    body: {
      id: second.id,
      status: 'refused',
      kept: true,
      message: 'The message is empty or over 2,000 characters long.',
      fields: {'payload.body': 'Use at most 2,000 characters'},
    },
  });
  await phone.deliver(...rest);

  expect(await ledgerIds(server, driver)).toEqual(idsOf([first, ...rest]));
  expect(await reviews()).toMatchObject([
    {
      outcome: 'refused',
      userId: driver.id,
      content: expect.stringContaining(tooLong),
    },
  ]);

  await phone.deliver({...phone.message('Shorter'), id: second.id});
  expect(await reviews()).toEqual([]);
});

test.each([
  ['nothing', '', 400, true],
  ['half an object', '{"id": "\0', 400, true],
  ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 400, true],
  ['too many bytes', `"${'x'.repeat(LIMITS.itemBytes)}"`, 413, false],
])('a body of %s is refused', async (_name, text, status, kept) => {
  const {driver} = await createTeam(server);
  expect(await driver.call('POST', '/outbox', text)).toMatchObject({
    status,
    body: {id: null, status: 'refused', kept},
  });
});

test("a colleague who uses the same ids neither reads, changes nor blocks a driver's records", async () => {
  const {boss, driver, phone, truck} = await createTeam(server);
  const colleague = createPhone(await addUser(server, boss));
  const day = phone.day(MONDAY);
  const [start, note] = [
    day.start(truck),
    day.event('other', 5, {note: 'Mine'}),
  ];
  const theirs = colleague.day(MONDAY, day.journeyId);
  await phone.deliver(start);

  const copy = {...theirs.event('end_day', 1), id: start.id};
  expect((await colleague.send(copy)).body.record).toEqual(copy);
  await colleague.deliver({
    ...theirs.event('note_deleted', 6, {eventId: note.id}),
    id: note.id,
  });

  expect(await phone.deliver(note)).toEqual([[]]);
  expect((await driver.ok('GET', '/me')).openDay).toEqual([start, note]);
});

test('a logout revokes its own token and closes its socket, and no other', async () => {
  const {driver, phone} = await createTeam(server);
  const other = await signInAgain(server, driver);
  const [socket, otherSocket] = [
    await connect(server, driver),
    await connect(server, other),
  ];
  const logout = phone.item('logout', {});
  await phone.deliver(logout);

  expect(await socket.closed).toBe('io server disconnect');
  expect(await phone.send(logout)).toMatchObject({
    status: 401,
    body: {code: SESSION_ENDED},
  });
  expect(
    await otherSocket.ask(
      'message:send',
      envelope(phone.message('Still here')),
    ),
  ).toMatchObject({status: 'stored'});
});
