import type {ReactElement} from 'react';
import {radius, size, themedStyles, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  /** `overlay` is for use on top of a camera or a photo. */
  variant?: 'plain' | 'outlined' | 'primary' | 'overlay';
  color?: ColorName;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const filled = variant === 'primary' || variant === 'overlay';
  return (
    <Touchable
      aria-label={label}
      style={[styles.plain, styles[variant]]}
      {...props}>
      <Icon
        name={icon}
        size={22}
        color={color ?? (filled ? 'white' : 'text')}
      />
    </Touchable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  plain: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  primary: {backgroundColor: colors.primary},
  overlay: {backgroundColor: colors.scrim},
}));
