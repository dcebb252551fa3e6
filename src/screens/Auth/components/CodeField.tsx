import {plainDigits} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {FieldError, Text, type FieldBinding} from '../../../components';
import {radius, size, space, themedStyles} from '../../../theme';

const DIGITS = 6;

/** One input laid over six boxes, so that pasting and the keyboard's suggested code both work. */
export function CodeField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {field, fieldState} = useController(binding);
  const [focused, setFocused] = useState(false);
  const code: string = field.value;
  const current = focused ? Math.min(code.length, DIGITS - 1) : null;

  return (
    <View style={styles.field}>
      <Text aria-hidden weight="semiBold">
        {t('auth.code')}
      </Text>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: DIGITS}, (_, place) => (
            <View
              key={place}
              style={[
                styles.box,
                place === current && styles.current,
                fieldState.invalid && styles.invalid,
              ]}>
              <Text variant="headline">{code[place]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={field.ref}
          aria-label={t('auth.code')}
          aria-invalid={fieldState.invalid}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          selectTextOnFocus
          value={code}
          style={styles.input}
          onChangeText={typed =>
            field.onChange(
              plainDigits(typed).replace(/\D/g, '').slice(0, DIGITS),
            )
          }
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  field: {gap: 6},
  boxes: {flexDirection: 'row', gap: space.sm},
  box: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  current: {borderWidth: 2, borderColor: colors.accent},
  invalid: {borderColor: colors.red},
  // iOS passes touches by a view that is wholly transparent.
  input: {position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent'},
}));
