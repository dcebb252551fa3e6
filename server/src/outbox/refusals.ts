import {storableText, toInstant, type RefusedReply} from '@dayhaul/core';
import {digest} from '../digest';
import type {ApiError} from '../http/errors';
import type {Services} from '../services';
import type {Arrival} from './arrival';
import type {Delivery} from './delivery';
import {withoutNoteText} from './notes';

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

/** Keeps a copy for the supervisor where it can, and gives the refusal to answer with. */
export async function refuse(
  {limits, log}: Services,
  arrival: Arrival,
  {id, sentId, text}: Delivery,
  problem: ApiError,
): Promise<ApiError> {
  const {userId} = arrival;
  // Past the limit the item is still refused, so that the queue behind it moves.
  const hasRoom = await limits.keptRefusalsPerUser.spend(userId).then(
    () => true,
    () => false,
  );
  const kept = text !== null && hasRoom;
  if (kept) {
    // What has no UUID gets one from its looks, so that resending it adds no copy.
    const itemId = id ?? digest(sentId ?? text).slice(0, 32);
    await keepCopy(arrival, itemId, storableText(text), problem.message);
  }
  log.warn(
    {userId, itemId: id, reason: problem.body.code, kept},
    'an item was refused',
  );
  return asRefusal(problem, sentId, kept);
}

async function keepCopy(
  {tx, userId, companyId, now, afterCommit, isNoteErased}: Arrival,
  itemId: string,
  text: string,
  message: string,
): Promise<void> {
  const copy = {message, content: isNoteErased ? withoutNoteText(text) : text};
  await tx
    .insertInto('reviews')
    .values({
      companyId,
      userId,
      itemId,
      outcome: 'refused',
      receivedAt: toInstant(now),
      ...copy,
    })
    .onConflict(conflict =>
      conflict.columns(['itemId', 'userId', 'cause']).doUpdateSet(copy),
    )
    .execute();
  afterCommit(announce => announce.reviewsChanged(companyId, userId));
}
