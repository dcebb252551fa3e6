import {dueChecklists, forgottenEnd, timeIn} from '@dayhaul/core';
import {createSelector} from '@reduxjs/toolkit';
import type {Clock} from '../device';
import {readClock} from '../utils/readClock';
import {selectOpenJourney} from './selectors';
import type {RootState} from './store';

/** The time on the scale of the driver's journeys, which setting the phone's clock does not move. */
export function workdayNow(state: RootState, clock: Clock): number {
  return timeIn(
    selectOpenJourney(state),
    readClock(clock, state.workday.agreedClock),
  );
}

/** Whether the driver has yet to say if their open day ended earlier. */
export function looksForgotten(state: RootState, now: number): boolean {
  const journey = selectOpenJourney(state);
  const {journeyId, at} = state.workday.keptCounting ?? {};
  const answeredAt = journeyId === journey?.journeyId ? at : undefined;
  return journey !== null && forgottenEnd(journey, now, answeredAt) !== null;
}

export const selectDueChecklists = createSelector(
  selectOpenJourney,
  (state: RootState) => state.profile.me?.templates,
  (journey, templates = []) =>
    journey ? dueChecklists(journey, templates) : [],
);
