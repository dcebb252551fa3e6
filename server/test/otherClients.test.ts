import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {connect, createTeam, serverForFile} from './harness';
import {envelope} from './support';

const server = await serverForFile();
const {driver, phone, truck} = await createTeam(server);

test('null stands for a field left out, and +00:00 for UTC', async () => {
  const day = phone.day('2026-03-02T06:00:00Z');
  const nulls = {
    note: null,
    bind: null,
    trip: null,
    eventId: null,
    lateEnd: null,
  };
  const trip = {id: randomUUID(), startOdometer: 100};
  const flags = await phone.deliver(
    day.start({...truck, plate: null}),
    day.event('driving', 10, {...nulls, trip}),
    day.record('trip_end', 50, {
      tripId: trip.id,
      endOdometer: 140,
      startOdometer: null,
    }),
    day.event('end_day', 0, {...nulls, at: '2026-03-02T07:00:00.000000+00:00'}),
  );
  expect(flags.flat()).toEqual([]);
  const {totals} = await driver.ok('GET', '/timeline?date=2026-03-02');
  expect(totals.workedMin).toBe(60);
});

test.each([null, 'Pixel', {id: 'f00d', model: 'x'.repeat(201)}])(
  'an odd device label does not stop a sign-in (%#)',
  async device => {
    const {email, password} = driver;
    expect(
      await server.ok('POST', '/auth/login', {email, password, device}),
    ).toHaveProperty('token');
  },
);

test('a photo sent as plain bytes is served as an image', async () => {
  const url = `/photos/${randomUUID()}`;
  const bytes = Buffer.from('ffd8ffe0', 'hex');
  await server.app.inject({
    method: 'PUT',
    url,
    headers: {
      authorization: `Bearer ${driver.token}`,
      'content-type': 'application/octet-stream',
    },
    body: bytes,
  });
  const {body, headers} = await driver.call('GET', url);
  expect([body, headers.get('content-type')]).toEqual([bytes, 'image/jpeg']);
});

test('a socket takes the same header as every other call', async () => {
  const socket = await connect(
    server,
    {},
    {authorization: `Bearer ${driver.token}`},
  );
  expect(
    await socket.ask('message:send', envelope(phone.message('Hello'))),
  ).toMatchObject({status: 'stored'});
});

test('another kind of record may have fields that are named like a note’s deletion', async () => {
  const item = phone.message('Hello');
  Object.assign(item.payload, {type: 'note_deleted', eventId: 'not an id'});
  expect((await phone.send(item)).body.status).toBe('stored');
  expect(await server.rows('table journey_events')).not.toEqual([]);
});
