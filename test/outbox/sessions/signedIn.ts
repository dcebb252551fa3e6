import {beforeAll, beforeEach} from 'vitest';
import type {Account} from '../../../server/test/support';
import type {HeadlessApp} from './app';
import {openDepot} from './depot';

export let depot: Awaited<ReturnType<typeof openDepot>>;
export let driver: Account;
export let app: HeadlessApp;

/** Gives each test of the file a new driver, signed in on a new phone. */
export function startEachSignedIn(): void {
  beforeAll(async () => {
    depot = await openDepot();
    return depot.server.stop;
  });
  beforeEach(async () => {
    ({app, driver} = await depot.newDriver());
    await app.signIn(driver);
  });
}
