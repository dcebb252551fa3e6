import {randomUUID} from 'node:crypto';
import {makeQrPayload} from '@dayhaul/core';
import {expect, postTaps, test} from './support';
import {expectState, startActivity, swipe} from './support/driverSteps';
import {field, fillIn, press} from './support/forms';

const bindsOf = (server, driver) =>
  server.rows(
    'select vehicle_id, manual_plate, bind_method, bind_reason, unverified from journeys where driver_id = $1',
    [driver.id],
  );

test('check 2: with the camera denied, an unknown plate starts an unverified journey', async ({
  company,
  openPhone,
  server,
}) => {
  const driver = await company.addUser({
    fullName: 'Maximiliane-Konstanze von Hohenberg',
  });
  const phone = await openPhone({as: driver, permissions: {camera: 'denied'}});
  const {page} = phone;
  await press(page, 'Start day');
  await expect(field(page, 'Plate')).toBeVisible();
  await press(page, 'Start day');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter the plate',
    'Choose a reason',
  ]);
  await fillIn(page, {Plate: 'HH-XY 9876'});
  await page.getByRole('radio', {name: 'Code missing'}).click();
  await phone.inspect('bind-form');
  await page.getByRole('button', {name: 'Start day'}).dblclick();

  await expectState(phone, 'working');
  await expect(page.getByText('HH-XY 9876')).toBeVisible();
  await expect(page.getByText('Unverified')).toBeVisible();
  await startActivity(phone, 'driving', {startOdometer: '88 000'});
  await phone.inspect('home-unverified');
  await expect
    .poll(() =>
      server.rows('select start_odometer from trips where driver_id = $1', [
        driver.id,
      ]),
    )
    .toEqual([{start_odometer: 88_000}]);
  expect(await bindsOf(server, driver)).toEqual([
    {
      vehicle_id: null,
      manual_plate: 'HH-XY 9876',
      bind_method: 'manual',
      bind_reason: 'missing',
      unverified: true,
    },
  ]);
});

test('a typed plate is no longer unverified, on any screen, once it has been added', async ({
  company,
  openPhone,
}) => {
  await postTaps(company.driver, [
    {
      type: 'start_day',
      time: Date.now(),
      bind: {method: 'manual', plate: 'hh-xy 9876', reason: 'missing'},
    },
  ]);
  const {page: cab} = await openPhone({as: company.driver});
  const office = await openPhone({as: company.supervisor});
  const {page} = office;
  const card = page.getByRole('group').filter({hasText: 'Mark as seen'});
  await page.getByRole('tab', {name: 'Review'}).click();
  await expect(card).toContainText(/Unverified plate.*is not among/);
  await expect(cab.getByText('Unverified')).toBeVisible();

  await company.addVehicle({plate: 'HH XY 9876'});
  await expect(cab.getByText('Unverified')).toBeHidden();
  await expect(card).toContainText(/Plate added since.*has been added since/);
  await office.inspect('review-plate-added');
  await press(card, 'Open day');
  await expect(page.getByRole('group', {name: 'Day started'})).toContainText(
    'Plate added since',
  );

  await press(page, 'Back');
  await press(card, 'Mark as seen');
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await office.goOffline();
  await expect(
    page.getByText('Not live').filter({visible: true}),
  ).toBeVisible();
  await office.inspect('review-empty-offline');
});

test("another company's code is refused, and a plate that fits two vehicles is picked", async ({
  company,
  openPhone,
  server,
}) => {
  await company.addVehicle({plate: 'B-AB 123'});
  const vehicle = await company.addVehicle({plate: 'BA-B 123'});
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await press(page, 'Actions');
  await phone.inspect('actions-off-duty');
  await press(page.getByRole('dialog'), 'Start day');
  await phone.scanText(makeQrPayload(randomUUID(), vehicle));
  await expect(page.getByRole('alert')).toContainText(
    "This is not one of your company's vehicle codes",
  );
  await phone.inspect('bind-scanner');

  await press(page, "Can't scan");
  await fillIn(page, {Plate: 'bab123'});
  await page.getByRole('radio', {name: 'Code damaged'}).click();
  await press(page, 'Start day');
  await expect(page.getByRole('alert')).toHaveText('Choose your vehicle');
  await page.getByRole('radio', {name: 'BA-B 123'}).click();
  await press(page, 'Start day');
  await expect
    .poll(() => bindsOf(server, company.driver))
    .toMatchObject([{vehicle_id: vehicle.id, unverified: false}]);
});

test('a broken camera opens the form, which finds a plate however it is typed', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  await swipe(phone, 'Start day');
  await phone.breakCamera();
  await fillIn(phone.page, {Plate: ' abc 1d23 '});
  await press(phone.page, 'Start day');
  await expect
    .poll(() => bindsOf(server, company.driver))
    .toMatchObject([
      {
        vehicle_id: company.vehicle.id,
        bind_reason: 'camera_fault',
        unverified: false,
      },
    ]);
});
