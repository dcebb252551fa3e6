import {
  DAY_MS,
  digestOfIds,
  groupBy,
  messageGroupOf,
  toInstant,
  type CheckReply,
  type CheckRequest,
} from '@dayhaul/core';
import type {Queries} from '../database/open';

/** Covers today in any timezone, and a night shift that runs into it. */
const RECENT_MS = 2 * DAY_MS;

export type Holdings = NonNullable<CheckReply['difference']>;

/** What the server holds of a user, as far back as the phone's own history goes. */
export async function readHoldings(
  db: Queries,
  userId: string,
  {journeysFrom, messagesFrom}: CheckRequest,
  now: number,
): Promise<Holdings> {
  const journeys = await readJourneys(db, userId, journeysFrom, now);
  const groups = [
    ...journeys.map(({id, ids}) => [id, ids] as const),
    ...(messagesFrom ? await readMessages(db, userId, messagesFrom) : []),
  ];
  return {
    groups: Object.fromEntries([
      ...groups.map(([name, ids]) => [name, digestOfIds(ids)]),
      ['refused', digestOfIds([], await readKeptRefusals(db, userId))],
    ]),
    recent: journeys.filter(({recent}) => recent).map(({id}) => id),
  };
}

/** The ids of the refused items that the supervisor has a copy of. */
export async function readKeptRefusals(
  db: Queries,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('reviews')
    .select('itemId')
    .where(eb => eb.and({userId, outcome: 'refused'}))
    .execute();
  return rows.map(({itemId}) => itemId);
}

interface JourneyIds {
  id: string;
  recent: boolean;
  ids: string[];
}

async function readJourneys(
  db: Queries,
  userId: string,
  from: string | null,
  now: number,
): Promise<JourneyIds[]> {
  const recentFrom = now - RECENT_MS;
  const since = Math.min(recentFrom, from ? Date.parse(from) : recentFrom);
  const journeys = await db
    .selectFrom('journeys')
    .select(eb => [
      'id',
      'state',
      'reachedAt',
      eb
        .selectFrom('ledger')
        .select(({fn}) => fn.jsonAgg('ledger.id').as('ids'))
        .whereRef('journeyId', '=', 'journeys.id')
        .where('userId', '=', userId)
        .as('ids'),
    ])
    .where('driverId', '=', userId)
    // Each of these three has an index, so older history is never read.
    .where(eb =>
      eb('startedAt', '>=', toInstant(since - DAY_MS))
        .or(eb.ref('spansDays'))
        .or('endedAt', 'is', null),
    )
    .where(eb =>
      eb('reachedAt', '>=', toInstant(since)).or('state', '<>', 'off'),
    )
    .execute();
  return journeys.map(({id, state, reachedAt, ids}) => ({
    id,
    ids: ids ?? [],
    recent: state !== 'off' || Date.parse(reachedAt) >= recentFrom,
  }));
}

async function readMessages(
  db: Queries,
  senderId: string,
  from: string,
): Promise<[string, string[]][]> {
  const messages = await db
    .selectFrom('messages')
    .select(['id', 'sentAt'])
    .where('senderId', '=', senderId)
    .where('sentAt', '>=', from)
    .execute();
  return Array.from(
    groupBy(messages, ({sentAt}) => messageGroupOf(Date.parse(sentAt))),
    ([name, ofDay]) => [name, ofDay.map(({id}) => id)],
  );
}
