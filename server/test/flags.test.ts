import {randomUUID} from 'node:crypto';
import {HOUR_MS, MINUTE_MS, toInstant} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {createTeam, serverForFile, SITE, TEMPLATE, VEHICLE} from './harness';
import {createPhone} from './support';

const MONDAY = '2026-03-02T06:00:00Z';
const server = await serverForFile();

const typed = (plate, vehicleId?) => ({
  method: 'manual',
  plate,
  reason: 'damaged',
  ...(vehicleId && {vehicleId}),
});
const journeyOf = async ({journeyId}) =>
  (await server.rows('select * from journeys where id = $1', [journeyId]))[0];

test.each(['abc 1d23', 'ABC-1D23', ' abc1d23 '])(
  'the typed plate "%s" is verified',
  async plate => {
    const {phone, vehicle} = await createTeam(server);
    const day = phone.day(MONDAY);
    expect(await phone.deliver(day.start(typed(plate)))).toEqual([[]]);
    expect(await journeyOf(day)).toMatchObject({
      vehicle_id: vehicle.id,
      unverified: false,
      bind_reason: 'damaged',
    });
  },
);

test('an unknown plate is stored and reported', async () => {
  const {phone, reviews} = await createTeam(server);
  const day = phone.day(MONDAY);
  const item = day.start(typed('ZZ-1'));
  await phone.deliver(item);
  expect(await journeyOf(day)).toMatchObject({
    manual_plate: 'ZZ-1',
    unverified: true,
  });
  expect(await reviews()).toMatchObject([
    {flags: ['left_open']},
    {outcome: 'flagged', flags: ['unverified_plate'], item, date: '2026-03-02'},
  ]);
});

test("a plate that fits two vehicles takes the driver's pick", async () => {
  const {phone, add} = await createTeam(server);
  await add('vehicles', {...VEHICLE, plate: 'B-AB 123'});
  const picked = await add('vehicles', {...VEHICLE, plate: 'BA-B 123'});
  const day = phone.day(MONDAY);
  const unpicked = phone.day('2026-03-01T06:00:00Z').start(typed('bab123'));
  expect(
    await phone.deliver(day.start(typed('bab123', picked.id)), unpicked),
  ).toEqual([[], ['unverified_plate']]);
  expect((await journeyOf(day)).vehicle_id).toBe(picked.id);
});

test.each(['deleted', "another company's"])(
  'a vehicle, site or template that is %s is flagged',
  async whose => {
    const owner = await createTeam(server);
    const {driver, phone} =
      whose === 'deleted' ? owner : await createTeam(server);
    const things = {
      vehicles: owner.vehicle,
      sites: await owner.add('sites', SITE),
      templates: await owner.add('templates', TEMPLATE),
    };
    for (const [kind, {id}] of whose === 'deleted'
      ? Object.entries(things)
      : []) {
      await owner.boss.ok('DELETE', `/${kind}/${id}`);
    }
    const day = phone.day('2999-03-02T06:00:00Z');
    const flags = await phone.deliver(
      day.start(owner.truck),
      day.record('checklist', 1, {
        templateId: things.templates.id,
        answers: [],
      }),
      day.record('visit', 2, {
        visitId: randomUUID(),
        siteId: things.sites.id,
        step: 'arrived',
        source: 'manual',
      }),
    );
    // Stamped later than they arrive, they show a wrong clock too.
    expect(flags).toEqual(Array(3).fill(['unknown_reference', 'clock_skew']));

    const [start, checklist, visit] = (
      await driver.ok('GET', '/timeline?date=2999-03-02')
    ).entries;
    expect([start.plate, checklist.checklist.name, visit.siteName]).toEqual(
      whose === 'deleted'
        ? [VEHICLE.plate, TEMPLATE.name, SITE.name]
        : [null, null, null],
    );
  },
);

test('clock skew is judged by the time of sending, not of recording', async () => {
  const {phone, truck} = await createTeam(server);
  const day = phone.day(MONDAY);
  const flagsWhenOff = async (item, minutes) =>
    (
      await phone.send(item, {
        sentAt: toInstant(Date.now() + minutes * MINUTE_MS),
      })
    ).body.flags;
  expect(await flagsWhenOff(day.start(truck), 4)).toEqual([]);
  expect(await flagsWhenOff(day.event('pause', 1), 7)).toEqual(['clock_skew']);
  expect(await flagsWhenOff(day.event('working', 2), -6)).toEqual([
    'clock_skew',
  ]);
});

test('records that do not fit the day are stored with their flags', async () => {
  const {phone, truck} = await createTeam(server);
  const day = phone.day(MONDAY);
  expect(
    await phone.deliver(
      day.start(truck),
      day.event('pause', 90),
      day.event('working', 30),
      day.event('working', 100),
      day.record('trip_end', 110, {tripId: randomUUID(), endOdometer: 5}),
      day.event('end_day', 120, {lateEnd: true}),
    ),
  ).toEqual([
    [],
    [],
    ['clock_moved_back'],
    ['out_of_sequence'],
    ['unknown_reference'],
    ['late_end'],
  ]);
});

test('a day whose start was refused is stored and flagged, and is whole after the resend', async () => {
  const {driver, phone, truck, reviews} = await createTeam(server);
  const day = phone.day(MONDAY);
  const start = day.start(truck);
  expect((await phone.send(start, {v: 2})).body.status).toBe('refused');
  const flags = await phone.deliver(
    day.event('meal', 300),
    day.event('working', 360),
    day.event('end_day', 600),
  );
  expect(flags).toEqual(
    Array(3).fill(expect.arrayContaining(['unknown_reference'])),
  );
  expect(await reviews()).toContainEqual(
    expect.objectContaining({flags: ['unknown_reference'], count: 3}),
  );

  expect(await phone.deliver(start)).toEqual([['hours_changed']]);
  const timeline = await driver.ok('GET', '/timeline?date=2026-03-02');
  expect(timeline.totals).toEqual({
    workedMin: 540,
    breakMin: 60,
    overtimeMin: 60,
  });
  expect(timeline.flags).toEqual({[start.id]: ['hours_changed']});
  expect(await reviews()).toMatchObject([
    {flags: ['hours_changed'], amount: 300},
  ]);
  expect(await journeyOf(day)).toMatchObject({
    vehicle_id: truck.vehicleId,
    state: 'off',
    worked_min: 540,
  });
});

test('a second phone carries a day on unflagged, but a second day at once is flagged', async () => {
  const {driver, phone, truck} = await createTeam(server);
  const second = createPhone(driver);
  const day = phone.day(MONDAY);
  const parallel = second.day('2026-03-02T08:00:00Z');
  await phone.deliver(day.start(truck), day.event('pause', 10));
  expect(
    await second.deliver(
      second.day(MONDAY, day.journeyId).event('working', 20),
      parallel.start(truck),
      parallel.event('end_day', 60),
    ),
  ).toEqual([[], ['overlap'], []]);
  expect(
    await phone.deliver(day.event('pause', 200), day.event('working', 210)),
  ).toEqual([['overlap'], []]);
});

test.each([
  ['an hour', '2026-03-05T07:00:00Z', 180],
  ['three days', '2026-03-02T08:00:00Z', 3 * 1440 + 120],
])(
  'a day is flagged for one that started %s earlier and turns out to run into it',
  async (_, start, minutes) => {
    const {driver, phone, truck} = await createTeam(server);
    const second = createPhone(driver);
    const [day, earlier] = [
      phone.day('2026-03-05T08:00:00Z'),
      second.day(start),
    ];
    await phone.deliver(day.start(truck));
    await second.deliver(
      earlier.start(truck),
      earlier.event('end_day', minutes),
    );
    expect(await phone.deliver(day.event('pause', 60))).toEqual([['overlap']]);
  },
);

test('a day left open on a lost phone flags only the next one', async () => {
  const {phone, truck} = await createTeam(server);
  const [lost, next, later] = ['02', '03', '04'].map(date =>
    phone.day(`2026-03-${date}T06:00:00Z`),
  );
  expect(
    await phone.deliver(
      lost.start(truck),
      next.start(truck),
      next.event('end_day', 1440),
      later.start(truck),
    ),
  ).toEqual([[], ['overlap'], ['long_day'], []]);
});

test("a vehicle's reading is the newest by time, and a corrected start is flagged", async () => {
  const {driver, phone, truck} = await createTeam(server);
  async function drive(start, startOdometer, endOdometer) {
    const day = phone.day(start);
    const tripId = randomUUID();
    const flags = await phone.deliver(
      day.start(truck),
      day.event('driving', 1, {trip: {id: tripId, startOdometer}}),
      day.record('trip_end', 2, {tripId, endOdometer}),
      day.event('end_day', 3),
    );
    return [
      [...new Set(flags.flat())],
      (await driver.ok('GET', '/me')).vehicles[0].startOdometer,
    ];
  }
  expect(await drive(Date.now(), 120_300, 120_450)).toEqual([[], 120_450]);
  expect(await drive('2020-01-01T06:00:00Z', 90_000, 90_100)).toEqual([
    [],
    120_450,
  ]);
  expect(await drive(Date.now() + HOUR_MS, 120_500, 120_600)).toEqual([
    ['clock_skew', 'odometer'],
    120_600,
  ]);
});
