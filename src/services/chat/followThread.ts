import type {Message} from '@dayhaul/core';
import type {Cancel} from '../../device';
import type {StoredValueKey} from '../../storage/storedValues';
import {RetryLoop} from '../../utils/retryLoop';
import {selectThread, threadActions} from '../../redux/chatSlice';
import {markMade} from '../../redux/readMarksSlice';
import {lastPosition, sideOf, threadSchema, toStored} from '../../redux/thread';
import type {Session} from '../../session/session';
import {startFromCache} from '../startFromCache';
import {watch} from '../watch';
import {catchUp} from './pages';
import {tryWhenInReach} from './tryWhenInReach';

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
      markReading(session, driverId),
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
    const {thread} = selectThread(store.getState(), driverId);
    // Until the thread has been compared with the server's, its positions may be from before a restore.
    const compared = !catching.running && !catching.stalled;
    if (compared && message.position === lastPosition(thread.messages) + 1) {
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
    tryWhenInReach(session, catching),
  ];
}

/** Leaves a mark for `reportReading`, which goes on when this thread is closed. */
function markReading({store, userId}: Session, driverId: string): Cancel {
  const side = sideOf(userId, driverId);
  return watch(
    store,
    state => {
      const {messages, seenUpTo, readUpTo} = selectThread(
        state,
        driverId,
      ).thread;
      return (
        seenUpTo > readUpTo[side] &&
        messages.find(({position}) => position === seenUpTo)
      );
    },
    lastSeen => {
      if (lastSeen) {
        const {position, receivedAt} = lastSeen;
        store.dispatch(markMade({driverId, position, receivedAt}));
      }
    },
  );
}
