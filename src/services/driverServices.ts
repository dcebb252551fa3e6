import {forRole} from './forRole';
import {cancelAll} from './runWhile';
import {scheduleReminders} from './scheduleReminders';
import {runBackgroundService} from './runBackgroundService';
import {trackLocation} from './trackLocation';

export const driverServices = forRole('driver', session =>
  cancelAll(
    trackLocation(session),
    runBackgroundService(session),
    scheduleReminders(session),
  ),
);
