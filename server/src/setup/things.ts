import type {Site} from '@dayhaul/core';
import {sql, type RawBuilder} from 'kysely';

export const VEHICLE_COLUMNS = [
  'id',
  'plate',
  'qrPayload',
  'startOdometer',
  'odometerAt',
] as const;
export const TEMPLATE_COLUMNS = ['id', 'name', 'moment', 'items'] as const;
export const PLACE_COLUMNS = ['id', 'name', 'lat', 'lng', 'radiusM'] as const;

/** Picks a company's vehicles, templates or sites that have not been deleted. */
export function inUseAt(companyId: string): RawBuilder<boolean> {
  return sql`company_id = ${companyId} and deleted_at is null`;
}

export function toSite(site: Omit<Site, 'forEveryone'>): Site {
  return {...site, forEveryone: site.assignments.length === 0};
}

export function idAmong(ids: string[]): RawBuilder<boolean> {
  return sql`id = any(${ids})`;
}
