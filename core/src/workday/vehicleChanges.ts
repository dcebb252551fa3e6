import type {WorkRecord} from '../wire/items';
import {clockChange, movesJourney, type ClockReading} from './clock';
import {lastEndOf, type Journey} from './replay';

/** The earlier vehicles' journeys that a new setting of the clock moves. Across a reboot they cannot tell by how much. */
export function journeysMovingWith(
  journeyId: string,
  journeys: readonly Journey[],
  reading: ClockReading,
): Journey[] {
  return journeysLeadingInto(journeyId, journeys)
    .filter(({clock}) => clockChange(clock.last, reading) !== null)
    .filter(journey => movesJourney(journey, reading));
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
  const end = lastEndOf(journey);
  return (
    end?.installId === start.installId &&
    end.createdAt === start.createdAt &&
    end.seq < start.seq
  );
}
