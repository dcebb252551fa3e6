import {z} from 'zod';
import {problemSchema} from './answers';
import {ignoreStorageFailure, type Disk} from '../storage/disk';
import type {Journal} from './journal';
import {kindAt, type JournalItem, type RecordAddress} from '../storage/keys';
import {decode, encodeRow, versionedRow} from '../storage/rows';

const ENTRIES_PER_READ = 32;

/** What has happened to an item. The row of one that was never tried has none of it. */
const entryRow = versionedRow.extend({
  // "Sending" is not among them, so a kill cannot leave an item stuck.
  state: z.enum(['pending', 'photos', 'failed']).default('pending'),
  attempts: z.int().default(0),
  lastError: problemSchema.nullable().default(null),
  /** The server's refusal of the record, while its photos go. */
  refusal: problemSchema.optional(),
  /** Only its photos remain, and the driver has nothing more to decide about them. */
  left: z.literal(true).optional(),
  /** The server has lost it since it was acknowledged. */
  refill: z.literal(true).optional(),
  /** How many of its photos the server holds, with one under way as a fraction. */
  photosSent: z.number().optional(),
});

type StoredEntry = Omit<z.infer<typeof entryRow>, 'v'>;

/** A record's place in the outbox. `unreadable` is found afresh at each start. */
export interface Entry extends Omit<StoredEntry, 'state'> {
  id: string;
  seq: number;
  /** Null when the record's row is gone. */
  kind: JournalItem['kind'] | null;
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
  private readonly journal: Journal;
  private entries = new Map<string, Entry>();
  /** Ids of entries that have left the outbox but are still on disk. */
  private readonly leftovers = new Set<string>();

  private constructor(disk: Disk, journal: Journal) {
    this.disk = disk;
    this.journal = journal;
  }

  static async load(
    disk: Disk,
    journal: Journal,
    allKeys: string[],
  ): Promise<Queue> {
    const queue = new Queue(disk, journal);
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

  /** Whether the server took the record, or kept a copy when it refused it. */
  hasReachedServer(id: string): boolean {
    const entry = this.entries.get(id);
    return entry?.state === 'failed'
      ? entry.lastError?.kept === true
      : !entry || entry.state === 'photos';
  }

  /** Whether the record was refused or cannot be read, so that later ones go without it. */
  hasSteppedAside(id: string): boolean {
    return this.entries.get(id)?.state === 'unreadable' || this.isRefused(id);
  }

  isRefused(id: string): boolean {
    const {refusal, lastError} = this.entries.get(id) ?? {};
    const {code} = refusal ?? lastError ?? {};
    return (
      code === 'refused' || code === 'too_large' || this.journal.refused.has(id)
    );
  }

  /** It stops at the last failed entry, so a backlog behind that costs nothing. */
  refusedIds(): string[] {
    const failedIds: string[] = [];
    for (const {id} of this.inState('failed')) {
      if (failedIds.push(id) === this.counts.failed) {
        break;
      }
    }
    return [...this.journal.refused, ...failedIds].filter(id =>
      this.isRefused(id),
    );
  }

  /** Live: it also meets entries that are added while it runs. */
  all(): IterableIterator<Entry> {
    return this.entries.values();
  }

  /** Live too, but it ends early when entries are put back, since those go first. */
  *inState(state: Entry['state']): Generator<Entry, undefined> {
    const {entries} = this;
    for (const entry of entries.values()) {
      // Without the count, each photo would cost a walk through the whole backlog behind it.
      if (this.counts[state] === 0 || entries !== this.entries) {
        return;
      }
      if (entry.state === state) {
        yield entry;
      }
    }
  }

  rowsOf(entries: Entry[]): Record<string, string> {
    return Object.fromEntries(
      entries.map(entry => [
        this.disk.keys.entry(entry.id),
        encodeEntry(entry),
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

  /** Takes in entries that belong before some that are here. */
  insert(entries: Entry[]): void {
    if (entries.length > 0) {
      this.add(entries);
      this.entries = new Map(
        [...this.entries].sort(([, a], [, b]) => a.seq - b.seq),
      );
    }
  }

  update(id: string, change: Partial<Entry>): void {
    const before = this.entries.get(id);
    if (before) {
      this.add([{...before, ...change}]);
      this.persist([id]);
    }
  }

  /** Makes a failed item pending again. */
  resend(id: string): void {
    if (this.entries.get(id)?.state === 'failed') {
      this.update(id, {
        state: 'pending',
        lastError: null,
        refusal: undefined,
        photosSent: undefined,
      });
    }
  }

  /** Queues records, or only their photos, that the server has lost, each in its place. */
  putBack(ids: string[], state: 'pending' | 'photos'): Promise<void> {
    const putBackInTurn = async (): Promise<void> => {
      const lost = ids.filter(
        id => this.journal.has(id) && this.hasReachedServer(id),
      );
      this.insert(
        lost.map(id => ({
          ...entryAt(id, this.journal.addressOf(id)),
          state,
          refill: true,
          left: state === 'photos' || undefined,
        })),
      );
      this.persist(lost);
    };
    return this.disk.inTurn(putBackInTurn).catch(ignoreStorageFailure);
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
    const known = entries.filter(({kind}) => kind);
    for (let read = 0, found = true; found; read += ENTRIES_PER_READ) {
      const batch = known.slice(read, read + ENTRIES_PER_READ);
      const keys = batch.map(({id}) => this.disk.keys.entry(id));
      const rows = await this.disk.read(keys);
      const tried = batch.flatMap((entry, index) => {
        const row = decode(rows[keys[index]], entryRow);
        return row && hasHistory(row) ? [{...entry, ...row}] : [];
      });
      this.add(tried);
      found = tried.length > 0;
    }
  }

  // The entries are looked up when their turn comes, so a released one is not written back.
  private persist(ids: string[]): void {
    const write = async (): Promise<void> => {
      const entries = ids
        .flatMap(id => this.entries.get(id) ?? [])
        .filter(({state}) => state !== 'unreadable');
      if (entries.length > 0) {
        await this.disk.write(this.rowsOf(entries));
      }
    };
    this.disk.inTurn(write).catch(ignoreStorageFailure);
  }

  private uncount(id: string): void {
    const entry = this.entries.get(id);
    if (entry) {
      this.counts[entry.state]--;
    }
  }
}

function hasHistory({state, attempts, refill}: StoredEntry | Entry): boolean {
  return state !== 'pending' || attempts > 0 || refill === true;
}

function encodeEntry(entry: Entry): string {
  const {state, attempts, lastError, refusal, left, refill, photosSent} = entry;
  return encodeRow(
    hasHistory(entry)
      ? {state, attempts, lastError, refusal, left, refill, photosSent}
      : {},
  );
}

/** A record's key tells all that its untried entry does, so a damaged entry costs no record. */
function entryAt(id: string, address: RecordAddress | undefined): Entry {
  return address
    ? entryFor({id, seq: address.seq, kind: kindAt(address)})
    : {...entryFor({id, seq: 0, kind: null}), state: 'unreadable'};
}
