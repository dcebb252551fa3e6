import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@dayhaul/core';
import type {Locator, Page} from '@playwright/test';
import {createPhone} from '../../server/test/support';
import {expect, test} from './support';
import {bubble, chatTab, openChat, write} from './support/chat';
import {press} from './support/forms';

const photoIn = (within: Page | Locator) =>
  within.getByRole('button', {name: 'Photo, open full size'});

const widthOf = (photo: Locator) =>
  photo
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.naturalWidth);

async function pickFromGallery(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Gallery');
  await (
    await chooser
  ).setFiles({name: 'a.png', mimeType: 'image/png', buffer});
}

test('photos go both ways, from the camera and from the gallery', async ({
  company,
  openPhone,
  server,
}) => {
  const cab = await openPhone({as: company.driver});
  const {page: office} = await openPhone({as: company.supervisor});
  await chatTab(cab.page).click();
  await openChat(office, 'Ana Silva');

  await press(cab.page, 'Add a photo');
  await press(cab.page, 'Camera');
  await press(cab.page, 'Turn the torch on');
  await cab.inspect('photo-capture');
  await press(cab.page, 'Take photo');
  await expect(photoIn(cab.page)).toBeVisible();
  await write(cab.page, 'Torn tarpaulin');

  await photoIn(bubble(office, 'Torn tarpaulin')).click();
  const fullSize = office.getByRole('dialog', {name: 'Photo', exact: true});
  await expect.poll(() => widthOf(fullSize)).toBeGreaterThan(0);
  await press(fullSize, 'Close');

  await press(office, 'Add a photo');
  await pickFromGallery(office, await office.screenshot());
  await expect(
    office.getByRole('button', {name: 'Remove photo'}),
  ).toBeVisible();
  await press(office, 'Send');
  await expect
    .poll(() => widthOf(photoIn(bubble(cab.page, 'Sam Okafor'))))
    .toBe(390);
  await cab.inspect('chat-photos');

  expect(
    await server.rows(
      `select body from messages join photos on (photos.id, owner_id) = (photo_id, sender_id)
       where driver_id = $1 order by position`,
      [company.driver.id],
    ),
  ).toEqual([{body: 'Torn tarpaulin'}, {body: ''}]);
});

test('a photo that is still on its way, or out of reach, shows when it can, and offline from then on', async ({
  company,
  openPhone,
}) => {
  const photoId = randomUUID();
  const office = createPhone(company.supervisor);
  await office.deliver(
    office.message('The gate', {driverId: company.driver.id, photoId}),
  );
  const phone = await openPhone({as: company.driver});
  const message = bubble(phone.page, 'The gate');
  await chatTab(phone.page).click();
  await expect(message).toContainText('Photo on its way');

  await phone.goOffline();
  await phone.moveClock(MINUTE_MS);
  await expect(message).toContainText('Photo needs a connection');
  await phone.inspect('photo-offline');

  await company.supervisor.ok(
    'PUT',
    `/photos/${photoId}`,
    await phone.page.screenshot({type: 'jpeg'}),
  );
  await phone.goOnline();
  await expect.poll(() => widthOf(photoIn(message))).toBe(390);

  await phone.goOffline();
  await phone.restart();
  await chatTab(phone.page).click();
  await expect.poll(() => widthOf(photoIn(message))).toBe(390);
});

test('a refused message shows as failed while its photo is still going', async ({
  company,
  openPhone,
  server,
}) => {
  const {page} = await openPhone({as: company.supervisor});
  await openChat(page, 'Ana Silva');
  await press(page, 'Add a photo');
  await pickFromGallery(page, await page.screenshot());
  await expect(photoIn(page)).toBeVisible();

  // The upload hangs, and only drivers have a thread.
  await page.route(/\/photos\//, () => {});
  await server.rows("update users set role = 'supervisor' where id = $1", [
    company.driver.id,
  ]);
  await write(page, 'This gate');
  await expect(bubble(page, 'This gate')).toContainText(
    /Failed.*You cannot write in this chat/,
  );
});

test('the picker says why it has no photo, and offers the other way', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({
    as: company.driver,
    permissions: {camera: 'blocked'},
  });
  const {page} = phone;
  await chatTab(page).click();
  await press(page, 'Add a photo');

  await press(page, 'Camera');
  await expect(page.getByText('Camera access is off')).toBeInViewport();
  await phone.inspect('photo-denied');

  await phone.setPermission('camera', 'granted');
  await phone.breakCamera();
  await press(page, 'Camera');
  await expect(page.getByText('The camera is not available')).toBeInViewport();

  await phone.setDisk('full');
  await pickFromGallery(page, await page.screenshot());
  await expect(page.getByText('The photo could not be saved')).toBeInViewport();

  await phone.setDisk('working');
  await pickFromGallery(page, await page.screenshot());
  await expect(photoIn(page)).toBeVisible();
  await phone.inspect('photo-attached');
  await press(page, 'Remove photo');
  await expect(page.getByRole('button', {name: 'Send'})).toBeDisabled();
});
