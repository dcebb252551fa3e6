import {
  advance,
  extendProgress,
  toInstant,
  type ReplayStep,
  type WorkRecord,
} from '@dayhaul/core';
import type {Selectable} from 'kysely';
import type {Tables} from '../database/tables';
import type {Turn} from './arrival';

const STANDING = ['progress', 'vehicleId', 'overlapping', 'reachedAt'] as const;

/** Where a journey stands after its last record in the order made. */
export type StoredJourney = Pick<
  Selectable<Tables['journeys']>,
  (typeof STANDING)[number]
>;

export function findJourney(
  {tx, userId}: Turn,
  journeyId: string,
): Promise<StoredJourney | undefined> {
  return tx
    .selectFrom('journeys')
    .select(STANDING)
    .where('id', '=', journeyId)
    .where('driverId', '=', userId)
    .executeTakeFirst();
}

/**
 * An ordinary record is one step, however long the day. Null for any other,
 * and once the day has ended: then the whole journey is replayed.
 */
export function nextStep(
  journey: StoredJourney | undefined,
  record: WorkRecord,
): ReplayStep | null {
  const step = extendProgress(journey?.progress ?? null, record);
  return step?.progress.endedAt === null ? step : null;
}

/** The record's time in its journey, which is not its stamp if the clock was changed. */
export function timeOf(record: WorkRecord, journey?: StoredJourney): number {
  return advance(journey?.progress ?? null, record).at;
}

export async function saveJourney(
  {tx, userId}: Turn,
  {progress}: ReplayStep,
  {vehicleId, overlapping}: Pick<StoredJourney, 'vehicleId' | 'overlapping'>,
): Promise<void> {
  const {bind, endedAt} = progress;
  const manual = bind?.method === 'manual' ? bind : null;
  const row = {
    vehicleId,
    manualPlate: manual?.plate ?? null,
    bindMethod: bind?.method ?? null,
    bindReason: manual?.reason ?? null,
    unverified: vehicleId === null,
    state: progress.state,
    startedAt: toInstant(progress.startedAt),
    reachedAt: toInstant(endedAt ?? progress.since),
    endedAt: endedAt === null ? null : toInstant(endedAt),
    overlapping,
    progress: JSON.stringify(progress),
  };
  await tx
    .insertInto('journeys')
    .values({driverId: userId, id: progress.journeyId, ...row})
    .onConflict(conflict =>
      conflict.columns(['id', 'driverId']).doUpdateSet(row),
    )
    .execute();
}
