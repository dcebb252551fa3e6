import {findOpenJourney, type Journey} from '@dayhaul/core';
import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Entry, OutboxStatus, OutboxView} from '../outbox';
import type {RootState} from './store';

/** The user's recent and open journeys, and any that a screen has loaded, oldest first. */
export const selectJourneys = (state: RootState): readonly Journey[] =>
  state.outbox.journeys;

export const selectOpenJourney = createSelector(
  selectJourneys,
  (journeys): Journey | null => findOpenJourney(journeys),
);

export const selectOutbox = (state: RootState): OutboxView => state.outbox;

export const selectOutboxStatus = (state: RootState): OutboxStatus =>
  state.outbox.status;

/** Undefined once the record has left the outbox. */
export const selectOutboxEntry = (
  state: RootState,
  id: string,
): Entry | undefined => state.outbox.entries.get(id);

/** Failed in the outbox, or left with the supervisor. */
export const selectRefusedIds = createSelector(
  selectOutbox,
  ({entries}): string[] => entries.refusedIds(),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** The newest hint from the phone or the socket. It only informs the user and forbids no call. */
export const selectOnline = (state: RootState): boolean =>
  state.api.config.online;

/** For the few screens that can show before there is a profile. */
export const selectTimezone = (state: RootState): string =>
  state.profile.me?.company.timezone ?? 'UTC';
