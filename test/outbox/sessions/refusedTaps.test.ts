import {HOUR_MS, MINUTE_MS, timelineOn} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {loadHistory} from '../../../src/redux/history';
import {selectMiscountedJourney} from '../../../src/redux/miscountedJourney';
import {
  selectCurrentDate,
  selectTotalsOf,
} from '../../../src/redux/journeySelectors';
import {selectNames} from '../../../src/redux/names';
import {selectJourneys, selectOpenJourney} from '../../../src/redux/selectors';
import {selectRemindersAt} from '../../../src/services/scheduleReminders';
import {TEMPLATE} from '../../fakes/ids';
import {
  CHANGE_VEHICLE,
  DRIVE,
  END_ACTIVITY,
  END_DAY,
  END_TRIP,
  message,
  PAUSE,
  START_DAY,
} from '../../fakes/taps';
import {HeadlessApp} from './app';
import {app, depot, driver, startEachSignedIn} from './signedIn';

startEachSignedIn();

const DATE = '2026-03-02';
const START = Date.parse(`${DATE}T08:00+01:00`);

/** Until the first tap it sets the clock, and from then on lets time pass. */
function moveTo(minute: number) {
  const ms = START + minute * MINUTE_MS - app.clock.now();
  if (selectJourneys(app.state).length === 0) {
    app.clock.reboot();
    app.clock.jump(ms);
  } else {
    app.clock.elapsed += ms;
  }
}

/** Gives the id of the tap's first record, once the server has answered. */
async function tap(minute: number, made, {refused = false} = {}) {
  moveTo(minute);
  const [id] = await app.recordOffline(made);
  if (refused) {
    depot.tampering.set(id, {journeyId: 'spoiled'});
  }
  app.reconnect();
  await app.drained();
  return id;
}

function resend(id: string) {
  depot.tampering.delete(id);
  app.session.outbox.resend([id]);
  return app.drained();
}

const totalsOnPhone = (date: string) =>
  selectTotalsOf(app.state, driver.id)([date], app.clock.now())[0];

function home() {
  const asked = [app.state, driver.id, app.clock.now()] as const;
  return {
    ...totalsOnPhone(selectCurrentDate(...asked)),
    state: selectOpenJourney(app.state)?.state ?? 'off',
    notAccepted: selectMiscountedJourney(...asked)?.state,
  };
}

const inOffice = () =>
  depot.supervisor.ok('GET', `/timeline?date=${DATE}&driverId=${driver.id}`);
const statesInOffice = async () =>
  (
    await depot.server.rows(
      'select state from journeys where driver_id = $1 order by started_at',
      [driver.id],
    )
  ).map(({state}) => state);

const DAY = [
  [0, START_DAY],
  [60, DRIVE],
  [180, END_TRIP],
  [240, PAUSE],
  [270, END_ACTIVITY],
  [510, END_DAY],
] as const;

test.each([
  ['Start day', START_DAY, 'working', 'off', 0],
  ['trip end', END_TRIP, 'working', 'driving', 200],
  ['pause', PAUSE, 'pause', 'working', 260],
  ['end of a pause', END_ACTIVITY, 'working', 'pause', 240],
  ['End day', END_DAY, 'off', 'working', 500],
])(
  "after a refused %s, Home says so beside the office's minutes, the driver goes on, and Resend makes the day whole",
  async (_, refused, state, office, workedMin) => {
    let refusedId;
    let seen;
    for (const [minute, made] of DAY) {
      const id = await tap(minute, made, {refused: made === refused});
      if (made === refused) {
        refusedId = id;
        moveTo(minute + 20);
        seen = {...home(), office: (await statesInOffice())[0] ?? 'off'};
      }
    }
    expect(seen).toMatchObject({notAccepted: state, state, workedMin, office});

    await resend(refusedId);
    const whole = {workedMin: 480, breakMin: 30, overtimeMin: 0};
    expect((await inOffice()).totals).toEqual(whole);
    expect(home()).toEqual({...whole, date: DATE, state: 'off'});
  },
);

test.each([
  ['resent', resend],
  ['left', id => app.session.outbox.leaveWithSupervisor(id)],
])(
  'a day whose end was refused closes at that time the next morning, and stays so when the end is %s',
  async (_, settle) => {
    await tap(0, START_DAY);
    const skipped = [{templateId: TEMPLATE, name: 'Walk-round'}];
    const recordId = await tap(510, {...END_DAY, skipped}, {refused: true});
    moveTo(1380);
    await app.restart();
    expect(home().notAccepted).toBe('off');
    expect(totalsOnPhone(DATE).workedMin).toBe(1380);

    const again = {type: 'end_day_again', recordId};
    await tap(1380, again);
    expect(await app.session.record(again)).toEqual([]);
    const closed = {workedMin: 510, breakMin: 0, overtimeMin: 30};
    const {totals, records} = await inOffice();
    expect(totals).toEqual(closed);
    expect(records.at(-1).payload).toMatchObject({skipped, lateEnd: true});

    await settle(recordId);
    expect((await inOffice()).totals).toEqual(closed);
    expect(home()).toMatchObject({state: 'off', notAccepted: undefined});
    expect(totalsOnPhone(DATE)).toEqual({...closed, date: DATE});
    const entries = timelineOn(DATE, selectJourneys(app.state), {
      timezone: 'Europe/Berlin',
      now: app.clock.now(),
      names: selectNames(app.state),
      flags: {},
    });
    expect(entries.filter(({checklist}) => checklist)).toHaveLength(1);
    expect(entries.flatMap(({flags}) => flags)).toEqual([]);
  },
);

test('closing it adds nothing when the clock has been put right meanwhile', async () => {
  await tap(0, START_DAY);
  const recordId = await tap(480, END_DAY, {refused: true});
  app.clock.jump(-3 * HOUR_MS);
  await tap(360, {type: 'end_day_again', recordId});
  expect((await inOffice()).totals.workedMin).toBe(480);
  expect(home()).toMatchObject({state: 'off', workedMin: 480});
});

test('the refused end of a change of vehicle is closed from the next journey', async () => {
  await tap(0, START_DAY);
  const recordId = await tap(120, CHANGE_VEHICLE, {refused: true});
  await tap(180, PAUSE);
  expect(home()).toMatchObject({state: 'pause', notAccepted: 'off'});

  await tap(200, {type: 'end_day_again', recordId});
  expect(await statesInOffice()).toEqual(['off', 'pause']);
  expect(home()).toMatchObject({workedMin: 180, notAccepted: undefined});
});

test('an earlier day that a supervisor has adjusted is not offered for closing', async () => {
  await tap(0, START_DAY);
  await tap(480, END_DAY, {refused: true});
  await tap(1500, START_DAY);
  expect(home().notAccepted).toBe('off');

  const boss = await HeadlessApp.install(depot.server.url);
  await boss.signIn(depot.supervisor);
  await boss.session.record({
    ...message(driver.id, 'For the refused record'),
    adjustment: {date: DATE, minutes: 480, seenWorkedMin: 0},
  });
  await boss.drained();
  await app.session.store.dispatch(
    loadHistory({driverId: driver.id, date: DATE}),
  );
  expect(home().notAccepted).toBeUndefined();
});

test("the overtime alert comes when Home's overtime begins, also after a refused pause", async () => {
  await tap(0, START_DAY);
  await tap(240, PAUSE, {refused: true});
  await tap(270, END_ACTIVITY);
  moveTo(490);
  expect(home().overtimeMin).toBe(10);
  expect(
    selectRemindersAt(app.state, driver.id)(app.clock.now()),
  ).toMatchObject([{kind: 'overtime', at: START + 480 * MINUTE_MS}]);
});
