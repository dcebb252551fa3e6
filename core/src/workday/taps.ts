import type {Fence, Fix} from '../geofence';
import type {ItemKind, ItemOf} from '../wire/items';
import type {
  Adjustment,
  Bind,
  ChecklistAnswer,
  SkippedChecklist,
  VisitPayload,
} from '../wire/payloads';
import type {ClockReading} from './clock';
import type {Progress} from './progress';
import type {Journey} from './replay';
import type {Activity} from './states';

/**
 * Something a user asks to record. A form passes the `id` that it made when it
 * opened, so submitting it twice saves once.
 */
export type Tap = {id?: string} & (
  | {type: 'start_day'; bind: Bind}
  /** `startOdometer` is needed when driving opens a trip. */
  | {
      type: 'start_activity';
      activity: Activity;
      note?: string;
      startOdometer?: number;
    }
  | {type: 'end_activity'}
  | {
      type: 'end_trip';
      endOdometer: number;
      startOdometer?: number;
      note?: string;
      templateIds?: string[];
    }
  /** `withActivity` ends the running activity too, which otherwise has to end first. */
  | {type: 'end_day'; withActivity?: boolean; skipped?: SkippedChecklist[]}
  /** `endOdometer` is needed when a trip is open. */
  | {
      type: 'end_day_earlier';
      at: number;
      endOdometer?: number;
      skipped?: SkippedChecklist[];
    }
  /** Repeats the refused End day `recordId` as a late end, at the same time. */
  | {type: 'end_day_again'; recordId: string}
  | {type: 'change_vehicle'; bind: Bind; skipped?: SkippedChecklist[]}
  /** `recordId` is a record of the tap that is meant, so a double tap undoes one. */
  | {type: 'undo'; recordId: string}
  /** Made by the app, when a new setting of the clock moves the open day's times, in any of its vehicles. */
  | {type: 'clock_set'}
  | {type: 'delete_note'; eventId: string}
  | {
      type: 'checklist';
      journeyId: string;
      templateId: string;
      tripId?: string;
      answers: ChecklistAnswer[];
    }
  /** A tap by hand gives the `circles` of the day's sites. */
  | ({type: 'visit'; at?: number; circles?: Fence[]} & Pick<
      VisitPayload,
      'siteId' | 'step' | 'source'
    >)
  | {
      type: 'message';
      driverId: string;
      body: string;
      photoId?: string;
      adjustment?: Adjustment;
    }
  | {type: 'logout'}
);

export type TapOf<Type extends Tap['type']> = Extract<Tap, {type: Type}>;

/** An item before the outbox has given it an id and a place in the queue. */
export type PlannedItem = {
  [Kind in ItemKind]: Pick<ItemOf<Kind>, 'kind' | 'payload'>;
}[ItemKind];

export interface TapContext extends ClockReading {
  installId: string;
  /** The open one of `journeys`. */
  journey: Progress | null;
  journeys: readonly Journey[];
  lastFix: Fix | null;
  /** The event that a `delete_note` names. */
  notedEvent?: ItemOf<'event'>;
  newId(): string;
}

export type JourneyContext = TapContext & {journey: Progress};

export type Rule =
  | 'day_already_open'
  | 'no_open_day'
  | 'day_still_open'
  | 'activity_still_running'
  | 'trip_still_open'
  | 'no_open_trip'
  | 'odometer_needed'
  | 'odometer_below_start'
  | 'end_before_start'
  | 'end_in_future'
  | 'note_too_old'
  | 'too_late_to_undo';

/** The workday's rules do not allow this tap now. */
export class RuleBroken extends Error {
  readonly rule: Rule;

  constructor(rule: Rule) {
    super(`The tap breaks the rule ${rule}`);
    this.rule = rule;
  }
}
