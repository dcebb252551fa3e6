import {expect, test} from './support';
import {chatTab, post, storedMessages} from './support/chat';

test('in the background a message is a notification, and stays unread', async ({
  company,
  openPhone,
  server,
}) => {
  const cab = await openPhone({as: company.driver});
  const office = await openPhone({as: company.supervisor});
  await chatTab(cab.page).click();
  await expect(office.page.getByText('Ana Silva')).toBeVisible();
  await post(company.supervisor, company.driver, 'Seen at once');
  await expect
    .poll(() => storedMessages(server, company))
    .toMatchObject([{read: true}]);

  await cab.setForeground(false);
  await office.setForeground(false);
  await post(company.supervisor, company.driver, '<b>Call</b> me');
  await post(company.driver, company.driver, 'From my other phone');
  await expect
    .poll(() => cab.notifications())
    .toMatchObject([{title: 'Sam Okafor', body: '<b>Call</b> me'}]);
  await expect
    .poll(() => office.notifications())
    .toMatchObject([{title: 'Ana Silva', body: 'From my other phone'}]);
  expect((await storedMessages(server, company))[1].read).toBe(false);

  await cab.setForeground(true);
  await expect
    .poll(() => storedMessages(server, company))
    .toMatchObject([{read: true}, {read: true}, {read: false}]);
});

test('the background job does not announce an unread message again', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({as: company.driver});
  const announced = async () =>
    (await phone.notifications()).map(({body}) => body);
  await expect(chatTab(phone.page)).toBeVisible();
  await phone.setForeground(false);
  await post(company.supervisor, company.driver, 'Call me');
  await expect.poll(announced).toEqual(['Call me']);
  await phone.untilStored('/cache/thread/', 'Call me');

  await phone.closeApp();
  await phone.runBackgroundJob();
  await post(company.supervisor, company.driver, 'Still there?');
  await expect.poll(announced).toEqual(['Call me', 'Still there?']);
});
