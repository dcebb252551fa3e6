import {
  dateIn,
  earlierEndDates,
  earlierEndForm,
  type EndContext,
} from '@dayhaul/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {
  Banner,
  Button,
  Chip,
  FormField,
  LOOKS,
  Sheet,
} from '../../../components';
import {useRecord} from '../../../hooks/useRecord';
import {
  formatDate,
  formatKm,
  formatMoment,
  formatTime,
} from '../../../i18n/format';
import {ChipGroup} from '../../Setup/components/ChipGroup';
import {OdometerField} from '../../TripEnd/OdometerField';
import {useConfirmDistance} from '../../TripEnd/useConfirmDistance';

/** Takes the place of the day's controls, so that no swipe books a night as work unasked. */
export function ForgottenDay({
  onDecline,
  ...context
}: EndContext & {onDecline(): void}): ReactElement {
  const {journey, now, timezone, suggestedAt} = context;
  const {t} = useTranslation();
  const record = useRecord();
  const confirmDistance = useConfirmDistance();
  const [id] = useState(() => newId());
  const [open, setOpen] = useState(false);
  const {control, handleSubmit, setValue} = useForm({
    resolver: zodResolver(earlierEndForm(context)),
    defaultValues: {
      date: dateIn(timezone, suggestedAt ?? journey.since),
      time: suggestedAt ? formatTime(suggestedAt, timezone) : '',
      endOdometer: '',
    },
  });
  const chosenDate = useWatch({control, name: 'date'});
  const time = formatMoment(suggestedAt ?? journey.since, timezone, now);

  const submit = handleSubmit(async ({at, endOdometer}) => {
    const plausible =
      !journey.openTrip ||
      endOdometer === undefined ||
      (await confirmDistance(journey.openTrip.startOdometer, endOdometer));
    if (plausible) {
      await record(
        {type: 'end_day_earlier', id, at, endOdometer},
        t('home.dayEnded'),
      );
    }
  });

  return (
    <>
      <Banner
        tone="amber"
        icon={LOOKS.end_day.icon}
        title={t('home.forgotten.title')}
        message={
          suggestedAt
            ? t('home.forgotten.onBreak', {time})
            : t('home.forgotten.message', {
                state: t(`common.state.${journey.state}`),
                time,
              })
        }
      />
      <Button
        label={
          suggestedAt
            ? t('home.forgotten.yesAt', {
                time: formatTime(suggestedAt, timezone),
              })
            : t('home.forgotten.yes')
        }
        onPress={() => setOpen(true)}
      />
      <Button
        variant="quiet"
        label={t('home.forgotten.no')}
        onPress={onDecline}
      />
      <Sheet
        visible={open}
        title={t('home.forgotten.formTitle')}
        onClose={() => setOpen(false)}>
        <ChipGroup label={t('home.forgotten.date')}>
          {earlierEndDates(context).map(date => (
            <Chip
              key={date}
              label={formatDate(date)}
              selected={date === chosenDate}
              onPress={() => setValue('date', date)}
            />
          ))}
        </ChipGroup>
        <FormField
          control={control}
          name="time"
          label={t('home.forgotten.time')}
          hint={t('home.forgotten.timeHint', {timezone})}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
        {journey.openTrip && (
          <OdometerField
            control={control}
            name="endOdometer"
            label={t('tripEnd.endOdometer')}
            hint={t('home.forgotten.tripHint', {
              reading: formatKm(journey.openTrip.startOdometer),
            })}
          />
        )}
        <Button label={t('home.forgotten.submit')} onPress={submit} />
      </Sheet>
    </>
  );
}
