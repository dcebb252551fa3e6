import {expect, test} from './support';
import {
  answerChecklist,
  endTrip,
  expectState,
  fillChecklist,
  PHOTO,
  startActivity,
  startDay,
  swipe,
} from './support/driverSteps';
import {answerDialog, field, fillIn, press} from './support/forms';

const item = (label, kind, required = true) => ({
  key: label,
  label,
  kind,
  required,
});

const answersOf = async (server, driver) =>
  (
    await server.rows(
      'select answers from checklist_responses where driver_id = $1 order by submitted_at',
      [driver.id],
    )
  ).map(({answers}) => answers.map(answer => answer.value));
const tripsOf = (server, driver) =>
  server.rows(
    'select start_odometer, end_odometer, note from trips where driver_id = $1',
    [driver.id],
  );

test('check 5: a trip end and a checklist made offline arrive exactly once', async ({
  company,
  openPhone,
  server,
}) => {
  await company.addTemplate({
    name: 'After the trip',
    moment: 'end_trip',
    items: [item('New damage', 'yes_no')],
  });
  const phone = await openPhone({as: company.driver});
  const badge = phone.page.getByRole('button', {name: /^Sync:/});
  await startDay(phone, company.vehicle);
  await startActivity(phone, 'driving');
  await expect(badge).toHaveAccessibleName('Sync: All sent');

  await phone.goOffline();
  await endTrip(phone, '120.450', 'Ramp 4');
  await fillChecklist(phone, {'New damage': false});
  await expect(badge).toHaveAccessibleName('Sync: 2 waiting');
  await phone.inspect('home-offline');
  expect(await answersOf(server, company.driver)).toEqual([]);

  await phone.goOnline();
  await expect(badge).toHaveAccessibleName('Sync: All sent');
  expect(await tripsOf(server, company.driver)).toEqual([
    {start_odometer: 120_300, end_odometer: 120_450, note: 'Ramp 4'},
  ]);
  expect(await answersOf(server, company.driver)).toEqual([[false]]);
});

test('checklists name what is missing, and outlive a restart and a full disk', async ({
  company,
  openPhone,
  server,
}) => {
  await company.addTemplate({
    name: 'Morning walk-round',
    moment: 'start_day',
    items: [
      item('Lights work', 'yes_no'),
      item('Reefer temperature', 'number'),
      item('Load', 'photo'),
      item('Remarks', 'text', false),
    ],
  });
  await company.addTemplate({
    name: 'Papers',
    moment: 'start_day',
    items: [item('Pallets', 'number')],
  });
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await startDay(phone, company.vehicle);

  await answerChecklist(phone, {'Reefer temperature': '1,250'});
  await press(page, 'Submit');
  await expect(
    page.getByText('Choose yes or no for "Lights work"'),
  ).toBeInViewport();
  await expect(page.getByText('1,250 could mean 1250 or 1.25')).toBeVisible();
  await expect(page.getByText('Add a photo for "Load"')).toBeVisible();
  await phone.inspect('checklist-errors');

  await answerChecklist(phone, {
    'Lights work': false,
    'Reefer temperature': '-18,5',
    Load: PHOTO,
  });
  await phone.inspect('checklist');
  // The photo's id is the last answer.
  await phone.untilDrafted(/"values".*[\da-f-]{36}/);
  await phone.restart();
  await expect(page.getByText('2 checklists are due')).toBeVisible();
  await phone.inspect('home-checklist-due');
  await press(page, 'Open checklist');
  await expect(page.getByText('3 of 4 answered')).toBeVisible();

  await phone.setDisk('full');
  await press(page, /Remove photo/);
  await press(page, 'Back');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await phone.inspect('checklist-not-kept');
  await answerDialog(page, 'Discard');
  // The older draft returns, and its photo arrives below.
  await press(page, 'Open checklist');
  await expect(page.getByText('3 of 4 answered')).toBeVisible();
  await press(page, 'Submit');
  await expect(page.getByText('Not saved')).toBeVisible();
  expect((await phone.read('haptics')).at(-1)).toBe('error');
  await expect(field(page, 'Reefer temperature')).toHaveValue('-18,5');
  await phone.setDisk('working');
  await page.getByRole('button', {name: 'Submit'}).dblclick();
  await fillChecklist(phone, {Pallets: '0'});

  await expect(
    page.getByRole('button', {name: 'Sync: All sent'}),
  ).toBeVisible();
  await expect(page.getByText('Open checklist')).toBeHidden();
  const [photo] = await server.rows(
    'select id from photos where owner_id = $1',
    [company.driver.id],
  );
  expect(await answersOf(server, company.driver)).toEqual([
    [false, -18.5, photo.id, null],
    [0],
  ]);
});

test('a trip end refuses bad readings, asks about a long trip, and keeps what was typed', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  const endAt = async reading => {
    await fillIn(page, {'Odometer at the end': reading});
    await swipe(phone, 'End trip');
  };
  await startDay(phone, company.vehicle);
  await press(page, 'Edit the odometer');
  await expect(field(page, 'Odometer at the start')).toHaveValue('120300');
  await fillIn(page, {'Odometer at the start': '120 310'});
  await phone.inspect('trip-start');
  await press(page, 'Start driving');
  await press(page, 'End trip');

  await fillIn(page, {'Note (optional)': 'Detour'});
  await endAt('120450,7');
  await expect(page.getByText('in whole kilometres')).toBeVisible();
  await endAt('120305');
  await expect(
    page.getByText('below the start reading of 120,310 km'),
  ).toBeVisible();
  await endAt('1204500');
  await expect(page.getByRole('alertdialog')).toContainText('1,084,190 km');
  await answerDialog(page, 'Check again');
  await fillIn(page, {'Odometer at the end': '122,000'});
  await phone.inspect('trip-end');
  await phone.untilDrafted('122,000');

  await phone.restart();
  await press(page, 'End trip');
  await expect(field(page, 'Note (optional)')).toHaveValue('Detour');
  await phone.setDisk('full');
  await endAt('120400');
  await expect(page.getByText('Not saved')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await phone.inspect('trip-end-not-kept');
  await answerDialog(page, 'Keep editing');
  await expect(field(page, 'Odometer at the end')).toHaveValue('120400');
  await press(page, 'Back');
  await answerDialog(page, 'Discard');
  await expectState(phone, 'driving');

  await phone.setDisk('working');
  await press(page, 'End trip');
  await swipe(phone, 'End trip');
  await answerDialog(page, 'Yes, it was');
  await expectState(phone, 'working');
  await expect(page.getByText('Odometer 122,000 km')).toBeVisible();
  await expect
    .poll(() => tripsOf(server, company.driver))
    .toEqual([
      {start_odometer: 120_310, end_odometer: 122_000, note: 'Detour'},
    ]);
});
