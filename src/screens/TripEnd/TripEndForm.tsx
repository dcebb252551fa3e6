import {LIMITS, toMinutes, tripEndForm, type OpenTrip} from '@dayhaul/core';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {z} from 'zod';
import {
  Card,
  FormField,
  IconCircle,
  LOOKS,
  Screen,
  SwipeToConfirm,
  Text,
} from '../../components';
import type {FormDraft} from '../../hooks/useDraft';
import {useKeepTyping} from '../../hooks/useKeepTyping';
import {useRecord} from '../../hooks/useRecord';
import {useMe} from '../../hooks/useStore';
import {useWorkdayNow} from '../../hooks/useWorkdayNow';
import {formatKm, formatMinutes, formatMoment} from '../../i18n/format';
import {space} from '../../theme';
import {OdometerField} from './OdometerField';
import {useConfirmDistance} from './useConfirmDistance';

export type TypedTripEnd = z.input<typeof tripEndForm>;

interface TripEndFormProps {
  trip: OpenTrip;
  draft: FormDraft<TypedTripEnd>;
  onBack(): void;
  onSaved(): void;
}

export function TripEndForm({
  trip,
  draft,
  onBack,
  onSaved,
}: TripEndFormProps): ReactElement {
  const {t} = useTranslation();
  const {
    company: {timezone},
    templates,
  } = useMe();
  const now = useWorkdayNow(10_000);
  const record = useRecord();
  const confirmDistance = useConfirmDistance();
  const {control, handleSubmit, subscribe} = useForm({
    resolver: zodResolver(tripEndForm),
    defaultValues: draft.values ?? {
      startOdometer: String(trip.startOdometer),
      endOdometer: '',
      note: '',
    },
  });
  const allowLeaving = useKeepTyping(subscribe, draft.keep);
  const soFar = tripEndForm.safeParse({...useWatch({control}), note: ''}).data;

  const submit = handleSubmit(async reading => {
    const templateIds = templates
      .filter(({moment}) => moment === 'end_trip')
      .map(({id}) => id);
    if (
      (await confirmDistance(reading.startOdometer, reading.endOdometer)) &&
      (await record(
        {type: 'end_trip', id: draft.id, templateIds, ...reading},
        t('tripEnd.saved'),
      ))
    ) {
      draft.discard();
      allowLeaving();
      onSaved();
    }
  });

  return (
    <Screen
      scroll
      title={t('tripEnd.title')}
      onBack={onBack}
      footer={
        <SwipeToConfirm
          label={t('tripEnd.swipe')}
          name={t('tripEnd.end')}
          askOnTap={{
            icon: LOOKS.trip_end.icon,
            title: t('tripEnd.askTitle'),
            message: t('tripEnd.ask'),
          }}
          onConfirm={submit}
        />
      }>
      <Card style={styles.figures}>
        <IconCircle {...LOOKS.trip_end} size={54} />
        <View style={styles.words}>
          <Text variant="total" color={soFar ? 'text' : 'muted'}>
            {soFar
              ? formatKm(soFar.endOdometer - soFar.startOdometer)
              : t('tripEnd.noDistance')}
          </Text>
          <Text color="muted" weight="medium">
            {t('tripEnd.lasted', {
              duration: formatMinutes(
                toMinutes(Math.max(0, now - trip.startedAt)),
              ),
              time: formatMoment(trip.startedAt, timezone, now),
            })}
          </Text>
        </View>
      </Card>
      <OdometerField
        control={control}
        name="endOdometer"
        label={t('tripEnd.endOdometer')}
      />
      <OdometerField
        control={control}
        name="startOdometer"
        label={t('tripEnd.startOdometer')}
        hint={t('tripEnd.startHint')}
      />
      <FormField
        control={control}
        name="note"
        label={t('tripEnd.note')}
        counter={LIMITS.tripNoteChars}
        multiline
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginBottom: space.xs,
  },
  words: {flex: 1},
});
