import {z} from 'zod';
import {idField, instantField, omissible, textField} from './fields';
import {
  checklistPayload,
  eventPayload,
  messagePayload,
  tripEndPayload,
  visitPayload,
} from './payloads';
import {isShallow, openObject, storableJson} from './unknownFields';

/** The time since boot at `createdAt`, which setting the clock does not move. */
export const uptimeSchema = openObject({
  bootId: textField(64).min(1),
  ms: z.int().min(0),
  /** How far the clock has been set ahead since the phone saw it agree with the server, if it has in this boot. */
  aheadMs: omissible(z.int()),
});
export type Uptime = z.infer<typeof uptimeSchema>;

const header = {
  v: z.literal(1),
  id: idField,
  installId: idField,
  seq: z.int().min(0),
  createdAt: instantField,
  uptime: omissible(uptimeSchema),
  /** The journey's last record, if another install made it: their clocks may not agree. */
  follows: omissible(idField),
};

const ofAnyKind = z.discriminatedUnion('kind', [
  openObject({...header, kind: z.literal('event'), payload: eventPayload}),
  openObject({...header, kind: z.literal('trip_end'), payload: tripEndPayload}),
  openObject({
    ...header,
    kind: z.literal('checklist'),
    payload: checklistPayload,
  }),
  openObject({...header, kind: z.literal('visit'), payload: visitPayload}),
  openObject({...header, kind: z.literal('message'), payload: messagePayload}),
  openObject({...header, kind: z.literal('logout'), payload: openObject({})}),
]);

/** One thing that a user recorded, as the phone stores it and the server keeps it. */
export const itemSchema = ofAnyKind
  .refine(item => isShallow(item), {error: 'Nested too deeply', abort: true})
  .overwrite(item => storableJson(item, DELIVERY_FIELDS) as typeof item);

export type Item = z.infer<typeof itemSchema>;
export type ItemKind = Item['kind'];
export type ItemOf<Kind extends ItemKind> = Extract<Item, {kind: Kind}>;

/** The items that make up a journey. */
export type WorkRecord = ItemOf<'event' | 'trip_end' | 'checklist' | 'visit'>;

/** What each try adds to its item. `after` names an item that must be stored first. */
export const deliverySchema = z.object({
  sentAt: instantField,
  after: idField.nullish(),
  /** The server once acknowledged this item, and has lost it. */
  refill: z.boolean().nullish(),
});
const DELIVERY_FIELDS = Object.keys(deliverySchema.shape);
export type Envelope = Item & z.infer<typeof deliverySchema>;

export type Flag =
  | 'unverified_plate'
  | 'unknown_reference'
  | 'clock_skew'
  | 'clock_changed'
  | 'clock_moved_back'
  | 'out_of_sequence'
  | 'overlap'
  | 'odometer'
  | 'late_end'
  | 'long_day'
  | 'photo_lost'
  | 'hours_changed'
  | 'adjustment_outdated'
  | 'account_inactive';

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each form field at fault, by the field's dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** On every answer of our server, so that a Wi-Fi portal's or a proxy's can be told from it. */
export const SERVER_HEADER = 'x-dayhaul';

/** The `code` of a 401 that means the token is no good. */
export const SESSION_ENDED = 'session_ended';

/** The `code` of a 503 that means the item named in `after` is not there. */
export const PREDECESSOR_MISSING = 'predecessor_missing';

export interface StoredReply {
  id: string;
  status: 'stored';
  receivedAt: string;
  flags: Flag[];
  record: Item;
}

export interface RefusedReply extends ErrorBody {
  /** Null when the request carried no id. */
  id: string | null;
  status: 'refused';
  /** The server holds a copy for the supervisor. */
  kept: boolean;
}

export function isWorkRecord(item: Item): item is WorkRecord {
  return item.kind !== 'message' && item.kind !== 'logout';
}

export function photoIdsOf(item: Item): string[] {
  if (item.kind === 'checklist') {
    return item.payload.answers.flatMap(answer =>
      answer.kind === 'photo' && answer.value ? [answer.value] : [],
    );
  }
  return item.kind === 'message' && item.payload.photoId
    ? [item.payload.photoId]
    : [];
}

/** The only change that a stored item ever undergoes. */
export function withoutNote(event: ItemOf<'event'>): ItemOf<'event'> {
  return {...event, payload: {...event.payload, note: null, noteDeleted: true}};
}
