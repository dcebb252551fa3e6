import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components';

export const MOST_WITHOUT_SEARCH = 6;

interface SearchFieldProps {
  value: string;
  onChange(search: string): void;
}

export function SearchField({value, onChange}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      hideLabel
      label={t('setup.search')}
      placeholder={t('setup.search')}
      icon="search"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChange}
    />
  );
}
