import type {Cancel} from '../device';
import type {AppStore, RootState} from '../redux/store';
import {watch} from './watch';

/** Keeps something running for exactly as long as the condition holds. */
export function runWhile(
  store: AppStore,
  holds: (state: RootState) => boolean,
  start: () => Cancel,
): Cancel {
  let stop: Cancel | undefined;
  const stopWatching = watch(store, holds, holding => {
    stop?.();
    stop = holding ? start() : undefined;
  });
  return cancelAll(stopWatching, () => stop?.());
}

export function cancelAll(...cancels: Cancel[]): Cancel {
  return () => cancels.forEach(cancel => cancel());
}
