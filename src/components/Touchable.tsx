import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {size} from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a button of at least a thumb's size that dims when pressed. */
export function Touchable({
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const unavailable = props.disabled && !props['aria-busy'];
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        unavailable && styles.unavailable,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: size.target, minHeight: size.target},
  pressed: {opacity: 0.65},
  unavailable: {opacity: 0.45},
});
