import {dateIn, forgottenEnd} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, IconButton, Screen, SwipeToConfirm} from '../../components';
import {useNow} from '../../hooks/useNow';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {formatDate} from '../../i18n/format';
import {selectOpenJourney} from '../../redux/selectors';
import {ActionSheet} from '../Actions/ActionSheet';
import {useActivities} from '../Actions/useActivities';
import {SyncBadge} from '../Sync/SyncBadge';
import {DayControls} from './components/DayControls';
import {DayTotals} from './components/DayTotals';
import {DueChecklists} from './components/DueChecklists';
import {DueReminders} from './components/DueReminders';
import {ForgottenDay} from './components/ForgottenDay';
import {FreshNotes} from './components/FreshNotes';
import {LocationBanner} from './components/LocationBanner';
import {NotificationsBanner} from './components/NotificationsBanner';
import {OffDutyCard, OnDutyCard} from './components/StateCard';
import {VehicleRow} from './components/VehicleRow';
import {useStartDay} from './useStartDay';

const REFRESH_MS = 5000;

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {profile, company} = useMe();
  const journey = useAppSelector(selectOpenJourney);
  const deactivated = useAppSelector(state => state.profile.deactivated);
  const now = useNow(REFRESH_MS);
  const activities = useActivities();
  const startDay = useStartDay();
  const [goesOnSince, setGoesOnSince] = useState<number | null>(null);

  function dock(): ReactElement {
    if (!journey) {
      return (
        <SwipeToConfirm
          label={t('home.swipeToStart')}
          name={t('home.startDay')}
          onConfirm={startDay}
        />
      );
    }
    const forgotten = forgottenEnd(journey, now);
    const idleSince = forgotten?.suggestedAt ?? journey.since;
    return forgotten && idleSince !== goesOnSince ? (
      <ForgottenDay
        journey={journey}
        now={now}
        timezone={company.timezone}
        suggestedAt={forgotten.suggestedAt}
        onDecline={() => setGoesOnSince(idleSince)}
      />
    ) : (
      <DayControls journey={journey} activities={activities} />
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
      {deactivated && (
        <Banner tone="red" message={t('sync.deactivated.dayOpen')} />
      )}
      <DueReminders now={now} />
      {journey && <DueChecklists journey={journey} />}
      {journey && <LocationBanner />}
      <FreshNotes now={now} />
      {journey ? (
        <OnDutyCard journey={journey}>
          <VehicleRow journey={journey} now={now} activities={activities} />
        </OnDutyCard>
      ) : (
        <OffDutyCard now={now} />
      )}
      <DayTotals journey={journey} now={now} />
      {journey && <NotificationsBanner />}
      <ActionSheet activities={activities} />
    </Screen>
  );
}
