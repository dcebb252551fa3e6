import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {
  radius,
  size,
  space,
  themedStyles,
  useTheme,
  type ColorName,
} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'white',
  secondary: 'text',
  danger: 'white',
  quiet: 'accent',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** A fuller name for screen readers, where the label alone is ambiguous. */
  'aria-label'?: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** For a button inside a card or a row. */
  small?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  small = variant === 'quiet',
  busy = false,
  disabled = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = LABEL_COLORS[variant];
  const raised = variant === 'primary' && !small && !disabled;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        !small && styles.main,
        styles[variant],
        raised && styles.raised,
        style,
      ]}
      {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={small ? 'body' : 'button'}
        weight="bold"
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({colors, tints, shadows}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  main: {minHeight: size.button, borderRadius: radius.button},
  raised: {boxShadow: shadows.button},
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: tints.neutral},
  danger: {backgroundColor: colors.danger},
  quiet: {paddingHorizontal: space.sm},
  label: {flexShrink: 1},
}));
