import {verifySchema} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {mailSignUpCode} from '../../api/accounts';
import {FormScreen} from '../../components';
import {useSessionManager} from '../../context/SessionContext';
import {useServerForm} from '../../hooks/useServerForm';
import {CodeField} from './components/CodeField';
import {Intro} from './components/Intro';
import {ResendButton} from './components/ResendButton';
import type {AuthScreenProps} from './routes';
import {useSignIn} from './useSignIn';

export function ConfirmSignUpScreen({
  route,
}: AuthScreenProps<'ConfirmSignUp'>): ReactElement {
  const {t} = useTranslation();
  const {http} = useSessionManager();
  const signIn = useSignIn();
  const {email} = route.params;
  const {control, ...form} = useServerForm(
    verifySchema,
    {email, code: ''},
    proof => signIn('verify', proof),
  );

  return (
    <FormScreen
      title={t('auth.checkMail')}
      form={form}
      submitLabel={t('auth.signUp.submit')}>
      <Intro step={2}>{t('auth.codeSent', {email})}</Intro>
      <CodeField control={control} name="code" />
      <ResendButton resend={() => mailSignUpCode(http, route.params)} />
    </FormScreen>
  );
}
