import {
  BIND_REASONS,
  manualBindForm,
  plateKey,
  vehiclesMatching,
  type Bind,
  type BindReason,
} from '@dayhaul/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {Button, FormField, RadioRows, Screen, Tag} from '../../../components';
import {useMe} from '../../../hooks/useStore';

interface PlateFormProps extends PropsWithChildren {
  reason: BindReason | undefined;
  submitLabel: string;
  onBind(bind: Bind): Promise<void>;
  onBack(): void;
}

export function PlateForm({
  reason,
  submitLabel,
  onBind,
  onBack,
  children,
}: PlateFormProps): ReactElement {
  const {t} = useTranslation();
  const {vehicles} = useMe();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(manualBindForm(vehicles)),
    defaultValues: {plate: '', reason},
  });
  const plate = useWatch({control, name: 'plate'});
  const pick = useController({control, name: 'vehicleId'});
  const why = useController({control, name: 'reason'});
  const typed = plateKey(plate) !== '';
  const matches = typed ? vehiclesMatching(plate, vehicles) : [];
  const scroll = useRef<ScrollView>(null);

  // The reasons lie below the fold while the keyboard is up.
  const {errors, submitCount} = formState;
  const lacksOnlyReason = Boolean(errors.reason) && !errors.plate;
  const showReasons = useEffectEvent(
    () => lacksOnlyReason && scroll.current?.scrollToEnd(),
  );
  useEffect(() => {
    showReasons();
  }, [submitCount]);

  return (
    <Screen
      scroll
      scrollRef={scroll}
      title={t('bind.formTitle')}
      onBack={onBack}
      footer={
        <Button
          label={submitLabel}
          busy={formState.isSubmitting}
          onPress={handleSubmit(onBind)}
        />
      }>
      {children}
      <FormField
        control={control}
        name="plate"
        label={t('bind.plate')}
        hint={typed && matches.length === 0 ? t('bind.unknown') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {matches.length === 1 && (
        <Tag
          tone="green"
          icon="checkmark-circle"
          label={t('bind.known', {plate: matches[0].plate})}
        />
      )}
      {matches.length > 1 && (
        <RadioRows
          label={t('bind.pick')}
          options={matches.map(match => ({
            value: match.id,
            label: match.plate,
          }))}
          value={pick.field.value}
          error={pick.fieldState.error?.message}
          onChange={pick.field.onChange}
        />
      )}
      <RadioRows
        label={t('bind.why')}
        options={BIND_REASONS.map(value => ({
          value,
          label: t(`bind.reason.${value}`),
        }))}
        value={why.field.value}
        error={why.fieldState.error?.message}
        onChange={why.field.onChange}
      />
    </Screen>
  );
}
