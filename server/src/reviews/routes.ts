import {
  MINUTE_MS,
  reviewsQuery,
  reviewsSeenSchema,
  toInstant,
  type ReviewsReply,
} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {allow, driverInReach, queryOf} from '../http/access';
import {repeat} from '../repeat';
import type {Services} from '../services';
import {readCards} from './cards';
import {reviewOpenDays} from './openDays';

/** Nothing arrives when a day has been open too long, and a board on screen should still hear of it. */
const LOOK_FOR_OPEN_DAYS_MS = 5 * MINUTE_MS;

export function reviewRoutes(app: FastifyInstance, services: Services): void {
  const {db, announce, now} = services;
  const supervisor = allow('supervisor');

  repeat(app, LOOK_FOR_OPEN_DAYS_MS, () => reviewOpenDays(services, {}));

  app.get('/reviews', supervisor, async (request): Promise<ReviewsReply> => {
    const {caller} = request;
    const {driverId, before} = reviewsQuery.parse(queryOf(request));
    const whose = {
      companyId: caller.companyId,
      userId: driverId && (await driverInReach(db, caller, driverId)),
    };
    await reviewOpenDays(services, whose);
    return readCards(db, whose, before);
  });

  app.post('/reviews/seen', supervisor, async ({caller, body}) => {
    const {companyId} = caller;
    const {ids, upTo = 0} = reviewsSeenSchema.parse(body);
    const marking = db
      .updateTable('reviews')
      .set({seenAt: toInstant(now())})
      .where('reviews.companyId', '=', companyId)
      .where('reviews.seenAt', 'is', null)
      .returning(['reviews.id', 'reviews.userId']);
    const seen = ids
      ? await marking
          .from('reviews as named')
          .where('named.id', 'in', ids)
          .whereRef('reviews.userId', '=', 'named.userId')
          .whereRef('reviews.card', '=', 'named.card')
          .whereRef('reviews.id', '<=', 'named.id')
          .execute()
      : await marking.where('id', '<=', upTo).execute();

    seen.forEach(({userId}) => announce.reviewsChanged(companyId, userId));
    const marked = new Set(seen.map(({id}) => id));
    return {ids: ids?.filter(id => marked.has(id)) ?? []};
  });
}
