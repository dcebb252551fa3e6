import {dateIn, HOUR_MS} from '../calendar';
import type {Progress} from './progress';
import {byStart, findOpenJourney} from './replay';

const NIGHT_SHIFT_SHOWN_MS = 12 * HOUR_MS;

/**
 * The last day to start. A journey known only from a stray checklist or visit is
 * no day, and an ended one that a wrong clock dated in the future is passed over.
 */
export function findNewestJourney<Replayed extends Progress>(
  journeys: readonly Replayed[],
  now: number,
): Replayed | null {
  return (
    journeys
      .filter(({state, startedAt, endedAt}) =>
        endedAt === null ? state !== 'off' : startedAt < now + HOUR_MS,
      )
      .sort(byStart)
      .at(-1) ?? null
  );
}

/** The driver's current day: the one that is open, or else the last one worked. */
export function findCurrentJourney<Replayed extends Progress>(
  journeys: readonly Replayed[],
  now: number,
): Replayed | null {
  return findOpenJourney(journeys) ?? findNewestJourney(journeys, now);
}

/** The date that screens open on: today, unless the current day is a night shift that is open or lately ended. */
export function currentDate(
  current: Pick<Progress, 'startedAt' | 'endedAt'> | null,
  timezone: string,
  now: number,
): string {
  const today = dateIn(timezone, now);
  if (current === null) {
    return today;
  }
  const {startedAt, endedAt} = current;
  const stillShown =
    endedAt === null ||
    (dateIn(timezone, endedAt) !== dateIn(timezone, startedAt) &&
      now - endedAt < NIGHT_SHIFT_SHOWN_MS);
  return stillShown ? dateIn(timezone, startedAt) : today;
}
