import {MINUTE_MS} from '@dayhaul/core';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AnnouncedText,
  Button,
  Card,
  IconCircle,
  ProgressBar,
  Text,
} from '../../../components';
import {useSession} from '../../../context/SessionContext';
import {useNow} from '../../../hooks/useNow';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useWaitingOwners} from '../../../hooks/useWaitingOwners';
import {formatMoment} from '../../../i18n/format';
import type {OutboxStatus} from '../../../outbox';
import {sendNow} from '../../../redux/outboxThunks';
import {selectOutboxStatus, selectTimezone} from '../../../redux/selectors';
import {space} from '../../../theme';
import {syncLook} from '../SyncBadge';

/** On a shared phone, an empty outbox says nothing of another user's. */
type AllSent = 'allSent' | 'allOwnSent';

export function SyncSummary(): ReactElement {
  const {t} = useTranslation();
  const {userId} = useSession();
  const dispatch = useAppDispatch();
  const othersWait = useWaitingOwners().some(owner => owner.userId !== userId);
  const allSent = othersWait ? 'allOwnSent' : 'allSent';
  const status = useAppSelector(selectOutboxStatus);
  const timezone = useAppSelector(selectTimezone);
  const now = useNow(1000);
  const {sendable, sentOfBacklog: sent, lastSuccessAt} = status;
  const canSend = sendable > 0 || status.nextTryAt !== null;
  const progress = t('sync.progress', {sent, total: sent + sendable});

  return (
    <Card>
      <View style={styles.row}>
        <IconCircle size={48} {...syncLook(status)} />
        <AnnouncedText variant="title" style={styles.fill}>
          {headline(status, allSent, t)}
        </AnnouncedText>
      </View>
      <Text color="muted">{explanation(status, allSent, t)}</Text>
      {sent > 0 && sendable > 0 && (
        <View style={styles.progress}>
          <ProgressBar value={sent / (sent + sendable)} label={progress} />
          <Text variant="caption" color="muted">
            {progress}
          </Text>
        </View>
      )}
      <View style={styles.facts}>
        <Fact
          label={t('sync.lastSuccess')}
          value={
            lastSuccessAt === null
              ? t('sync.never')
              : formatMoment(lastSuccessAt, timezone, now)
          }
        />
        {canSend && (
          <Fact label={t('sync.nextTry')} value={nextTry(status, now, t)} />
        )}
      </View>
      {canSend && (
        <Button
          small
          variant="secondary"
          icon="refresh"
          label={t('sync.sendNow')}
          onPress={() => dispatch(sendNow())}
        />
      )}
    </Card>
  );
}

function Fact({label, value}: {label: string; value: string}): ReactElement {
  return (
    <View accessible style={styles.fill}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="row" weight="bold">
        {value}
      </Text>
    </View>
  );
}

function headline(
  {waiting, logoutQueued}: OutboxStatus,
  allSent: AllSent,
  t: TFunction,
): string {
  if (waiting > 0) {
    return t('sync.waiting', {count: waiting});
  }
  return logoutQueued ? t('sync.signingOut.onlyLogout') : t(`sync.${allSent}`);
}

function explanation(
  {waiting, sendable, holdUp}: OutboxStatus,
  allSent: AllSent,
  t: TFunction,
): string {
  const outlook =
    sendable > 0
      ? t('sync.safe')
      : t(waiting > 0 ? 'sync.needHelp' : `sync.${allSent}Detail`);
  return holdUp ? `${t(`sync.problem.${holdUp.code}`)} ${outlook}` : outlook;
}

function nextTry(
  {sending, nextTryAt}: OutboxStatus,
  now: number,
  t: TFunction,
): string {
  if (sending || nextTryAt === null || nextTryAt <= now) {
    return t('sync.tryingNow');
  }
  const leftMs = nextTryAt - now;
  return leftMs < MINUTE_MS
    ? t('sync.inSeconds', {seconds: Math.ceil(leftMs / 1000)})
    : t('sync.inMinutes', {minutes: Math.round(leftMs / MINUTE_MS)});
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  facts: {flexDirection: 'row', gap: space.md},
  fill: {flex: 1},
  progress: {gap: space.xs},
});
