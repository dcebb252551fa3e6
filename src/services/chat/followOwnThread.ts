import type {Cancel} from '../../device';
import {selectUnseenByDriver} from '../../redux/chatSlice';
import type {Session} from '../../session/session';
import {cancelAll} from '../../utils/cancelAll';
import {watch} from '../watch';
import {announce} from './announce';
import {followThread} from './followThread';

export function followOwnThread(session: Session): Cancel {
  const {device, store, userId} = session;
  return cancelAll(
    followThread(session, userId),
    watch(
      store,
      state => selectUnseenByDriver(state, userId).at(-1),
      newest => newest && announce(device, newest),
    ),
  );
}
