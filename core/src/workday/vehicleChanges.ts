import type {WorkRecord} from '../wire/items';
import {followClock, movesJourney, type ClockReading} from './clock';
import type {Progress} from './progress';
import {endsOf, type Journey} from './replay';

/**
 * The earlier vehicles' journeys that need a record of this reading to keep to the open
 * one's clock: a new setting, or the first of a boot, by which a later setting is measured.
 */
export function journeysMovingWith(
  open: Progress,
  journeys: readonly Journey[],
  reading: ClockReading,
): Journey[] {
  const earlier = journeysLeadingInto(open.journeyId, journeys);
  return mayMoveAfterReboot(open, reading)
    ? earlier.filter(journey => knowsBoot(journey, open.clock.last))
    : earlier.filter(
        journey =>
          knowsBoot(journey, reading) && movesJourney(journey, reading),
      );
}

/** No later setting moves a start that agreed with the server, or whose clock went back while the phone was off. */
function mayMoveAfterReboot(open: Progress, reading: ClockReading): boolean {
  return (
    reading.uptime !== undefined &&
    !knowsBoot(open, reading) &&
    open.clock.agreedBootId === null &&
    followClock(open.clock, reading).reach === 'journey'
  );
}

function knowsBoot({clock}: Progress, {uptime}: ClockReading): boolean {
  return uptime !== undefined && uptime.bootId === clock.last.uptime?.bootId;
}

/** The journeys that led into one by Change vehicle, the newest first. */
function journeysLeadingInto(
  journeyId: string,
  journeys: readonly Journey[],
): Journey[] {
  const next = journeys.find(journey => journey.journeyId === journeyId);
  const others = journeys.filter(journey => journey !== next);
  const before =
    next && others.find(other => endedWith(other, next.steps[0].record));
  return before
    ? [before, ...journeysLeadingInto(before.journeyId, others)]
    : [];
}

/** One tap made both records. */
function endedWith(journey: Journey, start: WorkRecord): boolean {
  return endsOf(journey).some(
    end =>
      end.installId === start.installId &&
      end.createdAt === start.createdAt &&
      end.seq < start.seq,
  );
}
