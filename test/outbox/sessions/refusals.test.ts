import {expect, test} from 'vitest';
import {backUp} from '../../../server/test/support';
import {loadHistory} from '../../../src/redux/history';
import {selectTotalsOf} from '../../../src/redux/journeySelectors';
import {
  checklist,
  END_ACTIVITY,
  END_DAY,
  LOGOUT,
  message,
  PAUSE,
  START_DAY,
} from '../../fakes/taps';
import {jpegOf} from '../../fakes/wire';
import {HeadlessApp, until} from './app';
import {
  app,
  at,
  depot,
  driver,
  flagsInReview,
  journey,
  moveTo,
  reconnect,
  returnToApp,
  settled,
  startEachOnMonday,
  timeline,
} from './monday';

startEachOnMonday();

const totalsOnPhone = () =>
  selectTotalsOf(app.state, driver.id)(['2026-03-02'], app.clock.now())[0];

async function refusedAt(minute: number, tap) {
  moveTo(minute);
  const [id] = await app.recordOffline(tap);
  depot.tampering.set(id, {journeyId: 'spoiled'});
  await reconnect();
  return id;
}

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
