import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {IconButton} from './IconButton';

interface StepperProps extends PropsWithChildren {
  previousLabel: string;
  nextLabel: string;
  atFirst?: boolean;
  atLast: boolean;
  onStep(by: -1 | 1): void;
}

/** Arrows on both sides of a date or a period. */
export function Stepper({
  previousLabel,
  nextLabel,
  atFirst,
  atLast,
  onStep,
  children,
}: StepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        disabled={atFirst}
        onPress={() => onStep(-1)}
      />
      <View style={styles.middle}>{children}</View>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        disabled={atLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.sm,
  },
  middle: {flex: 1},
});
