import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, space, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  style,
}: TagProps): ReactElement {
  const {tints} = useTheme();
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.tag, {backgroundColor: tints[tone]}]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="caption" weight="bold" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tint as wide as its text in a column, without `alignSelf` upsetting a row.
  hug: {flexDirection: 'row', maxWidth: '100%'},
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
  label: {flexShrink: 1},
});
