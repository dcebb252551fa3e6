import {plateKey, toInstant, type Names, type WorkRecord} from '@dayhaul/core';
import {sql, type RawBuilder} from 'kysely';
import type {Queries} from '../database/open';
import {PLACE_COLUMNS} from '../setup/things';

/**
 * What the company had at any time from `since` on, and whatever else the records
 * name. Of the vehicles in use, which may be thousands, only those that a bind can mean.
 */
export async function readNames(
  db: Queries,
  companyId: string,
  since: number,
  records: WorkRecord[],
): Promise<Names> {
  const goneOrNamed = sql`deleted_at >= ${toInstant(since)}
    or id = any(${records.flatMap(record => idNamedBy(record) ?? [])})`;
  const those = (others: RawBuilder<unknown>): RawBuilder<boolean> =>
    sql`company_id = ${companyId} and (${goneOrNamed} or ${others})`;
  const relevant = those(sql`deleted_at is null`);
  const bound = those(
    sql`deleted_at is null and plate_key = any(${records.flatMap(plateKeysIn)})`,
  );
  const [vehicles, sites, templates] = await Promise.all([
    db.selectFrom('vehicles').select(['id', 'plate']).where(bound).execute(),
    db.selectFrom('sites').select(PLACE_COLUMNS).where(relevant).execute(),
    db
      .selectFrom('checklistTemplates')
      .select(['id', 'name'])
      .where(relevant)
      .execute(),
  ]);
  return {vehicles, sites, templates};
}

function plateKeysIn({kind, payload}: WorkRecord): string[] {
  return kind === 'event' && payload.bind?.plate
    ? [plateKey(payload.bind.plate)]
    : [];
}

function idNamedBy({kind, payload}: WorkRecord): string | undefined {
  switch (kind) {
    case 'event':
      return payload.bind?.vehicleId;
    case 'checklist':
      return payload.templateId;
    case 'visit':
      return payload.siteId;
    case 'trip_end':
      return undefined;
  }
}
