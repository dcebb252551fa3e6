import {z} from 'zod';
import {DAY_MS} from '../calendar';
import {idField, instantField} from './fields';

export const IDS_PER_CALL = 2_000;
export const WANTED_PER_CALL = 20;

const DIGESTS = 2 ** 32;

/** `POST /check`: what a phone holds, and what waits on it. */
export const checkSchema = z.object({
  installId: idField,
  sentAt: instantField,
  waiting: z.int32().min(0),
  waitingSince: instantField.nullable(),
  /** The times of the phone's oldest work record and of its oldest message. */
  journeysFrom: instantField.nullable(),
  messagesFrom: instantField.nullable(),
  /** Of the ids that the server should hold from those times on. */
  digest: z.uint32(),
});
export type CheckRequest = z.infer<typeof checkSchema>;

export const checkReplySchema = z.object({
  /** By the server's clock. */
  at: instantField,
  /** The highest `seq` that the server holds of this install. */
  lastSeq: z.int().nullable(),
  /** The photos of this install's records that have neither arrived nor been reported lost. */
  lackingPhotos: z.array(
    z.object({
      photoId: idField,
      recordId: idField,
      journeyId: idField.nullable(),
    }),
  ),
  /** Null when the digests agree. */
  difference: z
    .object({
      /** The server's digests: by journey id, by `messageGroupOf`, and of its kept refusals. */
      groups: z.record(z.string(), z.uint32()),
      /** The open and recent journeys, which each of the user's phones should hold. */
      recent: z.array(idField),
    })
    .nullable(),
});
export type CheckReply = z.infer<typeof checkReplySchema>;

/** `POST /check/ids`: narrows a difference down. */
export const checkIdsSchema = z.object({
  held: z.array(idField).max(IDS_PER_CALL),
  /** Those of `held` that the server refused. Only for these does a kept copy count. */
  refused: z.array(idField).max(IDS_PER_CALL).default([]),
  /** Ids of journeys, or of single messages. */
  wanted: z.array(idField).max(WANTED_PER_CALL),
});
export type CheckIdsRequest = z.infer<typeof checkIdsSchema>;

export const checkIdsReplySchema = z.object({
  /** Those of `held` that the server lacks. */
  missing: z.array(idField),
  /** The wanted records that are not in `held`, were accepted after a refusal, or whose note has been deleted. */
  records: z.array(z.unknown()),
});
export type CheckIdsReply = z.infer<typeof checkIdsReplySchema>;

/** `POST /check/logout`: the last check, for which the stored logout stands in for the token that it ended. */
export const lastCheckSchema = checkSchema.extend({logoutId: idField});
export type LastCheckRequest = z.infer<typeof lastCheckSchema>;

export const lastCheckReplySchema = z.object({
  /** The server holds that logout and all that the phone does. */
  mayClear: z.boolean(),
});
export type LastCheckReply = z.infer<typeof lastCheckReplySchema>;

/** `POST /photos/:id/lost` */
export const lostPhotoSchema = z.object({recordId: idField});

/** By the phone's clock, less whatever that is ahead: it must never promise too much. */
export function deliveredUpTo(
  {sentAt, waitingSince}: CheckRequest,
  now: number,
): number {
  const sent = Date.parse(sentAt);
  const aheadMs = Math.max(0, sent - now);
  return Math.max(
    0,
    Math.min(sent, Date.parse(waitingSince ?? sentAt)) - aheadMs,
  );
}

export function messageGroupOf(createdAt: number): string {
  return `messages/${Math.floor(createdAt / DAY_MS)}`;
}

/**
 * A sum, so order does not matter and the digests of parts add up to the whole's.
 * A refusal counts negated, so that its copy cannot pass for the accepted record.
 */
export function digestOfIds(
  accepted: readonly string[],
  refused: readonly string[] = [],
): number {
  return addDigests([
    ...accepted.map(hashId),
    ...refused.map(id => -hashId(id)),
  ]);
}

/** A negative one is taken away. */
export function addDigests(digests: readonly number[]): number {
  return digests.reduce((sum, next) => (sum + next + DIGESTS) % DIGESTS, 0);
}

/* eslint-disable no-bitwise -- a hash */
function hashId(id: string): number {
  const hex = id.replaceAll('-', '');
  let hash = 1;
  for (let start = 0; start < hex.length; start += 8) {
    hash ^= parseInt(hex.slice(start, start + 8), 16);
    hash = Math.imul(hash ^ (hash >>> 16), 0x9e3779b1);
    hash = Math.imul(hash ^ (hash >>> 15), 0x9e3779b1);
  }
  return hash >>> 0;
}
