import {MINUTE_MS, type Phone} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {phonesApi} from '../../api/phones';
import {
  Button,
  Card,
  EmptyState,
  IconCircle,
  QueryPlaceholder,
  Screen,
  Text,
} from '../../components';
import {useConfirm} from '../../context/DialogContext';
import {useToast} from '../../context/ToastContext';
import {useNow} from '../../hooks/useNow';
import {useMe} from '../../hooks/useStore';
import {useTask} from '../../hooks/useTask';
import {formatMoment} from '../../i18n/format';
import type {RootScreenProps} from '../routes';
import {space} from '../../theme';
import {describeCompleteness} from './describeCompleteness';

export function PhonesScreen({
  route: {params: driver},
  navigation,
}: RootScreenProps<'Phones'>): ReactElement {
  const {t} = useTranslation();
  const {
    data: phones,
    error,
    refetch,
  } = phonesApi.usePhonesQuery(driver.driverId);
  return (
    <Screen
      scroll
      title={t('phones.title')}
      subtitle={driver.fullName}
      onBack={navigation.goBack}>
      {!phones && <QueryPlaceholder error={error} refetch={refetch} />}
      {phones?.length === 0 && (
        <EmptyState
          icon="phone-portrait-outline"
          title={t('phones.emptyTitle')}
          message={t('phones.empty')}
        />
      )}
      {phones?.length ? <Text color="muted">{t('phones.intro')}</Text> : null}
      {phones?.map(phone => (
        <PhoneCard key={phone.id} phone={phone} />
      ))}
    </Screen>
  );
}

function PhoneCard({phone}: {phone: Phone}): ReactElement {
  const {t} = useTranslation();
  const {timezone} = useMe().company;
  const now = useNow(MINUTE_MS);
  const confirm = useConfirm();
  const toast = useToast();
  const [signPhoneOut] = phonesApi.useSignPhoneOutMutation();
  const model = phone.model || t('phones.unknownModel');
  const completeness = {upTo: phone.completeUpTo, waiting: phone.waiting};

  const signingOut = useTask(async () => {
    const confirmed = await confirm({
      icon: 'log-out',
      title: t('phones.signOutTitle', {model}),
      message: t('phones.signOutMessage'),
      confirmLabel: t('phones.signOutConfirm'),
    });
    if (confirmed) {
      await signPhoneOut(phone.id).unwrap();
      toast.success(t('phones.signedOut'));
    }
  });

  return (
    <Card role="group" aria-label={model}>
      <View style={styles.head}>
        <IconCircle icon="phone-portrait" tone="blue" />
        <View style={styles.words}>
          <Text variant="row" weight="bold">
            {model}
          </Text>
          <Text variant="caption" color="muted">
            {t('phones.heard', {
              time: formatMoment(phone.heardAt, timezone, now),
            })}
          </Text>
        </View>
      </View>
      <Text>{describeCompleteness(completeness, timezone, now)}</Text>
      <Button
        small
        variant="secondary"
        label={t('phones.signOut')}
        onPress={signingOut.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
});
