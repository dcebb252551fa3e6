import {vehicleForm} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveVehicleMutation} from '../../api/setup';
import {FormField} from '../../components';
import type {RootScreenProps} from '../routes';
import {EntryFormScreen} from './components/EntryFormScreen';
import {useConfirmPlate} from './useConfirmPlate';
import {useListEntry} from './useListEntry';
import {useSetupForm} from './useSetupForm';

export function VehicleFormScreen({
  navigation,
  route: {params: existing},
}: RootScreenProps<'VehicleForm'>): ReactElement {
  const {t} = useTranslation();
  const [saveVehicle] = useSaveVehicleMutation();
  const {id, showSaved, remove} = useListEntry('vehicles', existing?.id);
  const confirmPlate = useConfirmPlate(id);

  const {control, finish, ...form} = useSetupForm(
    vehicleForm,
    {
      plate: existing?.plate ?? '',
      startOdometer: String(existing?.startOdometer ?? ''),
    },
    async ({plate, startOdometer}, base) => {
      if (!(await confirmPlate(plate))) {
        return null;
      }
      const saved = await saveVehicle({
        id,
        plate,
        startOdometer,
        base,
      }).unwrap();
      showSaved(saved);
      return {
        message: t('setup.saved', {name: plate}),
        leave: existing
          ? navigation.goBack
          : () => navigation.replace('Vehicle', saved),
      };
    },
    existing,
  );

  return (
    <EntryFormScreen
      list="vehicles"
      savedName={existing?.plate}
      form={form}
      remove={remove}
      onDeleted={outcome =>
        finish({...outcome, leave: () => navigation.popTo('Vehicles')})
      }>
      <FormField
        control={control}
        name="plate"
        label={t('setup.vehicles.plate')}
        icon="bus-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="startOdometer"
        label={t('setup.vehicles.odometer')}
        hint={t('setup.vehicles.odometerHint')}
        icon="speedometer-outline"
        suffix={t('setup.vehicles.km')}
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
    </EntryFormScreen>
  );
}
