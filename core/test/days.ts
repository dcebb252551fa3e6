import {randomUUID} from 'node:crypto';
import {
  CLOCK_TOLERANCE_MS,
  findOpenJourney,
  itemSchema,
  markedBy,
  planTap,
  replayJourneys,
  toInstant,
} from '../src';

export const BIND = {method: 'manual', plate: 'B-AB 123', reason: 'damaged'};

/** A clock that can be set and rebooted. It is read at a real time. */
export function phoneClock() {
  let aheadMs = 0;
  let boot = {bootId: randomUUID(), at: 0};
  let agreed = null;
  const clock = {
    read: time =>
      markedBy(agreed, {
        now: time + aheadMs,
        uptime: {bootId: boot.bootId, ms: time - boot.at},
      }),
    setAhead: ms => (aheadMs = ms),
    reboot: time => (boot = {bootId: randomUUID(), at: time}),
    hearServer(time) {
      agreed =
        Math.abs(aheadMs) <= CLOCK_TOLERANCE_MS ? clock.read(time) : agreed;
    },
  };
  return clock;
}

const WITHOUT_UPTIME = {read: now => ({now})};

/** A driver's phone with no outbox: taps go through the real rules into a list of records. */
export function logbook(records = [], clock = WITHOUT_UPTIME) {
  const installId = randomUUID();
  let seq = 0;
  const book = {
    records,
    journeys: () => replayJourneys(records),
    day: () => findOpenJourney(book.journeys()),
    /** Skips the rules, as a faulty phone might. */
    add(time, draft) {
      const {now, uptime} = clock.read(time);
      const item = itemSchema.parse({
        v: 1,
        id: randomUUID(),
        installId,
        seq: ++seq,
        createdAt: toInstant(now),
        uptime,
        ...draft,
      });
      records.push(item);
      return item;
    },
    tap(time, tap, context = {}) {
      const now = new Date(time).getTime();
      const journeys = book.journeys();
      return planTap(tap, {
        ...clock.read(now),
        installId,
        journey: findOpenJourney(journeys),
        journeys,
        lastFix: null,
        newId: randomUUID,
        ...context,
      }).map(draft => book.add(now, draft));
    },
    /** `move` is `start`, `working`, `end` or an activity. */
    at(time, move) {
      if (move === 'start') {
        book.tap(time, {type: 'start_day', bind: BIND});
      } else if (move === 'working' || move === 'end') {
        book.tap(time, {type: 'end_activity'});
      } else {
        book.tap(time, {
          type: 'start_activity',
          activity: move,
          startOdometer: 1000,
          note: move === 'other' ? 'Washing the truck' : undefined,
        });
      }
      if (move === 'end') {
        if (book.day().openTrip) {
          book.tap(time, {type: 'end_trip', endOdometer: 1200});
        }
        book.tap(time, {type: 'end_day'});
      }
      return book;
    },
  };
  return book;
}

/** A time on Monday 2 March 2026 in UTC, or some days later. */
export const monday = (clock, days = 0) =>
  Date.parse(`2026-03-02T${clock}Z`) + days * 86_400_000;

export const hoursContext = (overrides = {}) => ({
  timezone: 'UTC',
  standardChanges: [],
  now: monday('00:00', 400),
  ...overrides,
});

export const flagsOf = book =>
  book.journeys().flatMap(({steps}) => steps.flatMap(step => step.flags));
