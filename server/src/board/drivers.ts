import {
  toInstant,
  type BoardDriver,
  type DriverState,
  type Progress,
} from '@dayhaul/core';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/open';

const PREVIEW_CHARS = 200;

interface StateRow extends Pick<
  DriverState,
  'driverId' | 'plate' | 'updatedAt' | 'needsReview'
> {
  progress: Progress | null;
}

export async function readBoard(
  db: Database,
  companyId: string,
): Promise<BoardDriver[]> {
  const rows = await db.prepared(sql<
    StateRow & Omit<BoardDriver, keyof DriverState>
  >`
    select d.*, coalesce(t.unread_by_company, 0) as unread,
      (select json_build_object('position', position, 'body', left(body, ${PREVIEW_CHARS}))
        from messages
        where t.unread_by_company > 0 and driver_id = d."driverId"
          and sender_id = driver_id and read_at is null
        order by position desc limit 1) as "lastUnread"
    from (${driversWhere(sql`u.company_id = ${companyId}`)}) d
    left join threads t on t.driver_id = d."driverId"
    order by d.active desc, lower(d."fullName"), d."driverId"`);
  return rows.map(({fullName, active, unread, lastUnread, ...row}) => ({
    ...toState(row),
    fullName,
    active,
    unread,
    lastUnread,
  }));
}

export async function readDriverStates(
  db: Database,
  driverIds: string[],
): Promise<DriverState[]> {
  const rows = await db.prepared(driversWhere(sql`u.id = any(${driverIds})`));
  return rows.map(toState);
}

/**
 * The newest journey is the last to start, so a late upload of an older day
 * rewinds nothing. One known only from a stray checklist or visit is no day.
 * One that a wrong clock dated in the future counts only until another is heard of.
 */
function driversWhere(condition: RawBuilder<unknown>): RawBuilder<StateRow> {
  return sql`
    select u.id as "driverId", u.full_name as "fullName", u.active, j.progress,
      (select plate from vehicles
        where company_id = u.company_id and id = j.vehicle_id) as plate,
      (select received_at from ledger
        where user_id = u.id order by position desc limit 1) as "updatedAt",
      (select count(*) from reviews
        where user_id = u.id and seen_at is null) as "needsReview"
    from users u
    left join lateral (
      select progress, vehicle_id from journeys
      where driver_id = u.id and (state <> 'off' or ended_at is not null)
        and (started_at < now() + interval '1 hour' or id = (
          select journey_id from ledger where user_id = u.id and kind = 'event'
          order by position desc limit 1))
      order by started_at desc limit 1
    ) j on true
    where u.role = 'driver' and ${condition}`;
}

function toState({
  driverId,
  progress,
  plate,
  updatedAt,
  needsReview,
}: StateRow): DriverState {
  const state = progress?.state ?? 'off';
  return {
    driverId,
    state,
    since: progress && toInstant(progress.endedAt ?? progress.since),
    plate: state === 'off' ? null : (plate ?? progress?.bind?.plate ?? null),
    updatedAt,
    needsReview,
  };
}
