import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, LOOKS, Sheet} from '../../components';
import {useAppSelector} from '../../hooks/useStore';
import {selectOpenJourney} from '../../redux/selectors';
import {useStartDay} from '../Home/useStartDay';
import {ActivityMenu} from './components/ActivityMenu';
import {NoteForm} from './components/NoteForm';
import {TripStartForm} from './components/TripStartForm';
import type {Activities} from './useActivities';
import {useSheetForms} from './useSheetForms';

const TITLES = {
  menu: 'actions.title',
  note: 'actions.note.title',
  odometer: 'actions.odometer.title',
} as const;

export function ActionSheet({
  activities,
}: {
  activities: Activities;
}): ReactElement {
  const {t} = useTranslation();
  const journey = useAppSelector(selectOpenJourney);
  const startDay = useStartDay();
  const forms = useSheetForms(activities);
  const {sheet, reading, close} = activities;

  return (
    <Sheet
      visible={sheet.visible}
      title={t(journey ? TITLES[sheet.page] : 'tabs.actions')}
      onClose={close}>
      {journey ? (
        {
          menu: <ActivityMenu state={journey.state} activities={activities} />,
          note: <NoteForm {...forms.note} />,
          odometer: <TripStartForm {...forms.odometer} reading={reading} />,
        }[sheet.page]
      ) : (
        <EmptyState
          {...LOOKS.start_day}
          title={t('actions.offDuty.title')}
          message={t('actions.offDuty.message')}
          action={{
            label: t('home.startDay'),
            onPress() {
              close();
              void startDay();
            },
          }}
        />
      )}
    </Sheet>
  );
}
