import {
  dateIn,
  datesOfPeriod,
  MINUTE_MS,
  shiftDate,
  type DateTotals,
  type Period,
  type Totals,
} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AnnouncedText,
  Card,
  EmptyState,
  ListRow,
  LOOKS,
  RowGroup,
  Screen,
  SectionTitle,
  SegmentedControl,
  StatTile,
  Stepper,
  Text,
} from '../../components';
import {useHistory} from '../../hooks/useHistory';
import {useMe} from '../../hooks/useStore';
import {useWorkdayNow} from '../../hooks/useWorkdayNow';
import {formatDate, formatMinutes} from '../../i18n/format';
import type {RootScreenProps} from '../routes';
import {space} from '../../theme';
import {CompletenessNote} from '../Phones/CompletenessNote';
import {useCompleteness} from '../Phones/useCompleteness';
import {NothingToShow} from '../Timeline/components/NothingToShow';
import {NotUpdatedBanner} from '../Timeline/components/NotUpdatedBanner';
import {OpenJourneyNote} from '../Timeline/components/OpenJourneyNote';
import {HoursChart} from './components/HoursChart';

const PERIODS = ['week', 'month'] as const;

export function HoursScreen({
  route,
  navigation,
}: RootScreenProps<'Hours'>): ReactElement {
  const {t} = useTranslation();
  const {profile, company} = useMe();
  const now = useWorkdayNow(MINUTE_MS);
  const today = dateIn(company.timezone, now);
  const {driver, date = today} = route.params ?? {};
  const [period, setPeriod] = useState<Period>('week');
  const driverId = driver?.driverId ?? profile.id;
  const [firstDate] = datesOfPeriod(period, date);
  const history = useHistory({driverId, date: firstDate, range: period}, now);

  const byDate = history.totals;
  const lastDate = byDate[byDate.length - 1].date;
  const recorded = byDate.filter(
    ofDate =>
      ofDate.workedMin + ofDate.breakMin > 0 ||
      ofDate.open ||
      ofDate.adjustedMin,
  );
  const {isInDoubt} = useCompleteness(driver, now);
  const listed = byDate.filter(
    ofDate => recorded.includes(ofDate) || isInDoubt(ofDate.date),
  );
  const total = (field: keyof Totals): string =>
    formatMinutes(byDate.reduce((sum, ofDate) => sum + ofDate[field], 0));

  function describeDate(ofDate: DateTotals): string {
    const {open, adjustedMin, breakMin, overtimeMin} = ofDate;
    const facts = [
      open && t(`history.open.${open}`),
      adjustedMin && t('adjustment.adjusted'),
      isInDoubt(ofDate.date) && t('phones.mayBeIncomplete'),
      recorded.includes(ofDate) &&
        t('history.hours.breaksOf', {duration: formatMinutes(breakMin)}),
      overtimeMin > 0 &&
        t('history.hours.overtimeOf', {duration: formatMinutes(overtimeMin)}),
    ];
    return facts.filter(Boolean).join(' · ');
  }

  function step(by: number): void {
    const next = shiftDate(date, by, period);
    navigation.setParams({date: next > today ? today : next});
  }

  return (
    <Screen
      scroll
      title={t('history.hours.title')}
      subtitle={driver?.fullName}
      onBack={navigation.goBack}>
      <SegmentedControl<Period>
        label={t('history.hours.period')}
        options={PERIODS.map(value => ({
          value,
          label: t(`history.hours.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <Stepper
        previousLabel={t(`history.hours.previous.${period}`)}
        nextLabel={t(`history.hours.next.${period}`)}
        atLast={lastDate >= today}
        onStep={step}>
        <AnnouncedText variant="row" weight="bold" align="center">
          {period === 'month'
            ? formatDate(date, 'month')
            : t('history.hours.span', {
                first: formatDate(firstDate, 'dayAndMonth'),
                last: formatDate(lastDate, 'dayAndMonth'),
              })}
        </AnnouncedText>
      </Stepper>
      <CompletenessNote
        driver={driver}
        dates={byDate.map(ofDate => ofDate.date)}
        now={now}
      />
      {recorded.length === 0 ? (
        <NothingToShow
          history={history}
          notHeldTitle={t('history.hours.notHeldTitle')}>
          <EmptyState
            icon="stats-chart-outline"
            title={t('history.hours.emptyTitle')}
            message={t('history.hours.empty')}
          />
        </NothingToShow>
      ) : (
        <>
          <NotUpdatedBanner history={history} />
          <Card>
            <View
              accessible
              role="group"
              aria-label={`${t('history.worked')}: ${total('workedMin')}`}>
              <Text variant="caption" color="muted">
                {t('history.worked')}
              </Text>
              <Text variant="total">{total('workedMin')}</Text>
            </View>
            <OpenJourneyNote byDate={byDate} />
            <HoursChart byDate={byDate} period={period} />
          </Card>
          <View style={styles.tiles}>
            <StatTile
              icon="cafe"
              tone="amber"
              label={t('history.breaks')}
              value={total('breakMin')}
            />
            <StatTile
              {...LOOKS.overtime}
              label={t('history.overtime')}
              value={total('overtimeMin')}
            />
            <StatTile
              icon="calendar"
              label={t('history.hours.days')}
              value={String(recorded.length)}
            />
          </View>
          <SectionTitle>{t('history.hours.byDay')}</SectionTitle>
          <RowGroup>
            {listed.map(ofDate => (
              <ListRow
                key={ofDate.date}
                title={formatDate(ofDate.date)}
                subtitle={describeDate(ofDate)}
                right={
                  <Text variant="row" weight="extraBold">
                    {recorded.includes(ofDate)
                      ? formatMinutes(ofDate.workedMin)
                      : t('phones.notKnown')}
                  </Text>
                }
                onPress={() =>
                  navigation.push('DateTimeline', {driver, date: ofDate.date})
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: space.sm},
});
