import type {Cancel} from '../device';
import type {Session} from '../session/session';
import {cancelAll, runWhile} from './runWhile';
import {scheduleReminders} from './scheduleReminders';
import {stayAwake} from './stayAwake';
import {trackLocation} from './trackLocation';

export function driverServices(session: Session): Cancel {
  return runWhile(
    session.store,
    state => state.profile.me?.profile.role === 'driver',
    () =>
      cancelAll(
        trackLocation(session),
        stayAwake(session),
        scheduleReminders(session),
      ),
  );
}
