import {canTakeBack, readingOf} from '@dayhaul/core';
import {createSelector} from '@reduxjs/toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, ListRow, LOOKS, RowGroup} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {useConfirm} from '../../../context/DialogContext';
import {useRecord} from '../../../hooks/useRecord';
import {useAppSelector} from '../../../hooks/useStore';
import {selectJourneys, selectOpenJourney} from '../../../redux/selectors';
import {readClock} from '../../../utils/readClock';

const selectNotes = createSelector(selectJourneys, journeys =>
  journeys
    .flatMap(journey => journey.steps)
    .flatMap(({record}) =>
      record.kind === 'event' && record.payload.note
        ? [{id: record.id, text: record.payload.note, made: readingOf(record)}]
        : [],
    ),
);

/** The note of the work in hand, and any other that can still be deleted. */
export function RecentNotes(): ReactNode {
  const {t} = useTranslation();
  const now = readClock(useDevice().clock);
  const confirm = useConfirm();
  const record = useRecord();
  const runningId = useAppSelector(
    state => selectOpenJourney(state)?.stints.at(-1)?.recordId,
  );
  const notes = useAppSelector(selectNotes)
    .map(note => ({...note, deletable: canTakeBack(note.made, now)}))
    .filter(({id, deletable}) => deletable || id === runningId);

  async function remove(eventId: string): Promise<void> {
    const agreed = await confirm({
      icon: 'trash',
      title: t('home.note.title'),
      message: t('home.note.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) {
      await record({type: 'delete_note', eventId}, t('home.note.deleted'));
    }
  }

  return (
    notes.length > 0 && (
      <RowGroup>
        {notes.map(({id, text, deletable}) => (
          <ListRow
            key={id}
            {...LOOKS.other}
            title={text}
            subtitle={t(deletable ? 'home.note.hint' : 'home.note.tooOld')}
            right={
              deletable && (
                <IconButton
                  icon="trash-outline"
                  color="red"
                  label={t('home.note.delete')}
                  onPress={() => remove(id)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    )
  );
}
