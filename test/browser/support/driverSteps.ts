import type {Activity, Vehicle} from '@dayhaul/core';
import {expect} from '@playwright/test';
import {common} from '../../../src/i18n/en/common';
import {fillIn, press} from './forms';
import type {Phone} from './Phone';

/** As a checklist answer: take a photo with the camera. */
export const PHOTO = Symbol('photo');

type Answers = Record<string, string | boolean | typeof PHOTO>;

export async function swipe({page}: Phone, name: string) {
  const pill = page
    .getByRole('button', {name, exact: true})
    .filter({hasText: 'Swipe'});
  // The thumb's icon. Hovering waits until it has slid back and nothing covers it.
  await pill.locator('xpath=following-sibling::*//*[@dir]').hover();
  const {x, y, width, height} = await pill.boundingBox();
  const {mouse} = pill.page();
  await mouse.down();
  await mouse.move(x + width - 10, y + height / 2, {steps: 6});
  await mouse.up();
}

export const expectState = ({page}: Phone, state: keyof typeof common.state) =>
  expect(
    page.getByRole('heading', {name: `State: ${common.state[state]}`}),
  ).toBeVisible();

/** From Home. It ends on the start checklist if the company has one, or else on Home. */
export async function startDay(phone: Phone, vehicle: Vehicle) {
  const scanner = phone.page.getByRole('heading', {name: 'Scan your vehicle'});
  await swipe(phone, 'Start day');
  await expect(scanner).toBeVisible();
  await phone.scanText(vehicle.qrPayload);
  await expect(scanner).toBeHidden();
}

/** From any tab, by the action sheet. `working` ends the running activity. */
export async function startActivity(
  {page}: Phone,
  activity: Activity | 'working',
  {note, startOdometer}: {note?: string; startOdometer?: string} = {},
) {
  const sheet = page.getByRole('dialog');
  await press(page, 'Actions');
  await press(
    sheet,
    activity === 'driving' ? 'Start driving' : common.state[activity],
  );
  if (note) {
    await fillIn(page, {Note: note});
    await press(sheet, 'Start other work');
  } else if (startOdometer) {
    await fillIn(page, {'Odometer at the start': startOdometer});
    await press(sheet, 'Start driving');
  }
  await expect(sheet).toHaveCount(0);
}

/** Answers items by their labels, and does not submit. */
export async function answerChecklist({page}: Phone, answers: Answers) {
  for (const [label, answer] of Object.entries(answers)) {
    if (answer === PHOTO) {
      await press(page, `${label}: Add a photo`);
      await press(page, 'Camera');
      await press(page, 'Take photo');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    } else if (typeof answer === 'boolean') {
      await page
        .getByRole('checkbox', {name: `${label}: ${answer ? 'Yes' : 'No'}`})
        .click();
    } else {
      await fillIn(page, {[label]: answer});
    }
  }
}

/** Answers the checklist on screen and submits it. */
export async function fillChecklist(phone: Phone, answers: Answers) {
  await answerChecklist(phone, answers);
  await press(phone.page, 'Submit');
  await expect(
    phone.page.getByRole('group', {name: Object.keys(answers)[0], exact: true}),
  ).toBeHidden();
}

/** From Home. It ends on the end-of-trip checklist if the company has one, or else on Home. */
export async function endTrip(
  phone: Phone,
  odometer: number | string,
  note = '',
) {
  const {page} = phone;
  await press(page, 'End trip');
  await fillIn(page, {
    'Odometer at the end': String(odometer),
    'Note (optional)': note,
  });
  await swipe(phone, 'End trip');
  await expect(
    page.getByRole('heading', {name: 'Trip end', exact: true}),
  ).toBeHidden();
}

/** From Home, while working with no trip open. */
export async function endDay(phone: Phone) {
  await swipe(phone, 'End day');
  await expectState(phone, 'off');
}

/** From any tab. It stays on Visits. */
export async function markVisit(
  {page}: Phone,
  step: 'Arrived at' | 'Left',
  site: {name: string},
) {
  const button = page.getByRole('button', {name: `${step} ${site.name}`});
  await page.getByRole('tab', {name: 'Visits'}).click();
  await button.click();
  await expect(button).toBeHidden();
}
