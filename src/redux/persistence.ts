import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistConfig, type Storage} from 'redux-persist';
import type {Outbox} from '../outbox';
import {ignoreStorageFailure} from '../storage/disk';
import type {StoredValueKey, StoredValues} from '../storage/storedValues';

export const PROFILE_KEY: StoredValueKey = 'cache/profile';
export const SETTINGS_KEY: StoredValueKey = 'state/settings';
export const WORKDAY_KEY: StoredValueKey = 'state/workday';

/**
 * redux-persist writes empty state over a row that it failed to read. This
 * engine exists only after a good read, so that cannot happen.
 */
export async function storedValueEngine(
  storedValues: StoredValues,
  name: StoredValueKey,
): Promise<Storage & {retryFailedWrite(): void}> {
  const stored = await storedValues.read(name);
  let newest: unknown;
  let failed = false;

  async function write(state: unknown): Promise<void> {
    newest = state;
    failed = false;
    await storedValues.write(name, state).catch(error => {
      ignoreStorageFailure(error);
      failed = true;
    });
  }

  return {
    getItem: async () => stored,
    setItem: (_, state) => write(state),
    removeItem: () => storedValues.remove(name),
    // redux-persist would try again only when this slice changes.
    retryFailedWrite: () => failed && write(newest),
  };
}

/** Only rehydrates: the outbox has written every row before the store hears of it. */
export function outboxEngine(outbox: Outbox): Storage {
  return {
    getItem: async () => outbox.view(),
    setItem: async () => {},
    removeItem: async () => {},
  };
}

export function persisted<State>(
  key: string,
  storage: Storage,
  reducer: Reducer<State>,
): Reducer<State> {
  // Without `timeout: 0`, a slow read counts as an empty one.
  const config: PersistConfig<State> & {deserialize: false} = {
    key,
    storage,
    timeout: 0,
    serialize: false,
    deserialize: false,
  };
  return persistReducer(config, reducer) as Reducer<State>;
}
