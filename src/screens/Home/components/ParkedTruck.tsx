import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {space, useTheme} from '../../../theme';

/** A parked truck under the morning sun, or under the moon once the day is done. */
export function ParkedTruck({dusk}: {dusk: boolean}): ReactElement {
  const {colors, tints} = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 260 130"
        style={StyleSheet.absoluteFill}>
        <Path d="M20 118a110 110 0 0 1 220 0z" fill={tints.blue} />
        {dusk ? (
          <Path
            d="M168 28a14 14 0 1 0 15 19 12 12 0 0 1-15-19z"
            fill={colors.sun}
          />
        ) : (
          <Circle cx={166} cy={56} r={22} fill={colors.sun} />
        )}
        <Rect
          x={58}
          y={58}
          width={98}
          height={46}
          rx={5}
          fill={colors.primary}
        />
        <Path
          d="M70 73h44M70 83h26"
          stroke={colors.white}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d="M163 70h18q4 0 6 3l11 15q2 2 2 5v11q0 4-4 4h-37V74q0-4 4-4z"
          fill={colors.accent}
        />
        <Path d="M168 77h12l9 12h-21z" fill={colors.white} />
        {[78, 101, 180].map(x => (
          <G key={x}>
            <Circle cx={x} cy={108} r={10} fill={colors.neutral} />
            <Circle cx={x} cy={108} r={4} fill={colors.card} />
          </G>
        ))}
        <Path
          d="M4 119h252"
          stroke={colors.border}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    width: '90%',
    minHeight: 80,
    maxHeight: 210,
    marginVertical: space.sm,
  },
});
