import {Migrator, sql, type Migration} from 'kysely';
import * as accounts from './migrations/001-accounts';
import * as setup from './migrations/002-setup';
import * as records from './migrations/003-records';
import * as instances from './migrations/004-instances';
import * as checks from './migrations/005-checks';
import * as reviews from './migrations/006-reviews';
import * as photoParts from './migrations/007-photo-parts';
import * as setupVersions from './migrations/008-setup-versions';
import * as leaversAndPlates from './migrations/009-accounts';
import * as workday from './migrations/010-workday';
import * as adjustments from './migrations/011-adjustments';
import * as vehicleChanges from './migrations/012-vehicle-changes';
import * as recordViews from './migrations/013-record-views';
import * as repeatedEnds from './migrations/014-repeated-ends';
import type {Queries} from './open';

/** A released migration is never edited: add the next one. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-setup': setup,
  '003-records': records,
  '004-instances': instances,
  '005-checks': checks,
  '006-reviews': reviews,
  '007-photo-parts': photoParts,
  '008-setup-versions': setupVersions,
  '009-accounts': leaversAndPlates,
  '010-workday': workday,
  '011-adjustments': adjustments,
  '012-vehicle-changes': vehicleChanges,
  '013-record-views': recordViews,
  '014-repeated-ends': repeatedEnds,
};

/** Instances that start together take turns, under the migrator's lock. */
export async function migrate(db: Queries): Promise<void> {
  await demandUnicode(db);
  const {error} = await new Migrator({
    db: db.withoutPlugins(),
    provider: {getMigrations: async () => MIGRATIONS},
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}

/** In any other encoding, one emoji would block a phone's queue for ever. */
async function demandUnicode(db: Queries): Promise<void> {
  const {rows} = await sql`select where getdatabaseencoding() = 'UTF8'`.execute(
    db,
  );
  if (rows.length === 0) {
    throw new Error("the database's encoding must be UTF8");
  }
}
