import {dateIn, DAY_MS, HOUR_MS, startOfDate} from '@dayhaul/core';
import type {Page} from '@playwright/test';
import {createPhone} from '../../server/test/support';
import {expect, test} from './support';
import {bubble, chatTab, openChat} from './support/chat';
import {answerDialog, field, fillIn, press} from './support/forms';

const REASON = 'You were waiting at the ramp';
const ZONE = 'Europe/Berlin';

const group = (page: Page, name: string) => page.getByRole('group', {name});

test('Rest was tapped for Waiting: the office gives 90 minutes back, and both see them offline', async ({
  company,
  openPhone,
}) => {
  const yesterday = dateIn(ZONE, Date.now() - DAY_MS);
  const truck = createPhone(company.driver);
  const day = truck.day(startOfDate(ZONE, yesterday) + 6 * HOUR_MS);
  await truck.deliver(
    day.start({method: 'qr', vehicleId: company.vehicle.id}),
    day.event('rest', 240),
    day.event('working', 330),
    day.event('end_day', 540),
  );
  const cab = await openPhone({as: company.driver});
  const office = await openPhone({as: company.supervisor});
  const {page} = office;
  await press(page, 'Timeline of Ana Silva');
  await press(page, 'Previous day');
  await press(page, 'Adjust hours');
  await expect(group(page, 'Worked now: 7 h 30 min')).toBeVisible();

  await page.getByRole('radio', {name: 'Take away'}).click();
  await field(page, 'Minutes').fill('900');
  await field(page, 'Reason').fill(REASON);
  await press(page, 'Send adjustment');
  await expect(page.getByText('only 450 min to take away')).toBeVisible();
  await page.getByRole('radio', {name: 'Add'}).click();
  await field(page, 'Minutes').fill('90');
  await expect(
    group(page, 'After this change: 9 h. Overtime 60 min'),
  ).toBeVisible();
  await office.inspect('adjustment-form');

  await office.goOffline();
  await press(page, 'Send adjustment');
  await expect(group(page, 'Worked: 9 h')).toBeVisible();
  await expect(group(page, 'Adjustment')).toContainText('Not sent yet');
  await office.inspect('adjustment-unsent');

  // A date that this phone never loaded may well have hours.
  await press(page, 'Adjust hours');
  await expect(page.getByText('These hours may be out of date')).toBeVisible();
  await press(page, 'Previous day');
  await expect(page.getByText('This date’s hours did not load')).toBeVisible();
  await expect(group(page, 'Worked now: –')).toBeVisible();
  await page.getByRole('radio', {name: 'Take away'}).click();
  await fillIn(page, {Minutes: '30', Reason: 'Private errand'});
  await press(page, 'Send adjustment');
  await expect(page.getByText('once this date has loaded')).toBeVisible();
  await office.inspect('adjustment-not-loaded');
  await press(page, 'Back');
  await answerDialog(page, 'Discard');

  await office.goOnline();
  await expect(group(page, 'Adjustment')).toContainText('Sam Okafor');
  await expect(group(page, 'Worked: 9 h')).toBeVisible();

  await chatTab(cab.page).click();
  await expect(bubble(cab.page, REASON)).toContainText('1 h 30 min added to');
  await cab.inspect('adjustment-chat');
  await cab.goOffline();
  await cab.page.getByRole('tab', {name: 'Timeline'}).click();
  await press(cab.page, 'Previous day');
  await expect(group(cab.page, 'Overtime: 60 min')).toBeVisible();
  await expect(group(cab.page, 'Adjustment')).toContainText(REASON);
  await cab.goOnline();

  // From the chat, for today, which has no records.
  await press(page, 'Back');
  await openChat(page, 'Ana Silva');
  await press(page, 'Adjust hours');
  await field(page, 'Minutes').fill('240');
  await field(page, 'Reason').fill('Training');
  await press(page, 'Send adjustment');
  await cab.page.getByRole('tab', {name: 'Home'}).click();
  await press(cab.page, /^Worked.*4\sh/);
  await expect(
    cab.page.getByRole('button', {name: /Adjusted.*4\sh/}),
  ).toBeVisible();
});
