import {setPasswordSchema} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, FormScreen} from '../../components';
import {useSessionManager} from '../../context/SessionContext';
import {useServerForm} from '../../hooks/useServerForm';
import {CodeField} from './components/CodeField';
import {NewPasswordField} from './components/fields';
import {Intro} from './components/Intro';
import {ResendButton} from './components/ResendButton';
import type {AuthScreenProps} from './routes';

export function ResetPasswordScreen({
  route,
}: AuthScreenProps<'ResetPassword'>): ReactElement {
  const {t} = useTranslation();
  const sessions = useSessionManager();
  const {email} = route.params;
  const {control, ...form} = useServerForm(
    setPasswordSchema,
    {email, code: '', password: ''},
    proof => sessions.signInWith('reset-password', proof),
  );

  return (
    <FormScreen
      title={t('auth.checkMail')}
      form={form}
      submitLabel={t('auth.reset.submit')}>
      <Intro step={2}>{t('auth.codeSent', {email})}</Intro>
      <CodeField control={control} name="code" />
      <NewPasswordField
        control={control}
        name="password"
        onSubmitEditing={form.submit}
      />
      <Banner tone="neutral" message={t('auth.reset.consequence')} />
      <ResendButton resend={() => sessions.mailResetCode(email)} />
    </FormScreen>
  );
}
