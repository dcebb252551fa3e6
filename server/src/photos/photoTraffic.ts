import {finished} from 'node:stream';
import type {FastifyReply} from 'fastify';
import pLimit, {type LimitFunction} from 'p-limit';
import {ApiError} from '../http/errors';

/** A photo passes through memory in pieces of about this size, in either direction. */
export const PIECE_BYTES = 64 * 1024;

const SHARE_OF_POOL = 1 / 3;
const MOST_WAITING = 200;
const MOST_OPEN_PER_USER = 32;
const RETRY_AFTER_SECONDS = 5;

/**
 * Keeps photos to a share of the database's connections. A transfer takes a
 * turn for one piece at a time, so one that waits for its phone holds up nobody.
 */
export class PhotoTraffic {
  readonly inTurn: LimitFunction;
  private readonly openByUser = new Map<string, number>();

  constructor(poolSize: number) {
    this.inTurn = pLimit(Math.max(1, Math.floor(poolSize * SHARE_OF_POOL)));
  }

  /** Counts the transfer until its call is over, or throws a 429. */
  admit(userId: string, reply: FastifyReply): void {
    const open = this.count(userId, 1);
    finished(reply.raw, () => this.count(userId, -1));
    if (open > MOST_OPEN_PER_USER || this.inTurn.pendingCount >= MOST_WAITING) {
      const error = new ApiError(
        429,
        'rate_limited',
        'Too many photos are on their way. Try again in a moment.',
      );
      error.headers['retry-after'] = RETRY_AFTER_SECONDS;
      throw error;
    }
  }

  private count(userId: string, change: number): number {
    const open = (this.openByUser.get(userId) ?? 0) + change;
    if (open > 0) {
      this.openByUser.set(userId, open);
    } else {
      this.openByUser.delete(userId);
    }
    return open;
  }
}
