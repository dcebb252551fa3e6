import {PHOTO_DAMAGED} from '@dayhaul/core';
import {z} from 'zod';
import type {Clock, Logger, PhotoFile, Photos} from '../device';
import {decode} from '../storage/rows';
import {PartSizer} from '../utils/partSizer';
import {readHttpAnswer, undelivered, type Answer} from './answers';
import type {Transport} from './transport';

/** Storage can fail for a moment. After this many tries the driver is asked. */
const MOST_FAILED_READS = 4;

const partialReply = z.object({
  id: z.string(),
  status: z.literal('partial'),
  received: z.int().min(0),
});
const damagedReply = z.object({code: z.literal(PHOTO_DAMAGED)});

type PartAnswer = Answer | {verdict: 'partial'; received: number};

export interface ClientParts {
  clock: Clock;
  transport: Transport;
  log: Logger;
  photos: Photos;
}

export interface UploadEvents {
  /** Resolves when the next part may go, or with false if none may. */
  mayGoOn(): Promise<boolean>;
  /** The server has accepted a part, and holds this share of the photo. */
  onProgress(share: number): void;
}

/** Sends photos in parts. Only the server remembers how far each has come. */
export class PhotoUploader {
  private readonly parts: ClientParts;
  private readonly sizer: PartSizer;
  private readonly failedReads = new Map<string, number>();
  private readonly damagedOnce = new Set<string>();

  constructor(parts: ClientParts) {
    this.parts = parts;
    this.sizer = new PartSizer(parts.clock);
  }

  /** It never rejects. */
  async upload(photoId: string, events: UploadEvents): Promise<Answer> {
    try {
      const file = await this.parts.photos.describe(photoId);
      const answer: Answer = file?.size
        ? await this.sendParts(photoId, file, events)
        : {verdict: 'refused', problem: {code: 'photo_missing'}};
      this.failedReads.delete(photoId);
      return answer;
    } catch (error) {
      const failures = (this.failedReads.get(photoId) ?? 0) + 1;
      this.failedReads.set(photoId, failures);
      this.parts.log.warn('a photo could not be read', error, {photoId});
      return failures < MOST_FAILED_READS
        ? undelivered('storage_trouble')
        : {verdict: 'refused', problem: {code: 'photo_missing'}};
    }
  }

  private async sendParts(
    photoId: string,
    file: PhotoFile,
    {mayGoOn, onProgress}: UploadEvents,
  ): Promise<Answer> {
    let start = 0;
    // A part of no length asks where to go on, which a photo that fits in one part need not.
    let length = file.size <= this.sizer.bytes ? file.size : 0;
    while (await mayGoOn()) {
      const answer = await this.sendPart(photoId, file, start, length);
      if (answer.verdict !== 'partial') {
        return answer;
      }
      if (length > 0) {
        if (answer.received <= start) {
          break;
        }
        onProgress(answer.received / file.size);
      }
      start = answer.received;
      length = Math.min(this.sizer.bytes, file.size - start);
    }
    return undelivered('server_trouble');
  }

  private async sendPart(
    photoId: string,
    file: PhotoFile,
    start: number,
    length: number,
  ): Promise<PartAnswer> {
    const {photos, transport} = this.parts;
    const bytes =
      length > 0 ? await photos.readPart(photoId, start, length) : undefined;
    const reply = await this.sizer
      .time(length, () => transport.putPhoto(photoId, {...file, start, bytes}))
      .catch(() => null);
    if (!reply) {
      return undelivered('no_answer');
    }
    const partial = decode(reply.body, partialReply);
    if (partial?.id === photoId) {
      return {verdict: 'partial', received: partial.received};
    }
    // Damage on the way is worth one more try. More would use up a data plan.
    if (decode(reply.body, damagedReply) && !this.damagedOnce.has(photoId)) {
      this.damagedOnce.add(photoId);
      return undelivered('server_trouble');
    }
    const answer = readHttpAnswer(photoId, reply);
    return answer.verdict === 'refused'
      ? {...answer, problem: {...answer.problem, code: 'photo_refused'}}
      : answer;
  }
}
