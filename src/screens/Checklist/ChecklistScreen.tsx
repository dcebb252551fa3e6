import {dueChecklists} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Screen, SkeletonRows} from '../../components';
import {useDraft} from '../../hooks/useDraft';
import {useAppSelector, useMe} from '../../hooks/useStore';
import type {RootScreenProps} from '../../navigation/routes';
import {selectJourneys} from '../../redux/selectors';
import {ChecklistForm, type KeptAnswers} from './components/ChecklistForm';

/** Goes through every checklist that is due at the moment, one after another. */
export function ChecklistScreen({
  navigation,
  route,
}: RootScreenProps<'Checklist'>): ReactElement {
  const {t} = useTranslation();
  const {journeyId, moment} = route.params;
  const {templates} = useMe();
  const journeys = useAppSelector(selectJourneys);
  // Fixed on opening, so that an edit in the office moves nothing under the driver's thumb.
  const [due] = useState(() =>
    journeys
      .filter(journey => journey.journeyId === journeyId)
      .flatMap(journey => dueChecklists(journey, templates))
      .filter(({template}) => template.moment === moment),
  );
  const [index, setIndex] = useState(0);
  const {template, occasionId} = due.at(index) ?? {};
  const draft = useDraft<KeptAnswers>(
    `checklist/${occasionId}/${template?.id}`,
  );

  const momentName = t(`checklist.moment.${moment}`);
  const header = {
    title: template?.name ?? t('common.entryType.checklist'),
    subtitle:
      due.length > 1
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

  return template && draft ? (
    <ChecklistForm
      key={template.id}
      header={header}
      journeyId={journeyId}
      template={template}
      draft={draft}
      onSaved={goOn}
    />
  ) : (
    <Screen padded {...header}>
      {draft ? <Banner message={t('checklist.noneDue')} /> : <SkeletonRows />}
    </Screen>
  );
}
