import {MINUTE_MS} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {space, useTheme, type Tone} from '../../../theme';

/** Any smaller, and the ticks would touch the timer. */
const LEAST_DIAMETER = 260;

const TICKS = Array.from({length: 60}, (_, minute) => {
  const angle = (minute * Math.PI) / 30;
  const at = (distance: number): string =>
    `${(distance * Math.sin(angle)).toFixed(2)} ${(-distance * Math.cos(angle)).toFixed(2)}`;
  return `M${at(98)}L${at(minute % 5 === 0 ? 91 : 94)}`;
});

/** A stopwatch's face behind the timer, on phones that have the room for it. */
export function StopwatchFace({
  elapsedMs,
  tone,
}: {
  elapsedMs: number;
  tone: Tone;
}): ReactElement {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const [diameter, setDiameter] = useState(0);
  const lit = (Math.floor(elapsedMs / MINUTE_MS) % TICKS.length) + 1;
  return (
    <View
      aria-hidden
      style={styles.room}
      onLayout={({nativeEvent: {layout}}) =>
        setDiameter(Math.min(layout.width, layout.height))
      }>
      {diameter >= LEAST_DIAMETER * fontScale && (
        <Svg
          width={diameter}
          height={diameter}
          viewBox="-100 -100 200 200"
          strokeWidth={2}
          strokeLinecap="round">
          <Path d={TICKS.join('')} stroke={colors.border} />
          <Path d={TICKS.slice(0, lit).join('')} stroke={colors[tone]} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    inset: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
