import {forRole} from './forRole';
import {cancelAll} from './runWhile';
import {scheduleReminders} from './scheduleReminders';
import {stayAwake} from './stayAwake';
import {trackLocation} from './trackLocation';

export const driverServices = forRole('driver', session =>
  cancelAll(
    trackLocation(session),
    stayAwake(session),
    scheduleReminders(session),
  ),
);
