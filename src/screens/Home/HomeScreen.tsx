import {dateIn} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, IconButton, Screen, SwipeToConfirm} from '../../components';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {useWorkdayNow} from '../../hooks/useWorkdayNow';
import {formatDate} from '../../i18n/format';
import {selectOpenJourney} from '../../redux/selectors';
import {looksForgotten} from '../../redux/workdaySelectors';
import {ActionSheet} from '../Actions/ActionSheet';
import {useActivities} from '../Actions/useActivities';
import {SyncBadge} from '../Sync/SyncBadge';
import {JourneyControls} from './components/JourneyControls';
import {HoursTiles} from './components/HoursTiles';
import {FoldedNotices} from './components/FoldedNotices';
import {ForgottenJourney} from './components/ForgottenJourney';
import {RecentNotes} from './components/RecentNotes';
import {OffDutyCard, OnDutyCard} from './components/StateCard';
import {VehicleRow} from './components/VehicleRow';
import {useNotices} from './useNotices';
import {useStartDay} from './useStartDay';

const REFRESH_MS = 5000;

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {profile, company} = useMe();
  const journey = useAppSelector(selectOpenJourney);
  const now = useWorkdayNow(REFRESH_MS);
  const forgotten = useAppSelector(state => looksForgotten(state, now));
  const [mostUrgent, ...otherNotices] = useNotices(now);
  const activities = useActivities();
  const startDay = useStartDay();

  function dock(): ReactNode {
    if (!journey) {
      return (
        <SwipeToConfirm
          label={t('home.swipeToStart')}
          name={t('home.startDay')}
          onConfirm={startDay}
        />
      );
    }
    return (
      !forgotten && (
        <JourneyControls journey={journey} activities={activities} />
      )
    );
  }

  return (
    <Screen
      scroll
      title={t('home.greeting', {name: profile.fullName.split(/\s/)[0]})}
      subtitle={formatDate(dateIn(company.timezone, now))}
      right={
        <>
          <SyncBadge />
          <IconButton
            icon="settings-outline"
            variant="outlined"
            label={t('tabs.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      footer={dock()}>
      {journey && forgotten && <ForgottenJourney journey={journey} now={now} />}
      {mostUrgent && <Banner {...mostUrgent} />}
      <FoldedNotices notices={otherNotices} />
      {journey ? (
        <OnDutyCard journey={journey}>
          <VehicleRow journey={journey} now={now} activities={activities} />
        </OnDutyCard>
      ) : (
        <OffDutyCard now={now} />
      )}
      <RecentNotes />
      <HoursTiles now={now} />
      <ActionSheet activities={activities} />
    </Screen>
  );
}
