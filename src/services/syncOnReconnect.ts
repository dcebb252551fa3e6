import {setupListeners} from '@reduxjs/toolkit/query';
import type {Cancel} from '../device';
import {selectOnline} from '../redux/selectors';
import type {Session} from '../session/session';
import {pruneReceivedPhotos} from '../storage/receivedPhotos';
import {cancelAll} from '../utils/cancelAll';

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
  }

  function reachOut(): void {
    socket.connectNow();
    catchUp();
  }

  reachOut();
  void pruneReceivedPhotos(device);
  // `onOnline` and `onFocus` make RTK Query fetch what is in use again.
  return setupListeners(
    store.dispatch,
    (dispatch, {onOnline, onOffline, onFocus}) =>
      cancelAll(
        device.network.subscribe(online => {
          if (!online) {
            dispatch(onOffline());
          } else if (selectOnline(store.getState())) {
            outbox.sendNow();
          } else {
            reachOut();
            dispatch(onOnline());
          }
        }),
        device.lifecycle.subscribe(inForeground => {
          if (inForeground) {
            reachOut();
            dispatch(onFocus());
            void pruneReceivedPhotos(device);
          }
        }),
        socket.on('connect', () => {
          catchUp();
          dispatch(onOnline());
        }),
        // The server hangs up on a deactivated account, and the profile says so.
        socket.on('disconnect', refresh),
      ),
  );
}
