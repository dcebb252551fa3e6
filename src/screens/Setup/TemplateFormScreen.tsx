import {CHECKLIST_MOMENTS, templateSchema} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSaveTemplateMutation} from '../../api/setup';
import {FormField, SegmentedControl} from '../../components';
import type {RootScreenProps} from '../routes';
import {EntryFormScreen} from './components/EntryFormScreen';
import {blankItem, TemplateItems} from './components/TemplateItems';
import {useListEntry} from './useListEntry';
import {useSetupForm} from './useSetupForm';

export function TemplateFormScreen({
  route: {params: existing},
}: RootScreenProps<'TemplateForm'>): ReactElement {
  const {t} = useTranslation();
  const [saveTemplate] = useSaveTemplateMutation();
  const {id, showSaved, remove} = useListEntry('templates', existing?.id);
  const [firstItem] = useState(blankItem);

  const {control, finish, ...form} = useSetupForm(
    templateSchema,
    existing ?? {name: '', moment: 'start_day', items: [firstItem]},
    async (template, base) => {
      showSaved(await saveTemplate({id, ...template, base}).unwrap());
      return {message: t('setup.saved', {name: template.name})};
    },
    existing,
  );
  const moment = useController({control, name: 'moment'}).field;

  return (
    <EntryFormScreen
      list="templates"
      savedName={existing?.name}
      form={form}
      remove={remove}
      onDeleted={finish}>
      <FormField
        control={control}
        name="name"
        label={t('setup.templates.name')}
        placeholder={t('setup.templates.nameExample')}
      />
      <SegmentedControl
        label={t('setup.templates.when')}
        options={CHECKLIST_MOMENTS.map(value => ({
          value,
          label: t(`setup.templates.moment.${value}`),
        }))}
        value={moment.value}
        onChange={moment.onChange}
      />
      <TemplateItems control={control} />
    </EntryFormScreen>
  );
}
