import {dateIn, endsOf} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {Banner} from '../../components';
import {useRecord} from '../../hooks/useRecord';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {formatDate, formatMoment, formatTime} from '../../i18n/format';
import {selectMiscountedJourney} from '../../redux/miscountedJourney';
import {selectOutboxStatus} from '../../redux/selectors';

/** Says why the hours do not follow what the driver recorded, and what they can do. */
export function useRefusalNotice(
  now: number,
): ComponentProps<typeof Banner> | false {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const record = useRecord();
  const {company, profile} = useMe();
  const {timezone} = company;
  const journey = useAppSelector(state =>
    selectMiscountedJourney(state, profile.id, now),
  );
  const failed = useAppSelector(state => selectOutboxStatus(state).failed);
  if (!journey) {
    return false;
  }

  const end = endsOf(journey).at(-1);
  if (end && journey.endedAt !== null) {
    const date = formatDate(dateIn(timezone, journey.startedAt));
    const time = formatTime(journey.endedAt, timezone);
    return {
      tone: 'red',
      title: t('home.refused.endTitle'),
      message: t('home.refused.end', {date}),
      action: {
        label: t('home.forgotten.endAt', {date, time}),
        onPress: () =>
          record({type: 'end_day_again', recordId: end.id}, t('home.dayEnded')),
      },
    };
  }

  const seeWhy = {
    label: t('home.refused.seeWhy'),
    onPress: () => navigation.navigate('Sync'),
  };
  return {
    tone: 'red',
    title: t('home.refused.title', {
      state: t(`common.state.${journey.state}`),
      time: formatMoment(journey.since, timezone, now),
    }),
    message: t('home.refused.message'),
    action: failed > 0 ? seeWhy : undefined,
  };
}
