import {plateOf} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {StyleSheet, View} from 'react-native';
import {Banner, Screen, SkeletonRows} from '../../components';
import {useDraft} from '../../hooks/useDraft';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {formatTime} from '../../i18n/format';
import type {RootScreenProps} from '../routes';
import {selectOpenJourney} from '../../redux/selectors';
import {selectDueChecklists} from '../../redux/workdaySelectors';
import {ChangeVehicleButton} from '../VehicleBind/ChangeVehicleButton';
import {Plate} from '../VehicleBind/Plate';
import {ChecklistForm, type KeptAnswers} from './components/ChecklistForm';

const draftSchema = z.record(
  z.string(),
  z.union([z.string(), z.boolean(), z.null()]),
);

/** Goes through the checklists that are due, one after another. */
export function ChecklistScreen({
  navigation,
  route: {params},
}: RootScreenProps<'Checklist'>): ReactElement {
  const {t} = useTranslation();
  const {vehicles, company} = useMe();
  // Fixed on opening, so that an edit in the office moves nothing under the driver's thumb.
  const [journey] = useState(useAppSelector(selectOpenJourney));
  const [due] = useState(
    useAppSelector(selectDueChecklists).filter(
      ({occasionId}) => !params || occasionId === params.occasionId,
    ),
  );
  const [index, setIndex] = useState(0);
  const {template, occasionId, at = 0} = due.at(index) ?? {};
  const draftName = `checklist/${occasionId}/${template?.id}`;
  const draft = useDraft<KeptAnswers>(draftName, draftSchema);

  const momentName =
    template &&
    t(`checklist.occasion.${template.moment}`, {
      time: formatTime(at, company.timezone),
    });
  const header = {
    title: template?.name ?? t('common.entryType.checklist'),
    subtitle:
      momentName && due.length > 1
        ? t('checklist.oneOfSeveral', {
            moment: momentName,
            place: index + 1,
            total: due.length,
          })
        : momentName,
    onBack: navigation.goBack,
  };

  function goOn(): void {
    if (index + 1 < due.length) {
      setIndex(index + 1);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return journey && template && draft ? (
    <ChecklistForm
      key={draftName}
      header={header}
      journeyId={journey.journeyId}
      due={due[index]}
      draft={draft}
      onSaved={goOn}>
      <View style={styles.vehicle}>
        <Plate plate={journey.bind && plateOf(journey.bind, vehicles)} />
        {template.moment === 'start_day' && !journey.openTrip && (
          <ChangeVehicleButton
            journey={journey}
            onChange={() => navigation.replace('VehicleBind', {changing: true})}
          />
        )}
      </View>
    </ChecklistForm>
  ) : (
    <Screen padded {...header}>
      {draft ? <Banner message={t('checklist.noneDue')} /> : <SkeletonRows />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  vehicle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
