import pLimit from 'p-limit';
import type {KeyValueStorage} from './storage';

// Older Androids' SQLite takes at most 999 values in one statement.
const KEYS_PER_CALL = 400;

function inBatches(keys: string[]): string[][] {
  return Array.from({length: Math.ceil(keys.length / KEYS_PER_CALL)}, (_, n) =>
    keys.slice(n * KEYS_PER_CALL, (n + 1) * KEYS_PER_CALL),
  );
}

/** Makes a database take one call at a time, and any number of keys. */
export function inOrder(
  database: Omit<KeyValueStorage, 'flush'>,
  flush: KeyValueStorage['flush'],
): KeyValueStorage {
  // Each native call runs on a thread of its own, so overlapping ones can swap.
  const inTurn = pLimit(1);

  return {
    getAllKeys: () => inTurn(() => database.getAllKeys()),
    getMany: keys =>
      inTurn(async () => {
        const rows: Record<string, string | null> = {};
        for (const batch of inBatches(keys)) {
          const found = await database.getMany(batch);
          for (const key of batch) {
            rows[key] = found[key] ?? null;
          }
        }
        return rows;
      }),
    setMany: rows => inTurn(() => database.setMany(rows)),
    removeMany: keys =>
      inTurn(async () => {
        for (const batch of inBatches(keys)) {
          await database.removeMany(batch);
        }
      }),
    flush: () => inTurn(flush),
  };
}
