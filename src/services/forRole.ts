import type {Profile} from '@dayhaul/core';
import type {Cancel} from '../device';
import type {Session} from '../session/session';
import {watch} from './watch';

type Service = (session: Session) => Cancel;

/** Holds a service back until the profile has come and names this role. */
export function forRole(role: Profile['role'], service: Service): Service {
  return session => {
    let stop: Cancel | undefined;
    const unwatch = watch(
      session.store,
      state => state.profile.me?.profile.role === role,
      applies => {
        stop?.();
        stop = applies ? service(session) : undefined;
      },
    );
    return () => {
      unwatch();
      stop?.();
    };
  };
}
