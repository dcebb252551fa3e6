import {loginSchema} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PasskeyFailed, proveWithPasskey} from '../../api/accounts';
import {
  Banner,
  Button,
  FormField,
  ListRow,
  Logo,
  RowGroup,
  Screen,
  SectionTitle,
  Text,
} from '../../components';
import {useDevice} from '../../context/DeviceContext';
import {useSessionManager} from '../../context/SessionContext';
import {useServerForm} from '../../hooks/useServerForm';
import {useTask} from '../../hooks/useTask';
import {describeError} from '../../i18n/describeError';
import {space} from '../../theme';
import {CornerCircles} from './components/CornerCircles';
import {EmailField} from './components/fields';
import {SignInNotices} from './components/SignInNotices';
import type {AuthScreenProps} from './routes';

export function SignInScreen({
  navigation,
}: AuthScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const sessions = useSessionManager();
  const {passkeys} = useDevice();
  const {control, setFocus, submit, busy, failure} = useServerForm(
    loginSchema,
    {email: '', password: ''},
    login => sessions.signInWith('login', login),
  );
  const email = useWatch({control, name: 'email'});

  const withPasskey = useTask(
    async () => {
      const proof = await proveWithPasskey(sessions.http, passkeys);
      if (proof) {
        await sessions.signInWith('passkey', proof);
      }
    },
    error =>
      error instanceof PasskeyFailed
        ? t('auth.signIn.noPasskey')
        : describeError(error),
  );

  return (
    <Screen scroll backdrop={<CornerCircles />}>
      <View style={styles.brand}>
        <Logo size={64} />
        <Text role="heading" variant="total">
          {t('common.appName')}
        </Text>
        <Text color="neutral" align="center">
          {t('auth.signIn.tagline')}
        </Text>
      </View>
      <SignInNotices />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('auth.password')}
        icon="lock-closed-outline"
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        variant="quiet"
        label={t('auth.signIn.forgot')}
        style={styles.forgot}
        onPress={() => navigation.navigate('ForgotPassword', {email})}
      />
      {failure && !busy ? (
        <Banner
          tone="red"
          message={failure}
          action={{label: t('common.retry'), onPress: submit}}
        />
      ) : null}
      <Button
        label={t('auth.signIn.submit')}
        busy={busy}
        disabled={withPasskey.busy}
        onPress={submit}
      />
      {passkeys.isSupported() && (
        <Button
          variant="secondary"
          icon="finger-print"
          label={t('auth.signIn.passkey')}
          busy={withPasskey.busy}
          disabled={busy}
          onPress={withPasskey.run}
        />
      )}
      <SectionTitle>{t('auth.signIn.newHere')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon="mail-open"
          title={t('auth.invite.title')}
          subtitle={t('auth.signIn.inviteDetail')}
          onPress={() => navigation.navigate('AcceptInvite', {email})}
        />
        <ListRow
          icon="business"
          title={t('auth.signUp.title')}
          subtitle={t('auth.signIn.signUpDetail')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingTop: space.xl,
    paddingBottom: space.sm,
  },
  forgot: {alignSelf: 'flex-end', marginVertical: -space.sm},
});
