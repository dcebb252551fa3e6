import {z} from 'zod';
import {problemSchema} from './answers';
import {ignoreStorageFailure, type Disk} from '../storage/disk';
import type {Journal} from './journal';
import {kindAt, KINDS, type RecordAddress} from '../storage/keys';
import {decode, encodeRow, versionedRow} from '../storage/rows';

const ENTRIES_PER_READ = 32;

const entryRow = versionedRow.extend({
  seq: z.int(),
  kind: z.enum(KINDS),
  // "Sending" is not among them, so a kill cannot leave an item stuck.
  state: z.enum(['pending', 'photos', 'failed']),
  attempts: z.int(),
  lastError: problemSchema.nullable(),
});

type StoredEntry = Omit<z.infer<typeof entryRow>, 'v'>;

/** A record's place in the outbox. `unreadable` is found afresh at each start. */
export interface Entry extends Omit<StoredEntry, 'state' | 'kind'> {
  id: string;
  /** Null when the record's row is gone. */
  kind: StoredEntry['kind'] | null;
  state: StoredEntry['state'] | 'unreadable';
}

export function entryFor({
  id,
  seq,
  kind,
}: Pick<Entry, 'id' | 'seq' | 'kind'>): Entry {
  return {id, seq, kind, state: 'pending', attempts: 0, lastError: null};
}

/**
 * The outbox entries by `seq`. Once an entry is on disk, a later change to it
 * is safe to lose: the worst outcome is a resend, which the server absorbs.
 * So sending goes on even when the disk is full.
 */
export class Queue {
  readonly counts = {pending: 0, photos: 0, failed: 0, unreadable: 0};
  private readonly disk: Disk;
  private readonly entries = new Map<string, Entry>();
  /** Ids of entries that have left the outbox but are still on disk. */
  private readonly leftovers = new Set<string>();

  private constructor(disk: Disk) {
    this.disk = disk;
  }

  static async load(
    disk: Disk,
    journal: Journal,
    allKeys: string[],
  ): Promise<Queue> {
    const queue = new Queue(disk);
    const entries = disk.keys
      .entryIdsIn(allKeys)
      .map(id => entryAt(id, journal.addressOf(id)))
      .sort((a, b) => a.seq - b.seq);
    queue.add(entries);
    await queue.recallTries(entries);
    return queue;
  }

  get size(): number {
    return this.entries.size;
  }

  /** How many entries will go without the user's help. */
  get sendable(): number {
    return this.counts.pending + this.counts.photos;
  }

  get(id: string): Entry | undefined {
    return this.entries.get(id);
  }

  /** Live: it also meets entries that are added while it runs. */
  all(): IterableIterator<Entry> {
    return this.entries.values();
  }

  *inState(state: Entry['state']): Generator<Entry, undefined> {
    for (const entry of this.all()) {
      // Or each photo would cost a walk through the whole backlog behind it.
      if (this.counts[state] === 0) {
        return;
      }
      if (entry.state === state) {
        yield entry;
      }
    }
  }

  rowsOf(entries: Entry[]): Record<string, string> {
    return Object.fromEntries(
      entries.map(({id, ...fields}) => [
        this.disk.keys.entry(id),
        encodeRow(fields),
      ]),
    );
  }

  /** Takes in entries whose rows are on disk. */
  add(entries: Entry[]): void {
    for (const entry of entries) {
      this.uncount(entry.id);
      this.leftovers.delete(entry.id);
      this.entries.set(entry.id, entry);
      this.counts[entry.state]++;
    }
  }

  update(id: string, change: Partial<Entry>): void {
    const before = this.entries.get(id);
    if (before) {
      this.add([{...before, ...change}]);
      this.disk.inTurn(() => this.persist(id)).catch(ignoreStorageFailure);
    }
  }

  /** Takes out an entry whose record the server holds. */
  release(id: string): void {
    this.uncount(id);
    this.entries.delete(id);
    this.leftovers.add(id);
    this.disk.inTurn(() => this.sweep()).catch(ignoreStorageFailure);
  }

  /** Removes released entries from disk. It must succeed before their records are removed. */
  async sweep(): Promise<void> {
    const ids = [...this.leftovers];
    await this.disk.remove(ids.map(id => this.disk.keys.entry(id)));
    ids.forEach(id => this.leftovers.delete(id));
  }

  /**
   * Items are tried in order, so the rows that have changed are at the front,
   * and a long backlog's other rows are never read.
   */
  private async recallTries(entries: Entry[]): Promise<void> {
    const ids = entries.filter(({kind}) => kind).map(({id}) => id);
    for (let read = 0, found = true; found; read += ENTRIES_PER_READ) {
      const batch = ids.slice(read, read + ENTRIES_PER_READ);
      const keys = batch.map(id => this.disk.keys.entry(id));
      const rows = await this.disk.read(keys);
      const tried = batch.flatMap((id, index) => {
        const row = decode(rows[keys[index]], entryRow);
        return row && (row.attempts > 0 || row.state !== 'pending')
          ? [{...row, id}]
          : [];
      });
      this.add(tried);
      found = tried.length > 0;
    }
  }

  // The entry is looked up when its turn comes, so a released one is not written back.
  private async persist(id: string): Promise<void> {
    const entry = this.entries.get(id);
    if (entry && entry.state !== 'unreadable') {
      await this.disk.write(this.rowsOf([entry]));
    }
  }

  private uncount(id: string): void {
    const entry = this.entries.get(id);
    if (entry) {
      this.counts[entry.state]--;
    }
  }
}

/** A record's key tells all that its untried entry does, so a damaged entry costs no record. */
function entryAt(id: string, address: RecordAddress | undefined): Entry {
  return address
    ? entryFor({id, seq: address.seq, kind: kindAt(address)})
    : {...entryFor({id, seq: 0, kind: null}), state: 'unreadable'};
}
