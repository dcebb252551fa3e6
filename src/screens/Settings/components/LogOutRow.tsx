import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components';
import {useConfirm} from '../../../context/DialogContext';
import {useRecord} from '../../../hooks/useRecord';
import {useAppSelector} from '../../../hooks/useStore';
import {selectOpenJourney, selectOutboxStatus} from '../../../redux/selectors';

export function LogOutRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const record = useRecord();
  const journeyIsOpen = useAppSelector(selectOpenJourney) !== null;
  const {waiting} = useAppSelector(selectOutboxStatus);

  async function pointToHome(): Promise<void> {
    const going = await confirm({
      title: t('errors.rule.day_still_open'),
      message: t('settings.dayOpen'),
      confirmLabel: t('settings.goHome'),
      icon: 'time',
    });
    if (going) {
      navigation.navigate('DriverTabs', {screen: 'Home'}, {pop: true});
    }
  }

  async function logOut(): Promise<void> {
    const sure = await confirm({
      title: t('settings.logOutTitle'),
      message:
        waiting > 0
          ? t('settings.logOutWaiting', {count: waiting})
          : t('settings.logOutMessage'),
      confirmLabel: t('settings.logOut'),
      icon: 'log-out',
      destructive: true,
    });
    if (sure) {
      await record({type: 'logout'});
    }
  }

  return (
    <ListRow
      icon="log-out"
      tone="red"
      title={t('settings.logOut')}
      onPress={journeyIsOpen ? pointToHome : logOut}
    />
  );
}
