import {signUpSchema} from '@dayhaul/core';
import moment from 'moment-timezone';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {mailSignUpCode} from '../../api/accounts';
import {FormField, FormScreen} from '../../components';
import {useSessionManager} from '../../context/SessionContext';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useServerForm} from '../../hooks/useServerForm';
import {EmailField, NewPasswordField} from './components/fields';
import {Intro} from './components/Intro';
import {TimezoneField} from './components/TimezoneField';
import type {AuthScreenProps} from './routes';

export function SignUpScreen({
  navigation,
}: AuthScreenProps<'SignUp'>): ReactElement {
  const {t} = useTranslation();
  const {http} = useSessionManager();
  const [formId] = useState(() => newId());
  const {control, ...form} = useServerForm(
    signUpSchema,
    {
      companyName: '',
      timezone: moment.tz.guess(),
      fullName: '',
      email: '',
      password: '',
      formId,
    },
    async signUp => {
      await mailSignUpCode(http, signUp);
      navigation.navigate('ConfirmSignUp', signUp);
    },
  );
  useLeaveGuard(form.dirty);

  return (
    <FormScreen
      title={t('auth.signUp.title')}
      form={form}
      submitLabel={t('auth.sendCode')}>
      <Intro step={1}>{t('auth.signUp.intro')}</Intro>
      <FormField
        control={control}
        name="companyName"
        label={t('auth.signUp.companyName')}
        icon="business-outline"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <TimezoneField control={control} />
      <FormField
        control={control}
        name="fullName"
        label={t('auth.signUp.fullName')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      <EmailField control={control} name="email" />
      <NewPasswordField
        control={control}
        name="password"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
