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

/** The board's count stands in until the list has loaded. It lacks the cards of supervisors' own items. */
export const selectReviewCount = createSelector(
  totalOf('needsReview'),
  (state: RootState) => selectReviews(state).data?.pages[0]?.total,
  (ofDrivers, listed): number => listed ?? ofDrivers,
);
