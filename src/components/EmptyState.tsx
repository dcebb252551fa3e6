import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type Tone} from '../theme';
import type {Action} from './Banner';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.centre}>
      <IconCircle icon={icon} tone={tone} size={80} style={styles.icon} />
      <Text role="heading" variant="title" align="center" style={styles.words}>
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.words}>
        {message}
      </Text>
      {action && <Button small {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  icon: {marginBottom: space.sm},
  words: {width: '100%', maxWidth: 300},
  action: {marginTop: space.md, paddingHorizontal: space.xxxl},
});
