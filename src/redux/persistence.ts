import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistConfig, type Storage} from 'redux-persist';
import type {z} from 'zod';
import type {Outbox, OutboxView} from '../outbox';
import {ignoreStorageFailure} from '../storage/disk';
import type {StoredValueKey, StoredValues} from '../storage/storedValues';

/** Where each slice that outlives a restart is kept. */
export const SLICE_KEYS = {
  profile: 'cache/profile',
  settings: 'state/settings',
  workday: 'cache/workday',
  adjustments: 'cache/adjustments',
  readMarks: 'cache/readMarks',
  fetchedDates: 'cache/fetchedDates',
} as const;

/** Keeps slices of the store among the user's stored values. */
export class StoredSlices {
  private readonly storedValues: StoredValues;
  private readonly newest = new Map<StoredValueKey, unknown>();
  private readonly failed = new Set<StoredValueKey>();

  constructor(storedValues: StoredValues) {
    this.storedValues = storedValues;
  }

  /** Reads first, and rejects when that fails: redux-persist would write empty state over the row. */
  async persist<State>(
    {name, reducer}: {name: keyof typeof SLICE_KEYS; reducer: Reducer<State>},
    schema: z.ZodType<State>,
  ): Promise<Reducer<State>> {
    const key = SLICE_KEYS[name];
    const stored = await this.storedValues.read(key, schema);
    const engine: Storage = {
      getItem: async () => stored,
      setItem: (_, state) => this.write(key, state),
      removeItem: () => this.storedValues.remove(key),
    };
    return persisted(key, engine, reducer);
  }

  /** redux-persist would try again only when that slice changes. */
  retryFailedWrites = (): void => {
    this.failed.forEach(key => this.write(key, this.newest.get(key)));
  };

  private async write(key: StoredValueKey, state: unknown): Promise<void> {
    this.newest.set(key, state);
    this.failed.delete(key);
    await this.storedValues.write(key, state).catch(error => {
      ignoreStorageFailure(error);
      this.failed.add(key);
    });
  }
}

/** Only rehydrates: the outbox has written every row before the store hears of it. */
export function persistOutbox(
  outbox: Outbox,
  reducer: Reducer<OutboxView>,
): Reducer<OutboxView> {
  const engine: Storage = {
    getItem: async () => outbox.view(),
    setItem: async () => {},
    removeItem: async () => {},
  };
  return persisted('outbox', engine, reducer);
}

function persisted<State>(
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
