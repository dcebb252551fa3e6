import {MINUTE_MS} from '../calendar';
import type {Item, ItemOf, WorkRecord} from '../wire/items';
import {readingOf, timeBetween, type ClockReading} from './clock';
import type {Activity} from './states';

const TAKE_BACK_MS = 10 * MINUTE_MS;

/** The newest activity or trip end that stands in an open journey. */
export interface LastTap {
  type: 'working' | Activity | 'trip_end';
  recordIds: string[];
  made: ClockReading;
}

/** Whether a tap made then can still be undone, or its note deleted. */
export function canTakeBack(made: ClockReading, now: ClockReading): boolean {
  return Math.abs(timeBetween(made, now)) <= TAKE_BACK_MS;
}

/** Whether `item` only ends the activity that was running, as part of the tap that made `next`. */
export function leadsInto(item: Item, next: Item | undefined): boolean {
  return (
    item.kind === 'event' &&
    item.payload.type === 'working' &&
    item.installId === next?.installId &&
    item.createdAt === next.createdAt
  );
}

export function tapEndingIn(
  record: WorkRecord,
  type: LastTap['type'],
  before: LastTap | null,
): LastTap {
  const made = readingOf(record);
  const switches = before?.type === 'working' && before.made.now === made.now;
  const earlier = switches ? before.recordIds.slice(-1) : [];
  return {type, made, recordIds: [...earlier, record.id]};
}

export function isUndo(record: Item): record is ItemOf<'event'> & {
  payload: {type: 'undo'};
} {
  return record.kind === 'event' && record.payload.type === 'undo';
}

/** The records that `record` takes back: none, unless it is a timely undo of the last tap. */
export function undoneBy(
  record: WorkRecord,
  lastTap: LastTap | null | undefined,
): string[] {
  return isUndo(record) &&
    lastTap?.recordIds.every(id => record.payload.undoes?.includes(id)) &&
    canTakeBack(lastTap.made, readingOf(record))
    ? lastTap.recordIds
    : [];
}
