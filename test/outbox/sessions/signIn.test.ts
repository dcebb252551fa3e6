import {recordsOf} from '@dayhaul/core';
import {expect, test, vi} from 'vitest';
import {addUser, signInAgain} from '../../../server/test/support';
import {StorageFailed} from '../../../src/storage/disk';
import {findWaitingOwners} from '../../../src/session/waitingOwners';
import {END_DAY, LOGOUT, message, START_DAY} from '../../fakes/taps';
import {jpegOf} from '../../fakes/wire';
import {until} from './app';
import {dayOf} from './depot';
import {app, depot, driver, startEachSignedIn} from './signedIn';

startEachSignedIn();

async function expireWith(...taps) {
  const ids = await app.recordOffline(...taps);
  await depot.expireTokensOf(driver);
  app.reconnect();
  await until(() => app.phase === 'signed_out');
  return ids;
}

async function comeBack() {
  await app.signIn(await signInAgain(depot.server, driver));
  await app.drained();
}

test('a token that expires with 30 items waiting opens sign-in, and afterwards all 30 go', async () => {
  const ids = await expireWith(...dayOf(30));
  expect(app.sessions.getState()).toEqual({phase: 'signed_out', expired: true});

  await comeBack();
  expect(await depot.ledgerOf(driver)).toEqual(ids);
});

test("another driver neither sees nor sends the first one's items, which go when that one returns", async () => {
  const ids = await expireWith(...dayOf(3));
  expect(await findWaitingOwners({storage: app.storage})).toEqual([
    {userId: driver.id, fullName: 'Ana Silva', count: 3},
  ]);

  const ben = await addUser(depot.server, depot.supervisor);
  await app.signIn(ben);
  expect(app.state.outbox).toMatchObject({journeys: [], status: {waiting: 0}});
  const bens = await app.recordOffline(START_DAY, END_DAY, LOGOUT);
  app.reconnect();
  await until(() => app.phase === 'signed_out');
  expect(await depot.ledgerOf(ben)).toEqual(bens);
  expect(await depot.ledgerOf(driver)).toEqual([]);

  await comeBack();
  expect(await depot.ledgerOf(driver)).toEqual(ids);
});

test('signing in cancels a logout that was queued before', async () => {
  const ids = await expireWith(START_DAY, END_DAY, LOGOUT);
  await comeBack();
  expect(app.status.logoutQueued).toBe(false);
  expect(await depot.ledgerOf(driver)).toEqual(ids.slice(0, 2));
});

test('a late 401 to an earlier token does not end the new session', async () => {
  const {http} = app.session;
  await expireWith(START_DAY);
  await comeBack();

  await expect(http.get('/me')).rejects.toMatchObject({status: 401});
  await app.restart();
  expect(app.phase).toBe('signed_in');
});

test('a sign-in that the phone cannot save is reported, and works the next time', async () => {
  const ids = await expireWith(START_DAY);
  vi.spyOn(app.secrets, 'writeToken')
    .mockRejectedValueOnce(new Error('Locked'))
    .mockRejectedValueOnce(new Error('Still locked'));
  await expect(comeBack()).rejects.toThrow(StorageFailed);
  expect(app.phase).toBe('signed_out');

  await comeBack();
  expect(await depot.ledgerOf(driver)).toEqual(ids);
});

test('a restart while signing out sends the rest, the photo and the logout, and clears the phone', async () => {
  const photoId = app.takePhoto();
  const ids = await app.recordOffline(
    START_DAY,
    message(driver.id, 'Dent', photoId),
    END_DAY,
    LOGOUT,
  );
  await app.restart();
  expect(app.status).toMatchObject({logoutQueued: true, waiting: 3});

  app.reconnect();
  await until(() => app.storage.keysWith('/logout').length === 0);
  expect(app.sessions.getState()).toEqual({
    phase: 'signed_out',
    expired: false,
  });
  expect(await depot.ledgerOf(driver)).toEqual(ids);
  expect(await depot.photosOf(driver)).toEqual([jpegOf(photoId)]);
  expect((await driver.call('GET', '/me')).status).toBe(401);
  expect([...app.storage.rows.keys()].join()).not.toMatch(
    /session|\/r\/|cache/,
  );
  expect(app.secrets.token).toBeNull();
});

test('a driver finds their open day on a new phone', async () => {
  const ids = await app.recordOffline(...dayOf(3));
  app.reconnect();
  await app.drained();
  await app.stop();

  // An iPhone's keychain outlives the app, and its token must not sign anyone in.
  app.storage.rows.clear();
  await app.restart();
  expect(app.phase).toBe('signed_out');

  await comeBack();
  expect(
    app.state.outbox.journeys.flatMap(recordsOf).map(({id}) => id),
  ).toEqual(ids);
});
