import {api, STALE_ON_RECONNECT} from '../api/api';
import type {Cancel} from '../device';
import {connectionChanged} from '../redux/connectionSlice';
import {selectOnline} from '../redux/selectors';
import type {Session} from '../session/session';

/** Sends and refreshes at every sign that the server may be within reach. */
export function syncOnReconnect({
  device,
  outbox,
  socket,
  store,
  refresh,
}: Session): Cancel {
  function catchUp(): void {
    outbox.sendNow();
    refresh();
    store.dispatch(api.util.invalidateTags([...STALE_ON_RECONNECT]));
  }

  function reachOut(): void {
    socket.connectNow();
    catchUp();
  }

  const stops = [
    device.network.subscribe(online => {
      const wasOnline = selectOnline(store.getState());
      store.dispatch(connectionChanged(online));
      if (online && !wasOnline) {
        reachOut();
      } else if (online) {
        outbox.sendNow();
      }
    }),
    device.lifecycle.subscribe(inForeground => {
      if (inForeground) {
        reachOut();
        void outbox.prune();
      }
    }),
    socket.on('connect', () => {
      store.dispatch(connectionChanged(true));
      catchUp();
    }),
    // The server hangs up on a deactivated account, and the profile says so.
    socket.on('disconnect', refresh),
    socket.on('company:changed', () => {
      refresh();
      store.dispatch(api.util.invalidateTags(['People', 'Board']));
    }),
  ];
  reachOut();
  void outbox.prune();
  return () => stops.forEach(stop => stop());
}
