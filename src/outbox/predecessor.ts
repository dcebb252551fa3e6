import type {Item} from '@dayhaul/core';
import type {Journal} from './journal';

/**
 * The record that the same install made last before this one, and that the
 * server should therefore hold first. Failed records have given up their place.
 */
export async function findPredecessor(
  journal: Journal,
  {installId, seq}: Item,
  hasSteppedAside: (id: string) => boolean,
): Promise<string | undefined> {
  const earlier = journal
    .groups()
    .flatMap(group => [...group.addresses])
    .filter(address => address.seq < seq && !hasSteppedAside(address.id))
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
