import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import type {Question} from '../context/DialogContext';
import {radius, space, themedStyles} from '../theme';
import {Appear} from './Appear';
import {Button} from './Button';
import {IconCircle} from './IconCircle';
import {Text} from './Text';
import {useBackButton} from './useBackButton';

interface DialogProps extends Question {
  onAnswer(confirmed: boolean): void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'help',
  destructive = false,
  alternatives = [],
  onAnswer,
}: DialogProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const cancel = (): void => onAnswer(false);
  useBackButton(true, cancel);

  return (
    <SafeAreaView style={styles.scrim}>
      <ScrollView
        contentContainerStyle={styles.centre}
        alwaysBounceVertical={false}>
        <Appear
          fromY={space.lg}
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={cancel}
          style={styles.dialog}>
          <IconCircle
            icon={icon}
            tone={destructive ? 'red' : 'blue'}
            size={64}
            style={styles.icon}
          />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="muted" align="center" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          {alternatives.map(({label, onPress}) => (
            <Button
              key={label}
              label={label}
              variant="secondary"
              onPress={() => {
                cancel();
                onPress();
              }}
            />
          ))}
          {cancelLabel !== null && (
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant={alternatives.length > 0 ? 'quiet' : 'secondary'}
              onPress={cancel}
            />
          )}
        </Appear>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  scrim: {position: 'absolute', inset: 0, backgroundColor: colors.scrim},
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: space.md,
    padding: space.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  icon: {alignSelf: 'center'},
  message: {marginBottom: space.sm},
}));
