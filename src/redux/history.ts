import {
  datesOfPeriod,
  fingerprintOf,
  journeysSince,
  recordsOf,
  shiftDate,
  startOfDate,
  type Period,
  type SummaryReply,
  type TimelineReply,
} from '@dayhaul/core';
import {api, isRefetch} from '../api/api';
import {toErrorBody} from '../api/http';
import {StorageFailed} from '../storage/disk';
import {adjustmentsLearned} from './adjustmentsSlice';
import {datesFetched} from './fetchedDatesSlice';
import {
  selectAdjustmentsOf,
  selectCountedJourneysOf,
  selectIsUser,
} from './journeySelectors';
import {recordsFetched} from './otherDrivers';
import {namesLearned} from './profileSlice';
import {selectOutboxEntry, selectTimezone} from './selectors';
import type {AppDispatch, AppThunk, RootState} from './store';

const STORAGE_UNREADABLE = 'storage_unreadable';
/** Keeps the address short enough for any proxy. */
const MOST_FINGERPRINTS = 300;

/** One date of a driver, or the whole `range` that holds it. */
export interface HistoryRequest {
  driverId: string;
  date: string;
  range?: Period;
}

/** What the server says about the dates. Their records and adjustments go to the store instead. */
export type HistoryReply = Partial<
  Omit<TimelineReply & SummaryReply, 'records' | 'neighbours' | 'adjustments'>
>;

export function datesOf({date, range}: HistoryRequest): string[] {
  return range ? datesOfPeriod(range, date) : [date];
}

/** Completes a driver's journeys for some dates: from the phone first, then with what only the server has. */
export function loadHistory(
  request: HistoryRequest,
  waitsForOutbox = false,
): AppThunk<Promise<HistoryReply>> {
  return async (dispatch, getState, {http, outbox, log}) => {
    const {driverId, range} = request;
    const dates = datesOf(request);
    const timezone = selectTimezone(getState());
    // With a day to spare, since a changed clock moves a journey from the times stamped on it.
    const from = startOfDate(timezone, shiftDate(dates[0], -1));
    const to = startOfDate(timezone, shiftDate(dates[0], dates.length + 1));
    const isUser = selectIsUser(getState(), driverId);
    if (isUser) {
      await outbox.loadJourneys(from, to);
    }

    const held = fingerprintsBetween(getState(), driverId, from, to);
    // Taken before the call, since its answer may be older than an adjustment that comes meanwhile.
    const replacing = selectAdjustmentsOf(getState(), driverId).filter(
      ({position, adjustment}) => position && dates.includes(adjustment.date),
    );
    const {data} = await http.get<Partial<TimelineReply & SummaryReply>>(
      range ? '/summary' : '/timeline',
      {params: {...request, held: held.join() || 'none'}, waitsForOutbox},
    );
    const {
      records: ofDates = [],
      neighbours = [],
      adjustments = [],
      ...reply
    } = data;
    const records = [...ofDates, ...neighbours];
    if (reply.names) {
      dispatch(namesLearned(reply.names));
    }
    if (isUser) {
      await outbox.adopt(records).then(
        () => dispatch(datesFetched(dates)),
        (error: unknown) => log.warn('history not stored', error),
      );
    } else {
      dispatch(recordsFetched({driverId, records}));
    }
    dispatch(adjustmentsLearned({messages: adjustments, replacing}));
    return reply;
  };
}

/** Unsent and refused records are left out, so that a journey matches the server's until someone else adds to it. */
function fingerprintsBetween(
  state: RootState,
  driverId: string,
  from: number,
  to: number,
): string[] {
  const isOnServer = ({id}: {id: string}): boolean =>
    [undefined, 'photos'].includes(selectOutboxEntry(state, id)?.state);
  return journeysSince(selectCountedJourneysOf(state, driverId), from)
    .filter(journey => journey.startedAt < to)
    .slice(0, MOST_FINGERPRINTS)
    .map(journey => fingerprintOf(recordsOf(journey).filter(isOnServer)));
}

/** Whether the query failed because the phone's own records could not be read. */
export function isUnreadable(error: unknown): boolean {
  return toErrorBody(error).code === STORAGE_UNREADABLE;
}

export const historyQuery = api.injectEndpoints({
  endpoints: build => ({
    history: build.query<HistoryReply, HistoryRequest>({
      queryFn: (request, query) =>
        (query.dispatch as AppDispatch)(
          loadHistory(request, isRefetch(query)),
        ).then(
          data => ({data}),
          (error: unknown) => ({
            error:
              error instanceof StorageFailed
                ? {code: STORAGE_UNREADABLE, message: ''}
                : toErrorBody(error),
          }),
        ),
      providesTags: (_reply, _error, {driverId}) => [
        {type: 'History', id: driverId},
      ],
    }),
  }),
}).endpoints.history;
