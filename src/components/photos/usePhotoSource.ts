import {useEffect, useState} from 'react';
import type {PhotoAddress} from '../../api/photos';
import {useSession} from '../../context/SessionContext';
import type {Cancel} from '../../device';
import {useAppSelector} from '../../hooks/useStore';
import {selectOnline} from '../../redux/selectors';
import type {FoundPhoto} from '../../session/findPhoto';

export type PhotoSource = FoundPhoto | {state: 'loading'};

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** The phone's copy, or else the server's, which is asked for until it comes. */
export function usePhotoSource({photoId, ownerId}: PhotoAddress): PhotoSource {
  const {findPhoto, device} = useSession();
  const online = useAppSelector(selectOnline);
  const [source, setSource] = useState<PhotoSource>({state: 'loading'});
  const settled = source.state === 'ready' || source.state === 'lost';

  useEffect(() => {
    const controller = new AbortController();
    let cancelWait: Cancel = () => {};

    async function ask(waitMs: number): Promise<void> {
      const found = await findPhoto({photoId, ownerId}, controller.signal);
      if (!controller.signal.aborted) {
        setSource(found);
        cancelWait = device.clock.schedule(waitMs, () =>
          ask(Math.min(waitMs * 2, LONGEST_WAIT_MS)),
        );
      }
    }

    if (!settled) {
      void ask(FIRST_WAIT_MS);
    }
    return () => {
      controller.abort();
      cancelWait();
    };
    // With `online`, so that it asks as soon as the signal is back.
  }, [findPhoto, device, photoId, ownerId, settled, online]);

  return source;
}
