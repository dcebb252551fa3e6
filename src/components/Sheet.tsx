import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from 'react-i18next';
import {radius, space, themedStyles} from '../theme';
import {useTopOffset} from './ConnectionPill';
import {IconButton} from './IconButton';
import {useCoverApp} from './SheetHost';
import {Text} from './Text';
import {useBackButton} from './useBackButton';

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  /** The user closed the sheet: set `visible` to false. */
  onClose(): void;
}

/** Its children are drawn by OverlayProvider, and see only the contexts above that. */
export function Sheet(props: SheetProps): ReactElement | null {
  const [{visible, openings}, setSeen] = useState({
    visible: false,
    openings: 0,
  });
  if (props.visible !== visible) {
    setSeen({
      visible: props.visible,
      openings: openings + Number(props.visible),
    });
  }
  // A modal that is still closing ignores `present`, so each opening gets a new one.
  return openings > 0 ? <OpenedSheet key={openings} {...props} /> : null;
}

function OpenedSheet({
  visible,
  title,
  onClose,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topOffset = useTopOffset();
  const sheet = useRef<BottomSheetModal>(null);
  const presented = useRef(false);

  useCoverApp(visible);
  useBackButton(visible, onClose);

  useEffect(() => {
    if (visible === presented.current) {
      return;
    }
    presented.current = visible;
    Keyboard.dismiss();
    if (visible) {
      sheet.current?.present();
    } else {
      sheet.current?.dismiss();
    }
  }, [visible]);

  const onDismiss = (): void => {
    if (presented.current) {
      presented.current = false;
      onClose();
    }
  };

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={topOffset + insets.top + space.lg}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      onDismiss={onDismiss}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, {paddingBottom: insets.bottom + space.xl}]}>
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles(({colors}) => ({
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  backdrop: {backgroundColor: colors.scrim},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  content: {paddingHorizontal: space.lg, gap: space.md},
  header: {flexDirection: 'row', alignItems: 'center', marginRight: -space.sm},
  title: {flex: 1},
}));
