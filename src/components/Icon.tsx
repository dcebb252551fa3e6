import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';
import type {StyleProp, TextStyle} from 'react-native';
import {useTheme, type ColorName} from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Screen readers skip it, so whatever holds it carries the name. */
export function Icon({
  color = 'text',
  size = 20,
  ...props
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <Ionicons aria-hidden size={size} color={colors[color]} {...props} />;
}
