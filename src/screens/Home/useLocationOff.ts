import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {Banner} from '../../components';
import {useDevice} from '../../context/DeviceContext';
import {useAppSelector} from '../../hooks/useStore';
import {useAskForLocation} from './useAskForLocation';

export function useLocationOff(): ComponentProps<typeof Banner> | false {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const askForLocation = useAskForLocation();
  const denied = useAppSelector(state => state.location.granted === false);

  async function allow(): Promise<void> {
    if ((await askForLocation()) === 'blocked') {
      await permissions.openSettings();
    }
  }

  return (
    denied && {
      tone: 'amber',
      icon: 'location',
      title: t('home.location.offTitle'),
      message: t('home.location.off'),
      action: {label: t('home.location.allow'), onPress: allow},
    }
  );
}
