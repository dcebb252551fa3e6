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

export function ConfirmSignUpScreen({
  route,
}: AuthScreenProps<'ConfirmSignUp'>): ReactElement {
  const {t} = useTranslation();
  const sessions = useSessionManager();
  const {email, password, formId} = route.params;
  const {control, ...form} = useServerForm(
    verifySchema,
    {email, password, formId, code: ''},
    proof => sessions.signInWith('verify', proof),
  );

  return (
    <FormScreen
      title={t('auth.checkMail')}
      form={form}
      submitLabel={t('auth.signUp.submit')}>
      <Intro step={2}>{t('auth.codeSent', {email})}</Intro>
      <CodeField control={control} name="code" />
      <ResendButton
        resend={() => mailSignUpCode(sessions.http, route.params)}
      />
    </FormScreen>
  );
}
