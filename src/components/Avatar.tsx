import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, themedStyles, useTheme, type Tone} from '../theme';
import {Text} from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  /** Adds a status dot of this tone. */
  dot?: Tone;
}

export function Avatar({name, size = 44, dot}: AvatarProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size}]}>
      <Text
        weight="bold"
        color="white"
        allowFontScaling={false}
        style={{fontSize: size * 0.36, lineHeight: size * 0.5}}>
        {initialsOf(name)}
      </Text>
      {dot && (
        <View
          style={[
            styles.dot,
            {backgroundColor: colors[dot === 'neutral' ? 'outline' : dot]},
          ]}
        />
      )}
    </View>
  );
}

function initialsOf(name: string): string {
  const [first = '', ...rest] = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

const useStyles = themedStyles(({colors}) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.round,
  },
}));
