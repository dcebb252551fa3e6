import {addListener} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Cancel} from '../device';
import type {AppStore, RootState} from '../redux/store';
import {cancelAll} from '../utils/cancelAll';

/**
 * Runs `effect` now, and again whenever a field of the selection changes. As in
 * `useEffect`, it may return what stops it.
 */
export function watch<Selection>(
  store: AppStore,
  select: (state: RootState) => Selection,
  effect: (selection: Selection) => Cancel | false | void,
): Cancel {
  let selection = select(store.getState());
  let stopEffect = effect(selection);
  const stop = (): unknown => stopEffect && stopEffect();
  const listener = addListener({
    predicate: () => !shallowEqual(select(store.getState()), selection),
    effect() {
      selection = select(store.getState());
      stop();
      stopEffect = effect(selection);
    },
  });
  return cancelAll(store.dispatch(listener), stop);
}
