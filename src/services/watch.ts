import {shallowEqual} from 'react-redux';
import type {Cancel} from '../device';
import type {AppStore, RootState} from '../redux/store';

/** Calls `onChange` now, and again whenever a field of the selection changes. */
export function watch<Selection>(
  store: AppStore,
  select: (state: RootState) => Selection,
  onChange: (selection: Selection) => void,
): Cancel {
  let seen = select(store.getState());
  const stop = store.subscribe(() => {
    const selection = select(store.getState());
    if (!shallowEqual(selection, seen)) {
      seen = selection;
      onChange(selection);
    }
  });
  onChange(seen);
  return stop;
}
