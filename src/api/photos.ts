import {isAxiosError} from 'axios';
import {api, type ApiExtra} from './api';
import {toErrorBody} from './http';

export interface PhotoAddress {
  photoId: string;
  /** The user who took it, since a phone's ids are unique only for its user. */
  ownerId: string;
}

const NOT_FOUND = 404;
const DOWNLOAD_TIMEOUT_MS = 60_000;

export const {usePhotoQuery} = api.injectEndpoints({
  endpoints: build => ({
    /** A data address for `Image`, or null while the server lacks the photo. */
    photo: build.query<string | null, PhotoAddress>({
      async queryFn({photoId, ownerId}, {extra, signal}) {
        try {
          const {data} = await (extra as ApiExtra).http.get<Blob>(
            `/photos/${photoId}`,
            {
              params: {ownerId},
              responseType: 'blob',
              timeout: DOWNLOAD_TIMEOUT_MS,
              signal,
            },
          );
          return {data: await toDataAddress(data)};
        } catch (error) {
          return isAxiosError(error) && error.status === NOT_FOUND
            ? {data: null}
            : {error: toErrorBody(error)};
        }
      },
    }),
  }),
});

function toDataAddress(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
