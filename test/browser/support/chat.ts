import {expect, type Locator, type Page} from '@playwright/test';
import {
  createPhone,
  type Account,
  type TestServer,
} from '../../../server/test/support';
import type {Company} from './company';
import {field, press} from './forms';

export const bubble = (page: Page, text: string) =>
  page.getByRole('article').filter({has: page.getByText(text, {exact: true})});

export const chatTab = (page: Page) => page.getByRole('tab', {name: 'Chat'});

export const storedMessages = (server: TestServer, {driver}: Company) =>
  server.rows(
    `select body, read_at is not null as read from messages
     where driver_id = $1 order by position`,
    [driver.id],
  );

/** From the board. */
export const openChat = (within: Page | Locator, fullName: string) =>
  press(within, new RegExp(`^Chat with ${fullName}`));

/** Sends a message from an open chat, and waits until the phone has saved it. */
export async function write(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await press(page, 'Send');
  await expect(field(page, 'Message')).toHaveValue('');
}

/** Posts messages from a phone that the test does not open. */
export function post(sender: Account, driver: Account, ...bodies: string[]) {
  const phone = createPhone(sender);
  return phone.deliver(
    ...bodies.map(body => phone.message(body, {driverId: driver.id})),
  );
}
