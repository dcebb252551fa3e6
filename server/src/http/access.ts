import {idField} from '@dayhaul/core';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {identify, identifyActive, type Caller} from '../accounts/sessions';
import type {Queries} from '../database/open';
import type {Services} from '../services';
import {forbidden} from './errors';

/**
 * Who may call a route. A `sender` may have been deactivated lately. `ingest`
 * is a sender whom the handler identifies itself, as it does for the socket.
 */
type Access = 'anyone' | 'ingest' | 'sender' | 'member' | 'supervisor';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

export function allow(access: Access): {config: {access: Access}} {
  return {config: {access}};
}

/** Checks every call before its body is read. A route that states no rule is for supervisors. */
export function guardRoutes(app: FastifyInstance, services: Services): void {
  app.decorateRequest('caller');
  app.addHook('preParsing', async request => {
    const {access = 'supervisor'} = request.routeOptions.config;
    if (access === 'anyone' || request.is404) {
      await services.limits.anonymousCallsPerIp.spend(request.ip);
    } else if (access === 'sender') {
      request.caller = await identify(services, tokenOf(request));
    } else if (access !== 'ingest') {
      request.caller = await identifyActive(services, tokenOf(request));
      if (access === 'supervisor' && request.caller.role !== 'supervisor') {
        throw forbidden('Only a supervisor can do this.');
      }
    }
  });
}

export function tokenOf({headers}: Pick<FastifyRequest, 'headers'>): string {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** A parameter left empty counts as absent. */
export function queryOf({query}: FastifyRequest): object {
  return Object.fromEntries(
    Object.entries(query as object).filter(([, value]) => value !== ''),
  );
}

const idParams = z.object({id: idField});

export function idOf(request: FastifyRequest): string {
  return idParams.parse(request.params).id;
}

/** Whose records a call is about: the caller's own, or for a supervisor anyone's in the company. */
export async function driverInReach(
  db: Queries,
  caller: Caller,
  driverId = caller.id,
): Promise<string> {
  const inReach =
    driverId === caller.id ||
    (caller.role === 'supervisor' &&
      (await db
        .selectFrom('users')
        .select('id')
        .where('id', '=', driverId)
        .where('companyId', '=', caller.companyId)
        .executeTakeFirst()));
  if (!inReach) {
    throw forbidden("You cannot open this driver's records.");
  }
  return driverId;
}
