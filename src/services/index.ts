import type {Cancel} from '../device';
import type {Session} from '../session/session';
import {cancelAll} from '../utils/cancelAll';
import {followOwnThread} from './chat/followOwnThread';
import {reportReading} from './chat/reportReading';
import {followBoard} from './followBoard';
import {followCompany} from './followCompany';
import {followPhoneClock} from './followPhoneClock';
import {followUnsentAdjustments} from './followUnsentAdjustments';
import {keepRunningWhileSending} from './keepRunningWhileSending';
import {reportStorageLoss} from './reportStorageLoss';
import {followHistory} from './followHistory';
import {runBackgroundService} from './runBackgroundService';
import {scheduleReminders} from './scheduleReminders';
import {syncOnReconnect} from './syncOnReconnect';
import {trackLocation} from './trackLocation';
import {warnIfTrackingStops} from './warnIfTrackingStops';
import {watch} from './watch';

type Service = (session: Session) => Cancel;

/** What runs for as long as a session does, whichever screen shows, or none. */
const SERVICES = {
  everyone: [
    followPhoneClock,
    keepRunningWhileSending,
    syncOnReconnect,
    followHistory,
    followCompany,
    reportReading,
  ],
  driver: [
    trackLocation,
    warnIfTrackingStops,
    runBackgroundService,
    scheduleReminders,
    followOwnThread,
    reportStorageLoss,
  ],
  supervisor: [followBoard, followUnsentAdjustments, reportStorageLoss],
};

/** A role's services wait until the profile has come. */
export function startServices(session: Session): Cancel {
  const start = (services: Service[]): Cancel =>
    cancelAll(...services.map(service => service(session)));
  return cancelAll(
    watch(
      session.store,
      state => state.profile.me?.profile.role,
      role => role && start(SERVICES[role]),
    ),
    start(SERVICES.everyone),
  );
}
