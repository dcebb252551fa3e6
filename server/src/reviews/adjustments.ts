import {
  dateIn,
  groupBy,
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
import type {Turn} from '../outbox/arrival';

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
    const context = await readHoursContext({db: tx, now: () => now}, companyId);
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
  before = after,
): Promise<void> {
  const {tx, userId, companyId, now} = turn;
  const {timezone} = await readHoursContext(
    {db: tx, now: () => now},
    companyId,
  );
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

/** One that has been seen comes back only when the amount changes again. */
async function saveReview(
  {tx, userId, companyId, now, afterCommit}: Turn,
  {id, senderId, adjustment}: AdjustingMessage,
  amount: number,
): Promise<void> {
  const which = {userId, itemId: id, cause: 'adjustment_outdated'} as const;
  await tx
    .deleteFrom('reviews')
    .where(eb => eb.and(which))
    .where('amount', '<>', amount)
    .execute();
  if (amount !== 0) {
    await tx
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
      .execute();
  }
  afterCommit(announce => announce.reviewsChanged(companyId, userId));
}
