import type {Cancel} from '../device';
import type {Session} from '../session/session';
import {driverServices} from './driverServices';
import {followOwnThread} from './chat/followOwnThread';
import {followBoard} from './followBoard';
import {forRole} from './forRole';
import {syncOnReconnect} from './syncOnReconnect';

/** What runs for as long as a session does, whichever screen shows, or none. */
const SERVICES: ((session: Session) => Cancel)[] = [
  driverServices,
  syncOnReconnect,
  forRole('driver', followOwnThread),
  forRole('supervisor', followBoard),
];

export function startServices(session: Session): Cancel {
  const stops = SERVICES.map(start => start(session));
  return () => stops.forEach(stop => stop());
}
