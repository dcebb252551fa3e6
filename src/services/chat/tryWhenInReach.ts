import {addListener, isAnyOf} from '@reduxjs/toolkit';
import {api} from '../../api/api';
import type {Cancel} from '../../device';
import type {Session} from '../../session/session';
import {cancelAll} from '../../utils/cancelAll';
import type {RetryLoop} from '../../utils/retryLoop';
import {pollWithoutSocket} from '../pollWithoutSocket';

/** Prompts a loop at every sign of the server. Cancelling stops the loop too. */
export function tryWhenInReach(session: Session, loop: RetryLoop): Cancel {
  const {onOnline, onFocus} = api.internalActions;
  const tryNow = (): void => loop.tryNow();
  return cancelAll(
    session.store.dispatch(
      addListener({matcher: isAnyOf(onOnline, onFocus), effect: tryNow}),
    ),
    pollWithoutSocket(session, tryNow),
    () => loop.stop(),
  );
}
