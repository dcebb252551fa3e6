import pLimit from 'p-limit';
import {Platform} from 'react-native';
import {
  canScheduleExactAlarms,
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {Logger} from '../logger';
import type {
  PermissionAnswer,
  PermissionName,
  Permissions,
} from '../permissions';

const {ANDROID, IOS} = PERMISSIONS;

interface PermissionCalls {
  check(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

const CAMERA = Platform.OS === 'android' ? ANDROID.CAMERA : IOS.CAMERA;

// Approximate location is kilometres off, so on both phones only precise counts.
const androidLocation: PermissionCalls = {
  check: () => check(ANDROID.ACCESS_FINE_LOCATION),
  async request() {
    // Android ignores a request for precise location that comes alone.
    const statuses = await requestMultiple([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    return statuses[ANDROID.ACCESS_FINE_LOCATION];
  },
};

async function ifPrecise(status: PermissionStatus): Promise<PermissionStatus> {
  return status === 'granted' && (await checkLocationAccuracy()) === 'reduced'
    ? 'blocked'
    : status;
}

const iosLocation: PermissionCalls = {
  check: () => check(IOS.LOCATION_WHEN_IN_USE).then(ifPrecise),
  request: () => request(IOS.LOCATION_WHEN_IN_USE).then(ifPrecise),
};

const alarms: PermissionCalls = {
  check: async () =>
    Platform.OS !== 'android' || (await canScheduleExactAlarms())
      ? 'granted'
      : 'denied',
  // Android has no prompt for it, only a page in its settings.
  async request() {
    const status = await alarms.check();
    if (status !== 'granted') {
      await openSettings('alarms');
    }
    return status;
  },
};

const CALLS: Record<PermissionName, PermissionCalls> = {
  alarms,
  camera: {check: () => check(CAMERA), request: () => request(CAMERA)},
  location: Platform.OS === 'android' ? androidLocation : iosLocation,
  notifications: {
    check: async () => (await checkNotifications()).status,
    request: async () =>
      (await requestNotifications(['alert', 'sound'])).status,
  },
};

const ANSWERS: Record<PermissionStatus, PermissionAnswer> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

// Android answers a second request as refused while the first is on screen.
const onePromptAtATime = pLimit(1);

export function createPermissions(log: Logger): Permissions {
  async function answer(
    name: PermissionName,
    call: () => Promise<PermissionStatus>,
  ): Promise<PermissionAnswer> {
    try {
      return ANSWERS[await call()];
    } catch (error) {
      log.warn('permission call failed', error, {name});
      return 'denied';
    }
  }

  return {
    isGranted: async name =>
      (await answer(name, CALLS[name].check)) === 'granted',
    request: name => answer(name, () => onePromptAtATime(CALLS[name].request)),
    openSettings: () =>
      openSettings('application').catch(error =>
        log.warn('settings not opened', error),
      ),
  };
}
