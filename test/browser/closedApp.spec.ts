import {randomUUID} from 'node:crypto';
import {expect, test} from './support';
import {
  endDay,
  expectState,
  fillChecklist,
  PHOTO,
  startDay,
} from './support/driverSteps';
import {signIn} from './support/forms';

test('a day ended offline reaches the server through the background job alone', async ({
  company,
  openPhone,
  server,
}) => {
  await company.addTemplate({
    name: 'Walk-around',
    moment: 'start_day',
    items: [{key: 'truck', label: 'Truck', kind: 'photo', required: true}],
  });
  const onServer = async () =>
    (
      await server.rows(
        `select coalesce(item->'payload'->>'type', kind) as name, position from ledger where user_id = $1
         union all select 'photo', null from photos where owner_id = $1 order by position`,
        [company.driver.id],
      )
    ).map(({name}) => name);
  const phone = await openPhone({as: company.driver});
  await expectState(phone, 'off');
  await phone.goOffline();
  await startDay(phone, company.vehicle);
  await fillChecklist(phone, {Truck: PHOTO});
  await endDay(phone);

  await phone.closeApp();
  await phone.goOnline();
  expect(await onServer()).toEqual([]);
  await phone.runBackgroundJob();
  expect(await onServer()).toEqual([
    'start_day',
    'checklist',
    'end_day',
    'photo',
  ]);
  await expect(phone.page.locator('#screen')).toHaveCount(0);

  await phone.openApp();
  await expect(
    phone.page.getByRole('button', {name: 'Sync: All sent'}),
  ).toBeVisible();
});

test('after the system has emptied the storage, the driver and the office are told', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  const {page} = phone;
  await page.evaluate(storageLoss => window.phone.store.set({storageLoss}), {
    id: randomUUID(),
    foundAt: Date.now(),
  });
  await phone.restart();
  await expect(page.getByText('This phone lost its records')).toBeVisible();
  await phone.inspect('sign-in-storage-lost');
  await signIn(page, company.driver);
  await expect
    .poll(() =>
      server.rows('select body from messages where driver_id = $1', [
        company.driver.id,
      ]),
    )
    .toEqual([{body: expect.stringContaining('found damaged and empty')}]);
});
