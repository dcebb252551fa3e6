import {useEffect, useState} from 'react';
import {useDevice} from '../context/DeviceContext';
import {findWaitingOwners, type WaitingOwner} from '../session/waitingOwners';

/** The users whose records were waiting on this phone when the screen opened. */
export function useWaitingOwners(): WaitingOwner[] {
  const device = useDevice();
  const [owners, setOwners] = useState<WaitingOwner[]>([]);

  useEffect(() => {
    findWaitingOwners(device).then(setOwners, error =>
      device.log.warn('waiting owners not read', error),
    );
  }, [device]);

  return owners;
}
