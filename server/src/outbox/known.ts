import type {Progress} from '@dayhaul/core';
import {sql, type SqlBool} from 'kysely';
import {compileOnce} from '../database/compileOnce';

/** What the server knows of an item before it stores it. */
export interface Known {
  isStored: SqlBool;
  hasPredecessor: SqlBool;
  wasRefused: SqlBool;
  /** The deletion came ahead of its event, as it does when the event was refused at first. */
  isNoteErased: SqlBool;
  /** Where its journey stands. These three are null before a journey's first record. */
  progress: Progress | null;
  vehicleId: string | null;
  overlapping: boolean | null;
  /** Another journey reaches past this one's start. It spares each event a query, for the fleet suite's time. */
  hasLaterWork: SqlBool;
}

type Ids = Record<'userId' | 'id' | 'after' | 'journeyId', string | null>;

export const selectKnown = compileOnce<Ids, Known>((db, ids) => {
  const {userId, id, after, journeyId} = ids;
  const ledger = db.selectFrom('ledger').where('userId', '=', userId);
  const refusal = db
    .selectFrom('reviews')
    .where('userId', '=', userId)
    .where('itemId', '=', id)
    .where('outcome', '=', 'refused');
  const deletion = db
    .selectFrom('journeyEvents')
    .where('driverId', '=', userId)
    .where('erasesNoteOf', '=', id);
  const laterWork = db
    .selectFrom('journeys')
    .where('driverId', '=', userId)
    .where('id', '<>', journeyId)
    .whereRef('reachedAt', '>', sql`own.started_at`)
    // Each of these two has an index, so older history is never read.
    .where(
      sql<boolean>`(spans_days or started_at > own.started_at - interval '24 hours')`,
    );
  return db
    .selectFrom('users')
    .leftJoin('journeys as own', join =>
      join.on('driverId', '=', userId).on('own.id', '=', journeyId),
    )
    .select(({exists}) => [
      exists(ledger.where('id', '=', id)).as('isStored'),
      exists(ledger.where('id', '=', after)).as('hasPredecessor'),
      exists(refusal).as('wasRefused'),
      exists(deletion).as('isNoteErased'),
      exists(laterWork).as('hasLaterWork'),
    ])
    .select(['progress', 'vehicleId', 'overlapping'])
    .where('users.id', '=', userId);
});
