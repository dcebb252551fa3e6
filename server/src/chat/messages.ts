import {
  hasAdjustment,
  type AdjustingMessage,
  type Message,
} from '@dayhaul/core';
import type {SelectQueryBuilder} from 'kysely';
import type {Queries} from '../database/open';
import type {Tables} from '../database/tables';

export function messagesOf(
  db: Queries,
  driverId: string,
): SelectQueryBuilder<Tables, 'messages' | 'users', Message> {
  return db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'senderId')
    .select([
      'messages.id',
      'position',
      'driverId',
      'senderId',
      'fullName as senderName',
      'body',
      'photoId',
      'adjustment',
      'sentAt',
      'receivedAt',
      'readAt',
    ])
    .where('driverId', '=', driverId);
}

/** In the order written, which a refill after a restore does not change. */
export async function readAdjustments(
  db: Queries,
  driverId: string,
  dates: string[],
): Promise<AdjustingMessage[]> {
  const messages = await messagesOf(db, driverId)
    .where(eb => eb('adjustedDate', '=', eb.fn.any(eb.val(dates))))
    .orderBy('sentAt')
    .orderBy('position')
    .execute();
  return messages.filter(hasAdjustment);
}
