import type {Cancel} from '../device';
import {selectOutboxStatus} from '../redux/selectors';
import type {Session} from '../session/session';
import {watch} from './watch';

/** A driver pockets the phone right after End day, and iOS would suspend the app in mid-call. */
export function keepRunningWhileSending({device, store}: Session): Cancel {
  return watch(
    store,
    state => {
      const {checking, sendable, sending} = selectOutboxStatus(state);
      return sending || checking || sendable > 0;
    },
    busy => busy && device.backgroundService.requestTime(),
  );
}
