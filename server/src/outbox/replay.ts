import {
  dateIn,
  replayJourney,
  replayJourneys,
  tallyDays,
  type Flag,
  type Journey,
  type JourneyShare,
  type Step,
  type WorkRecord,
} from '@dayhaul/core';
import {sql} from 'kysely';
import {readDates, readHoursContext, readJourney} from '../journal/records';
import {askForReview, withdrawReview, type Arrival, type Write} from './plan';

/** What follows from putting a record in its place in the journey. */
export interface Placement {
  /** The journey's last step, which may be another record's. */
  last: Step;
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
  const writes =
    reflagged.length > 0
      ? [
          askForReview(
            arrival,
            worse.map(({id}) => id),
          ),
          withdrawReview(
            arrival,
            'flagged',
            cleared.map(({id}) => id),
          ),
        ]
      : [];

  const shares = await sharesAround(arrival, journey);
  const share = shares.find(({journeyId}) => journeyId === journey.journeyId);
  const others = shares.filter(other => other !== share);
  if (others.length > 0) {
    writes.push(saveShares(caller.id, others));
  }
  return {
    last: journey.steps[journey.steps.length - 1],
    flags: flagsById.get(record.id) ?? [],
    reflagged,
    share,
    writes,
  };
}

/** The hours of every journey on the dates that an ended journey covers, since they share a standard and may overlap. */
async function sharesAround(
  {services, caller}: Arrival,
  journey: Journey,
): Promise<JourneyShare[]> {
  if (journey.endedAt === null) {
    return [];
  }
  const context = await readHoursContext(services, caller.companyId);
  const {timezone} = context;
  const first = dateIn(timezone, journey.startedAt);
  const last = dateIn(timezone, journey.endedAt);
  const around = await readDates(services.db, caller.id, timezone, first, last);
  const others = replayJourneys(
    around
      .map(({item}) => item)
      .filter(({payload}) => payload.journeyId !== journey.journeyId),
  );
  return [...tallyDays([journey, ...others], context)]
    .filter(([date]) => date >= first && date <= last)
    .flatMap(([, tally]) => tally.shares);
}

function saveShares(driverId: string, shares: JourneyShare[]): Write {
  return sql`update journeys set worked_min = "workedMin", overtime_min = "overtimeMin"
    from json_to_recordset(${JSON.stringify(shares)})
      as share ("journeyId" uuid, "workedMin" integer, "overtimeMin" integer)
    where id = "journeyId" and driver_id = ${driverId}`;
}
