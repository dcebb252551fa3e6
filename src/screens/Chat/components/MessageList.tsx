import {dateIn, MINUTE_MS, type Message} from '@dayhaul/core';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View, type NativeScrollEvent} from 'react-native';
import {Button, IconButton} from '../../../components';
import {useSession} from '../../../context/SessionContext';
import {useNow} from '../../../hooks/useNow';
import {useAppSelector} from '../../../hooks/useStore';
import {selectTimezone} from '../../../redux/selectors';
import {keyOf, type Line} from '../../../redux/thread';
import {loadPageBefore} from '../../../services/chat/pages';
import {radius, size, space, themedStyles, useTheme} from '../../../theme';
import {useMarkSeen} from '../useMarkSeen';
import {MessageRow} from './MessageRow';

interface MessageListProps {
  listRef: RefObject<FlashListRef<Line> | null>;
  /** At least one. */
  lines: Line[];
  /** The position of the server's last message. */
  newest: number;
  unseen: Message[];
}

/** Within this share of its height from the end, the list follows new messages. */
const NEAR_END = 0.2;

const STICK_TO_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};

const typeOf = ({photoId}: Line): string => (photoId ? 'photo' : 'text');

function isFarFromEnd(scroll: NativeScrollEvent): boolean {
  const {contentSize, contentOffset, layoutMeasurement} = scroll;
  return (
    contentSize.height - contentOffset.y >
    (1 + NEAR_END) * layoutMeasurement.height
  );
}

export function MessageList({
  listRef,
  lines,
  newest,
  unseen,
}: MessageListProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const session = useSession();
  const timezone = useAppSelector(selectTimezone);
  const today = dateIn(timezone, useNow(MINUTE_MS));
  const [paging, setPaging] = useState<'idle' | 'busy' | 'failed'>('idle');
  const [scrolledAway, setScrolledAway] = useState(false);
  const markSeen = useMarkSeen(listRef, unseen);
  const {driverId} = lines[0];
  const oldest = lines[0].position ?? 1;

  // The list's own following goes by estimated heights, and falls short when many come at once.
  const followed = useRef(newest);
  useEffect(() => {
    if (newest > followed.current + 1 && !scrolledAway) {
      listRef.current?.scrollToEnd({animated: false});
    }
    followed.current = newest;
  }, [newest, scrolledAway, listRef]);

  function goToNewest(): void {
    listRef.current?.scrollToEnd({animated: false});
  }

  function loadEarlier(): void {
    if (oldest > 1 && paging !== 'busy') {
      setPaging('busy');
      loadPageBefore(session, driverId, oldest).then(
        () => setPaging('idle'),
        () => setPaging('failed'),
      );
    }
  }

  const renderLine = useCallback<ListRenderItem<Line>>(
    ({item, index}) => (
      <MessageRow
        line={item}
        previous={lines[index - 1]}
        timezone={timezone}
        today={today}
      />
    ),
    [lines, timezone, today],
  );

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        data={lines}
        renderItem={renderLine}
        keyExtractor={keyOf}
        getItemType={typeOf}
        tabIndex={0}
        maintainVisibleContentPosition={STICK_TO_NEWEST}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        viewabilityConfigCallbackPairs={markSeen}
        onStartReached={loadEarlier}
        onStartReachedThreshold={2}
        onScroll={event => setScrolledAway(isFarFromEnd(event.nativeEvent))}
        ListHeaderComponent={
          oldest > 1 ? (
            <View style={styles.earlier}>
              {paging === 'busy' ? (
                <ActivityIndicator
                  aria-label={t('common.loading')}
                  color={colors.muted}
                />
              ) : (
                <Button
                  variant="quiet"
                  label={t(`chat.earlier.${paging}`)}
                  onPress={loadEarlier}
                />
              )}
            </View>
          ) : null
        }
      />
      {scrolledAway && (
        <View style={styles.toNewest}>
          {unseen.length > 0 ? (
            <Button
              small
              icon="chevron-down"
              label={t('chat.unseen', {count: unseen.length})}
              variant="secondary"
              style={styles.unseen}
              onPress={goToNewest}
            />
          ) : (
            <IconButton
              icon="chevron-down"
              variant="outlined"
              label={t('chat.newest')}
              onPress={goToNewest}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  list: {flex: 1, borderTopWidth: 1, borderTopColor: colors.border},
  content: {paddingBottom: space.sm},
  earlier: {minHeight: size.target, justifyContent: 'center'},
  // Outlined, so that it stands out over the bubbles of either side.
  unseen: {
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  toNewest: {
    position: 'absolute',
    right: space.lg,
    bottom: space.sm,
    borderRadius: radius.round,
    boxShadow: shadows.floating,
  },
}));
