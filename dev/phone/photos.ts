import {createStore, del, entries, get, set} from 'idb-keyval';
import {z} from 'zod';
import type {Photos} from '../../src/device';
import {drawScaled} from './canvas';
import {onDisk} from './disk';
import type {PhoneStore} from './state';

const JPEG_QUALITY = 0.8;

function pickFromGallery(): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
  });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? URL.createObjectURL(file) : null);
    };
    input.click();
  });
}

async function toJpeg(address: string): Promise<Blob> {
  const {canvas} = await drawScaled(address);
  return (await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY))).blob();
}

export function createPhotos(store: PhoneStore, databaseName: string): Photos {
  const folder = createStore(databaseName, 'photos');
  const read = (photoId: string): Promise<Blob | undefined> =>
    onDisk(store, 'read', () => get<Blob>(photoId, folder));
  const save = (photoId: string, bytes: BlobPart): Promise<void> =>
    onDisk(store, 'write', () =>
      set(photoId, new File([bytes], photoId, {type: 'image/jpeg'}), folder),
    );

  return {
    pickFromGallery,
    keep: async (temporaryImage, photoId) =>
      save(photoId, await toJpeg(temporaryImage)),
    async locate(photoId) {
      const jpeg = await read(photoId);
      return jpeg ? URL.createObjectURL(jpeg) : null;
    },
    async describe(photoId) {
      const bytes = await (await read(photoId))?.arrayBuffer();
      if (!bytes) {
        return null;
      }
      const digest = await crypto.subtle.digest('SHA-256', bytes);
      const sha256 = z.util.uint8ArrayToBase64(new Uint8Array(digest));
      return {size: bytes.byteLength, sha256};
    },
    async readPart(photoId, start, length) {
      const jpeg = await read(photoId);
      if (!jpeg) {
        throw new Error(`No file for photo ${photoId}`);
      }
      return jpeg.slice(start, start + length).arrayBuffer();
    },
    write: (photoId, base64) =>
      save(photoId, z.util.base64ToUint8Array(base64)),
    async list() {
      const files = await onDisk(store, 'read', () =>
        entries<string, File>(folder),
      );
      return files.map(([photoId, file]) => ({
        photoId,
        savedAt: file.lastModified,
      }));
    },
    remove: photoId => onDisk(store, 'remove', () => del(photoId, folder)),
  };
}
