import {DAY_MS, HOUR_MS, MINUTE_MS} from '@dayhaul/core';
import {backUp} from '../../server/test/support';
import {expect, postTaps, test} from './support';
import {endDay, startActivity, startDay} from './support/driverSteps';
import {answerDialog, press} from './support/forms';

/** 05:00 UTC on the Monday before last, so that the whole week is in the past. */
function earlierMonday() {
  const today = Math.floor(Date.now() / DAY_MS);
  return (today - ((today + 3) % 7) - 14) * DAY_MS + 5 * HOUR_MS;
}

test('a shift outlasts a restore of the database, and the office sees which days may be missing', async ({
  company,
  openPhone,
  server,
}) => {
  const monday = earlierMonday();
  const phone = await openPhone({as: company.driver, time: monday});
  // The session that accepted the invite is no phone of hers.
  await postTaps(company.driver, [{type: 'logout', time: monday}]);
  const allSent = phone.page.getByRole('button', {name: 'Sync: All sent'});
  const stored = async () =>
    (
      await server.rows(
        "select from ledger where user_id = $1 and kind = 'event'",
        [company.driver.id],
      )
    ).length;

  await startDay(phone, company.vehicle);
  const startedAt = await phone.now();
  await expect.poll(stored).toBe(1);
  const restore = await backUp(server);
  await phone.moveClock(4 * HOUR_MS);
  await startActivity(phone, 'loading');
  await phone.moveClock(30 * MINUTE_MS);
  await startActivity(phone, 'working');
  await expect.poll(stored).toBe(3);
  await expect(allSent).toBeVisible();

  await restore();
  await phone.moveClock(startedAt + 8 * HOUR_MS - (await phone.now()));
  await endDay(phone);
  await expect.poll(stored).toBe(4);
  await expect(allSent).toBeVisible();
  await phone.goOffline();

  const office = await openPhone({
    as: company.supervisor,
    time: monday + 2.2 * DAY_MS,
  });
  const {page} = office;
  await expect(page.getByText(/^Complete up to /)).toBeVisible();
  await office.inspect('board-complete-up-to');
  await page.getByRole('button', {name: /^Timeline of/}).click();
  await page.getByRole('button', {name: /^Hours/}).click();
  await expect(page.getByRole('group', {name: 'Worked: 8 h'})).toBeVisible();
  await expect(
    page.getByRole('button', {name: /May be incomplete/}),
  ).toHaveCount(3);
  await office.inspect('hours-incomplete');

  await page.getByRole('button', {name: /^Mon/}).click();
  for (const name of ['Day started', 'Loading', 'Day ended']) {
    await expect(page.getByRole('group', {name})).toContainText('Received');
  }
  await office.inspect('timeline-incomplete');

  await press(page, 'See the phones');
  await expect(page.getByText(/^Last heard from/)).toBeVisible();
  await office.inspect('phones');
  await press(page, 'Sign this phone out');
  await answerDialog(page, 'Sign out');
  await expect(page.getByText('No phone is signed in')).toBeVisible();
});
