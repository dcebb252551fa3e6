import type {ChecklistAnswer} from '@dayhaul/core';
import {useRecyclingState} from '@shopify/flash-list';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, Text} from '../../../components';
import {Photo} from '../../../components/photos';
import {space} from '../../../theme';

interface ChecklistAnswersProps {
  entryId: string;
  driverId: string;
  answers: ChecklistAnswer[];
}

export function ChecklistAnswers({
  entryId,
  driverId,
  answers,
}: ChecklistAnswersProps): ReactElement {
  const {t} = useTranslation();
  const [open, setOpen] = useRecyclingState(false, [entryId]);
  return (
    <>
      {answers
        .filter(({value}) => value === false)
        .map(({label}, index) => (
          <Text key={index} weight="semiBold" color="amber">
            {t('history.timeline.answeredNo', {label})}
          </Text>
        ))}
      <Button
        variant="quiet"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={t(
          open
            ? 'history.timeline.hideAnswers'
            : 'history.timeline.showAnswers',
        )}
        style={styles.toggle}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Card style={styles.answers}>
          {answers.map((answer, index) => (
            <View key={index} style={styles.answer}>
              <Text variant="caption" color="muted">
                {answer.label}
              </Text>
              {answer.kind === 'photo' && answer.value ? (
                <Photo
                  photoId={answer.value}
                  ownerId={driverId}
                  label={answer.label}
                />
              ) : (
                <Text weight="semiBold">{inWords(answer.value, t)}</Text>
              )}
            </View>
          ))}
        </Card>
      )}
    </>
  );
}

function inWords(value: ChecklistAnswer['value'], t: TFunction): string {
  if (typeof value === 'boolean') {
    return t(value ? 'common.yes' : 'common.no');
  }
  return String(value ?? t('history.timeline.skipped'));
}

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginLeft: -space.sm,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  answers: {marginTop: space.sm, padding: space.md},
  answer: {gap: 2},
});
