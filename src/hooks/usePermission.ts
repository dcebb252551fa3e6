import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDevice} from '../context/DeviceContext';
import type {PermissionName} from '../device';

interface Permission {
  /** Null until the phone has answered. */
  granted: boolean | null;
  /** Prompts, or opens the phone's settings once it will prompt no more. */
  allow(): Promise<void>;
}

/** Follows a permission, also through a visit to the phone's settings. */
export function usePermission(
  name: PermissionName,
  onMount: 'check' | 'ask' = 'check',
): Permission {
  const {permissions, lifecycle} = useDevice();
  const [granted, setGranted] = useState<boolean | null>(null);
  const focused = useIsFocused();

  useEffect(() => {
    const check = (): Promise<void> =>
      permissions.isGranted(name).then(setGranted);
    if (onMount === 'ask') {
      void permissions.request(name).then(check);
    }
    return lifecycle.subscribe(inForeground => inForeground && check());
  }, [permissions, lifecycle, name, onMount]);

  // A prompt on the way to another screen does not take the app out of the foreground.
  useEffect(() => {
    if (onMount === 'check') {
      void permissions.isGranted(name).then(setGranted);
    }
  }, [permissions, name, onMount, focused]);

  async function allow(): Promise<void> {
    const answer = await permissions.request(name);
    setGranted(answer === 'granted');
    if (answer === 'blocked') {
      await permissions.openSettings();
    }
  }

  return {granted, allow};
}
