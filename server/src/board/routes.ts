import {
  dateIn,
  reviewsQuery,
  reviewsSeenSchema,
  toInstant,
  type BoardReply,
  type Review,
  type ReviewsReply,
} from '@dayhaul/core';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {sql} from 'kysely';
import type {Database} from '../database/open';
import {allow, driverInReach, queryOf} from '../http/access';
import {allFlags} from '../journal/records';
import type {Services} from '../services';
import {readCompany} from '../setup/company';
import {readBoard} from './drivers';

const REVIEWS_PER_PAGE = 50;
/** More than the longest checklist, and few enough to keep a page small. */
const CONTENT_CHARS = 50_000;

export function boardRoutes(
  app: FastifyInstance,
  {db, announce, now}: Services,
): void {
  const supervisor = allow('supervisor');

  app.get('/board', supervisor, async ({caller}): Promise<BoardReply> => ({
    drivers: await readBoard(db, caller.companyId),
  }));

  app.get('/reviews', supervisor, request => readReviews(db, request));

  app.post('/reviews/seen', supervisor, async ({caller, body}) => {
    const seen = await db
      .updateTable('reviews')
      .set({seenAt: toInstant(now())})
      .where('id', 'in', reviewsSeenSchema.parse(body).ids)
      .where('companyId', '=', caller.companyId)
      .where('seenAt', 'is', null)
      .returning(['id', 'userId'])
      .execute();
    seen.forEach(({userId}) =>
      announce.driverUpdated(caller.companyId, userId),
    );
    announce.reviewsChanged(caller.companyId);
    return {ids: seen.map(review => review.id)};
  });
}

async function readReviews(
  db: Database,
  request: FastifyRequest,
): Promise<ReviewsReply> {
  const {caller} = request;
  const {driverId, before = Number.MAX_SAFE_INTEGER} = reviewsQuery.parse(
    queryOf(request),
  );
  const whose = {
    'r.companyId': caller.companyId,
    'r.userId': driverId && (await driverInReach(db, caller, driverId)),
  };
  const {company} = await readCompany(db, caller.companyId);
  const rows = await db
    .selectFrom('reviews as r')
    .innerJoin('users', 'users.id', 'r.userId')
    .leftJoin('ledger as l', join =>
      join
        .onRef('l.userId', '=', 'r.userId')
        .onRef('l.id', '=', 'r.itemId')
        .on('r.outcome', '=', 'flagged'),
    )
    .select([
      'r.id',
      'r.userId',
      'fullName',
      'r.receivedAt',
      'message',
      sql<string>`left(content, ${CONTENT_CHARS})`.as('content'),
      'item',
      'arrivalFlags',
      'replayFlags',
      sql<string | null>`(select started_at from journeys
        where id = l.journey_id and driver_id = l.user_id)`.as('startedAt'),
    ])
    .where(eb => eb.and(whose))
    .where('seenAt', 'is', null)
    .where('r.id', '<', before)
    .orderBy('r.id', 'desc')
    .limit(REVIEWS_PER_PAGE + 1)
    .execute();

  const reviews = rows.slice(0, REVIEWS_PER_PAGE).map((row): Review => {
    const {
      item,
      arrivalFlags,
      replayFlags,
      startedAt,
      message,
      content,
      ...header
    } = row;
    return item
      ? {
          ...header,
          outcome: 'flagged',
          item,
          flags: allFlags({
            arrivalFlags: arrivalFlags ?? [],
            replayFlags: replayFlags ?? [],
          }),
          date: startedAt && dateIn(company.timezone, Date.parse(startedAt)),
        }
      : {...header, outcome: 'refused', message, content};
  });
  return {reviews, hasMore: rows.length > reviews.length};
}
