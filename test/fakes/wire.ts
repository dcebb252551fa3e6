import {SERVER_HEADER, type Envelope} from '@dayhaul/core';
import type {HttpReply} from '../../src/outbox';

/** Names are in lower case. */
export type Headers = Record<string, string>;

/** A call that carries an item or a photo, which `id` names. */
export type Delivery = {token: string; id: string} & (
  | {route: 'post' | 'socket'; envelope: Envelope}
  | {route: 'photo'; bytes: Buffer; headers: Headers}
);

/** Any other HTTP call. `id` is its method and path, like "GET /me". */
export interface Request {
  route: 'http';
  token: string;
  id: string;
  query: Record<string, string>;
  headers: Headers;
  body?: unknown;
}

export type Call = Delivery | Request;

export interface Reply extends HttpReply {
  headers?: Headers;
}

/** Over the socket only the reply's body reaches the phone. */
export type Answerer = (call: Call) => Promise<Reply>;

export function envelopeOf(call: Call): Envelope | undefined {
  return 'envelope' in call ? call.envelope : undefined;
}

/** An answer of our own server. */
export function json(status: number, body: object): Reply {
  return {
    status,
    headers: {'content-type': 'application/json', [SERVER_HEADER]: '1'},
    body: JSON.stringify(body),
  };
}

export function portalJson(status: number, body: object): Reply {
  return {...json(status, body), headers: {'content-type': 'application/json'}};
}

export function portalPage(status = 200): Reply {
  return {
    status,
    headers: {'content-type': 'text/html'},
    body: '<html><h1>Welcome to Hotel Wi-Fi</h1></html>',
  };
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

/** Too large for one part, until a phone has found its link fast. */
export function largeJpegOf(photoId: string): Buffer {
  return Buffer.concat([JPEG_START, Buffer.alloc(20_000, photoId)]);
}

/** The same call with content that the server has to refuse. */
export function spoiled(call: Call): Call {
  switch (call.route) {
    case 'http':
      return call;
    case 'photo':
      return {...call, bytes: Buffer.alloc(0)};
    default:
      return {
        ...call,
        envelope: {...call.envelope, payload: 'spoiled' as never},
      };
  }
}
