import {
  completenessOf,
  findNewestJourney,
  toInstant,
  type BoardDriver,
  type DriverState,
  type Phone,
  type Progress,
} from '@dayhaul/core';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/open';

const PREVIEW_CHARS = 200;

interface StateRow extends Pick<
  DriverState,
  'driverId' | 'updatedAt' | 'needsReview'
> {
  readAt: string;
  phones: Pick<Phone, 'completeUpTo' | 'waiting'>[];
  candidates: {progress: Progress; plate: string | null}[];
}

export async function readBoard(
  db: Database,
  companyId: string,
): Promise<BoardDriver[]> {
  const {rows} = await sql<StateRow & Omit<BoardDriver, keyof DriverState>>`
    select d.*, coalesce(t.unread_by_company, 0) as unread,
      (select json_build_object('position', position, 'body', left(body, ${PREVIEW_CHARS}))
        from messages
        where t.unread_by_company > 0 and driver_id = d."driverId"
          and sender_id = driver_id and read_at is null
        order by position desc limit 1) as "lastUnread"
    from (${driversWhere(sql`u.company_id = ${companyId}`)}) d
    left join threads t on t.driver_id = d."driverId"
    order by d.active desc, lower(d."fullName"), d."driverId"`.execute(db);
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
  const {rows} = await driversWhere(sql`u.id = any(${driverIds})`).execute(db);
  return rows.map(toState);
}

/** The candidates leave out only history: the ended journeys before the last that has started. */
function driversWhere(condition: RawBuilder<unknown>): RawBuilder<StateRow> {
  return sql`
    select u.id as "driverId", u.full_name as "fullName", u.active, now() as "readAt",
      (select coalesce(json_agg(json_build_object('progress', progress, 'plate', plate)), '[]')
        from (
          select progress, vehicle_id from journeys
          where driver_id = u.id and ended_at is null
          union all
          select progress, vehicle_id from journeys
          where driver_id = u.id and ended_at is not null and started_at > now()
          union all
          (select progress, vehicle_id from journeys
          where driver_id = u.id and ended_at is not null and started_at <= now()
          order by started_at desc, id desc limit 1)
        ) j
        left join vehicles v on v.company_id = u.company_id and v.id = j.vehicle_id
      ) as candidates,
      (select coalesce(json_agg(json_build_object(
          'completeUpTo', complete_up_to, 'waiting', waiting)), '[]')
        from phones where user_id = u.id) as phones,
      (select received_at from ledger
        where user_id = u.id order by position desc limit 1) as "updatedAt",
      (select count(distinct card) from reviews
        where user_id = u.id and seen_at is null) as "needsReview"
    from users u
    where u.role = 'driver' and ${condition}`;
}

function toState({
  driverId,
  readAt,
  candidates,
  phones,
  updatedAt,
  needsReview,
}: StateRow): DriverState {
  // The newest and not the open one, so that a late upload of an older day rewinds nothing.
  const journey = findNewestJourney(
    candidates.map(({progress, plate}) => ({...progress, plate})),
    Date.parse(readAt),
  );
  const state = journey?.state ?? 'off';
  return {
    driverId,
    state,
    since: journey && toInstant(journey.endedAt ?? journey.since),
    plate:
      state === 'off' ? null : (journey?.plate ?? journey?.bind?.plate ?? null),
    updatedAt,
    completeness: completenessOf(phones),
    needsReview,
  };
}
