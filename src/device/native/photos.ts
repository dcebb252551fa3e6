import SystemCalls from '@dayhaul/system-calls';
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import type {Photos} from '../photos';
import {pickFromGallery} from './gallery';
import {shrinkInto} from './jpeg';
import {uploadJpeg} from './upload';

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

async function keep(temporaryImage: string, photoId: string): Promise<void> {
  await mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true});
  await shrinkInto(temporaryImage, UNFINISHED);
  await SystemCalls.flush(UNFINISHED);
  // iOS does not move a file over another.
  await remove(photoId);
  await moveFile(UNFINISHED, pathOf(photoId));
  // A name lasts once the folder that lists it is flushed.
  await SystemCalls.flush(FOLDER);
  await SystemCalls.flush(DocumentDirectoryPath);
  // Last, so that a failed attempt can be repeated.
  await unlink(temporaryImage);
}

export const photos: Photos = {
  pickFromGallery,
  keep: (temporaryImage, photoId) => inTurn(keep, temporaryImage, photoId),
  locate: async photoId =>
    (await exists(pathOf(photoId))) ? `file://${pathOf(photoId)}` : null,
  upload: (photoId, request) => uploadJpeg(pathOf(photoId), request),
  remove: photoId => inTurn(remove, photoId),
};
