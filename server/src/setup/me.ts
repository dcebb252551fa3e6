import {Readable} from 'node:stream';
import type {MeReply, Site} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {sql} from 'kysely';
import type {Database} from '../database/open';
import {allow} from '../http/access';
import {readOpenJourney} from '../journal/records';
import type {Services} from '../services';
import {readCompany} from './company';
import {sharedRead} from './sharedRead';
import {inUseAt, PLACE_COLUMNS, TEMPLATE_COLUMNS, toSite} from './things';

interface Setup extends Omit<MeReply, 'profile' | 'vehicles' | 'openDay'> {
  /** Half a megabyte for 2,000 trucks, so replies share these bytes. */
  vehiclesJson: Buffer;
}

export function meRoute(app: FastifyInstance, {db}: Services): void {
  // After an outage or an edit, all of a company's phones ask at once.
  const setupOf = sharedRead(companyId => readSetup(db, companyId));

  app.get('/me', allow('member'), async ({caller}, reply) => {
    const {id, companyId, role, fullName, email, active} = caller;
    const [{vehiclesJson, sites, ...setup}, openDay] = await Promise.all([
      setupOf(companyId),
      readOpenJourney(db, id),
    ]);
    const rest: Omit<MeReply, 'vehicles'> = {
      profile: {id, companyId, role, fullName, email, active},
      ...setup,
      sites: role === 'driver' ? sites.map(site => asSeenBy(id, site)) : sites,
      openDay,
    };
    const opening = `${JSON.stringify(rest).slice(0, -1)},"vehicles":`;
    reply.type('application/json; charset=utf-8');
    return Readable.from([opening, vehiclesJson, '}']);
  });
}

async function readSetup(db: Database, companyId: string): Promise<Setup> {
  const inUse = inUseAt(companyId);
  const [company, vehiclesJson, templates, sites] = await Promise.all([
    readCompany(db, companyId),
    readVehiclesJson(db, companyId),
    db
      .selectFrom('checklistTemplates')
      .select(TEMPLATE_COLUMNS)
      .where(inUse)
      .orderBy('name')
      .execute(),
    db
      .selectFrom('sites')
      .select([...PLACE_COLUMNS, 'assignments'])
      .where(inUse)
      .orderBy('name')
      .execute(),
  ]);
  return {
    ...company,
    vehiclesJson,
    templates,
    sites: sites.map(toSite),
  };
}

/** PostgreSQL writes the `Vehicle[]`, since parsing thousands of rows here would hold up every other call. */
async function readVehiclesJson(
  db: Database,
  companyId: string,
): Promise<Buffer> {
  const [{json}] = await db.prepared(sql<{json: string}>`
    select array_to_json(array(select vehicle from (
      select id, plate, qr_payload as "qrPayload", start_odometer as "startOdometer",
        to_char(odometer_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "odometerAt"
      from vehicles where ${inUseAt(companyId)}
    ) vehicle order by plate))::text as json`);
  return Buffer.from(json);
}

function asSeenBy(driverId: string, site: Site): Site {
  return {
    ...site,
    assignments: site.assignments.filter(own => own.driverId === driverId),
  };
}
