import {boundVehicle, type Bind} from '@dayhaul/core';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {useMe} from '../../hooks/useStore';
import {selectDeletedPlate} from '../../redux/vehicleSelectors';

/**
 * Tells the driver when a scanned code is a deleted vehicle's. Gives what to
 * bind, which is the vehicle that now has its plate if there is one, or null to scan another.
 */
export function useConfirmCode(): (bind: Bind) => Promise<Bind | null> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {store} = useSession();
  const {vehicles} = useMe();
  // The code is read again for as long as it stays in view.
  const agreedTo = useRef<string>(undefined);

  return async bind => {
    const plate = selectDeletedPlate(store.getState(), bind);
    if (!plate) {
      return bind;
    }
    const successor = boundVehicle(
      {method: 'manual', reason: 'other', plate},
      vehicles,
    );
    const words = successor ? 'bind.oldCode' : 'bind.removed';
    const agreed =
      agreedTo.current === bind.vehicleId ||
      (await confirm({
        icon: 'qr-code',
        title: t(`${words}.title`, {plate}),
        message: t(`${words}.message`, {plate}),
        confirmLabel: t(`${words}.confirm`),
        cancelLabel: t('bind.scanAnother'),
      }));
    if (!agreed) {
      return null;
    }
    agreedTo.current = bind.vehicleId;
    return successor
      ? {method: 'qr', vehicleId: successor.id, plate: successor.plate}
      : bind;
  };
}
