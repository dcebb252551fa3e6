import type {FlashListRef} from '@shopify/flash-list';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {UNREACHABLE} from '../../../api/http';
import {EmptyState, ErrorState, Skeleton} from '../../../components';
import {useSession} from '../../../context/SessionContext';
import {useDraft} from '../../../hooks/useDraft';
import {useAppSelector} from '../../../hooks/useStore';
import {selectThread} from '../../../redux/chatSlice';
import {lastPosition, sideOf, type Line} from '../../../redux/thread';
import {catchUp} from '../../../services/chat/pages';
import {space} from '../../../theme';
import {useLines} from '../useLines';
import {useMarkSeen} from '../useMarkSeen';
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
}

export function Conversation({
  driverId,
  putAway = false,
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
  useMarkSeen(driverId, thread);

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
        />
      );
    }
    return (
      <ScrollView contentContainerStyle={styles.fill}>
        {known ? (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.emptyTitle')}
            message={t(`chat.empty.${side}`)}
          />
        ) : (
          <ErrorState
            title={t('chat.notLoaded')}
            message={error?.message || t('chat.writeAnyway')}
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
      {draft && (
        <Composer
          driverId={driverId}
          side={side}
          draft={draft}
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
  loading: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: space.md,
    padding: space.lg,
    overflow: 'hidden',
  },
  own: {alignItems: 'flex-end'},
});
