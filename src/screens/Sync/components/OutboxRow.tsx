import {leadsInto, readingOf, timeIn, photoIdsOf} from '@dayhaul/core';
import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, IconCircle, LOOKS, Tag, Text} from '../../../components';
import {useConfirm} from '../../../context/DialogContext';
import {useSession} from '../../../context/SessionContext';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useTask} from '../../../hooks/useTask';
import {describeItem} from '../../../i18n/describeItem';
import {formatMoment} from '../../../i18n/format';
import type {Entry, JournalItem, Problem} from '../../../outbox';
import {ignoreStorageFailure} from '../../../storage/disk';
import {selectNames} from '../../../redux/names';
import {
  leaveWithSupervisor,
  readRecord,
  resend,
} from '../../../redux/outboxThunks';
import {selectTimezone} from '../../../redux/selectors';
import {workdayNow} from '../../../redux/workdaySelectors';
import {space, type Tone} from '../../../theme';
import {PhotoProgress} from './PhotoProgress';

const TONES: Record<Entry['state'], Tone> = {
  pending: 'amber',
  photos: 'blue',
  failed: 'red',
  unreadable: 'red',
};

interface OutboxRowProps {
  entry: Entry;
  previous?: Entry;
  next?: Entry;
}

/** A tap that ends an activity and begins something else is two records, and shows as the second. */
export function OutboxRow({entry, previous, next}: OutboxRowProps): ReactNode {
  const {t} = useTranslation();
  const {device, store} = useSession();
  const names = useAppSelector(selectNames);
  const timezone = useAppSelector(selectTimezone);
  const [before, item, after] = useStoredItems(
    previous?.id,
    entry.id,
    next?.id,
  );
  if (entry.state === 'pending' && item && leadsInto(item, after)) {
    return null;
  }
  const ofTwo =
    previous?.state === 'pending' && before && leadsInto(before, item);
  const words = item && describeItem(item, names);
  const kindName = entry.kind
    ? t(`common.itemKind.${entry.kind}`)
    : t('sync.item.unknown');
  const title = words?.title ?? kindName;

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.row}>
        <IconCircle {...LOOKS[words?.type ?? entry.kind ?? 'event']} />
        <View style={styles.words}>
          <Text variant="row" weight="semiBold">
            {title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {item
              ? [
                  formatMoment(
                    timeIn(null, readingOf(item)),
                    timezone,
                    workdayNow(store.getState(), device.clock),
                  ),
                  ofTwo && t('sync.item.twoRecords'),
                  words?.detail,
                ]
                  .filter(Boolean)
                  .join(' · ')
              : ' '}
          </Text>
        </View>
        <Tag
          label={t(`sync.state.${entry.state}`)}
          tone={TONES[entry.state]}
          style={styles.tag}
        />
      </View>
      {entry.state === 'photos' && item && (
        <PhotoProgress
          sent={entry.photosSent ?? 0}
          count={photoIdsOf(item).length}
        />
      )}
      {entry.state === 'failed' && entry.lastError && (
        <Failure id={entry.id} problem={entry.lastError} />
      )}
    </Card>
  );
}

function Failure({id, problem}: {id: string; problem: Problem}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  const leaving = useTask(async () => {
    const agreed = await confirm({
      icon: 'people',
      title: t('sync.leaveTitle'),
      message: t(
        problem.code === 'refused'
          ? 'sync.leaveMessage'
          : 'sync.leavePhotoMessage',
      ),
      confirmLabel: t('sync.leaveConfirm'),
    });
    if (agreed) {
      await dispatch(leaveWithSupervisor(id));
    }
  });

  return (
    <>
      <Text color="red">{t(`sync.problem.${problem.code}`)}</Text>
      {problem.message ? (
        <Text variant="caption" color="muted">
          {t('sync.serverSaid', {message: problem.message})}
        </Text>
      ) : null}
      <View style={styles.actions}>
        <Button
          small
          label={t('sync.resend')}
          style={styles.action}
          onPress={() => dispatch(resend([id]))}
        />
        {problem.kept && (
          <Button
            small
            variant="secondary"
            label={t('sync.leave')}
            style={styles.action}
            onPress={leaving.run}
          />
        )}
      </View>
    </>
  );
}

/** Only the rows in view read their record, so a long backlog opens as fast as a short one. */
function useStoredItems(
  previousId: string | undefined,
  id: string,
  nextId: string | undefined,
): (JournalItem | undefined)[] {
  const dispatch = useAppDispatch();
  const ids = useMemo(() => [previousId, id, nextId], [previousId, id, nextId]);
  const [items, setItems] = useState<(JournalItem | undefined)[]>([]);
  useEffect(() => {
    const reads = ids.flatMap(each => (each ? dispatch(readRecord(each)) : []));
    Promise.all(reads).then(setItems, ignoreStorageFailure);
  }, [dispatch, ids]);
  return ids.map(each => items.find(item => item?.id === each));
}

const styles = StyleSheet.create({
  card: {marginBottom: space.sm, padding: space.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
  tag: {maxWidth: '38%'},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  action: {flexGrow: 1, flexShrink: 1},
});
