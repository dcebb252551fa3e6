import type {AxiosInstance} from 'axios';
import type {Clock} from '../device';
import {PartSizer} from '../utils/partSizer';

export interface PhotoAddress {
  photoId: string;
  /** The user who took it, since a phone's ids are unique only for its user. */
  ownerId: string;
}

interface Download {
  bytes: Uint8Array;
  received: number;
}

/** Fetches photos in ranges, so that a cut loses little and the outbox can go in between. */
export class PhotoDownloader {
  private readonly http: AxiosInstance;
  private readonly sizer: PartSizer;
  private readonly unfinished = new Map<string, Download>();

  constructor(http: AxiosInstance, clock: Clock) {
    this.http = http;
    this.sizer = new PartSizer(clock);
  }

  /** After a rejection, the next call for that photo goes on where this one stopped. */
  async download(
    address: PhotoAddress,
    signal: AbortSignal,
  ): Promise<Uint8Array> {
    const key = address.ownerId + address.photoId;
    let download = this.unfinished.get(key);
    do {
      download = await this.extend(download, address, signal);
      this.unfinished.set(key, download);
    } while (download.received < download.bytes.length);
    this.unfinished.delete(key);
    return download.bytes;
  }

  private async extend(
    download: Download | undefined,
    {photoId, ownerId}: PhotoAddress,
    signal: AbortSignal,
  ): Promise<Download> {
    const {http, sizer} = this;
    const wanted = download?.received ?? 0;
    const {data, headers} = await sizer.time(sizer.bytes, () =>
      http.get<ArrayBuffer>(`/photos/${photoId}`, {
        params: {ownerId},
        headers: {Range: `bytes=${wanted}-${wanted + sizer.bytes - 1}`},
        responseType: 'arraybuffer',
        waitsForOutbox: true,
        signal,
      }),
    );
    // A proxy may drop the range, and then the whole photo comes.
    const [, start = 0, size = data.byteLength] =
      /(\d+)-\d+\/(\d+)/.exec(String(headers['content-range'])) ?? [];
    const bytes = download?.bytes ?? new Uint8Array(Number(size));
    bytes.set(new Uint8Array(data), Number(start));
    return {bytes, received: Number(start) + data.byteLength};
  }
}
