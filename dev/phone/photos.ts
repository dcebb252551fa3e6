import {createStore, del, get, set} from 'idb-keyval';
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

  return {
    pickFromGallery,
    keep: (temporaryImage, photoId) =>
      onDisk(store, 'write', async () =>
        set(photoId, await toJpeg(temporaryImage), folder),
      ),
    async locate(photoId) {
      const jpeg = await read(photoId);
      return jpeg ? URL.createObjectURL(jpeg) : null;
    },
    async upload(photoId, {url, headers, timeoutMs}) {
      const body = await read(photoId);
      if (!body) {
        throw new Error(`No file for photo ${photoId}`);
      }
      const reply = await fetch(url, {
        method: 'PUT',
        headers,
        body,
        signal: AbortSignal.timeout(timeoutMs),
      });
      return {status: reply.status, body: await reply.text()};
    },
    remove: photoId => onDisk(store, 'remove', () => del(photoId, folder)),
  };
}
