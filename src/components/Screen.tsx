import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space, themedStyles} from '../theme';
import {useTopOffset} from './ConnectionPill';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** Leave it off when a child scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Gutters around the children and gaps between them. On by default when scrolling. */
  padded?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, from edge to edge. */
  backdrop?: ReactNode;
}

export function Screen({
  title,
  scroll = false,
  scrollRef,
  padded = scroll,
  footer,
  backdrop,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topOffset = useTopOffset();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [roomHeight, setRoomHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const runsUnderFooter = contentHeight - space.xxl > roomHeight;

  return (
    <View
      style={[
        styles.page,
        {
          paddingTop: insets.top,
          paddingBottom: aboveTabBar ? undefined : insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {backdrop}
      {/* Android draws from edge to edge, so its window does not shrink for the keyboard either. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={styles.fill}>
        {title !== undefined && <ScreenHeader title={title} {...header} />}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            onLayout={event => setRoomHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
            style={styles.fill}
            contentContainerStyle={[styles.scrolled, padded && styles.padded]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, padded && styles.padded]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, runsUnderFooter && styles.edge]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  page: {flex: 1, overflow: 'hidden', backgroundColor: colors.page},
  fill: {flex: 1},
  scrolled: {flexGrow: 1},
  padded: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.lg,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  edge: {borderTopColor: colors.border},
}));
