import type {Photos} from '../device';
import type {Disk} from './disk';
import {mayNamePhotos} from './keys';

/**
 * Removes files older than `cutoff` that no user's record or draft names, as a
 * kill or a loss of storage leaves them. It never rejects.
 */
export async function pruneStrayPhotos(
  disk: Disk,
  photos: Photos,
  cutoff: number,
): Promise<void> {
  async function removeUnnamed(photoIds: string[]): Promise<void> {
    const rows = await disk.read((await disk.listKeys()).filter(mayNamePhotos));
    // As text, so that a row which does not parse keeps its photos too.
    const named = Object.values(rows).join();
    const strays = photoIds.filter(id => !named.includes(id));
    // Or a power cut could bring back a row that names them.
    if (strays.length > 0 && (await disk.flush())) {
      await Promise.all(strays.map(id => photos.remove(id)));
    }
  }

  try {
    const oldIds = (await photos.list())
      .filter(({savedAt}) => savedAt < cutoff)
      .map(({photoId}) => photoId);
    if (oldIds.length > 0) {
      await disk.inTurn(() => removeUnnamed(oldIds));
    }
  } catch (error) {
    disk.log.warn('stray photos not removed', error);
  }
}
