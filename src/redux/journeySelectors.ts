import {
  currentDate,
  findCurrentJourney,
  journeysSince,
  startOfDate,
  summarise,
  withoutRecords,
  type Adjustment,
  type DateTotals,
  type Journey,
} from '@dayhaul/core';
import {createSelector} from '@reduxjs/toolkit';
import type {HeldAdjustment} from './adjustmentsSlice';
import {selectJourneys, selectRefusedIds, selectTimezone} from './selectors';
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

/** In the order written. */
export const selectAdjustmentsOf = createSelector(
  (state: RootState) => state.adjustments,
  (_: RootState, driverId: string | undefined) => driverId,
  ({onServer, unsent}, driverId): HeldAdjustment[] =>
    unsent
      .filter(({id}) => !onServer.some(held => held.id === id))
      .concat(onServer)
      .filter(held => held.driverId === driverId)
      .sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt)),
);

/** The journeys as the company counts them. A refused record still steers the day, but gives no minutes. */
export const selectCountedJourneysOf = createSelector(
  selectJourneysOf,
  selectRefusedIds,
  withoutRecords,
);

/** Gives the minutes of a driver's dates, with a `planned` adjustment if there is one. No screen works them out in any other way. */
export const selectTotalsOf = createSelector(
  selectCountedJourneysOf,
  selectAdjustmentsOf,
  selectTimezone,
  (state: RootState) => state.profile.me?.standardChanges,
  (journeys, made, timezone, standardChanges = []) =>
    (
      dates: readonly string[],
      now: number,
      planned?: Adjustment,
    ): DateTotals[] =>
      summarise(
        dates,
        journeysSince(journeys, startOfDate(timezone, dates[0])),
        {
          timezone,
          standardChanges,
          now,
          adjustments: planned ? [...made, {adjustment: planned}] : made,
        },
      ),
);
