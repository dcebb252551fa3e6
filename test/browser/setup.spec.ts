import {dateIn, shiftDate} from '@dayhaul/core';
import {newLogin} from '../../server/test/support';
import {test as base, expect, type Phone} from './support';
import {answerDialog, field, fillIn, press} from './support/forms';
import {settle} from './support/inPage';

/** `office` is the supervisor's phone, open on Setup. */
const test = base.extend<{office: Phone}>({
  office: async ({company, openPhone}, provide) => {
    const phone = await openPhone({as: company.supervisor});
    await phone.page.getByRole('tab', {name: 'Setup'}).click();
    await provide(phone);
  },
});

test('a vehicle is edited without changing its printed code, and deleted', async ({
  company,
  office,
}) => {
  const {page} = office;
  await company.addVehicle({plate: 'HH-XY 99'});
  await press(page, /^Vehicles 2 vehicles/);
  await press(page, /^ABC-1D23/);
  await press(page, 'Edit vehicle');

  await fillIn(page, {Plate: 'hh-xy 99', Odometer: '120450,7'});
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('whole kilometres');
  await fillIn(page, {Odometer: '120 450'});
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('already has this plate');
  await office.inspect('vehicle-form');

  await fillIn(page, {Plate: ' B-DH 2041 '});
  await press(page, 'Save');
  await expect(
    page.getByRole('img', {name: 'QR code for B-DH 2041'}),
  ).toBeVisible();
  expect((await company.driver.ok('GET', '/me')).vehicles).toContainEqual(
    expect.objectContaining({
      plate: 'B-DH 2041',
      startOdometer: 120450,
      qrPayload: company.vehicle.qrPayload,
    }),
  );

  await press(page, 'Edit vehicle');
  await press(page, 'Delete');
  await office.inspect('delete-dialog');
  await answerDialog(page, 'Delete');
  await expect(page.getByRole('button', {name: / km$/})).toContainText([
    'HH-XY 99',
  ]);
  await expect(page.getByRole('button', {name: /^B-DH/})).toBeHidden();
  expect((await company.driver.ok('GET', '/me')).vehicles).toHaveLength(1);
});

test('a checklist is built, reordered and deleted', async ({
  company,
  office,
}) => {
  const {page} = office;
  const item = (number: number) =>
    page.getByRole('group', {name: `Item ${number}`});
  await press(page, /^Checklists/);
  await press(page, 'Add checklist');
  await page.getByRole('radio', {name: 'End of trip'}).click();
  await press(page, 'Add item');
  await press(page, 'Add item');
  await fillIn(page, {
    Name: 'Hand-over',
    'Item 1': 'Cab is clean',
    'Item 3': 'Reefer temperature',
  });
  await item(3).getByRole('radio', {name: 'Number'}).click();
  await item(3).getByRole('switch', {name: 'Required'}).click();
  await press(page, 'Save');
  await expect(item(2).getByRole('alert')).toHaveText('Enter what to check');
  await press(item(2), 'Remove');
  await office.inspect('checklist-form');
  await press(page, 'Save');

  await press(page, 'Hand-over End of trip · 2 items');
  await press(item(2), 'Move up');
  await press(page, 'Save');
  await press(page, /^Hand-over/);
  expect((await company.driver.ok('GET', '/me')).templates).toMatchObject([
    {
      moment: 'end_trip',
      items: [
        {label: 'Reefer temperature', kind: 'number', required: false},
        {label: 'Cab is clean', kind: 'yes_no', required: true},
      ],
    },
  ]);

  await press(page, 'Delete');
  await answerDialog(page, 'Delete');
  await expect(
    page.getByRole('heading', {name: 'No checklists yet'}),
  ).toBeVisible();
});

test('a site is placed by pin or by pasted coordinates, assigned and deleted', async ({
  company,
  office,
}) => {
  const {page} = office;
  const nextWeek = shiftDate(dateIn('Europe/Berlin', Date.now()), 7);
  await press(page, /^Sites/);
  await press(page, 'Add site');
  await page.getByRole('img', {name: 'Map'}).click();
  await expect(field(page, 'Coordinates')).toHaveValue(
    /^52\.\d{5}, 13\.\d{5}$/,
  );

  await fillIn(page, {Name: 'Westhafen', Coordinates: '52.5200', Radius: '20'});
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText([
    'latitude and longitude',
    'from 50 to 2000',
  ]);
  await fillIn(page, {Coordinates: '52.5200, 13.4050', Radius: '100 m'});
  await expect(page.locator('[data-pin="Westhafen"]')).toBeVisible();
  await press(page, 'Save');

  await press(page, 'Westhafen 52.52000, 13.40500 · 100 m Every driver');
  await press(page, 'Assign a driver');
  await page.getByRole('radio', {name: 'Pick a date'}).click();
  await page.locator('input[type=date]').fill(nextWeek);
  await office.inspect('assign-sheet');
  await press(page, /^Ana Silva/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await office.inspect('site-form');
  await press(page, 'Save');
  await expect(page.getByRole('button', {name: /1 driver$/})).toBeVisible();
  await office.inspect('sites');
  expect((await company.driver.ok('GET', '/me')).sites).toMatchObject([
    {
      lat: 52.52,
      lng: 13.405,
      radiusM: 100,
      assignments: [{driverId: company.driver.id, date: nextWeek}],
    },
  ]);

  await press(page, /^Westhafen/);
  await press(page, 'Delete');
  await answerDialog(page, 'Delete');
  await expect(page.getByRole('heading', {name: 'No sites yet'})).toBeVisible();
});

test('a sheet that is opened again while it closes stays open', async ({
  office,
}) => {
  const {page} = office;
  await press(page, /^Sites/);
  await press(page, 'Add site');
  await press(page, 'Assign a driver');
  await press(page, 'Close');
  // Unlike a click, a key does not wait for the closing sheet to get out of the way.
  await page.getByRole('button', {name: 'Assign a driver'}).press('Enter');
  await page.evaluate(settle);

  await expect(page.getByRole('dialog')).toHaveCount(1);
  await press(page, /^Ana Silva/);
  await expect(
    page.getByRole('button', {name: 'Remove Ana Silva, Every day'}),
  ).toBeVisible();
});

test('an invite is corrected and withdrawn, and a driver is deactivated and let back in', async ({
  company,
  mail,
  office,
  server,
}) => {
  const {page} = office;
  const {email} = newLogin();
  await company.supervisor.ok('POST', '/invites', {
    email: newLogin().email,
    fullName: 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff',
    role: 'driver',
  });
  await press(page, /^People/);
  await expect(page.getByText('Invited', {exact: true})).toBeVisible();
  await office.inspect('people');

  await press(page, /^Maximiliane/);
  await fillIn(page, {'E-mail': company.driver.email});
  await press(page, 'Send a new code');
  await expect(page.getByRole('alert')).toContainText(
    'already has this address',
  );
  await fillIn(page, {'E-mail': email});
  await page.getByRole('radio', {name: 'Supervisor'}).click();
  await press(page, 'Send a new code');
  await press(page, /^Maximiliane .* Supervisor Invited$/);
  expect(mail.to(email)).toHaveLength(1);
  await press(page, 'Delete');
  await answerDialog(page, 'Delete');

  const tryLogin = () =>
    server.call('POST', '/auth/login', {
      email: company.driver.email,
      password: company.driver.password,
    });
  await press(page, /^Ana Silva/);
  expect((await company.supervisor.ok('GET', '/people')).invites).toEqual([]);
  await office.inspect('person-sheet');
  await press(page, 'Deactivate');
  await answerDialog(page, 'Deactivate');
  await press(page, /^Ana Silva .* Deactivated$/);
  expect((await tryLogin()).status).toBe(403);
  await press(page, 'Reactivate');
  await expect(
    page.getByRole('button', {name: /^Ana Silva .* Driver$/}),
  ).toBeVisible();
  expect((await tryLogin()).status).toBe(200);
});

test('offline, Setup says so and keeps what was typed until it can be saved', async ({
  company,
  office,
}) => {
  const {page} = office;
  await office.goOffline();
  await expect(page.getByText('Setup needs a connection')).toBeVisible();
  await press(page, /^People/);
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await office.inspect('people-offline');
  await press(page, 'Back');

  await press(page, /^Work rules/);
  await fillIn(page, {'Longest drive, in minutes': '270'});
  await page.getByRole('switch', {name: 'Overtime alert'}).click();
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await office.inspect('work-rules-offline');
  await press(page, 'Back');
  await answerDialog(page, 'Keep editing');

  await office.goOnline();
  await press(page, 'Save');
  await expect(
    page.getByRole('button', {name: 'a break after 4 h 30 min'}),
  ).toBeVisible();
  expect((await company.driver.ok('GET', '/me')).workRule).toMatchObject({
    dailyStandardMin: 480,
    maxContinuousDriveMin: 270,
    overtimeAlert: false,
  });
});
