import pLimit from 'p-limit';
import {Platform} from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import type {BackgroundService} from '../location';
import {clock} from './clock';
import {lifecycle} from './lifecycle';
import {permissions} from './permissions';
import {STATUS_BAR_ICON} from './statusBarIcon';

const START_TIMEOUT_MS = 10_000;

interface NoticeText {
  taskTitle: string;
  taskDesc: string;
}

/**
 * The library resolves before the service is up, and stopping it in that gap
 * crashes the app. Its task running is the only sign that Android accepted it.
 */
function launch(text: NoticeText): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.schedule(START_TIMEOUT_MS, () =>
      resolve(false),
    );
    const runUntilStopped = (): Promise<void> => {
      cancelTimeout();
      resolve(true);
      return new Promise(() => {});
    };
    BackgroundActions.start(runUntilStopped, {
      ...text,
      taskName: 'Workday',
      taskIcon: {name: STATUS_BAR_ICON.name, type: 'drawable'},
      color: STATUS_BAR_ICON.color,
      foregroundServiceType: ['location'],
    }).catch(reject);
  });
}

// Without the permission, Android throws where JavaScript cannot catch it.
const mayLaunch = async (): Promise<boolean> =>
  Platform.OS === 'android' &&
  (await permissions.isGranted('location')) &&
  lifecycle.isInForeground();

const inTurn = pLimit(1);

export const backgroundService: BackgroundService = {
  start: ({title, body}) =>
    inTurn(async () => {
      const text = {taskTitle: title, taskDesc: body};
      if (BackgroundActions.isRunning()) {
        await BackgroundActions.updateNotification(text);
      } else if ((await mayLaunch()) && !(await launch(text))) {
        // Clears the library's running flag, so that the next call tries again.
        await BackgroundActions.stop();
      }
    }),
  stop: () =>
    inTurn(async () => {
      if (BackgroundActions.isRunning()) {
        await BackgroundActions.stop();
      }
    }),
};
