import {migrate} from './database/migrate';
import {Database, DEFAULT_POOL_SIZE} from './database/open';
import {rebuildPending} from './outbox/rebuild';

const NO_TIME_LIMITS = {};

/** Connects to PostgreSQL, and brings its tables and their derived rows up to date. */
export async function openDatabase(
  url: string,
  poolSize = DEFAULT_POOL_SIZE,
): Promise<Database> {
  const upgrading = new Database(url, 1, NO_TIME_LIMITS);
  try {
    await migrate(upgrading);
    await rebuildPending(upgrading);
  } finally {
    await upgrading.destroy();
  }
  return new Database(url, poolSize);
}
