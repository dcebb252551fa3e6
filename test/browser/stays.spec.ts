import type {Locator, Page} from '@playwright/test';
import {expect, test, type Phone} from './support';
import {expectState, markVisit, startDay} from './support/driverSteps';
import {fillIn, press} from './support/forms';

/** 130 m from the middle of North depot, whose circle has 100. */
const JUST_OUTSIDE = {lat: 52.5212, lng: 13.405};
const AWAY = {lat: 52.6, lng: 13.405};
const QUAY = {name: 'Quay', lat: 52.45, lng: 13.5};

const at = (time: string) => Date.parse(`2026-03-02T${time}+01:00`);
const coarse = place => ({...place, accuracyM: 900});
const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();
const group = (page: Page, name: string) =>
  page.getByRole('group', {name, exact: true});
const expectStruck = (text: Locator) =>
  expect(text).toHaveCSS('text-decoration-line', 'line-through');

const moveTo = async (phone: Phone, time: string) =>
  phone.moveClock(at(time) - (await phone.now()));

async function sendFixes(phone: Phone, placesByTime) {
  for (const time of Object.keys(placesByTime)) {
    await moveTo(phone, time);
    await phone.sendFix(placesByTime[time]);
  }
}

test('drift and hours of coarse fixes leave each stay its true times, for the driver and the office', async ({
  company,
  openPhone,
}) => {
  const depot = await company.addSite();
  const quay = await company.addSite(QUAY);
  const phone = await openPhone({as: company.driver, time: at('07:00')});
  const {page} = phone;
  await startDay(phone, company.vehicle);
  await openTab(page, 'Visits');

  await sendFixes(phone, {
    '08:00': depot,
    '08:01': depot,
    '08:20': JUST_OUTSIDE,
    '08:21': JUST_OUTSIDE,
  });
  await expect(group(page, depot.name)).toContainText('08:00 – 08:20');
  await sendFixes(phone, {'08:24': depot, '08:25': depot});
  await expect(group(page, depot.name)).toContainText('Since 08:00');

  await sendFixes(phone, {
    '09:05': JUST_OUTSIDE,
    '09:06': coarse(depot),
    '10:59': coarse(depot),
    '11:00': AWAY,
  });
  await expect(group(page, depot.name)).toContainText('08:00 – 11:00By GPS');

  await sendFixes(phone, {
    '11:30': quay,
    '11:31': coarse(AWAY),
    '14:29': coarse(AWAY),
    '14:30': quay,
  });
  await expect(group(page, quay.name)).toContainText('Since 14:30');
  await moveTo(phone, '15:00');
  await markVisit(phone, 'Left', quay);
  await expect(group(page, quay.name)).toContainText(
    '14:30 – 15:00Arrived by GPS, left by hand',
  );
  await phone.inspect('visits-stays');

  const rows = [
    /08:00North depot.*Left 11:00 · By GPS/,
    /14:30Quay.*Left 15:00 · Arrived by GPS, left by hand/,
  ];
  await openTab(page, 'Timeline');
  await expect(group(page, 'Visit')).toHaveText(rows);
  await phone.inspect('timeline-stays');
  const office = await openPhone({as: company.supervisor, time: at('15:10')});
  await press(office.page, 'Timeline of Ana Silva');
  await expect(group(office.page, 'Visit')).toHaveText(rows);
});

test('an arrival outlasts a full disk, and a visit after the end that is typed later does not count', async ({
  company,
  openPhone,
}) => {
  const depot = await company.addSite();
  const quay = await company.addSite(QUAY);
  const phone = await openPhone({as: company.driver, time: at('12:00')});
  const {page} = phone;
  const unsaved = page
    .getByText('A visit is not saved yet')
    .filter({visible: true});
  await startDay(phone, company.vehicle);
  await expectState(phone, 'working');
  await openTab(page, 'Visits');

  await phone.setDisk('full');
  await sendFixes(phone, {'15:00': depot, '15:01': depot});
  await expect(unsaved).toBeVisible();
  await phone.inspect('visits-unsaved');
  await phone.setDisk('working');
  await sendFixes(phone, {'15:30': depot});
  await expect(group(page, depot.name)).toContainText('Since 15:00');
  await expect(unsaved).toHaveCount(0);

  await sendFixes(phone, {
    '17:20': AWAY,
    '17:21': AWAY,
    '19:00': quay,
    '19:01': quay,
  });
  await expect(page.getByText('2 of 2 visited')).toBeVisible();
  await moveTo(phone, '19:30');
  await openTab(page, 'Home');
  await press(page, 'I finished earlier');
  await fillIn(page, {Time: '17:00'});
  await press(page, 'End day at this time');
  await expectState(phone, 'off');

  await openTab(page, 'Visits');
  await expect(page.getByText('1 of 2 visited')).toBeVisible();
  await expect(group(page, depot.name)).toContainText(
    /Visited.*15:00 – 17:00Arrived by GPS, left by hand/,
  );
  await expect(group(page, quay.name)).toContainText(/To visit.*not counted/);
  await expectStruck(group(page, quay.name).getByText('19:00', {exact: true}));
  await phone.inspect('visits-after-end');
  await openTab(page, 'Timeline');
  const late = group(page, 'Visit').filter({hasText: 'not counted'});
  await expectStruck(late.getByText(quay.name));
  await expect(late).not.toContainText(/left/i);
  await phone.inspect('timeline-after-end');
});
