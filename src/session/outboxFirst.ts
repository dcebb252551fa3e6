import type {AxiosInstance} from 'axios';
import type {Clock} from '../device';
import {selectOutboxStatus} from '../redux/selectors';
import type {AppStore} from '../redux/store';
import {cancelAll} from '../utils/cancelAll';

/** Photos can take an hour on a thin link, and the screens must not be stale for as long. */
const LONGEST_WAIT_MS = 15_000;

/** Holds each call that is marked `waitsForOutbox` while records or photos are being sent. */
export function putOutboxFirst(
  http: AxiosInstance,
  store: AppStore,
  clock: Clock,
): void {
  const isSending = (): boolean => selectOutboxStatus(store.getState()).sending;

  http.interceptors.request.use(async request => {
    if (request.waitsForOutbox && isSending()) {
      await new Promise<void>(resolve => {
        const stopWaiting = cancelAll(
          clock.schedule(LONGEST_WAIT_MS, () => stopWaiting()),
          store.subscribe(() => isSending() || stopWaiting()),
          resolve,
        );
      });
    }
    return request;
  });
}
