import {
  dateIn,
  replayJourneys,
  tallyDates,
  type Journey,
  type JourneyShare,
  type Progress,
} from '@dayhaul/core';
import {readDates, readHoursContext} from '../journal/records';
import type {Finding, Turn} from './arrival';

/**
 * Stores the hours of an ended journey, and of all on its dates, since they share a standard and may overlap.
 * Hours may have been paid once a day has ended, so a change to those is a finding.
 */
export async function saveHours(
  turn: Turn,
  {journeyId, startedAt, endedAt}: Progress,
  before: Progress | null = null,
): Promise<Finding[]> {
  if (endedAt === null) {
    return [];
  }
  const hadEnded = typeof before?.endedAt === 'number';
  const shares = await sharesAround(turn, startedAt, endedAt);
  if (before?.endedAt && before.startedAt !== startedAt) {
    // The date that it has moved from no longer shares its standard with it.
    shares.push(
      ...(await sharesAround(turn, before.startedAt, before.endedAt)),
    );
  }
  const changes: number[] = [];
  for (const share of shares) {
    const change = await saveShare(turn, share);
    // The record that ends a day changes none of its own.
    if (change !== 0 && (share.journeyId !== journeyId || hadEnded)) {
      changes.push(change);
    }
  }
  return changes.length > 0
    ? [{flag: 'hours_changed', amount: changes.reduce((a, b) => a + b)}]
    : [];
}

async function sharesAround(
  {tx, userId, companyId, now}: Turn,
  startedAt: number,
  endedAt: number,
): Promise<JourneyShare[]> {
  const context = await readHoursContext(tx, companyId, now);
  const {timezone} = context;
  const own = dateIn(timezone, startedAt);
  const last = dateIn(timezone, endedAt);
  async function journeysFrom(date: string): Promise<Journey[]> {
    const stored = await readDates(tx, userId, timezone, date, last);
    return replayJourneys(stored.map(({item}) => item));
  }

  const near = await journeysFrom(own);
  // An earlier date's journey that runs into this one gives up the time that they share.
  const overrunning = near.find(
    other =>
      other.startedAt < startedAt &&
      other.endedAt !== null &&
      other.endedAt > startedAt,
  );
  const first = dateIn(timezone, overrunning?.startedAt ?? startedAt);
  const journeys = first === own ? near : await journeysFrom(first);
  return [...tallyDates(journeys, context)]
    .filter(([date]) => date >= first && date <= last)
    .flatMap(([, tally]) => tally.shares);
}

/** Gives the change in worked minutes. An open journey's are not final, so there it is none. */
async function saveShare(
  {tx, userId}: Turn,
  {journeyId, workedMin, overtimeMin}: JourneyShare,
): Promise<number> {
  const which = {id: journeyId, driverId: userId};
  const before = await tx
    .selectFrom('journeys')
    .select(['workedMin', 'endedAt'])
    .where(eb => eb.and(which))
    .executeTakeFirstOrThrow();
  await tx
    .updateTable('journeys')
    .set({workedMin, overtimeMin})
    .where(eb => eb.and(which))
    .execute();
  return before.endedAt === null ? 0 : workedMin - before.workedMin;
}
