import type {ItemOf, Message} from '@dayhaul/core';
import {sql} from 'kysely';
import {accountInactive, forbidden} from '../http/errors';
import type {Arrival, Plan} from '../outbox/plan';

export function planMessage(
  {caller, facts, receivedAt}: Arrival,
  {id, createdAt, payload}: ItemOf<'message'>,
): Partial<Plan> {
  const {driverId, body, photoId = null} = payload;
  const fromDriver = driverId === caller.id;
  if (!caller.active) {
    throw accountInactive();
  }
  if (!facts.nextInThread || (caller.role === 'driver' && !fromDriver)) {
    throw forbidden('You cannot write in this chat.');
  }
  const position = facts.nextInThread;
  const message: Message = {
    id,
    position,
    driverId,
    senderId: caller.id,
    senderName: caller.fullName,
    body,
    photoId,
    sentAt: createdAt,
    receivedAt,
    readAt: null,
  };
  return {
    writes: [
      // If another sender has taken the position, the whole statement fails and is planned again.
      sql`insert into messages (sender_id, id, company_id, driver_id, position,
          body, photo_id, sent_at, received_at)
        values (${caller.id}, ${id}, ${caller.companyId}, ${driverId}, ${position},
          ${body}, ${photoId}, ${createdAt}, ${receivedAt})`,
      sql`insert into threads as t (driver_id, last_position, unread_by_driver, unread_by_company)
        values (${driverId}, ${position}, ${Number(!fromDriver)}, ${Number(fromDriver)})
        on conflict (driver_id) do update set
          last_position = excluded.last_position,
          unread_by_driver = t.unread_by_driver + excluded.unread_by_driver,
          unread_by_company = t.unread_by_company + excluded.unread_by_company`,
    ],
    afterCommit: announce => announce.messageStored(caller.companyId, message),
  };
}
