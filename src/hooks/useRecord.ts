import type {Item, Tap} from '@dayhaul/core';
import {useCallback} from 'react';
import {useSession} from '../context/SessionContext';
import {useToast} from '../context/ToastContext';
import {describeError} from '../i18n/describeError';

/**
 * Saves a tap. It resolves with the records once they are on disk, and only
 * then shows `savedMessage`. When nothing was saved it says why and resolves with null.
 */
export function useRecord(): (
  tap: Tap,
  savedMessage?: string,
) => Promise<Item[] | null> {
  const {record, device} = useSession();
  const toast = useToast();
  return useCallback(
    async (tap, savedMessage) => {
      try {
        const items = await record(tap);
        device.haptics.play('success');
        if (savedMessage) {
          toast.success(savedMessage);
        }
        return items;
      } catch (error) {
        device.haptics.play('error');
        toast.error(describeError(error));
        return null;
      }
    },
    [record, device, toast],
  );
}
