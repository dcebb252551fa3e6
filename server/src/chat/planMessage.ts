import type {ItemOf, Message} from '@dayhaul/core';
import {accountInactive, forbidden} from '../http/errors';
import type {Arrival, Plan} from '../outbox/plan';
import {write} from '../outbox/writes';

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
      // If another sender has taken the position, nothing is written and the item is planned again.
      write('message', {
        sender_id: caller.id,
        id,
        company_id: caller.companyId,
        driver_id: driverId,
        position,
        body,
        photo_id: photoId,
        sent_at: createdAt,
        received_at: receivedAt,
      }),
      write('thread', {
        driver_id: driverId,
        last_position: position,
        unread_by_driver: Number(!fromDriver),
        unread_by_company: Number(fromDriver),
      }),
    ],
    afterCommit: announce => announce.messageStored(caller.companyId, message),
  };
}
