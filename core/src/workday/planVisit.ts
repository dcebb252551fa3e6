import {toInstant} from '../calendar';
import {distanceOutside, isFixFresh, overlap} from '../geofence';
import type {VisitPayload} from '../wire/payloads';
import {timeIn} from './clock';
import type {OpenVisit} from './progress';
import type {JourneyContext, PlannedItem, TapOf} from './taps';

type Departure = {at: number} & Pick<VisitPayload, 'source' | 'lateEnd'>;

export function planVisit(
  {siteId, step, source, at: given, circles = []}: TapOf<'visit'>,
  context: JourneyContext,
): PlannedItem[] {
  const {journey, lastFix, now, newId} = context;
  const at = given ?? now;
  const open = journey.openVisits.find(visit => visit.siteId === siteId);
  if (step === 'left') {
    return open ? [planDeparture(context, open, {at, source})] : [];
  }
  if (open) {
    return [];
  }

  const site = circles.find(({id}) => id === siteId);
  // Nobody is at two sites at once, unless their circles overlap.
  const elsewhere = journey.openVisits.filter(visit =>
    circles.some(
      other => other.id === visit.siteId && site && !overlap(site, other),
    ),
  );
  const fix = lastFix && isFixFresh(lastFix.at, now) ? lastFix : undefined;
  return [
    ...elsewhere.map(visit => planDeparture(context, visit, {at, source})),
    {
      kind: 'visit',
      payload: {
        journeyId: journey.journeyId,
        visitId: newId(),
        siteId,
        step,
        source,
        at: toInstant(at),
        awayM: fix && site && distanceOutside(fix, site),
      },
    },
  ];
}

export function planDeparture(
  context: JourneyContext,
  {visitId, siteId, arrivedAt}: OpenVisit,
  {at, ...how}: Departure,
): PlannedItem {
  const {journey, now} = context;
  // A typed time is on the journey's scale, and any other on the clock's.
  const shiftMs = how.lateEnd ? 0 : timeIn(journey, context) - now;
  return {
    kind: 'visit',
    payload: {
      journeyId: journey.journeyId,
      visitId,
      siteId,
      step: 'left',
      at: toInstant(Math.max(at, arrivedAt - shiftMs)),
      ...how,
    },
  };
}
