import {inviteSchema, ROLES} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useSendInviteMutation,
  useWithdrawInviteMutation,
} from '../../api/setup';
import {
  Banner,
  FormField,
  FormScreen,
  SegmentedControl,
} from '../../components';
import type {RootScreenProps} from '../routes';
import {DeleteButton} from './components/DeleteButton';
import {OfflineNotice} from './components/OfflineNotice';
import {useSetupForm} from './useSetupForm';

export function InviteFormScreen({
  route: {params: existing},
}: RootScreenProps<'InviteForm'>): ReactElement {
  const {t} = useTranslation();
  const [sendInvite] = useSendInviteMutation();
  const [withdrawInvite] = useWithdrawInviteMutation();

  const {control, finish, ...form} = useSetupForm(
    inviteSchema,
    existing ?? {fullName: '', email: '', role: 'driver'},
    async invite => {
      await sendInvite({id: existing?.id, ...invite}).unwrap();
      return {message: t('setup.invite.sent', {email: invite.email})};
    },
  );
  const role = useController({control, name: 'role'}).field;

  return (
    <FormScreen
      title={t(existing ? 'setup.invite.edit' : 'setup.people.add')}
      form={form}
      submitLabel={t(existing ? 'setup.invite.sendAgain' : 'setup.invite.send')}
      right={
        existing && (
          <DeleteButton
            name={t('setup.invite.subject', {name: existing.fullName})}
            consequence={t('setup.invite.deleteMessage')}
            remove={() => withdrawInvite(existing.id).unwrap()}
            onDeleted={finish}
          />
        )
      }>
      <OfflineNotice />
      <SegmentedControl
        label={t('setup.invite.role')}
        options={ROLES.map(value => ({
          value,
          label: t(`common.role.${value}`),
        }))}
        value={role.value}
        onChange={role.onChange}
      />
      <Banner message={t(`setup.invite.may.${role.value}`)} />
      <FormField
        control={control}
        name="fullName"
        label={t('setup.invite.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="email"
        label={t('setup.invite.email')}
        hint={t('setup.invite.emailHint')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
