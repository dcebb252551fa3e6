import {randomUUID} from 'node:crypto';
import {HOUR_MS, MINUTE_MS, toInstant} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {
  connect,
  createTeam,
  eventually,
  serverForFile,
  SITE,
  TEMPLATE,
  times,
  VEHICLE,
} from './harness';
import {addUser, createPhone} from './support';

const MONDAY = '2026-03-02T06:00:00Z';
const server = await serverForFile();

/** Each card as its cause, date, count and amount, once the board is seen to count the same. */
async function cardsOf({boss}) {
  const {drivers} = await boss.ok('GET', '/board');
  const {reviews, total} = await boss.ok('GET', '/reviews');
  expect(drivers.reduce((sum, row) => sum + row.needsReview, 0)).toBe(total);
  return reviews.map(card => [
    card.flags?.join(),
    card.date,
    card.count,
    card.amount,
  ]);
}

const causesOf = async team => (await cardsOf(team)).map(([cause]) => cause);

async function sendAhead(phone, minutes, ...items) {
  for (const item of items) {
    await phone.send(item, {
      sentAt: toInstant(Date.now() + (minutes + 0.4) * MINUTE_MS),
    });
  }
}

test('a fast clock makes one card for each driver and day, messages and a night shift included', async () => {
  const team = await createTeam(server);
  const {boss, phone, truck} = team;
  const colleague = createPhone(await addUser(server, boss));
  const [night, next] = ['02T20', '03T20'].map(start =>
    phone.day(`2026-03-${start}:00:00Z`),
  );
  await sendAhead(phone, 6, night.start(truck), night.event('pause', 300), {
    ...phone.message('At the ramp'),
    createdAt: '2026-03-03T02:00:00Z',
  });
  await sendAhead(
    phone,
    8,
    night.event('working', 400),
    night.event('end_day', 480),
  );
  await sendAhead(phone, -7, next.start(truck));
  await sendAhead(
    colleague,
    6,
    colleague.day('2026-03-03T20:00:00Z').start(truck),
  );

  expect(
    (await cardsOf(team)).filter(([cause]) => cause === 'clock_skew'),
  ).toEqual([
    ['clock_skew', '2026-03-03', 1, 6],
    ['clock_skew', '2026-03-03', 1, -7],
    ['clock_skew', '2026-03-02', 5, 8],
  ]);
});

test('marking a card leaves its records’ other causes, and whatever joined it since', async () => {
  const team = await createTeam(server);
  const {boss, phone, reviews} = team;
  const day = phone.day(Date.now() - HOUR_MS);
  await sendAhead(phone, 6, day.start(), day.event('pause', 1));
  const {id} = (await reviews()).find(({flags}) => flags[0] === 'clock_skew');
  const later = day.event('working', 2);
  await sendAhead(phone, 60, later);

  const mark = () => boss.ok('POST', '/reviews/seen', {ids: [id]});
  expect([await mark(), await mark()]).toEqual([{ids: [id]}, {ids: []}]);
  expect(await reviews()).toMatchObject([
    {flags: ['clock_skew'], count: 1, amount: 60, item: later},
    {flags: ['unverified_plate']},
  ]);
});

test('marking all reaches past the page, but not to later cards or another company', async () => {
  const [team, stranger] = [await createTeam(server), await createTeam(server)];
  const {boss, driver, phone, reviews} = team;
  const socket = await connect(server, boss);
  await stranger.phone.send(stranger.phone.message(''));
  await Promise.all(times(60, () => phone.send(phone.message(''))));
  const page = await boss.ok('GET', '/reviews');
  expect([page.reviews.length, page.total]).toEqual([50, 60]);
  await phone.send(phone.item('trip_end', {note: 'Later'}));

  await boss.ok('POST', '/reviews/seen', {upTo: page.reviews[0].id});
  expect(await reviews()).toMatchObject([
    {content: expect.stringContaining('Later')},
  ]);
  expect(await stranger.reviews()).toHaveLength(1);
  await eventually(() => socket.heard('driver:state').at(-1)).toMatchObject({
    driverId: driver.id,
    needsReview: 1,
  });
});

test('cards say by how much', async () => {
  const team = await createTeam(server);
  const {driver, phone, truck} = team;
  const day = phone.day(MONDAY);
  const parallel = createPhone(driver).day('2026-03-02T07:00:00Z');
  const tripId = randomUUID();
  await phone.deliver(
    day.start(truck),
    day.event('driving', 90, {trip: {id: tripId, startOdometer: 5000}}),
    day.record('trip_end', 70, {
      tripId,
      startOdometer: 5400,
      endOdometer: 5500,
    }),
    {
      ...day.event('end_day', 17 * 60, {lateEnd: true}),
      createdAt: '2026-03-03T06:00:00Z',
    },
    parallel.start(truck),
    parallel.event('end_day', 45),
  );
  const amounts = (await cardsOf(team)).map(card => [card[0], card[3]]);
  expect(Object.fromEntries(amounts)).toEqual({
    odometer: 400,
    clock_moved_back: -20,
    late_end: 7 * 60,
    long_day: 17 * 60,
    overlap: 45,
  });
});

test('late records that change the hours of an ended day go to Review, and no others', async () => {
  const team = await createTeam(server);
  const {phone, truck, add} = team;
  const template = await add('templates', TEMPLATE);
  const day = phone.day(MONDAY);
  const [start, checklist, meal, back, end] = [
    day.start(truck),
    day.record('checklist', 5, {templateId: template.id, answers: []}),
    day.event('meal', 240),
    day.event('working', 285),
    day.event('end_day', 540),
  ];
  const evening = phone.day('2026-03-02T18:00:00Z');
  await phone.deliver(
    start,
    end,
    checklist,
    evening.start(truck),
    evening.event('end_day', 60),
  );
  expect(await cardsOf(team)).toEqual([]);

  expect(await phone.deliver(meal, back)).toEqual(
    times(2, () => ['hours_changed']),
  );
  expect(await cardsOf(team)).toEqual([
    ['hours_changed', '2026-03-02', 2, -45],
  ]);
});

test('a day with no record by hand for 24 hours is listed until the driver acts', async () => {
  const team = await createTeam(server);
  const {boss, phone, truck, add, reviews} = team;
  const site = await add('sites', SITE);
  const day = phone.day(Date.now() - 30 * HOUR_MS);
  const byGps = hours =>
    day.record('visit', hours * 60, {
      visitId: randomUUID(),
      siteId: site.id,
      step: 'arrived',
      source: 'geofence',
    });
  const start = day.start(truck);
  await phone.deliver(start, day.event('rest', 7 * 60), byGps(20));
  expect(await causesOf(team)).toEqual([]);

  server.passTime(2 * HOUR_MS);
  expect(await causesOf(team)).toEqual(['left_open']);
  const [card] = await reviews();
  expect(card).toMatchObject({outcome: 'flagged', item: start});

  await boss.ok('POST', '/reviews/seen', {ids: [card.id]});
  await sendAhead(phone, 2 * 60, byGps(29));
  expect(await causesOf(team)).toEqual([]);

  await sendAhead(phone, 2 * 60, day.event('working', 30 * 60));
  server.passTime(24 * HOUR_MS);
  expect(await causesOf(team)).toEqual(['left_open']);

  const socket = await connect(server, boss);
  await sendAhead(phone, 26 * 60, day.event('pause', 56 * 60));
  await eventually(() => socket.heard('driver:state').at(-1)).toMatchObject({
    state: 'pause',
    needsReview: 0,
  });
});

test('the open day of a deactivated driver is listed at once, until its end is handed in', async () => {
  const team = await createTeam(server);
  const {boss, driver, phone, truck} = team;
  const day = phone.day(Date.now() - HOUR_MS);
  await phone.deliver(day.start(truck));
  await boss.ok('PATCH', `/users/${driver.id}`, {active: false});
  expect(await causesOf(team)).toEqual(['open_when_deactivated']);

  await phone.deliver(day.event('end_day', 30));
  expect(await causesOf(team)).toEqual(['account_inactive']);
});

test('flagged and refused records come with the names of deleted things, and of no other company’s', async () => {
  const [team, stranger] = [await createTeam(server), await createTeam(server)];
  const {boss, phone, truck, vehicle, add} = team;
  const things = {
    vehicles: vehicle,
    sites: await add('sites', SITE),
    templates: await add('templates', TEMPLATE),
  };
  for (const [kind, {id}] of Object.entries(things)) {
    await boss.ok('DELETE', `/${kind}/${id}`);
  }
  const day = phone.day(MONDAY);
  await phone.deliver(
    day.start(truck),
    day.record('checklist', 1, {templateId: things.templates.id, answers: []}),
  );
  await phone.send(
    day.record('visit', 2, {siteId: things.sites.id, ...stranger.truck}),
  );

  expect((await boss.ok('GET', '/reviews')).names).toMatchObject({
    vehicles: [{plate: VEHICLE.plate, id: vehicle.id}],
    sites: [{name: SITE.name}],
    templates: [{name: TEMPLATE.name}],
  });
});
