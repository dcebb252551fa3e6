import {
  DAY_MS,
  idField,
  LIMITS,
  toInstant,
  type CheckReply,
} from '@dayhaul/core';
import {z} from 'zod';
import type {Caller} from '../accounts/sessions';
import type {Queries} from '../database/open';
import type {Turn} from '../outbox/arrival';

/** Longer than a phone keeps what it has sent. */
const AWAITED_MS = (LIMITS.historyDays + 10) * DAY_MS;

const anyId = idField.nullable().default(null).catch(null);

/** Lenient, since a refused item names photos too. */
const namingItem = z.object({
  id: idField,
  installId: idField,
  payload: z.object({
    journeyId: anyId,
    photoId: anyId,
    answers: z
      .array(
        z
          .object({kind: z.literal('photo'), value: idField})
          .nullable()
          .catch(null),
      )
      .default([])
      .catch([]),
  }),
});

/** Notes which photos an item names, so that a check can tell which have not come. */
export async function noteNamedPhotos(
  {tx, userId, now}: Turn,
  sent: unknown,
): Promise<void> {
  const item = namingItem.safeParse(sent).data;
  if (!item) {
    return;
  }
  const {journeyId, photoId, answers} = item.payload;
  const rows = [photoId, ...answers.map(answer => answer?.value)]
    .filter(id => typeof id === 'string')
    .slice(0, LIMITS.checklistItems)
    .map(id => ({
      ownerId: userId,
      photoId: id,
      recordId: item.id,
      journeyId,
      installId: item.installId,
      namedAt: toInstant(now),
    }));
  if (rows.length > 0) {
    await tx
      .insertInto('recordPhotos')
      .values(rows)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** A phone whose storage was emptied is a new install, and the only one that can tell what became of the old one's photos. */
export async function inheritPhotos(
  db: Queries,
  {id: userId, tokenHash}: Caller,
  installId: string,
): Promise<void> {
  const earlierInstalls = db
    .selectFrom(['phones as own', 'phones as same'])
    .select('same.installId')
    .where(eb => eb.and({'own.tokenHash': tokenHash, 'same.userId': userId}))
    .where('same.installId', '<>', installId)
    .where(eb =>
      eb('same.id', '=', eb.ref('own.id')).or(
        'same.deviceId',
        '=',
        eb.ref('own.deviceId'),
      ),
    );
  await db
    .updateTable('recordPhotos')
    .set({installId})
    .where(eb => eb.and({ownerId: userId, lost: false}))
    .where('installId', 'in', earlierInstalls)
    .execute();
}

export function findLackingPhotos(
  db: Queries,
  {userId, installId}: {userId: string; installId: string},
  now: number,
): Promise<CheckReply['lackingPhotos']> {
  return db
    .selectFrom('recordPhotos as named')
    .leftJoin('photos', join =>
      join
        .onRef('photos.id', '=', 'photoId')
        .onRef('photos.ownerId', '=', 'named.ownerId'),
    )
    .select(['photoId', 'recordId', 'journeyId'])
    .where(eb => eb.and({'named.ownerId': userId, installId, lost: false}))
    .where('namedAt', '>', toInstant(now - AWAITED_MS))
    .where('photos.id', 'is', null)
    .execute();
}
