import {LONG_TRIP_KM} from '@dayhaul/core';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../context/DialogContext';
import {formatKm} from '../../i18n/format';

/** Resolves true for a trip of ordinary length, and asks the driver about a very long one. */
export function useConfirmDistance(): (
  from: number,
  to: number,
) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return async (from, to) =>
    to - from <= LONG_TRIP_KM ||
    confirm({
      icon: 'speedometer',
      title: t('tripEnd.long.title', {distance: formatKm(to - from)}),
      message: t('tripEnd.long.message', {
        from: formatKm(from),
        to: formatKm(to),
      }),
      confirmLabel: t('tripEnd.long.confirm'),
      cancelLabel: t('tripEnd.long.cancel'),
    });
}
