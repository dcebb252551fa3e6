import type {Cancel} from '../../device';
import {selectThread, selectUnseenByDriver} from '../../redux/chatSlice';
import type {Session} from '../../session/session';
import {cancelAll} from '../../utils/cancelAll';
import {watch} from '../watch';
import {announce, withdrawAnnouncement} from './announce';
import {followThread} from './followThread';

export function followOwnThread(session: Session): Cancel {
  const {device, store, userId} = session;
  return cancelAll(
    followThread(session, userId),
    watch(
      store,
      state => ({
        known: selectThread(state, userId).known,
        newest: selectUnseenByDriver(state, userId).at(-1),
      }),
      ({known, newest}) =>
        newest
          ? announce(device, newest)
          : known && withdrawAnnouncement(device, userId),
    ),
    () => withdrawAnnouncement(device, userId),
  );
}
