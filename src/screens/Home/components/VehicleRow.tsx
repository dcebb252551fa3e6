import {boundVehicle, plateOf, type Journey} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Tag, Text} from '../../../components';
import {useMe} from '../../../hooks/useStore';
import {formatKm, formatMoment} from '../../../i18n/format';
import {space, themedStyles} from '../../../theme';
import type {Activities} from '../../Actions/useActivities';

interface VehicleRowProps {
  journey: Journey;
  now: number;
  activities: Activities;
}

export function VehicleRow({
  journey: {bind, openTrip},
  now,
  activities: {reading, open},
}: VehicleRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {vehicles, company} = useMe();
  const plate = bind && plateOf(bind, vehicles);
  const unverified = bind && !bind.vehicleId && !boundVehicle(bind, vehicles);
  const betweenTrips =
    reading === null
      ? t('home.trip.none')
      : t('home.trip.odometer', {reading: formatKm(reading)});

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <View style={styles.tags}>
          <View style={styles.plate}>
            <View style={styles.band} />
            <Text variant="button" weight="extraBold" style={styles.letters}>
              {plate ?? t('home.unknownVehicle')}
            </Text>
          </View>
          {unverified && <Tag tone="amber" label={t('home.unverified')} />}
        </View>
        <Text variant="caption" color="muted">
          {openTrip
            ? t('home.trip.open', {
                time: formatMoment(openTrip.startedAt, company.timezone, now),
              })
            : betweenTrips}
        </Text>
      </View>
      {openTrip && (
        <Button
          small
          variant="secondary"
          label={t('home.trip.end')}
          onPress={() => navigation.navigate('TripEnd')}
        />
      )}
      {!openTrip && reading !== null && (
        <Button
          variant="quiet"
          icon="speedometer-outline"
          label={t('home.trip.correct')}
          aria-label={t('home.trip.correctLabel')}
          onPress={() => open('odometer')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  words: {flex: 1, gap: space.xs},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  plate: {
    flexDirection: 'row',
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1.5,
    borderColor: colors.neutral,
    borderRadius: 6,
  },
  band: {width: space.sm, backgroundColor: colors.accent},
  letters: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    letterSpacing: 0.5,
  },
}));
