import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, space, themedStyles} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** When given, the chip is one choice of several; otherwise it is a button. */
  selected?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  icon,
  selected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'white' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      style={styles.target}
      onPress={onPress}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text weight="semiBold" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  target: {justifyContent: 'center', maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
