import {Kysely, Migrator, PostgresDialect, type Migration} from 'kysely';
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

/** Instances that start together take turns, under the migrator's lock. */
export async function migrate(url: string): Promise<void> {
  const pool = createPool(url, {max: 1, query_timeout: undefined});
  const db = new Kysely({dialect: new PostgresDialect({pool})});
  const {error} = await new Migrator({
    db,
    provider: {getMigrations: async () => MIGRATIONS},
  }).migrateToLatest();
  await db.destroy();
  if (error) {
    throw error;
  }
}
