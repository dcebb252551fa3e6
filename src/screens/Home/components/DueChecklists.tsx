import {dueChecklists, type Journey} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, LOOKS} from '../../../components';
import {useMe} from '../../../hooks/useStore';

/** The way back to a checklist that was left, or cut short by a restart. */
export function DueChecklists({journey}: {journey: Journey}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const due = dueChecklists(journey, useMe().templates).map(
    ({template}) => template,
  );
  return (
    due.length > 0 && (
      <Banner
        {...LOOKS.checklist}
        title={t('home.checklistDue.title', {count: due.length})}
        message={due.map(({name}) => name).join('\n')}
        action={{
          label: t('home.checklistDue.action'),
          onPress: () =>
            navigation.navigate('Checklist', {
              journeyId: journey.journeyId,
              moment: due[0].moment,
            }),
        }}
      />
    )
  );
}
