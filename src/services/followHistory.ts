import {api} from '../api/api';
import type {Cancel} from '../device';
import {adjustmentsLearned} from '../redux/adjustmentsSlice';
import {selectOutboxStatus} from '../redux/selectors';
import type {Session} from '../session/session';
import {cancelAll} from '../utils/cancelAll';
import {watch} from './watch';

/** Has an open Timeline or Hours ask again whenever the server holds more of its driver. */
export function followHistory({socket, store}: Session): Cancel {
  function refetch(id?: string): void {
    store.dispatch(api.util.invalidateTags([{type: 'History', id}]));
  }
  return cancelAll(
    watch(
      store,
      state => selectOutboxStatus(state).sendable === 0,
      allSent => allSent && refetch(),
    ),
    socket.on('driver:state', ({driverId}) => refetch(driverId)),
    socket.on('message:new', message => {
      if (message.adjustment) {
        store.dispatch(adjustmentsLearned({messages: [message]}));
      }
    }),
  );
}
