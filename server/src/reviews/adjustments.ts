import {
  dateIn,
  groupBy,
  isLeftOpen,
  LEFT_OPEN_MS,
  minutesUnseenBy,
  replayJourneys,
  toInstant,
  type AdjustingMessage,
  type Progress,
} from '@dayhaul/core';
import {readAdjustments} from '../chat/messages';
import {
  journeysTouching,
  readDates,
  readHoursContext,
} from '../journal/records';
import {commitInTurn, type Turn} from '../outbox/arrival';
import type {Services} from '../services';

/**
 * Lists the adjustments of some dates whose total is not the one that their author saw, and
 * withdraws those whose total is so again, as after a restore and its refill. It runs in the driver's turn.
 */
export async function reviewAdjustments(
  turn: Turn,
  dates: string[],
): Promise<void> {
  const {tx, userId, companyId, now} = turn;
  const all = await readAdjustments(tx, userId, dates);
  for (const [date, adjustments] of groupBy(
    all,
    each => each.adjustment.date,
  )) {
    const context = await readHoursContext(tx, companyId, now);
    const stored = await readDates(tx, userId, context.timezone, date, date);
    const journeys = replayJourneys(stored.map(({item}) => item));
    for (const message of adjustments) {
      const amount = minutesUnseenBy(message, journeys, {
        ...context,
        adjustments,
      });
      if (amount !== null) {
        await saveReview(turn, message, amount);
      }
    }
  }
}

/** A replay can change its journey's date, the date that it had, and those of the journeys that it overlaps. */
export async function reviewAdjustmentsAround(
  turn: Turn,
  after: Progress,
  before: Progress,
): Promise<void> {
  const {tx, userId, companyId, now} = turn;
  const {timezone} = await readHoursContext(tx, companyId, now);
  const {startedAt, endedAt, since} = after;
  const touching = await journeysTouching(
    tx,
    userId,
    startedAt,
    endedAt ?? since,
  )
    .select('startedAt')
    .execute();
  const starts = touching.map(journey => Date.parse(journey.startedAt));
  await reviewAdjustments(
    turn,
    [before.startedAt, startedAt, ...starts].map(time =>
      dateIn(timezone, time),
    ),
  );
}

/** A day that is left open stops counting with no record to say so. */
export async function reviewAdjustmentsLeftOpen(
  services: Services,
  {companyId, userId}: Partial<Pick<Turn, 'companyId' | 'userId'>>,
): Promise<void> {
  const {db, now} = services;
  const candidates = await db
    .selectFrom('journeys')
    .innerJoin('users', 'users.id', 'driverId')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['companyId', 'driverId as userId', 'timezone', 'progress'])
    .where(eb => eb.and({companyId, driverId: userId, endedAt: null}))
    .where('startedAt', '<', toInstant(now() - LEFT_OPEN_MS))
    .where(
      'driverId',
      'in',
      db
        .selectFrom('messages')
        .select('driverId')
        .where('adjustedDate', 'is not', null),
    )
    .execute();
  const leftOpen = candidates.filter(day => isLeftOpen(day.progress, now()));
  for (const {timezone, progress, ...driver} of leftOpen) {
    await commitInTurn(services, driver, turn =>
      reviewAdjustments(turn, [dateIn(timezone, progress.startedAt)]),
    );
  }
}

/** One that has been seen comes back only when the amount changes again. */
async function saveReview(
  {tx, userId, companyId, now, afterCommit}: Turn,
  {id, senderId, adjustment}: AdjustingMessage,
  amount: number,
): Promise<void> {
  const which = {userId, itemId: id, cause: 'adjustment_outdated'} as const;
  const withdrawn = await tx
    .deleteFrom('reviews')
    .where(eb => eb.and(which))
    .where('amount', '<>', amount)
    .returning('id')
    .execute();
  const listed =
    amount === 0
      ? []
      : await tx
          .insertInto('reviews')
          .values({
            ...which,
            companyId,
            authorId: senderId,
            outcome: 'flagged',
            amount,
            date: adjustment.date,
            receivedAt: toInstant(now),
          })
          .onConflict(conflict => conflict.doNothing())
          .returning('id')
          .execute();
  if (withdrawn.length + listed.length > 0) {
    afterCommit(announce => announce.reviewsChanged(companyId, userId));
  }
}
