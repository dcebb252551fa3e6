import type {Fix} from '@dayhaul/core';
import type {
  Cancel,
  Haptics,
  Notice,
  PermissionAnswer,
  PermissionName,
  ServiceNotice,
  StorageLoss,
} from '../../src/device';

/** `ask` has not been granted yet, and will be when the app asks. */
export type PermissionSetting = PermissionAnswer | 'ask';

/** A full disk refuses writes; a failing one refuses reads too. */
export type Disk = 'working' | 'full' | 'failing';

export type Place = Omit<Fix, 'at'>;
export type TimedNotice = Notice & {at: number};

export interface SharedImage {
  fileName: string;
  base64: string;
}

/** What the phone remembers when the app is closed. */
export interface LastingState {
  /** Set before a reload, it keeps the app from starting until it is cleared. */
  appClosed: boolean;
  /** `at` is when the phone was switched on, by its clock as it is set now. */
  boot: {id: string; at: number};
  clockOffsetMs: number;
  disk: Disk;
  permissions: Record<PermissionName, PermissionSetting>;
  place: Place | null;
  /** In the keychain, by install. */
  reservedSeqs: Record<string, number>;
  scheduled: TimedNotice[];
  /** Saved as a session before the app starts, to skip the sign-in screen. */
  signInWith: string | null;
  storageLoss: StorageLoss | null;
  token: string | null;
  tray: TimedNotice[];
}

interface PassingState {
  cameraWorks: boolean;
  codeInView: string | null;
  haptics: Parameters<Haptics['play']>[0][];
  inForeground: boolean;
  service: ServiceNotice | null;
  settingsOpened: boolean;
  shared: SharedImage[];
  sharedText: string | null;
  watchingLocation: boolean;
}

export type PhoneState = LastingState & PassingState;

/** The stand-ins, the panel and the browser tests all meet here. */
export interface PhoneStore {
  get(): PhoneState;
  set(change: Partial<PhoneState>): void;
  subscribe(onChange: () => void): Cancel;
}

const NEW_PHONE: LastingState = {
  appClosed: false,
  boot: {id: '', at: 0},
  clockOffsetMs: 0,
  disk: 'working',
  permissions: {
    alarms: 'granted',
    camera: 'ask',
    location: 'ask',
    notifications: 'ask',
  },
  place: null,
  reservedSeqs: {},
  scheduled: [],
  signInWith: null,
  storageLoss: null,
  token: null,
  tray: [],
};

const AT_LAUNCH: PassingState = {
  cameraWorks: true,
  codeInView: null,
  haptics: [],
  inForeground: true,
  service: null,
  settingsOpened: false,
  shared: [],
  sharedText: null,
  watchingLocation: false,
};

export function createPhoneStore(key: string): PhoneStore {
  const listeners = new Set<() => void>();
  let state: PhoneState = {
    ...NEW_PHONE,
    ...JSON.parse(localStorage.getItem(key) ?? '{}'),
    ...AT_LAUNCH,
  };

  return {
    get: () => state,
    set(change) {
      state = {...state, ...change};
      const lasting = Object.entries(state).filter(
        ([name]) => name in NEW_PHONE,
      );
      localStorage.setItem(key, JSON.stringify(Object.fromEntries(lasting)));
      listeners.forEach(listener => listener());
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
