import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components';
import {formatMinutes} from '../../../i18n/format';

const twoDigits = (count: number): string => String(count).padStart(2, '0');

export function Timer({elapsedMs}: {elapsedMs: number}): ReactElement {
  const {t} = useTranslation();
  const seconds = Math.floor(elapsedMs / 1000);
  const minutes = Math.floor(seconds / 60);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('home.elapsed', {duration: formatMinutes(minutes)})}
      style={styles.timer}>
      <Text variant="timer">
        {twoDigits(Math.floor(minutes / 60))}:{twoDigits(minutes % 60)}
      </Text>
      <Text variant="total" color="muted" style={styles.seconds}>
        :{twoDigits(seconds % 60)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {flexDirection: 'row', alignItems: 'baseline'},
  seconds: {fontVariant: ['tabular-nums']},
});
