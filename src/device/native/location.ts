import type {Fix} from '@dayhaul/core';
import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {Cancel} from '../clock';
import type {Location} from '../location';
import {clock} from './clock';
import {lifecycle} from './lifecycle';

const INTERVAL_MS = 30_000;
// Only Play Services keeps to the interval; the other providers report every second.
const SHORTEST_GAP_MS = 25_000;

const OPTIONS = {
  enableHighAccuracy: true,
  // The default of 100 m would give a parked truck no second fix.
  distanceFilter: 0,
  interval: INTERVAL_MS,
  fastestInterval: SHORTEST_GAP_MS,
  maximumAge: 0,
};

const onAndroid = Platform.OS === 'android';

function watchPhone(onFix: (fix: Fix) => void): Cancel {
  let lastAt = -Infinity;
  let cancelRetry: Cancel | undefined;
  let watchId = start();

  function start(): number {
    return Geolocation.watchPosition(onPosition, onTrouble, OPTIONS);
  }

  function stop(): void {
    cancelRetry?.();
    Geolocation.clearWatch(watchId);
  }

  function restart(): void {
    stop();
    watchId = start();
  }

  function onPosition({coords, timestamp}: GeolocationResponse): void {
    cancelRetry?.();
    const now = clock.now();
    // Android's fixes are fresh but may bear satellite time. Those of iOS bear
    // the phone's time, and the first is often an old one from its cache.
    const at = onAndroid ? now : Math.round(timestamp);
    if (now - at > INTERVAL_MS || Math.abs(at - lastAt) < SHORTEST_GAP_MS) {
      return;
    }
    lastAt = at;
    onFix({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      at,
    });
  }

  // Android registers no watch while location is switched off. iOS recovers by
  // itself, and would not let a watch start again from the background.
  function onTrouble(): void {
    if (onAndroid) {
      cancelRetry?.();
      cancelRetry = clock.schedule(2 * INTERVAL_MS, restart);
    }
  }

  const unsubscribe = lifecycle.subscribe(inForeground => {
    if (inForeground) {
      restart();
    }
  });

  return () => {
    unsubscribe();
    stop();
  };
}

export function createLocation(): Location {
  Geolocation.setRNConfiguration({
    // iOS gets background fixes only when this library itself asks for "always".
    skipPermissionRequests: onAndroid,
    authorizationLevel: 'always',
    locationProvider: 'playServices',
  });

  // The library gives overlapping watches the same id, so listeners share one.
  const listeners = new Set<(fix: Fix) => void>();
  let stopWatching: Cancel;

  return {
    watch(onFix) {
      if (listeners.size === 0) {
        stopWatching = watchPhone(fix => listeners.forEach(tell => tell(fix)));
      }
      listeners.add(onFix);
      return () => {
        if (listeners.delete(onFix) && listeners.size === 0) {
          stopWatching();
        }
      };
    },
  };
}
