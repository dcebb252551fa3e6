import {
  dateIn,
  replayJourney,
  replayJourneys,
  tallyDates,
  type Flag,
  type Journey,
  type JourneyShare,
  type ReplayStep,
  type WorkRecord,
} from '@dayhaul/core';
import {readDates, readHoursContext, readJourney} from '../journal/records';
import {askForReview, withdrawReview, type Arrival} from './plan';
import {write, type Write} from './writes';

/** What follows from putting a record in its place in the journey. */
export interface Placement {
  /** The journey's last step, which may be another record's. */
  last: ReplayStep;
  flags: Flag[];
  /** Stored records whose flags the newcomer changes. */
  reflagged: {id: string; flags: Flag[]}[];
  /** The journey's hours, once it has ended. */
  share?: JourneyShare;
  writes: Write[];
}

/** Replays the whole journey with one more record, so that a late one makes the day whole again. */
export async function replayWith(
  arrival: Arrival,
  record: WorkRecord,
): Promise<Placement> {
  const {services, caller} = arrival;
  const stored = await readJourney(
    services.db,
    caller.id,
    record.payload.journeyId,
  );
  const journey = replayJourney([record, ...stored.map(({item}) => item)]);
  const flagsById = new Map(
    journey.steps.map(step => [step.record.id, step.flags]),
  );

  const reflagged = stored
    .map(row => ({
      ...row,
      id: row.item.id,
      flags: flagsById.get(row.item.id) ?? [],
    }))
    .filter(({flags, replayFlags}) => flags.join() !== replayFlags.join());
  const worse = reflagged.filter(({flags, replayFlags}) =>
    flags.some(flag => !replayFlags.includes(flag)),
  );
  const cleared = reflagged.filter(
    ({flags, arrivalFlags}) => flags.length + arrivalFlags.length === 0,
  );
  const shares = await sharesAround(arrival, journey);
  const share = shares.find(({journeyId}) => journeyId === journey.journeyId);
  const others = shares.filter(other => other !== share);
  return {
    last: journey.steps[journey.steps.length - 1],
    flags: flagsById.get(record.id) ?? [],
    reflagged,
    share,
    writes: [
      ...worse.map(({id}) => askForReview(arrival, id)),
      ...cleared.map(({id}) => withdrawReview(arrival, 'flagged', id)),
      ...others.map(other => saveShare(caller.id, other)),
    ],
  };
}

/** The hours of every journey on the dates that an ended journey bears on, since they share a standard and may overlap. */
async function sharesAround(
  {services, caller}: Arrival,
  journey: Journey,
): Promise<JourneyShare[]> {
  if (journey.endedAt === null) {
    return [];
  }
  const context = await readHoursContext(services, caller.companyId);
  const {timezone} = context;
  const own = dateIn(timezone, journey.startedAt);
  const last = dateIn(timezone, journey.endedAt);
  async function othersFrom(date: string): Promise<Journey[]> {
    const stored = await readDates(
      services.db,
      caller.id,
      timezone,
      date,
      last,
    );
    return replayJourneys(
      stored
        .map(({item}) => item)
        .filter(({payload}) => payload.journeyId !== journey.journeyId),
    );
  }

  const near = await othersFrom(own);
  // An earlier date's journey that runs into this one gives up the time that they share.
  const overrunning = near.find(
    ({startedAt, endedAt}) =>
      startedAt < journey.startedAt &&
      endedAt !== null &&
      endedAt > journey.startedAt,
  );
  const first = dateIn(timezone, (overrunning ?? journey).startedAt);
  const others = first === own ? near : await othersFrom(first);
  return [...tallyDates([journey, ...others], context)]
    .filter(([date]) => date >= first && date <= last)
    .flatMap(([, tally]) => tally.shares);
}

function saveShare(driverId: string, share: JourneyShare): Write {
  return write('hours', {
    driver_id: driverId,
    id: share.journeyId,
    worked_min: share.workedMin,
    overtime_min: share.overtimeMin,
  });
}
