import {setTimeout as sleep} from 'node:timers/promises';
import {PREDECESSOR_MISSING} from '@dayhaul/core';
import {sql} from 'kysely';
import type {Database} from '../database/open';
import {ApiError} from '../http/errors';

const HOLD_MS = 2_000;
const LOOK_EVERY_MS = 25;

export function predecessorMissing(): ApiError {
  return new ApiError(
    503,
    PREDECESSOR_MISSING,
    'An earlier record has not arrived yet.',
  );
}

interface Awaited {
  userId: string;
  itemId: string;
  calls: Set<() => void>;
}

/**
 * Calls that wait for their predecessor, holding no connection and no lock.
 * Any instance may store it, so one query looks for all the awaited items.
 */
export class HeldCalls {
  private readonly db: Database;
  private readonly awaited = new Map<string, Awaited>();
  /** By user: the item last seen to be stored, which most calls name. */
  private readonly lastStored = new Map<string, string>();
  private watching = false;

  constructor(db: Database) {
    this.db = db;
  }

  /** Resolves when the item has been stored or the time is up. */
  waitFor(userId: string, itemId: string): Promise<void> {
    if (this.lastStored.get(userId) === itemId) {
      return Promise.resolve();
    }
    const key = userId + itemId;
    const entry = this.awaited.get(key) ?? {userId, itemId, calls: new Set()};
    this.awaited.set(key, entry);
    if (!this.watching) {
      void this.watch();
    }
    return new Promise(resolve => {
      const wake = (): void => {
        clearTimeout(timer);
        entry.calls.delete(wake);
        if (entry.calls.size === 0) {
          this.awaited.delete(key);
        }
        resolve();
      };
      const timer = setTimeout(wake, HOLD_MS);
      entry.calls.add(wake);
    });
  }

  release(userId: string, itemId: string): void {
    this.lastStored.set(userId, itemId);
    this.awaited.get(userId + itemId)?.calls.forEach(wake => wake());
  }

  private async watch(): Promise<void> {
    this.watching = true;
    await this.releaseStored();
    while (this.awaited.size > 0) {
      await sleep(LOOK_EVERY_MS);
      await this.releaseStored();
    }
    this.watching = false;
  }

  private async releaseStored(): Promise<void> {
    const awaited = [...this.awaited.values()];
    const stored = await this.db
      .prepared(
        sql<Omit<Awaited, 'calls'>>`
      select awaited.* from unnest(
        ${awaited.map(({userId}) => userId)}::uuid[],
        ${awaited.map(({itemId}) => itemId)}::uuid[]
      ) as awaited ("userId", "itemId"),
      lateral (select from ledger where user_id = "userId" and id = "itemId" limit 1) found`,
      )
      // If the database is away, the held calls find that out when their time is up.
      .catch(() => []);
    stored.forEach(({userId, itemId}) => this.release(userId, itemId));
  }
}
