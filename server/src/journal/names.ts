import {
  idNamedBy,
  plateKey,
  toInstant,
  siteAt,
  type Names,
  type Position,
  type WorkRecord,
} from '@dayhaul/core';
import {sql} from 'kysely';
import type {Queries} from '../database/open';
import {readNamesOf} from '../setup/lists';
import {PLACE_COLUMNS} from '../setup/things';

/** More than the largest radius of a site. */
const NEAR_DEGREES = 0.02;

/**
 * The things that the records name, and of those that the company had at any time
 * from `since` on, the vehicles that a typed plate can mean and the sites that an event falls in.
 */
export async function readNames(
  db: Queries,
  companyId: string,
  since: number,
  records: WorkRecord[],
): Promise<Names> {
  const ofThatTime = sql<boolean>`company_id = ${companyId}
    and (deleted_at is null or deleted_at >= ${toInstant(since)})`;
  const vehicles = await db
    .selectFrom('vehicles')
    .select('id')
    .where(ofThatTime)
    .where('plateKey', '=', sql<string>`any(${records.flatMap(plateKeysIn)})`)
    .execute();
  const positions = records.flatMap(positionsIn);
  const nearby = await db
    .selectFrom([
      'sites',
      sql`unnest(${positions.map(({lat}) => lat)}::float8[])`.as('near'),
    ])
    .select(PLACE_COLUMNS)
    .distinct()
    .where(ofThatTime)
    .where(
      sql<boolean>`lat between near - ${NEAR_DEGREES} and near + ${NEAR_DEGREES}`,
    )
    .execute();
  return readNamesOf(db, companyId, [
    ...records.flatMap(record => idNamedBy(record) ?? []),
    ...vehicles.map(({id}) => id),
    ...nearby
      .filter(site => positions.some(position => siteAt(position, [site])))
      .map(({id}) => id),
  ]);
}

function plateKeysIn({kind, payload}: WorkRecord): string[] {
  return kind === 'event' && payload.bind?.plate
    ? [plateKey(payload.bind.plate)]
    : [];
}

function positionsIn({kind, payload}: WorkRecord): Position[] {
  return kind === 'event' && payload.lat !== null && payload.lng !== null
    ? [{lat: payload.lat, lng: payload.lng}]
    : [];
}
