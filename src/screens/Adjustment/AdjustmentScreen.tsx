import {
  ADJUSTMENT_DIRECTIONS,
  adjustmentForm,
  dateIn,
  MINUTE_MS,
  type Totals,
  type TypedAdjustment,
} from '@dayhaul/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {v4 as newId} from 'uuid';
import {
  Banner,
  Button,
  Card,
  FormField,
  Screen,
  SegmentedControl,
  Text,
} from '../../components';
import {useHistory} from '../../hooks/useHistory';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useNow} from '../../hooks/useNow';
import {useRecord} from '../../hooks/useRecord';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {formatMinutes} from '../../i18n/format';
import {selectTotalsOf} from '../../redux/journeySelectors';
import {space} from '../../theme';
import {CompletenessNote} from '../Phones/CompletenessNote';
import type {RootScreenProps} from '../routes';
import {DateChooser} from '../Timeline/components/DateChooser';

const BLANK: TypedAdjustment = {direction: 'add', minutes: '', reason: ''};

/** Sends a driver a message that changes a date's worked time, having shown what hours that gives. */
export function AdjustmentScreen({
  navigation,
  route: {params},
}: RootScreenProps<'Adjustment'>): ReactElement {
  const {t} = useTranslation();
  const {driver} = params;
  const {driverId} = driver;
  const now = useNow(MINUTE_MS);
  const today = dateIn(useMe().company.timezone, now);
  const record = useRecord();
  const [id] = useState(() => newId());
  const [date, setDate] = useState(params.date ?? today);
  const history = useHistory({driverId, date}, now);
  const totalsOf = useAppSelector(state => selectTotalsOf(state, driverId));
  const [before] = history.totals;
  const basis = {date, seenWorkedMin: before.workedMin};
  const loading = !history.known && !history.error;
  // Holding nothing of a date does not mean that nothing was worked on it.
  const unknown = !history.known && before.workedMin === 0;
  const doubt = unknown ? 'unknown' : 'unchecked';

  const form = adjustmentForm(unknown ? null : before.workedMin);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(form),
    defaultValues: BLANK,
  });
  const {field: direction} = useController({control, name: 'direction'});
  const liftGuard = useLeaveGuard(formState.isDirty);
  // The hours show as soon as there are minutes, with or without a reason.
  const typed = form.safeParse({...useWatch({control}), reason: '-'}).data;
  const [after] = typed
    ? totalsOf([date], now, {adjustment: {...basis, minutes: typed.minutes}})
    : [];

  const submit = handleSubmit(async ({minutes, reason: body}) => {
    const adjustment = {...basis, minutes};
    const saved = await record(
      {type: 'message', id, driverId, body, adjustment},
      t('adjustment.saved'),
    );
    if (saved && navigation.isFocused()) {
      liftGuard();
      navigation.goBack();
    }
  });

  return (
    <Screen
      scroll
      title={t('adjustment.title')}
      subtitle={driver.fullName}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('adjustment.submit')}
          disabled={loading}
          onPress={submit}
        />
      }>
      <DateChooser date={date} today={today} onChoose={setDate} />
      <View style={styles.row}>
        <HoursTile
          label={t('adjustment.before')}
          totals={loading || unknown ? undefined : before}
        />
        <HoursTile
          label={t('adjustment.after')}
          totals={loading || unknown ? undefined : after}
        />
      </View>
      {history.error ? (
        <Banner
          tone="amber"
          icon="cloud-offline"
          title={t(`adjustment.${doubt}Title`)}
          message={t(`adjustment.${doubt}`)}
        />
      ) : null}
      <SegmentedControl
        label={t('adjustment.direction.label')}
        options={ADJUSTMENT_DIRECTIONS.map(value => ({
          value,
          label: t(`adjustment.direction.${value}`),
        }))}
        value={direction.value}
        onChange={direction.onChange}
      />
      <FormField
        control={control}
        name="minutes"
        label={t('adjustment.minutes')}
        keyboardType="number-pad"
      />
      <FormField
        control={control}
        name="reason"
        label={t('adjustment.reason')}
        hint={t('adjustment.reasonHint')}
        multiline
      />
      {before.open && (
        <Banner icon="time" message={t('adjustment.stillOpen')} />
      )}
      <CompletenessNote driver={driver} dates={[date]} now={now} />
    </Screen>
  );
}

function HoursTile({
  label,
  totals,
}: {
  label: string;
  totals: Totals | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const format = (field: keyof Totals): string =>
    totals ? formatMinutes(totals[field]) : t('adjustment.notYet');
  const worked = format('workedMin');
  const overtime = t('history.hours.overtimeOf', {
    duration: format('overtimeMin'),
  });
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${worked}. ${overtime}`}
      style={styles.tile}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="title" weight="extraBold">
        {worked}
      </Text>
      <Text variant="caption" color="muted">
        {overtime}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.md},
  tile: {flex: 1, gap: 2, padding: space.md},
});
