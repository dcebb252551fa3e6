import type {Names, SetupLists} from '@dayhaul/core';
import {sql} from 'kysely';
import type {Caller} from '../accounts/sessions';
import type {Queries} from '../database/open';
import {
  idAmong,
  inUseAt,
  PLACE_COLUMNS,
  TEMPLATE_COLUMNS,
  toSite,
  VEHICLE_COLUMNS,
} from './things';

/** A company's things that are in use: all of them, or those with these ids. */
export async function readLists(
  db: Queries,
  companyId: string,
  ids?: string[],
): Promise<SetupLists> {
  if (ids?.length === 0) {
    return {vehicles: [], templates: [], sites: []};
  }
  const wanted = sql<boolean>`${inUseAt(companyId)} and ${ids ? idAmong(ids) : true}`;
  const vehicles = await db
    .selectFrom('vehicles')
    .select(VEHICLE_COLUMNS)
    .where(wanted)
    .orderBy('plate')
    .execute();
  const templates = await db
    .selectFrom('checklistTemplates')
    .select(TEMPLATE_COLUMNS)
    .where(wanted)
    .orderBy('name')
    .execute();
  const sites = await db
    .selectFrom('sites')
    .select([...PLACE_COLUMNS, 'assignments'])
    .where(wanted)
    .orderBy('name')
    .execute();
  return {vehicles, templates, sites: sites.map(toSite)};
}

/** The names of the things with these ids, deleted or not. */
export async function readNamesOf(
  db: Queries,
  companyId: string,
  ids: string[],
): Promise<Names> {
  if (ids.length === 0) {
    return {vehicles: [], templates: [], sites: []};
  }
  const wanted = sql<boolean>`company_id = ${companyId} and ${idAmong(ids)}`;
  return {
    vehicles: await db
      .selectFrom('vehicles')
      .select(['id', 'plate', 'deletedAt'])
      .where(wanted)
      .orderBy('id')
      .execute(),
    templates: await db
      .selectFrom('checklistTemplates')
      .select(['id', 'name'])
      .where(wanted)
      .orderBy('id')
      .execute(),
    sites: await db
      .selectFrom('sites')
      .select([...PLACE_COLUMNS, 'deletedAt'])
      .where(wanted)
      .orderBy('id')
      .execute(),
  };
}

/** A driver gets the sites that are theirs to visit, and only their own assignments. */
export function asSeenBy({id, role}: Caller, lists: SetupLists): SetupLists {
  if (role === 'supervisor') {
    return lists;
  }
  const sites = lists.sites.flatMap(site => {
    const assignments = site.assignments.filter(own => own.driverId === id);
    return site.forEveryone || assignments.length > 0
      ? {...site, assignments}
      : [];
  });
  return {...lists, sites};
}
