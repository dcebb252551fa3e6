import {
  shiftDate,
  startOfDate,
  toInstant,
  type Flag,
  type HoursContext,
  type WorkRecord,
} from '@dayhaul/core';
import {sql, type RawBuilder} from 'kysely';
import type {Database, Operand} from '../database/open';
import type {Services} from '../services';

/** What was found when an item arrived stands. What the replay finds can change with later records. */
export interface Flags {
  arrivalFlags: Flag[];
  replayFlags: Flag[];
}

export interface StoredRecord extends Flags {
  item: WorkRecord;
}

export function allFlags({arrivalFlags, replayFlags}: Flags): Flag[] {
  return [...new Set([...arrivalFlags, ...replayFlags])];
}

export async function readHoursContext(
  {db, now}: Services,
  companyId: string,
): Promise<HoursContext> {
  const [company] = await db.prepared(sql<Omit<HoursContext, 'now'>>`
    select timezone, standard_changes as "standardChanges"
    from companies join work_rules on company_id = id where id = ${companyId}`);
  return {...company, now: now()};
}

/**
 * A driver's journeys whose recorded time touches a period. The rare ones of
 * over 24 hours have an index of their own, so the rest of history is never read.
 */
export function journeysTouching(
  driverId: Operand,
  from: Operand,
  to: Operand,
): RawBuilder<unknown> {
  return sql`
    select near.* from (select ${driverId}::uuid, ${from}::timestamptz, ${to}::timestamptz)
      as period (driver_id, first, last),
    lateral (
      select id, started_at, reached_at, state from journeys
      where driver_id = period.driver_id
        and started_at between period.first - interval '24 hours' and period.last
      union all
      select id, started_at, reached_at, state from journeys
      where driver_id = period.driver_id
        and spans_days and started_at < period.first - interval '24 hours'
    ) near
    where near.reached_at >= period.first`;
}

export function readJourney(
  db: Database,
  driverId: string,
  journeyId: string,
): Promise<StoredRecord[]> {
  return readRecords(db, driverId, sql`select ${journeyId}::uuid as id`);
}

export async function readOpenJourney(
  db: Database,
  driverId: string,
): Promise<WorkRecord[]> {
  const records = await readRecords(
    db,
    driverId,
    sql`select id from journeys
      where driver_id = ${driverId} and ended_at is null and state <> 'off'
      order by started_at desc, id desc limit 1`,
  );
  return records.map(record => record.item);
}

/** The records of the journeys that start on some dates, and of the neighbours that `tallyDates` asks for. */
export function readDates(
  db: Database,
  driverId: string,
  timezone: string,
  firstDate: string,
  lastDate: string,
): Promise<StoredRecord[]> {
  const from = toInstant(startOfDate(timezone, firstDate));
  const to = toInstant(startOfDate(timezone, shiftDate(lastDate, 1)));
  const end = sql`(select greatest(max(reached_at), ${to}) from own)`;
  return readRecords(
    db,
    driverId,
    sql`
      with own as (
        select reached_at, ended_at from journeys
        where driver_id = ${driverId} and started_at >= ${from} and started_at < ${to}
      )
      select id from (${journeysTouching(driverId, from, end)}) touching
      union all
      (select id from journeys
        where driver_id = ${driverId} and started_at > ${end}
          and exists (select from own where ended_at is null)
        order by started_at limit 1)`,
  );
}

// The inner order keeps this a look-up for each journey, whatever the planner's statistics say.
function readRecords(
  db: Database,
  driverId: string,
  journeyIds: RawBuilder<unknown>,
): Promise<StoredRecord[]> {
  return db.prepared(sql<StoredRecord>`
    select record.* from (${journeyIds}) journey,
    lateral (
      select item, arrival_flags as "arrivalFlags", replay_flags as "replayFlags"
      from ledger where journey_id = journey.id and user_id = ${driverId}
      order by seq
    ) record`);
}
