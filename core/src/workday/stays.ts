import {MINUTE_MS} from '../calendar';
import type {VisitPayload} from '../wire/payloads';
import type {ReplayStep} from './progress';
import type {Journey} from './replay';

/** GPS drifts across a circle's edge, and people step outside it. */
const SAME_STAY_MS = 5 * MINUTE_MS;

/** Unbroken time at a site: one visit, or several that GPS ended and began again. */
export interface Stay {
  siteId: string;
  /** The first is the arrival, unless that record is missing. */
  steps: ReplayStep[];
  arrivedAt: number;
  source: VisitPayload['source'];
  /** How far from the site "Arrived" was tapped, if that was outside it. */
  awayM?: number;
  leftAt: number | null;
  leftSource?: VisitPayload['source'];
  /** It began after the day's end, so it does not count. */
  afterEnd: boolean;
}

export function staysOf({steps, endedAt}: Journey): Stay[] {
  const end = endedAt ?? Infinity;
  const byVisit = new Map<string, Stay>();
  const lastAtSite = new Map<string, Stay>();
  for (const step of steps) {
    if (step.record.kind !== 'visit') {
      continue;
    }
    const {payload} = step.record;
    const {siteId, visitId, source, awayM} = payload;
    const earlier = lastAtSite.get(siteId);
    const goesOn =
      earlier && step.at <= end && resumes(earlier, payload, step.at);
    const stay = byVisit.get(visitId) ??
      (goesOn ? earlier : undefined) ?? {
        siteId,
        steps: [],
        arrivedAt: step.at,
        source,
        awayM,
        leftAt: null,
        afterEnd: step.at > end,
      };
    stay.steps.push(step);
    if (goesOn) {
      stay.leftAt = null;
      stay.leftSource = undefined;
    } else if (payload.step === 'left' && stay.leftAt === null) {
      // A late end cuts a stay short at a time that was typed, and that no GPS saw.
      const cutShort = !stay.afterEnd && step.at > end;
      stay.leftAt = Math.max(stay.arrivedAt, cutShort ? end : step.at);
      stay.leftSource = cutShort ? 'manual' : source;
    }
    byVisit.set(visitId, stay);
    lastAtSite.set(siteId, stay);
  }
  return [...new Set(byVisit.values())];
}

function resumes(
  {leftAt, leftSource}: Stay,
  {step, source}: VisitPayload,
  at: number,
): boolean {
  return (
    step === 'arrived' &&
    source === 'geofence' &&
    leftSource === 'geofence' &&
    leftAt !== null &&
    at - leftAt <= SAME_STAY_MS
  );
}
