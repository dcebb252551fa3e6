import type {WorkRecord} from '../wire/items';
import {lastEndOf, type Journey} from './replay';

/** The journeys that led into one by Change vehicle, the newest first. */
export function journeysLeadingInto(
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
