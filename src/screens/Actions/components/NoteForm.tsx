import {LIMITS} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, FormField} from '../../../components';
import type {SheetForms} from '../useSheetForms';

export function NoteForm({control, submit}: SheetForms['note']): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="note"
        label={t('actions.note.label')}
        placeholder={t('actions.note.placeholder')}
        counter={LIMITS.noteChars}
        multiline
      />
      <Button label={t('actions.note.submit')} onPress={submit} />
    </>
  );
}
