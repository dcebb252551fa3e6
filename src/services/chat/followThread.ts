import type {Message} from '@dayhaul/core';
import {addListener, isAnyOf} from '@reduxjs/toolkit';
import {api} from '../../api/api';
import {sendReadMark} from '../../api/chat';
import type {Cancel} from '../../device';
import type {StoredValueKey} from '../../storage/storedValues';
import {RetryLoop, type TryResult} from '../../utils/retryLoop';
import {selectThread, threadActions} from '../../redux/chatSlice';
import {lastPosition, sideOf, toStored} from '../../redux/thread';
import type {Session} from '../../session/session';
import {pollWithoutSocket} from '../pollWithoutSocket';
import {startFromCache} from '../startFromCache';
import {watch} from '../watch';
import {catchUp} from './pages';
import {threadSchema} from './threadSchema';

/** Keeps a thread in the store, up to date and on disk, until cancelled. */
export function followThread(session: Session, driverId: string): Cancel {
  const {store, storedValues, userId} = session;
  const storageKey: StoredValueKey = `cache/thread/${driverId}`;

  store.dispatch(threadActions.opened(driverId));
  const reading = storedValues.read(storageKey, threadSchema);
  const stop = startFromCache(reading, stored => {
    if (stored) {
      store.dispatch(threadActions.restored({driverId, stored}));
    }
    return [
      watch(
        store,
        state => {
          const {known, thread} = selectThread(state, driverId);
          return known ? thread : undefined;
        },
        thread => {
          if (thread && thread !== stored) {
            storedValues.tryToWrite(storageKey, toStored(thread, userId));
          }
        },
      ),
      ...listen(session, driverId),
      ...reportReading(session, driverId),
    ];
  });
  return () => {
    stop();
    store.dispatch(threadActions.closed(driverId));
  };
}

function listen(session: Session, driverId: string): Cancel[] {
  const {device, socket, store} = session;
  const catching = new RetryLoop(device.clock, () =>
    catchUp(session, driverId),
  );

  function receive(message: Message): void {
    const {thread, known} = selectThread(store.getState(), driverId);
    if (known && message.position === lastPosition(thread.messages) + 1) {
      store.dispatch(threadActions.received({driverId, run: [message]}));
    } else {
      catching.tryNow();
    }
  }

  catching.tryNow();
  return [
    socket.on('message:new', message => {
      if (message.driverId === driverId) {
        receive(message);
      }
    }),
    socket.on('message:read', receipt => {
      store.dispatch(threadActions.read(receipt));
    }),
    ...tryWhenInReach(session, catching),
  ];
}

/** What was read without signal is reported later, also after a restart. */
function reportReading(session: Session, driverId: string): Cancel[] {
  const {device, http, socket, store, userId} = session;
  const readBy = sideOf(userId, driverId);

  async function report(): Promise<TryResult> {
    const {thread} = selectThread(store.getState(), driverId);
    const mark = {driverId, position: thread.seenUpTo};
    try {
      if (mark.position > thread.readUpTo[readBy]) {
        await sendReadMark(http, socket, mark);
        store.dispatch(threadActions.read({...mark, readBy}));
      }
      return 'done';
    } catch {
      return 'stalled';
    }
  }

  const reporting = new RetryLoop(device.clock, report);
  return [
    watch(
      store,
      state => selectThread(state, driverId).thread.seenUpTo,
      () => reporting.tryNow(),
    ),
    ...tryWhenInReach(session, reporting),
  ];
}

function tryWhenInReach(session: Session, loop: RetryLoop): Cancel[] {
  const {onOnline, onFocus} = api.internalActions;
  const tryNow = (): void => loop.tryNow();
  return [
    session.store.dispatch(
      addListener({matcher: isAnyOf(onOnline, onFocus), effect: tryNow}),
    ),
    pollWithoutSocket(session, tryNow),
    () => loop.stop(),
  ];
}
