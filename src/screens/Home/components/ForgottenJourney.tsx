import {breakBegan, dateIn, type Journey} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Button, LOOKS, Sheet, Text} from '../../../components';
import {useAppDispatch, useAppSelector, useMe} from '../../../hooks/useStore';
import {
  formatDate,
  formatMinutes,
  formatMoment,
  formatTime,
} from '../../../i18n/format';
import {countingKept, questionToggled} from '../../../redux/workdaySlice';
import {space} from '../../../theme';
import {useTotalsIfEnded} from '../../EarlierEnd/useTotalsIfEnded';

/**
 * Takes the place of the day's controls, so that no tap books a night as work unasked.
 * Controls elsewhere bring the same question up in a sheet.
 */
export function ForgottenJourney({
  journey,
  now,
}: {
  journey: Journey;
  now: number;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {timezone} = useMe().company;
  const raised = useAppSelector(state => state.workday.questionRaised);
  const totalsIfEnded = useTotalsIfEnded(journey);
  const suggestedAt = breakBegan(journey);
  const date = formatDate(dateIn(timezone, journey.startedAt));
  const title = t('home.forgotten.title');
  const message = t(
    suggestedAt ? 'home.forgotten.onBreak' : 'home.forgotten.message',
    {
      state: t(`common.state.${journey.state}`),
      time: formatMoment(suggestedAt ?? journey.since, timezone, now),
    },
  );

  function ending(): {label: string; outcome: string} {
    if (suggestedAt === null) {
      return {
        label: t('home.forgotten.end', {date}),
        outcome: t('home.forgotten.endAsks'),
      };
    }
    const {workedMin, overtimeMin} = totalsIfEnded(suggestedAt);
    return {
      label: t('home.forgotten.endAt', {
        date,
        time: formatTime(suggestedAt, timezone),
      }),
      outcome: t('home.forgotten.endGives', {
        count: overtimeMin,
        worked: formatMinutes(workedMin),
        overtime: formatMinutes(overtimeMin),
      }),
    };
  }

  const answers = (
    <>
      <Answer
        {...ending()}
        onPress={() => {
          dispatch(questionToggled(false));
          navigation.navigate('EarlierEnd');
        }}
      />
      <Answer
        variant="secondary"
        label={t('home.forgotten.keep', {date})}
        outcome={t('home.forgotten.keepGives', {
          worked: formatMinutes(totalsIfEnded(now).workedMin),
        })}
        onPress={() =>
          dispatch(countingKept({journeyId: journey.journeyId, at: now}))
        }
      />
    </>
  );

  return (
    <>
      <Banner
        tone="amber"
        icon={LOOKS.end_day.icon}
        title={title}
        message={message}
      />
      {answers}
      <Sheet
        visible={raised}
        title={title}
        onClose={() => dispatch(questionToggled(false))}>
        <Text color="muted">{message}</Text>
        {answers}
      </Sheet>
    </>
  );
}

interface AnswerProps {
  label: string;
  outcome: string;
  variant?: 'secondary';
  onPress(): void;
}

function Answer({outcome, ...button}: AnswerProps): ReactElement {
  return (
    <View style={styles.answer}>
      <Button {...button} />
      <Text color="muted" align="center">
        {outcome}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: {gap: space.sm, marginBottom: space.xs},
});
