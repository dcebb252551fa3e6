import {toInstant, type Progress, type ReplayStep} from '@dayhaul/core';
import {compileOnce} from '../database/compileOnce';
import type {NewRow} from '../database/tables';
import {allFlags, type Flags} from '../journal/records';
import {requestReviews, withdrawReview} from '../reviews/flagged';
import type {Turn} from './arrival';

export async function saveJourney(
  {tx, userId}: Turn,
  progress: Progress,
  {vehicleId, overlapping}: {vehicleId: string | null; overlapping: boolean},
): Promise<void> {
  const {bind, endedAt} = progress;
  const manual = bind?.method === 'manual' ? bind : null;
  await upsertJourney(tx, {
    driverId: userId,
    id: progress.journeyId,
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
  });
}

const upsertJourney = compileOnce((db, row: NewRow<'journeys'>) =>
  db
    .insertInto('journeys')
    .values(row)
    .onConflict(conflict =>
      conflict.columns(['id', 'driverId']).doUpdateSet(row),
    ),
);

/** Gives a stored record the flags and the reviews that its step of the replay has. */
export async function saveFlags(
  turn: Turn,
  stored: Flags,
  {record, flags: replayFlags, amounts}: ReplayStep,
): Promise<void> {
  if (replayFlags.join() === stored.replayFlags.join()) {
    return;
  }
  await turn.tx
    .updateTable('ledger')
    .set({replayFlags})
    .where(eb => eb.and({userId: turn.userId, id: record.id}))
    .execute();
  const standing = allFlags({...stored, replayFlags});
  const cleared = stored.replayFlags.filter(flag => !standing.includes(flag));
  for (const cause of cleared) {
    await withdrawReview(turn, record.id, {cause});
  }
  const findings = replayFlags.map(flag => ({flag, amount: amounts?.[flag]}));
  await requestReviews(turn, record, findings);
}
