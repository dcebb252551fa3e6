/* global jest */
// Stands in for native code only, so that each library's JavaScript really runs.
import {randomBytes} from 'node:crypto';
import {NativeModules, Platform, UIManager} from 'react-native';
import {enforceProjects} from './projects';

const native = (methods, rest) => ({
  ...Object.fromEntries(
    [...methods, 'addListener', 'removeListeners'].map(name => [
      name,
      jest.fn(async () => {}),
    ]),
  ),
  ...rest,
});

Object.defineProperty(Platform, 'Version', {
  value: Platform.OS === 'android' ? 36 : '18.0',
});

Object.assign(NativeModules, {
  NotifeeApiModule: native(
    [
      'cancelAllNotificationsWithIds',
      'cancelDisplayedNotification',
      'createChannel',
    ],
    {ANDROID_API_LEVEL: 36, getTriggerNotificationIds: async () => []},
  ),
  Passkey: native(['create', 'get']),
  ReactNativeFs: native(['mkdir', 'stopUpload', 'uploadFiles'], {
    getConstants: () => ({
      DocumentDirectoryPath: '/documents',
      LibraryDirectoryPath: '/library',
    }),
  }),
  RNBackgroundActions: native(['start', 'stop', 'updateNotification']),
  RNBackgroundFetch: native(['configure', 'finish']),
  RNCConfigModule: {
    getConfig: () => ({config: {SERVER_URL: 'https://dayhaul.test'}}),
  },
  RNCDatePicker: native(['open', 'dismiss']),
  RNCGeolocation: native([
    'setConfiguration',
    'startObserving',
    'stopObserving',
  ]),
  RNCImageCropPicker: native(['openPicker', 'cleanSingle']),
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: native(['configure'], {
    getCurrentState: jest.fn(async () => ({type: 'none', isConnected: false})),
  }),
  RNCTimePicker: {},
  RNDeviceInfo: native([], {
    bundleId: 'com.dayhaul.app',
    model: 'Pixel 8',
    getUniqueId: async () => 'phone-1',
  }),
  RNGetRandomValues: {
    getRandomBase64: size => randomBytes(size).toString('base64'),
  },
  RNHapticFeedback: native(['trigger']),
  RNKeychainManager: native([
    'getGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
    'setGenericPasswordForOptions',
  ]),
  RNMapsAirModule: {},
  RNPermissions: native([
    'canScheduleExactAlarms',
    'check',
    'checkLocationAccuracy',
    'checkNotifications',
    'openSettings',
    'request',
    'requestMultiple',
    'requestNotifications',
  ]),
  RNShare: native(['open', 'isBase64File'], {getConstants: () => ({})}),
  SystemCalls: native(['flush'], {
    bootId: jest.fn(() => 'boot'),
    msSinceBoot: jest.fn(() => 60_000),
  }),
});
enforceProjects(NativeModules);

// The preset's AppState never changes; the real one follows `moveApp`.
jest.unmock('react-native/Libraries/AppState/AppState');
NativeModules.AppState = native(['getCurrentAppState'], {
  getConstants: () => ({initialAppState: 'active'}),
});

// As with the Podfile's Google Maps pod.
UIManager.hasViewManagerConfig = name => name === 'AIRGoogleMap';

// Node has these and Hermes does not.
delete global.crypto;
for (const name of [
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  delete Intl[name];
}

// Without it, libraries take this for a remote debugger and skip native code.
global.nativeCallSyncHook = () => {};
global.fetch = jest.fn(() => Promise.reject(new Error('No network in tests')));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The camera, its scanner and the image library get their native objects from Nitro.
jest.mock('react-native-nitro-modules', () => {
  const {hybridObjects} = require('./nitro');
  return {
    NitroModules: {createHybridObject: name => hybridObjects[name] ?? {}},
    callback: f => f && {f},
    getHostComponent: name => name,
  };
});
