import {
  dateIn,
  isLeftOpen,
  LEFT_OPEN_MS,
  OPEN_DAY_CAUSES,
  toInstant,
  type Progress,
  type ReviewCause,
} from '@dayhaul/core';
import type {Queries} from '../database/open';
import type {Arrival} from '../outbox/arrival';
import type {Services} from '../services';
import {reviewAdjustmentsLeftOpen} from './adjustments';

/** With neither, everyone's. */
export interface Whose {
  companyId?: string;
  userId?: string;
}

interface OpenDay extends Required<Whose> {
  /** The day's first record to arrive, which stands for it. */
  itemId: string;
  cause: ReviewCause | null;
  date: string | null;
}

/** Time alone can make an open day need the office, so this runs before Review and the board are read. */
export async function reviewOpenDays(
  services: Services,
  whose: Whose,
): Promise<void> {
  const {db, announce, now} = services;
  await reviewAdjustmentsLeftOpen(services, whose);
  for (const {companyId, userId} of await updateList(db, whose, now())) {
    announce.reviewsChanged(companyId, userId);
  }
}

/** Takes a day off Review as soon as a record shows that it goes on, or has ended. */
export async function withdrawOpenDayReview(
  {tx, caller, userId, companyId, now, afterCommit}: Arrival,
  before: Progress | null,
  after: Progress,
): Promise<void> {
  if (
    before &&
    causeOf(before, caller.active, now) &&
    !causeOf(after, caller.active, now)
  ) {
    const changed = await updateList(tx, {companyId, userId}, now);
    if (changed.length > 0) {
      afterCommit(announce => announce.reviewsChanged(companyId, userId));
    }
  }
}

function causeOf(
  journey: Progress,
  active: boolean,
  now: number,
): ReviewCause | null {
  if (!active && journey.state !== 'off') {
    return 'open_when_deactivated';
  }
  return isLeftOpen(journey, now) ? 'left_open' : null;
}

/** Gives the days that it listed or withdrew. */
async function updateList(
  db: Queries,
  whose: Whose,
  now: number,
): Promise<OpenDay[]> {
  const listed = await db
    .selectFrom('reviews')
    .select(['id', 'companyId', 'userId', 'itemId', 'cause', 'date'])
    .where(eb => eb.and(whose))
    .where('cause', 'in', OPEN_DAY_CAUSES)
    .execute();
  const due = await findOpenDays(db, whose, now);
  const [settled, fresh] = [without(listed, due), without(due, listed)];

  for (const {id} of settled) {
    await db.deleteFrom('reviews').where('id', '=', id).execute();
  }
  for (const day of fresh) {
    await db
      .insertInto('reviews')
      .values({...day, outcome: 'flagged', receivedAt: toInstant(now)})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  return [...settled, ...fresh];
}

async function findOpenDays(
  db: Queries,
  {companyId, userId}: Whose,
  now: number,
): Promise<OpenDay[]> {
  const candidates = await db
    .selectFrom('journeys')
    .innerJoin('users', 'users.id', 'driverId')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select([
      'companyId',
      'driverId as userId',
      'active',
      'timezone',
      'progress',
    ])
    .select(eb =>
      eb
        .selectFrom('ledger')
        .select('ledger.id')
        .whereRef('journeyId', '=', 'journeys.id')
        .whereRef('ledger.userId', '=', 'driverId')
        .orderBy('receivedAt')
        .orderBy('position')
        .limit(1)
        .$asScalar()
        .$notNull()
        .as('itemId'),
    )
    .where(eb => eb.and({companyId, driverId: userId, endedAt: null}))
    .where('state', '<>', 'off')
    .where(eb =>
      eb('startedAt', '<', toInstant(now - LEFT_OPEN_MS)).or(
        'active',
        '=',
        false,
      ),
    )
    .execute();
  return candidates
    .map(({active, timezone, progress, ...day}) => ({
      ...day,
      cause: causeOf(progress, active, now),
      date: dateIn(timezone, progress.startedAt),
    }))
    .filter(({cause}) => cause !== null);
}

function without<Day extends OpenDay>(days: Day[], others: OpenDay[]): Day[] {
  const keyOf = (day: OpenDay): string => day.userId + day.itemId + day.cause;
  const taken = new Set(others.map(keyOf));
  return days.filter(day => !taken.has(keyOf(day)));
}
