import type {WorkRecord} from '../wire/items';
import {followClock, movesJourney, type ClockReading} from './clock';
import type {Progress} from './progress';
import {endsOf, type Journey} from './replay';
import type {TapContext} from './taps';

/** The earlier vehicles' journeys that a new setting of the clock moves. */
export function journeysMovingWith(
  open: Progress,
  journeys: readonly Journey[],
  reading: ClockReading,
): Journey[] {
  return journeysLeadingInto(open.journeyId, journeys).filter(
    journey => knowsBoot(journey, reading) && movesJourney(journey, reading),
  );
}

/** Those that must share the open one's first reading of a boot, since a later setting is measured from it. */
export function journeysRebootedWith(
  open: Progress,
  context: TapContext,
): Journey[] {
  const rebooted =
    context.uptime !== undefined &&
    context.installId === open.lastInstallId &&
    !knowsBoot(open, context);
  return rebooted && mayStillMove(open, context)
    ? journeysLeadingInto(open.journeyId, context.journeys).filter(journey =>
        knowsBoot(journey, open.clock.last),
      )
    : [];
}

/** No later setting moves a start that agreed with the server, or whose clock went back while the phone was off. */
function mayStillMove({clock}: Progress, reading: ClockReading): boolean {
  return (
    clock.agreedBootId === null &&
    followClock(clock, reading).reach === 'journey'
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
