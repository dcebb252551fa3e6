import {idField} from '@dayhaul/core';
import {z} from 'zod';
import type {KeyValueStorage} from '../device';
import {Disk} from '../storage/disk';
import {Journal} from './journal';
import {Queue} from './queue';
import {QueuedLogout} from './queuedLogout';
import {RecentJourneys} from './recentJourneys';
import {decode, versionedRow} from '../storage/rows';

const counterRow = versionedRow.extend({
  installId: idField,
  nextSeq: z.int().min(1),
});

/** Everything that one user has on this phone. */
export interface Namespace {
  disk: Disk;
  journal: Journal;
  queue: Queue;
  logout: QueuedLogout;
  recentJourneys: RecentJourneys;
  counter: {installId: string; nextSeq: number};
}

/** Reads the keys and the outbox entries. It writes nothing, and rejects when storage fails. */
export async function loadNamespace(
  storage: KeyValueStorage,
  userId: string,
  newId: () => string,
): Promise<Namespace> {
  const disk = new Disk(storage, userId);
  const {keys} = disk;
  const allKeys = await disk.listKeys();
  const rows = await disk.read([keys.counter, keys.logout]);
  const journal = new Journal(disk, allKeys);
  const queue = await Queue.load(disk, journal, allKeys);
  // Without a readable counter this is a new install, numbered after whatever waits.
  const counter = decode(rows[keys.counter], counterRow) ?? {
    installId: newId(),
    nextSeq: ([...queue.all()].at(-1)?.seq ?? 0) + 1,
  };
  const logout = new QueuedLogout(disk, rows[keys.logout]);
  return {
    disk,
    journal,
    queue,
    logout,
    counter,
    recentJourneys: new RecentJourneys(),
  };
}
