import {dateIn, findCurrentJourney, type Journey} from '@dayhaul/core';
import {
  selectAdjustmentsOf,
  selectAsCounted,
  selectCurrentJourney,
} from './journeySelectors';
import {selectJourneys, selectTimezone} from './selectors';
import type {RootState} from './store';

/** The journey whose state and timer Home shows: the one that its minutes come from, while it is open. */
export function selectRunningJourney(
  state: RootState,
  userId: string,
  now: number,
): Journey | null {
  const current = selectCurrentJourney(state, userId, now);
  return current?.state === 'off' ? null : current;
}

/**
 * The newest journey that a refusal has left in another state than the driver recorded.
 * An earlier one is let go once a supervisor has adjusted its date.
 */
export function selectMiscountedJourney(
  state: RootState,
  userId: string,
  now: number,
): Journey | undefined {
  const journeys = selectJourneys(state);
  const current = findCurrentJourney(journeys, now);
  const isMiscounted = (journey: Journey): boolean =>
    journey.state !== (selectAsCounted(state, userId, journey)?.state ?? 'off');
  const isAdjusted = ({startedAt}: Journey): boolean =>
    selectAdjustmentsOf(state, userId).some(
      ({adjustment}) =>
        adjustment.date === dateIn(selectTimezone(state), startedAt),
    );
  return journeys
    .filter(isMiscounted)
    .filter(journey => journey === current || !isAdjusted(journey))
    .at(-1);
}
