import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {useSession} from '../../context/SessionContext';
import {threadActions} from '../../redux/chatSlice';
import {sideOf, unseenBy, type Thread} from '../../redux/thread';

/** A message counts as read only while its thread is in front of the user. */
export function useMarkSeen(driverId: string, thread: Thread): void {
  const {device, store, userId} = useSession();
  const focused = useIsFocused();
  const inForeground = useSyncExternalStore(
    device.lifecycle.subscribe,
    device.lifecycle.isInForeground,
  );
  const position = unseenBy(sideOf(userId, driverId), thread).at(-1)?.position;

  useEffect(() => {
    if (position && focused && inForeground) {
      store.dispatch(threadActions.seen({driverId, position}));
    }
  }, [store, driverId, position, focused, inForeground]);
}
