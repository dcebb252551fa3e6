import type {Fix} from '@dayhaul/core';
import type {BackgroundService, Clock, Location} from '../../src/device';
import type {PhoneStore, Place} from './state';

const FIX_EVERY_MS = 30_000;

export interface Gps extends Location {
  /** Reports one fix to whoever is watching. */
  sendFix(place: Place): void;
}

export function createGps(store: PhoneStore, clock: Clock): Gps {
  const watchers = new Set<(fix: Fix) => void>();

  function report(onFix: (fix: Fix) => void, place: Place | null): void {
    if (place && store.get().permissions.location === 'granted') {
      onFix({...place, at: clock.now()});
    }
  }

  return {
    sendFix: place => watchers.forEach(onFix => report(onFix, place)),
    watch(onFix) {
      let cancelNext = clock.schedule(0, function reportPlace() {
        cancelNext = clock.schedule(FIX_EVERY_MS, reportPlace);
        report(onFix, store.get().place);
      });
      watchers.add(onFix);
      store.set({watchingLocation: true});
      return () => {
        cancelNext();
        watchers.delete(onFix);
        store.set({watchingLocation: watchers.size > 0});
      };
    },
  };
}

export function createBackgroundService(store: PhoneStore): BackgroundService {
  return {
    async start(notice) {
      const {service, inForeground, permissions} = store.get();
      if (service || (inForeground && permissions.location === 'granted')) {
        store.set({service: notice});
      }
    },
    stop: async () => store.set({service: null}),
    requestTime: () => () => {},
  };
}
