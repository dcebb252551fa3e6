import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button, ErrorState, Logo, Screen} from '../../components';
import {useSession, useSessionManager} from '../../context/SessionContext';
import {space, useTheme} from '../../theme';

const PATIENCE_MS = 8000;

export function OpeningScreen(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Screen>
      <View style={styles.centre}>
        <Logo size={96} />
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.muted}
        />
      </View>
    </Screen>
  );
}

export function StorageUnreadableScreen({
  onRetry,
}: {
  onRetry(): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen scroll>
      <ErrorState
        title={t('opening.unreadableTitle')}
        message={t('opening.unreadable')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

/** Between signing in and the first profile, which the session keeps trying to fetch. */
export function FirstProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const {device, refresh} = useSession();
  const sessions = useSessionManager();
  const [overdue, setOverdue] = useState(false);
  useEffect(
    () =>
      overdue
        ? undefined
        : device.clock.schedule(PATIENCE_MS, () => setOverdue(true)),
    [device, overdue],
  );

  const retry = (): void => {
    setOverdue(false);
    refresh();
  };
  return overdue ? (
    <Screen
      scroll
      footer={
        <Button
          variant="secondary"
          label={t('opening.backToSignIn')}
          onPress={() => sessions.backToSignIn()}
        />
      }>
      <ErrorState
        offline
        title={t('opening.noProfileTitle')}
        message={t('opening.noProfile')}
        onRetry={retry}
      />
    </Screen>
  ) : (
    <OpeningScreen />
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
  },
});
