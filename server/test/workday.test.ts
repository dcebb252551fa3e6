import {dateIn, DAY_MS, HOUR_MS, MINUTE_MS} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {logbook, monday, phoneClock} from '../../core/test/days';
import {createTeam, serverForFile, VEHICLE} from './harness';

const server = await serverForFile();

/** A driver whose day began `hoursAgo`, and whose taps go through the phone's own rules. */
async function onDuty(hoursAgo: number, prepare = _clock => {}) {
  const team = await createTeam(server);
  await server.rows(
    "update vehicles set odometer_at = '2020-01-01' where id = $1",
    [team.vehicle.id],
  );
  const clock = phoneClock();
  const book = logbook([], clock);
  const start = Date.now() - hoursAgo * HOUR_MS;
  const date = dateIn('Europe/Berlin', start);
  const tap = (minutes, made, context?) =>
    book.tap(start + minutes * MINUTE_MS, made, context);
  const send = (minutes, made, context?) =>
    team.phone.deliver(...tap(minutes, made, context));
  prepare(clock);
  await send(0, {type: 'start_day', bind: team.truck});
  return {
    ...team,
    clock,
    book,
    tap,
    send,
    undoing: () => ({type: 'undo', recordId: book.day().lastTap.recordIds[0]}),
    timeline: () =>
      team.boss.ok('GET', `/timeline?date=${date}&driverId=${team.driver.id}`),
    async summary() {
      const {days} = await team.boss.ok(
        'GET',
        `/summary?range=week&date=${date}&driverId=${team.driver.id}`,
      );
      return days.find(day => day.date === date);
    },
    async odometers() {
      const trips = await server.rows(
        'select end_odometer from trips where driver_id = $1 order by started_at',
        [team.driver.id],
      );
      const [truck] = await server.rows(
        'select start_odometer from vehicles where id = $1',
        [team.vehicle.id],
      );
      return {
        trips: trips.map(trip => trip.end_odometer),
        truck: truck.start_odometer,
      };
    },
  };
}

const drive = (startOdometer = VEHICLE.startOdometer) => ({
  type: 'start_activity',
  activity: 'driving',
  startOdometer,
});
const endTrip = endOdometer => ({type: 'end_trip', endOdometer});

test('End day made offline with the clock 3 h fast, and sent with it right, is 6 h and flagged', async () => {
  const {clock, send, timeline, driver} = await onDuty(6, own =>
    own.hearServer(0),
  );
  clock.setAhead(3 * HOUR_MS);
  expect(await send(360, {type: 'end_day'})).toEqual([
    ['clock_skew', 'clock_changed'],
  ]);
  expect((await timeline()).totals).toEqual({
    workedMin: 360,
    breakMin: 0,
    overtimeMin: 0,
  });
  expect(
    await server.rows('select worked_min from journeys where driver_id = $1', [
      driver.id,
    ]),
  ).toEqual([{worked_min: 360}]);
});

test('a day started a day ahead moves to its real date when the clock is put right, and counts on', async () => {
  const {clock, send, summary} = await onDuty(2, own => own.setAhead(DAY_MS));
  expect((await summary()).workedMin).toBe(0);
  clock.setAhead(0);
  await send(5, {type: 'clock_set'});
  expect(await summary()).toMatchObject({
    workedMin: expect.closeTo(120, -1),
    open: 'counting',
  });
});

test.each([3, -3, 24, -24])(
  'a clock %i h off, put right after a change of vehicle, moves both journeys and leaves the day before as it was',
  async hours => {
    const {phone, driver, truck} = await createTeam(server);
    const clock = phoneClock();
    const book = logbook([], clock);
    book.at(monday('09:00', -1), 'start').at(monday('17:00', -1), 'end');
    clock.setAhead(hours * HOUR_MS);
    book.at(monday('01:00'), 'start');
    book.tap(monday('06:00'), {type: 'change_vehicle', bind: truck});
    await phone.deliver(...book.records);

    clock.setAhead(0);
    const [, ofFirstJourney] = await phone.deliver(
      ...book.tap(monday('11:00'), {type: 'end_day'}),
    );
    expect(
      await server.rows(
        `select started_at, worked_min, overtime_min from journeys
         where driver_id = $1 order by started_at`,
        [driver.id],
      ),
    ).toEqual([
      {
        started_at: '2026-03-01T09:00:00.000Z',
        worked_min: 480,
        overtime_min: 0,
      },
      {
        started_at: '2026-03-02T01:00:00.000Z',
        worked_min: 300,
        overtime_min: 0,
      },
      {
        started_at: '2026-03-02T06:00:00.000Z',
        worked_min: 300,
        overtime_min: 120,
      },
    ]);
    expect(ofFirstJourney).toEqual(['clock_changed']);
  },
);

test('a clock put back soon after a change of vehicle raises no overlap', async () => {
  const {clock, send, truck} = await onDuty(7, own =>
    own.setAhead(2 * HOUR_MS),
  );
  await send(360, {type: 'change_vehicle', bind: truck});
  clock.setAhead(0);
  expect([
    ...(await send(390, {type: 'clock_set'})),
    ...(await send(400, {type: 'end_day'})),
  ]).toEqual([['clock_changed'], ['clock_changed'], []]);
});

test('a note is deleted within ten minutes that passed, however the clock was set', async () => {
  const {clock, book, send, timeline} = await onDuty(2, own =>
    own.hearServer(0),
  );
  await send(10, {type: 'start_activity', activity: 'other', note: 'Private'});
  const notedEvent = book.records.at(-1);
  clock.setAhead(-HOUR_MS);
  await send(15, {type: 'delete_note', eventId: notedEvent.id}, {notedEvent});
  const {records} = await timeline();
  expect(records[1].payload).toMatchObject({note: null, noteDeleted: true});
});

test('a driver who left with the day open has the recorded hours, marked, and is in Review', async () => {
  const {send, timeline, summary, reviews, boss, driver} = await onDuty(107);
  await send(480, {type: 'start_activity', activity: 'loading'});
  await boss.ok('PATCH', `/users/${driver.id}`, {active: false});
  const recorded = {workedMin: 480, overtimeMin: 0, open: 'stopped'};
  expect((await timeline()).totals).toMatchObject(recorded);
  expect(await summary()).toMatchObject(recorded);
  expect(await reviews()).toMatchObject([{flags: ['open_when_deactivated']}]);
});

test("each undo takes back its trip end or trip, and gives the truck's reading back", async () => {
  const {send, undoing, odometers} = await onDuty(3);
  await send(10, drive());
  await send(100, endTrip(121_450));
  await send(101, drive(121_450));
  await send(102, endTrip(121_451));
  await send(103, undoing());
  expect(await odometers()).toEqual({trips: [121_450, null], truck: 121_450});
  await send(104, undoing());
  await send(105, undoing());
  expect(await odometers()).toEqual({trips: [null], truck: 120_300});

  expect(await send(106, endTrip(120_450))).toEqual([[]]);
  await send(120, {type: 'end_day'});
  expect(await odometers()).toEqual({trips: [120_450], truck: 120_450});
});

test('an undo leaves a reading that the office has entered since', async () => {
  const {send, undoing, odometers, boss, vehicle} = await onDuty(3);
  await send(10, drive());
  await send(100, endTrip(121_450));
  await boss.ok('PUT', `/vehicles/${vehicle.id}`, {
    ...VEHICLE,
    startOdometer: 120_451,
  });
  await send(101, undoing());
  expect((await odometers()).truck).toBe(120_451);
});

test('a trip end that arrives after its undo changes nothing', async () => {
  const {send, tap, phone, undoing, odometers, reviews} = await onDuty(3);
  await send(10, drive());
  const mistyped = tap(100, endTrip(121_450));
  expect(await send(101, undoing())).toEqual([['out_of_sequence']]);
  await phone.deliver(...mistyped);
  expect(await odometers()).toEqual({trips: [null], truck: 120_300});
  expect(await reviews()).toEqual([]);
});

test('a change of vehicle raises no flag and loses no minute', async () => {
  const {send, add, driver, reviews} = await onDuty(3);
  const other = await add('vehicles', {plate: 'B-CD 456', startOdometer: 5000});
  await send(1, {
    type: 'change_vehicle',
    bind: {method: 'qr', vehicleId: other.id},
  });
  await send(60, {type: 'end_day'});
  expect(await reviews()).toEqual([]);
  expect(
    await server.rows(
      'select worked_min from journeys where driver_id = $1 order by started_at',
      [driver.id],
    ),
  ).toEqual([{worked_min: 1}, {worked_min: 59}]);
});

test('a note deleted after a change of vehicle is no overlap', async () => {
  const {send, book, truck, reviews} = await onDuty(3);
  await send(10, {type: 'start_activity', activity: 'other', note: 'Private'});
  const notedEvent = book.records.at(-1);
  await send(12, {type: 'change_vehicle', bind: truck});
  await send(13, {type: 'start_activity', activity: 'loading'});
  await send(15, {type: 'delete_note', eventId: notedEvent.id}, {notedEvent});
  expect(await reviews()).toEqual([]);
});
