import {useRef, useState, type ReactElement} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useDevice} from '../context/DeviceContext';
import {useConfirm, type Question} from '../context/DialogContext';
import {radius, size, space, themedStyles, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

const THUMB = 56;
const RIM = (size.swipe - THUMB) / 2;
const SHARE_THAT_CONFIRMS = 0.7;

interface SwipeToConfirmProps {
  /** The text on the pill: "Swipe to end day". */
  label: string;
  /** The button's name for those who cannot swipe: "End day". */
  name: string;
  /** `quiet` is for a swipe that something else has to come before. */
  variant?: 'primary' | 'quiet';
  /** A tap may be an accident, so it asks this first. Leave it out where another step follows anyway. */
  askOnTap?: Omit<Question, 'confirmLabel'>;
  /** The thumb waits at the far end until this settles, and then returns. */
  onConfirm(): unknown;
}

export function SwipeToConfirm({
  label,
  name,
  variant = 'primary',
  askOnTap,
  onConfirm,
}: SwipeToConfirmProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {haptics} = useDevice();
  const ask = useConfirm();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const travel = useSharedValue(1);
  const progress = useSharedValue(0);
  const quiet = variant === 'quiet';
  const arrowColor = quiet ? 'neutral' : 'primary';

  const confirm = async (): Promise<void> => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    progress.set(withTiming(1, {duration: 120}));
    haptics.play('tap');
    try {
      await onConfirm();
    } finally {
      running.current = false;
      setBusy(false);
      progress.set(withTiming(0));
    }
  };

  const tap = async (): Promise<void> => {
    if (!askOnTap || (await ask({...askOnTap, confirmLabel: name}))) {
      await confirm();
    }
  };

  const drag = usePanGesture({
    enabled: !busy,
    activeOffsetX: space.sm,
    onUpdate: event => {
      'worklet';
      progress.set(clamp(event.translationX / travel.get(), 0, 1));
    },
    onDeactivate: event => {
      'worklet';
      if (!event.canceled && progress.get() >= SHARE_THAT_CONFIRMS) {
        scheduleOnRN(confirm);
      } else {
        progress.set(withTiming(0));
      }
    },
  });

  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: progress.get() * travel.get()}],
  }));
  const fade = useAnimatedStyle(() => ({opacity: 1 - progress.get()}));

  return (
    <View
      onLayout={event =>
        travel.set(event.nativeEvent.layout.width - size.swipe)
      }>
      <Pressable
        role="button"
        aria-label={name}
        aria-busy={busy}
        accessibilityActions={[{name: 'activate', label: name}]}
        style={[styles.pill, styles[variant]]}
        onAccessibilityAction={confirm}
        onAccessibilityTap={confirm}
        onPress={tap}>
        <Animated.View style={fade}>
          <Text
            variant="button"
            color={quiet ? 'neutral' : 'white'}
            align="center">
            {label}
          </Text>
        </Animated.View>
      </Pressable>
      <View aria-hidden style={styles.rail}>
        <GestureDetector gesture={drag}>
          <Animated.View
            style={[styles.thumb, quiet && styles.quietThumb, slide]}>
            {busy ? (
              <ActivityIndicator color={colors[arrowColor]} />
            ) : (
              <Icon name="arrow-forward" size={24} color={arrowColor} />
            )}
          </Animated.View>
        </GestureDetector>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors, tints, shadows}) => ({
  pill: {
    justifyContent: 'center',
    minHeight: size.swipe,
    paddingLeft: size.swipe,
    paddingRight: space.xxxl,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  primary: {backgroundColor: colors.primary, boxShadow: shadows.button},
  quiet: {backgroundColor: tints.neutral},
  quietThumb: {backgroundColor: colors.card},
  rail: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'box-none',
    justifyContent: 'center',
    paddingHorizontal: RIM,
  },
  thumb: {
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
}));
