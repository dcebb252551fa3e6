import type {Progress} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {LOOKS} from '../../components';
import {useConfirm} from '../../context/DialogContext';
import {useRecord} from '../../hooks/useRecord';

/** Ends the day, or leads the driver to what must end first. */
export function useEndDay({openTrip, state}: Progress): () => Promise<void> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const record = useRecord();

  async function promptToEndTrip(): Promise<void> {
    const agreed = await confirm({
      icon: LOOKS.trip_end.icon,
      title: t('home.trip.blocksTitle'),
      message: t('home.trip.blocks'),
      confirmLabel: t('home.trip.end'),
    });
    if (agreed) {
      navigation.navigate('TripEnd');
    }
  }

  async function endActivity(): Promise<boolean> {
    const agreed = await confirm({
      icon: LOOKS[state].icon,
      title: t('home.activityRuns.title'),
      message: t('home.activityRuns.message', {
        activity: t(`common.state.${state}`),
      }),
      confirmLabel: t('home.activityRuns.confirm'),
    });
    return agreed && (await record({type: 'end_activity'})) !== null;
  }

  return async () => {
    if (openTrip) {
      await promptToEndTrip();
    } else if (state === 'working' || (await endActivity())) {
      await record({type: 'end_day'}, t('home.dayEnded'));
    }
  };
}
