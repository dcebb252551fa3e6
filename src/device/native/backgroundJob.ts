import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type {Logger} from '../logger';
import {lifecycle} from './lifecycle';

const SCHEDULE = {
  minimumFetchInterval: 15,
  // The rest is Android's. iOS picks its own moments.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  enableHeadless: true,
  startOnBoot: true,
};

/** Has the system run `job` now and then, also with the app closed. Call it while the bundle loads. */
export function registerBackgroundJob(
  job: () => Promise<void>,
  log: Logger,
): void {
  async function run(taskId: string): Promise<void> {
    await job().catch(error => log.warn('background job failed', error));
    BackgroundFetch.finish(taskId);
  }

  async function giveUp(taskId: string): Promise<void> {
    log.info('background job out of time');
    BackgroundFetch.finish(taskId);
  }

  function schedule(): void {
    // iOS refuses while Background App Refresh is off.
    BackgroundFetch.configure(SCHEDULE, run, giveUp).catch(error =>
      log.warn('background job not scheduled', error),
    );
  }

  BackgroundFetch.registerHeadlessTask(({taskId, timeout}) =>
    timeout ? giveUp(taskId) : run(taskId),
  );
  // Scheduling hands over the run that iOS launched the app for, but ends Android's.
  if (Platform.OS === 'ios' || lifecycle.isInForeground()) {
    schedule();
  }
  lifecycle.subscribe(inForeground => inForeground && schedule());
}
