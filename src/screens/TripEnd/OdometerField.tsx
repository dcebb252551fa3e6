import type {ComponentProps, ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../components';

export function OdometerField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormField<Values, Output>>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <FormField
      icon="speedometer-outline"
      suffix={t('tripEnd.km')}
      keyboardType="number-pad"
      returnKeyType="done"
      {...props}
    />
  );
}
