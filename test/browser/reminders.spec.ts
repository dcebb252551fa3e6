import {HOUR_MS, MINUTE_MS} from '@dayhaul/core';
import {expect, test} from './support';
import {expectState, startActivity, startDay} from './support/driverSteps';
import {press} from './support/forms';

const titles = async phone =>
  (await phone.notifications()).map(notice => notice.title);

test('check 3: "Take a break" comes once when driving reaches the limit', async ({
  company,
  openPhone,
  server,
}) => {
  await company.setWorkRule({maxContinuousDriveMin: 1});
  const phone = await openPhone({as: company.driver});
  const banner = phone.page.getByText('Take a break');
  await startDay(phone, company.vehicle);
  await startActivity(phone, 'driving');
  await expect(
    phone.page.getByRole('button', {name: 'Sync: All sent'}),
  ).toBeVisible();
  await expect(banner).toBeHidden();

  await phone.moveClock(MINUTE_MS);
  await expect(banner).toBeVisible();
  await phone.inspect('home-take-break');
  await phone.restart();
  await press(phone.page, 'Pause');
  await expectState(phone, 'pause');
  await expect(banner).toBeHidden();

  const [driving] = await server.rows(
    "select at from journey_events where driver_id = $1 and type = 'driving'",
    [company.driver.id],
  );
  expect(await phone.notifications()).toMatchObject([
    {title: 'Take a break', at: Date.parse(driving.at) + MINUTE_MS},
  ]);
});

test('the overtime alert comes when work passes the standard, once notifications are allowed', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({
    as: company.driver,
    permissions: {notifications: 'blocked'},
  });
  const {page} = phone;
  await startDay(phone, company.vehicle);
  await press(page, /Allow notifications/);
  await expect.poll(() => phone.read('settingsOpened')).toBe(true);
  await phone.setPermission('notifications', 'granted');
  await expect(page.getByText('Notifications are off')).toBeHidden();

  await phone.moveClock(9.5 * HOUR_MS);
  await expect(page.getByText('You are in overtime')).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^Overtime: 1\sh 3\d\smin/}),
  ).toBeVisible();
  await phone.inspect('home-overtime');
  await press(page, /Got it/);
  await expect(page.getByText('You are in overtime')).toBeHidden();
  await expect.poll(() => titles(phone)).toEqual(['You are in overtime']);
});
