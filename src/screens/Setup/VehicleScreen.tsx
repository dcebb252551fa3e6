import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type Svg from 'react-native-svg';
import {Button, IconButton, Screen, Text} from '../../components';
import {useSession} from '../../context/SessionContext';
import {useTask} from '../../hooks/useTask';
import {formatKm} from '../../i18n/format';
import type {RootScreenProps} from '../routes';
import {toPng, VehicleLabel} from './components/VehicleLabel';
import {useCurrentVehicles} from './useCurrentVehicles';

export function VehicleScreen({
  navigation,
  route,
}: RootScreenProps<'Vehicle'>): ReactElement {
  const {t} = useTranslation();
  const {device} = useSession();
  const vehicle =
    useCurrentVehicles().find(({id}) => id === route.params.id) ?? route.params;
  const label = useRef<Svg>(null);

  const sharing = useTask(async () => {
    await device.sharing.sharePng(
      await toPng(label.current),
      vehicle.plate.replace(/[^\p{L}\p{N}]+/gu, '-'),
    );
  });

  return (
    <Screen
      scroll
      title={vehicle.plate}
      subtitle={formatKm(vehicle.startOdometer)}
      onBack={navigation.goBack}
      right={
        <IconButton
          icon="create-outline"
          variant="outlined"
          label={t('setup.vehicles.edit')}
          onPress={() => navigation.navigate('VehicleForm', vehicle)}
        />
      }
      footer={
        <Button
          icon="share-outline"
          label={t('setup.vehicles.share')}
          busy={sharing.busy}
          onPress={sharing.run}
        />
      }>
      <View style={styles.centre}>
        <VehicleLabel ref={label} vehicle={vehicle} />
        <Text color="muted" align="center">
          {t('setup.vehicles.codeHint')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 300,
  },
});
