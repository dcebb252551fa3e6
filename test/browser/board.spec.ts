import {HOUR_MS} from '@dayhaul/core';
import type {Page} from '@playwright/test';
import {createCompany, createPhone} from '../../server/test/support';
import {expect, test} from './support';
import {bubble, openChat, post, storedMessages, write} from './support/chat';
import {answerDialog, field, press} from './support/forms';
import {scrollUntil} from './support/scrollUntil';

const cards = (page: Page, name?: string) => page.getByRole('group', {name});
const reviewTab = (page: Page) => page.getByRole('tab', {name: 'Review'});

test('the board follows a driver live, finds one by name, and opens their records', async ({
  company,
  openPhone,
}) => {
  const longName = 'José María Fernández de la Cruz y Müller-Lüdenscheidt';
  const phone = await openPhone({as: company.supervisor});
  const {page} = phone;
  const ana = cards(page, 'Ana Silva');
  await expect(ana).toContainText('Off duty');

  await company.addUser({fullName: longName});
  const cab = createPhone(company.driver);
  const day = cab.day('2026-03-02T07:00:00Z');
  await cab.deliver(day.start({method: 'qr', vehicleId: company.vehicle.id}));
  await expect(ana).toContainText(/Working since Mon 2 Mar, 08:00.*ABC-1D23/);
  await cab.deliver(
    day.event('meal', 240),
    cab.message(
      'The ramp at the north depot is blocked, so I am waiting in the street outside',
    ),
  );
  await expect(ana).toContainText(
    /Meal since Mon 2 Mar, 12:00.*Updated \d\d:\d\d.*1 unread/,
  );
  await expect(page.getByText('1 of 2 on duty')).toBeVisible();
  await phone.inspect('board');

  await field(page, 'Search by name').fill(' MULLER jose');
  await expect(cards(page)).toHaveCount(1);
  await expect(cards(page, longName)).toBeVisible();
  await field(page, 'Search by name').fill('Zed');
  await press(page, 'Clear search');

  await press(ana, 'Timeline of Ana Silva');
  await expect(page.getByText('Mon 2 Mar was left open')).toBeVisible();
  await press(page, 'Hours');
  await expect(page.getByText('Month', {exact: true})).toBeVisible();
});

test('without signal the board says that it is not live, and its chats still work', async ({
  company,
  openPhone,
  server,
}) => {
  await post(company.driver, company.driver, 'Which dock?');
  const phone = await openPhone({as: company.supervisor});
  const {page} = phone;
  await openChat(page, 'Ana Silva');
  await expect(bubble(page, 'Which dock?')).toBeVisible();
  await expect
    .poll(() => storedMessages(server, company))
    .toEqual([{body: 'Which dock?', read: true}]);
  await phone.goOffline();
  await write(page, 'Dock 7');

  await phone.restart();
  await expect(page.getByText('Not live')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Sync: 1 waiting'}),
  ).toBeVisible();
  await expect(cards(page, 'Ana Silva')).not.toContainText('unread');
  await phone.inspect('board-offline');
  await openChat(page, 'Ana Silva');
  await expect(bubble(page, 'Which dock?')).toBeVisible();
  await expect(bubble(page, 'Dock 7')).toContainText('Pending');
  await press(page, 'Back');
  await reviewTab(page).click();
  await expect(page.getByText('The server could not be reached')).toBeVisible();
  await phone.inspect('review-offline');

  await phone.goOnline();
  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('a thread says what it lacks offline, and promises a deactivated driver nothing', async ({
  company,
  openPhone,
  server,
}) => {
  const {supervisor, driver} = company;
  const ben = await company.addUser({fullName: 'Ben Novak'});
  await post(ben, ben, 'Loaded');
  const phone = await openPhone({as: supervisor});
  const {page} = phone;
  await openChat(page, 'Ben Novak');
  await expect
    .poll(() => storedMessages(server, {...company, driver: ben}))
    .toEqual([{body: 'Loaded', read: true}]);
  await press(page, 'Back');
  await openChat(page, 'Ana Silva');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('No messages yet')).toHaveCount(0);
  await post(driver, driver, 'Which dock?', 'Hello?');
  await post(ben, ben, 'Flat tyre');
  await expect(cards(page, 'Ben Novak')).toContainText(/1 unread.*Flat tyre/);
  await phone.goOffline();

  await openChat(page, 'Ben Novak');
  await expect(bubble(page, 'Loaded')).toBeVisible();
  await expect(
    page.getByText('1 unread message is not on this phone'),
  ).toBeVisible();
  await phone.inspect('chat-lacking');
  await press(page, 'Back');
  await openChat(page, 'Ana Silva');
  await expect(
    page.getByText('2 unread messages are not on this phone'),
  ).toBeVisible();
  await expect(page.getByText('No messages yet')).toHaveCount(0);

  await phone.goOnline();
  await expect(bubble(page, 'Hello?')).toBeVisible();
  await supervisor.ok('PATCH', `/users/${driver.id}`, {active: false});
  await expect(page.getByText('cannot read the chat')).toBeVisible();
  await expect(field(page, 'Message')).toHaveCount(0);
  await phone.inspect('chat-deactivated');
});

test('a portal that answers in JSON replaces neither the board nor a thread', async ({
  company,
  openPhone,
}) => {
  await post(company.driver, company.driver, 'Which dock?');
  const phone = await openPhone({as: company.supervisor});
  const {page} = phone;
  await openChat(page, 'Ana Silva');
  await expect(bubble(page, 'Which dock?')).toBeVisible();
  await write(page, 'Dock 7');

  await page.route(/\/(board|reviews|messages)\b/, route =>
    route.fulfill({json: {portal: 'Log in'}}),
  );
  await phone.restart();
  await expect(page.getByText('Not live')).toBeVisible();
  const answered = page.waitForResponse(/\/messages\?/);
  await openChat(page, 'Ana Silva');
  await answered;
  await expect(bubble(page, 'Which dock?')).toBeVisible();
  await press(page, 'Back');
  await reviewTab(page).click();
  await expect(page.getByText('The server could not be reached')).toBeVisible();
});

test('an empty board leads to Setup, and one of 500 draws only what is near', async ({
  openPhone,
  server,
  mail,
}) => {
  const supervisor = await createCompany({url: server.url, mailbox: mail});
  const phone = await openPhone({as: supervisor});
  const {page} = phone;
  await expect(page.getByText('No drivers yet')).toBeVisible();
  await phone.inspect('board-empty');
  await press(page, 'Open Setup');
  await expect(
    page.getByRole('tab', {name: 'Setup', selected: true}),
  ).toBeVisible();

  await server.rows(
    `insert into users (company_id, role, full_name, email, password_hash)
     select company_id, 'driver', 'Driver ' || to_char(n, 'FM000'), gen_random_uuid() || '@example.com', ''
     from users, generate_series(1, 500) n where id = $1`,
    [supervisor.id],
  );
  await phone.restart();
  await expect(cards(page, 'Driver 001')).toBeInViewport();
  await expect(cards(page, 'Driver 008')).toBeInViewport({ratio: 1});
  await scrollUntil(cards(page, 'Driver 500'), 100_000);
  expect(await cards(page).count()).toBeLessThan(30);
  await openChat(page, 'Driver 500');
  await write(page, 'Welcome');
  expect(
    await page.getByRole('group', {includeHidden: true}).count(),
  ).toBeLessThan(30);
  await press(page, 'Back');

  await field(page, 'Search by name').fill('driver 2');
  await expect(cards(page, 'Driver 002')).toBeInViewport();
});

test('flagged and refused records come in live, and leave once seen', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.supervisor});
  const {page} = phone;
  await expect(cards(page, 'Ana Silva')).toBeVisible();
  const cab = createPhone(company.driver);
  const day = cab.day(Date.now() - 30 * HOUR_MS);
  await cab.deliver(day.start(), day.event('rest', 600));
  await expect(cards(page, 'Ana Silva')).toContainText('1 to review');

  await reviewTab(page).click();
  await cab.send(
    day.record('trip_end', 90, {
      endOdometer: -5,
      note: `<b>Cut off</b> ${'and so on '.repeat(20)}`,
    }),
  );
  const flagged = cards(page).filter({hasText: 'Unverified plate'});
  const refused = cards(page).filter({hasText: 'Refused'});
  await expect(flagged).toContainText(/not among your vehicles.*XX-999/);
  await expect(refused).toContainText(
    /End odometer: -5.*Note: <b>Cut off<\/b>/,
  );
  await expect(reviewTab(page)).toHaveAccessibleName('Review, 2 new');
  await phone.inspect('review');

  await press(flagged, 'Open day');
  await expect(page.getByText('not among your vehicles')).toBeHidden();
  await expect(page.getByText('XX-999').last()).toBeInViewport();
  await press(page, 'Back');

  await phone.goOffline();
  await press(flagged, 'Mark as seen');
  await expect(page.getByText('The server could not be reached')).toBeVisible();
  await phone.goOnline();
  await press(flagged, 'Mark as seen');
  await expect(flagged).toBeHidden();
  await expect(reviewTab(page)).toHaveAccessibleName('Review, 1 new');
  expect(
    await server.rows(
      'select outcome from reviews where user_id = $1 and seen_at is null',
      [company.driver.id],
    ),
  ).toEqual([{outcome: 'refused'}]);
});

test('the review list pages, a double tap marks one card, and Mark all marks them all', async ({
  company,
  openPhone,
}) => {
  const cab = createPhone(company.driver);
  for (let count = 1; count <= 60; count++) {
    await cab.send(cab.item('trip_end', {note: `Number ${count}.`}));
  }
  const {page} = await openPhone({as: company.supervisor});
  await reviewTab(page).click();
  await expect(page.getByText('Number 60.')).toBeInViewport();

  // The second tap comes as the next card takes the first one's place, with no time between.
  await page
    .getByRole('button', {name: 'Mark as seen'})
    .first()
    .evaluate(async button => {
      const {x, y} = button.getBoundingClientRect();
      const tap = () =>
        (document.elementFromPoint(x + 40, y + 20) as HTMLElement).click();
      const {now} = Date;
      const stopped = now();
      Date.now = () => stopped;
      tap();
      while (document.body.innerText.includes('Number 60.')) {
        await new Promise(requestAnimationFrame);
      }
      tap();
      Date.now = now;
    });
  await scrollUntil(page.getByText('Number 1.'), 20_000);
  await press(page, 'Mark all as seen');
  await expect(page.getByText('Mark all 59 as seen?')).toBeVisible();
  await answerDialog(page, 'Mark as seen');
  await expect(page.getByText('Nothing to review')).toBeInViewport();
  await expect(reviewTab(page)).toHaveAccessibleName('Review');
});
