import {dateIn} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, LOOKS, Text} from '../../../components';
import {useAppSelector, useMe} from '../../../hooks/useStore';
import {formatDate, formatMinutes} from '../../../i18n/format';
import {historyQuery} from '../../../redux/history';
import {
  selectCurrentDate,
  selectTotalsOf,
} from '../../../redux/journeySelectors';
import {selectOutboxStatus} from '../../../redux/selectors';
import {space} from '../../../theme';
import {OpenJourneyNote} from '../../Timeline/components/OpenJourneyNote';

/** A day that crosses midnight counts on the date that it started. */
export function HoursTiles({now}: {now: number}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {profile, company} = useMe();
  const date = useAppSelector(state =>
    selectCurrentDate(state, profile.id, now),
  );
  const totalsOf = useAppSelector(state => selectTotalsOf(state, profile.id));
  const days = totalsOf([date], now);
  const [{workedMin, overtimeMin, open}] = days;
  const holdUp = useAppSelector(
    state => selectOutboxStatus(state).holdUp?.code,
  );
  // The check brings another phone's records, but only once this one's have gone.
  historyQuery.useQuerySubscription(
    {driverId: profile.id, date},
    {skip: !holdUp, refetchOnMountOrArgChange: true},
  );

  const tiles = [
    {
      label:
        date === dateIn(company.timezone, now)
          ? t('home.worked')
          : t('home.workedOn', {date: formatDate(date, 'dayAndMonth')}),
      value: formatMinutes(workedMin),
      color: 'text',
    },
    {
      label: t('home.overtime'),
      value: formatMinutes(overtimeMin),
      color: overtimeMin > 0 ? LOOKS.overtime.tone : 'text',
    },
  ] as const;

  return (
    <>
      <View style={styles.row}>
        {tiles.map(({label, value, color}) => (
          <Card
            key={label}
            aria-label={t('home.total', {label, value})}
            style={styles.tile}
            onPress={() => navigation.navigate('Hours', {date})}>
            <View style={styles.heading}>
              <Text variant="caption" color="muted" style={styles.label}>
                {label}
              </Text>
              <Icon name="chevron-forward" size={14} color="muted" />
            </View>
            <Text
              variant="title"
              weight="extraBold"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {value}
            </Text>
          </Card>
        ))}
      </View>
      {/* A day that counts on shows that by its timer. */}
      {open === 'stopped' && <OpenJourneyNote byDate={days} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.md},
  tile: {flex: 1, gap: 2, paddingVertical: space.md},
  heading: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1},
});
