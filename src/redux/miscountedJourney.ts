import {dateIn, findCurrentJourney, type Journey} from '@dayhaul/core';
import {selectAdjustmentsOf, selectCountedJourneysOf} from './journeySelectors';
import {selectJourneys, selectTimezone} from './selectors';
import type {RootState} from './store';

/**
 * The newest journey that a refusal leaves counting in another state than the driver recorded.
 * An earlier one is let go once a supervisor has adjusted its date.
 */
export function selectMiscountedJourney(
  state: RootState,
  userId: string,
  now: number,
): Journey | undefined {
  const journeys = selectJourneys(state);
  const current = findCurrentJourney(journeys, now);
  const counted = selectCountedJourneysOf(state, userId);
  const isMiscounted = (journey: Journey): boolean => {
    const asCounted = counted.find(
      each => each.journeyId === journey.journeyId,
    );
    return journey.state !== (asCounted?.state ?? 'off');
  };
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
