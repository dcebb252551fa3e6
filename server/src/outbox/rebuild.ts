import {replayJourney, type Progress, type ReplayStep} from '@dayhaul/core';
import type {Queries} from '../database/open';
import {allFlags, readJourney, type StoredRecord} from '../journal/records';
import {
  redateReviews,
  requestReviews,
  withdrawReviews,
} from '../reviews/flagged';
import {takeTurn, type Turn} from './arrival';
import {saveHours} from './hours';
import {saveJourney} from './journeys';
import {kindOf} from './kinds';
import {findingsOf} from './stepFindings';

const DERIVED_TABLES = [
  'journeys',
  'journeyEvents',
  'trips',
  'visits',
  'checklistResponses',
] as const;

/**
 * Rebuilds the drivers whom a migration has listed in `pending_rebuilds`. It runs
 * after the last migration, so today's rules never meet an older release's tables.
 * Each driver is a transaction, and a start that is cut short goes on where it stopped.
 */
export async function rebuildPending(db: Queries, now: number): Promise<void> {
  const drivers = await db
    .selectFrom('pendingRebuilds')
    .innerJoin('users', 'id', 'userId')
    .select(['userId', 'companyId'])
    .execute();
  for (const driver of drivers) {
    await db.transaction().execute(async tx => {
      const turn = {tx, ...driver, now, afterCommit: () => {}};
      await takeTurn(turn);
      // An instance that starts beside this one may have been first.
      const {numDeletedRows} = await tx
        .deleteFrom('pendingRebuilds')
        .where('userId', '=', driver.userId)
        .executeTakeFirstOrThrow();
      if (numDeletedRows > 0) {
        await rebuildDriver(turn);
      }
    });
  }
}

/** Makes all of a driver's derived rows anew, from the ledger alone. */
async function rebuildDriver(turn: Turn): Promise<void> {
  const {tx, userId} = turn;
  for (const table of DERIVED_TABLES) {
    await tx.deleteFrom(table).where('driverId', '=', userId).execute();
  }
  const journeys = await tx
    .selectFrom('ledger')
    .select('journeyId')
    .where('userId', '=', userId)
    .where('journeyId', 'is not', null)
    .groupBy('journeyId')
    .orderBy(({fn}) => fn.max('position'))
    .$narrowType<{journeyId: string}>()
    .execute();
  for (const {journeyId} of journeys) {
    await saveHours(turn, await rebuildJourney(turn, journeyId));
  }
}

/** Replays a journey from the ledger, and makes its rows, flags and reviews say the same. */
export async function rebuildJourney(
  turn: Turn,
  journeyId: string,
): Promise<Progress> {
  const {tx, userId} = turn;
  const entries = await readJourney(tx, userId, journeyId);
  const journey = replayJourney(entries.map(({item}) => item));
  const {steps} = journey;

  // The replay hands back the very bind that counts.
  const start = entries.find(
    ({item}) => item.kind === 'event' && item.payload.bind === journey.bind,
  );
  await saveJourney(turn, steps[steps.length - 1], {
    vehicleId: start?.vehicleId ?? null,
    overlapping: entries.some(entry => entry.arrivalFlags.includes('overlap')),
  });

  // These join two records each, so they depend on the order. Other rows stay as they are.
  for (const table of ['trips', 'visits'] as const) {
    await tx
      .deleteFrom(table)
      .where('driverId', '=', userId)
      .where('journeyId', '=', journeyId)
      .execute();
  }
  for (const {record, undone} of steps) {
    await kindOf(record)[undone ? 'undo' : 'derive']?.(turn, record);
  }

  await saveFlags(turn, steps, entries);
  return journey;
}

async function saveFlags(
  turn: Turn,
  steps: ReplayStep[],
  entries: StoredRecord[],
): Promise<void> {
  const {tx, userId} = turn;
  const entryOf = new Map(entries.map(entry => [entry.item.id, entry]));
  for (const [index, step] of steps.entries()) {
    const {record, flags: replayFlags} = step;
    const entry = entryOf.get(record.id);
    if (!entry || replayFlags.join() === entry.replayFlags.join()) {
      continue;
    }
    await tx
      .updateTable('ledger')
      .set({replayFlags})
      .where(eb => eb.and({userId, id: record.id}))
      .execute();
    const standing = allFlags({...entry, replayFlags});
    const cleared = entry.replayFlags.filter(flag => !standing.includes(flag));
    await withdrawReviews(turn, record.id, cleared);
    await requestReviews(
      turn,
      record,
      findingsOf(step, steps[index - 1]?.progress),
    );
  }
  const flagged = entries.filter(entry => allFlags(entry).length > 0);
  await redateReviews(
    turn,
    flagged.map(({item}) => item),
  );
}
