import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {RowGroup} from './Card';
import {FieldError} from './FieldError';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Text} from './Text';

export interface ChoiceProps<Value extends string> {
  /** Names the group. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export function RadioRows<Value extends string>({
  label,
  options,
  value,
  error,
  onChange,
}: ChoiceProps<Value> & {error?: string}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text weight="semiBold">{label}</Text>
      <RowGroup>
        {options.map(option => {
          const selected = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={selected}
              title={option.label}
              right={
                <Icon
                  name={selected ? 'radio-button-on' : 'radio-button-off'}
                  size={24}
                  color={selected ? 'activeTab' : 'outline'}
                />
              }
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </RowGroup>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({group: {gap: space.sm}});
