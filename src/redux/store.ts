import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Action,
  type EnhancedStore,
  type StateFromReducersMapObject,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {api, type ApiExtra} from '../api/api';
import type {Cancel, Logger} from '../device';
import type {Outbox} from '../outbox';
import type {StoredValues} from '../storage/storedValues';
import {adjustmentsSchema, adjustmentsSlice} from './adjustmentsSlice';
import {chatSlice} from './chatSlice';
import {fetchedDatesSchema, fetchedDatesSlice} from './fetchedDatesSlice';
import {locationSlice} from './locationSlice';
import {otherDriversReducer} from './otherDrivers';
import {outboxChanged, outboxReducer} from './outboxSlice';
import {persistOutbox, StoredSlices} from './persistence';
import {profileSlice, storedProfileSchema} from './profileSlice';
import {readMarksSchema, readMarksSlice} from './readMarksSlice';
import {settingsSchema, settingsSlice} from './settingsSlice';
import {workdaySchema, workdaySlice} from './workdaySlice';

const reducers = {
  adjustments: adjustmentsSlice.reducer,
  api: api.reducer,
  chat: chatSlice.reducer,
  fetchedDates: fetchedDatesSlice.reducer,
  location: locationSlice.reducer,
  otherDrivers: otherDriversReducer,
  outbox: outboxReducer,
  profile: profileSlice.reducer,
  readMarks: readMarksSlice.reducer,
  settings: settingsSlice.reducer,
  workday: workdaySlice.reducer,
};

interface ThunkParts extends ApiExtra {
  outbox: Outbox;
  log: Logger;
}

export type RootState = StateFromReducersMapObject<typeof reducers>;
export type AppDispatch = ((add: Action<'listenerMiddleware/add'>) => Cancel) &
  ThunkDispatch<RootState, ThunkParts, UnknownAction>;
export type AppThunk<Result> = ThunkAction<
  Result,
  RootState,
  ThunkParts,
  UnknownAction
>;
export type AppStore = {dispatch: AppDispatch} & EnhancedStore<RootState>;

/** Each session has a store of its own, so nothing of one user reaches the next. */
export async function openStore(
  parts: ThunkParts,
  storedValues: StoredValues,
): Promise<AppStore> {
  const {outbox, log} = parts;
  // A service that throws must not fail the save that prompted it.
  const listeners = createListenerMiddleware({
    onError: error => log.warn('a service failed', error),
  });
  const slices = new StoredSlices(storedValues);
  const store = configureStore({
    reducer: combineReducers({
      ...reducers,
      outbox: persistOutbox(outbox, reducers.outbox),
      profile: await slices.persist(profileSlice, storedProfileSchema),
      settings: await slices.persist(settingsSlice, settingsSchema),
      workday: await slices.persist(workdaySlice, workdaySchema),
      adjustments: await slices.persist(adjustmentsSlice, adjustmentsSchema),
      readMarks: await slices.persist(readMarksSlice, readMarksSchema),
      fetchedDates: await slices.persist(fetchedDatesSlice, fetchedDatesSchema),
    }),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: parts},
        // Both checks walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware, api.middleware),
  });
  await new Promise<void>(rehydrated => persistStore(store, null, rehydrated));
  outbox.onChange(view => store.dispatch(outboxChanged(view)));
  store.subscribe(slices.retryFailedWrites);
  return store;
}
