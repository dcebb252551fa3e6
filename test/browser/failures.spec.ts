import {expect, test} from './support';
import {expectState, startActivity, startDay} from './support/driverSteps';
import {press} from './support/forms';

test('a screen that fails offers Retry while sending goes on, and Sync shares the log', async ({
  company,
  consoleErrors,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await page.route('**/outbox', route => route.abort());
  await startDay(phone, company.vehicle);
  await startActivity(phone, 'other', {note: 'At the doctor'});

  await page.route('**/timeline*', async route => {
    const response = await route.fetch({
      headers: {...route.request().headers(), 'if-none-match': ''},
    });
    const keys = await page.evaluate(() => window.phone.storage.getAllKeys());
    const notLists = keys.map(key => [key.split('/').at(-1), 1]);
    const json = {
      ...(await response.json()),
      flags: Object.fromEntries(notLists),
    };
    await route.fulfill({response, json});
  });
  await page.getByRole('tab', {name: 'Timeline'}).click();
  await expect(page.getByText('Your saved records are safe')).toBeVisible();
  await phone.inspect('screen-failed');

  await page.unrouteAll();
  await phone.goOffline();
  await phone.goOnline();
  await expect
    .poll(() =>
      server.rows('select from ledger where user_id = $1', [company.driver.id]),
    )
    .toHaveLength(2);
  expect(consoleErrors.splice(0).join()).toMatch('TypeError');
  await press(page, 'Retry');
  await expectState(phone, 'other');

  await press(page, /^Sync/);
  await press(page, 'Share log');
  await phone.inspect('sync-share-log');
  const {sharedText, token} = await page.evaluate(() =>
    window.phone.store.get(),
  );
  expect(sharedText).toMatch(/a screen failed.*record acknowledged/s);
  expect(sharedText).not.toContain('doctor');
  expect(sharedText).not.toContain(token!.split('.')[1]);
});
