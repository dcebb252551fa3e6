import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {radius, space, themedStyles} from '../../../theme';

/** Sets what the driver recorded apart from what the card says about it. */
export function RecordBox({style, ...props}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.box, style]} />;
}

const useStyles = themedStyles(({tints}) => ({
  box: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: tints.neutral,
  },
}));
