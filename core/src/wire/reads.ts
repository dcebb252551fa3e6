import {z} from 'zod';
import type {DateTotals, MarkedTotals} from '../workday/hours';
import type {WorkState} from '../workday/states';
import {ENTRY_TYPES, type TimelineEntry} from '../workday/timeline';
import type {AdjustingMessage} from './chat';
import type {Names} from './company';
import {dateField, idField} from './fields';
import type {Flag, WorkRecord} from './items';
import type {Completeness} from './phones';

/** The journeys that the caller holds already, each by its `fingerprintOf`. The reply leaves them out. */
const heldField = z.string().transform(list => list.split(','));

export const timelineQuery = z.object({
  date: dateField.optional(),
  type: z.enum(ENTRY_TYPES).optional(),
  driverId: idField.optional(),
  held: heldField.optional(),
});
export type TimelineQuery = z.infer<typeof timelineQuery>;

export interface TimelineReply {
  date: string;
  entries: TimelineEntry[];
  totals: MarkedTotals;
  /** Every record of the journeys that count on this date, whatever the filter. */
  records: WorkRecord[];
  /** Records of other dates' journeys that bear on the totals: see `tallyDates`. */
  neighbours: WorkRecord[];
  /** The messages that adjust this date, in the order written. */
  adjustments: AdjustingMessage[];
  /** By id, for the records and adjustments that have any. */
  flags: Record<string, Flag[]>;
  /** When each record arrived, by id, if that was over 15 minutes after it was made. */
  arrivedLate: Record<string, string>;
  names: Names;
}

export const summaryQuery = z.object({
  range: z.enum(['week', 'month']),
  date: dateField.optional(),
  driverId: idField.optional(),
  held: heldField.optional(),
});
export type SummaryQuery = z.infer<typeof summaryQuery>;

export interface SummaryReply {
  /** Every date of the period, in order. */
  days: DateTotals[];
  adjustments: AdjustingMessage[];
  /** With `held`, the records of the other journeys that bear on those dates. */
  records?: WorkRecord[];
}

/** The replayed state of a driver's newest journey. */
export interface DriverState {
  driverId: string;
  state: WorkState;
  since: string | null;
  plate: string | null;
  /** When the server last received a record from the driver. */
  updatedAt: string | null;
  needsReview: number;
  /** Null when no phone can hold more. */
  completeness: Completeness | null;
}

export interface BoardDriver extends DriverState {
  fullName: string;
  active: boolean;
  unread: number;
  /** The start of the newest unread message. */
  lastUnread: {position: number; body: string} | null;
}

export interface BoardReply {
  drivers: BoardDriver[];
}
