import {join} from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';
import {findLayoutFaults, scaleText, settle} from './inPage';

const MIN_TARGET = 48;
const SMALL = {width: 320, height: 640};
const LARGE = {width: 430, height: 932};
const PHOTO_SESSION_MS = 30_000;

const VARIANTS = [
  ['light-320', 'light', SMALL, 1],
  ['dark-320', 'dark', SMALL, 1],
  ['dark-430', 'dark', LARGE, 1],
  ['light-430', 'light', LARGE, 1],
  ['large-text', 'light', {width: 360, height: 780}, 1.35],
] as const;

/** Checks the screen as it stands. A fault fails the test, which still runs to its end. */
export async function inspect(page: Page, name: string) {
  await checkLayout(page, name);

  // axe rates a control with no name as serious. Legacy mode saves opening a second page.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        node =>
          `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')} ${node.failureSummary}`,
      ),
    );
  expect.soft(serious, `${name}: accessibility`).toEqual([]);

  if (process.env.SCREENSHOTS) {
    test.setTimeout(test.info().timeout + PHOTO_SESSION_MS);
    await photograph(page, process.env.SCREENSHOTS, name);
  }
}

async function checkLayout(page: Page, name: string) {
  await page.evaluate(settle);
  expect
    .soft(await page.evaluate(findLayoutFaults, MIN_TARGET), `${name}: layout`)
    .toEqual([]);
}

async function photograph(page: Page, folder: string, name: string) {
  const ownSize = page.viewportSize()!;
  const wasDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );

  for (const [variant, colorScheme, size, textScale] of VARIANTS) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(size);
    await page.evaluate(scaleText, textScale);
    await checkLayout(page, `${name}-${variant}`);
    await page.screenshot({path: join(folder, `${name}-${variant}.png`)});
  }

  await page.evaluate(scaleText, 1);
  await page.emulateMedia({colorScheme: wasDark ? 'dark' : 'light'});
  await page.setViewportSize(ownSize);
  await page.evaluate(settle);
}
