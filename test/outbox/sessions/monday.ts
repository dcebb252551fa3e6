import {MINUTE_MS, type Tap} from '@dayhaul/core';
import {beforeAll, beforeEach} from 'vitest';
import type {Account} from '../../../server/test/support';
import {selectOpenJourney} from '../../../src/redux/selectors';
import {until, type HeadlessApp} from './app';
import {openDepot} from './depot';

const MONDAY = Date.parse('2026-03-02T06:00:00Z');

export let depot: Awaited<ReturnType<typeof openDepot>>;
export let driver: Account;
export let app: HeadlessApp;

/** Gives each test of the file a new driver, signed in on Monday morning. The server goes by that phone's clock. */
export function startEachOnMonday(): void {
  beforeAll(async () => {
    depot = await openDepot({now: () => app?.clock.now() ?? MONDAY});
    return depot.server.stop;
  });
  beforeEach(async () => {
    // The last test's phone still gives the server its time.
    app?.clock.jump(MONDAY - app.clock.now());
    ({app, driver} = await depot.newDriver());
    app.clock.jump(MONDAY - app.clock.now());
    await app.signIn(driver);
    await settled();
  });
}

export const settled = (): Promise<unknown> =>
  until(
    () =>
      app.status.sendable === 0 && !app.status.sending && !app.status.checking,
  );
export const journey = () => selectOpenJourney(app.state);
export const office = (path: string) =>
  depot.supervisor.ok('GET', `${path}driverId=${driver.id}`);
export const timeline = () => office('/timeline?date=2026-03-02&');
export const flagsInReview = async (): Promise<string[]> =>
  (await office('/reviews?')).reviews.flatMap(review => review.flags ?? []);

export function moveTo(minute: number): void {
  app.clock.elapsed += MONDAY + minute * MINUTE_MS - app.clock.now();
}

/** Taps at so many minutes into Monday's shift, and waits until all is sent. */
export async function at(
  minute: number,
  tap: Tap,
): Promise<string | undefined> {
  moveTo(minute);
  const items = await app.session.record(tap);
  await settled();
  return items.at(-1)?.id;
}

export async function returnToApp(): Promise<void> {
  app.setForeground(true);
  await settled();
}

export async function reconnect(): Promise<void> {
  app.reconnect();
  await settled();
}
