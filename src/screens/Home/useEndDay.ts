import {asSkipped, type Progress} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {LOOKS} from '../../components';
import type {Action} from '../../components/Banner';
import {useConfirm, type Question} from '../../context/DialogContext';
import {useMayWork} from '../../hooks/useMayWork';
import {useRecord} from '../../hooks/useRecord';
import {useAppSelector} from '../../hooks/useStore';
import {selectDueChecklists} from '../../redux/workdaySelectors';
import {warnOfSkipping} from '../Checklist/nameChecklists';

interface EndDay {
  /** Ends the day, or leads the driver to what must end first. */
  now(): Promise<void>;
  earlier: Action;
  /** What a mere tap asks. Missing where `now` asks something anyway. */
  askOnTap?: Omit<Question, 'confirmLabel'>;
}

export function useEndDay({openTrip, state}: Progress): EndDay {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const record = useRecord();
  const mayWork = useMayWork();
  const due = useAppSelector(selectDueChecklists);
  const earlier = {
    label: t('home.earlier.offer'),
    onPress: () => navigation.navigate('EarlierEnd'),
  };

  function whatIsLeft(): Question | null {
    if (openTrip) {
      return {
        icon: LOOKS.trip_end.icon,
        title: t('home.trip.blocksTitle'),
        message: t('home.trip.blocks'),
        confirmLabel: t('home.trip.end'),
        alternatives: [earlier],
      };
    }
    const running =
      state !== 'working' &&
      t('home.activityRuns.message', {activity: t(`common.state.${state}`)});
    if (due.length > 0) {
      const warning = warnOfSkipping(due);
      const fillIn = {
        label: t('home.checklistDue.action'),
        onPress: () => navigation.navigate('Checklist'),
      };
      return {
        ...warning,
        message: [warning.message, running].filter(Boolean).join('\n'),
        confirmLabel: t('home.endAnyway'),
        alternatives: [fillIn, earlier],
      };
    }
    return running
      ? {
          icon: LOOKS[state].icon,
          title: t('home.activityRuns.title'),
          message: running,
          confirmLabel: t('home.activityRuns.confirm'),
          alternatives: [earlier],
        }
      : null;
  }

  const question = whatIsLeft();
  return {
    earlier,
    askOnTap: question
      ? undefined
      : {
          icon: LOOKS.end_day.icon,
          title: t('home.askEndTitle'),
          message: t('home.askEnd'),
          alternatives: [earlier],
        },
    async now() {
      if (!mayWork() || (question && !(await confirm(question)))) {
        return;
      }
      if (openTrip) {
        navigation.navigate('TripEnd');
      } else {
        const skipped = due.map(asSkipped);
        await record(
          {type: 'end_day', withActivity: true, skipped},
          t('home.dayEnded'),
        );
      }
    },
  };
}
