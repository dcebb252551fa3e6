import {
  isWorkRecord,
  plateKey,
  type Item,
  type JourneyShare,
  type Progress,
  type Vehicle,
} from '@dayhaul/core';
import {sql, type RawBuilder} from 'kysely';
import {callerQuery, type Caller} from '../accounts/sessions';
import type {Database} from '../database/open';
import {digest} from '../digest';
import {journeysTouching, type Flags} from '../journal/records';
import {batched} from './batched';
import type {Delivery} from './delivery';
import {noteErasedQuery} from './notes';

export interface LedgerEntry extends Flags {
  item: Item;
  receivedAt: string;
}

export interface StoredJourney extends Omit<JourneyShare, 'journeyId'> {
  progress: Progress;
  vehicleId: string | null;
  overlapping: boolean;
  /** The journey's last record in the order made. */
  installId: string;
  seq: number;
}

/** All that judging one item needs. A fact that does not bear on the item is null. */
export interface Facts {
  caller: Caller;
  /** Of the caller's newest ledger row. */
  position: number | null;
  stored: LedgerEntry | null;
  predecessorStored: boolean;
  refusedBefore: boolean;
  journey: StoredJourney | null;
  /** Whether the site or template named is one that the company uses. */
  referenceInUse: boolean | null;
  /** The vehicles that a bind could mean. */
  vehicles: (Pick<Vehicle, 'id' | 'plate'> & {deleted: boolean})[] | null;
  /** The bound vehicle's reading when a trip began, if none has replaced it since. */
  odometer: number | null;
  overlapsAnother: boolean;
  followsOpenDay: boolean | null;
  noteErased: boolean | null;
  /** Null when the thread is not that of a driver in the caller's company. */
  nextInThread: number | null;
}

/** Gives null for a token that no session has. */
export type ReadFacts = (
  token: string,
  delivery: Delivery,
) => Promise<Facts | null>;

const QUESTIONS = sql`(
  "tokenHash" text, id uuid, after uuid, "journeyId" uuid, "siteId" uuid,
  "templateId" uuid, "threadId" uuid, at timestamptz, "vehicleId" uuid,
  "plateKey" text, "startsDay" boolean, "startsTrip" boolean, "hasNote" boolean
)`;

function inUse(table: string, column: string): RawBuilder<boolean> {
  const id = sql.ref(`ask.${column}`);
  return sql`when ${id} is not null then exists (select from ${sql.table(table)}
    where company_id = caller."companyId" and id = ${id} and deleted_at is null offset 0)`;
}

function vehiclesWhere(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`select id, plate, deleted_at is not null as deleted from vehicles
    where company_id = caller."companyId" and ${condition}`;
}

/** Where the stretch of time begins that an event adds to its journey. */
const ADDED_FROM = sql`least(journey.reached_at, ask.at)`;

// Each fact is an index look-up, so its cost does not grow with history. "offset 0"
// stops the planner from reading a whole table instead while that table is small.
const FACTS = sql`
  select to_json(caller) as caller, to_json(journey) as journey,
    (select max(position) from ledger where user_id = caller.id) as position,
    (select to_json(entry) from (
      select item, received_at as "receivedAt",
        arrival_flags as "arrivalFlags", replay_flags as "replayFlags"
      from ledger where user_id = caller.id and id = ask.id
    ) entry) as stored,
    exists (select from ledger
      where user_id = caller.id and id = ask.after offset 0) as "predecessorStored",
    exists (select from reviews
      where item_id = ask.id and user_id = caller.id offset 0) as "refusedBefore",
    case ${inUse('sites', 'siteId')} ${inUse('checklist_templates', 'templateId')}
      end as "referenceInUse",
    case when "startsDay" then (select json_agg(vehicle) from (
      ${vehiclesWhere(sql`id = ask."vehicleId"`)} union
      ${vehiclesWhere(sql`plate_key = ask."plateKey" and deleted_at is null`)}
    ) vehicle) end as vehicles,
    case when "startsDay" then (select state <> 'off' from journeys
      where driver_id = caller.id and started_at <= ask.at and id <> ask."journeyId"
      order by started_at desc limit 1) end as "followsOpenDay",
    case when "startsTrip" then (select start_odometer from vehicles
      where company_id = caller."companyId" and id = journey."vehicleId"
        and odometer_at <= ask.at) end as odometer,
    case when "hasNote"
      then ${noteErasedQuery(sql`caller.id`, sql`ask.id`)} end as "noteErased",
    exists (
      select from (${journeysTouching(sql`caller.id`, ADDED_FROM, sql`ask.at`)}) other
      where other.id <> ask."journeyId"
        and other.started_at < ask.at and other.reached_at > ${ADDED_FROM}
        and (other.state <> 'off' or other.reached_at > other.started_at)
    ) as "overlapsAnother",
    (select coalesce(last_position, 0) + 1
      from users left join threads on driver_id = id
      where id = ask."threadId" and ask."threadId" is not null
        and role = 'driver' and company_id = caller."companyId") as "nextInThread"
  from (${callerQuery(sql`ask."tokenHash"`)}) caller
  left join lateral (
    select progress, vehicle_id as "vehicleId", overlapping, reached_at,
      worked_min as "workedMin", overtime_min as "overtimeMin",
      last_install_id as "installId", last_seq as seq
    from journeys where id = ask."journeyId" and driver_id = caller.id offset 0
  ) journey on true`;

export function createFactReader(db: Database): ReadFacts {
  // Compiled once, since every item runs it. Its one parameter is the batch.
  const {sql: text} = sql`
    select (select to_json(facts) from (${FACTS}) facts) as facts
    from rows from (json_to_recordset($1) as ${QUESTIONS}) with ordinality ask
    order by ordinality`.compile(db.withoutPlugins());
  const answer = batched<object, Facts | null>(async questions => {
    const {rows} = await db.pool.query<{facts: Facts | null}>({
      name: 'read_facts',
      text,
      values: [JSON.stringify(questions)],
    });
    return rows.map(row => row.facts);
  });
  return (token, {id, after, item}) =>
    answer({
      tokenHash: digest(token),
      id,
      after,
      journeyId: item && isWorkRecord(item) ? item.payload.journeyId : null,
      ...(item && questionsAbout(item)),
    });
}

function questionsAbout({kind, payload}: Item): object {
  switch (kind) {
    case 'event':
      return {
        at: payload.at,
        vehicleId: payload.bind?.vehicleId,
        plateKey: payload.bind?.plate && plateKey(payload.bind.plate),
        startsDay: payload.type === 'start_day',
        startsTrip: payload.type === 'driving' && payload.trip !== undefined,
        hasNote: Boolean(payload.note),
      };
    case 'checklist':
      return {templateId: payload.templateId};
    case 'visit':
      return {siteId: payload.siteId};
    case 'message':
      return {threadId: payload.driverId};
    default:
      return {};
  }
}
