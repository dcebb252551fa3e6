import {expect, test} from './support';
import {startActivity, startDay} from './support/driverSteps';
import {press} from './support/forms';

test('Settings offers to allow notifications and alarms, and its switch cancels the reminders', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({
    as: company.driver,
    permissions: {alarms: 'ask', notifications: 'denied'},
  });
  const {page} = phone;
  const reminders = page.getByRole('switch', {name: 'Reminders'});
  const scheduled = async () =>
    (await phone.read('scheduled')).filter(({id}) => id !== 'trackingStopped');
  await startDay(phone, company.vehicle);
  await startActivity(phone, 'driving');
  await press(page, 'Settings');
  await phone.inspect('settings-driver');

  await phone.setPermission('notifications', 'ask');
  await press(page, 'Allow notifications');
  await expect(
    page.getByRole('button', {name: 'Allow notifications'}),
  ).toBeHidden();
  await expect.poll(scheduled).not.toEqual([]);
  await phone.inspect('settings-alarms');
  await press(page, 'Allow alarms and reminders');
  await expect(page.getByText('up to an hour late')).toBeHidden();

  await phone.setDisk('full');
  await reminders.click();
  await expect(page.getByText('Not saved')).toBeVisible();
  await expect(reminders).toBeChecked();
  await phone.setDisk('working');
  await reminders.click();
  await expect.poll(scheduled).toEqual([]);
  await expect(reminders).not.toBeChecked();
});
