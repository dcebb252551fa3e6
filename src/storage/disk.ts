import pLimit from 'p-limit';
import type {KeyValueStorage, Logger} from '../device';
import {Keys} from './keys';

/** Nothing of the attempted change was saved. */
export class StorageFailed extends Error {}
export class ReadFailed extends StorageFailed {}

export interface DiskParts {
  storage: KeyValueStorage;
  log: Logger;
}

/** One user's part of the storage, and the queue that all their writes pass through. */
export class Disk {
  readonly keys: Keys;
  flushFailed = false;
  onFlushChange = (): void => {};
  readonly log: Logger;
  private readonly storage: KeyValueStorage;
  private readonly turns = pLimit(1);
  private closed = false;

  constructor({storage, log}: DiskParts, userId: string) {
    this.storage = storage;
    this.log = log;
    this.keys = new Keys(userId);
  }

  /** Runs `change` after every earlier one has finished. */
  inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
    return this.closed
      ? Promise.reject(new StorageFailed('The session has ended'))
      : this.turns(change);
  }

  /** Lets the queued changes finish and takes no more, so a successor is the only writer. */
  close(): Promise<void> {
    this.closed = true;
    return this.whenIdle();
  }

  /** Resolves once the changes that are queued now have finished. */
  whenIdle(): Promise<void> {
    return this.turns(() => {});
  }

  listKeys(): Promise<string[]> {
    return this.storage.getAllKeys().catch(this.failWith(ReadFailed));
  }

  async read(keys: string[]): Promise<Record<string, string | null>> {
    return keys.length > 0
      ? this.storage.getMany(keys).catch(this.failWith(ReadFailed))
      : {};
  }

  write(rows: Record<string, string>): Promise<void> {
    return this.storage.setMany(rows).catch(this.failWith(StorageFailed));
  }

  /**
   * Says whether every earlier change would now outlast a power cut. It never
   * rejects: those changes are committed, so a retry would make them twice.
   */
  async flush(): Promise<boolean> {
    const failedBefore = this.flushFailed;
    try {
      await this.storage.flush();
      this.flushFailed = false;
    } catch (error) {
      this.log.warn('flush failed', error);
      this.flushFailed = true;
    }
    if (this.flushFailed !== failedBefore) {
      this.onFlushChange();
    }
    return !this.flushFailed;
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await this.storage.removeMany(keys).catch(this.failWith(StorageFailed));
    }
  }

  private failWith(Failure: typeof StorageFailed): (cause: unknown) => never {
    return cause => {
      this.log.warn('storage failed', cause);
      throw new Failure('Storage failed', {cause});
    };
  }
}

/** For a change that is safe to lose. Any other error is a bug and still surfaces. */
export function ignoreStorageFailure(error: unknown): void {
  if (!(error instanceof StorageFailed)) {
    throw error;
  }
}
