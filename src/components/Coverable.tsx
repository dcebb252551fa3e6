import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

/** Hides its children from screen readers while an overlay lies on top of them. */
export function Coverable({
  covered,
  children,
}: PropsWithChildren<{covered: boolean}>): ReactElement {
  return (
    <View aria-hidden={covered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
