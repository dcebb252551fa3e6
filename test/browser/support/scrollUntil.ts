import {expect, type Locator} from '@playwright/test';

/** Turns the wheel over the middle of the screen until a row of a recycling list is drawn. */
export async function scrollUntil(row: Locator, step: number) {
  const {mouse} = row.page();
  await mouse.move(150, 400);
  await expect(async () => {
    await mouse.wheel(0, step);
    await expect(row).toBeVisible({timeout: 300});
  }).toPass({intervals: [0], timeout: 60_000});
}
