import {MINUTE_MS} from '../calendar';
import type {Item, Uptime} from '../wire/items';

/** A clock that is further off than this, or was set by more, is flagged. */
export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** One look at the phone's clock. Records of release 1.0.0 have no uptime. */
export interface ClockReading {
  now: number;
  uptime?: Uptime;
}

/** How the phone's clock stands to a journey's times, as of one of its records. */
export interface JourneyClock {
  last: ClockReading;
  /** The first reading since the clock was last set. */
  setting: ClockReading;
  /** Added to the clock's time, this gives the journey's. */
  shiftMs: number;
  /** The last boot in which the clock had been seen to agree with the server. */
  agreedBootId: string | null;
}

export interface ClockStep {
  clock: JourneyClock;
  /** How far the clock was set ahead, or back if negative, as far as that shows. */
  changeMs: number;
  /** What the times before this reading move by, to follow the same setting as it does. */
  correctionMs: number;
  /** Which of those times move: all, or only those since the phone was switched on. */
  reach: 'journey' | 'boot';
}

export function readingOf({createdAt, uptime}: Item): ClockReading {
  return {now: Date.parse(createdAt), uptime};
}

/** How far the clock was set between two readings. Null unless they are certainly of one boot. */
export function clockChange(
  from: ClockReading,
  to: ClockReading,
): number | null {
  if (!from.uptime || from.uptime.bootId !== to.uptime?.bootId) {
    return null;
  }
  const passedMs = to.uptime.ms - from.uptime.ms;
  return passedMs < 0 ? null : overAMinute(to.now - from.now - passedMs);
}

/** Adds how far the clock has been set since `agreed`, when it matched the server's. */
export function markedBy(
  agreed: ClockReading | null,
  reading: ClockReading,
): ClockReading {
  const aheadMs = agreed && clockChange(agreed, reading);
  return aheadMs === null || !reading.uptime
    ? reading
    : {now: reading.now, uptime: {...reading.uptime, aheadMs}};
}

export function timeBetween(from: ClockReading, to: ClockReading): number {
  return to.now - from.now - (clockChange(from, to) ?? 0);
}

/**
 * Takes in a journey's next reading. Its times follow a setting of the clock that
 * agreed with the server, or else the latest, and keep their real distance apart.
 */
export function followClock(
  before: JourneyClock | null,
  reading: ClockReading,
): ClockStep {
  const own = clockOf(reading);
  if (before === null) {
    const changeMs = reading.uptime?.aheadMs ?? 0;
    return {clock: own, changeMs, correctionMs: 0, reach: 'boot'};
  }
  const sameBoot = clockChange(before.last, reading) !== null;
  const offMs = sameBoot ? 0 : timeSwitchedOff(before.last, reading);
  if (offMs < -CLOCK_TOLERANCE_MS) {
    return {clock: own, changeMs: offMs, correctionMs: 0, reach: 'boot'};
  }

  // Across a reboot, the clock is taken to have run on as it was.
  const changeMs = sameBoot ? (clockChange(before.setting, reading) ?? 0) : 0;
  const carriedMs = before.shiftMs - changeMs;
  const leads = own.agreedBootId !== null || before.agreedBootId === null;
  const agreedBootId = own.agreedBootId ?? before.agreedBootId;
  const gapMs = leads ? overAMinute(own.shiftMs - carriedMs) : 0;
  // Two boots that each agreed with the server, but not with each other, had the clock set between them.
  const setWhileOff =
    before.agreedBootId !== null &&
    before.agreedBootId !== agreedBootId &&
    Math.abs(gapMs) > CLOCK_TOLERANCE_MS;
  return {
    clock: {
      last: reading,
      setting: sameBoot && changeMs === 0 ? before.setting : reading,
      shiftMs: carriedMs + gapMs,
      agreedBootId,
    },
    changeMs: changeMs || gapMs,
    correctionMs: gapMs,
    reach: setWhileOff ? 'boot' : 'journey',
  };
}

/** A reading on the scale of a journey's times, so that a timer runs on whatever the clock is set to. */
export function timeIn(
  journey: {clock: JourneyClock} | null,
  reading: ClockReading,
): number {
  const {clock, correctionMs, reach} = followClock(
    journey?.clock ?? null,
    reading,
  );
  return reading.now + clock.shiftMs - (reach === 'journey' ? correctionMs : 0);
}

/** Whether a record made now would move the journey's times by enough to matter. */
export function movesJourney(
  {clock}: {clock: JourneyClock},
  reading: ClockReading,
): boolean {
  return (
    Math.abs(followClock(clock, reading).correctionMs) > CLOCK_TOLERANCE_MS
  );
}

/** The one record that moves a journey after its end, since the day goes on in another vehicle. */
export function movesEndedJourney({kind, payload}: Item): boolean {
  return (
    kind === 'event' &&
    payload.type === 'clock_set' &&
    Boolean(payload.continuedBy)
  );
}

function clockOf(reading: ClockReading): JourneyClock {
  const {aheadMs, bootId = null} = reading.uptime ?? {};
  return {
    last: reading,
    setting: reading,
    shiftMs: aheadMs ? -aheadMs : 0,
    agreedBootId: aheadMs === undefined ? null : bootId,
  };
}

/** Negative when the phone seems to have been switched on before its last record. */
function timeSwitchedOff(last: ClockReading, next: ClockReading): number {
  return last.uptime && next.uptime ? next.now - next.uptime.ms - last.now : 0;
}

/** Clock and uptime drift apart a little by themselves. */
function overAMinute(differenceMs: number): number {
  return Math.abs(differenceMs) > MINUTE_MS ? differenceMs : 0;
}
