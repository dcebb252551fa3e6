import {forgotPasswordSchema} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components';
import {useSessionManager} from '../../context/SessionContext';
import {useServerForm} from '../../hooks/useServerForm';
import {EmailField} from './components/fields';
import {Intro} from './components/Intro';
import type {AuthScreenProps} from './routes';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const {t} = useTranslation();
  const sessions = useSessionManager();
  const {control, ...form} = useServerForm(
    forgotPasswordSchema,
    route.params,
    async ({email}) => {
      await sessions.mailResetCode(email);
      navigation.navigate('ResetPassword', {email});
    },
  );

  return (
    <FormScreen
      title={t('auth.reset.title')}
      form={form}
      submitLabel={t('auth.sendCode')}>
      <Intro step={1}>{t('auth.reset.intro')}</Intro>
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
