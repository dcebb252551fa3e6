import {type MeReply, type Site} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {allow} from '../http/access';
import {readOpenDay} from '../journal/records';
import type {Services} from '../services';
import {readCompany} from './company';
import {
  inUseAt,
  PLACE_COLUMNS,
  TEMPLATE_COLUMNS,
  toSite,
  VEHICLE_COLUMNS,
} from './things';

export function meRoute(app: FastifyInstance, {db}: Services): void {
  app.get('/me', allow('member'), async ({caller}): Promise<MeReply> => {
    const {id, companyId, role, fullName, email, active} = caller;
    const inUse = inUseAt(companyId);
    const [company, vehicles, templates, sites, openDay] = await Promise.all([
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
      readOpenDay(db, id),
    ]);
    return {
      profile: {id, companyId, role, fullName, email, active},
      ...company,
      vehicles,
      templates,
      sites: sites
        .map(toSite)
        .map(site => (role === 'driver' ? asSeenBy(id, site) : site)),
      openDay,
    };
  });
}

function asSeenBy(driverId: string, site: Site): Site {
  return {
    ...site,
    assignments: site.assignments.filter(own => own.driverId === driverId),
  };
}
