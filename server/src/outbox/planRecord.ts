import {
  advance,
  boundVehicle,
  NO_HOURS,
  withoutNote,
  type Bind,
  type Flag,
  type WorkRecord,
} from '@dayhaul/core';
import type {Facts, StoredJourney} from './facts';
import {planNoteDeletion} from './notes';
import type {Arrival, Plan} from './plan';
import {saveJourney, saveRecord} from './recordTables';
import {replayWith, type Placement} from './replay';
import {write, type Write} from './writes';

/** What a driver did has already happened, so a record is flagged but never refused. */
export async function planRecord(
  arrival: Arrival,
  sent: WorkRecord,
): Promise<Plan> {
  const {facts} = arrival;
  const record =
    sent.kind === 'event' && facts.noteErased ? withoutNote(sent) : sent;
  const deletion = await planNoteDeletion(arrival, record);
  const placement = needsReplay(facts.journey, record)
    ? await replayWith(arrival, record)
    : append(facts.journey, record);
  const {progress, record: last} = placement.last;

  // The replay hands back this very bind when it is the one that counts.
  const bind = record.kind === 'event' ? record.payload.bind : undefined;
  const binding =
    bind && bind === progress.bind ? judgeBind(bind, facts) : null;
  const overlaps = Boolean(facts.overlapsAnother || facts.followsOpenDay);
  const {workedMin, overtimeMin} = placement.share ?? facts.journey ?? NO_HOURS;
  const journey: StoredJourney = {
    progress,
    workedMin,
    overtimeMin,
    vehicleId: (binding ?? facts.journey)?.vehicleId ?? null,
    overlapping: overlaps || Boolean(facts.journey?.overlapping),
    installId: last.installId,
    seq: last.seq,
  };

  const flags: (Flag | false | undefined)[] = [
    binding?.flag,
    deletion.flag,
    facts.referenceInUse === false && 'unknown_reference',
    // Once for a journey is enough to make the supervisor look.
    overlaps && !facts.journey?.overlapping && 'overlap',
    correctsOdometer(record, facts) && 'odometer',
  ];
  return {
    item: record,
    arrivalFlags: flags.filter(flag => typeof flag === 'string'),
    replayFlags: placement.flags,
    writes: [
      saveJourney(arrival, journey),
      ...saveRecord(arrival, record, journey),
      ...placement.writes,
      ...deletion.writes,
      ...reviseLedger(arrival, placement.reflagged, deletion.erased),
    ],
    afterCommit: announce => {
      if (placement.reflagged.length > 0 || deletion.writes.length > 0) {
        announce.reviewsChanged(arrival.caller.companyId);
      }
    },
  };
}

/** A record that follows the journey's last costs one step. The day's end needs the whole day, for its hours. */
function needsReplay(journey: Facts['journey'], record: WorkRecord): boolean {
  if (!journey) {
    return false;
  }
  return (
    record.installId !== journey.installId ||
    record.seq <= journey.seq ||
    (record.kind === 'event' &&
      record.payload.type === 'end_day' &&
      journey.progress.endedAt === null)
  );
}

function append(journey: Facts['journey'], record: WorkRecord): Placement {
  const last = advance(journey?.progress ?? null, record);
  return {last, flags: last.flags, reflagged: [], writes: []};
}

function judgeBind(
  bind: Bind,
  {vehicles}: Facts,
): {vehicleId: string | null; flag?: Flag} {
  const vehicle = boundVehicle(bind, vehicles ?? []);
  if (vehicle) {
    return {
      vehicleId: vehicle.id,
      flag: vehicle.deleted ? 'unknown_reference' : undefined,
    };
  }
  return {
    vehicleId: null,
    flag: bind.method === 'qr' ? 'unknown_reference' : 'unverified_plate',
  };
}

function correctsOdometer(record: WorkRecord, {odometer}: Facts): boolean {
  return (
    record.kind === 'event' &&
    typeof odometer === 'number' &&
    record.payload.trip?.startOdometer !== odometer
  );
}

/** New flags and an erased note share one step, since they can meet in one row. */
function reviseLedger(
  {caller}: Arrival,
  reflagged: Placement['reflagged'],
  erased: WorkRecord | undefined,
): Write[] {
  const flagsById = new Map(reflagged.map(({id, flags}) => [id, flags]));
  const ids = new Set([...flagsById.keys(), ...(erased ? [erased.id] : [])]);
  return [...ids].map(id =>
    write('ledgerRevision', {
      user_id: caller.id,
      id,
      item: id === erased?.id ? erased : null,
      replay_flags: flagsById.get(id),
    }),
  );
}
