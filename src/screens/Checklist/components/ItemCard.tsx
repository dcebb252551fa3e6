import {
  isAnswered,
  LIMITS,
  type ChecklistAnswer,
  type ChecklistItem,
  type TypedAnswer,
} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, View, type KeyboardTypeOptions} from 'react-native';
import {
  Card,
  FieldError,
  IconCircle,
  Text,
  TextField,
  type IconName,
} from '../../../components';
import {space, themedStyles} from '../../../theme';
import {PhotoAnswer} from './PhotoAnswer';
import {YesNo} from './YesNo';

export type ChecklistControl = Control<
  {answers: TypedAnswer[]},
  unknown,
  {answers: ChecklistAnswer[]}
>;

const ICONS: Record<ChecklistItem['kind'], IconName> = {
  yes_no: 'help',
  number: 'calculator',
  text: 'create',
  photo: 'camera',
};

// The numeric pads of iOS have no minus, which a reefer's temperature needs.
const SIGNED_DECIMAL_KEYPAD = Platform.select<KeyboardTypeOptions>({
  android: 'numeric',
  default: 'numbers-and-punctuation',
});

interface ItemCardProps {
  control: ChecklistControl;
  index: number;
  item: ChecklistItem;
  onDropPhoto(photoId: string): void;
}

export function ItemCard({
  control,
  index,
  item: {label, kind, required},
  onDropPhoto,
}: ItemCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {
    field: {value, onChange},
    fieldState: {error},
    formState: {isSubmitting, isSubmitSuccessful},
  } = useController({control, name: `answers.${index}`});
  const text = typeof value === 'string' ? value : null;
  const done = isAnswered(value) && !error;

  return (
    <Card role="group" aria-label={label} style={error && styles.faulty}>
      <View style={styles.heading}>
        <IconCircle
          icon={done ? 'checkmark' : ICONS[kind]}
          tone={done ? 'blue' : 'neutral'}
        />
        <View style={styles.words}>
          <Text variant="row" weight="semiBold">
            {label}
          </Text>
          <Text variant="caption" color="muted">
            {t(required ? 'checklist.required' : 'checklist.optional')}
          </Text>
        </View>
      </View>
      {kind === 'yes_no' && (
        <YesNo label={label} value={value} onChange={onChange} />
      )}
      {kind === 'photo' && (
        <PhotoAnswer
          label={label}
          photoId={text}
          submitted={isSubmitting || isSubmitSuccessful}
          onChange={onChange}
          onDropPhoto={onDropPhoto}
        />
      )}
      {kind === 'number' || kind === 'text' ? (
        <TextField
          label={label}
          hideLabel
          value={text ?? ''}
          error={error?.message}
          onChangeText={onChange}
          {...(kind === 'number'
            ? {keyboardType: SIGNED_DECIMAL_KEYPAD, autoCorrect: false}
            : {multiline: true, counter: LIMITS.answerChars})}
        />
      ) : (
        <FieldError message={error?.message} />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({colors}) => ({
  faulty: {borderColor: colors.red},
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
}));
