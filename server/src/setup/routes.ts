import {
  makeQrPayload,
  plateKey,
  siteSchema,
  templateSchema,
  toInstant,
  vehicleSchema,
  workRuleSchema,
  type ChecklistTemplate,
  type Site,
  type StandardChange,
  type Vehicle,
  type WorkRule,
} from '@dayhaul/core';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {sql} from 'kysely';
import {isUniqueViolation} from '../database/pool';
import {allow, idOf} from '../http/access';
import {fieldError, notFound} from '../http/errors';
import type {Services} from '../services';
import {toSite, VEHICLE_COLUMNS} from './things';

type Change = (services: Services, request: FastifyRequest) => Promise<object>;

/** The app makes these ids, so each means something only within its company. */
const KEY_COLUMNS = ['companyId', 'id'] as const;

export function setupRoutes(app: FastifyInstance, services: Services): void {
  const route = (
    method: 'put' | 'delete',
    url: string,
    change: Change,
  ): void => {
    app[method](url, allow('supervisor'), async request => {
      const changed = await change(services, request);
      services.announce.companyChanged(request.caller.companyId);
      return changed;
    });
  };
  route('put', '/vehicles/:id', saveVehicle);
  route('put', '/templates/:id', saveTemplate);
  route('put', '/sites/:id', saveSite);
  route('put', '/work-rule', saveWorkRule);
  route('delete', '/vehicles/:id', softDelete('vehicles', 'vehicle'));
  route(
    'delete',
    '/templates/:id',
    softDelete('checklistTemplates', 'checklist'),
  );
  route('delete', '/sites/:id', softDelete('sites', 'site'));
}

function keyOf(request: FastifyRequest): {companyId: string; id: string} {
  return {companyId: request.caller.companyId, id: idOf(request)};
}

async function saveVehicle(
  {db, now}: Services,
  request: FastifyRequest,
): Promise<Vehicle> {
  const key = keyOf(request);
  const {plate, startOdometer} = vehicleSchema.parse(request.body);
  const odometerAt = toInstant(now());
  const fields = {
    plate,
    plateKey: plateKey(plate),
    startOdometer,
    deletedAt: null,
  };
  // An edit leaves the QR payload alone, since it has been printed.
  const qrPayload = makeQrPayload(key.companyId, {id: key.id, plate});
  try {
    return await db
      .insertInto('vehicles')
      .values({
        ...key,
        ...fields,
        startOdometer: startOdometer ?? 0,
        odometerAt,
        qrPayload,
      })
      .onConflict(conflict =>
        conflict.columns(KEY_COLUMNS).doUpdateSet({
          ...fields,
          // Mending only the plate must not outrank a trip end still on its way.
          odometerAt: sql`case when vehicles.start_odometer <> ${startOdometer ?? null}
            then ${odometerAt} else vehicles.odometer_at end`,
        }),
      )
      .returning(VEHICLE_COLUMNS)
      .executeTakeFirstOrThrow();
  } catch (error) {
    throw isUniqueViolation(error)
      ? fieldError(
          409,
          'plate_taken',
          'plate',
          'Another vehicle already has this plate.',
        )
      : error;
  }
}

async function saveTemplate(
  {db}: Services,
  request: FastifyRequest,
): Promise<ChecklistTemplate> {
  const key = keyOf(request);
  const template = templateSchema.parse(request.body);
  const row = {
    ...key,
    ...template,
    items: JSON.stringify(template.items),
    deletedAt: null,
  };
  await db
    .insertInto('checklistTemplates')
    .values(row)
    .onConflict(conflict => conflict.columns(KEY_COLUMNS).doUpdateSet(row))
    .execute();
  return {id: key.id, ...template};
}

async function saveSite(
  {db}: Services,
  request: FastifyRequest,
): Promise<Site> {
  const key = keyOf(request);
  const site = siteSchema.parse(request.body);
  const assigned = new Set(site.assignments.map(({driverId}) => driverId));
  const known = await db
    .selectFrom('users')
    .select('id')
    .where('companyId', '=', key.companyId)
    .where('id', '=', sql<string>`any(${[...assigned]})`)
    .execute();
  if (known.length < assigned.size) {
    throw fieldError(
      400,
      'invalid',
      'assignments',
      'Choose drivers from your company.',
    );
  }
  const row = {
    ...key,
    ...site,
    assignments: JSON.stringify(site.assignments),
    deletedAt: null,
  };
  await db
    .insertInto('sites')
    .values(row)
    .onConflict(conflict => conflict.columns(KEY_COLUMNS).doUpdateSet(row))
    .execute();
  return toSite({id: key.id, ...site});
}

/** A new daily standard is noted with its time, so that past days keep theirs. */
async function saveWorkRule(
  {db, now}: Services,
  {caller, body}: FastifyRequest,
): Promise<WorkRule> {
  const rule = workRuleSchema.parse(body);
  const {dailyStandardMin} = rule;
  const change: StandardChange = {from: toInstant(now()), dailyStandardMin};
  await db
    .updateTable('workRules')
    .set({
      ...rule,
      standardChanges: sql`case when daily_standard_min = ${dailyStandardMin}
        then standard_changes else standard_changes || ${change}::jsonb end`,
    })
    .where('companyId', '=', caller.companyId)
    .execute();
  return rule;
}

/** The row stays, so that history keeps its name. */
function softDelete(
  table: 'vehicles' | 'checklistTemplates' | 'sites',
  noun: string,
): Change {
  return ({db, now}, request) =>
    db
      .updateTable(table)
      .set({deletedAt: sql`coalesce(deleted_at, ${toInstant(now())})`})
      .where(eb => eb.and(keyOf(request)))
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound(noun));
}
