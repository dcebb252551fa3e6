import {LIMITS, type ChecklistItem, type TemplateInput} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useFieldArray, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, IconButton, SectionTitle} from '../../../components';
import {TemplateItemCard} from './TemplateItemCard';

export function blankItem(): ChecklistItem {
  return {key: newId(), label: '', kind: 'yes_no', required: true};
}

export function TemplateItems({
  control,
}: {
  control: Control<TemplateInput>;
}): ReactElement {
  const {t} = useTranslation();
  const {fields, append, move, remove} = useFieldArray({
    control,
    name: 'items',
  });

  return (
    <>
      <SectionTitle>{t('setup.templates.items')}</SectionTitle>
      {fields.map(({id}, index) => (
        <TemplateItemCard key={id} control={control} index={index}>
          {fields.length > 1 && (
            <>
              <IconButton
                icon="arrow-up"
                label={t('setup.templates.moveUp')}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={t('setup.templates.moveDown')}
                disabled={index === fields.length - 1}
                onPress={() => move(index, index + 1)}
              />
              <IconButton
                icon="close"
                color="red"
                label={t('setup.templates.removeItem')}
                onPress={() => remove(index)}
              />
            </>
          )}
        </TemplateItemCard>
      ))}
      {fields.length < LIMITS.checklistItems && (
        <Button
          small
          variant="secondary"
          icon="add"
          label={t('setup.templates.addItem')}
          onPress={() => append(blankItem())}
        />
      )}
    </>
  );
}
