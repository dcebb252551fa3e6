import {markReadSchema, messagesQuery, type MessagesReply} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import type {Queries} from '../database/open';
import {allow, driverInReach, queryOf} from '../http/access';
import {notFound} from '../http/errors';
import type {Services} from '../services';
import {markRead, SIDES} from './markRead';
import {messagesOf} from './messages';

export function chatRoutes(app: FastifyInstance, services: Services): void {
  const {db} = services;
  const member = allow('member');

  app.get('/messages', member, async (request): Promise<MessagesReply> => {
    const {caller} = request;
    const query = messagesQuery.parse(queryOf(request));
    const driverId = await driverInReach(db, caller, query.driverId);
    const thread = await db
      .selectFrom('threads')
      .selectAll()
      .where('driverId', '=', driverId)
      .executeTakeFirst();
    const end = Math.min(
      (thread?.lastPosition ?? 0) + 1,
      await positionOf(db, driverId, query.before),
    );
    // Positions have no gaps, so a page is a range of them.
    const messages = await messagesOf(db, driverId)
      .where('position', '>=', end - query.limit)
      .where('position', '<', end)
      .orderBy('position')
      .execute();
    return {messages, unread: thread?.[SIDES[caller.role].unread] ?? 0};
  });

  app.post('/messages/read', member, ({caller, body}) =>
    markRead(services, caller, markReadSchema.parse(body)),
  );
}

async function positionOf(
  db: Queries,
  driverId: string,
  positionOrId: number | string = Infinity,
): Promise<number> {
  if (typeof positionOrId === 'number') {
    return positionOrId;
  }
  const {position} = await db
    .selectFrom('messages')
    .select('position')
    .where(eb => eb.and({id: positionOrId, driverId}))
    .executeTakeFirstOrThrow(() => notFound('message'));
  return position;
}
