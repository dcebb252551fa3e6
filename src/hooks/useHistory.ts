import type {DateTotals} from '@dayhaul/core';
import {useIsFocused} from '@react-navigation/native';
import {
  datesOf,
  historyQuery,
  type HistoryReply,
  type HistoryRequest,
} from '../redux/history';
import {selectIsUser, selectTotalsOf} from '../redux/journeySelectors';
import {useAppSelector} from './useStore';

export interface History {
  /** The minutes of each date asked for. */
  totals: DateTotals[];
  reply: HistoryReply | undefined;
  /** The server has answered for these dates, now or earlier, so that none means none. */
  known: boolean;
  /** Why the last try failed. */
  error: unknown;
  retry(): void;
}

/** Keeps some dates of a driver's journeys complete for as long as the screen is in front. */
export function useHistory(request: HistoryRequest, now: number): History {
  const {driverId} = request;
  const dates = datesOf(request);
  const {refetch} = historyQuery.useQuerySubscription(request, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });
  const {currentData: reply, error} = historyQuery.useQueryState(request);
  const totalsOf = useAppSelector(state => selectTotalsOf(state, driverId));
  const fetchedBefore = useAppSelector(
    state =>
      selectIsUser(state, driverId) &&
      dates.every(date => state.fetchedDates.dates.includes(date)),
  );
  return {
    totals: totalsOf(dates, now),
    reply,
    // Until a try has ended, the phone's own records may still be on their way.
    known: reply !== undefined || (fetchedBefore && error !== undefined),
    error,
    retry: refetch,
  };
}
