import type {Envelope} from '@dayhaul/core';
import type {HttpReply} from '../../src/device';

/** One call of the outbox. `id` names the item or the photo. */
export type Call = {token: string; id: string} & (
  | {route: 'post' | 'socket'; envelope: Envelope}
  | {route: 'photo'; bytes: Buffer}
);

/** Over the socket only the reply's body reaches the phone. */
export type Answerer = (call: Call) => Promise<HttpReply>;

export function json(status: number, body: object): HttpReply {
  return {status, body: JSON.stringify(body)};
}

export function portalPage(status = 200): HttpReply {
  return {status, body: '<html><h1>Welcome to Hotel Wi-Fi</h1></html>'};
}

export const UNAVAILABLE = json(503, {
  code: 'unavailable',
  message: 'Try again later',
});

export const offline: Answerer = () =>
  Promise.reject(new Error('Network error'));

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

export function jpegOf(photoId: string): Buffer {
  return Buffer.concat([JPEG_START, Buffer.from(photoId)]);
}

/** The same call with content that the server has to refuse. */
export function spoiled(call: Call): Call {
  return call.route === 'photo'
    ? {...call, bytes: Buffer.alloc(0)}
    : {...call, envelope: {...call.envelope, payload: 'spoiled' as never}};
}
