import {MINUTE_MS} from '@dayhaul/core';
import {expect, test} from './support';
import {
  bubble,
  chatTab,
  openChat,
  post,
  storedMessages,
  write,
} from './support/chat';
import {field, press} from './support/forms';

test('check 9: a message shows on the board, and the reply in the driver’s chat', async ({
  company,
  openPhone,
  server,
}) => {
  const question = `Gate 4 is shut 🚧 "البوابة مغلقة" <b>now</b> {{count}}`;
  const {page: cab} = await openPhone({as: company.driver});
  const office = await openPhone({as: company.supervisor});
  const card = office.page.getByRole('group', {name: 'Ana Silva'});
  await expect(card).toBeVisible();
  await chatTab(cab).click();
  await expect(cab.getByText('No messages yet')).toBeVisible();

  await write(cab, question);
  await expect(card).toContainText(`1 unread${question}`);
  await expect(
    office.page.getByRole('tab', {name: 'Drivers, 1 new'}),
  ).toBeVisible();
  await expect(bubble(cab, question)).toContainText('Sent');

  await openChat(card, 'Ana Silva');
  await expect(bubble(office.page, question)).toBeVisible();
  await expect(bubble(cab, question)).toContainText('Read');

  await press(office.page, 'OK, thanks');
  await office.page.getByRole('button', {name: 'Send'}).dblclick();
  await expect(bubble(cab, 'OK, thanks')).toContainText('Sam Okafor');
  await expect(bubble(office.page, 'OK, thanks')).toContainText('Read');
  expect(await storedMessages(server, company)).toEqual([
    {body: question, read: true},
    {body: 'OK, thanks', read: true},
  ]);
  await office.inspect('chat-supervisor');

  await press(office.page, 'Back');
  await expect(card).not.toContainText('unread');
});

test('check 10: a message written offline is pending, and sent after reconnecting', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await chatTab(page).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await phone.inspect('chat-empty');
  await phone.goOffline();

  await write(page, 'In the tunnel');
  await expect(bubble(page, 'In the tunnel')).toContainText('Pending');
  expect(await storedMessages(server, company)).toEqual([]);

  await phone.goOnline();
  await expect(bubble(page, 'In the tunnel')).toContainText('Sent');
  expect(await storedMessages(server, company)).toEqual([
    {body: 'In the tunnel', read: false},
  ]);
});

test('the thread, the badge and the draft outlive a restart without signal', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await post(company.supervisor, company.driver, 'Dock 7 today');
  await expect(chatTab(page)).toHaveAccessibleName('Chat, 1 new');
  await phone.goOffline();
  await chatTab(page).click();
  await write(page, 'Understood');
  await field(page, 'Message').fill('And the pall');
  await phone.untilDrafted('And the pall');
  await phone.untilStored('/cache/thread/', '"seenUpTo":1');

  await phone.restart();
  await expect(chatTab(page)).toHaveAccessibleName('Chat');
  await chatTab(page).click();
  await expect(bubble(page, 'Dock 7 today')).toBeVisible();
  await expect(bubble(page, 'Understood')).toContainText('Pending');
  await expect(field(page, 'Message')).toHaveValue('And the pall');
  await phone.inspect('chat-offline');

  await phone.goOnline();
  await expect
    .poll(() => storedMessages(server, company))
    .toEqual([
      {body: 'Dock 7 today', read: true},
      {body: 'Understood', read: false},
    ]);
});

test('nothing typed is lost to the length limit, a full disk or a save under way', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  const input = field(page, 'Message');
  const longest = '🚚'.repeat(2000);
  await chatTab(page).click();

  await input.fill(`${longest}!`);
  await press(page, 'Send');
  await expect(page.getByText('Use at most 2,000 characters')).toBeVisible();
  await expect(input).toHaveValue(`${longest}!`);
  await phone.inspect('chat-too-long');
  await write(page, longest);

  await phone.setDisk('full');
  await input.fill('First');
  await press(page, 'Send');
  await expect(page.getByText('Not saved')).toBeVisible();
  await expect(input).toHaveValue('First');
  await phone.setDisk('working');

  const disk = await page.evaluateHandle(() => {
    const {storage} = window.phone;
    const {setMany} = storage;
    const stall = Promise.withResolvers<void>();
    storage.setMany = rows => stall.promise.then(() => setMany(rows));
    return stall;
  });
  await press(page, 'Send');
  await input.fill('FirstSecond');
  await disk.evaluate(stall => stall.resolve());
  await expect(input).toHaveValue('Second');
  await press(page, 'Send');
  await expect
    .poll(async () =>
      (await storedMessages(server, company)).map(({body}) => body),
    )
    .toEqual([longest, 'First', 'Second']);
});

test('a refused message is marked failed, and Resend delivers it', async ({
  company,
  openPhone,
  server,
}) => {
  const setRole = (role: string) =>
    server.rows('update users set role = $1 where id = $2', [
      role,
      company.driver.id,
    ]);
  const phone = await openPhone({as: company.supervisor});
  const {page} = phone;
  await openChat(page, 'Ana Silva');
  await expect(page.getByText('No messages yet')).toBeVisible();

  // Only drivers have a thread.
  await setRole('supervisor');
  await write(page, 'Take the A24');
  await expect(bubble(page, 'Take the A24')).toContainText('Failed');
  await setRole('driver');
  await write(page, 'The A1 is closed');
  await expect(bubble(page, 'The A1 is closed')).toContainText('Sent');
  await phone.inspect('chat-failed');

  await press(bubble(page, 'Take the A24'), 'Resend');
  await expect(bubble(page, 'Take the A24')).toContainText('Sent');
  expect(await storedMessages(server, company)).toMatchObject([
    {body: 'The A1 is closed'},
    {body: 'Take the A24'},
  ]);
});

test('chat works both ways where WebSockets are blocked', async ({
  company,
  openPhone,
}) => {
  const cab = await openPhone({as: company.driver});
  const office = await openPhone({as: company.supervisor});
  for (const phone of [cab, office]) {
    await expect(phone.page.getByRole('tab').first()).toBeVisible();
    await phone.page.routeWebSocket(/socket\.io/, socket => socket.close());
    await phone.restart();
  }
  await expect(office.page.getByText('Ana Silva')).toBeVisible();
  await chatTab(cab.page).click();
  await write(cab.page, 'Anyone there?');
  await expect(bubble(cab.page, 'Anyone there?')).toContainText('Sent');

  await office.moveClock(MINUTE_MS);
  await press(office.page, /Anyone there/);
  await write(office.page, 'Yes');
  await expect(bubble(office.page, 'Yes')).toContainText(/Sent|Read/);

  await cab.moveClock(MINUTE_MS);
  await expect(bubble(cab.page, 'Yes')).toBeVisible();
  await expect(bubble(cab.page, 'Anyone there?')).toContainText('Read');
});
