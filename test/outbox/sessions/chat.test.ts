import {dateIn, MINUTE_MS} from '@dayhaul/core';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {addUser, backUp} from '../../../server/test/support';
import {selectDriver} from '../../../src/redux/boardSelectors';
import {selectThread, threadActions} from '../../../src/redux/chatSlice';
import {loadHistory} from '../../../src/redux/history';
import {selectTotalsOf} from '../../../src/redux/journeySelectors';
import {followThread} from '../../../src/services/chat/followThread';
import {selectRemindersAt} from '../../../src/services/scheduleReminders';
import {LOGOUT, message, START_DAY} from '../../fakes/taps';
import {HeadlessApp, until} from './app';
import {openDepot} from './depot';

const DATE = '2026-03-02';

let cab: HeadlessApp;
let office: HeadlessApp;
let driver;
let boss;
const depot = await openDepot();
afterAll(depot.server.stop);
beforeEach(async () => {
  ({app: cab, driver} = await depot.newDriver());
  boss = await addUser(depot.server, depot.supervisor, {role: 'supervisor'});
  office = await HeadlessApp.install(depot.server.url);
  await Promise.all([cab.signIn(driver), office.signIn(boss)]);
  await until(
    () =>
      [cab, office].every(app => app.session.socket.connectionId()) &&
      onBoard(),
  );
});

const eventually = (read: () => unknown) =>
  expect.poll(read, {timeout: 30_000});
const onBoard = () => selectDriver(office.state, driver.id);
const threadOn = (app: HeadlessApp) =>
  selectThread(app.state, driver.id).thread.messages.map(({body}) => body);
const workedOn = (app: HeadlessApp) =>
  selectTotalsOf(app.state, driver.id)([DATE], app.clock.now())[0].workedMin;
const workedOnServer = async () =>
  (await driver.ok('GET', `/timeline?date=${DATE}`)).totals.workedMin;
const readOnServer = async () =>
  (await driver.ok('GET', '/messages')).messages.map(
    ({readAt}) => readAt !== null,
  );
const see = (app: HeadlessApp, position: number) =>
  app.session.store.dispatch(
    threadActions.seen({driverId: driver.id, position}),
  );
const written = (app: HeadlessApp, key: string, text: string) =>
  until(() =>
    app.storage
      .keysWith(key)
      .some(each => app.storage.rows.get(each).includes(text)),
  );
const adjustment = (minutes: number, date = DATE) => ({
  ...message(driver.id, 'You were waiting'),
  adjustment: {date, minutes, seenWorkedMin: 0},
});

async function write(app: HeadlessApp, body: string) {
  await app.session.record(message(driver.id, body));
  await app.drained();
}

async function check(app: HeadlessApp) {
  app.setForeground(true);
  await until(
    () => !app.status.sendable && !app.status.sending && !app.status.checking,
  );
}

test('an adjustment counts for its author at once, and for the driver from its arrival, also offline after a restart', async () => {
  await office.recordOffline(adjustment(90));
  await eventually(() => workedOn(office)).toBe(90);
  expect(await workedOnServer()).toBe(0);

  office.reconnect();
  await eventually(() => workedOn(cab)).toBe(90);
  await office.session.store.dispatch(
    loadHistory({driverId: driver.id, date: DATE}),
  );
  expect([workedOn(office), await workedOnServer()]).toEqual([90, 90]);

  await written(cab, 'cache/adjustments', DATE);
  cab.signal.set('none');
  await cab.restart();
  expect(workedOn(cab)).toBe(90);
});

test('an adjustment of the open day brings the overtime alert forward', async () => {
  await cab.session.record(START_DAY);
  const now = cab.clock.now();
  await office.session.record(adjustment(90, dateIn('Europe/Berlin', now)));

  await eventually(() =>
    selectRemindersAt(cab.state, driver.id)(now),
  ).toMatchObject([{kind: 'overtime', at: now + 390 * MINUTE_MS}]);
});

test('after a restore only its author refills an adjustment, and it counts once', async () => {
  const restore = await backUp(depot.server);
  const [{id}] = await office.session.record(adjustment(90));
  await eventually(() => threadOn(cab)).toEqual(['You were waiting']);
  await check(office);
  office.signal.set('none');
  await restore();

  await check(cab);
  await eventually(() => workedOn(cab)).toBe(0);
  expect(await depot.ledgerOf(driver)).toEqual([]);

  office.reconnect();
  await eventually(() => [workedOn(cab), threadOn(cab)]).toEqual([
    90,
    ['You were waiting'],
  ]);
  expect([await depot.ledgerOf(boss), await workedOnServer()]).toEqual([
    [id],
    90,
  ]);
});

async function openUnread(body: string) {
  await write(cab, body);
  const leave = followThread(office.session, driver.id);
  await eventually(() => [threadOn(office), onBoard().unread]).toEqual([
    [body],
    1,
  ]);
  return leave;
}

async function readOfflineAndLeave(body: string) {
  const leave = await openUnread(body);
  office.signal.set('none');
  see(office, 1);
  leave();
}

test.each(['arrives', 'is lost'])(
  'what a supervisor has read stays read after a restart offline, when the announcement of it %s',
  async fate => {
    await openUnread('Which dock?');
    if (fate === 'is lost') {
      // The server announces only a mark that changes something.
      await depot.server.rows(
        `with marked as (update messages set read_at = now() where driver_id = $1)
        update threads set unread_by_company = 0 where driver_id = $1`,
        [driver.id],
      );
    }
    see(office, 1);
    await eventually(readOnServer).toEqual([true]);
    await eventually(() => office.state.readMarks.byDriver).toEqual({});
    await written(office, 'cache/readMarks', '"byDriver":{}');

    await office.stop();
    office.signal.set('none');
    await office.start();
    await until(onBoard);
    expect(onBoard().unread).toBe(0);
  },
);

test('what a supervisor reads offline is reported after they have left the thread and the app', async () => {
  await readOfflineAndLeave('Which dock?');
  expect(onBoard().unread).toBe(0);
  await written(office, 'cache/readMarks', driver.id);
  await eventually(office.session.device.log.recent).toMatch(
    'read mark not sent by socket',
  );
  await office.restart();
  expect(await readOnServer()).toEqual([false]);

  office.reconnect();
  office.setForeground(true);
  await eventually(readOnServer).toEqual([true]);
});

test('a mark from before a restore does not mark the message that has taken its position', async () => {
  const restore = await backUp(depot.server);
  await readOfflineAndLeave('Which dock?');
  await cab.stop();
  await restore();
  const other = await HeadlessApp.install(depot.server.url);
  await other.signIn(driver);
  await write(other, 'Flat tyre');

  office.reconnect();
  office.setForeground(true);
  await eventually(() => office.state.readMarks.byDriver).toEqual({});
  expect(await readOnServer()).toEqual([false]);
});

test('reading that a restore has undone is reported again', async () => {
  await write(office, 'Dock 7');
  await eventually(() => threadOn(cab)).toEqual(['Dock 7']);
  const restore = await backUp(depot.server);
  see(cab, 1);
  await eventually(() => cab.state.readMarks.byDriver).toEqual({});
  await restore();
  expect(await readOnServer()).toEqual([false]);

  cab.setForeground(true);
  await eventually(readOnServer).toEqual([true]);
});

const WAYS_OUT = {
  'it is read': (app: HeadlessApp) => see(app, 2),
  'its user logs out': (app: HeadlessApp) => app.session.record(LOGOUT),
  async 'the session ends'(app: HeadlessApp) {
    await depot.expireTokensOf({id: app.session.userId});
    app.session.refresh();
  },
};

test.each(Object.entries(WAYS_OUT))(
  'a message leaves the tray when %s',
  async (_, leave) => {
    const trays = () =>
      [cab, office].map(
        app => app.tray.findLast(({id}) => id.startsWith('chat/'))?.body,
      );
    followThread(office.session, driver.id);
    [cab, office].forEach(app => app.setForeground(false));
    await write(cab, 'Which dock?');
    await write(office, 'Dock 7');
    await eventually(trays).toEqual(['Dock 7', 'Which dock?']);
    await until(() => threadOn(office).length === 2);

    await Promise.all([cab, office].map(app => leave(app)));
    await eventually(trays).toEqual([undefined, undefined]);
  },
);
