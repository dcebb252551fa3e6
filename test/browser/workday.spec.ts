import {HOUR_MS, MINUTE_MS, toInstant} from '@dayhaul/core';
import {expect, postTaps, test} from './support';
import {
  endDay,
  endTrip,
  expectState,
  startActivity,
  startDay,
  swipe,
} from './support/driverSteps';
import {answerDialog, field, fillIn, press} from './support/forms';
import {garbleEvents} from './support/garbleEvents';

const eventsOf = (server, driver) =>
  server.rows(
    `select type, note, lat, gps_weak from journey_events e
     join ledger l on (l.user_id, l.id) = (e.driver_id, e.id)
     where driver_id = $1 order by position`,
    [driver.id],
  );
const typesOf = async (server, driver) =>
  (await eventsOf(server, driver)).map(event => event.type);

const tile = (page, name) => page.getByRole('button', {name});

test('check 6: End day with a trip open prompts to end the trip', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await expectState(phone, 'off');
  await phone.inspect('home-off');
  await startDay(phone, company.vehicle);
  await expect(page.getByText('ABC-1D23')).toBeVisible();
  await press(page, 'Start driving');
  await expectState(phone, 'driving');

  await press(page, 'End day');
  await expect(page.getByRole('alertdialog')).toContainText(
    'End the trip first',
  );
  await expect
    .poll(() => typesOf(server, company.driver))
    .toEqual(['start_day', 'driving']);

  await answerDialog(page, 'End trip');
  await fillIn(page, {'Odometer at the end': '120450'});
  await swipe(phone, 'End trip');
  await expectState(phone, 'working');
  await press(page, 'End day');
  await expect(page.getByRole('alertdialog')).toContainText('End your day?');
  await answerDialog(page, 'End day');
  await expectState(phone, 'off');
  await phone.inspect('home-done');
  await expect
    .poll(() => typesOf(server, company.driver))
    .toEqual(['start_day', 'driving', 'end_day']);
});

test('one tap switches activities, a double tap records once, and Home keeps the tally', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({
    as: company.driver,
    time: Date.parse('2026-03-02T22:00+01:00'),
  });
  const {page} = phone;
  await startDay(phone, company.vehicle);
  await page.getByRole('button', {name: 'Start driving'}).dblclick();
  await expectState(phone, 'driving');
  await phone.moveClock(150 * MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveText(/^02:3\d:\d\d$/);
  await expect(page.getByText('3 h', {exact: true})).toBeVisible();
  await expect(tile(page, /^Worked, 2 Mar: 2\sh 3\d\smin/)).toBeVisible();
  await phone.inspect('home-driving');

  await press(page, 'Actions');
  await expect(
    page
      .getByRole('group', {name: 'Breaks, not counted as work'})
      .getByRole('button'),
  ).toHaveText([/Pause/, /Meal/, /Rest/]);
  await phone.inspect('actions');
  await press(page.getByRole('dialog'), 'Meal');
  await expectState(phone, 'meal');
  await phone.moveClock(40 * MINUTE_MS);
  await expect(
    page.getByRole('progressbar', {name: 'Meal target'}),
  ).toHaveAttribute('aria-valuenow', /^6\d$/);
  await expect(tile(page, /^Worked, 2 Mar: 2\sh 3\d\smin/)).toBeVisible();

  await endTrip(phone, 120_450);
  await swipe(phone, 'End day');
  await answerDialog(page, 'End both');
  await expect
    .poll(() => typesOf(server, company.driver))
    .toEqual(['start_day', 'driving', 'working', 'meal', 'working', 'end_day']);
});

test('records carry a fresh fix, and are saved as weak without one', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({
    as: company.driver,
    permissions: {location: 'ask', notifications: 'ask'},
  });
  const {page} = phone;
  await swipe(phone, 'Start day');
  await expect(page.getByRole('alertdialog')).toContainText('supervisors see');
  expect(await phone.read('watchingLocation')).toBe(false);
  await phone.inspect('location-explained');
  await answerDialog(page, 'Continue');
  await phone.sendFix({lat: 52.5, lng: 13.4});
  await phone.scanText(company.vehicle.qrPayload);
  await expectState(phone, 'working');
  await expect(
    page.getByText(/(Location is|Notifications are) off/),
  ).toHaveCount(0);
  await phone.moveClock(6 * MINUTE_MS);
  await endDay(phone);

  expect(await phone.read('watchingLocation')).toBe(false);
  await expect
    .poll(() => eventsOf(server, company.driver))
    .toMatchObject([
      {type: 'start_day', lat: 52.5, gps_weak: false},
      {type: 'end_day', lat: null, gps_weak: true},
    ]);
});

test('"Other" needs a note, which can be deleted for 10 minutes', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  const note = '🚚 غسيل "Ana" <b>';
  await startDay(phone, company.vehicle);
  await press(page, 'Actions');
  await press(page, 'Other');
  await fillIn(page, {Note: 'ab'});
  await press(page, 'Start other work');
  await expect(page.getByText('Write at least 3 characters')).toBeVisible();
  await phone.inspect('actions-note');
  await field(page, 'Note').pressSequentially('c private');
  await page.getByRole('button', {name: 'Start other work'}).dblclick();
  await expect.poll(() => typesOf(server, company.driver)).toContain('other');

  await press(page, 'Delete note');
  await answerDialog(page, 'Delete');
  await expect(page.getByText('private')).toBeHidden();
  await startActivity(phone, 'other', {note});
  await expect(page.getByText(note)).toBeVisible();
  await phone.inspect('home-note');
  await phone.moveClock(11 * MINUTE_MS);
  await expect(page.getByRole('button', {name: 'Delete note'})).toBeHidden();

  await expect
    .poll(() => eventsOf(server, company.driver))
    .toMatchObject([
      {type: 'start_day'},
      {type: 'other', note: null},
      {type: 'note_deleted'},
      {type: 'working'},
      {type: 'other', note},
    ]);
});

test.describe('a day left open', () => {
  const friday = time => Date.parse(`2026-03-06T${time}+01:00`);
  const endOf = (server, driver) =>
    server.rows(
      'select ended_at, worked_min from journeys where driver_id = $1',
      [driver.id],
    );
  const start = ({vehicle}) => ({
    type: 'start_day',
    time: friday('12:00'),
    bind: {method: 'qr', vehicleId: vehicle.id},
  });

  test('through a night in the cab can go on, or end when the rest began', async ({
    company,
    openPhone,
    server,
  }) => {
    await postTaps(company.driver, [
      start(company),
      {type: 'start_activity', activity: 'rest', time: friday('22:15:20')},
    ]);
    const phone = await openPhone({
      as: company.driver,
      time: friday('22:15') + 11 * HOUR_MS,
    });
    const {page} = phone;
    await expect(page.getByText('Did your day end earlier?')).toBeVisible();
    await expect(tile(page, 'End Fri 6 Mar at 22:15')).toBeVisible();
    await expect(page.getByText(/with 2\sh 15\smin overtime/)).toBeVisible();
    await phone.inspect('home-forgotten');
    await press(page, 'Keep counting on Fri 6 Mar');
    await expect(page.getByRole('button', {name: 'End rest'})).toBeVisible();

    await swipe(phone, 'End day');
    await answerDialog(page, 'I finished earlier');
    await press(page, 'End day at this time');
    await expectState(phone, 'off');
    await expect
      .poll(() => endOf(server, company.driver))
      .toEqual([{ended_at: toInstant(friday('22:15:20')), worked_min: 615}]);
  });

  test('shows the hours that an earlier end will give, without a refused pause', async ({
    company,
    openPhone,
    server,
  }) => {
    await postTaps(company.driver, [start(company)]);
    const phone = await openPhone({as: company.driver, time: friday('13:00')});
    const {page} = phone;
    await expectState(phone, 'working');
    await garbleEvents(page, ['pause']);
    await press(page, 'Pause');
    await expect(
      page.getByText(/^“Pause” since .+ not accepted/),
    ).toBeVisible();
    await expectState(phone, 'working');
    await phone.inspect('home-pause-refused');
    await phone.moveClock(2 * HOUR_MS);

    await press(page, 'I finished earlier');
    await fillIn(page, {Time: '14:30'});
    await expect(
      page.getByRole('group', {name: /^Worked/}),
    ).toHaveAccessibleName(/: 2\sh 30\smin$/);
    await press(page, 'End day at this time');
    await expect
      .poll(() => endOf(server, company.driver))
      .toEqual([{ended_at: toInstant(friday('14:30')), worked_min: 150}]);
  });

  test('by a refused End day says so on Home, and closes at the time that it really ended', async ({
    company,
    openPhone,
    server,
  }) => {
    await postTaps(company.driver, [start(company)]);
    const phone = await openPhone({as: company.driver, time: friday('16:00')});
    const {page} = phone;
    await expectState(phone, 'working');
    await garbleEvents(page, ['end_day']);
    await press(page, 'I finished earlier');
    await fillIn(page, {Time: '15:30'});
    await press(page, 'End day at this time');
    await expect(page.getByText('End day was not accepted')).toBeVisible();
    await expectState(phone, 'working');
    await phone.moveClock(HOUR_MS);
    await phone.inspect('home-end-refused');

    await page.unroute('**/outbox');
    await press(page, 'End Fri 6 Mar at 15:30');
    await expectState(phone, 'off');
    await expect(tile(page, /^Worked: 3\sh 30\smin$/)).toBeVisible();
    await expect
      .poll(() => endOf(server, company.driver))
      .toEqual([{ended_at: toInstant(friday('15:30')), worked_min: 210}]);
  });

  test('over the weekend is asked about first, and ends with its trip at the time typed', async ({
    company,
    openPhone,
    server,
  }) => {
    await postTaps(company.driver, [
      start(company),
      {
        type: 'start_activity',
        activity: 'driving',
        startOdometer: 120_300,
        time: friday('13:00'),
      },
    ]);
    const phone = await openPhone({
      as: company.driver,
      time: friday('06:00') + 72 * HOUR_MS,
    });
    const {page} = phone;
    const question = page.getByRole('dialog', {
      name: 'Did your day end earlier?',
    });
    await expectState(phone, 'driving');
    await press(page, 'Actions');
    await press(question, 'Close');
    await expect(question).toHaveCount(0);
    await press(page, 'End trip');
    await press(question, 'End Fri 6 Mar');
    await fillIn(page, {Time: '11.30', 'Odometer at the end': '120 600'});
    await press(page, 'End day at this time');
    await expect(
      page.getByText('That time is before your day started'),
    ).toBeVisible();
    await fillIn(page, {Time: '12:30'});
    await phone.inspect('forgotten-form');
    await press(page, 'End day at this time');
    await expect(page.getByRole('alertdialog')).toContainText(
      'You recorded work until 13:00. This time gives 30 min in place of 60 min',
    );
    await answerDialog(page, 'Change the time');
    await fillIn(page, {Time: '5:30 pm'});
    await expect(
      page.getByRole('group', {name: /^Worked.*5\sh 30\smin/}),
    ).toBeVisible();
    await press(page, 'End day at this time');

    await expectState(phone, 'off');
    await expect
      .poll(() => endOf(server, company.driver))
      .toEqual([{ended_at: toInstant(friday('17:30')), worked_min: 330}]);
    expect(
      await server.rows(
        'select ended_at, end_odometer from trips where driver_id = $1',
        [company.driver.id],
      ),
    ).toEqual([{ended_at: toInstant(friday('17:30')), end_odometer: 120_600}]);
  });
});
