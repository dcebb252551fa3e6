import {MINUTE_MS} from '@dayhaul/core';
import {expect, test} from './support';
import {endDay, expectState, startDay} from './support/driverSteps';
import {press, signIn} from './support/forms';

test("the next driver's Sync does not speak for records that wait, and their reminder still comes", async ({
  company,
  openPhone,
  server,
}) => {
  const next = await company.addUser({fullName: 'Ben Weber'});
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await expectState(phone, 'off');
  await phone.goOffline();
  await startDay(phone, company.vehicle);
  await endDay(phone);
  await server.rows('delete from sessions where user_id = $1', [
    company.driver.id,
  ]);
  await phone.goOnline();
  await expect(page.getByText(/2 records .* Ana Silva/)).toBeVisible();
  await phone.inspect('sign-in-records-wait');

  await signIn(page, next);
  await press(page, 'Settings');
  await press(page, /^Sync.*Your records are sent/);
  await expect(page.getByText('Someone else’s records wait')).toBeVisible();
  await expect(page.getByText(/Everything is sent|every record/)).toHaveCount(
    0,
  );
  await phone.inspect('sync-shared-phone');
  await phone.moveClock(30 * MINUTE_MS);
  await expect
    .poll(() => phone.notifications())
    .toMatchObject([{title: 'Records are waiting to be sent'}]);
});
