import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, space, themedStyles} from '../theme';
import type {ChoiceProps} from './RadioRows';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            style={[styles.segment, selected && styles.selected]}
            onPress={() => onChange(option.value)}>
            <Text
              weight="bold"
              align="center"
              color={selected ? 'white' : 'neutral'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors, tints}) => ({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: tints.neutral,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.field,
  },
  selected: {backgroundColor: colors.primary},
}));
