import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar, Text} from '../../../components';
import {space} from '../../../theme';

interface PhotoProgressProps {
  /** With the photo under way as a fraction. */
  sent: number;
  count: number;
}

export function PhotoProgress({sent, count}: PhotoProgressProps): ReactElement {
  const {t} = useTranslation();
  const whole = Math.min(Math.floor(sent), count - 1);
  const label = t('sync.photoProgress', {
    count,
    number: whole + 1,
    percent: Math.round(100 * (sent - whole)),
  });
  return (
    <View style={styles.progress}>
      <ProgressBar value={sent - whole} label={label} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: space.xs},
});
