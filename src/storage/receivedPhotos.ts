import {DAY_MS} from '@dayhaul/core';
import type {Device} from '../device';

const RECEIVED = 'received-';
const KEPT_MS = 30 * DAY_MS;
/** About 100 MB, which a supervisor could view in a day. */
const MOST_KEPT = 200;

/** A phone's users share one folder, so a downloaded photo's name starts by saying who may see it. */
export function receivedBy(userId: string): string {
  return `${RECEIVED}${userId}-`;
}

/** Keeps the newest photos of the last 30 days, up to `mostKept`. It never rejects. */
export async function pruneReceivedPhotos(
  {clock, log, photos}: Pick<Device, 'clock' | 'log' | 'photos'>,
  mostKept = MOST_KEPT,
): Promise<void> {
  try {
    const cutoff = clock.now() - KEPT_MS;
    const unwanted = (await photos.list())
      .filter(({photoId}) => photoId.startsWith(RECEIVED))
      .sort((a, b) => b.savedAt - a.savedAt)
      .filter(({savedAt}, index) => index >= mostKept || savedAt < cutoff);
    await Promise.all(unwanted.map(({photoId}) => photos.remove(photoId)));
  } catch (error) {
    log.warn('received photos not removed', error);
  }
}
