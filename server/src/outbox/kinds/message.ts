import {toInstant, type ItemOf} from '@dayhaul/core';
import {accountInactive, forbidden} from '../../http/errors';
import {reviewAdjustments} from '../../reviews/adjustments';
import {takeTurn, type Arrival} from '../arrival';
import type {Kind} from './kind';

export const message: Kind<ItemOf<'message'>> = {
  async receive(arrival, {id, createdAt, payload}) {
    const {tx, caller, companyId, now, refill, afterCommit} = arrival;
    const writtenWhileActive =
      Date.parse(createdAt) < Date.parse(caller.deactivatedAt ?? '');
    if (!caller.active && !(refill && writtenWhileActive)) {
      return {refusal: accountInactive()};
    }
    if (!(await mayWriteTo(arrival, payload.driverId))) {
      return {refusal: forbidden('You cannot write in this chat.')};
    }

    const adjustment = caller.role === 'supervisor' ? payload.adjustment : null;
    const driversTurn = {...arrival, userId: payload.driverId};
    if (adjustment) {
      // Or it and a record that arrive together would miss each other. Before the thread's lock, as for the driver.
      await takeTurn(tx, driversTurn);
    }
    const stored = {
      id,
      position: await extendThread(arrival, payload.driverId),
      driverId: payload.driverId,
      senderId: caller.id,
      body: payload.body,
      photoId: payload.photoId ?? null,
      adjustment: adjustment ?? null,
      sentAt: createdAt,
      receivedAt: toInstant(now),
      readAt: null,
    };
    await tx
      .insertInto('messages')
      .values({...stored, companyId, adjustedDate: adjustment?.date})
      .execute();
    if (adjustment) {
      await reviewAdjustments(driversTurn, [adjustment.date]);
    }
    afterCommit(announce =>
      announce.messageStored(companyId, {
        ...stored,
        senderName: caller.fullName,
      }),
    );
    return {};
  },
};

/** A driver writes in their own thread, and a supervisor in any driver's of the company. */
async function mayWriteTo(
  {tx, caller}: Arrival,
  driverId: string,
): Promise<boolean> {
  if (caller.role === 'driver') {
    return driverId === caller.id;
  }
  const driver = await tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', driverId)
    .where('role', '=', 'driver')
    .where('companyId', '=', caller.companyId)
    .executeTakeFirst();
  return driver !== undefined;
}

/** Gives the thread's next position. Its row stays locked until the commit, so positions have no gaps. */
async function extendThread(
  {tx, userId}: Arrival,
  driverId: string,
): Promise<number> {
  const unread = driverId === userId ? 'unreadByCompany' : 'unreadByDriver';
  const {lastPosition} = await tx
    .insertInto('threads')
    .values({
      driverId,
      lastPosition: 1,
      unreadByDriver: 0,
      unreadByCompany: 0,
      [unread]: 1,
    })
    .onConflict(conflict =>
      conflict.column('driverId').doUpdateSet(eb => ({
        lastPosition: eb('threads.lastPosition', '+', 1),
        [unread]: eb(`threads.${unread}`, '+', 1),
      })),
    )
    .returning('lastPosition')
    .executeTakeFirstOrThrow();
  return lastPosition;
}
