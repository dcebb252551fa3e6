import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View, type ViewProps} from 'react-native';
import {radius, space, themedStyles} from '../theme';
import {Touchable} from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button. */
  onPress?(): void;
}

export function Card({onPress, style, ...props}: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable {...props} style={look} onPress={onPress} />
  ) : (
    <View {...props} style={look} />
  );
}

/** A card of rows, with a line between each two. */
export function RowGroup({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  padded: {padding: space.lg, gap: space.md},
  divider: {
    height: 1,
    marginHorizontal: space.lg,
    backgroundColor: colors.border,
  },
}));
