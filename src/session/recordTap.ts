import type {Item, Tap} from '@dayhaul/core';
import type {Device} from '../device';
import type {Outbox} from '../outbox';
import {crossingFailed, crossingSettled} from '../redux/locationSlice';
import type {AppStore} from '../redux/store';
import {StorageFailed} from '../storage/disk';

interface Parts {
  device: Device;
  outbox: Outbox;
  store: AppStore;
}

/** Crossings that wait are saved first, so that no day ends without them. */
export async function recordTap(parts: Parts, tap: Tap): Promise<Item[]> {
  const {lastFix, unsavedCrossings} = parts.store.getState().location;
  if (unsavedCrossings.length > 0) {
    await saveCrossings(parts);
  }
  return parts.outbox.record(tap, lastFix);
}

/** Rejects with `StorageFailed`. Two at once save each crossing once, since the rules drop a repeat. */
export async function saveCrossings({
  device,
  outbox,
  store,
}: Parts): Promise<void> {
  for (;;) {
    const {lastFix, unsavedCrossings} = store.getState().location;
    const [crossing] = unsavedCrossings;
    if (!crossing) {
      return;
    }
    try {
      await outbox.record(
        {type: 'visit', source: 'geofence', ...crossing},
        lastFix,
      );
    } catch (error) {
      if (error instanceof StorageFailed) {
        store.dispatch(crossingFailed());
        throw error;
      }
      // The day ended in the same instant, or on another phone.
      device.log.warn('crossing dropped', error);
    }
    store.dispatch(crossingSettled(crossing));
  }
}
