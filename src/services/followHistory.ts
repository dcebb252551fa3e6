import {dateIn, DAY_MS} from '@dayhaul/core';
import {api} from '../api/api';
import type {Cancel} from '../device';
import {adjustmentsLearned} from '../redux/adjustmentsSlice';
import {loadHistory} from '../redux/history';
import {selectCurrentDate} from '../redux/journeySelectors';
import {
  selectJourneys,
  selectOpenJourney,
  selectOutboxStatus,
} from '../redux/selectors';
import type {Session} from '../session/session';
import {cancelAll} from '../utils/cancelAll';
import {watch} from './watch';

/** Has an open Timeline or Hours ask again whenever the server holds more of its driver. */
export function followHistory(session: Session): Cancel {
  const {socket, store} = session;
  function refetch(id?: string): void {
    store.dispatch(api.util.invalidateTags([{type: 'History', id}]));
  }
  return cancelAll(
    watch(
      store,
      state => selectOutboxStatus(state).sendable === 0,
      allSent => allSent && refetch(),
    ),
    completeOldDateOnHome(session),
    socket.on('driver:state', ({driverId}) => refetch(driverId)),
    socket.on('message:new', message => {
      if (message.adjustment) {
        store.dispatch(adjustmentsLearned({messages: [message]}));
      }
    }),
  );
}

/** A day left open keeps Home on its date, whose other journeys are no longer among the recent ones. */
function completeOldDateOnHome({
  device: {clock, log},
  store,
  userId,
}: Session): Cancel {
  return watch(
    store,
    state => ({
      timezone: state.profile.me?.company.timezone,
      openSince: selectOpenJourney(state)?.startedAt,
      newestSince: selectJourneys(state).at(-1)?.startedAt,
    }),
    ({timezone}) => {
      const date = selectCurrentDate(store.getState(), userId, clock.now());
      if (timezone && date < dateIn(timezone, clock.now() - DAY_MS)) {
        store
          .dispatch(loadHistory({driverId: userId, date}))
          .catch(error => log.warn('date on Home not completed', error));
      }
    },
  );
}
