import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import type {Page} from '@playwright/test';
import {DRIVERS, PASSWORD, SUPERVISOR} from '../../dev/demo/company';
import {createScratchDatabase} from '../../server/test/support';
import {test as base, expect} from './support';
import {collectErrors} from './support/consoleErrors';
import {runDev} from './support/devCommand';
import {
  expectState,
  startActivity,
  swipe,
  fillChecklist,
} from './support/driverSteps';
import {field, press, signIn} from './support/forms';

const test = base.extend<{
  takenPort: number;
  startDev(): ReturnType<typeof runDev>;
}>({
  takenPort: async ({}, provide) => {
    const holder = createServer(caller => caller.destroy());
    await once(holder.listen(0, '127.0.0.1'), 'listening');
    await provide((holder.address() as AddressInfo).port);
    holder.close();
  },

  startDev: async ({takenPort}, provide) => {
    const database = await createScratchDatabase();
    const settings = {
      PORT: String(takenPort),
      DEV_DATABASE: new URL(database.url).pathname.slice(1),
    };
    let running: ReturnType<typeof runDev> | undefined;
    await provide(() => (running = runDev(settings)));
    await running?.pressCtrlC();
    await database.drop();
  },
});

const card = (page: Page, name: string) =>
  page.getByRole('region', {name, exact: true});

const choose = (page: Page, name: string, option: string) =>
  press(page.getByRole('group', {name}), option);

test('npm run dev says what to set when PostgreSQL does not answer', async ({
  takenPort,
}) => {
  const dev = runDev({
    DATABASE_URL: `postgres://ana:secret@127.0.0.1:${takenPort}/postgres`,
  });
  await expect(dev.address).rejects.toThrow(
    /^Could not use PostgreSQL at ana@127.*\n.*set DATABASE_URL.*$/,
  );
});

test('npm run dev serves a demo that the panel steers and a second run keeps', async ({
  startDev,
  takenPort,
  page,
  context,
  consoleErrors,
}) => {
  test.slow();
  collectErrors(context, consoleErrors);
  const firstRun = startDev();
  const address = await firstRun.address;
  expect(Number(new URL(address).port)).toBeGreaterThan(takenPort);

  await page.goto(address);
  const screen = page.frameLocator('iframe').locator('body');
  // The driver's steps only look for controls, which a frame's body can do as well as a page.
  const phone: any = {page: screen};
  const syncBadge = screen.getByRole('button', {name: /^Sync:/});
  await choose(page, 'Location', 'Allow');
  await signIn(phone.page, {...DRIVERS[0], password: PASSWORD});

  await test.step('scan a demo vehicle', async () => {
    await swipe(phone, 'Start day');
    await press(card(page, 'QR code'), 'B-HF 2041');
    await fillChecklist(phone, {
      'Tyres and lights in order': true,
      'Fuel level (%)': '80',
    });
    await expect(syncBadge).toHaveAccessibleName('Sync: All sent');
  });

  await test.step('airplane mode outlasts a restart', async () => {
    await choose(page, 'Network', 'Airplane mode');
    await expect(screen.getByText('No connection')).toBeVisible();
    await startActivity(phone, 'driving');
    await Promise.all([
      page.waitForEvent('framenavigated'),
      press(page, 'Restart the app'),
    ]);
    await expect(syncBadge).toHaveAccessibleName('Sync: 1 waiting');
    await choose(page, 'Network', 'Good');
    await expect(syncBadge).toHaveAccessibleName('Sync: All sent');
  });

  await test.step('a closed app says so, runs its job and opens again', async () => {
    const note = screen.getByText('The app is closed');
    await choose(page, 'App', 'Closed');
    await expect(note).toBeVisible();
    const notices = card(page, 'Notifications');
    await expect(notices).not.toContainText('Ongoing');
    await Promise.all([
      page.waitForResponse(/\/me\b/),
      press(page, 'Run the background job'),
    ]);
    await expect(note).toBeVisible();
    await choose(page, 'App', 'Foreground');
    await expectState(phone, 'driving');
    await expect(note).toHaveCount(0);
    await expect(card(page, 'GPS')).not.toContainText('not taking fixes');
  });

  await test.step('two fixes open a visit', async () => {
    await press(card(page, 'GPS'), 'Westhafen depot');
    await press(card(page, 'GPS'), 'Westhafen depot');
    await screen.getByRole('tab', {name: 'Visits'}).click();
    await expect(
      screen.getByRole('button', {name: 'Left Westhafen depot'}),
    ).toBeVisible();
  });

  await test.step('moving the clock fires a reminder', async () => {
    const reminder = card(page, 'Notifications')
      .getByRole('listitem')
      .filter({hasText: 'Take a break'});
    await expect(reminder).toContainText('Scheduled');
    await press(card(page, 'Clock'), '+1 day');
    await expect(reminder).toHaveText(/^\d\d:\d\d/);
  });

  await test.step('a second phone, on a narrow page, finds her day after a second run', async () => {
    await firstRun.pressCtrlC();
    await page.setViewportSize({width: 390, height: 844});
    await page.goto(`${await startDev().address}/?phone=2`);
    await expect(field(page, 'E-mail')).toBeVisible();
    await expect(card(page, 'Demo logins')).toBeHidden();
    await signIn(page, {...DRIVERS[0], password: PASSWORD});
    await expectState({page} as any, 'driving');
    await press(page, 'Dev panel');
    await expect(card(page, 'Demo logins')).toContainText(SUPERVISOR.email);
  });
});
