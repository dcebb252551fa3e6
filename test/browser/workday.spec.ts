import {MINUTE_MS} from '@dayhaul/core';
import {expect, test} from './support';
import {
  endDay,
  endTrip,
  expectState,
  startActivity,
  startDay,
  swipe,
} from './support/driverSteps';
import {answerDialog, field, fillIn, press, tile} from './support/forms';

const eventsOf = (server, driver) =>
  server.rows(
    `select type, note, lat, gps_weak from journey_events e
     join ledger l on (l.user_id, l.id) = (e.driver_id, e.id)
     where driver_id = $1 order by position`,
    [driver.id],
  );
const typesOf = async (server, driver) =>
  (await eventsOf(server, driver)).map(event => event.type);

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
