import type {Message} from '@dayhaul/core';
import {useIsFocused} from '@react-navigation/native';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useSyncExternalStore, type RefObject} from 'react';
import {useSession} from '../../context/SessionContext';
import {threadActions} from '../../redux/chatSlice';
import type {Line} from '../../redux/thread';

/** Most of the message shows, or, if it is too long for that, it fills half of the list. */
const IN_VIEW = [
  {itemVisiblePercentThreshold: 60},
  {viewAreaCoveragePercentThreshold: 50},
];

/** A message counts as read once it has been in view, with its thread in front of the user. The list takes the result. */
export function useMarkSeen(
  list: RefObject<FlashListRef<Line> | null>,
  unseen: Message[],
): FlashListProps<Line>['viewabilityConfigCallbackPairs'] {
  const {device, store} = useSession();
  const inForeground = useSyncExternalStore(
    device.lifecycle.subscribe,
    device.lifecycle.isInForeground,
  );
  const looking = useIsFocused() && inForeground;
  const newest = unseen.at(-1);
  const laidOut = useRef(false);

  // The list speaks up only when other rows come into view. Asked before its layout, it throws.
  useEffect(() => {
    if (looking && newest && laidOut.current) {
      list.current?.recomputeViewableItems();
    }
  }, [list, looking, newest]);

  return IN_VIEW.map(viewabilityConfig => ({
    viewabilityConfig,
    onViewableItemsChanged({viewableItems}) {
      laidOut.current = true;
      const seen = unseen
        .filter(message => viewableItems.some(({item}) => item === message))
        .at(-1);
      if (looking && seen) {
        const {driverId, position} = seen;
        store.dispatch(threadActions.seen({driverId, position}));
      }
    },
  }));
}
