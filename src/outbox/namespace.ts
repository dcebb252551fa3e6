import type {Disk} from '../storage/disk';
import {StoredValues} from '../storage/storedValues';
import {Journal} from './journal';
import {Numbering, type NumberingParts} from './numbering';
import {OwnJourneys} from './ownJourneys';
import {Queue} from './queue';
import {QueuedLogout} from './queuedLogout';

/** Everything that one user has on this phone. */
export interface Namespace {
  disk: Disk;
  journal: Journal;
  queue: Queue;
  logout: QueuedLogout;
  journeys: OwnJourneys;
  numbering: Numbering;
  storedValues: StoredValues;
}

/** Reads the keys and the outbox entries. It writes no row, and rejects when storage fails. */
export async function loadNamespace(parts: NumberingParts): Promise<Namespace> {
  const {disk} = parts;
  const {keys} = disk;
  const allKeys = await disk.listKeys();
  const rows = await disk.read([keys.counter, keys.logout]);
  const journal = new Journal(disk, allKeys);
  const queue = await Queue.load(disk, journal, allKeys);
  const numbering = new Numbering(parts, rows[keys.counter]);
  numbering.stayAbove([...queue.all()].at(-1)?.seq ?? 0);
  const logout = new QueuedLogout(disk, rows[keys.logout]);
  if (queue.size > 0) {
    // The last run may have been killed between a write and its flush.
    await disk.flush();
  }
  const journeys = new OwnJourneys(journal);
  const storedValues = new StoredValues(disk);
  return {disk, journal, queue, logout, numbering, journeys, storedValues};
}
