import type {Fix} from '@dayhaul/core';
import type {Cancel} from './clock';

export interface Location {
  /** Reports a fix about every 30 s, moving or parked. Needs location permission. */
  watch(onFix: (fix: Fix) => void): Cancel;
}

export interface ServiceNotice {
  title: string;
  body: string;
}

/** Keeps JavaScript running on Android. On iOS the location watch does that. */
export interface BackgroundService {
  /**
   * Starts only with location permission, and from Android 11 only in the
   * foreground. While it runs, another call just changes the notice.
   */
  start(notice: ServiceNotice): Promise<void>;
  stop(): Promise<void>;
  /** Until cancelled, iOS lets the app run on for about 30 s after it is left. */
  requestTime(): Cancel;
}
