import {HOUR_MS, toMinutes} from '../calendar';
import type {Flag, ItemOf, WorkRecord} from '../wire/items';
import type {Bind} from '../wire/payloads';
import {
  CLOCK_TOLERANCE_MS,
  followClock,
  readingOf,
  type ClockStep,
  type JourneyClock,
} from './clock';
import {isAllowed, stateAfter, type WorkState} from './states';
import {tapEndingIn, type LastTap} from './undo';

/** A clock that comes back this far, to a time within the day, had been wrong. */
const CLOCK_LEAP_MS = 12 * HOUR_MS;

// No uptime may take a time out of the years that a stamp can have.
const EARLIEST = Date.UTC(1900, 0);
const LATEST = Date.UTC(3000, 0) - 1;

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
  /** The time of the last event or trip end; null before the first. */
  lastStampAt: number | null;
  /** The time of the last record that the driver made, as GPS goes on when they have gone home. */
  lastByHandAt: number;
  /** The time of `start_day`, or of the first record while that one is missing. */
  startedAt: number;
  endedAt: number | null;
  /** Null while `start_day` is missing. */
  bind: Bind | null;
  openTrip: OpenTrip | null;
  openVisits: OpenVisit[];
  lastTap: LastTap | null;
  clock: JourneyClock;
  /** Of the last record in the order made. */
  lastInstallId: string;
  lastSeq: number;
}

export interface ReplayStep {
  record: WorkRecord;
  /** The record's time, which is not its stamp if the clock was changed that day. */
  at: number;
  undone: boolean;
  /** The journey after this record. */
  progress: Progress;
  flags: Flag[];
  /** By how much, for the flags where that can be said: in minutes, or for `odometer` in km. */
  amounts?: Partial<Record<Flag, number>>;
}

export type Timing = Pick<ClockStep, 'clock' | 'changeMs'>;

/**
 * Applies the journey's next record. What the driver did has already happened,
 * so a record that does not fit is flagged and followed as far as it can be.
 */
export function advance(
  before: Progress | null,
  record: WorkRecord,
  timing: Timing = followClock(before?.clock ?? null, readingOf(record)),
  undone = false,
): ReplayStep {
  const {clock, changeMs} = timing;
  const at = Math.min(
    Math.max(timeOf(record, clock, before), EARLIEST),
    LATEST,
  );
  const progress: Progress = {
    ...(before ?? blankProgress(record.payload.journeyId, at)),
    clock,
    lastInstallId: record.installId,
    lastSeq: record.seq,
  };
  const step = {record, at, undone, progress, flags: []};
  if (!undone) {
    apply(step);
  }
  if (isByHand(record)) {
    progress.lastByHandAt = Math.max(at, progress.since);
  }
  const wasSet = Math.abs(changeMs) > CLOCK_TOLERANCE_MS;
  flagIf(step, 'clock_changed', wasSet, toMinutes(changeMs));
  flagIf(step, 'unknown_reference', progress.bind === null);
  return step;
}

/** A time that the driver typed stands, and a repeated end moves with its journey's start. */
function timeOf(
  {kind, payload}: WorkRecord,
  {shiftMs}: JourneyClock,
  before: Progress | null,
): number {
  const isEnd = kind === 'event' && payload.type === 'end_day';
  // Release 1.1.0 stored the field unchecked.
  if (isEnd && typeof payload.lastedMs === 'number' && before?.bind) {
    return before.startedAt + payload.lastedMs;
  }
  const typed = 'lateEnd' in payload && payload.lateEnd;
  return Date.parse(payload.at) + (typed ? 0 : shiftMs);
}

function isByHand({kind, payload}: WorkRecord): boolean {
  return kind === 'visit'
    ? payload.source === 'manual'
    : kind !== 'event' || payload.type !== 'clock_set';
}

function blankProgress(
  journeyId: string,
  at: number,
): Omit<Progress, 'clock' | 'lastInstallId' | 'lastSeq'> {
  return {
    journeyId,
    state: 'off',
    since: at,
    lastStampAt: null,
    lastByHandAt: at,
    startedAt: at,
    endedAt: null,
    bind: null,
    openTrip: null,
    openVisits: [],
    lastTap: null,
  };
}

function apply(step: ReplayStep): void {
  const {record} = step;
  if (record.kind === 'event') {
    applyEvent(step, record);
  } else if (record.kind === 'trip_end') {
    applyTripEnd(step, record);
  } else if (record.kind === 'visit') {
    applyVisit(step, record);
  }
}

function applyEvent(step: ReplayStep, record: ItemOf<'event'>): void {
  const {progress} = step;
  const {payload} = record;
  const {type} = payload;
  if (type === 'note_deleted' || type === 'undo' || type === 'clock_set') {
    return;
  }
  if (progress.endedAt !== null || (type === 'start_day' && progress.bind)) {
    const repeatsEnd = type === 'end_day' && step.at === progress.endedAt;
    flagIf(step, 'out_of_sequence', !repeatsEnd);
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
  progress.lastTap =
    type === 'start_day' || type === 'end_day'
      ? null
      : tapEndingIn(record, type, progress.lastTap);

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
    const lateMs = Date.parse(record.createdAt) - step.at;
    flagIf(step, 'late_end', payload.lateEnd === true, toMinutes(lateMs));
    progress.endedAt = payload.lateEnd
      ? Math.max(progress.startedAt, step.at)
      : progress.since;
  }
}

function applyTripEnd(step: ReplayStep, record: ItemOf<'trip_end'>): void {
  const {progress} = step;
  const {payload} = record;
  const trip =
    progress.openTrip?.id === payload.tripId ? progress.openTrip : null;
  const start = payload.startOdometer ?? trip?.startOdometer ?? 0;
  const correctedKm = trip ? start - trip.startOdometer : 0;
  const wrongKm = correctedKm || Math.min(0, payload.endOdometer - start);
  flagIf(step, 'unknown_reference', trip === null);
  flagIf(step, 'out_of_sequence', progress.endedAt !== null);
  flagIf(step, 'odometer', wrongKm !== 0, wrongKm);

  const at = readStamp(step, payload);
  if (trip) {
    progress.openTrip = null;
  }
  if (progress.endedAt === null) {
    progress.lastTap = tapEndingIn(record, 'trip_end', null);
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
    others.push({visitId, siteId, arrivedAt: step.at});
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
function readStamp(step: ReplayStep, stamp: {lateEnd?: boolean}): number {
  const {progress, at} = step;
  if (progress.lastStampAt === null) {
    progress.startedAt = at;
    progress.since = at;
  } else if (!stamp.lateEnd) {
    const passedMs = at - progress.lastStampAt;
    flagIf(step, 'clock_moved_back', passedMs < 0, toMinutes(passedMs));
    const withinJourney = progress.endedAt === null && at >= progress.startedAt;
    if (withinJourney && progress.since - at > CLOCK_LEAP_MS) {
      progress.since = at;
    }
  }
  progress.lastStampAt = at;
  return Math.max(at, progress.since);
}

export function flagIf(
  step: ReplayStep,
  flag: Flag,
  applies: boolean,
  amount?: number,
): void {
  if (applies && !step.flags.includes(flag)) {
    step.flags.push(flag);
    step.amounts = {...step.amounts, [flag]: amount};
  }
}
