import SystemCalls from '@dayhaul/system-calls';
import {
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import {z} from 'zod';
import type {PhotoFile, Photos} from '../photos';
import {pickFromGallery} from './gallery';
import {shrinkInto} from './jpeg';

const FOLDER = `${DocumentDirectoryPath}/photos`;
// A photo gets its name by a rename, so a kill or a power cut leaves it whole or not there.
const UNFINISHED = `${FOLDER}/unfinished`;

const pathOf = (photoId: string): string => `${FOLDER}/${photoId}.jpg`;
const inTurn = pLimit(1);

async function remove(photoId: string): Promise<void> {
  if (await exists(pathOf(photoId))) {
    await unlink(pathOf(photoId));
  }
}

async function save(
  photoId: string,
  writeTo: (path: string) => Promise<void>,
): Promise<void> {
  await mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true});
  await writeTo(UNFINISHED);
  await SystemCalls.flush(UNFINISHED);
  // iOS does not move a file over another.
  await remove(photoId);
  await moveFile(UNFINISHED, pathOf(photoId));
  // A name lasts once the folder that lists it is flushed.
  await SystemCalls.flush(FOLDER);
  await SystemCalls.flush(DocumentDirectoryPath);
}

async function keep(temporaryImage: string, photoId: string): Promise<void> {
  await save(photoId, path => shrinkInto(temporaryImage, path));
  // Last, so that a failed attempt can be repeated.
  await unlink(temporaryImage);
}

async function describe(photoId: string): Promise<PhotoFile | null> {
  const path = pathOf(photoId);
  if (!(await exists(path))) {
    return null;
  }
  const digest = z.util.hexToUint8Array(await hash(path, 'sha256'));
  return {
    size: (await stat(path)).size,
    sha256: z.util.uint8ArrayToBase64(digest),
  };
}

export const photos: Photos = {
  pickFromGallery,
  keep: (temporaryImage, photoId) => inTurn(keep, temporaryImage, photoId),
  locate: async photoId =>
    (await exists(pathOf(photoId))) ? `file://${pathOf(photoId)}` : null,
  describe,
  async readPart(photoId, start, length) {
    const base64 = await read(pathOf(photoId), length, start, 'base64');
    return z.util.base64ToUint8Array(base64).buffer;
  },
  write: (photoId, base64) =>
    inTurn(save, photoId, path => writeFile(path, base64, 'base64')),
  list: async () =>
    ((await exists(FOLDER)) ? await readDir(FOLDER) : []).map(file => ({
      photoId: file.name.replace('.jpg', ''),
      savedAt: Number(file.mtime),
    })),
  remove: photoId => inTurn(remove, photoId),
};
