import type {Lifecycle} from '../../src/device';
import {lifecycle as browserTab} from '../../src/device/native/lifecycle';
import {onlyChanges} from '../../src/device/native/onlyChanges';
import type {PhoneStore} from './state';

/** The app is in the background when its tab is hidden, or the panel says so. */
export function createLifecycle(store: PhoneStore): Lifecycle {
  const isInForeground = (): boolean =>
    browserTab.isInForeground() && store.get().inForeground;

  return {
    isInForeground,
    subscribe(onChange) {
      const report = onlyChanges(onChange, isInForeground());
      const cancels = [browserTab, store].map(source =>
        source.subscribe(() => report(isInForeground())),
      );
      return () => cancels.forEach(cancel => cancel());
    },
  };
}
