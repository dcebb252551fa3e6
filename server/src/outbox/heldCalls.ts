import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';
import type {Queries} from '../database/open';

const HOLD_MS = 2_000;
const LOOK_EVERY_MS = 25;

interface HeldCall {
  userId: string;
  itemId: string;
  wake(): void;
}

/**
 * Calls that wait for their predecessor, holding no connection and no lock.
 * Any instance may store it, so one query looks for all the awaited items.
 */
export class HeldCalls {
  private readonly db: Queries;
  private readonly calls = new Set<HeldCall>();
  private watching: Promise<void> | null = null;

  constructor(db: Queries) {
    this.db = db;
  }

  /** Resolves when the item has been stored or the time is up. */
  waitFor(userId: string, itemId: string): Promise<void> {
    return new Promise(resolve => {
      const wake = (): void => {
        clearTimeout(timer);
        this.calls.delete(call);
        resolve();
      };
      const call = {userId, itemId, wake};
      const timer = setTimeout(wake, HOLD_MS);
      this.calls.add(call);
      this.watching ??= this.watch();
    });
  }

  release(userId: string, itemId: string): void {
    for (const call of this.calls) {
      if (call.itemId === itemId && call.userId === userId) {
        call.wake();
      }
    }
  }

  private async watch(): Promise<void> {
    const calls = [...this.calls];
    const {rows} = await sql<Omit<HeldCall, 'wake'>>`
      select awaited.* from unnest(
        ${calls.map(({userId}) => userId)}::uuid[],
        ${calls.map(({itemId}) => itemId)}::uuid[]
      ) as awaited ("userId", "itemId"),
      lateral (select from ledger where user_id = "userId" and id = "itemId" limit 1) found`
      .execute(this.db)
      // If the database is away, the held calls find that out when their time is up.
      .catch(() => ({rows: []}));
    rows.forEach(({userId, itemId}) => this.release(userId, itemId));
    this.watching =
      this.calls.size > 0
        ? sleep(LOOK_EVERY_MS).then(() => this.watch())
        : null;
  }
}
