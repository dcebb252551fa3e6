import {
  byStart,
  findOpenJourney,
  replayJourney,
  type Journey,
} from '@dayhaul/core';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {OutboxStatus} from '../outbox';
import type {RootState} from './store';

const replayOnce = weakMapMemoize(replayJourney);

/** The recent and open journeys, oldest first. Older ones are read from the outbox. */
export const selectJourneys = createSelector(
  (state: RootState) => state.outbox.journeys,
  (journeys): Journey[] =>
    journeys.map(records => replayOnce(records)).sort(byStart),
);

export const selectOpenJourney = createSelector(
  selectJourneys,
  (journeys): Journey | null => findOpenJourney(journeys),
);

export const selectOutboxStatus = (state: RootState): OutboxStatus =>
  state.outbox.status;

/** The newest hint from the phone or the socket. It only informs the user and forbids no call. */
export const selectOnline = (state: RootState): boolean =>
  state.api.config.online;

/** For the few screens that can show before there is a profile. */
export const selectTimezone = (state: RootState): string =>
  state.profile.me?.company.timezone ?? 'UTC';
