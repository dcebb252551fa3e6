import {
  makeQrPayload,
  plateKey,
  siteSchema,
  templateSchema,
  vehicleSchema,
  workRuleSchema,
  type Assignment,
  type SiteInput,
  type StandardChange,
} from '@dayhaul/core';
import type {FastifyRequest} from 'fastify';
import {sql} from 'kysely';
import type {Queries} from '../database/open';
import {isUniqueViolation} from '../database/pool';
import {idOf} from '../http/access';
import {fieldError, notFound} from '../http/errors';
import type {SetupChange} from './changes';
import {readCompany} from './company';
import {readLists} from './lists';
import {baseOf, mergeAssignments, mergeEdit} from './mergeEdit';
import {idAmong, toSite, VEHICLE_COLUMNS} from './things';

export type Edit = (
  tx: Queries,
  request: FastifyRequest,
  now: string,
) => Promise<SetupChange>;

/** The app makes these ids, so each means something only within its company. */
const KEY_COLUMNS = ['companyId', 'id'] as const;

function keyOf(request: FastifyRequest): {companyId: string; id: string} {
  return {companyId: request.caller.companyId, id: idOf(request)};
}

export const saveVehicle: Edit = async (tx, request, now) => {
  const key = keyOf(request);
  const [stored] = (await readLists(tx, key.companyId, [key.id])).vehicles;
  const sent = vehicleSchema.parse(request.body);
  const base = baseOf(request.body);
  const {plate} = mergeEdit(sent, base, stored);
  // Trip ends move the reading at any moment, so an untouched one is not written back.
  const startOdometer =
    sent.startOdometer === base?.startOdometer ? undefined : sent.startOdometer;
  const fields = {
    plate,
    plateKey: plateKey(plate),
    startOdometer,
    deletedAt: null,
  };
  const answer = await tx
    .insertInto('vehicles')
    .values({
      ...key,
      ...fields,
      startOdometer: startOdometer ?? 0,
      odometerAt: now,
      // An edit leaves this alone, since it has been printed.
      qrPayload: makeQrPayload(key.companyId, {id: key.id, plate}),
    })
    .onConflict(conflict =>
      conflict.columns(KEY_COLUMNS).doUpdateSet({
        ...fields,
        // Mending only the plate must not outrank a trip end still on its way.
        odometerAt: sql`case when vehicles.start_odometer <> ${startOdometer ?? null}
          then ${now} else vehicles.odometer_at end`,
      }),
    )
    .returning(VEHICLE_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(error => {
      const taken = 'Another vehicle already has this plate.';
      throw isUniqueViolation(error)
        ? fieldError(409, 'plate_taken', 'plate', taken)
        : error;
    });
  return {answer, thingId: key.id};
};

export const saveTemplate: Edit = async (tx, request) => {
  const key = keyOf(request);
  const [stored] = (await readLists(tx, key.companyId, [key.id])).templates;
  const template = mergeEdit(
    templateSchema.parse(request.body),
    baseOf(request.body),
    stored,
  );
  const row = {
    ...key,
    ...template,
    items: JSON.stringify(template.items),
    deletedAt: null,
  };
  await tx
    .insertInto('checklistTemplates')
    .values(row)
    .onConflict(conflict => conflict.columns(KEY_COLUMNS).doUpdateSet(row))
    .execute();
  return {answer: {id: key.id, ...template}, thingId: key.id};
};

export const saveSite: Edit = async (tx, request) => {
  const key = keyOf(request);
  const [stored] = (await readLists(tx, key.companyId, [key.id])).sites;
  const {assignments, ...place} = siteSchema.parse(request.body);
  const base = baseOf(request.body);
  // Parsed again, since two lists within the limit may add up to more.
  const site = siteSchema.parse({
    ...mergeEdit(place, base, stored),
    assignments: base?.assignments
      ? mergeAssignments(
          assignments,
          siteSchema.shape.assignments.parse(base.assignments),
          stored.assignments,
        )
      : assignments,
  });
  await demandOwnDrivers(tx, key.companyId, site.assignments);
  const row = {
    ...key,
    ...site,
    assignments: JSON.stringify(site.assignments),
    deletedAt: null,
  };
  await tx
    .insertInto('sites')
    .values(row)
    .onConflict(conflict => conflict.columns(KEY_COLUMNS).doUpdateSet(row))
    .execute();
  return {
    answer: toSite({id: key.id, ...site}),
    thingId: key.id,
    driverIds: driversOf(stored ? [stored, site] : [site]),
  };
};

async function demandOwnDrivers(
  tx: Queries,
  companyId: string,
  assignments: Assignment[],
): Promise<void> {
  const assigned = new Set(assignments.map(({driverId}) => driverId));
  const known = await tx
    .selectFrom('users')
    .select('id')
    .where('companyId', '=', companyId)
    .where(idAmong([...assigned]))
    .execute();
  if (known.length < assigned.size) {
    const message = 'Choose drivers from your company.';
    throw fieldError(400, 'invalid', 'assignments', message);
  }
}

/** Undefined when one of them is for everyone. */
function driversOf(sites: SiteInput[]): string[] | undefined {
  return sites.some(({assignments}) => assignments.length === 0)
    ? undefined
    : sites.flatMap(site => site.assignments.map(({driverId}) => driverId));
}

/** A new daily standard is noted with its time, so that past days keep theirs. */
export const saveWorkRule: Edit = async (tx, {caller, body}, now) => {
  const {workRule} = await readCompany(tx, caller.companyId);
  const rule = mergeEdit(workRuleSchema.parse(body), baseOf(body), workRule);
  const {dailyStandardMin} = rule;
  const change: StandardChange = {from: now, dailyStandardMin};
  await tx
    .updateTable('workRules')
    .set({
      ...rule,
      standardChanges: sql`case when daily_standard_min = ${dailyStandardMin}
        then standard_changes else standard_changes || ${change}::jsonb end`,
    })
    .where('companyId', '=', caller.companyId)
    .execute();
  return {answer: rule};
};

/** The row stays, so that history keeps its name. */
export function softDelete(
  table: 'vehicles' | 'checklistTemplates' | 'sites',
  noun: string,
): Edit {
  return async (tx, request, now) => {
    const key = keyOf(request);
    const [site] = (await readLists(tx, key.companyId, [key.id])).sites;
    const answer = await tx
      .updateTable(table)
      .set({deletedAt: sql`coalesce(deleted_at, ${now})`})
      .where(eb => eb.and(key))
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound(noun));
    return {answer, thingId: key.id, driverIds: site && driversOf([site])};
  };
}
