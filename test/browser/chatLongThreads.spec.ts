import {expect, test} from './support';
import {bubble, chatTab, post, write} from './support/chat';
import {scrollUntil} from './support/scrollUntil';

test('a phone catches up on more than a page of missed messages', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await chatTab(page).click();
  await write(page, 'Boarding the ferry');
  await expect(bubble(page, 'Boarding the ferry')).toContainText('Sent');
  await page.getByRole('tab', {name: 'Home'}).click();
  await phone.goOffline();
  const missed = Array.from({length: 230}, (_, index) => `Missed ${index + 1}`);
  await post(company.supervisor, company.driver, ...missed);

  await phone.goOnline();
  await expect(chatTab(page)).toHaveAccessibleName('Chat, 230 new');
  await chatTab(page).click();
  await expect(bubble(page, 'Missed 230')).toBeInViewport();
  await scrollUntil(bubble(page, 'Boarding the ferry'), -20_000);
  await expect(bubble(page, 'Missed 1')).toBeVisible();
});

test('an open thread follows a burst of long messages to its end', async ({
  company,
  openPhone,
}) => {
  await post(company.supervisor, company.driver, 'Orders follow');
  const phone = await openPhone({as: company.driver});
  await chatTab(phone.page).click();
  await expect(bubble(phone.page, 'Orders follow')).toBeVisible();
  await phone.goOffline();
  const orders = Array.from({length: 60}, (_, index) =>
    'Order '.repeat(index < 52 ? 1 : 50),
  );
  await post(company.supervisor, company.driver, ...orders, 'That is all');

  await phone.goOnline();
  await expect(bubble(phone.page, 'That is all')).toBeInViewport();
});

test('a thread of 10,000 messages opens at the newest, draws only what is near, and reads only what is seen', async ({
  company,
  openPhone,
  server,
}) => {
  await server.rows(
    `with thread as (insert into threads values ($1, 10000, 0, 0))
     insert into messages (sender_id, id, company_id, driver_id, position, body, sent_at, received_at, read_at)
     select case when n % 3 = 0 then id else $2 end, gen_random_uuid(), company_id, id, n, 'Message ' || n, at, at, at
     from users, generate_series(1, 10000) n,
       lateral (select now() - (10000 - n) * interval '1 hour' as at) times
     where id = $1`,
    [company.driver.id, company.supervisor.id],
  );
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await chatTab(page).click();
  await expect(bubble(page, 'Message 10000')).toBeInViewport();

  await phone.goOffline();
  const retry = page.getByRole('button', {
    name: /Earlier messages did not load/,
  });
  await scrollUntil(retry, -20_000);
  await phone.goOnline();
  await retry.click();
  await scrollUntil(page.getByText(/^Message 9[0-6]\d\d$/).first(), -3000);
  expect(await page.getByRole('article').count()).toBeLessThan(60);

  await post(company.supervisor, company.driver, 'The latest');
  const sign = page.getByRole('button', {name: '1 new message'});
  await expect(sign).toBeInViewport();
  await phone.inspect('chat-scrolled-up');
  await expect(chatTab(page)).toHaveAccessibleName('Chat, 1 new');
  const unread = async () =>
    (await company.driver.ok('GET', '/messages')).unread;
  expect(await unread()).toBe(1);

  await sign.click();
  await expect(bubble(page, 'The latest')).toBeInViewport();
  await expect.poll(unread).toBe(0);
});
