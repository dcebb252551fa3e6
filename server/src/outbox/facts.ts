import {
  isWorkRecord,
  plateKey,
  type Item,
  type ItemOf,
  type Progress,
  type Vehicle,
} from '@dayhaul/core';
import {sql, type RawBuilder} from 'kysely';
import {callerQuery, type Caller} from '../accounts/sessions';
import type {Database} from '../database/open';
import {sessionEnded} from '../http/errors';
import {journeysTouching, type Flags} from '../journal/records';
import type {Delivery} from './delivery';
import {noteErasedQuery} from './notes';

export interface LedgerEntry extends Flags {
  item: Item;
  receivedAt: string;
}

export interface StoredJourney {
  progress: Progress;
  vehicleId: string | null;
  overlapping: boolean;
  /** The journey's last record in the order made. */
  installId: string;
  seq: number;
}

/** All that judging one item needs. The optional facts are read only for the items that they bear on. */
export interface Facts {
  caller: Caller;
  /** Of the caller's newest ledger row. */
  position: number | null;
  stored: LedgerEntry | null;
  predecessorStored: boolean;
  refusedBefore: boolean;
  journey?: StoredJourney | null;
  /** Whether the site or template named is one that the company uses. */
  referenceInUse?: boolean;
  /** The vehicles that a bind could mean. */
  vehicles?: (Pick<Vehicle, 'id' | 'plate'> & {deleted: boolean})[] | null;
  /** The bound vehicle's reading when a trip began, if none has replaced it since. */
  odometer?: number | null;
  overlapsAnother?: boolean;
  followsOpenDay?: boolean | null;
  noteErased?: boolean;
  /** Null when the thread is not that of a driver in the caller's company. */
  nextInThread?: number | null;
}

type Column = RawBuilder<unknown>;

/** One round trip of index look-ups, so its cost does not grow with history. */
export async function readFacts(
  db: Database,
  token: string,
  {id, item, after}: Delivery,
): Promise<Facts> {
  const journeyId = item && isWorkRecord(item) ? item.payload.journeyId : null;
  const [row] = await db.prepared(sql<{facts: Facts} | undefined>`
    select to_json(facts) as facts from (
      select to_json(caller) as caller,
        (select max(position) from ledger where user_id = caller.id) as position,
        (select to_json(entry) from (
          select item, received_at as "receivedAt",
            arrival_flags as "arrivalFlags", replay_flags as "replayFlags"
          from ledger where user_id = caller.id and id = ${id}
        ) entry) as stored,
        exists (select from ledger
          where user_id = caller.id and id = ${after}) as "predecessorStored",
        exists (select from reviews
          where item_id = ${id} and user_id = caller.id) as "refusedBefore",
        ${sql.join([sql`to_json(journey) as journey`, ...(item ? columnsFor(item) : [])])}
      from (${callerQuery(token)}) caller
      left join lateral (
        select progress, vehicle_id as "vehicleId", overlapping,
          last_install_id as "installId", last_seq as seq, reached_at
        from journeys where id = ${journeyId} and driver_id = caller.id limit 1
      ) journey on true
    ) facts`);
  if (!row) {
    throw sessionEnded();
  }
  return row.facts;
}

function columnsFor(item: Item): Column[] {
  switch (item.kind) {
    case 'event':
      return eventColumns(item);
    case 'checklist':
      return [inUse('checklist_templates', item.payload.templateId)];
    case 'visit':
      return [inUse('sites', item.payload.siteId)];
    case 'message':
      return [
        sql`(select coalesce(last_position, 0) + 1
          from users left join threads on driver_id = id
          where id = ${item.payload.driverId} and role = 'driver'
            and company_id = caller."companyId") as "nextInThread"`,
      ];
    default:
      return [];
  }
}

function inUse(table: 'checklist_templates' | 'sites', id: string): Column {
  return sql`exists (select from ${sql.table(table)}
    where company_id = caller."companyId" and id = ${id} and deleted_at is null
  ) as "referenceInUse"`;
}

function eventColumns({id, payload}: ItemOf<'event'>): Column[] {
  const {journeyId, at, bind, trip, note} = payload;
  // The stretch of time that this event adds to its journey.
  const from = sql`least(journey.reached_at, ${at})`;
  const columns = [
    sql`exists (select from (${journeysTouching(sql`caller.id`, from, at)}) other
      where other.id <> ${journeyId}
        and other.started_at < ${at} and other.reached_at > ${from}
        and (other.state <> 'off' or other.reached_at > other.started_at)
    ) as "overlapsAnother"`,
  ];
  if (bind) {
    const meant = bind.vehicleId
      ? sql`id = ${bind.vehicleId}`
      : sql`plate_key = ${plateKey(bind.plate ?? '')} and deleted_at is null`;
    columns.push(
      sql`(select json_agg(vehicle) from (
        select id, plate, deleted_at is not null as deleted from vehicles
        where company_id = caller."companyId" and ${meant}
      ) vehicle) as vehicles`,
      sql`(select state <> 'off' from journeys
        where driver_id = caller.id and started_at <= ${at} and id <> ${journeyId}
        order by started_at desc limit 1) as "followsOpenDay"`,
    );
  }
  if (trip) {
    columns.push(sql`(select start_odometer from vehicles
      where company_id = caller."companyId" and id = journey."vehicleId"
        and odometer_at <= ${at}) as odometer`);
  }
  if (note) {
    columns.push(sql`(${noteErasedQuery(sql`caller.id`, id)}) as "noteErased"`);
  }
  return columns;
}
