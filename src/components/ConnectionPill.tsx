import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {radius, space, themedStyles} from '../theme';
import {AnnouncedText} from './AnnouncedText';
import {Appear} from './Appear';
import {Pulse} from './Pulse';

const STRIP_HEIGHT = 32;

const TopOffsetContext = createContext(0);

/** How far below the window's top edge the pill has pushed the screens. */
export function useTopOffset(): number {
  return useContext(TopOffsetContext);
}

/** Wraps the screens and takes a strip of its own above them, so that it covers nothing. */
export function ConnectionPill({
  visible,
  children,
}: PropsWithChildren<{visible: boolean}>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(
    () => (visible ? {...insets, top: 0} : insets),
    [visible, insets],
  );
  const height = visible ? insets.top + STRIP_HEIGHT : 0;

  return (
    <View style={styles.page}>
      {visible && (
        <View style={[styles.strip, {height}]}>
          <Appear fromY={-STRIP_HEIGHT} role="status" style={styles.pill}>
            <Pulse style={styles.dot} />
            <AnnouncedText
              variant="caption"
              weight="bold"
              color="white"
              maxFontSizeMultiplier={1.3}>
              {t('common.noConnection')}
            </AnnouncedText>
          </Appear>
        </View>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>
        <TopOffsetContext value={height}>{children}</TopOffsetContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  strip: {alignItems: 'center', justifyContent: 'flex-end'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
}));
