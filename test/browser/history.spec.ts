import {HOUR_MS, shiftDate, startOfDate} from '@dayhaul/core';
import type {Page} from '@playwright/test';
import {expect, postTaps, test} from './support';
import {
  endDay,
  endTrip,
  expectState,
  fillChecklist,
  PHOTO,
  startActivity,
  startDay,
} from './support/driverSteps';
import {press} from './support/forms';

const TIMEZONE = 'Europe/Berlin';
const THURSDAY = '2026-10-15';

const at = (daysAgo: number, hour: number, date = THURSDAY) =>
  startOfDate(TIMEZONE, shiftDate(date, -daysAgo)) + hour * HOUR_MS;
const shown = (page: Page, name: string) =>
  page.getByRole('group', {name, exact: true});
const openTimeline = (page: Page) =>
  page.getByRole('tab', {name: 'Timeline'}).click();

/** From 06:00, with an hour of `activity` at 10:00. */
const pastDay = (vehicle, daysAgo: number, activity, endHour: number) => [
  {
    type: 'start_day',
    time: at(daysAgo, 6),
    bind: {method: 'qr', vehicleId: vehicle.id},
  },
  {type: 'start_activity', time: at(daysAgo, 10), activity},
  {type: 'end_activity', time: at(daysAgo, 11)},
  {type: 'end_day', time: at(daysAgo, endHour)},
];

test('check 4: 5 h working, 1 h meal and 4 h driving show 9 h worked and 60 min overtime', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver, time: at(0, 6)});
  const {page} = phone;
  // To the hour, so that the seconds spent tapping do not add up.
  const moveTo = async (hour: number) =>
    phone.moveClock(at(0, hour) - (await phone.now()));
  await expectState(phone, 'off');
  await moveTo(7);
  await startDay(phone, company.vehicle);
  await moveTo(12);
  await startActivity(phone, 'meal');
  await moveTo(13);
  await startActivity(phone, 'driving');
  await moveTo(17);
  await endTrip(phone, 120600);
  await endDay(phone);

  await openTimeline(page);
  await expect(shown(page, 'Worked: 9 h')).toBeVisible();
  await expect(shown(page, 'Breaks: 60 min')).toBeVisible();
  await expect(shown(page, 'Overtime: 60 min')).toBeVisible();
  await expect(shown(page, 'Driving')).toContainText(/13:00.*4 h.*ABC-1D23/);
  await expect(shown(page, 'Trip ended')).toContainText(
    '300 km, from 120,300 to 120,600',
  );
  await expect
    .poll(() =>
      server.rows(
        'select worked_min, overtime_min from journeys where driver_id = $1',
        [company.driver.id],
      ),
    )
    .toEqual([{worked_min: 540, overtime_min: 60}]);
});

test("check 8: yesterday shows only yesterday's events, and an empty date says so", async ({
  company,
  openPhone,
}) => {
  const {driver, vehicle} = company;
  await postTaps(driver, [
    ...pastDay(vehicle, 1, 'loading', 14),
    ...pastDay(vehicle, 0, 'meal', 12),
  ]);
  const phone = await openPhone({as: driver, time: at(0, 15)});
  const {page} = phone;
  await openTimeline(page);
  await expect(shown(page, 'Meal')).toBeVisible();
  await expect(shown(page, 'Loading')).toBeHidden();

  const picker = page.locator('input[type=date]');
  await press(page, /Choose a date/);
  await expect(picker).toHaveAttribute('min', shiftDate(THURSDAY, -90));
  await picker.fill(shiftDate(THURSDAY, -1));
  await expect(shown(page, 'Loading')).toBeVisible();
  await expect(shown(page, 'Meal')).toBeHidden();

  await page.getByRole('radio', {name: 'Loading'}).click();
  await expect(shown(page, 'Day started')).toBeHidden();
  await expect(shown(page, 'Worked: 8 h')).toBeVisible();

  await press(page, 'Previous day');
  await expect(page.getByText('No records for this date')).toBeVisible();
  await phone.inspect('timeline-empty');

  await phone.goOffline();
  await press(page, 'Previous day');
  await expect(page.getByText('This date is not on this phone')).toBeVisible();
  await phone.inspect('timeline-not-held');

  await phone.restart();
  await openTimeline(page);
  await press(page, 'Previous day');
  await expect(shown(page, 'Loading')).toBeVisible();
  await press(page, 'Previous day');
  await expect(page.getByText('No records for this date')).toBeVisible();

  await page.route('**/timeline*', route =>
    route.fulfill({status: 500, body: 'Internal Server Error'}),
  );
  await phone.goOnline();
  await press(page, 'Next day');
  await expect(page.getByText('The server could not answer')).toBeVisible();
  await phone.inspect('timeline-server-failed');
});

test('a night shift shows on Home, Visits and Timeline, at 02:00 and after it ends', async ({
  company,
  openPhone,
}) => {
  const site = await company.addSite();
  const visit = {type: 'visit', siteId: site.id, source: 'manual'};
  await postTaps(company.driver, [
    {
      type: 'start_day',
      time: at(1, 22),
      bind: {method: 'qr', vehicleId: company.vehicle.id},
    },
    {...visit, time: at(1, 23), step: 'arrived'},
    {...visit, time: at(1, 23.5), step: 'left'},
  ]);
  const phone = await openPhone({as: company.driver, time: at(0, 2)});
  const {page} = phone;

  async function expectShift(hours: number) {
    const name = new RegExp(`^Worked.* 14 Oct: ${hours} h`);
    await expect(page.getByRole('button', {name})).toBeVisible();
    await phone.inspect(`night-home-${hours}`);
    await page.getByRole('tab', {name: 'Visits'}).click();
    await expect(page.getByText(/Shift of 14 Oct · 1 of 1/)).toBeVisible();
    await phone.inspect(`night-visits-${hours}`);
    await openTimeline(page);
    await expect(page.getByText('Yesterday, 14 Oct')).toBeVisible();
    await expect(
      page.getByRole('group', {name: `Worked: ${hours} h`}),
    ).toBeVisible();
    await page.getByRole('tab', {name: 'Home'}).click();
  }

  await expectShift(4);
  await phone.moveClock(at(0, 7) - (await phone.now()));
  await endDay(phone);
  await expectShift(9);
});

test("the timeline merges the server's records with the phone's, and marks what is not sent", async ({
  company,
  openPhone,
}) => {
  const {driver} = company;
  const site = await company.addSite();
  const template = await company.addTemplate({
    name: 'After the trip',
    moment: 'end_trip',
    items: [
      {key: 'sealed', label: 'Trailer sealed', kind: 'yes_no', required: true},
      {key: 'load', label: 'Load', kind: 'photo', required: true},
    ],
  });
  const time = Date.now();
  await postTaps(driver, [
    {
      type: 'start_day',
      time,
      place: site,
      bind: {method: 'manual', plate: 'HH-X 1', reason: 'missing'},
    },
    {type: 'start_activity', time, activity: 'driving', startOdometer: 500},
  ]);
  await company.supervisor.ok('DELETE', `/sites/${site.id}`);

  const phone = await openPhone({as: driver});
  const {page} = phone;
  await expectState(phone, 'driving');
  await phone.goOffline();
  await endTrip(phone, 620, '<b>Gate 4</b> 🚚');
  await fillChecklist(phone, {'Trailer sealed': false, Load: PHOTO});
  await openTimeline(page);
  await expect(page.getByText('Not sent yet')).toHaveCount(2);
  await expect(shown(page, 'Trip ended')).toContainText('<b>Gate 4</b> 🚚');
  await phone.inspect('timeline-offline');

  await phone.goOnline();
  await expect(page.getByText('Not sent yet')).toHaveCount(0);
  await expect(shown(page, 'Trip ended')).toHaveCount(1);
  await expect(shown(page, 'Day started')).toContainText('Unverified plate');
  await expect(shown(page, 'Day started')).toContainText(site.name);
  await expect(shown(page, 'Checklist')).toContainText('Trailer sealed: No');
  await press(page, 'Show answers');
  await expect(shown(page, 'Checklist')).toContainText(/Trailer sealed\s*No/);
  await expect(
    page.getByRole('button', {name: 'Load, open full size'}),
  ).toBeVisible();
  await phone.inspect('timeline');

  const refreshed = page.waitForResponse(/\/me\b/);
  await company.supervisor.ok('DELETE', `/templates/${template.id}`);
  await (await refreshed).finished();
  await phone.goOffline();
  await phone.restart();
  await openTimeline(page);
  await expect(shown(page, 'Day started')).toContainText(site.name);
  await expect(shown(page, 'Checklist')).toContainText(template.name);
});

test('hours show by week and month, count unsent records, and open a day', async ({
  company,
  openPhone,
}) => {
  const {driver, vehicle} = company;
  await postTaps(driver, [
    ...pastDay(vehicle, 8, 'meal', 13),
    ...pastDay(vehicle, 2, 'meal', 17.5),
    ...pastDay(vehicle, 1, 'meal', 15),
  ]);
  const phone = await openPhone({as: driver, time: at(0, 8)});
  const {page} = phone;
  await press(page, /^Worked/);
  await expect(shown(page, 'Worked: 18 h 30 min')).toBeVisible();
  await expect(shown(page, 'Overtime: 2 h 30 min')).toBeVisible();
  await phone.inspect('hours-week');

  await press(page, 'Previous week');
  await expect(shown(page, 'Worked: 6 h')).toBeVisible();
  await page.getByRole('radio', {name: 'Month'}).click();
  await expect(shown(page, 'Worked: 24 h 30 min')).toBeVisible();
  await phone.inspect('hours-month');
  await press(page, 'Previous month');
  await expect(page.getByText('No hours in this period')).toBeVisible();
  await phone.inspect('hours-empty');
  await press(page, 'Back');

  await page.route('**/outbox', route => route.abort());
  await startDay(phone, vehicle);
  await phone.moveClock(2 * HOUR_MS);
  await endDay(phone);
  await press(page, /^Worked/);
  await expect(shown(page, 'Worked: 20 h 30 min')).toBeVisible();
  await press(page, /^Tue 13 Oct/);
  await expect(shown(page, 'Day ended')).toContainText('17:30');
});

test("a supervisor follows a driver's timeline live, and opens their hours", async ({
  company,
  openPhone,
}) => {
  const {driver, vehicle} = company;
  const phone = await openPhone({as: company.supervisor, time: at(0, 20)});
  const {page} = phone;
  await press(page, 'Timeline of Ana Silva');
  await expect(page.getByText('No records for this date')).toBeVisible();
  await postTaps(driver, pastDay(vehicle, 0, 'waiting', 16));
  await expect(shown(page, 'Worked: 10 h')).toBeVisible();
  await expect(shown(page, 'Day ended')).toBeVisible();
  await phone.inspect('timeline-supervisor');
  await press(page, 'Hours');
  await expect(shown(page, 'Days worked: 1')).toBeVisible();
  await expect(shown(page, 'Overtime: 2 h')).toBeVisible();
});
