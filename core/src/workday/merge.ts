import {digestOfIds} from '../wire/check';
import type {WorkRecord} from '../wire/items';
import {
  byStart,
  extendJourney,
  replayJourney,
  replayJourneys,
  splitByJourney,
  type Journey,
} from './replay';

/**
 * A driver's journeys with records from anywhere merged in by id, oldest first.
 * The copy already held stands, unless the other has had its note erased.
 */
export function mergeRecords(
  journeys: readonly Journey[],
  records: readonly WorkRecord[],
): readonly Journey[] {
  return update(journeys, records, (journey, added) =>
    replayJourney([
      ...added.filter(hasErasedNote),
      ...(journey ? recordsOf(journey) : []),
      ...added,
    ]),
  );
}

/** The same for records just made, without replaying their journey. */
export function appendRecords(
  journeys: readonly Journey[],
  records: readonly WorkRecord[],
): readonly Journey[] {
  return update(journeys, records, (journey, [first, ...rest]) =>
    rest.reduce(extendJourney, extendJourney(journey, first)),
  );
}

/** The journeys as they replay without some records. */
export function withoutRecords(
  journeys: readonly Journey[],
  ids: readonly string[],
): readonly Journey[] {
  if (ids.length === 0) {
    return journeys;
  }
  const unwanted = new Set(ids);
  return journeys
    .flatMap(journey => {
      const kept = recordsOf(journey).filter(({id}) => !unwanted.has(id));
      return kept.length < journey.steps.length
        ? replayJourneys(kept)
        : journey;
    })
    .sort(byStart);
}

export function recordsOf({steps}: Journey): WorkRecord[] {
  return steps.map(step => step.record);
}

/** A short name for a set of records, by which a phone says what it holds of a journey. */
export function fingerprintOf(records: readonly WorkRecord[]): string {
  return digestOfIds(records.map(({id}) => id)).toString(36);
}

/** Leaves out the journeys that cannot bear on anything from `time` on. */
export function journeysSince(
  journeys: readonly Journey[],
  time: number,
): Journey[] {
  return journeys.filter(({endedAt}) => endedAt === null || endedAt >= time);
}

export function hasErasedNote({kind, payload}: WorkRecord): boolean {
  return kind === 'event' && payload.noteDeleted === true;
}

/** A journey that gains nothing stays the same object, so nothing made from it is made again. */
function update(
  journeys: readonly Journey[],
  records: readonly WorkRecord[],
  add: (journey: Journey | null, added: WorkRecord[]) => Journey,
): readonly Journey[] {
  if (records.length === 0) {
    return journeys;
  }
  const byId = new Map(journeys.map(journey => [journey.journeyId, journey]));
  for (const added of splitByJourney(records)) {
    const {journeyId} = added[0].payload;
    byId.set(journeyId, add(byId.get(journeyId) ?? null, added));
  }
  return [...byId.values()].sort(byStart);
}
