import {hash} from 'node:crypto';
import type {Photos} from '../../src/device';

/** What the sender reads of photos, over any store of whole files. */
export function readingFrom(
  read: (photoId: string) => Promise<Buffer | undefined>,
): Pick<Photos, 'describe' | 'readPart'> {
  return {
    async describe(photoId) {
      const bytes = await read(photoId);
      return bytes
        ? {size: bytes.length, sha256: hash('sha256', bytes, 'base64')}
        : null;
    },
    async readPart(photoId, start, length) {
      const bytes = await read(photoId);
      if (!bytes) {
        throw new Error('No such file');
      }
      return new Uint8Array(bytes.subarray(start, start + length)).buffer;
    },
  };
}
