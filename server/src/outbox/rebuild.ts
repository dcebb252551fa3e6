import {replayJourney, type Journey} from '@dayhaul/core';
import type {Queries} from '../database/open';
import {allFlags, readJourney} from '../journal/records';
import {redateReviews} from '../reviews/flagged';
import {commitInTurn, type Turn} from './arrival';
import {saveHours} from './hours';
import {saveFlags, saveJourney} from './journeys';
import {kindOf} from './kinds';

/**
 * Rebuilds the drivers whom a migration has listed in `pending_rebuilds`. It runs
 * after the last migration, so today's rules never meet an older release's tables.
 * Each driver is a transaction, and a start that is cut short goes on where it stopped.
 */
export async function rebuildPending(db: Queries): Promise<void> {
  const drivers = await db
    .selectFrom('pendingRebuilds')
    .innerJoin('users', 'id', 'userId')
    .select(['userId', 'companyId'])
    .execute();
  for (const driver of drivers) {
    await commitInTurn({db, now: Date.now}, driver, async turn => {
      // An instance that starts beside this one may have been first.
      const pending = await turn.tx
        .deleteFrom('pendingRebuilds')
        .where('userId', '=', driver.userId)
        .returning('userId')
        .executeTakeFirst();
      if (pending) {
        await rebuildDriver(turn);
      }
    });
  }
}

/** Makes all of a driver's derived rows anew, from the ledger alone. */
async function rebuildDriver(turn: Turn): Promise<void> {
  const {tx, userId} = turn;
  for (const table of ['journeys', 'trips', 'visits'] as const) {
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
    const journey = await replayFromLedger(turn, journeyId);
    await deriveAgain(turn, journey);
    await saveHours(turn, journey);
  }
}

/** Makes a journey's row, flags and reviews say what all its records do. */
export async function replayFromLedger(
  turn: Turn,
  journeyId: string,
): Promise<Journey> {
  const entries = await readJourney(turn.tx, turn.userId, journeyId);
  const journey = replayJourney(entries.map(({item}) => item));
  const {steps} = journey;

  // The replay hands back the very bind that counts.
  const start = entries.find(
    ({item}) => item.kind === 'event' && item.payload.bind === journey.bind,
  );
  await saveJourney(turn, steps[steps.length - 1].progress, {
    vehicleId: start?.vehicleId ?? null,
    overlapping: entries.some(entry => entry.arrivalFlags.includes('overlap')),
  });

  const byId = Object.fromEntries(entries.map(entry => [entry.item.id, entry]));
  for (const step of steps) {
    await saveFlags(turn, byId[step.record.id], step);
  }
  const flagged = entries.filter(entry => allFlags(entry).length > 0);
  await redateReviews(
    turn,
    flagged.map(({item}) => item),
  );
  return journey;
}

export async function deriveAgain(
  turn: Turn,
  {journeyId, steps}: Journey,
): Promise<void> {
  // These join two records each, so they depend on the order.
  for (const table of ['trips', 'visits'] as const) {
    await turn.tx
      .deleteFrom(table)
      .where(eb => eb.and({driverId: turn.userId, journeyId}))
      .execute();
  }
  for (const {record, undone} of steps) {
    await kindOf(record)[undone ? 'undo' : 'derive']?.(turn, record);
  }
}
