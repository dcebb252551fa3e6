import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {space, themedStyles} from '../../theme';
import {IconButton} from '../IconButton';

interface BlackScreenProps extends PropsWithChildren {
  label: string;
  /** Sits opposite the close button. */
  corner?: ReactNode;
  footer?: ReactNode;
  onClose(): void;
}

/** A black screen over the whole app, which its children fill from edge to edge. */
export function BlackScreen({
  label,
  corner,
  footer,
  onClose,
  children,
}: BlackScreenProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      aria-label={label}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* A modal is a window of its own, with its own insets. */}
      <SafeAreaProvider style={styles.room}>
        <View style={StyleSheet.absoluteFill}>{children}</View>
        <SafeAreaView style={styles.controls}>
          <View style={styles.top}>
            <IconButton
              icon="close"
              variant="overlay"
              label={t('common.close')}
              onPress={onClose}
            />
            {corner}
          </View>
          {footer}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = themedStyles(({colors}) => ({
  room: {backgroundColor: colors.black},
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  top: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
}));
