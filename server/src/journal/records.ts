import {
  DAY_MS,
  findOpenJourney,
  shiftDate,
  startOfDate,
  toInstant,
  type Flag,
  type HoursContext,
  type Item,
  type WorkRecord,
} from '@dayhaul/core';
import type {SelectQueryBuilder} from 'kysely';
import type {Queries} from '../database/open';
import type {Tables} from '../database/tables';

export const ENTRY = [
  'item',
  'receivedAt',
  'arrivalFlags',
  'replayFlags',
  'vehicleId',
] as const;

/** What was found when an item arrived stands. What the replay finds can change with later records. */
export interface Flags {
  arrivalFlags: Flag[];
  replayFlags: Flag[];
}

export interface LedgerEntry<Stored extends Item = Item> extends Flags {
  item: Stored;
  receivedAt: string;
  /** The vehicle that a `start_day` meant when it arrived. */
  vehicleId: string | null;
}

export type StoredRecord = LedgerEntry<WorkRecord>;

export function allFlags({arrivalFlags, replayFlags}: Flags): Flag[] {
  return [...new Set([...arrivalFlags, ...replayFlags])];
}

export async function readHoursContext(
  db: Queries,
  companyId: string,
  now: number,
): Promise<HoursContext> {
  const company = await db
    .selectFrom('companies')
    .innerJoin('workRules', 'companyId', 'id')
    .select(['timezone', 'standardChanges'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return {...company, now};
}

type JourneyQuery = SelectQueryBuilder<Tables, 'journeys', {id: string}>;

function journeysOf(db: Queries, driverId: string): JourneyQuery {
  return db
    .selectFrom('journeys')
    .select('id')
    .where('driverId', '=', driverId);
}

/**
 * A driver's journeys whose recorded time touches a period. The rare ones of
 * over 24 hours have an index of their own, so the rest of history is never read.
 */
export function journeysTouching(
  db: Queries,
  driverId: string,
  from: number,
  to: number,
): JourneyQuery {
  const reaching = journeysOf(db, driverId).where(
    'reachedAt',
    '>=',
    toInstant(from),
  );
  const firstLongOne = reaching
    .where(eb => eb.ref('spansDays'))
    .clearSelect()
    .select(({fn}) => fn.min('startedAt').as('startedAt'));
  return reaching
    .where('startedAt', '<=', toInstant(to))
    .where('startedAt', '>=', ({fn, val}) =>
      fn<string>('least', [val(toInstant(from - DAY_MS)), firstLongOne]),
    );
}

export function readJourney(
  db: Queries,
  driverId: string,
  journeyId: string,
): Promise<StoredRecord[]> {
  return readRecords(db, driverId, [{id: journeyId}]);
}

export async function readOpenJourney(
  db: Queries,
  driverId: string,
): Promise<WorkRecord[]> {
  const unended = await journeysOf(db, driverId)
    .select('progress')
    .where('endedAt', 'is', null)
    .execute();
  const open = findOpenJourney(unended.map(({progress}) => progress));
  const records = open ? await readJourney(db, driverId, open.journeyId) : [];
  return records.map(record => record.item);
}

/** The records of the journeys that start on some dates, and of the neighbours that `tallyDates` asks for. */
export async function readDates(
  db: Queries,
  driverId: string,
  timezone: string,
  firstDate: string,
  lastDate: string,
): Promise<StoredRecord[]> {
  const from = startOfDate(timezone, firstDate);
  const to = startOfDate(timezone, shiftDate(lastDate, 1));
  const own = await journeysOf(db, driverId)
    .select(['reachedAt', 'endedAt'])
    .where('startedAt', '>=', toInstant(from))
    .where('startedAt', '<', toInstant(to))
    .execute();
  const end = Math.max(to, ...own.map(({reachedAt}) => Date.parse(reachedAt)));
  const touching = await journeysTouching(db, driverId, from, end).execute();
  const next = own.some(({endedAt}) => endedAt === null)
    ? await journeysOf(db, driverId)
        .where('startedAt', '>', toInstant(end))
        .orderBy('startedAt')
        .limit(1)
        .execute()
    : [];
  return readRecords(db, driverId, [...touching, ...next]);
}

async function readRecords(
  db: Queries,
  driverId: string,
  journeys: {id: string}[],
): Promise<StoredRecord[]> {
  if (journeys.length === 0) {
    return [];
  }
  const ids = journeys.map(({id}) => id);
  return db
    .selectFrom('ledger')
    .select(ENTRY)
    .where(eb => eb('journeyId', '=', eb.fn.any(eb.val(ids))))
    .where('userId', '=', driverId)
    .orderBy('seq')
    .$narrowType<{item: WorkRecord}>()
    .execute();
}
