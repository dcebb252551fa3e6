import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar, Text} from '../../../components';
import {space} from '../../../theme';

const STEPS = 2;

interface IntroProps {
  /** Asking for a code is the first step, and entering it the second. */
  step?: 1 | 2;
  children: string;
}

export function Intro({step, children}: IntroProps): ReactElement {
  const {t} = useTranslation();
  const progress = step && t('auth.step', {step, steps: STEPS});
  return (
    <View style={styles.intro}>
      {progress && (
        <View style={styles.progress}>
          <Text aria-hidden variant="section" color="accent">
            {progress}
          </Text>
          <ProgressBar value={step / STEPS} label={progress} />
        </View>
      )}
      <Text variant="row" color="muted">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {gap: space.lg, marginBottom: space.sm},
  progress: {gap: space.sm},
});
