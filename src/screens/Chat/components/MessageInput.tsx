import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {Text} from '../../../components';
import {fonts, radius, space, themedStyles, useTheme} from '../../../theme';

interface MessageInputProps {
  text: string;
  invalid: boolean;
  onType(text: string): void;
}

const MOST_LINES = 5;

/** Grows with its text: an unseen copy sets the height, and the input lies over it. */
export function MessageInput({
  text,
  invalid,
  onType,
}: MessageInputProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.box}>
      <View aria-hidden style={[styles.inset, styles.unseen]}>
        <Text numberOfLines={MOST_LINES} style={styles.type}>
          {`${text}\u00a0`}
        </Text>
      </View>
      <TextInput
        multiline
        aria-label={t('chat.message')}
        aria-invalid={invalid}
        placeholder={t('chat.message')}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        value={text}
        onChangeText={onType}
        style={[
          StyleSheet.absoluteFill,
          styles.inset,
          styles.type,
          styles.input,
          invalid && styles.invalid,
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  box: {flex: 1},
  inset: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
  },
  type: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  unseen: {opacity: 0},
  input: {
    borderColor: colors.outline,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    color: colors.text,
    outlineColor: colors.accent,
    textAlignVertical: 'top',
  },
  invalid: {borderColor: colors.red, outlineColor: colors.red},
}));
