import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../theme';

export function Logo({size = 72}: {size?: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={colors.navy} />
      <Path d="M26 50a22 22 0 0 1 44 0z" fill={colors.sun} />
      <Path d="M42 55h12l18 23H24z" fill={colors.white} />
      <Path d="M48 58v5M48 68v7" stroke={colors.navy} strokeWidth={3} />
    </Svg>
  );
}
