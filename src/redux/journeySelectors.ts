import {
  currentDate,
  findCurrentJourney,
  journeysSince,
  startOfDate,
  summarise,
  type DateTotals,
  type Journey,
} from '@dayhaul/core';
import {createSelector} from '@reduxjs/toolkit';
import {selectJourneys, selectTimezone} from './selectors';
import type {RootState} from './store';

const NONE: Journey[] = [];

export const selectIsUser = (state: RootState, driverId: string): boolean =>
  state.profile.me?.profile.id === driverId;

export function selectJourneysOf(
  state: RootState,
  driverId: string,
): readonly Journey[] {
  return selectIsUser(state, driverId)
    ? selectJourneys(state)
    : (state.otherDrivers.find(driver => driver.driverId === driverId)
        ?.journeys ?? NONE);
}

/** The date that Home, Visits and Timeline show: see `currentDate`. */
export function selectCurrentDate(
  state: RootState,
  driverId: string,
  now: number,
): string {
  const current = findCurrentJourney(selectJourneysOf(state, driverId), now);
  return currentDate(current, selectTimezone(state), now);
}

/** Gives the minutes of a driver's dates. No screen works them out in any other way. */
export const selectTotalsOf = createSelector(
  selectJourneysOf,
  selectTimezone,
  (state: RootState) => state.profile.me?.standardChanges,
  (journeys, timezone, standardChanges = []) =>
    (dates: readonly string[], now: number): DateTotals[] =>
      summarise(
        dates,
        journeysSince(journeys, startOfDate(timezone, dates[0])),
        {timezone, standardChanges, now},
      ),
);
