import type {ReactElement} from 'react';
import {ListRow} from '../../components';
import {formatKm} from '../../i18n/format';
import type {RootScreenProps} from '../routes';
import {ListScreen} from './components/ListScreen';
import {useCurrentVehicles} from './useCurrentVehicles';

export function VehiclesScreen({
  navigation,
}: RootScreenProps<'Vehicles'>): ReactElement {
  const vehicles = useCurrentVehicles();
  return (
    <ListScreen
      subject="vehicles"
      icon="bus"
      things={vehicles}
      nameOf={vehicle => vehicle.plate}
      renderRow={vehicle => (
        <ListRow
          icon="qr-code"
          title={vehicle.plate}
          subtitle={formatKm(vehicle.startOdometer)}
          onPress={() => navigation.navigate('Vehicle', vehicle)}
        />
      )}
      onAdd={() => navigation.navigate('VehicleForm')}
    />
  );
}
