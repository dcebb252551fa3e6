import type {Profile} from '@dayhaul/core';
import type {Cancel} from '../device';
import type {Session} from '../session/session';
import {runWhile} from './runWhile';

type Service = (session: Session) => Cancel;

/** Holds a service back until the profile has come and names this role. */
export function forRole(role: Profile['role'], service: Service): Service {
  return session =>
    runWhile(
      session.store,
      state => state.profile.me?.profile.role === role,
      () => service(session),
    );
}
