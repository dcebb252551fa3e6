import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {usePermission} from '../../../hooks/usePermission';
import {useAppSelector} from '../../../hooks/useStore';

export function NotificationsBanner(): ReactNode {
  const {t} = useTranslation();
  const remindersOn = useAppSelector(state => state.settings.remindersOn);
  const {granted, allow} = usePermission('notifications');
  return (
    remindersOn &&
    granted === false && (
      <Banner
        tone="neutral"
        icon="notifications-off"
        title={t('home.notifications.offTitle')}
        message={t('home.notifications.off')}
        action={{label: t('home.notifications.allow'), onPress: allow}}
      />
    )
  );
}
