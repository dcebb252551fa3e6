import {dateIn, MINUTE_MS, type EntryType} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  EmptyState,
  IconButton,
  Screen,
  StatTile,
} from '../../components';
import {useNow} from '../../hooks/useNow';
import {useMe} from '../../hooks/useStore';
import {formatMinutes} from '../../i18n/format';
import type {RootRoutes, RootScreenProps} from '../../navigation/routes';
import {space} from '../../theme';
import {DateChooser} from './components/DateChooser';
import {EntryRow} from './components/EntryRow';
import {NothingToShow} from './components/NothingToShow';
import {TypeFilter} from './components/TypeFilter';
import {useTimeline} from './useTimeline';

/** The timeline as opened from the board or from Hours. */
export function DayTimelineScreen({
  route,
  navigation,
}: RootScreenProps<'DayTimeline'>): ReactElement {
  return <TimelineScreen {...route.params} onBack={navigation.goBack} />;
}

export function TimelineScreen({
  driver,
  date: firstDate,
  onBack,
}: RootRoutes['DayTimeline'] & {onBack?(): void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {profile, company} = useMe();
  const now = useNow(MINUTE_MS);
  const today = dateIn(company.timezone, now);
  // With no date chosen, the screen follows today past midnight.
  const [chosenDate, chooseDate] = useState(firstDate);
  const date = chosenDate ?? today;
  const [type, setType] = useState<EntryType | null>(null);
  const driverId = driver?.driverId ?? profile.id;
  const {entries, totals, sources} = useTimeline(driverId, date, now);
  const shown = type ? entries.filter(entry => entry.type === type) : entries;

  const header = (
    <View style={styles.header}>
      <DateChooser
        date={date}
        today={today}
        onChoose={picked => chooseDate(picked === today ? undefined : picked)}
      />
      {entries.length > 0 && (
        <>
          {sources.error ? (
            <Banner
              tone="neutral"
              icon="cloud-offline"
              message={t('history.phoneOnly')}
            />
          ) : null}
          <View style={styles.totals}>
            <StatTile
              label={t('history.worked')}
              value={formatMinutes(totals.workedMin)}
            />
            <StatTile
              label={t('history.breaks')}
              value={formatMinutes(totals.breakMin)}
            />
            <StatTile
              label={t('history.overtime')}
              value={formatMinutes(totals.overtimeMin)}
            />
          </View>
          <TypeFilter entries={entries} type={type} onChange={setType} />
        </>
      )}
    </View>
  );

  const whenEmpty =
    entries.length > 0 ? (
      <EmptyState
        icon="funnel-outline"
        title={t('history.timeline.noneOfKindTitle')}
        message={t('history.timeline.noneOfKind')}
      />
    ) : (
      <NothingToShow
        sources={sources}
        notHeldTitle={t('history.timeline.notHeldTitle')}>
        <EmptyState
          icon="calendar-clear-outline"
          title={t('history.timeline.emptyTitle')}
          message={t('history.timeline.empty')}
        />
      </NothingToShow>
    );

  return (
    <Screen
      title={t('history.timeline.title')}
      subtitle={driver?.fullName}
      onBack={onBack}
      right={
        <IconButton
          icon="stats-chart"
          variant="outlined"
          label={t('history.hours.title')}
          onPress={() =>
            navigation.navigate('Hours', {driver, date}, {pop: true})
          }
        />
      }>
      <FlashList
        data={shown}
        keyExtractor={entry => entry.id}
        renderItem={({item, index}) => (
          <EntryRow
            entry={item}
            driverId={driverId}
            date={date}
            last={index === shown.length - 1}
          />
        )}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={whenEmpty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.lg, paddingBottom: space.xxl},
  header: {gap: space.md, marginBottom: space.md},
  totals: {flexDirection: 'row', gap: space.sm},
});
