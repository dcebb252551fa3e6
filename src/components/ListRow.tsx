import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {radius, size, space, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Drawn in place of the icon. */
  left?: ReactNode;
  /** Drawn in place of the chevron. */
  right?: ReactNode;
  /** Drawn under the subtitle. */
  children?: ReactNode;
  disabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  left,
  right,
  children,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {left ??
        (icon && <IconCircle icon={icon} tone={tone} style={styles.icon} />)}
      <View style={styles.words}>
        <Text variant="row" weight="semiBold">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.below}>{children}</View> : null}
      </View>
      {right ??
        (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable {...props} style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  icon: {borderRadius: radius.field},
  words: {flex: 1, gap: 2},
  below: {gap: space.xs, marginTop: space.xs},
});
