import {idNamedBy, idsIn, type Journey, type Names} from '@dayhaul/core';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {selectJourneys} from './selectors';
import {NO_NAMES} from './setupLists';
import type {RootState} from './store';

/** Every name that this phone knows, also of things that are deleted or no longer assigned. */
export const selectNames = createSelector(
  (state: RootState): Names => state.profile.me ?? NO_NAMES,
  (state: RootState) => state.profile.unlisted,
  (listed, unlisted): Names => ({
    vehicles: [...listed.vehicles, ...unlisted.vehicles],
    templates: [...listed.templates, ...unlisted.templates],
    sites: [...listed.sites, ...unlisted.sites],
  }),
);

const idsNamedIn = weakMapMemoize(({steps}: Journey): string[] =>
  [...new Set(steps.map(step => idNamedBy(step.record)))].filter(
    id => id !== undefined,
  ),
);

/** What recent records refer to and the phone has no name for, as when another phone made them. */
export const selectNamelessIds = createSelector(
  selectJourneys,
  createSelector(selectNames, idsIn),
  (journeys, named): string[] =>
    [...new Set(journeys.flatMap(idsNamedIn))].filter(id => !named.has(id)),
);
