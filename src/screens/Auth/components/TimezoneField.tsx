import {findTimezone} from '@dayhaul/core';
import moment from 'moment-timezone';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {SignUp} from '../../../api/accounts';
import {FormField, ListRow, RowGroup} from '../../../components';
import {matchesSearch} from '../../../i18n/matchesSearch';

const MOST_SUGGESTED = 4;

/** Typing a city offers the zones that are named after it. */
export function TimezoneField({
  control,
}: {
  control: Control<SignUp>;
}): ReactElement {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'timezone'});
  const suggestions =
    field.value.trim() === '' || findTimezone(field.value)
      ? []
      : moment.tz
          .names()
          .filter(zone => matchesSearch(zone, field.value))
          .slice(0, MOST_SUGGESTED);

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
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map(zone => (
            <ListRow
              key={zone}
              title={zone}
              onPress={() => field.onChange(zone)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
