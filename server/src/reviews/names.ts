import type {Names} from '@dayhaul/core';
import {sql} from 'kysely';
import type {Queries} from '../database/open';
import {PLACE_COLUMNS} from '../setup/things';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

/** Whatever a text names by its id, deleted or not. A refused record need not parse, so ids are found by their look. */
export async function readNamesIn(
  db: Queries,
  companyId: string,
  text: string,
): Promise<Names> {
  const ids = [...new Set(text.match(UUID))];
  const named = sql<boolean>`company_id = ${companyId} and id = any(${ids})`;
  const [vehicles, sites, templates] = await Promise.all([
    db.selectFrom('vehicles').select(['id', 'plate']).where(named).execute(),
    db.selectFrom('sites').select(PLACE_COLUMNS).where(named).execute(),
    db
      .selectFrom('checklistTemplates')
      .select(['id', 'name'])
      .where(named)
      .execute(),
  ]);
  return {vehicles, sites, templates};
}
