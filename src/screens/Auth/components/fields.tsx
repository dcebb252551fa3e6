import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {FormField, type FieldBinding} from '../../../components';

type FieldProps<Values extends FieldValues, Output> = FieldBinding<
  Values,
  Output
> &
  Pick<TextInputProps, 'onSubmitEditing' | 'returnKeyType' | 'submitBehavior'>;

export function EmailField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <FormField
      label={t('auth.email')}
      placeholder={t('auth.emailExample')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="username"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <FormField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint')}
      icon="lock-closed-outline"
      secureTextEntry
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
