import {setPasswordSchema} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, FormScreen} from '../../components';
import {useSessionManager} from '../../context/SessionContext';
import {useServerForm} from '../../hooks/useServerForm';
import {CodeField} from './components/CodeField';
import {EmailField, NewPasswordField} from './components/fields';
import {Intro} from './components/Intro';
import type {AuthScreenProps} from './routes';

export function AcceptInviteScreen({
  route,
}: AuthScreenProps<'AcceptInvite'>): ReactElement {
  const {t} = useTranslation();
  const sessions = useSessionManager();
  const {control, ...form} = useServerForm(
    setPasswordSchema,
    {...route.params, code: '', password: ''},
    proof => sessions.signInWith('accept-invite', proof),
  );

  return (
    <FormScreen
      title={t('auth.invite.title')}
      form={form}
      submitLabel={t('auth.invite.submit')}>
      <Intro>{t('auth.invite.intro')}</Intro>
      <EmailField control={control} name="email" />
      <CodeField control={control} name="code" />
      <NewPasswordField
        control={control}
        name="password"
        onSubmitEditing={form.submit}
      />
      <Banner tone="neutral" message={t('auth.invite.noCode')} />
    </FormScreen>
  );
}
