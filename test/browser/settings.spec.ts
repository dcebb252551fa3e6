import {expect, test} from './support';
import {startActivity, startDay} from './support/driverSteps';
import {press} from './support/forms';

test('Settings offers to allow notifications, and its switch cancels the reminders', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({
    as: company.driver,
    permissions: {notifications: 'denied'},
  });
  const {page} = phone;
  const reminders = page.getByRole('switch', {name: 'Reminders'});
  const scheduled = () => phone.read('scheduled');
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

  await reminders.click();
  await expect.poll(scheduled).toEqual([]);
  await expect(reminders).not.toBeChecked();
});
