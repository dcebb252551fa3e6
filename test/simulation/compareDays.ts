import {
  dateIn,
  DAY_MS,
  findNewestJourney,
  isWorkRecord,
  LIMITS,
  replayJourneys,
  type Rule,
  type Tap,
  type TimelineReply,
  type Totals,
  type WorkState,
} from '@dayhaul/core';
import {loadHistory, type HistoryRequest} from '../../src/redux/history';
import {
  selectCurrentDate,
  selectTotalsOf,
} from '../../src/redux/journeySelectors';
import {selectJourneys, selectOpenJourney} from '../../src/redux/selectors';
import type {PhoneSession} from '../fakes/phone';
import {END_ACTIVITY, END_DAY} from '../fakes/taps';
import {ask} from './backend';
import type {Minutes} from './timesheet';
import type {World} from './world';

const CHECK = 'both ends count the minutes worked';
const NO_MINUTES = {workedMin: 0, breakMin: 0};

/** With nothing waiting, Home, the rules and the board have to name one state. */
export async function compareState(
  world: World,
  session: PhoneSession,
): Promise<void> {
  const {backend, clock, phone, referee} = world;
  const day = selectOpenJourney(phone.state);
  const state = day?.state ?? 'off';

  const [tap, expected] = idleTap(state, Boolean(day?.openTrip));
  const verdict = session.record(tap).then(
    items => items[0]?.kind,
    error => error.rule,
  );
  await world.attempt(verdict);
  referee.demand(
    (await verdict) === expected,
    CHECK,
    `Home shows "${state}", and the rules say ${await verdict}`,
  );

  // Home asks about an older day that is still open, which the board passes over.
  const newest =
    findNewestJourney(selectJourneys(phone.state), clock.now())?.state ?? 'off';
  // The real board tells the future by PostgreSQL's clock, which is not the run's.
  const datedAhead = selectJourneys(phone.state).some(
    ({startedAt}) => startedAt > clock.now(),
  );
  const onBoard = await backend.stateOf(session.userId);
  referee.demand(
    newest === onBoard || datedAhead || hasLeftWork(world, session),
    CHECK,
    `the phone shows "${newest}", and the board "${onBoard}"`,
  );
}

/** A tap that records nothing in this state, and the rule that turns it down, if one does. */
function idleTap(state: WorkState, onTrip: boolean): [Tap, Rule?] {
  switch (state) {
    case 'off':
      return [END_ACTIVITY, 'no_open_day'];
    case 'working':
      return [END_ACTIVITY];
    case 'other':
      return [END_DAY, onTrip ? 'trip_still_open' : 'activity_still_running'];
    default:
      return [{type: 'start_activity', activity: state}];
  }
}

/** With every day ended, each screen has to give the server's minutes, and those the driver's own. */
export async function compareMinutes(
  world: World,
  session: PhoneSession,
): Promise<void> {
  const {backend, clock, counts, driver, luck, phone, referee} = world;
  const {userId: driverId} = session;
  const {items} = await backend.holdingsOf(driverId);
  const dates = new Map(
    replayJourneys(items.filter(isWorkRecord)).map(({journeyId, startedAt}) => [
      journeyId,
      dateIn('UTC', startedAt),
    ]),
  );
  // A clock that is set may move a day to another date, but only a reboot can hide time that passed.
  const worked =
    luck.clockWasSet && luck.reached.has('reboot')
      ? null
      : driver.timesheet.minutesOf(items, luck.clockWasSet ? dates : undefined);
  const adjusted = await adjustmentsOf(world, driverId);

  const shown = (date: string): Totals =>
    selectTotalsOf(phone.state, driverId)([date], clock.now())[0];
  const open = async (screen: HistoryRequest): Promise<Totals> => {
    await world.attempt(session.store.dispatch(loadHistory(screen)));
    return shown(screen.date);
  };
  // First, since Home fetches nothing and must not lean on what the others do.
  const homeDate = selectCurrentDate(phone.state, driverId, clock.now());
  const onHome = shown(homeDate);

  for (const date of new Set([
    ...dates.values(),
    ...adjusted.keys(),
    ...(worked?.keys() ?? []),
    ...(onHome.workedMin + onHome.breakMin > 0 ? [homeDate] : []),
  ])) {
    // The date picker ends here, and beyond it the phone prunes.
    if (date < dateIn('UTC', clock.now() - LIMITS.historyDays * DAY_MS)) {
      continue;
    }
    const {totals} = await ask<TimelineReply>(
      backend,
      phone.secrets.token!,
      'GET /timeline',
      {date},
    );
    const readings = Object.entries({
      server: totals,
      ...(date === homeDate && {Home: onHome}),
      Timeline: await open({driverId, date}),
      Hours: await open({driverId, date, range: 'week'}),
      ...(worked && {driver: plus(worked.get(date), adjusted.get(date))}),
    }).map(([name, minutes]) => [name, describe(minutes)]);

    const agree = readings.every(([, it]) => it === describe(totals));
    counts.datesCompared++;
    counts.datesTimed += Number(worked !== null);
    counts.datesDiffering += Number(!agree);
    referee.demand(agree, CHECK, readings.flat().join(' '), date);
  }
}

/** The minutes that the supervisor's surviving messages add, by date. */
async function adjustmentsOf(
  {backend, luck}: World,
  driverId: string,
): Promise<Map<string, number>> {
  const sums = new Map<string, number>();
  const {items} = await backend.holdingsOf(backend.userIds[0]);
  for (const {payload} of items.filter(item => item.kind === 'message')) {
    if (payload.adjustment && payload.driverId === driverId) {
      const {date, minutes} = payload.adjustment;
      luck.count('adjusted_date', date);
      sums.set(date, (sums.get(date) ?? 0) + minutes);
    }
  }
  return sums;
}

function plus({workedMin, breakMin} = NO_MINUTES, minutes = 0): Minutes {
  return {workedMin: Math.max(0, workedMin + minutes), breakMin};
}

function describe({workedMin, breakMin}: Minutes): string {
  return `${workedMin}+${breakMin}`;
}

/** A record left with the supervisor gives no minutes, but still steers the state on the phone. */
function hasLeftWork({facts, phone}: World, {userId}: PhoneSession): boolean {
  return facts
    .madeBy(userId)
    .some(
      ({id, item, recordKey}) =>
        ['event', 'trip_end'].includes(item.kind) &&
        facts.handedOver.has(id) &&
        !facts.stored.has(id) &&
        phone.storage.rows.has(recordKey),
    );
}
