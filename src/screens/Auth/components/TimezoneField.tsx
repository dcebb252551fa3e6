import {findTimezone, type signUpSchema} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import type {SignUp} from '../../../api/accounts';
import {FormField} from '../../../components';
import {TimezoneSuggestions} from './TimezoneSuggestions';

export function TimezoneField({
  control,
}: {
  control: Control<z.input<typeof signUpSchema>, unknown, SignUp>;
}): ReactElement {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'timezone'});
  const search = field.value.trim();

  return (
    <>
      <FormField
        control={control}
        name="timezone"
        label={t('auth.signUp.timezone')}
        hint={t('auth.signUp.timezoneHint')}
        placeholder={t('auth.signUp.timezoneExample')}
        icon="globe-outline"
        autoCorrect={false}
        selectTextOnFocus
      />
      {search !== '' && !findTimezone(search) && (
        <TimezoneSuggestions search={search} onPick={field.onChange} />
      )}
    </>
  );
}
