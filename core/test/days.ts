import {randomUUID} from 'node:crypto';
import {
  findOpenJourney,
  itemSchema,
  planTap,
  replayJourneys,
  toInstant,
} from '../src';

export const BIND = {method: 'manual', plate: 'B-AB 123', reason: 'damaged'};

/** A driver's phone with no outbox: taps go through the real rules into a list of records. */
export function logbook(records = []) {
  const installId = randomUUID();
  let seq = 0;
  const book = {
    records,
    journeys: () => replayJourneys(records),
    day: () => findOpenJourney(book.journeys()),
    /** Skips the rules, as a faulty phone might. */
    add(now, draft) {
      const item = itemSchema.parse({
        v: 1,
        id: randomUUID(),
        installId,
        seq: ++seq,
        createdAt: toInstant(now),
        ...draft,
      });
      records.push(item);
      return item;
    },
    tap(time, tap, context = {}) {
      const now = new Date(time).getTime();
      return planTap(tap, {
        now,
        journey: book.day(),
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
