import {z} from 'zod';
import type {DateTotals, MarkedTotals} from '../workday/hours';
import {ACTIVITIES} from '../workday/states';
import {ENTRY_TYPES, type TimelineEntry} from '../workday/timeline';
import type {AdjustingMessage} from './chat';
import type {Names} from './company';
import {dateField, idField} from './fields';
import type {Flag, WorkRecord} from './items';
import {completenessSchema} from './phones';
import {openObject} from './unknownFields';

/** The journeys that the caller holds already, each by its `fingerprintOf`. The reply leaves them out. */
const heldField = z.string().transform(list => list.split(','));

export const timelineQuery = z.object({
  date: dateField.optional(),
  type: z.enum(ENTRY_TYPES).optional(),
  driverId: idField.optional(),
  held: heldField.optional(),
});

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

export interface SummaryReply {
  /** Every date of the period, in order. */
  days: DateTotals[];
  adjustments: AdjustingMessage[];
  /** With `held`, the records of the other journeys that bear on those dates. */
  records?: WorkRecord[];
}

/** The replayed state of a driver's newest journey. */
const driverStateSchema = openObject({
  driverId: z.string(),
  state: z.enum(['off', 'working', ...ACTIVITIES]),
  since: z.string().nullable(),
  plate: z.string().nullable(),
  /** When the server last received a record from the driver. */
  updatedAt: z.string().nullable(),
  needsReview: z.number(),
  /** Null when no phone can hold more. A board that release 1.0.0 stored lacks it. */
  completeness: completenessSchema.nullable().default({upTo: null, waiting: 0}),
});
export type DriverState = z.infer<typeof driverStateSchema>;

export const boardDriverSchema = driverStateSchema.extend({
  fullName: z.string(),
  active: z.boolean(),
  unread: z.number(),
  /** The start of the newest unread message. */
  lastUnread: z.object({position: z.number(), body: z.string()}).nullable(),
});
export type BoardDriver = z.infer<typeof boardDriverSchema>;

export interface BoardReply {
  drivers: BoardDriver[];
}
