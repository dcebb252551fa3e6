import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Tag, Touchable, type Look} from '../../components';
import {useAppSelector} from '../../hooks/useStore';
import type {OutboxStatus} from '../../outbox';
import {selectOutboxStatus} from '../../redux/selectors';

export function syncLook({waiting, sendable}: OutboxStatus): Look {
  if (waiting > sendable) {
    return {icon: 'alert-circle', tone: 'red'};
  }
  return waiting > 0
    ? {icon: 'cloud-upload', tone: 'amber'}
    : {icon: 'cloud-done', tone: 'green'};
}

export function SyncBadge(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const outboxStatus = useAppSelector(selectOutboxStatus);
  const {waiting, failed} = outboxStatus;
  const status =
    waiting > 0
      ? t('sync.badge.waiting', {count: waiting})
      : t('sync.badge.sent');
  return (
    <Touchable
      aria-label={
        failed > 0
          ? t('sync.badge.labelWithFailed', {status, count: failed})
          : t('sync.badge.label', {status})
      }
      style={styles.target}
      onPress={() => navigation.navigate('Sync')}>
      <Tag label={status} {...syncLook(outboxStatus)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({target: {justifyContent: 'center'}});
