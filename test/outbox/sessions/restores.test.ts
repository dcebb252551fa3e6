import {DAY_MS, MINUTE_MS} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {startSession} from '../../../server/src/accounts/sessions';
import {backUp, signInAgain} from '../../../server/test/support';
import {
  checklist,
  END_ACTIVITY,
  END_DAY,
  LOGOUT,
  message,
  otherWork,
  PAUSE,
  START_DAY,
} from '../../fakes/taps';
import {jpegOf} from '../../fakes/wire';
import {until} from './app';
import {
  app,
  at,
  depot,
  driver,
  flagsInReview,
  journey,
  moveTo,
  office,
  reconnect,
  returnToApp,
  settled,
  startEachOnMonday,
  timeline,
} from './monday';

startEachOnMonday();

async function expectDayBackAfterLogoutAndSignIn() {
  await app.session.record(LOGOUT);
  await until(() => app.phase === 'signed_out');
  expect((await timeline()).totals.workedMin).toBe(0);

  await app.signIn(await signInAgain(depot.server, driver));
  await settled();
  expect((await timeline()).totals.workedMin).toBe(480);
}

test('a database restored in mid-shift is refilled in order, ahead of the new records', async () => {
  const made = [await at(0, START_DAY)];
  const restore = await backUp(depot.server);
  const photoId = app.takePhoto();
  made.push(
    await at(10, checklist(journey().journeyId, [photoId])),
    await at(240, PAUSE),
    await at(250, message(driver.id, 'At the border')),
    await at(270, END_ACTIVITY),
  );

  await restore();
  made.push(await at(510, END_DAY));
  expect(await depot.ledgerOf(driver)).toEqual(made);
  expect(await depot.photosOf(driver)).toEqual([jpegOf(photoId)]);
  expect((await timeline()).totals).toMatchObject({
    workedMin: 480,
    breakMin: 30,
  });
  expect(await flagsInReview()).toEqual(['unverified_plate']);
});

test('a shift and a session that the backup lacks come back after a sign-in, a logout having cleared nothing', async () => {
  const restore = await backUp(depot.server);
  await app.signIn(await signInAgain(depot.server, driver));
  await at(0, START_DAY);
  await at(480, END_DAY);

  await restore();
  await expectDayBackAfterLogoutAndSignIn();
});

test('a logout clears the history only when the server has it back', async () => {
  const restore = await backUp(depot.server);
  await at(0, START_DAY);
  await at(480, END_DAY);

  await restore();
  await app.session.record(LOGOUT);
  await until(() => app.storage.keysWith('/r/').length === 0);
  expect((await timeline()).totals.workedMin).toBe(480);
  expect((await office('/phones?')).phones).toEqual([]);
});

test('a restore between the check and the logout clears nothing, and the next sign-in refills', async () => {
  const restore = await backUp(depot.server);
  await at(0, START_DAY);
  await at(480, END_DAY);
  app.session.http.interceptors.request.use(request =>
    request.data?.kind === 'logout' ? restore().then(() => request) : request,
  );
  await expectDayBackAfterLogoutAndSignIn();
});

test('photos that the database has lost go again, and one whose file is gone too is reported', async () => {
  await at(0, START_DAY);
  const [kept, gone] = [app.takePhoto(), app.takePhoto()];
  await at(10, checklist(journey().journeyId, [kept, gone]));
  app.photoFiles.delete(gone);
  await depot.server.rows('delete from photos');

  await returnToApp();
  expect(await depot.photosOf(driver)).toEqual([jpegOf(kept)]);
  expect(await flagsInReview()).toContain('photo_lost');
  expect(app.status.waiting).toBe(0);
});

test('a phone whose storage was emptied sends the photos that are still on it, and reports the others', async () => {
  async function signIn() {
    const device = {id: 'cab 7', model: 'Test phone'};
    const {db} = depot.server;
    await app.signIn({
      ...driver,
      ...(await startSession(db, driver.id, device, app.clock.now())),
    });
    await settled();
  }
  await signIn();
  await at(0, START_DAY);
  const [kept, gone] = [app.takePhoto(), app.takePhoto()];
  await at(10, checklist(journey().journeyId, [kept, gone]));
  await app.stop();
  await depot.server.rows('delete from photos');
  app.storage.rows.clear();
  app.photoFiles.delete(gone);

  await signIn();
  expect(await depot.photosOf(driver)).toEqual([jpegOf(kept)]);
  expect(await flagsInReview()).toContain('photo_lost');
  expect(app.status.waiting).toBe(0);
});

test('a photo is on its way only while the office waits for its phone', async () => {
  const photoId = app.takePhoto();
  await at(0, message(driver.id, 'A dent', photoId));
  await app.stop();
  await depot.server.rows('delete from photos');
  const fetched = () => depot.supervisor.call('GET', `/photos/${photoId}`);
  expect((await fetched()).status).toBe(404);

  const [{id}] = (await office('/phones?')).phones;
  await depot.supervisor.ok('DELETE', `/phones/${id}`);
  expect((await fetched()).status).toBe(410);

  await app.signIn(await signInAgain(depot.server, driver));
  await settled();
  expect((await fetched()).status).toBe(200);
});

test('a deactivated driver refills records and earlier messages, with no flag for that', async () => {
  const restore = await backUp(depot.server);
  const made = [
    await at(0, START_DAY),
    await at(5, message(driver.id, 'My last day')),
    await at(480, END_DAY),
  ];
  await app.recordOffline();
  await restore();
  await depot.supervisor.ok('PATCH', `/users/${driver.id}`, {active: false});

  await reconnect();
  expect(await depot.ledgerOf(driver)).toEqual(made);
  expect(await flagsInReview()).toEqual(['unverified_plate']);
});

test.each([
  [1, 'online'],
  [1, 'offline'],
  [2, 'offline'],
  [3, 'offline'],
  [4, 'online'],
])(
  'a phone that loses its %i newest records and works on %s still counts 525 minutes',
  async (lost, signal) => {
    const copies = [];
    for (const [minute, tap] of [
      [0, START_DAY],
      [120, PAUSE],
      [135, END_ACTIVITY],
      [240, PAUSE],
      [270, END_ACTIVITY],
    ]) {
      await at(minute, tap);
      copies.unshift(new Map(app.storage.rows));
    }
    await app.stop();
    app.storage.rows.clear();
    await app.storage.setMany(Object.fromEntries(copies[lost]));
    app.signal.set(signal === 'online' ? 'good' : 'none');
    app.clock.reboot();
    await app.start();
    await settled();

    for (const [minute, tap] of [
      [275, END_ACTIVITY],
      [400, PAUSE],
      [430, END_ACTIVITY],
      [600, END_DAY],
    ]) {
      moveTo(minute);
      await (signal === 'online' ? at(minute, tap) : app.recordOffline(tap));
    }
    await reconnect();

    const {totals, records} = await timeline();
    expect(totals).toMatchObject({workedMin: 525, breakMin: 75});
    expect(journey()).toBeNull();
    expect(app.storage.keysWith('/r/')).toHaveLength(records.length);
    expect(new Set(records.map(({seq}) => seq)).size).toBe(records.length);
  },
);

test('a deleted note stays deleted when either end goes back to before the deletion', async () => {
  await at(0, START_DAY);
  const eventId = await at(10, otherWork('Private errand'));
  const [restore, rows] = [
    await backUp(depot.server),
    new Map(app.storage.rows),
  ];
  await at(11, {type: 'delete_note', eventId});

  await restore();
  await returnToApp();
  expect(JSON.stringify(await timeline())).not.toContain('errand');

  await app.stop();
  app.storage.rows.clear();
  await app.storage.setMany(Object.fromEntries(rows));
  await app.start();
  await settled();
  expect([...app.storage.rows.values()].join()).not.toContain('errand');
});

test('after two days offline, the office is complete only up to the last contact', async () => {
  await at(0, START_DAY);
  await at(600, END_DAY);
  const lastContact = new Date(app.clock.now()).toISOString();
  for (const day of [1, 2]) {
    moveTo((day * DAY_MS) / MINUTE_MS);
    await app.recordOffline(START_DAY, END_DAY);
  }
  expect((await office('/phones?')).phones).toMatchObject([
    {completeUpTo: lastContact, heardAt: lastContact, waiting: 0},
  ]);

  await reconnect();
  expect((await office('/phones?')).phones).toMatchObject([
    {completeUpTo: new Date(app.clock.now()).toISOString()},
  ]);
});
