import {dateIn} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Text} from '../../components';
import {useMe} from '../../hooks/useStore';
import {formatMoment} from '../../i18n/format';
import type {WatchedDriver} from '../routes';
import {describeCompleteness} from './describeCompleteness';
import {useCompleteness} from './useCompleteness';

interface CompletenessNoteProps {
  driver?: WatchedDriver;
  /** Those that the screen shows. */
  dates: string[];
  now: number;
}

/** Says up to when the company has all of a driver's records, and warns if the dates shown go past that. */
export function CompletenessNote({
  driver,
  dates,
  now,
}: CompletenessNoteProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {timezone} = useMe().company;
  const {completeness, isInDoubt} = useCompleteness(driver, now);
  if (!completeness) {
    return null;
  }
  const {upTo, waiting} = completeness;
  const inDoubt = dates.filter(isInDoubt);

  if (driver && inDoubt.length > 0) {
    // That today is not over is no cause for alarm.
    const behind = waiting > 0 || inDoubt[0] < dateIn(timezone, now);
    return (
      <Banner
        tone={behind ? 'amber' : 'neutral'}
        icon="phone-portrait"
        title={describeCompleteness(completeness, timezone, now)}
        message={t('phones.mayHoldMore')}
        action={{
          label: t('phones.seePhones'),
          onPress: () => navigation.navigate('Phones', driver),
        }}
      />
    );
  }
  const line =
    driver || !upTo
      ? describeCompleteness(completeness, timezone, now)
      : t('phones.ownCompleteUpTo', {time: formatMoment(upTo, timezone, now)});
  return (
    <Text variant="caption" color="muted" align="center">
      {inDoubt.length > 0 ? `${line}. ${t('phones.ownMayHoldMore')}` : line}
    </Text>
  );
}
