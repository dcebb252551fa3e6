import {renameSchema} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useChangePersonMutation,
  useRenameCompanyMutation,
} from '../../api/setup';
import {FormField, FormScreen} from '../../components';
import {useSession} from '../../context/SessionContext';
import type {RootScreenProps} from '../routes';
import {OfflineNotice} from './components/OfflineNotice';
import {useSetupForm} from './useSetupForm';

export function RenameScreen({
  route: {params},
}: RootScreenProps<'Rename'>): ReactElement {
  const {t} = useTranslation();
  const {refresh} = useSession();
  const [changePerson] = useChangePersonMutation();
  const [renameCompany] = useRenameCompanyMutation();
  const {personId} = params;
  const subject = personId ? 'person' : 'company';

  const {control, ...form} = useSetupForm(
    renameSchema,
    {name: params.name},
    async ({name}) => {
      await (
        personId
          ? changePerson({id: personId, fullName: name})
          : renameCompany({name})
      ).unwrap();
      refresh();
      return {message: t('setup.saved', {name})};
    },
  );

  return (
    <FormScreen
      title={t(`setup.rename.${subject}.title`)}
      form={form}
      submitLabel={t('common.save')}>
      <OfflineNotice />
      <FormField
        control={control}
        name="name"
        label={t(`setup.rename.${subject}.label`)}
        hint={t(`setup.rename.${subject}.hint`)}
        icon={personId ? 'person-outline' : 'business-outline'}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
