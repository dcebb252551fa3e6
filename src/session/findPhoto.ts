import {isAxiosError, type AxiosInstance} from 'axios';
import pLimit from 'p-limit';
import {z} from 'zod';
import {PhotoDownloader, type PhotoAddress} from '../api/photos';
import type {Device} from '../device';
import {receivedBy} from '../storage/receivedPhotos';

/** The phone's other connections stay free for the outbox. */
const DOWNLOADS_AT_ONCE = 2;
const STATE_BY_STATUS = new Map<number | undefined, 'onItsWay' | 'lost'>([
  [404, 'onItsWay'],
  [410, 'lost'],
]);

export type FoundPhoto =
  {state: 'ready'; uri: string} | {state: 'onItsWay' | 'lost' | 'unreachable'};

/** Gives the phone's copy of a photo, or else downloads it and keeps it. It never rejects. */
export type FindPhoto = (
  address: PhotoAddress,
  signal: AbortSignal,
) => Promise<FoundPhoto>;

export function createFindPhoto(
  {clock, log, photos}: Device,
  http: AxiosInstance,
  userId: string,
): FindPhoto {
  const downloader = new PhotoDownloader(http, clock);
  const inTurn = pLimit(DOWNLOADS_AT_ONCE);

  /** With a full or failing disk the photo still shows. */
  function withoutFile(error: unknown): null {
    log.warn('a photo file is out of reach', error);
    return null;
  }

  async function uriOf(
    address: PhotoAddress,
    signal: AbortSignal,
  ): Promise<string> {
    const {ownerId, photoId} = address;
    const name = `${receivedBy(userId)}${ownerId}-${photoId}`;
    const locate = (id: string): Promise<string | null> =>
      photos.locate(id).catch(withoutFile);
    const held =
      (ownerId === userId && (await locate(photoId))) || (await locate(name));
    if (held) {
      return held;
    }
    const base64 = z.util.uint8ArrayToBase64(
      await inTurn(() => downloader.download(address, signal)),
    );
    await photos.write(name, base64).catch(withoutFile);
    return (await locate(name)) ?? `data:image/jpeg;base64,${base64}`;
  }

  return (address, signal) =>
    uriOf(address, signal).then(
      uri => ({state: 'ready', uri}),
      (error: unknown) => ({
        state:
          (isAxiosError(error) && STATE_BY_STATUS.get(error.status)) ||
          'unreachable',
      }),
    );
}
