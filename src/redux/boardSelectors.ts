import type {BoardDriver} from '@dayhaul/core';
import {createSelector} from '@reduxjs/toolkit';
import {boardApi, selectBoard} from '../api/board';
import type {RootState} from './store';

const selectReviews = boardApi.endpoints.reviews.select(undefined);

/** What has been read here is not unread, though the server may not know yet. */
export const selectDrivers = createSelector(
  (state: RootState) => selectBoard(state).data,
  (state: RootState) => state.readMarks.byDriver,
  (drivers, marks): BoardDriver[] | undefined =>
    drivers?.map(driver =>
      driver.lastUnread &&
      driver.lastUnread.position <= marks[driver.driverId]?.position
        ? {...driver, unread: 0, lastUnread: null}
        : driver,
    ),
);

/** Undefined on a driver's phone, which has no board. */
export const selectDriver = (
  state: RootState,
  driverId: string,
): BoardDriver | undefined =>
  selectDrivers(state)?.find(driver => driver.driverId === driverId);

const totalOf = (
  count: 'unread' | 'needsReview',
): ((state: RootState) => number) =>
  createSelector(selectDrivers, (drivers = []) =>
    drivers.reduce((sum, driver) => sum + driver[count], 0),
  );

export const selectUnreadCount = totalOf('unread');

/** The board's count stands in until the list has loaded. It lacks the cards of supervisors' own items. */
export const selectReviewCount = createSelector(
  totalOf('needsReview'),
  (state: RootState) => selectReviews(state).data?.pages[0]?.total,
  (ofDrivers, listed): number => listed ?? ofDrivers,
);
