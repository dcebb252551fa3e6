import {z} from 'zod';
import {dateIn, MINUTE_MS} from './calendar';
import type {Site} from './wire/company';
import type {MeReply} from './wire/me';
import {openObject} from './wire/unknownFields';
import type {Progress} from './workday/progress';

const EARTH_RADIUS_M = 6_371_000;
const WORST_ACCURACY_M = 100;
/** How far outside the circle a driver who tapped "Arrived" may wait, as in a queue at the gate. */
const WAITING_ROOM_M = 500;
const FRESH_FIX_MS = 5 * MINUTE_MS;

export interface Position {
  lat: number;
  lng: number;
}

export interface Fix extends Position {
  accuracyM: number;
  /** Milliseconds since 1970. */
  at: number;
}

export const fenceSchema = z.object({
  id: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
});
export type Fence = z.infer<typeof fenceSchema>;

export const crossingSchema = openObject({
  siteId: z.string(),
  step: z.enum(['arrived', 'left']),
  /** The time of the first fix of the pair, or of the second when the first is no longer fresh. */
  at: z.number(),
});
export type Crossing = z.infer<typeof crossingSchema>;

/** What the fixes so far have shown. Plain JSON, so it can outlive a restart. */
export const fenceStateSchema = openObject({
  /** Sites that two fixes in a row have placed the phone in. */
  inside: z.array(z.string()),
  /** Crossings that one fix has seen and the next must confirm. */
  unconfirmed: z.array(crossingSchema),
});
export type FenceState = z.infer<typeof fenceStateSchema>;

export const OUTSIDE_ALL: FenceState = {inside: [], unconfirmed: []};

/**
 * Feeds one fix to the geofences. It follows the phone, not the visits, so a
 * driver who taps "Left" while still in the yard does not arrive all over again.
 * `visiting` names the sites with an open visit: one that no fixes have
 * confirmed is left once the phone is well away.
 */
export function trackFix(
  state: FenceState,
  fix: Fix,
  sites: readonly Fence[],
  visiting: readonly string[] = [],
): {state: FenceState; crossings: Crossing[]} {
  if (!(fix.accuracyM >= 0 && fix.accuracyM <= WORST_ACCURACY_M)) {
    return {state, crossings: []};
  }
  const next: FenceState = {inside: [], unconfirmed: []};
  const crossings: Crossing[] = [];
  for (const site of sites) {
    const outsideM = distanceM(fix, site) - site.radiusM;
    const seenInside = outsideM <= 0;
    const drivenOff = visiting.includes(site.id) && outsideM > WAITING_ROOM_M;
    let inside = state.inside.includes(site.id);
    if (seenInside !== inside || drivenOff) {
      const step = seenInside ? 'arrived' : 'left';
      const first = state.unconfirmed.find(
        crossing => crossing.siteId === site.id && crossing.step === step,
      );
      // A phone may report one fix twice, which is no second opinion.
      if (first && first.at !== fix.at) {
        crossings.push(
          isFixFresh(first.at, fix.at) ? first : {...first, at: fix.at},
        );
        inside = seenInside;
      } else {
        next.unconfirmed.push({siteId: site.id, step, at: fix.at});
      }
    }
    if (inside) {
      next.inside.push(site.id);
    }
  }
  return {state: next, crossings};
}

export function isFixFresh(fixAt: number, now: number): boolean {
  return Math.abs(now - fixAt) <= FRESH_FIX_MS;
}

export function overlap(a: Fence, b: Fence): boolean {
  return distanceM(a, b) <= a.radiusM + b.radiusM;
}

/** Whole metres to a site, if the fix is sure to lie outside its circle. */
export function distanceOutside(fix: Fix, site: Fence): number | undefined {
  const metres = distanceM(fix, site);
  return metres > site.radiusM + fix.accuracyM ? Math.round(metres) : undefined;
}

export function distanceM(a: Position, b: Position): number {
  const radians = Math.PI / 180;
  const haversine =
    Math.sin(((b.lat - a.lat) * radians) / 2) ** 2 +
    Math.cos(a.lat * radians) *
      Math.cos(b.lat * radians) *
      Math.sin(((b.lng - a.lng) * radians) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The nearest of the sites whose circle holds the position. */
export function siteAt<Place extends Fence>(
  position: Position,
  sites: readonly Place[],
): Place | undefined {
  return sites
    .filter(site => distanceM(position, site) <= site.radiusM)
    .sort((a, b) => distanceM(position, a) - distanceM(position, b))[0];
}

export function sitesFor(
  driverId: string,
  date: string,
  sites: readonly Site[],
): Site[] {
  return sites.filter(
    site =>
      site.forEveryone ||
      site.assignments.some(
        assignment =>
          assignment.driverId === driverId &&
          (assignment.date ?? date) === date,
      ),
  );
}

/** Today's sites, and those of the date that the open day counts on, so a night shift keeps its list. */
export function sitesToVisit(
  {profile, company, sites}: Pick<MeReply, 'profile' | 'company' | 'sites'>,
  journey: Progress | null,
  now: number,
): Site[] {
  const listed = [journey?.startedAt ?? now, now].flatMap(time =>
    sitesFor(profile.id, dateIn(company.timezone, time), sites),
  );
  return [...new Set(listed)];
}
