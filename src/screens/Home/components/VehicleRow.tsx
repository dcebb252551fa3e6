import {boundVehicle, plateOf, type Journey} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Tag, Text} from '../../../components';
import {useMayWork} from '../../../hooks/useMayWork';
import {useAppSelector, useMe} from '../../../hooks/useStore';
import {formatKm, formatMoment} from '../../../i18n/format';
import {selectDeletedPlate} from '../../../redux/vehicleSelectors';
import {space, themedStyles} from '../../../theme';
import type {Activities} from '../../Actions/useActivities';
import {ChangeVehicleButton} from '../../VehicleBind/ChangeVehicleButton';
import {Plate} from '../../VehicleBind/Plate';

interface VehicleRowProps {
  journey: Journey;
  now: number;
  activities: Activities;
}

export function VehicleRow({
  journey,
  now,
  activities: {reading, open},
}: VehicleRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const mayWork = useMayWork();
  const {bind, openTrip} = journey;
  const {vehicles, company} = useMe();
  const deletedPlate = useAppSelector(state => selectDeletedPlate(state, bind));
  const plate = deletedPlate ?? (bind && plateOf(bind, vehicles));
  const unverified = bind && !bind.vehicleId && !boundVehicle(bind, vehicles);
  const betweenTrips =
    reading === null
      ? t('home.trip.none')
      : t('home.trip.odometer', {reading: formatKm(reading)});

  return (
    <View style={styles.vehicle}>
      <View style={[styles.row, styles.wrapping]}>
        <Plate plate={plate} />
        {unverified && <Tag tone="amber" label={t('home.unverified')} />}
        {deletedPlate && <Tag tone="amber" label={t('bind.removed.tag')} />}
        <View style={styles.action}>
          {openTrip ? (
            <Button
              small
              label={t('home.trip.end')}
              onPress={() => mayWork() && navigation.navigate('TripEnd')}
            />
          ) : (
            <ChangeVehicleButton
              journey={journey}
              onChange={() =>
                navigation.navigate('VehicleBind', {changing: true})
              }
            />
          )}
        </View>
      </View>
      <View style={styles.row}>
        <Text variant="caption" color="muted" style={styles.caption}>
          {openTrip
            ? t('home.trip.open', {
                time: formatMoment(openTrip.startedAt, company.timezone, now),
              })
            : betweenTrips}
        </Text>
        {!openTrip && reading !== null && (
          <Button
            variant="quiet"
            label={t('home.trip.correct')}
            aria-label={t('home.trip.correctLabel')}
            style={styles.edit}
            onPress={() => open('odometer')}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  vehicle: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs},
  action: {marginLeft: 'auto'},
  caption: {flexShrink: 1},
  edit: {marginVertical: -space.md},
}));
