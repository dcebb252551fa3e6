import {
  boardDriverSchema,
  type BoardDriver,
  type Message,
  type ReadReceipt,
} from '@dayhaul/core';
import {addListener} from '@reduxjs/toolkit';
import {z} from 'zod';
import {boardApi, selectBoard} from '../api/board';
import type {Cancel} from '../device';
import {threadActions} from '../redux/chatSlice';
import {readerOf} from '../redux/thread';
import type {Session} from '../session/session';
import {announceBoard} from './chat/announceBoard';
import {pollWithoutSocket} from './pollWithoutSocket';
import {startFromCache} from './startFromCache';
import {watch} from './watch';

const CACHE_KEY = 'cache/board';
const cacheSchema = z.array(boardDriverSchema);
const {endpoints, util} = boardApi;

/** Keeps the board live, and a copy on disk so that chats open without signal. */
export function followBoard(session: Session): Cancel {
  const {store, storedValues} = session;
  return startFromCache(storedValues.read(CACHE_KEY, cacheSchema), value => {
    if (value) {
      store.dispatch(
        util.upsertQueryEntries([
          {endpointName: 'board', arg: undefined, value},
        ]),
      );
    }
    return [
      store.dispatch(endpoints.board.initiate(undefined, {forceRefetch: true}))
        .unsubscribe,
      ...keepCopy(session),
      announceBoard(session),
      ...listen(session),
    ];
  });
}

/** States change too often to write each, so the copy is made when it may be the last. */
function keepCopy({device, socket, store, storedValues}: Session): Cancel[] {
  let written: BoardDriver[] | undefined;
  function write(): void {
    const {data} = selectBoard(store.getState());
    if (data && data !== written) {
      written = data;
      storedValues.tryToWrite(CACHE_KEY, data);
    }
  }
  return [
    watch(
      store,
      state => {
        const {fulfilledTimeStamp, data = []} = selectBoard(state);
        const unread = data.reduce((sum, driver) => sum + driver.unread, 0);
        return [fulfilledTimeStamp, unread];
      },
      write,
    ),
    socket.on('disconnect', write),
    device.lifecycle.subscribe(write),
  ];
}

function listen(session: Session): Cancel[] {
  const {socket, store} = session;

  function update(
    driverId: string,
    change: (driver: BoardDriver) => Partial<BoardDriver>,
  ): void {
    store.dispatch(
      util.updateQueryData('board', undefined, drivers => {
        const driver = drivers.find(row => row.driverId === driverId);
        if (driver) {
          Object.assign(driver, change(driver));
        }
      }),
    );
    // An answer that is on its way may have been read before this change.
    if (!selectBoard(store.getState()).isSuccess) {
      store.dispatch(util.invalidateTags(['Board']));
    }
  }

  function refetch(): void {
    store.dispatch(util.invalidateTags(['Board', 'Reviews']));
  }

  function lastUnreadPosition(driverId: string): number {
    const {data} = selectBoard(store.getState());
    const driver = data?.find(row => row.driverId === driverId);
    return driver?.lastUnread?.position ?? 0;
  }

  function countUnread({driverId, position, body}: Message): void {
    // A fetch may have counted it already, or a later message has overtaken it.
    if (lastUnreadPosition(driverId) >= position) {
      refetch();
    } else {
      update(driverId, ({unread}) => ({
        unread: unread + 1,
        lastUnread: {position, body},
      }));
    }
  }

  function countRead({driverId, readBy, unread}: ReadReceipt): void {
    if (readBy === 'company') {
      update(driverId, ({lastUnread}) => ({
        unread,
        lastUnread: unread > 0 ? lastUnread : null,
      }));
    }
  }

  return [
    // Unlike `onOnline`, this also repeats a call that is on its way, which may have missed events.
    socket.on('connect', refetch),
    socket.on('driver:state', state => update(state.driverId, () => state)),
    socket.on('message:new', message => {
      if (readerOf(message) === 'company') {
        countUnread(message);
      }
    }),
    socket.on('message:read', countRead),
    // The answer to this phone's own mark may be the only receipt, but a new message can overtake it.
    store.dispatch(
      addListener({
        actionCreator: threadActions.read,
        effect({payload: receipt}) {
          const coversAll =
            receipt.unread === 0 &&
            receipt.position >= lastUnreadPosition(receipt.driverId);
          if (coversAll || socket.connectionId() === null) {
            countRead(receipt);
          }
        },
      }),
    ),
    socket.on('review:changed', () => {
      store.dispatch(util.invalidateTags(['Reviews']));
    }),
    pollWithoutSocket(session, refetch),
  ];
}
