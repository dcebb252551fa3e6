import {useEffect, type ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface AppearProps extends ViewProps {
  /** How far below its place the view starts; negative is above. */
  fromY: number;
}

/** A view that slides into place when it mounts. */
export function Appear({fromY, style, ...props}: AppearProps): ReactElement {
  const offset = useSharedValue(fromY);
  useEffect(() => offset.set(withTiming(0, {duration: 180})), [offset]);
  const slide = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  return <Animated.View {...props} style={[style, slide]} />;
}
