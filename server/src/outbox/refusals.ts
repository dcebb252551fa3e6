import {storableText, toInstant, type RefusedReply} from '@dayhaul/core';
import {sql} from 'kysely';
import type {Caller} from '../accounts/sessions';
import {digest} from '../digest';
import type {ApiError} from '../http/errors';
import type {Services} from '../services';
import type {Delivery} from './delivery';
import {noteErasedQuery} from './notes';
import {withoutNoteText} from './writes';

/** As against the session or the moment, which say nothing about what was sent. */
export function isAboutContent({status}: ApiError): boolean {
  return status < 500 && status !== 401 && status !== 429;
}

export function asRefusal(
  error: ApiError,
  id: string | null,
  kept: boolean,
): ApiError {
  const body: RefusedReply = {id, status: 'refused', ...error.body, kept};
  return Object.assign(error, {body});
}

/** Keeps a copy for the supervisor where it can, and gives the refusal to throw. */
export async function refuse(
  services: Services,
  caller: Caller,
  delivery: Delivery,
  problem: ApiError,
): Promise<ApiError> {
  const kept = await keepCopy(services, caller, delivery, problem);
  services.log.warn(
    {userId: caller.id, itemId: delivery.id, reason: problem.body.code, kept},
    'an item was refused',
  );
  return asRefusal(problem, delivery.sentId, kept);
}

async function keepCopy(
  {db, limits, announce, now}: Services,
  {id: userId, companyId}: Caller,
  {id, sentId, text}: Delivery,
  {message}: ApiError,
): Promise<boolean> {
  // Past the limit the item is still refused, so that the queue behind it moves.
  const hasRoom = await limits.keptRefusalsPerUser.spend(userId).then(
    () => true,
    () => false,
  );
  if (text === null || !hasRoom) {
    return false;
  }
  await db
    .insertInto('reviews')
    .values({
      companyId,
      userId,
      // What has no UUID gets one from its looks, so that resending it adds no copy.
      itemId: id ?? digest(sentId ?? text).slice(0, 32),
      outcome: 'refused',
      message,
      content: sql`(select case when ${noteErasedQuery(userId, id)}
          then ${sql.raw(withoutNoteText('sent'))} else sent end
        from cast(${storableText(text)} as text) as sent)`,
      receivedAt: toInstant(now()),
    })
    .onConflict(conflict =>
      conflict.columns(['itemId', 'userId', 'outcome']).doUpdateSet(eb => ({
        message: eb.ref('excluded.message'),
        content: eb.ref('excluded.content'),
      })),
    )
    .execute();
  announce.reviewsChanged(companyId);
  return true;
}
