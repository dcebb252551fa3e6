import {HOUR_MS} from '../calendar';
import type {Flag, ItemOf, WorkRecord} from '../wire/items';
import type {Bind} from '../wire/payloads';
import {isAllowed, stateAfter, type WorkState} from './states';

/** A clock that comes back this far, to a time within the day, had been wrong. */
const CLOCK_LEAP_MS = 12 * HOUR_MS;

export interface OpenTrip {
  id: string;
  startedAt: number;
  startOdometer: number;
}

export interface OpenVisit {
  visitId: string;
  siteId: string;
  arrivedAt: number;
}

/**
 * Where a journey stands after some of its records. It is small plain JSON,
 * so judging one more record costs the same however long the day has been.
 */
export interface Progress {
  journeyId: string;
  state: WorkState;
  /** When the state began. It moves back only to undo a leap of the clock. */
  since: number;
  /** The phone's own time on the last event or trip end; null before the first. */
  lastStampAt: number | null;
  /** The time of `start_day`, or of the first record while that one is missing. */
  startedAt: number;
  endedAt: number | null;
  /** Null while `start_day` is missing. */
  bind: Bind | null;
  openTrip: OpenTrip | null;
  openVisits: OpenVisit[];
}

export interface ReplayStep {
  record: WorkRecord;
  /** The journey after this record. */
  progress: Progress;
  flags: Flag[];
}

/**
 * Applies the journey's next record. What the driver did has already happened,
 * so a record that does not fit is flagged and followed as far as it can be.
 */
export function advance(
  before: Progress | null,
  record: WorkRecord,
): ReplayStep {
  const step: ReplayStep = {
    record,
    progress: {...(before ?? blankProgress(record))},
    flags: [],
  };
  if (record.kind === 'event') {
    applyEvent(step, record);
  } else if (record.kind === 'trip_end') {
    applyTripEnd(step, record);
  } else if (record.kind === 'visit') {
    applyVisit(step, record);
  }
  flagIf(step, 'unknown_reference', step.progress.bind === null);
  return step;
}

function blankProgress({payload}: WorkRecord): Progress {
  const at = Date.parse(payload.at);
  return {
    journeyId: payload.journeyId,
    state: 'off',
    since: at,
    lastStampAt: null,
    startedAt: at,
    endedAt: null,
    bind: null,
    openTrip: null,
    openVisits: [],
  };
}

function applyEvent(step: ReplayStep, {payload}: ItemOf<'event'>): void {
  const {progress} = step;
  const {type} = payload;
  if (type === 'note_deleted') {
    return;
  }
  if (progress.endedAt !== null || (type === 'start_day' && progress.bind)) {
    step.flags.push('out_of_sequence');
    return;
  }
  flagIf(
    step,
    'out_of_sequence',
    !isAllowed(progress.state, type) ||
      (type === 'end_day' && progress.openTrip !== null),
  );
  progress.since = readStamp(step, payload);
  progress.state = stateAfter(type);

  if (type === 'start_day') {
    progress.bind = payload.bind ?? null;
  } else if (
    type === 'driving' &&
    payload.trip &&
    payload.trip.id !== progress.openTrip?.id
  ) {
    flagIf(step, 'out_of_sequence', progress.openTrip !== null);
    progress.openTrip = {...payload.trip, startedAt: progress.since};
  } else if (type === 'end_day') {
    flagIf(step, 'late_end', payload.lateEnd === true);
    progress.endedAt = payload.lateEnd
      ? Math.max(progress.startedAt, Date.parse(payload.at))
      : progress.since;
  }
}

function applyTripEnd(step: ReplayStep, {payload}: ItemOf<'trip_end'>): void {
  const {progress} = step;
  const trip =
    progress.openTrip?.id === payload.tripId ? progress.openTrip : null;
  const start = payload.startOdometer ?? trip?.startOdometer ?? 0;
  const corrected = trip !== null && start !== trip.startOdometer;
  flagIf(step, 'unknown_reference', trip === null);
  flagIf(step, 'out_of_sequence', progress.endedAt !== null);
  flagIf(step, 'odometer', corrected || payload.endOdometer < start);

  const at = readStamp(step, payload);
  if (trip) {
    progress.openTrip = null;
  }
  if (progress.state === 'driving' && progress.openTrip === null) {
    progress.state = 'working';
    progress.since = at;
  }
}

function applyVisit(step: ReplayStep, {payload}: ItemOf<'visit'>): void {
  const {progress} = step;
  const {visitId, siteId} = payload;
  const others = progress.openVisits.filter(visit => visit.visitId !== visitId);
  if (payload.step === 'arrived') {
    others.push({visitId, siteId, arrivedAt: Date.parse(payload.at)});
  } else {
    flagIf(
      step,
      'unknown_reference',
      others.length === progress.openVisits.length,
    );
  }
  progress.openVisits = others;
}

/** Notes a record's time, and gives the time at which it takes effect. */
function readStamp(
  step: ReplayStep,
  stamp: {at: string; lateEnd?: boolean},
): number {
  const {progress} = step;
  const at = Date.parse(stamp.at);
  if (progress.lastStampAt === null) {
    progress.startedAt = at;
    progress.since = at;
  } else if (!stamp.lateEnd) {
    flagIf(step, 'clock_moved_back', at < progress.lastStampAt);
    const withinJourney = progress.endedAt === null && at >= progress.startedAt;
    if (withinJourney && progress.since - at > CLOCK_LEAP_MS) {
      progress.since = at;
    }
  }
  progress.lastStampAt = at;
  return Math.max(at, progress.since);
}

function flagIf(step: ReplayStep, flag: Flag, applies: boolean): void {
  if (applies && !step.flags.includes(flag)) {
    step.flags.push(flag);
  }
}
