import {toInstant, type Flag} from '@dayhaul/core';
import type {Turn} from '../outbox/arrival';

/** Puts an item before the supervisor when it gains a flag, and withdraws it when none is left. */
export async function updateReviews(
  {tx, userId, companyId, now, afterCommit}: Turn,
  itemId: string,
  before: Flag[],
  after: Flag[],
): Promise<void> {
  const review = {userId, itemId, outcome: 'flagged'} as const;
  if (after.some(flag => !before.includes(flag))) {
    await tx
      .insertInto('reviews')
      .values({...review, companyId, receivedAt: toInstant(now)})
      .onConflict(conflict =>
        conflict
          .columns(['itemId', 'userId', 'outcome'])
          .doUpdateSet({seenAt: null}),
      )
      .execute();
  } else if (before.length > 0 && after.length === 0) {
    await tx
      .deleteFrom('reviews')
      .where(eb => eb.and(review))
      .execute();
  }
  if (before.join() !== after.join()) {
    afterCommit(announce => announce.reviewsChanged(companyId));
  }
}
