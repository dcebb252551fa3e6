import {expect, test} from './support';
import {openChat} from './support/chat';
import {field, press} from './support/forms';

test('a toast stays below the header, also under the connection pill and a title of two lines', async ({
  company,
  openPhone,
}) => {
  const fullName = 'José María Fernández de la Cruz y Müller';
  await company.addUser({fullName});
  const phone = await openPhone({
    as: company.supervisor,
    width: 320,
    height: 640,
  });
  const {page} = phone;
  await openChat(page, fullName);
  await field(page, 'Message').fill('Dock 7');
  await phone.goOffline();
  await expect(page.getByText('No connection')).toBeVisible();
  const header = (await page
    .getByRole('button', {name: 'Back'})
    .locator('..')
    .boundingBox())!;
  const send = (await page.getByRole('button', {name: 'Send'}).boundingBox())!;

  await phone.setDisk('full');
  const shown = page
    .getByRole('status')
    .filter({hasText: 'Not saved'})
    .boundingBox();
  await press(page, 'Send');
  const toast = (await shown)!;
  expect(toast.y).toBeGreaterThanOrEqual(header.y + header.height);
  expect(toast.y + toast.height).toBeLessThan(send.y);
});
