import {useEffect, useRef, useState} from 'react';
import {usePhotoQuery, type PhotoAddress} from '../../api/photos';
import {useDevice} from '../../context/DeviceContext';

export type PhotoSource =
  | {state: 'ready'; uri: string}
  | {state: 'loading' | 'onItsWay' | 'unreachable'};

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** The phone's own file, or else the server's copy, which is asked for until it comes. */
export function usePhotoSource(address: PhotoAddress): PhotoSource {
  const {photos, clock} = useDevice();
  const [file, setFile] = useState<string | null>();
  const {currentData, error, isFetching, refetch} = usePhotoQuery(address, {
    skip: file !== null,
    // A photo never changes.
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const waitMs = useRef(FIRST_WAIT_MS);
  const missing = !isFetching && (currentData === null || error !== undefined);

  useEffect(() => {
    photos.locate(address.photoId).then(setFile, () => setFile(null));
  }, [photos, address.photoId]);

  useEffect(() => {
    if (missing) {
      return clock.schedule(waitMs.current, () => {
        waitMs.current = Math.min(waitMs.current * 2, LONGEST_WAIT_MS);
        void refetch();
      });
    }
  }, [missing, clock, refetch]);

  const uri = file ?? currentData;
  if (uri) {
    return {state: 'ready', uri};
  }
  if (error) {
    return {state: 'unreachable'};
  }
  return {state: currentData === null ? 'onItsWay' : 'loading'};
}
