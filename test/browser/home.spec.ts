import {HOUR_MS} from '@dayhaul/core';
import type {Locator} from '@playwright/test';
import {expect, test} from './support';
import {expectState, startActivity, startDay} from './support/driverSteps';
import {press} from './support/forms';

const styleOf = (locator: Locator, property: string) =>
  locator.evaluate(
    (element, name) => getComputedStyle(element).getPropertyValue(name),
    property,
  );

test('a crowded Home on a small phone keeps its timer and whole plate, and its colours mean one thing', async ({
  company,
  openPhone,
}) => {
  const vehicle = await company.addVehicle({plate: 'W'.repeat(20)});
  const phone = await openPhone({
    as: company.driver,
    width: 320,
    height: 640,
    permissions: {notifications: 'blocked'},
    time: Date.parse('2026-03-02T06:00+01:00'),
  });
  const {page} = phone;
  const endDay = page.getByRole('button', {name: 'End day'});
  await startDay(phone, vehicle);
  const mainFill = await styleOf(endDay, 'background-color');
  await startActivity(phone, 'driving');
  await expectState(phone, 'driving');
  await expect(endDay).not.toHaveCSS('background-color', mainFill);

  await phone.setPermission('location', 'blocked');
  await phone.moveClock(9.5 * HOUR_MS);
  const folded = page.getByText(/^(You are in overtime|.* (is|are) off)$/);
  await expect(page.getByText('Take a break')).toBeVisible();
  await expect(page.getByText('3 more notices')).toBeVisible();
  await expect(folded).toHaveCount(0);
  await expect(page.getByRole('timer')).toBeInViewport({ratio: 1});
  await phone.inspect('home-folded');
  await press(page, /3 more notices/);
  await expect(folded).toHaveCount(3);
  await press(page, /Show less/);

  const plate = page.getByText(vehicle.plate);
  await plate.evaluate(text => text.scrollIntoView({block: 'center'}));
  await expect(plate).toBeInViewport({ratio: 1});
  expect(
    await plate.evaluate(text => text.scrollWidth - text.clientWidth),
  ).toBe(0);
  await phone.inspect('home-long-plate');

  const overtime = page.getByRole('button', {name: /^Overtime: 1\sh/});
  const onHome = await styleOf(overtime.getByText(/^1\sh/), 'color');
  await overtime.click();
  const legendDot = page
    .getByRole('img')
    .getByText('Overtime')
    .locator('xpath=preceding-sibling::*');
  await expect(legendDot).toHaveCSS('background-color', onHome);
});
