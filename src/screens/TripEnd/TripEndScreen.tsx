import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Banner, Screen, SkeletonRows} from '../../components';
import {useDraft} from '../../hooks/useDraft';
import {useAppSelector} from '../../hooks/useStore';
import type {RootScreenProps} from '../routes';
import {selectOpenJourney} from '../../redux/selectors';
import {useChecklistNext} from '../Checklist/useChecklistNext';
import {TripEndForm, type TypedTripEnd} from './TripEndForm';

const draftSchema = z.object({
  startOdometer: z.string(),
  endOdometer: z.string(),
  note: z.string(),
});

export function TripEndScreen({
  navigation,
}: RootScreenProps<'TripEnd'>): ReactElement {
  const {t} = useTranslation();
  // The trip as it was on opening, so that the form stays while the screen slides away.
  const [trip] = useState(useAppSelector(selectOpenJourney)?.openTrip);
  const draft = useDraft<TypedTripEnd>(`tripEnd/${trip?.id}`, draftSchema);
  const goOn = useChecklistNext();

  return trip && draft ? (
    <TripEndForm
      trip={trip}
      draft={draft}
      onBack={navigation.goBack}
      onSaved={() => goOn(trip.id)}
    />
  ) : (
    <Screen padded title={t('tripEnd.title')} onBack={navigation.goBack}>
      {draft ? (
        <Banner message={t('errors.rule.no_open_trip')} />
      ) : (
        <SkeletonRows count={3} />
      )}
    </Screen>
  );
}
