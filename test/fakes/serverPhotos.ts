import {hash} from 'node:crypto';
import {PHOTO_DAMAGED} from '@dayhaul/core';
import {json, type Delivery, type Reply} from './wire';

type Part = Extract<Delivery, {route: 'photo'}>;

/** `unfinished` holds the start of each photo that is not whole yet. */
export function receivePart(
  {id, bytes, headers}: Part,
  unfinished: Map<string, Buffer>,
  photos: Map<string, Buffer>,
): Reply {
  const [, first = 0, last = -1, size] = /(?:(\d+)-(\d+)|\*)\/(\d+)/.exec(
    headers['content-range'],
  )!;
  const start = Number(first);
  const refusal = (code: string): Reply =>
    json(422, {id, status: 'refused', code, message: code, kept: false});
  let held = unfinished.get(id) ?? Buffer.alloc(0);
  unfinished.delete(id);

  if (start + bytes.length !== Number(last) + 1) {
    return refusal('invalid');
  }
  if (!photos.has(id)) {
    if (start <= held.length) {
      held = Buffer.concat([held, bytes.subarray(held.length - start)]);
    }
    if (held.length < Number(size)) {
      unfinished.set(id, held);
      return json(200, {id, status: 'partial', received: held.length});
    }
    if (!headers['repr-digest'].includes(hash('sha256', held, 'base64'))) {
      return refusal(PHOTO_DAMAGED);
    }
    photos.set(id, held);
  }
  return json(200, {id, status: 'stored'});
}

/** What the server makes of a part whose connection broke after `length` bytes. */
export function cutShort(part: Part, length: number): Part {
  const range = part.headers['content-range'].replace(
    /(\d+)-\d+/,
    (_, start) => `${start}-${Number(start) + length - 1}`,
  );
  return {
    ...part,
    bytes: part.bytes.subarray(0, length),
    headers: {...part.headers, 'content-range': range},
  };
}
