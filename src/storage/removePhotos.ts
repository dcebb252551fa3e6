import type {Device} from '../device';

/** A file that will not go only takes up room, so it stops neither the others nor the caller. */
export async function removePhotos(
  {log, photos}: Pick<Device, 'log' | 'photos'>,
  photoIds: string[],
): Promise<void> {
  await Promise.all(
    photoIds.map(id =>
      photos.remove(id).catch(error => log.warn('photo not removed', error)),
    ),
  );
}
