import type {Item, Tap} from '@dayhaul/core';
import {useTranslation} from 'react-i18next';
import {useSession} from '../context/SessionContext';
import {useToast} from '../context/ToastContext';
import {describeError} from '../i18n/describeError';
import {selectOutboxStatus} from '../redux/selectors';
import {useMayWork} from './useMayWork';

/** The taps that would add to a day, or confirm its time up to now. */
const WORK: Tap['type'][] = [
  'start_activity',
  'end_activity',
  'end_trip',
  'checklist',
  'visit',
  'change_vehicle',
  'end_day',
];

/**
 * Saves a tap. It resolves with the records once they are on disk, and only
 * then shows `savedMessage`. When nothing was saved it says why and resolves with null.
 */
export function useRecord(): (
  tap: Tap,
  savedMessage?: string,
) => Promise<Item[] | null> {
  const {t} = useTranslation();
  const {record, device, store} = useSession();
  const toast = useToast();
  const mayWork = useMayWork();
  return async (tap, savedMessage) => {
    if (WORK.includes(tap.type) && !mayWork()) {
      return null;
    }
    try {
      const items = await record(tap);
      const {unflushed} = selectOutboxStatus(store.getState());
      device.haptics.play(unflushed ? 'error' : 'success');
      if (unflushed) {
        toast.error(t('storage.unflushed'));
      } else if (savedMessage) {
        toast.success(savedMessage);
      }
      return items;
    } catch (error) {
      device.haptics.play('error');
      toast.error(describeError(error));
      return null;
    }
  };
}
