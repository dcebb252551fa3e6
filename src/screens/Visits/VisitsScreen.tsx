import {
  currentDate,
  dateIn,
  findCurrentJourney,
  groupBy,
  MINUTE_MS,
  sitesToVisit,
  staysOf,
} from '@dayhaul/core';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, EmptyState, LOOKS, Screen} from '../../components';
import {useDevice} from '../../context/DeviceContext';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {useWorkdayNow} from '../../hooks/useWorkdayNow';
import {formatDate} from '../../i18n/format';
import {selectNames} from '../../redux/names';
import {selectJourneys, selectOpenJourney} from '../../redux/selectors';
import {radius, space, themedStyles, useTheme} from '../../theme';
import {useLocationOff} from '../Home/useLocationOff';
import {useStartDay} from '../Home/useStartDay';
import {SiteCard} from './components/SiteCard';

export function VisitsScreen(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {SiteMap} = useDevice();
  const me = useMe();
  const names = useAppSelector(selectNames);
  const journey = useAppSelector(selectOpenJourney);
  const journeys = useAppSelector(selectJourneys);
  const crossingRefused = useAppSelector(
    state => state.location.crossingRefused,
  );
  const now = useWorkdayNow(MINUTE_MS);
  const startDay = useStartDay();
  const locationOff = useLocationOff();

  const dateOf = (time: number): string => dateIn(me.company.timezone, time);
  const current = findCurrentJourney(journeys, now);
  const date = currentDate(current, me.company.timezone, now);
  const earlierShift = date === dateOf(now) ? null : current;
  const stays = groupBy(
    journeys.filter(each => dateOf(each.startedAt) === date).flatMap(staysOf),
    stay => stay.siteId,
  );
  // A site that was visited stays on the list, even when it has since been taken off it.
  const siteIds = new Set([
    ...sitesToVisit(me, earlierShift, now).map(({id}) => id),
    ...stays.keys(),
  ]);
  const sites = names.sites.filter(({id}) => siteIds.has(id));

  if (siteIds.size === 0) {
    return (
      <Screen scroll title={t('tabs.visits')}>
        <EmptyState
          {...LOOKS.visit}
          title={t('visits.emptyTitle')}
          message={t('visits.empty')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('tabs.visits')}
      subtitle={t(earlierShift ? 'visits.summaryOfShift' : 'visits.summary', {
        date: formatDate(date, 'dayAndMonth'),
        visited: [...stays.values()].filter(ofSite =>
          ofSite.some(stay => !stay.afterEnd),
        ).length,
        total: siteIds.size,
      })}>
      <FlashList
        data={[...siteIds]}
        keyExtractor={siteId => siteId}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {crossingRefused && (
              <Banner
                tone="red"
                title={t('notices.crossingUnsaved.title')}
                message={t('notices.crossingUnsaved.body')}
              />
            )}
            {SiteMap && sites.length > 0 && (
              <View style={styles.map}>
                <SiteMap sites={sites} color={colors.accent} />
              </View>
            )}
            {journey ? (
              locationOff && <Banner {...locationOff} />
            ) : (
              <Banner
                message={t('visits.offDuty')}
                action={{label: t('home.startDay'), onPress: startDay}}
              />
            )}
          </View>
        }
        renderItem={({item: siteId}) => (
          <SiteCard
            siteId={siteId}
            sites={sites}
            stays={stays.get(siteId) ?? []}
            journey={journey}
            now={now}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  list: {paddingHorizontal: space.lg, paddingBottom: space.xxl},
  header: {gap: space.md},
  map: {
    aspectRatio: 16 / 10,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
  },
}));
