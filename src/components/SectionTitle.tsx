import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../theme';
import {Text} from './Text';

export function SectionTitle({children}: {children: string}): ReactElement {
  return (
    <Text role="heading" variant="section" color="muted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({title: {marginTop: space.md}});
