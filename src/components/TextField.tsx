import {countCharacters} from '@dayhaul/core';
import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {useState, type ComponentType, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {fonts, radius, size, space, themedStyles, useTheme} from '../theme';
import {FieldError} from './FieldError';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';

type InputProps = TextInputProps & {ref?: Ref<TextInput>};

const AS_TYPED: TextInputProps = {autoCapitalize: 'none', autoCorrect: false};

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, as in a search field. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Counts the characters against this limit. Longer text is kept, for the form to refuse. */
  counter?: number;
  icon?: IconName;
  /** A unit shown after the text. */
  suffix?: string;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  counter,
  icon,
  suffix,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  // A sheet rises above the keyboard only for its own kind of input.
  const Input = (
    useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;
  const length = countCharacters(input.value ?? '');

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden weight="semiBold">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && <Icon name={icon} color="muted" style={styles.icon} />}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !revealed}
          {...((secureTextEntry || input.inputMode === 'email') && AS_TYPED)}
          {...input}
          style={[styles.input, input.multiline && styles.multiline]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix ? (
          <Text color="muted" weight="semiBold" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color="muted"
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error || hint || counter ? (
        <View style={styles.notes}>
          <View style={styles.note}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            )}
          </View>
          {counter ? (
            <Text variant="caption" color={length > counter ? 'red' : 'muted'}>
              {t('common.counter', {length, limit: counter})}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {borderColor: colors.red, outlineColor: colors.red},
  icon: {marginLeft: 14, marginRight: -space.xs},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
  suffix: {marginRight: 14},
  notes: {flexDirection: 'row', gap: space.md},
  note: {flex: 1},
}));
