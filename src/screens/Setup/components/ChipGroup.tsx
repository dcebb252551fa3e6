import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

export function ChipGroup({
  label,
  children,
}: PropsWithChildren<{label: string}>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
