import {MINUTE_MS} from '@dayhaul/core';
import pLimit from 'p-limit';
import {Platform} from 'react-native';
import BackgroundActions, {
  type BackgroundTaskOptions,
} from 'react-native-background-actions';
import type {BackgroundService, ServiceNotice} from '../location';
import type {Logger} from '../logger';
import type {Permissions} from '../permissions';
import {clock} from './clock';
import {lifecycle} from './lifecycle';
import {STATUS_BAR_ICON} from './statusBarIcon';

const START_TIMEOUT_MS = 10_000;

const untilStopped = (): Promise<void> => new Promise(() => {});

function optionsFor({title, body}: ServiceNotice): BackgroundTaskOptions {
  return {
    taskName: 'Workday',
    taskTitle: title,
    taskDesc: body,
    taskIcon: {name: STATUS_BAR_ICON.name, type: 'drawable'},
    color: STATUS_BAR_ICON.color,
    foregroundServiceType: ['location'],
  };
}

/**
 * The library resolves before the service is up, and stopping it in that gap
 * crashes the app. Its task running is the only sign that Android accepted it.
 */
function launch(notice: ServiceNotice): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.schedule(START_TIMEOUT_MS, () =>
      resolve(false),
    );
    BackgroundActions.start(() => {
      cancelTimeout();
      resolve(true);
      return untilStopped();
    }, optionsFor(notice)).catch(reject);
  });
}

function onAndroid(permissions: Permissions, log: Logger): BackgroundService {
  const inTurn = pLimit(1);
  let wanted = false;

  // From Android 11, a service that starts in the background gets no location.
  const mayLaunch = async (): Promise<boolean> =>
    (await permissions.isGranted('location')) &&
    (lifecycle.isInForeground() || Number(Platform.Version) < 30);

  async function apply(notice: ServiceNotice | null): Promise<void> {
    if (BackgroundActions.isRunning()) {
      await (notice
        ? BackgroundActions.updateNotification(optionsFor(notice))
        : BackgroundActions.stop());
    } else if (notice && (await mayLaunch()) && !(await launch(notice))) {
      // Clears the library's running flag, so that the next call tries again.
      await BackgroundActions.stop();
    }
  }

  function want(notice: ServiceNotice | null): Promise<void> {
    wanted = notice !== null;
    return inTurn(apply, notice).catch(error =>
      log.warn('workday service failed', error),
    );
  }

  // Android brings the service back after killing the app. It stays if a day turns out to be open.
  BackgroundActions.onRestart(
    () => new Promise(end => clock.schedule(MINUTE_MS, () => wanted || end())),
  );

  return {start: want, stop: () => want(null), requestTime: () => () => {}};
}

/** Here the library's task is the half minute that iOS grants an app after it is left. */
const ON_IOS: BackgroundService = {
  start: async () => {},
  stop: async () => {},
  requestTime() {
    const request = (): Promise<void> =>
      BackgroundActions.start(untilStopped, optionsFor({title: '', body: ''}));
    void request();
    // The time may have run out while the app was away.
    const unsubscribe = lifecycle.subscribe(
      inForeground => inForeground && request(),
    );
    return () => {
      unsubscribe();
      void BackgroundActions.stop();
    };
  },
};

/** Call once, while the bundle loads. */
export function createBackgroundService(
  permissions: Permissions,
  log: Logger,
): BackgroundService {
  return Platform.OS === 'android' ? onAndroid(permissions, log) : ON_IOS;
}
