import {dateIn, HOUR_MS} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {createTeam, serverForFile, times} from './harness';
import {addUser, backUp, createPhone} from './support';

const DATE = '2026-03-02';
const server = await serverForFile();

async function openOffice() {
  const team = await createTeam(server, {timezone: 'UTC'});
  const {boss, desk, driver, phone, truck} = team;
  return {
    ...team,
    /** 9 hours, 90 minutes of which were tapped as Rest. */
    shift(date = DATE) {
      const day = phone.day(`${date}T06:00:00Z`);
      return [
        day.start(truck),
        day.event('rest', 240),
        day.event('working', 330),
        day.event('end_day', 540),
      ];
    },
    adjust: (minutes, seenWorkedMin, date = DATE, author = desk) =>
      author.message('You were waiting', {
        driverId: driver.id,
        adjustment: {date, minutes, seenWorkedMin},
      }),
    timeline: (date = DATE) =>
      boss.ok('GET', `/timeline?date=${date}&driverId=${driver.id}`),
    cards: async () =>
      (await team.reviews())
        .filter(({flags}) => flags?.includes('adjustment_outdated'))
        .map(({userId, date, amount, item}) => [userId, date, amount, item.id]),
  };
}

test('Rest was tapped for Waiting, and the office gives the 90 minutes back, once', async () => {
  const {driver, phone, desk, shift, adjust, timeline, reviews} =
    await openOffice();
  await phone.deliver(...shift());
  const message = adjust(90, 450);
  await desk.deliver(message, message);

  const totals = {
    workedMin: 540,
    breakMin: 90,
    overtimeMin: 60,
    adjustedMin: 90,
  };
  const {messages} = await driver.ok('GET', '/messages');
  expect(messages).toMatchObject([message.payload]);
  expect(await timeline()).toMatchObject({totals, adjustments: messages});
  const week = await driver.ok('GET', `/summary?range=week&date=${DATE}`);
  expect(week.days[0]).toEqual({date: DATE, ...totals});
  expect(week.adjustments).toEqual(messages);
  expect((await timeline('2026-03-03')).adjustments).toEqual([]);
  expect(await reviews()).toEqual([]);
});

test('worked time stops at zero, and a wrong adjustment is answered with another', async () => {
  const {phone, desk, shift, adjust, timeline, reviews} = await openOffice();
  await phone.deliver(...shift());
  await desk.deliver(adjust(-900, 450));
  expect((await timeline()).totals).toMatchObject({
    workedMin: 0,
    overtimeMin: 0,
  });

  await desk.deliver(adjust(900, 0));
  expect((await timeline()).totals.workedMin).toBe(450);
  expect(await reviews()).toEqual([]);
});

test('a date with no records can be adjusted, and goes to Review when its records come after all', async () => {
  const {
    boss,
    driver,
    phone,
    desk,
    truck,
    shift,
    adjust,
    timeline,
    cards,
    reviews,
  } = await openOffice();
  const message = adjust(500, 0);
  await desk.deliver(message);
  expect((await timeline()).totals).toMatchObject({
    workedMin: 500,
    overtimeMin: 20,
  });
  expect(await cards()).toEqual([]);

  await phone.deliver(...shift());
  expect(await cards()).toEqual([[driver.id, DATE, 450, message.id]]);
  expect((await timeline()).flags).toEqual({
    [message.id]: ['adjustment_outdated'],
  });
  expect((await boss.ok('GET', '/board')).drivers[0].needsReview).toBe(1);

  await boss.ok('POST', '/reviews/seen', {upTo: (await reviews())[0].id});
  await desk.deliver(adjust(-500, 950));
  expect(await cards()).toEqual([]);

  const evening = phone.day(`${DATE}T18:00:00Z`);
  await phone.deliver(evening.start(truck), evening.event('end_day', 60));
  expect(await reviews()).toMatchObject([{date: DATE, count: 2, amount: 510}]);
});

test('of two supervisors who give the same minutes back, the second goes to Review', async () => {
  const {boss, driver, phone, desk, shift, adjust, cards} = await openOffice();
  const other = createPhone(await addUser(server, boss, {role: 'supervisor'}));
  await phone.deliver(...shift());
  await desk.deliver(adjust(90, 450));
  const second = adjust(90, 450, DATE, other);
  await other.deliver(second);

  expect(await cards()).toEqual([[driver.id, DATE, 90, second.id]]);
});

test('an adjustment and a record that arrive together do not miss each other', async () => {
  const {phone, desk, shift, adjust, cards} = await openOffice();
  const dates = times(10, index => `2026-03-1${index}`);
  for (const date of dates) {
    const records = shift(date);
    const end = records.pop();
    await phone.deliver(...records);
    await Promise.all([
      phone.deliver(end),
      desk.deliver(adjust(90, 240, date)),
    ]);
  }

  expect((await cards()).map(([, date]) => date).sort()).toEqual(dates);
});

test('an adjustment of a day that is still counting is judged when the day ends', async () => {
  const {driver, phone, desk, truck, adjust, cards} = await openOffice();
  const start = Date.now() - 3 * HOUR_MS;
  const [day, date] = [phone.day(start), dateIn('UTC', start)];
  await phone.deliver(day.start(truck));
  const message = adjust(30, 150, date);
  await desk.deliver(message);
  expect(await cards()).toEqual([]);

  await phone.deliver(day.event('end_day', 170));
  expect(await cards()).toEqual([[driver.id, date, 20, message.id]]);
});

test('an adjustment of a day that never ends is judged when the day stops counting', async () => {
  const {driver, phone, desk, truck, adjust, cards} = await openOffice();
  const start = Date.now() - 20 * HOUR_MS;
  const [day, date] = [phone.day(start), dateIn('UTC', start)];
  await phone.deliver(day.start(truck), day.event('waiting', 480));
  const message = adjust(-720, 1200, date);
  await desk.deliver(message);
  expect(await cards()).toEqual([]);

  server.passTime(13 * HOUR_MS);
  expect(await cards()).toEqual([[driver.id, date, -720, message.id]]);
});

test('a refill leaves nothing in Review, though the adjustment comes back before the records', async () => {
  const {phone, desk, shift, adjust, timeline, reviews} = await openOffice();
  const restore = await backUp(server);
  const [records, message] = [shift(), adjust(90, 450)];
  await phone.deliver(...records);
  await desk.deliver(message);
  await restore();

  await desk.send(message, {refill: true});
  for (const record of records) {
    await phone.send(record, {refill: true});
  }
  expect((await timeline()).totals.workedMin).toBe(540);
  expect(await reviews()).toEqual([]);
});

test('one in a driver’s message counts for nothing', async () => {
  const {driver, phone, adjust, timeline} = await openOffice();
  await phone.deliver(adjust(90, 0, DATE, phone));

  expect(await timeline()).toMatchObject({
    totals: {workedMin: 0},
    adjustments: [],
  });
  expect((await driver.ok('GET', '/messages')).messages).toMatchObject([
    {body: 'You were waiting', adjustment: null},
  ]);
});

test.each([
  [0, 0, DATE, 'minutes'],
  [1.5, 0, DATE, 'minutes'],
  [2 ** 40, 0, DATE, 'minutes'],
  [90, 2 ** 40, DATE, 'seenWorkedMin'],
  [90, 0, '2026-02-30', 'date'],
])(
  '%d minutes on %d of %s are refused for the %s',
  async (minutes, seen, date, field) => {
    const {desk, adjust} = await openOffice();

    expect((await desk.send(adjust(minutes, seen, date))).body).toMatchObject({
      status: 'refused',
      kept: true,
      fields: {[`payload.adjustment.${field}`]: expect.any(String)},
    });
  },
);
