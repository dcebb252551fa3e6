import {toInstant, type MarkRead, type ReadReceipt} from '@dayhaul/core';
import type {Caller} from '../accounts/sessions';
import type {Queries} from '../database/open';
import {driverInReach} from '../http/access';
import type {Services} from '../services';

/** Supervisors read as one: what one has read, the company has. */
export const SIDES = {
  driver: {readBy: 'driver', unread: 'unreadByDriver', senderIsDriver: '<>'},
  supervisor: {
    readBy: 'company',
    unread: 'unreadByCompany',
    senderIsDriver: '=',
  },
} as const;

export async function markRead(
  {db, announce, now}: Services,
  caller: Caller,
  mark: MarkRead,
): Promise<ReadReceipt> {
  const driverId = await driverInReach(db, caller, mark.driverId);
  const side = SIDES[caller.role];
  const readAt = toInstant(now());

  const {marked, ...outcome} = await db.transaction().execute(async tx => {
    const thread = await tx
      .selectFrom('threads')
      .selectAll()
      .where('driverId', '=', driverId)
      .forUpdate()
      .executeTakeFirst();
    const position = (await namesLostMessage(tx, mark))
      ? 0
      : Math.min(mark.position, thread?.lastPosition ?? 0);
    const newlyRead = await tx
      .updateTable('messages')
      .set({readAt})
      .where('driverId', '=', driverId)
      .where('senderId', side.senderIsDriver, driverId)
      .where('position', '<=', position)
      .where('readAt', 'is', null)
      .returning('position')
      .execute();
    const unread = (thread?.[side.unread] ?? 0) - newlyRead.length;
    if (newlyRead.length > 0) {
      await tx
        .updateTable('threads')
        .set(side.unread, unread)
        .where('driverId', '=', driverId)
        .execute();
    }
    return {marked: newlyRead.length > 0, position, unread};
  });

  const receipt = {driverId, readBy: side.readBy, readAt, ...outcome};
  if (marked) {
    announce.messagesRead(caller.companyId, receipt);
  }
  return receipt;
}

async function namesLostMessage(
  db: Queries,
  {driverId, position, receivedAt}: MarkRead,
): Promise<boolean> {
  if (!receivedAt) {
    return false;
  }
  const message = await db
    .selectFrom('messages')
    .select('receivedAt')
    .where(eb => eb.and({driverId, position}))
    .executeTakeFirst();
  return !message || Date.parse(message.receivedAt) !== Date.parse(receivedAt);
}
