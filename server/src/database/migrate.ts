import {Kysely, Migrator, PostgresDialect, sql, type Migration} from 'kysely';
import * as accounts from './migrations/001-accounts';
import * as setup from './migrations/002-setup';
import * as records from './migrations/003-records';
import * as instances from './migrations/004-instances';
import {createPool} from './pool';

/** A released migration is never edited: add the next one. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-setup': setup,
  '003-records': records,
  '004-instances': instances,
};

const NO_TIME_LIMITS = {};

/** Instances that start together take turns, under the migrator's lock. */
export async function migrate(url: string): Promise<void> {
  const pool = createPool(url, 1, NO_TIME_LIMITS);
  const db = new Kysely({dialect: new PostgresDialect({pool})});
  try {
    await demandUnicode(db);
    const provider = {getMigrations: async () => MIGRATIONS};
    const {error} = await new Migrator({db, provider}).migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    await db.destroy();
  }
}

/** In any other encoding, one emoji would block a phone's queue for ever. */
async function demandUnicode(db: Kysely<unknown>): Promise<void> {
  const {rows} = await sql`select where getdatabaseencoding() = 'UTF8'`.execute(
    db,
  );
  if (rows.length === 0) {
    throw new Error("the database's encoding must be UTF8");
  }
}
