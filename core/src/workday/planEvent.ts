import {toInstant} from '../calendar';
import {isFixFresh} from '../geofence';
import type {EventPayload} from '../wire/payloads';
import type {PlannedItem, TapContext} from './taps';

/** An event stamped with the phone's time and place. */
export function planEvent(
  {now, lastFix}: TapContext,
  fields: Pick<EventPayload, 'journeyId' | 'type'> & Partial<EventPayload>,
): PlannedItem {
  const fix = lastFix && isFixFresh(lastFix.at, now) ? lastFix : null;
  return {
    kind: 'event',
    payload: {
      at: toInstant(now),
      lat: fix?.lat ?? null,
      lng: fix?.lng ?? null,
      gpsWeak: fix === null,
      ...fields,
    },
  };
}
