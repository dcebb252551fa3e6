import {addListener} from '@reduxjs/toolkit';
import type {Cancel} from '../../device';
import {
  selectThread,
  selectUnseenByDriver,
  threadActions,
} from '../../redux/chatSlice';
import type {Session} from '../../session/session';
import {cancelAll} from '../../utils/cancelAll';
import {watch} from '../watch';
import {announce, withdrawAnnouncement} from './announce';
import {followThread} from './followThread';

export function followOwnThread(session: Session): Cancel {
  const {device, store, userId} = session;
  let announcedId: string | undefined;
  // Each background job starts the app afresh, and must not ring again for what an earlier run stored.
  const skipStored = addListener({
    actionCreator: threadActions.restored,
    effect() {
      announcedId = selectUnseenByDriver(store.getState(), userId).at(-1)?.id;
    },
  });
  return cancelAll(
    store.dispatch(skipStored),
    followThread(session, userId),
    watch(
      store,
      state => ({
        known: selectThread(state, userId).known,
        newest: selectUnseenByDriver(state, userId).at(-1),
      }),
      ({known, newest}) => {
        if (newest && newest.id !== announcedId) {
          announcedId = newest.id;
          announce(device, newest);
        } else if (!newest && known) {
          withdrawAnnouncement(device, userId);
        }
      },
    ),
    () => withdrawAnnouncement(device, userId),
  );
}
