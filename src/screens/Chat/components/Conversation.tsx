import type {FlashListRef} from '@shopify/flash-list';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {UNREACHABLE} from '../../../api/http';
import {Banner, EmptyState, ErrorState, Skeleton} from '../../../components';
import {useSession} from '../../../context/SessionContext';
import {useDraft} from '../../../hooks/useDraft';
import {useAppSelector} from '../../../hooks/useStore';
import {selectDriver} from '../../../redux/boardSelectors';
import {selectThread} from '../../../redux/chatSlice';
import {lastPosition, sideOf, unseenBy, type Line} from '../../../redux/thread';
import {catchUp} from '../../../services/chat/pages';
import {space} from '../../../theme';
import {findLacking} from '../findLacking';
import {useLines} from '../useLines';
import {Composer, type Writing} from './Composer';
import {MessageList} from './MessageList';

const draftSchema = z.object({
  text: z.string(),
  photoId: z.string().optional(),
});

interface ConversationProps {
  driverId: string;
  /** A list in a hidden tab cannot follow new messages, so it is made afresh on return. */
  putAway?: boolean;
  onAdjustHours?(): void;
}

export function Conversation({
  driverId,
  putAway = false,
  onAdjustHours,
}: ConversationProps): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {thread, known, error} = useAppSelector(state =>
    selectThread(state, driverId),
  );
  const lines = useLines(driverId, thread);
  const draft = useDraft<Writing>(`chat/${driverId}`, draftSchema);
  const list = useRef<FlashListRef<Line>>(null);
  const side = sideOf(session.userId, driverId);
  const onBoard = useAppSelector(state => selectDriver(state, driverId));
  const lacking = onBoard && findLacking(onBoard, thread);
  const deactivated = onBoard?.active === false;
  // A driver's thread is always followed. A supervisor's copy is as old as their last visit.
  const inDoubt = error !== null && (!known || side === 'company');

  function renderThread(): ReactElement {
    if (!lines || !draft || !(known || error)) {
      return <LoadingBubbles />;
    }
    if (lines.length > 0) {
      return (
        <MessageList
          listRef={list}
          lines={lines}
          newest={lastPosition(thread.messages)}
          unseen={unseenBy(side, thread)}
        />
      );
    }
    if (lacking && !error) {
      return <LoadingBubbles />;
    }
    return (
      <ScrollView contentContainerStyle={styles.fill}>
        {!inDoubt ? (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.emptyTitle')}
            message={t(
              deactivated ? 'chat.emptyDeactivated' : `chat.empty.${side}`,
            )}
          />
        ) : (
          <ErrorState
            title={t('chat.notLoaded')}
            message={
              error?.message ||
              t(deactivated ? 'chat.notUpdated' : 'chat.writeAnyway')
            }
            offline={error?.code === UNREACHABLE}
            onRetry={() => catchUp(session, driverId)}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      {!putAway && renderThread()}
      <View style={styles.notes}>
        {lacking && (known || error) && (
          <Banner
            icon="cloud-download"
            title={t('chat.lacking', {count: lacking.count})}
            message={
              lacking.body
                ? t('chat.latest', {text: lacking.body})
                : t('photos.photo')
            }
          />
        )}
        {inDoubt && !lacking && Boolean(lines?.length) && (
          <Banner
            tone="neutral"
            icon="cloud-offline"
            message={t('chat.notUpdated')}
          />
        )}
        {deactivated && (
          <View style={styles.closed}>
            <Banner
              tone="neutral"
              icon="person-remove"
              message={t('chat.deactivated')}
              action={
                onAdjustHours && {
                  label: t('adjustment.title'),
                  onPress: onAdjustHours,
                }
              }
            />
          </View>
        )}
      </View>
      {draft && !deactivated && (
        <Composer
          driverId={driverId}
          side={side}
          draft={draft}
          onAdjustHours={onAdjustHours}
          onSent={() => list.current?.scrollToEnd({animated: false})}
        />
      )}
    </>
  );
}

function LoadingBubbles(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.loading}>
      <Skeleton width="60%" height={56} />
      <View style={styles.own}>
        <Skeleton width="45%" height={44} />
      </View>
      <Skeleton width="70%" height={44} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  notes: {gap: space.sm, paddingHorizontal: space.lg},
  closed: {paddingBottom: space.lg},
  loading: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: space.md,
    padding: space.lg,
    overflow: 'hidden',
  },
  own: {alignItems: 'flex-end'},
});
