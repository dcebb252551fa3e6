import {
  dateIn,
  DAY_MS,
  isWorkRecord,
  toInstant,
  type Flag,
  type Item,
} from '@dayhaul/core';
import type {Finding, Turn} from '../outbox/arrival';
import {readCompany} from '../setup/company';

/** Puts an item before the supervisor, once for each finding. Its journey must have been saved. */
export async function requestReviews(
  turn: Turn,
  item: Item,
  findings: Finding[],
): Promise<void> {
  if (findings.length === 0) {
    return;
  }
  const {tx, userId, companyId, now, afterCommit} = turn;
  const date = await dateOf(turn, item);
  await tx
    .insertInto('reviews')
    .values(
      findings.map(({flag, amount}) => ({
        companyId,
        userId,
        itemId: item.id,
        outcome: 'flagged',
        cause: flag,
        amount,
        date,
        receivedAt: toInstant(now),
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
  afterCommit(announce => announce.reviewsChanged(companyId, userId));
}

export async function withdrawReview(
  {tx, userId, companyId, afterCommit}: Turn,
  itemId: string,
  which: {cause: Flag} | {outcome: 'refused'},
): Promise<void> {
  await tx
    .deleteFrom('reviews')
    .where(eb => eb.and({itemId, userId, ...which}))
    .execute();
  afterCommit(announce => announce.reviewsChanged(companyId, userId));
}

/** A replay can move a journey to another date, and the reviews of its records go with it. */
export async function redateReviews(
  turn: Turn,
  records: Item[],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const ids = records.map(({id}) => id);
  await turn.tx
    .updateTable('reviews')
    .set({date: await dateOf(turn, records[0])})
    .where(eb => eb('itemId', '=', eb.fn.any(eb.val(ids))))
    .where('userId', '=', turn.userId)
    .execute();
  turn.afterCommit(announce =>
    announce.reviewsChanged(turn.companyId, turn.userId),
  );
}

/** The date that the item's journey counts on. A message belongs to the journey in which it was written. */
async function dateOf(
  {tx, userId, companyId}: Turn,
  item: Item,
): Promise<string> {
  const {createdAt} = item;
  const journeys = tx
    .selectFrom('journeys')
    .select('startedAt')
    .where('driverId', '=', userId);
  const own = isWorkRecord(item)
    ? journeys.where('id', '=', item.payload.journeyId)
    : journeys
        .where('startedAt', '>', toInstant(Date.parse(createdAt) - DAY_MS))
        .where('startedAt', '<=', createdAt)
        .where(eb => eb('endedAt', 'is', null).or('endedAt', '>=', createdAt));
  const journey = await own.orderBy('startedAt', 'desc').executeTakeFirst();
  const {company} = await readCompany(tx, companyId);
  return dateIn(company.timezone, Date.parse(journey?.startedAt ?? createdAt));
}
