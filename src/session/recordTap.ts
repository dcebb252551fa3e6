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
  if (parts.store.getState().location.unsavedCrossings.length > 0) {
    await saveCrossings(parts);
  }
  return recordHere(parts, tap);
}

/** Rejects with `StorageFailed`. Two at once save each crossing once, since the rules drop a repeat. */
export async function saveCrossings(parts: Parts): Promise<void> {
  const {device, store} = parts;
  for (;;) {
    const [crossing] = store.getState().location.unsavedCrossings;
    if (!crossing) {
      return;
    }
    try {
      await recordHere(parts, {type: 'visit', source: 'geofence', ...crossing});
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

function recordHere({outbox, store}: Parts, tap: Tap): Promise<Item[]> {
  const {location, workday} = store.getState();
  return outbox.record(tap, location.lastFix, workday.agreedClock);
}
