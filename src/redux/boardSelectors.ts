import {createSelector} from '@reduxjs/toolkit';
import {boardApi, selectBoard} from '../api/board';
import type {RootState} from './store';

const selectReviews = boardApi.endpoints.reviews.select(undefined);

const totalOf = (
  count: 'unread' | 'needsReview',
): ((state: RootState) => number) =>
  createSelector(
    (state: RootState) => selectBoard(state).data,
    (drivers = []) => drivers.reduce((sum, driver) => sum + driver[count], 0),
  );

export const selectUnreadCount = totalOf('unread');

/** The board counts only drivers' items, and the list only the pages that it has loaded. */
export const selectReviewCount = createSelector(
  totalOf('needsReview'),
  (state: RootState) => selectReviews(state).data?.pages,
  (ofDrivers, pages = []): number =>
    Math.max(ofDrivers, pages.flatMap(page => page.reviews).length),
);
