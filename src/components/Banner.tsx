import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, useTheme, type Tone} from '../theme';
import {AnnouncedText} from './AnnouncedText';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

interface BannerProps {
  message: string;
  title?: string;
  /** A red banner is announced as an alert. */
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = 'blue',
  icon,
  action,
}: BannerProps): ReactElement {
  const {tints} = useTheme();
  const urgent = tone === 'red';
  return (
    <View
      role={urgent ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: tints[tone]}]}>
      <Icon
        name={icon ?? (urgent ? 'alert-circle' : 'information-circle')}
        color={tone}
      />
      <View style={styles.words}>
        {title ? <AnnouncedText weight="bold">{title}</AnnouncedText> : null}
        <AnnouncedText>{message}</AnnouncedText>
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <Text weight="bold" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="arrow-forward" size={16} color={tone} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  words: {flex: 1, gap: 2},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  actionLabel: {flexShrink: 1},
});
