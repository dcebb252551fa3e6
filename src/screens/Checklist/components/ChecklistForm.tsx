import {
  checklistForm,
  isAnswered,
  tripIdOf,
  type ChecklistItem,
  type DueChecklist,
  type TypedAnswer,
} from '@dayhaul/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {Button, ProgressBar, Screen, Text} from '../../../components';
import type {ScreenHeaderProps} from '../../../components/ScreenHeader';
import {useDevice} from '../../../context/DeviceContext';
import type {FormDraft} from '../../../hooks/useDraft';
import {useKeepTyping} from '../../../hooks/useKeepTyping';
import {useRecord} from '../../../hooks/useRecord';
import {space} from '../../../theme';
import {useSettled} from '../../Actions/useSettled';
import {ItemCard, type ChecklistControl} from './ItemCard';

/** By item, not by place, so that a draft still fits after the template is edited. */
export type KeptAnswers = Record<string, TypedAnswer>;

const slotOf = ({kind, key}: ChecklistItem): string => `${kind}/${key}`;

interface ChecklistFormProps extends PropsWithChildren {
  header: ScreenHeaderProps;
  journeyId: string;
  due: DueChecklist;
  draft: FormDraft<KeptAnswers>;
  onSaved(): void;
}

export function ChecklistForm({
  header,
  journeyId,
  due,
  draft: latestDraft,
  onSaved,
  children,
}: ChecklistFormProps): ReactElement {
  const {id: templateId, items} = due.template;
  const {t} = useTranslation();
  const {clock, haptics} = useDevice();
  const record = useRecord();
  // The first draft's id holds while the screen slides away, so a late second tap saves nothing.
  const [draft] = useState(latestDraft);
  const [openedAt] = useState(clock.now());
  const settled = useSettled(openedAt);
  const scroll = useRef<ScrollView>(null);
  const tops = useRef<number[]>([]);
  const {control, handleSubmit, subscribe, formState} = useForm({
    resolver: zodResolver(checklistForm(items)),
    defaultValues: {
      answers: items.map(item => draft.values?.[slotOf(item)] ?? null),
    },
    shouldFocusError: false,
  });
  const allowLeaving = useKeepTyping(subscribe, ({answers}) =>
    draft.keep(
      Object.fromEntries(
        items.map((item, index) => [slotOf(item), answers[index]]),
      ),
    ),
  );

  const submit = handleSubmit(
    async ({answers}) => {
      const tap = {
        type: 'checklist',
        id: draft.id,
        journeyId,
        templateId,
        tripId: tripIdOf(due),
        answers,
      } as const;
      if (await record(tap, t('checklist.saved'))) {
        draft.discard();
        allowLeaving();
        onSaved();
      }
    },
    errors => {
      const first = items.findIndex((_, index) => errors.answers?.[index]);
      haptics.play('error');
      scroll.current?.scrollTo({y: tops.current[first] - space.sm});
    },
  );

  return (
    <Screen
      scroll
      scrollRef={scroll}
      {...header}
      footer={
        <Button
          label={t('checklist.submit')}
          disabled={!settled}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }>
      {children}
      <Progress control={control} />
      {items.map((item, index) => (
        <View
          key={item.key}
          onLayout={({nativeEvent}) => {
            tops.current[index] = nativeEvent.layout.y;
          }}>
          <ItemCard
            control={control}
            index={index}
            item={item}
            onDropPhoto={draft.dropPhoto}
          />
        </View>
      ))}
    </Screen>
  );
}

function Progress({control}: {control: ChecklistControl}): ReactElement {
  const {t} = useTranslation();
  const answers = useWatch({control, name: 'answers'});
  const answered = answers.filter(isAnswered).length;
  const label = t('checklist.progress', {answered, total: answers.length});
  return (
    <View style={styles.progress}>
      <Text color="muted" weight="semiBold">
        {label}
      </Text>
      <ProgressBar label={label} value={answered / answers.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: space.sm, marginBottom: space.xs},
});
