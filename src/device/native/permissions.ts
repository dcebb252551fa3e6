import pLimit from 'p-limit';
import {Platform} from 'react-native';
import {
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

const CALLS: Record<PermissionName, PermissionCalls> = {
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

export const permissions: Permissions = {
  isGranted: async name => ANSWERS[await CALLS[name].check()] === 'granted',
  request: async name => ANSWERS[await onePromptAtATime(CALLS[name].request)],
  openSettings: () => openSettings('application'),
};
