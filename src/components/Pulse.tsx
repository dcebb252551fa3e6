import {useEffect, type ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** A shape that keeps fading out and in. */
export function Pulse({style}: {style: StyleProp<ViewStyle>}): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.4, {duration: 800}), -1, true)),
    [opacity],
  );
  const fade = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return <Animated.View style={[style, fade]} />;
}
