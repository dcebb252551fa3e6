import {dateIn, MINUTE_MS, type EntryType} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  LOOKS,
  Screen,
  StatTile,
} from '../../components';
import {useHistory} from '../../hooks/useHistory';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {useWorkdayNow} from '../../hooks/useWorkdayNow';
import {formatMinutes} from '../../i18n/format';
import type {RootRoutes, RootScreenProps} from '../routes';
import {selectCurrentDate} from '../../redux/journeySelectors';
import {space} from '../../theme';
import {CompletenessNote} from '../Phones/CompletenessNote';
import {Adjustments} from './components/Adjustments';
import {DateChooser} from './components/DateChooser';
import {EntryRow} from './components/EntryRow';
import {NothingToShow} from './components/NothingToShow';
import {NotUpdatedBanner} from './components/NotUpdatedBanner';
import {OpenJourneyNote} from './components/OpenJourneyNote';
import {TypeFilter} from './components/TypeFilter';
import {useEntries} from './useEntries';

/** The timeline as opened from the board or from Hours. */
export function DateTimelineScreen({
  route,
  navigation,
}: RootScreenProps<'DateTimeline'>): ReactElement {
  return <TimelineScreen {...route.params} onBack={navigation.goBack} />;
}

export function TimelineScreen({
  driver,
  date: firstDate,
  onBack,
}: RootRoutes['DateTimeline'] & {onBack?(): void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {profile, company} = useMe();
  const now = useWorkdayNow(MINUTE_MS);
  const today = dateIn(company.timezone, now);
  const driverId = driver?.driverId ?? profile.id;
  const currentDate = useAppSelector(state =>
    selectCurrentDate(state, driverId, now),
  );
  // With no date chosen, the screen follows the current one.
  const [chosenDate, chooseDate] = useState(firstDate);
  const date = chosenDate ?? currentDate;
  const [type, setType] = useState<EntryType | null>(null);
  const history = useHistory({driverId, date}, now);
  const entries = useEntries({driverId, date}, history.reply, now);
  const [totals] = history.totals;
  const shown = type ? entries.filter(entry => entry.type === type) : entries;

  const header = (
    <View style={styles.header}>
      <DateChooser
        date={date}
        today={today}
        onChoose={picked =>
          chooseDate(picked === currentDate ? undefined : picked)
        }
      />
      <CompletenessNote driver={driver} dates={[date]} now={now} />
      {(entries.length > 0 || totals.adjustedMin !== undefined) && (
        <>
          <NotUpdatedBanner history={history} />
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
          <OpenJourneyNote byDate={history.totals} />
          <Adjustments
            driverId={driverId}
            date={date}
            flags={history.reply?.flags}
          />
        </>
      )}
      {driver && (
        <Button
          small
          variant="secondary"
          icon={LOOKS.adjustment.icon}
          label={t('adjustment.title')}
          onPress={() => navigation.navigate('Adjustment', {driver, date})}
        />
      )}
      {entries.length > 0 && (
        <TypeFilter entries={entries} type={type} onChange={setType} />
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
        history={history}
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
            arrivedAt={history.reply?.arrivedLate?.[item.recordIds[0]]}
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
