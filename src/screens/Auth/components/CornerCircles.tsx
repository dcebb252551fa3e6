import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, themedStyles} from '../../../theme';

export function CornerCircles(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={[styles.circle, styles.top]} />
      <View style={[styles.circle, styles.bottom]} />
    </View>
  );
}

const useStyles = themedStyles(({colors, dark}) => ({
  clip: {position: 'absolute', inset: 0, overflow: 'hidden'},
  circle: {
    position: 'absolute',
    width: 240,
    height: 240,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    opacity: dark ? 0.1 : 0.035,
  },
  top: {top: -100, right: -90},
  bottom: {bottom: -110, left: -100},
}));
