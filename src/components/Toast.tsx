import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ToastKind} from '../context/ToastContext';
import {darkTheme, radius, space, themedStyles, type Tone} from '../theme';
import {Appear} from './Appear';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const LOOKS = {
  success: {icon: 'checkmark-circle', tone: 'green'},
  error: {icon: 'alert-circle', tone: 'red'},
} satisfies Record<ToastKind, {icon: IconName; tone: Tone}>;

export interface ToastProps {
  kind: ToastKind;
  message: string;
}

export function Toast({
  kind,
  message,
  below,
}: ToastProps & {below: number}): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {icon, tone} = LOOKS[kind];
  return (
    <View style={[styles.layer, {top: Math.max(top, below) + space.sm}]}>
      <Appear fromY={-space.sm} role="status" style={styles.pill}>
        {/* The pill is dark in both themes. */}
        <Icon name={icon} style={{color: darkTheme.colors[tone]}} />
        <Text color="white" weight="semiBold" style={styles.message}>
          {message}
        </Text>
      </Appear>
    </View>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: darkTheme.colors.border,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  message: {flexShrink: 1},
}));
