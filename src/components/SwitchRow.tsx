import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {radius, themedStyles} from '../theme';
import {ListRow, type ListRowProps} from './ListRow';

const KNOB = 24;
const TRAVEL = 20;
const RIM = 3;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? TRAVEL : 0, {duration: 150})}],
  }));
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      right={
        <View style={[styles.track, value && styles.on]}>
          <Animated.View style={[styles.knob, slide]} />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  track: {
    width: KNOB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  on: {backgroundColor: colors.primary},
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
}));
