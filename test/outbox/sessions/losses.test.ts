import {DAY_MS, MINUTE_MS} from '@dayhaul/core';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {startSession} from '../../../server/src/accounts/sessions';
import {backUp, signInAgain} from '../../../server/test/support';
import {loadHistory} from '../../../src/redux/history';
import {selectTotalsOf} from '../../../src/redux/journeySelectors';
import {selectOpenJourney} from '../../../src/redux/selectors';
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
import {HeadlessApp, until} from './app';
import {openDepot} from './depot';

const MONDAY = Date.parse('2026-03-02T06:00:00Z');

let app;
let driver;
const depot = await openDepot({now: () => app?.clock.now() ?? MONDAY});
afterAll(depot.server.stop);
beforeEach(async () => {
  app = undefined;
  ({app, driver} = await depot.newDriver());
  app.clock.jump(MONDAY - app.clock.now());
  await app.signIn(driver);
  await settled();
});

const settled = () =>
  until(
    () =>
      app.status.sendable === 0 && !app.status.sending && !app.status.checking,
  );
const journey = () => selectOpenJourney(app.state);
const office = (path: string) =>
  depot.supervisor.ok('GET', `${path}driverId=${driver.id}`);
const timeline = () => office('/timeline?date=2026-03-02&');
const flagsInReview = async () =>
  (await office('/reviews?')).reviews.flatMap(review => review.flags ?? []);

const totalsOnPhone = () =>
  selectTotalsOf(app.state, driver.id)(['2026-03-02'], app.clock.now())[0];

function moveTo(minute: number) {
  app.clock.elapsed += MONDAY + minute * MINUTE_MS - app.clock.now();
}

/** Taps at so many minutes into Monday's shift, and waits until all is sent. */
async function at(minute: number, tap) {
  moveTo(minute);
  const items = await app.session.record(tap);
  await settled();
  return items.at(-1)?.id;
}

async function returnToApp() {
  app.setForeground(true);
  await settled();
}

async function reconnect() {
  app.reconnect();
  await settled();
}

async function refusedAt(minute: number, tap) {
  moveTo(minute);
  const [id] = await app.recordOffline(tap);
  depot.tampering.set(id, {journeyId: 'spoiled'});
  await reconnect();
  return id;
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
  await app.session.record(LOGOUT);
  await until(() => app.phase === 'signed_out');
  expect((await timeline()).totals.workedMin).toBe(0);

  await app.signIn(await signInAgain(depot.server, driver));
  await settled();
  expect((await timeline()).totals.workedMin).toBe(480);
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
  await app.session.record(LOGOUT);
  await until(() => app.phase === 'signed_out');
  expect((await timeline()).totals.workedMin).toBe(0);

  await app.signIn(await signInAgain(depot.server, driver));
  await settled();
  expect((await timeline()).totals.workedMin).toBe(480);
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

test.each([
  ['a check', returnToApp],
  ['the next record', () => at(270, END_ACTIVITY)],
])(
  'a resend that was accepted after the backup comes back with %s, although the backup has its refusal',
  async (_, prompt) => {
    await at(0, START_DAY);
    const id = await refusedAt(240, PAUSE);
    const restore = await backUp(depot.server);
    depot.tampering.delete(id);
    app.session.outbox.resend([id]);
    await settled();

    await restore();
    await prompt();
    expect((await depot.ledgerOf(driver))[1]).toBe(id);
  },
);

test.each([
  ['Start day', START_DAY],
  ['pause', PAUSE],
  ['end of a pause', END_ACTIVITY],
  ['End day', END_DAY],
])(
  'an adjustment for a refused %s counts once on the phone, before and after it is left, and the driver goes on',
  async (_, refused) => {
    for (const [minute, tap] of [
      [0, START_DAY],
      [240, PAUSE],
      [270, END_ACTIVITY],
      [510, END_DAY],
    ]) {
      await (tap === refused ? refusedAt : at)(minute, tap);
    }
    moveTo(2000);
    const date = '2026-03-02';
    const seenWorkedMin = (await timeline()).totals.workedMin;
    const boss = await HeadlessApp.install(depot.server.url);
    await boss.signIn(depot.supervisor);
    await boss.session.record({
      ...message(driver.id, 'For the refused record'),
      adjustment: {date, minutes: 480 - seenWorkedMin, seenWorkedMin},
    });
    await boss.drained();
    await app.session.store.dispatch(loadHistory({driverId: driver.id, date}));
    const {totals} = await timeline();
    expect(totalsOnPhone()).toEqual({...totals, date, workedMin: 480});

    await app.session.outbox.leaveWithSupervisor(
      app.session.outbox.entries()[0].id,
    );
    await app.restart();
    expect(totalsOnPhone()).toEqual({...totals, date});
    expect(journey()).toBeNull();
    await at(2000, START_DAY);
    await at(2010, END_DAY);
    await app.session.record(LOGOUT);
    await until(() => app.lastSessionEnd === 'signed_out');
  },
);

test('a record left with the supervisor counts if the server has accepted it after all', async () => {
  await at(0, START_DAY);
  const id = await refusedAt(240, PAUSE);
  const rows = Object.fromEntries(app.storage.rows);
  depot.tampering.delete(id);
  app.session.outbox.resend([id]);
  await settled();
  await app.stop();
  await app.storage.setMany(rows);
  await app.start();
  await settled();

  await app.session.outbox.leaveWithSupervisor(id);
  await settled();
  moveTo(270);
  expect(totalsOnPhone()).toMatchObject({workedMin: 240, breakMin: 30});
});

test('the supervisor has the photo of a refused checklist, after it is left and the driver logs out', async () => {
  await at(0, START_DAY);
  const photoId = app.takePhoto();
  const [id] = await app.recordOffline(
    checklist(journey().journeyId, [photoId]),
  );
  depot.tampering.set(id, {journeyId: 'spoiled'});
  await reconnect();
  expect(app.status.failed).toBe(1);

  await app.session.outbox.leaveWithSupervisor(id);
  await settled();
  await app.restart();
  await at(480, END_DAY);
  expect(app.status.waiting).toBe(0);
  await app.session.record(LOGOUT);
  await until(() => app.photoFiles.size === 0);
  expect(await depot.supervisor.ok('GET', `/photos/${photoId}`)).toEqual(
    jpegOf(photoId),
  );
});

test.each([
  ['is gone', id => app.photoFiles.delete(id)],
  ['is refused', id => app.photoFiles.set(id, Buffer.alloc(0))],
])(
  'the office is told of a photo that %s, once its item is left with them',
  async (_, spoil) => {
    const photoId = app.takePhoto();
    const [id] = await app.recordOffline(message(driver.id, 'A dent', photoId));
    spoil(photoId);
    await reconnect();
    expect(await flagsInReview()).toEqual([]);

    await app.session.outbox.leaveWithSupervisor(id);
    await settled();
    expect(await flagsInReview()).toEqual(['photo_lost']);
    expect(app.status.waiting).toBe(0);
  },
);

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
