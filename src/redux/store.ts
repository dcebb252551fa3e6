import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Action,
  type EnhancedStore,
  type StateFromReducersMapObject,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';
import {persistStore} from 'redux-persist';
import {api, type ApiExtra} from '../api/api';
import type {Cancel, Logger} from '../device';
import type {Outbox} from '../outbox';
import {chatSlice} from './chatSlice';
import {locationSlice} from './locationSlice';
import {outboxChanged, outboxReducer} from './outboxSlice';
import {
  storedValueEngine,
  outboxEngine,
  persisted,
  PROFILE_KEY,
  SETTINGS_KEY,
  WORKDAY_KEY,
} from './persistence';
import {profileSlice} from './profileSlice';
import {settingsSlice} from './settingsSlice';
import {workdaySlice} from './workdaySlice';

const reducers = {
  api: api.reducer,
  chat: chatSlice.reducer,
  location: locationSlice.reducer,
  outbox: outboxReducer,
  profile: profileSlice.reducer,
  settings: settingsSlice.reducer,
  workday: workdaySlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;
export type AppDispatch = ((add: Action<'listenerMiddleware/add'>) => Cancel) &
  ThunkDispatch<RootState, ApiExtra, UnknownAction>;
export type AppStore = {dispatch: AppDispatch} & EnhancedStore<RootState>;

/** Each session has a store of its own, so nothing of one user reaches the next. */
export async function openStore(
  outbox: Outbox,
  http: AxiosInstance,
  log: Logger,
): Promise<AppStore> {
  // A service that throws must not fail the save that prompted it.
  const listeners = createListenerMiddleware({
    onError: error => log.warn('a service failed', error),
  });
  const profile = await storedValueEngine(outbox.storedValues, PROFILE_KEY);
  const settings = await storedValueEngine(outbox.storedValues, SETTINGS_KEY);
  const workday = await storedValueEngine(outbox.storedValues, WORKDAY_KEY);
  const store = configureStore({
    reducer: combineReducers({
      ...reducers,
      outbox: persisted('outbox', outboxEngine(outbox), reducers.outbox),
      profile: persisted('profile', profile, reducers.profile),
      settings: persisted('settings', settings, reducers.settings),
      workday: persisted('workday', workday, reducers.workday),
    }),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: {http}},
        // Both checks walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware, api.middleware),
  });
  await new Promise<void>(rehydrated => persistStore(store, null, rehydrated));
  outbox.onChange(view => store.dispatch(outboxChanged(view)));
  store.subscribe(profile.retryFailedWrite);
  store.subscribe(settings.retryFailedWrite);
  return store;
}
