// What the native projects enable, so that a mock refuses what a phone would.
import {readFileSync} from 'node:fs';
import plist from 'plist';
import {Platform} from 'react-native';

const read = file => readFileSync(file, 'utf8').replace(/<!--.*?-->/gs, '');
const captures = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => match[1]);

function manifestEntries() {
  const manifest = read('android/app/src/main/AndroidManifest.xml').replace(
    /<[^>]*tools:node="remove"[^>]*>/g,
    '',
  );
  return [
    ...captures(manifest, /<uses-permission[^>]*permission\.(\w+)"/g),
    ...captures(manifest, /android:(foregroundServiceType="\w+")/g),
  ];
}

function podfileAndPlistEntries() {
  const info = plist.parse(read('ios/Dayhaul/Info.plist'));
  return [
    ...captures(read('ios/Podfile'), /^setup_permissions\(%w\[(.*)\]/gm)
      .flatMap(names => names.split(' '))
      .map(name => `${name} handler`),
    ...Object.keys(info),
    ...(info.UIBackgroundModes ?? []).map(mode => `${mode} mode`),
    ...(info.BGTaskSchedulerPermittedIdentifiers ?? []),
  ];
}

const enabled =
  Platform.OS === 'android' ? manifestEntries() : podfileAndPlistEntries();

const lastWord = name => name.split('.').pop();
const iosPermission = name =>
  ({
    CAMERA: ['Camera handler', 'NSCameraUsageDescription'],
    LOCATION_WHEN_IN_USE: [
      'LocationWhenInUse handler',
      'NSLocationWhenInUseUsageDescription',
    ],
  })[lastWord(name)] ?? [name];

/** The entries that each native call needs, given its arguments. */
const NEEDS = Platform.select({
  android: {
    RNBackgroundActions: {
      start: ({foregroundServiceType: [type]}) => [
        'FOREGROUND_SERVICE',
        `FOREGROUND_SERVICE_${type.toUpperCase()}`,
        `foregroundServiceType="${type}"`,
        'WAKE_LOCK',
      ],
    },
    RNBackgroundFetch: {
      configure: () => ['ACCESS_NETWORK_STATE', 'RECEIVE_BOOT_COMPLETED'],
    },
    RNCImageCropPicker: {openPicker: () => ['WRITE_EXTERNAL_STORAGE']},
    RNCNetInfo: {getCurrentState: () => ['ACCESS_NETWORK_STATE', 'INTERNET']},
    RNHapticFeedback: {trigger: () => ['VIBRATE']},
    RNPermissions: {
      canScheduleExactAlarms: () => ['SCHEDULE_EXACT_ALARM'],
      check: name => [lastWord(name)],
      checkNotifications: () => ['POST_NOTIFICATIONS'],
      request: name => [lastWord(name)],
      requestMultiple: names => names.map(lastWord),
    },
  },
  ios: {
    RNBackgroundFetch: {
      configure: () => ['fetch mode', 'com.transistorsoft.fetch'],
    },
    RNCGeolocation: {
      startObserving: () => [
        'location mode',
        'NSLocationAlwaysAndWhenInUseUsageDescription',
      ],
    },
    RNCImageCropPicker: {openPicker: () => ['NSPhotoLibraryUsageDescription']},
    RNPermissions: {
      check: iosPermission,
      checkLocationAccuracy: () => [
        'LocationAccuracy handler',
        'NSLocationTemporaryUsageDescriptionDictionary',
      ],
      checkNotifications: () => ['Notifications handler'],
      request: iosPermission,
      requestNotifications: () => ['Notifications handler'],
    },
  },
});

/** Makes each mock throw when an entry is missing, whatever answer a test has given it. */
export function enforceProjects(modules) {
  for (const [module, methods] of Object.entries(NEEDS)) {
    for (const [method, needs] of Object.entries(methods)) {
      modules[module][method] = new Proxy(modules[module][method], {
        apply(mock, self, args) {
          const missing = needs(...args).filter(e => !enabled.includes(e));
          if (missing.length > 0) {
            throw new Error(`${module}.${method} needs ${missing.join(', ')}`);
          }
          return mock.apply(self, args);
        },
      });
    }
  }
}
