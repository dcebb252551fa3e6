import {platesLike} from '@dayhaul/core';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../context/DialogContext';
import {useMe} from '../../hooks/useStore';

/** Asks before a vehicle gets a plate that differs from another's only in how it is written. */
export function useConfirmPlate(
  vehicleId: string,
): (plate: string) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {vehicles} = useMe();

  return async plate => {
    const others = platesLike({id: vehicleId, plate}, vehicles);
    return (
      others.length === 0 ||
      confirm({
        title: t('setup.vehicles.alikeTitle', {others: others.join(', ')}),
        message: t('setup.vehicles.alike', {plate}),
        confirmLabel: t('setup.vehicles.saveAlike'),
        icon: 'bus',
      })
    );
  };
}
