import type {ReactElement} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  fonts,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

/** Figures are large already and tab names have a fixed room, so both grow less than prose. */
const MOST_GROWTH: Partial<Record<TextVariant, number>> = {
  timer: 1.1,
  total: 1.3,
  headline: 1.4,
  tab: 1.3,
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? 2}
      {...props}
      style={[
        styles[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: fonts[weight]},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create(typography);
