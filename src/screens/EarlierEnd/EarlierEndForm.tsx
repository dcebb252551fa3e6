import {
  asSkipped,
  breakBegan,
  dateIn,
  earlierEndDates,
  earlierEndForm,
  MINUTE_MS,
  workDroppedBy,
  type Journey,
  type Totals,
} from '@dayhaul/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {v4 as newId} from 'uuid';
import {
  Banner,
  Button,
  Chip,
  FormField,
  Screen,
  StatTile,
} from '../../components';
import {useConfirm} from '../../context/DialogContext';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useRecord} from '../../hooks/useRecord';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {useWorkdayNow} from '../../hooks/useWorkdayNow';
import {
  formatDate,
  formatKm,
  formatMinutes,
  formatMoment,
  formatTime,
} from '../../i18n/format';
import {selectDueChecklists} from '../../redux/workdaySelectors';
import {space} from '../../theme';
import {warnOfSkipping} from '../Checklist/nameChecklists';
import {ChipGroup} from '../Setup/components/ChipGroup';
import {OdometerField} from '../TripEnd/OdometerField';
import {useConfirmDistance} from '../TripEnd/useConfirmDistance';
import {useTotalsIfEnded} from './useTotalsIfEnded';

interface EarlierEndFormProps {
  journey: Journey;
  onBack(): void;
  onSaved(): void;
}

/** Ends the day at a time that the driver types, having shown what hours that gives. */
export function EarlierEndForm({
  journey,
  onBack,
  onSaved,
}: EarlierEndFormProps): ReactElement {
  const {t} = useTranslation();
  const {timezone} = useMe().company;
  const now = useWorkdayNow(MINUTE_MS);
  const due = useAppSelector(selectDueChecklists);
  const totalsIfEnded = useTotalsIfEnded(journey);
  const record = useRecord();
  const confirm = useConfirm();
  const confirmDistance = useConfirmDistance();
  const [id] = useState(() => newId());
  const {openTrip} = journey;
  const suggestedAt = breakBegan(journey);
  const context = {journey, timezone, now, suggestedAt};

  const {control, handleSubmit, setValue, formState} = useForm({
    resolver: zodResolver(earlierEndForm(context)),
    defaultValues: {
      date: dateIn(timezone, suggestedAt ?? journey.since),
      time: suggestedAt ? formatTime(suggestedAt, timezone) : '',
      endOdometer: '',
    },
  });
  const liftGuard = useLeaveGuard(formState.isDirty);
  const typed = useWatch({control});
  // The hours show as soon as there is a time, with or without the trip's reading.
  const timeForm = earlierEndForm({
    ...context,
    journey: {...journey, openTrip: null},
  });
  const typedAt = timeForm.safeParse({...typed, endOdometer: ''}).data?.at;
  const totals = typedAt === undefined ? null : totalsIfEnded(typedAt);
  const total = (field: keyof Totals): string =>
    totals ? formatMinutes(totals[field]) : t('home.earlier.noHours');
  const warning = typedAt === undefined ? null : warningAt(typedAt);

  function warningAt(at: number): {title: string; message: string} | null {
    const until = workDroppedBy(at, context);
    return until === null
      ? null
      : {
          title: t('home.earlier.dropsWorkTitle'),
          message: t('home.earlier.dropsWork', {
            time: formatMoment(until, timezone, at),
            worked: formatMinutes(totalsIfEnded(at).workedMin),
            recorded: formatMinutes(totalsIfEnded(until).workedMin),
          }),
        };
  }

  const submit = handleSubmit(async ({at, endOdometer}) => {
    const timeIsMeant =
      !warning ||
      (await confirm({
        ...warning,
        icon: 'warning',
        destructive: true,
        confirmLabel: t('home.endAnyway'),
        cancelLabel: t('home.earlier.changeTime'),
      }));
    const skipped = due.map(asSkipped);
    if (
      timeIsMeant &&
      (!openTrip ||
        (await confirmDistance(openTrip.startOdometer, endOdometer ?? 0))) &&
      (await record(
        {type: 'end_day_earlier', id, at, endOdometer, skipped},
        t('home.dayEnded'),
      ))
    ) {
      liftGuard();
      onSaved();
    }
  });

  return (
    <Screen
      scroll
      title={t('home.earlier.title')}
      onBack={onBack}
      footer={<Button label={t('home.earlier.submit')} onPress={submit} />}>
      <View style={styles.totals}>
        <StatTile
          label={t('home.workedOn', {
            date: formatDate(dateIn(timezone, journey.startedAt)),
          })}
          value={total('workedMin')}
        />
        <StatTile label={t('home.overtime')} value={total('overtimeMin')} />
      </View>
      <ChipGroup label={t('home.earlier.date')}>
        {earlierEndDates(context).map(date => (
          <Chip
            key={date}
            label={formatDate(date)}
            selected={date === typed.date}
            onPress={() => setValue('date', date)}
          />
        ))}
      </ChipGroup>
      <FormField
        control={control}
        name="time"
        label={t('home.earlier.time')}
        hint={t('home.earlier.timeHint', {timezone})}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      {warning && <Banner tone="amber" icon="warning" {...warning} />}
      {openTrip && (
        <OdometerField
          control={control}
          name="endOdometer"
          label={t('tripEnd.endOdometer')}
          hint={t('home.earlier.tripHint', {
            reading: formatKm(openTrip.startOdometer),
          })}
        />
      )}
      {due.length > 0 && <Banner {...warnOfSkipping(due)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: {flexDirection: 'row', gap: space.md},
});
