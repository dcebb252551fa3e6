import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, themedStyles, useTheme, type ColorName} from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  value,
  label,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  fill: {height: 6, borderRadius: radius.round},
}));
