import {
  isWorkRecord,
  toMinutes,
  type Item,
  type Review,
  type ReviewCause,
  type ReviewsReply,
} from '@dayhaul/core';
import {sql} from 'kysely';
import type {Queries} from '../database/open';
import {journeysTouching} from '../journal/records';
import {readNamesIn} from './names';
import type {Whose} from './openDays';

const CARDS_PER_PAGE = 50;
const RECORDS_PER_CARD = 5;

interface Amounts {
  total: number | null;
  largest: number | null;
}

/** A page of Review. The table has a row for each item and cause, and its `card` groups them. */
export async function readCards(
  db: Queries,
  whose: Whose & {companyId: string},
  before = Number.MAX_SAFE_INTEGER,
): Promise<ReviewsReply> {
  const cards = await db
    .selectFrom('reviews')
    .select(({fn}) => [
      sql<
        number[]
      >`to_json((array_agg(id order by id desc))[1:${RECORDS_PER_CARD}])`.as(
        'newestIds',
      ),
      fn.countAll<number>().as('count'),
      fn.sum<number | null>('amount').as('total'),
      sql<
        number | null
      >`(array_agg(amount order by abs(amount) desc nulls last))[1]`.as(
        'largest',
      ),
      fn.countAll<number>().over().as('cardsLeft'),
    ])
    .where(eb => eb.and({...whose, seenAt: null}))
    .groupBy(['userId', 'card'])
    .having(({fn}) => fn.max('id'), '<', before)
    .orderBy(({fn}) => fn.max('id'), 'desc')
    .limit(CARDS_PER_PAGE)
    .execute();

  const shownIds = cards.flatMap(card => card.newestIds);
  const rows = await db
    .selectFrom('reviews as r')
    .innerJoin('users', 'users.id', 'r.userId')
    .leftJoin('ledger', join =>
      join
        .on('ledger.userId', '=', ({fn}) => fn.coalesce('authorId', 'r.userId'))
        .onRef('ledger.id', '=', 'itemId'),
    )
    .select(['r.id', 'r.userId', 'fullName', 'r.receivedAt'])
    .select(['cause', 'date', 'item', 'message', 'content'])
    .where(eb => eb('r.id', '=', eb.fn.any(eb.val(shownIds))))
    .orderBy('r.id', 'desc')
    .execute();

  const reviews: Review[] = [];
  for (const {newestIds, count, ...amounts} of cards) {
    const [newest, ...others] = rows.filter(({id}) => newestIds.includes(id));
    // It may have been withdrawn between the two reads.
    if (!newest) {
      continue;
    }
    const {cause, date, item, message, content, ...header} = newest;
    reviews.push(
      cause && date && item
        ? {
            ...header,
            outcome: 'flagged',
            flags: [cause],
            date,
            count,
            item,
            earlier: others.flatMap(row => row.item ?? []),
            amount: await amountOf(db, header.userId, cause, item, amounts),
          }
        : {...header, outcome: 'refused', message, content},
    );
  }
  const total = cards[0]?.cardsLeft ?? 0;
  return {
    reviews,
    hasMore: total > cards.length,
    total,
    names: await readNamesIn(db, whose.companyId, JSON.stringify(reviews)),
  };
}

async function amountOf(
  db: Queries,
  userId: string,
  cause: ReviewCause,
  item: Item,
  {total, largest}: Amounts,
): Promise<number | null> {
  // An overlap is flagged as it begins, and grows afterwards.
  if (cause === 'overlap' && isWorkRecord(item)) {
    return (await sharedMinutes(db, userId, item.payload.journeyId)) || null;
  }
  return cause === 'hours_changed' ? total : largest;
}

async function sharedMinutes(
  db: Queries,
  driverId: string,
  id: string,
): Promise<number> {
  const own = await db
    .selectFrom('journeys')
    .select(['startedAt', 'reachedAt'])
    .where(eb => eb.and({id, driverId}))
    .executeTakeFirstOrThrow();
  const [from, to] = [own.startedAt, own.reachedAt].map(Date.parse);
  const others = await journeysTouching(db, driverId, from, to)
    .select(['startedAt', 'reachedAt'])
    .where('id', '<>', id)
    .execute();
  const sharedMs = others.map(
    ({startedAt, reachedAt}) =>
      Math.min(to, Date.parse(reachedAt)) -
      Math.max(from, Date.parse(startedAt)),
  );
  return toMinutes(sharedMs.reduce((sum, ms) => sum + ms, 0));
}
