import {photoIdsOf} from '@dayhaul/core';
import type {Device} from '../device';
import {ReadFailed} from '../storage/disk';
import {kindAt} from '../storage/keys';
import {pruneReceivedPhotos} from '../storage/receivedPhotos';
import {leftWithSupervisorKey} from './handOver';
import type {Namespace} from './namespace';

/** About 10 MB. The rest stay, since after a restore the phone's copy is the only one. */
const PHOTOS_AT_A_TIME = 20;
/** The other caches are tiny, or are needed to work offline. */
const SPARE_CACHES = ['cache/thread/', 'cache/board'];

/** After a failed write, removes copies of what the server holds. It must run in the disk's turn, and never rejects. */
export async function makeRoom(
  namespace: Namespace,
  parts: Pick<Device, 'clock' | 'log' | 'photos'>,
  failure: unknown,
): Promise<void> {
  if (failure instanceof ReadFailed) {
    return;
  }
  const {disk} = namespace;
  const {photos, log} = parts;
  await pruneReceivedPhotos(parts, 0);
  try {
    const allKeys = await disk.listKeys();
    // Files first, since even removing a row needs room in SQLite's log.
    let removed = 0;
    for (const photoId of await photosOnServer(namespace, allKeys)) {
      if (removed < PHOTOS_AT_A_TIME && (await photos.locate(photoId))) {
        await photos.remove(photoId);
        removed++;
      }
    }
    const caches = allKeys.filter(key =>
      SPARE_CACHES.some(name => key.startsWith(disk.keys.storedValue(name))),
    );
    await disk.remove(caches);
    log.info('made room', {photos: removed, caches: caches.length});
  } catch (error) {
    log.warn('no room made', error);
  }
}

/** Oldest first. It goes by what is flushed, or a restart could find an entry whose photos are gone. */
async function photosOnServer(
  {disk, journal, queue}: Namespace,
  allKeys: string[],
): Promise<string[]> {
  const stored = new Set(allKeys);
  const ids = journal
    .all()
    .filter(address => ['checklist', 'message'].includes(kindAt(address)))
    .sort((a, b) => a.at - b.at)
    .map(({id}) => id)
    .filter(
      id =>
        !queue.get(id) &&
        !stored.has(disk.keys.entry(id)) &&
        !stored.has(leftWithSupervisorKey(disk, id)),
    );
  return ids.length > 0 && (await disk.flush())
    ? (await journal.read(ids)).flatMap(photoIdsOf)
    : [];
}
