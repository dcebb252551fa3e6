import {
  dateIn,
  DAY_MS,
  DEFAULT_WORK_RULE,
  fingerprintOf,
  NO_HOURS,
} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {createTeam, idsOf, serverForFile, SITE} from './harness';

const server = await serverForFile();

async function work({phone, truck}, start, minutes) {
  const day = phone.day(start);
  await phone.deliver(day.start(truck), day.event('end_day', minutes));
}

const totalsOn = async ({driver}, date) =>
  (await driver.ok('GET', `/timeline?date=${date}`)).totals;

test("a date's timeline holds its own entries, filtered by type, for the driver and the supervisor", async () => {
  const team = await createTeam(server);
  const {boss, driver, phone, truck, vehicle, add} = team;
  await add('sites', SITE);
  await work(team, '2026-03-01T06:00:00Z', 60);
  const day = phone.day('2026-03-02T06:00:00Z');
  const records = [
    day.start(truck),
    day.event('meal', 300, {lat: SITE.lat, lng: SITE.lng}),
    day.event('working', 360),
    day.event('end_day', 600),
  ];
  await phone.deliver(...records);

  const whole = await driver.ok('GET', '/timeline?date=2026-03-02');
  expect(idsOf(whole.entries)).toEqual(idsOf(records));
  expect(
    await boss.ok(
      'GET',
      `/timeline?date=2026-03-02&type=meal&driverId=${driver.id}`,
    ),
  ).toMatchObject({
    entries: [
      {
        type: 'meal',
        durationMin: 60,
        siteName: SITE.name,
        plate: vehicle.plate,
      },
    ],
    totals: {workedMin: 540, breakMin: 60, overtimeMin: 60},
    records,
    neighbours: [],
  });
  expect(await driver.ok('GET', '/timeline?date=2026-03-03')).toMatchObject({
    entries: [],
    totals: NO_HOURS,
  });
});

test('a journey that the caller holds whole is not sent again', async () => {
  const team = await createTeam(server);
  await work(team, '2026-03-02T06:00:00Z', 60);
  await work(team, '2026-03-03T06:00:00Z', 90);
  const monday = held =>
    team.driver.ok('GET', `/timeline?date=2026-03-02&held=${held}`);
  const week = held =>
    team.driver.ok('GET', `/summary?range=week&date=2026-03-02&held=${held}`);
  const {records} = await monday('');

  expect(await monday(fingerprintOf(records))).toMatchObject({
    records: [],
    entries: [],
    totals: {workedMin: 60},
  });
  expect(await monday(fingerprintOf(records.slice(1)))).toMatchObject({
    records,
  });
  expect((await week(fingerprintOf(records))).records).toHaveLength(2);
  expect((await week('none')).records).toHaveLength(4);
  expect(await week('')).not.toHaveProperty('records');
});

test('a parameter left empty counts as absent, and a wrong one is named', async () => {
  const {driver} = await createTeam(server);
  expect(
    (await driver.ok('GET', '/timeline?date=2026-03-02&type=&driverId=')).date,
  ).toBe('2026-03-02');
  expect(
    (await driver.ok('GET', '/summary?range=week&date=&driverId=')).days,
  ).toHaveLength(7);
  expect(
    (await driver.call('GET', '/timeline?date=2026-02-30')).body.fields,
  ).toHaveProperty('date');
  expect(
    (await driver.call('GET', '/summary?range=year')).body.fields,
  ).toHaveProperty('range');
});

test('work across the change to summer time counts as elapsed', async () => {
  const team = await createTeam(server);
  await work(
    team,
    '2026-03-29T01:49:00+01:00',
    (Date.parse('2026-03-29T03:15:00+02:00') -
      Date.parse('2026-03-29T01:49:00+01:00')) /
      60_000,
  );
  expect((await totalsOn(team, '2026-03-29')).workedMin).toBe(26);
});

test("a day counts on its start date in the company's timezone", async () => {
  const team = await createTeam(server, {timezone: 'America/Sao_Paulo'});
  await work(team, '2026-03-02T22:10:00-03:00', 300);
  expect((await totalsOn(team, '2026-03-02')).workedMin).toBe(300);
  expect(await totalsOn(team, '2026-03-03')).toEqual(NO_HOURS);
});

test('three journeys on one date share one standard, in whatever order they arrive', async () => {
  const team = await createTeam(server);
  await work(team, '2026-03-02T21:00:00+01:00', 180);
  await work(team, '2026-03-02T09:30:00+01:00', 120);
  await work(team, '2026-03-02T14:30:00+01:00', 229);

  const {days} = await team.driver.ok(
    'GET',
    '/summary?range=month&date=2026-03-15',
  );
  expect(days).toHaveLength(31);
  expect(days[1]).toEqual({
    date: '2026-03-02',
    workedMin: 529,
    breakMin: 0,
    overtimeMin: 49,
  });
  expect(
    await server.rows(
      'select overtime_min from journeys where driver_id = $1 order by started_at',
      [team.driver.id],
    ),
  ).toEqual([0, 0, 49].map(overtime => ({overtime_min: overtime})));
});

test('a new daily standard leaves past days as they were', async () => {
  const team = await createTeam(server);
  await team.boss.ok('PUT', '/work-rule', {
    ...DEFAULT_WORK_RULE,
    dailyStandardMin: 420,
  });
  for (const [days, overtimeMin] of [
    [-2, 60],
    [2, 120],
  ]) {
    const start = Date.now() + days * DAY_MS;
    await work(team, start, 540);
    expect(await totalsOn(team, dateIn('Europe/Berlin', start))).toMatchObject({
      overtimeMin,
    });
  }
});

test('the open day is the newest that has not ended', async () => {
  const {driver, phone, truck} = await createTeam(server);
  const [older, newer] = [
    phone.day('2026-03-02T06:00:00Z'),
    phone.day('2026-03-03T06:00:00Z'),
  ];
  const openDay = async () => (await driver.ok('GET', '/me')).openDay;
  const [first, ...records] = [
    older.start(truck),
    newer.start(truck),
    newer.event('pause', 5),
  ];
  await phone.deliver(...records, first);
  expect(await openDay()).toEqual(records);
  await phone.deliver(newer.event('end_day', 9));
  expect(await openDay()).toEqual([first]);
  await phone.deliver(older.event('end_day', 9));
  expect(await openDay()).toEqual([]);
});
