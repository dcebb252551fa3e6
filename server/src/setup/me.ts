import {Readable} from 'node:stream';
import type {MeReply, Site, Vehicle} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import type {Queries} from '../database/open';
import {allow} from '../http/access';
import {readOpenDay} from '../journal/records';
import type {Services} from '../services';
import {readCompany} from './company';
import {sharedRead} from './sharedRead';
import {
  inUseAt,
  PLACE_COLUMNS,
  TEMPLATE_COLUMNS,
  toSite,
  VEHICLE_COLUMNS,
} from './things';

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
      readOpenDay(db, id),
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

async function readSetup(db: Queries, companyId: string): Promise<Setup> {
  const inUse = inUseAt(companyId);
  const [company, vehicles, templates, sites] = await Promise.all([
    readCompany(db, companyId),
    db
      .selectFrom('vehicles')
      .select(VEHICLE_COLUMNS)
      .where(inUse)
      .orderBy('plate')
      .execute(),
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
    vehiclesJson: Buffer.from(JSON.stringify(vehicles satisfies Vehicle[])),
    templates,
    sites: sites.map(toSite),
  };
}

function asSeenBy(driverId: string, site: Site): Site {
  return {
    ...site,
    assignments: site.assignments.filter(own => own.driverId === driverId),
  };
}
