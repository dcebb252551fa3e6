import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconCircle({
  icon,
  tone = 'blue',
  size = 36,
  style,
}: IconCircleProps): ReactElement {
  const {tints} = useTheme();
  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: tints[tone]},
        style,
      ]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.36 + 7)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
