import type {Page} from '@playwright/test';
import {expect, test} from './support';
import {
  endDay,
  endTrip,
  expectState,
  fillChecklist,
  markVisit,
  PHOTO,
  startActivity,
  startDay,
  swipe,
} from './support/driverSteps';
import {answerDialog, fillIn, logOut, press, signIn} from './support/forms';
import {garbleEvents} from './support/garbleEvents';

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();
const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
const signingOut = (page: Page) =>
  page.getByRole('heading', {name: 'Signing out'});

/** What the server holds of a driver, in the order committed. */
async function committed(server, driver) {
  const rows = await server.rows(
    'select kind, item from ledger where user_id = $1 order by position',
    [driver.id],
  );
  return rows.map(
    ({kind, item}) => item.payload.type ?? item.payload.step ?? kind,
  );
}

async function logOutFromHome(page: Page) {
  await press(page, 'Settings');
  await logOut(page);
}

test('a whole shift made offline, across a restart, reaches the server once and in order', async ({
  company,
  openPhone,
  server,
}) => {
  const {driver} = company;
  const site = await company.addSite();
  await company.addTemplate({
    name: 'Walk-around',
    moment: 'start_day',
    items: [
      {key: 'lights', label: 'Lights work', kind: 'yes_no', required: true},
      {key: 'truck', label: 'Truck', kind: 'photo', required: true},
    ],
  });
  const phone = await openPhone({as: driver});
  const {page} = phone;
  await expectState(phone, 'off');
  const token = await phone.read('token');
  await phone.goOffline();

  await startDay(phone, company.vehicle);
  await fillChecklist(phone, {'Lights work': true, Truck: PHOTO});
  await startActivity(phone, 'driving');
  await markVisit(phone, 'Arrived at', site);

  await phone.restart();
  await expectState(phone, 'driving');
  await expect(button(page, 'Sync: 4 waiting')).toBeVisible();
  await markVisit(phone, 'Left', site);
  await openTab(page, 'Chat');
  await fillIn(page, {Message: 'No signal out here'});
  await press(page, 'Send');
  await expect(page.getByRole('article')).toContainText('Pending');
  await openTab(page, 'Timeline');
  await press(page, 'Show answers');
  const photoOnPhone = await button(page, 'Truck, open full size')
    .locator('img')
    .evaluate(async ({src}: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
    ]);
  await openTab(page, 'Home');
  await endTrip(phone, 120450);
  await endDay(phone);
  await press(page, 'Sync: 8 waiting');
  await expect(
    page.getByText('The server could not be reached.'),
  ).toBeVisible();
  await expect(
    page.getByRole('group', {name: 'Driving started'}),
  ).toContainText('Waiting');
  await phone.inspect('sync-offline');
  await press(page, 'Back');
  await logOutFromHome(page);
  await expect(signingOut(page)).toBeVisible();
  expect(await committed(server, driver)).toEqual([]);

  await phone.goOnline();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await committed(server, driver)).toEqual([
    'start_day',
    'checklist',
    'driving',
    'arrived',
    'left',
    'message',
    'trip_end',
    'end_day',
    'logout',
  ]);
  const own = (columns: string, table: string) =>
    server.rows(`select ${columns} from ${table} where driver_id = $1`, [
      driver.id,
    ]);
  expect(await own('id', 'journey_events')).toHaveLength(3);
  expect(await own('id', 'checklist_responses')).toHaveLength(1);
  expect(await own('end_odometer', 'trips')).toEqual([{end_odometer: 120450}]);
  expect(await own('left_at > arrived_at as closed', 'visits')).toEqual([
    {closed: true},
  ]);
  expect(await own('body', 'messages')).toEqual([{body: 'No signal out here'}]);
  const photos = await server.rows(
    'select bytes from photos where owner_id = $1',
    [driver.id],
  );
  expect(
    photos.map(({bytes}) => bytes.equals(Buffer.from(photoOnPhone))),
  ).toEqual([true]);
  const afterLogout = await fetch(`${server.url}/me`, {
    headers: {authorization: `Bearer ${token}`},
  });
  expect(afterLogout.status).toBe(401);
});

test('check 11: an offline logout keeps the session until everything is sent', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await expectState(phone, 'off');
  await phone.goOffline();
  await startDay(phone, company.vehicle);
  await endDay(phone);

  await logOutFromHome(page);
  await press(page, 'Stay signed in');
  await expect(button(page, 'Sync: 2 waiting')).toBeVisible();

  await logOutFromHome(page);
  await expect(signingOut(page)).toBeVisible();
  await phone.restart();
  await expect(signingOut(page)).toBeVisible();
  await expect(page.getByText('2 records waiting')).toBeVisible();
  expect(await phone.read('token')).not.toBeNull();
  await phone.inspect('signing-out');

  await phone.goOnline();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await phone.read('token')).toBeNull();
  expect(await committed(server, company.driver)).toEqual([
    'start_day',
    'end_day',
    'logout',
  ]);
});

test('refused records hold up nothing, and can be resent or left with the supervisor', async ({
  company,
  openPhone,
  server,
}) => {
  const {driver} = company;
  const phone = await openPhone({as: driver});
  const {page} = phone;
  await garbleEvents(page, ['meal', 'rest']);
  await startDay(phone, company.vehicle);
  await startActivity(phone, 'meal');
  await startActivity(phone, 'rest');
  await press(page, 'Sync: 2 waiting, 2 failed');
  const meal = page.getByRole('group', {name: 'Meal started'});
  await expect(meal).toContainText('position could not be read');
  expect(await committed(server, driver)).toEqual(['start_day', 'working']);
  await phone.inspect('sync-failed');

  await page.unroute('**/outbox');
  await press(meal, 'Resend');
  await expect(meal).toBeHidden();
  await press(page, 'Leave with my supervisor');
  await answerDialog(page, 'Leave it');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await committed(server, driver)).toEqual([
    'start_day',
    'working',
    'meal',
  ]);
  const {reviews} = await company.supervisor.ok('GET', '/reviews');
  expect(reviews.filter(review => review.outcome === 'refused')).toMatchObject([
    {content: expect.stringContaining('rest')},
  ]);
  await phone.inspect('sync-empty');

  await press(page, 'Back');
  await openTab(page, 'Timeline');
  await expect(
    page.getByRole('group').filter({hasText: 'Refused, not counted'}),
  ).toHaveAccessibleName('Rest');
  await phone.inspect('timeline-refused');
});

test('a record that can never be sent stays on the phone through a logout', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await page.route('**/outbox', route =>
    route.request().postDataJSON().payload.type === 'start_day'
      ? route.fulfill({status: 413, body: 'Too large'})
      : route.continue(),
  );
  await startDay(phone, company.vehicle);
  await endDay(phone);
  await logOutFromHome(page);
  await expect(page.getByText('It is too large to send.')).toBeVisible();
  await expect(button(page, 'Leave with my supervisor')).toBeHidden();
  await press(page, 'Sign out and keep these on this phone');
  await expect(page.getByText(/1 record .* Ana Silva/)).toBeVisible();

  await page.unroute('**/outbox');
  await signIn(page, company.driver);
  await press(page, 'Sync: 1 waiting, 1 failed');
  await press(page, 'Resend');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await committed(server, company.driver)).toEqual([
    'end_day',
    'logout',
    'start_day',
  ]);
});

test('unreadable storage offers Retry, and "Send now" then delivers what waited', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await page.route('**/outbox', route =>
    route.fulfill({contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>'}),
  );
  await startDay(phone, company.vehicle);
  await phone.setDisk('failing');
  await phone.restart();
  await expect(page.getByText('Storage could not be read')).toBeVisible();
  await phone.inspect('storage-unreadable');

  await phone.setDisk('working');
  await press(page, 'Retry');
  await press(page, 'Sync: 1 waiting');
  await expect(
    page.getByText('This Wi-Fi may want you to log in'),
  ).toBeVisible();
  await expect(async () => {
    await phone.moveClock(30_000);
    await expect(page.getByText(/^In \d+ min$/)).toBeVisible({timeout: 500});
  }).toPass();
  await page.unroute('**/outbox');
  await press(page, 'Send now');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await committed(server, company.driver)).toEqual(['start_day']);
});

test('a deactivated driver ends the day, hands it in and logs out', async ({
  company,
  openPhone,
  server,
}) => {
  const {driver} = company;
  const phone = await openPhone({as: driver});
  const {page} = phone;
  await startDay(phone, company.vehicle);
  await company.supervisor.ok('PATCH', `/users/${driver.id}`, {active: false});
  await expect(page.getByText('has deactivated this account')).toBeVisible();
  await swipe(phone, 'End day');
  await expect(
    page.getByRole('heading', {name: 'Account deactivated'}),
  ).toBeVisible();
  await phone.inspect('deactivated');
  await press(page, 'Log out');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await committed(server, driver)).toEqual([
    'start_day',
    'end_day',
    'logout',
  ]);
});
