import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  ListRow,
  RowGroup,
  Screen,
  SectionTitle,
  SwitchRow,
} from '../../components';
import {useDevice} from '../../context/DeviceContext';
import {useSession} from '../../context/SessionContext';
import {usePermission} from '../../hooks/usePermission';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {useTask} from '../../hooks/useTask';
import {selectOutboxStatus} from '../../redux/selectors';
import {switchReminders} from '../../session/switchReminders';
import {syncLook} from '../Sync/SyncBadge';
import {LogOutRow} from './components/LogOutRow';
import {PasskeyRow} from './components/PasskeyRow';
import {ProfileCard} from './components/ProfileCard';
import {RenameRow} from './components/RenameRow';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const {passkeys} = useDevice();
  const {profile, company} = useMe();
  const {role} = profile;
  const isDriver = role === 'driver';
  const notifications = usePermission('notifications');
  const alarms = usePermission('alarms');
  const status = useAppSelector(selectOutboxStatus);
  const remindersOn = useAppSelector(state => state.settings.remindersOn);
  const switching = useTask(() => switchReminders(session, !remindersOn));

  return (
    <Screen
      scroll
      title={t('settings.title')}
      onBack={isDriver ? navigation.goBack : undefined}>
      <ProfileCard />

      <SectionTitle>{t('settings.thisPhone')}</SectionTitle>
      <RowGroup>
        {isDriver && (
          <SwitchRow
            icon="notifications"
            title={t('settings.reminders')}
            subtitle={t('settings.remindersDetail')}
            value={remindersOn}
            onChange={switching.run}
          />
        )}
        <ListRow
          {...syncLook(status)}
          title={t('sync.title')}
          subtitle={
            status.waiting > 0
              ? t('sync.waiting', {count: status.waiting})
              : t('sync.allOwnSent')
          }
          onPress={() => navigation.navigate('Sync')}
        />
      </RowGroup>
      {notifications.granted === false && (
        <Banner
          tone="amber"
          icon="notifications-off"
          message={t(`settings.notificationsOff.${role}`)}
          action={{
            label: t('settings.allowNotifications'),
            onPress: notifications.allow,
          }}
        />
      )}
      {isDriver &&
        remindersOn &&
        notifications.granted &&
        alarms.granted === false && (
          <Banner
            tone="amber"
            icon="alarm"
            message={t('settings.alarmsOff')}
            action={{label: t('settings.allowAlarms'), onPress: alarms.allow}}
          />
        )}

      <SectionTitle>{t('settings.account')}</SectionTitle>
      <RowGroup>
        {!isDriver && (
          <RenameRow personId={profile.id} name={profile.fullName} />
        )}
        {!isDriver && <RenameRow name={company.name} />}
        {passkeys.isSupported() && <PasskeyRow />}
        <LogOutRow />
      </RowGroup>
    </Screen>
  );
}
