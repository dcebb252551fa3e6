import type {ItemOf} from '@dayhaul/core';
import {useFocusEffect} from '@react-navigation/native';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {useCallback, useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useSession} from '../../context/SessionContext';
import {useAppSelector} from '../../hooks/useStore';
import {RetryLoop} from '../../utils/retryLoop';
import {readOwnMessages} from '../../redux/outboxThunks';
import {selectOutboxEntry, selectOutboxStatus} from '../../redux/selectors';
import {linesOf, type Line, type Thread} from '../../redux/thread';
import {watch} from '../../services/watch';

/** The thread with the user's own messages merged in. Null until those have been read. */
export function useLines(driverId: string, thread: Thread): Line[] | null {
  const {device, store, userId} = useSession();
  const [own, setOwn] = useState<ItemOf<'message'>[] | null>(null);
  const {messages} = thread;
  // One that the server has lost is in the outbox again, and has no place until it is back.
  const placedIds = useAppSelector(
    state =>
      thread.placedIds.filter(id =>
        [undefined, 'photos'].includes(selectOutboxEntry(state, id)?.state),
      ),
    shallowEqual,
  );

  useFocusEffect(
    useCallback(() => {
      // One read at a time, however fast a backlog drains.
      const reading = new RetryLoop(device.clock, async () => {
        const items = await store
          .dispatch(readOwnMessages(driverId))
          .catch(() => null);
        setOwn(held => copyWithStructuralSharing(held, items ?? held ?? []));
        return items ? 'done' : 'stalled';
      });
      const unwatch = watch(
        store,
        state => selectOutboxStatus(state).waiting,
        () => reading.tryNow(),
      );
      return () => {
        unwatch();
        reading.stop();
      };
    }, [device, store, driverId]),
  );

  return useMemo(
    () => own && linesOf({messages, placedIds}, own, userId),
    [messages, placedIds, own, userId],
  );
}
