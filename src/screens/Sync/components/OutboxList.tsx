import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Button, SectionTitle} from '../../../components';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {resend} from '../../../redux/outboxThunks';
import {selectOutbox} from '../../../redux/selectors';
import {space} from '../../../theme';
import {OutboxRow} from './OutboxRow';
import {SyncSummary} from './SyncSummary';

interface OutboxListProps {
  intro?: ReactElement;
  whenEmpty?: ReactElement;
}

/** The state of the outbox, above everything in it. */
export function OutboxList({intro, whenEmpty}: OutboxListProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  // Deferred, so that laying out a long list never holds up the sender.
  const view = useDeferredValue(useAppSelector(selectOutbox));

  return useMemo(() => {
    const {status} = view;
    const entries = [...view.entries.all()];
    return (
      <FlashList
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({item, index}) => (
          <OutboxRow
            entry={item}
            previous={entries[index - 1]}
            next={entries[index + 1]}
          />
        )}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        ListEmptyComponent={whenEmpty}
        ListHeaderComponent={
          <View style={styles.header}>
            {intro}
            <SyncSummary />
            {status.unreadable > 0 && (
              <Banner
                tone="red"
                message={t('sync.unreadable', {count: status.unreadable})}
              />
            )}
            {status.failed > 1 && (
              <Button
                small
                variant="secondary"
                label={t('sync.resendAll', {count: status.failed})}
                onPress={() => dispatch(resend(entries.map(({id}) => id)))}
              />
            )}
            {entries.length > 0 && (
              <SectionTitle>{t('sync.inOrder')}</SectionTitle>
            )}
          </View>
        }
      />
    );
  }, [dispatch, view, intro, whenEmpty, t]);
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  header: {gap: space.md, marginBottom: space.md},
});
