import type {Item} from '@dayhaul/core';
import type {Journal} from './journal';
import type {Queue} from './queue';

/**
 * The lowest `seq` after this one whose record has been delivered already. A
 * chain of calls must not reach across it, or nothing would notice its loss.
 */
export function findEndOfChain(
  journal: Journal,
  queue: Queue,
  seq: number,
): number {
  return journal
    .all()
    .filter(address => address.seq > seq)
    .filter(({id}) => queue.hasReachedServer(id) && !queue.hasSteppedAside(id))
    .reduce((lowest, address) => Math.min(lowest, address.seq), Infinity);
}

/**
 * The record that the same install made last before this one, and that the
 * server should therefore hold first. Failed records have given up their place.
 */
export async function findPredecessor(
  journal: Journal,
  queue: Queue,
  {installId, seq}: Item,
): Promise<string | undefined> {
  const earlier = journal
    .all()
    .filter(address => address.seq < seq && !queue.hasSteppedAside(address.id))
    .sort((a, b) => b.seq - a.seq)
    .map(({id}) => id);
  // A key does not name its install, and the first row read is nearly always the one.
  for (let count = 1; earlier.length > 0; count *= 8) {
    const items = await journal.read(earlier.splice(0, count));
    const found = items.find(item => item.installId === installId);
    if (found) {
      return found.id;
    }
  }
  return undefined;
}
