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

  useEffect(() => {
    const check = (): Promise<void> =>
      permissions.isGranted(name).then(setGranted);
    void (onMount === 'ask' ? permissions.request(name).then(check) : check());
    return lifecycle.subscribe(inForeground => inForeground && check());
  }, [permissions, lifecycle, name, onMount]);

  async function allow(): Promise<void> {
    const answer = await permissions.request(name);
    setGranted(answer === 'granted');
    if (answer === 'blocked') {
      await permissions.openSettings();
    }
  }

  return {granted, allow};
}
