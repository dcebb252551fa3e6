import type {IncomingHttpHeaders} from 'node:http';
import {LIMITS} from '@dayhaul/core';
import {ApiError, tooLarge} from '../http/errors';

const CONTENT_RANGE = /^bytes (?:(\d+)-(\d+)|\*)\/(\d+)$/;
const SHA_256 = /\bsha-256=:([A-Za-z0-9+/]{43}=):/;

/** The type that a photo is served as, by the type that it was sent as. */
const IMAGE_TYPES = new Map([
  ['image/jpeg', 'image/jpeg'],
  ['image/png', 'image/png'],
  ['application/octet-stream', 'image/jpeg'],
]);

/** Where a call's bytes belong in a photo of `size`. With none, it only asks how far the upload is. */
export interface PartRange {
  start: number;
  end: number;
  size: number;
}

export function badUpload(message: string): ApiError {
  return new ApiError(400, 'invalid', message);
}

/** Null when the call carries a whole photo. */
export function readRange(headers: IncomingHttpHeaders): PartRange | null {
  const header = headers['content-range'];
  const [, first, last, total] = CONTENT_RANGE.exec(header ?? '') ?? [];
  const size = Number(total ?? headers['content-length']);
  if (size > LIMITS.photoBytes) {
    throw tooLarge();
  }
  if (header === undefined) {
    return null;
  }
  const [start, end] = first ? [Number(first), Number(last) + 1] : [0, 0];
  if (!Number(total) || end > size || (first && start >= end)) {
    throw badUpload(
      'Content-Range must be like "bytes 0-999/5000" or "bytes */5000".',
    );
  }
  return {start, end, size};
}

/** Of the whole photo. Only a call that carries all of it may leave that out. */
export function readSha256(headers: IncomingHttpHeaders): Buffer | null {
  const header = headers['repr-digest'];
  const base64 = SHA_256.exec(String(header))?.[1];
  if (base64) {
    return Buffer.from(base64, 'base64');
  }
  if (header || headers['content-range']) {
    throw badUpload(
      'Repr-Digest must give the SHA-256 of the whole photo, as "sha-256=:<base64>:".',
    );
  }
  return null;
}

export function readImageType(headers: IncomingHttpHeaders): string {
  const [sentAs] = String(headers['content-type']).toLowerCase().split(';');
  const imageType = IMAGE_TYPES.get(sentAs.trim());
  if (!imageType) {
    throw new ApiError(415, 'invalid', 'A photo must be a JPEG or a PNG.');
  }
  return imageType;
}
