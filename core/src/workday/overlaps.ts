import {movesEndedJourney} from './clock';
import {compareText} from './order';
import {byStart, endsOf, type Journey} from './replay';
import {isBreak} from './states';

export interface CountedJourney {
  journey: Journey;
  date: string;
  until: number;
  workedMs: number;
  breakMs: number;
}

interface Span {
  from: number;
  to: number;
  resting: boolean;
  of: CountedJourney;
}

/** Leaves each moment that several journeys cover to one of them. They come oldest first. */
export function deductOverlaps(counted: CountedJourney[]): void {
  const upcoming = overlapping(counted)
    .flatMap(spansOf)
    .sort((a, b) => b.from - a.from);
  const edges = [...new Set(upcoming.flatMap(({from, to}) => [from, to]))].sort(
    (a, b) => a - b,
  );
  let running: Span[] = [];
  edges.forEach((from, index) => {
    while (upcoming.at(-1)?.from === from) {
      running.push(...upcoming.splice(-1));
    }
    running = running.filter(span => span.to > from).sort(byClaim);
    for (const {of, resting} of running.slice(1)) {
      if (couldCoincide(of.journey, running[0].of.journey)) {
        of[resting ? 'breakMs' : 'workedMs'] -= edges[index + 1] - from;
      }
    }
  });
}

/**
 * Whether one phone ended `first` and then started `second`, whatever times a changed
 * clock gives them. Release 1.0.0's days, which have no uptime, go by their times alone.
 */
export function endedBefore(first: Journey, second: Journey): boolean {
  const {installId, seq, uptime} = second.steps[0].record;
  const {record} = first.steps[first.steps.length - 1];
  const last = movesEndedJourney(record) ? endsOf(first).at(0) : record;
  return (
    uptime !== undefined &&
    first.endedAt !== null &&
    last?.installId === installId &&
    last.seq < seq
  );
}

function couldCoincide(a: Journey, b: Journey): boolean {
  return !endedBefore(a, b) && !endedBefore(b, a);
}

function overlapping(counted: CountedJourney[]): CountedJourney[] {
  let reached = -Infinity;
  return counted.filter(({journey, until}, index) => {
    const startsEarly = journey.startedAt < reached;
    reached = Math.max(reached, until);
    return startsEarly || counted[index + 1]?.journey.startedAt < until;
  });
}

function spansOf(of: CountedJourney): Span[] {
  return of.journey.stints.map(({from, to, state}) => ({
    from,
    to: to ?? of.until,
    resting: isBreak(state),
    of,
  }));
}

/**
 * Which span a moment counts for. The later date comes first, so that a day
 * stretched by a wrong clock or a missed end empties no other. Within a date it
 * is work if any phone says so.
 */
function byClaim(a: Span, b: Span): number {
  return (
    compareText(b.of.date, a.of.date) ||
    Number(a.resting) - Number(b.resting) ||
    byStart(a.of.journey, b.of.journey)
  );
}
