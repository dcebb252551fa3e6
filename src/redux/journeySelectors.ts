import {
  asIfEndedAt,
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

/** The journeys as the company counts them. A refused record still steers the day, but gives no minutes. */
export const selectCountedJourneysOf = createSelector(
  selectJourneysOf,
  selectRefusedIds,
  withoutRecords,
);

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
  (_: RootState, driverId: string) => driverId,
  ({onServer, unsent}, driverId): HeldAdjustment[] =>
    unsent
      .filter(({id}) => !onServer.some(held => held.id === id))
      .concat(onServer)
      .filter(held => held.driverId === driverId)
      .sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt)),
);

/** What a form is about to record, so that it can show the hours first. */
interface Planned {
  adjustment?: Adjustment;
  /** The id of a journey that would end at `now`. */
  endOf?: string;
}

/** Gives the minutes of a driver's dates. No screen works them out in any other way. */
export const selectTotalsOf = createSelector(
  selectCountedJourneysOf,
  selectAdjustmentsOf,
  selectTimezone,
  (state: RootState) => state.profile.me?.standardChanges,
  (counted, made, timezone, standardChanges = []) =>
    (
      dates: readonly string[],
      now: number,
      {adjustment, endOf}: Planned = {},
    ): DateTotals[] => {
      const from = startOfDate(timezone, dates[0]);
      const journeys = journeysSince(counted, from).map(journey =>
        journey.journeyId === endOf ? asIfEndedAt(journey, now) : journey,
      );
      const adjustments = adjustment ? [...made, {adjustment}] : made;
      const context = {timezone, standardChanges, now, adjustments};
      return summarise(dates, journeys, context);
    },
);
