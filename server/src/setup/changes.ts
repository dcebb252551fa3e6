// A version is a random id and never a count. After a restore the count would
// climb through the same numbers, while a lost version is simply unknown.
import {sql} from 'kysely';
import type {Caller} from '../accounts/sessions';
import type {Queries} from '../database/open';
import type {Services} from '../services';
import {lockCompany} from './company';

export interface SetupChange {
  answer: object;
  /** The vehicle, template or site that changed. */
  thingId?: string;
  /** The only drivers who can tell the difference. Without it, all can. */
  driverIds?: string[];
}

/** Makes one edit, notes it as the company's next version, and announces it. */
export async function changeSetup(
  {db, announce}: Services,
  companyId: string,
  edit: (tx: Queries) => Promise<SetupChange>,
): Promise<object> {
  const change = await db.transaction().execute(async tx => {
    // Edits take turns, so they commit in the order of their positions.
    await lockCompany(tx, companyId);
    const {answer, thingId, driverIds} = await edit(tx);
    await tx
      .insertInto('setupChanges')
      .values({companyId, thingId, driverIds})
      .execute();
    return {answer, driverIds};
  });
  announce.setupChanged(companyId, change.driverIds);
  return change.answer;
}

export async function readSetupVersion(
  db: Queries,
  companyId: string,
): Promise<string | undefined> {
  const newest = await db
    .selectFrom('setupChanges')
    .select('version')
    .where('companyId', '=', companyId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return newest?.version;
}

/** The things that have changed for this caller since a version. Undefined when that version is unknown. */
export async function readChangedIds(
  db: Queries,
  {id, companyId, role}: Caller,
  version: string,
): Promise<string[] | undefined> {
  const known = await db
    .selectFrom('setupChanges as known')
    .select(
      sql<string[]>`array(
        select distinct thing_id from setup_changes
        where company_id = known.company_id and position > known.position
          and thing_id is not null
          and (${role === 'supervisor'} or driver_ids is null or ${id} = any(driver_ids))
      )`.as('changedIds'),
    )
    .where(eb => eb.and({companyId, version}))
    .executeTakeFirst();
  return known?.changedIds;
}
