import {
  canDeleteNote,
  withoutNote,
  type Flag,
  type WorkRecord,
} from '@dayhaul/core';
import {sql, type RawBuilder} from 'kysely';
import type {Operand} from '../journal/records';
import type {Arrival, Write} from './plan';

/** A refused copy is text that may not parse, so its note is found by its look. */
const NOTE_IN_TEXT = String.raw`"note"\s*:\s*"([^"\\]|\\.)*"`;

interface NoteDeletion {
  flag?: Flag;
  /** The event as the ledger is to hold it from now on. */
  erased?: WorkRecord;
  writes: Write[];
}

/** Whether a deletion came ahead of its event, as it does when the event was refused at first. */
export function noteErasedQuery(
  driverId: Operand,
  eventId: string | null,
): RawBuilder<boolean> {
  return sql`exists (select from journey_events
    where erases_note_of = ${eventId} and driver_id = ${driverId})`;
}

export function textWithoutNote(text: Operand): RawBuilder<string> {
  return sql`regexp_replace(${text}, ${NOTE_IN_TEXT}, '"note":null', 'g')`;
}

/** Erases a note from every copy that the server holds. Does nothing for any other record. */
export async function planNoteDeletion(
  {services, caller}: Arrival,
  {kind, payload}: WorkRecord,
): Promise<NoteDeletion> {
  if (kind !== 'event' || payload.type !== 'note_deleted' || !payload.eventId) {
    return {writes: []};
  }
  const {eventId} = payload;
  const noted = await services.db
    .selectFrom('ledger')
    .select('item')
    .where(eb => eb.and({userId: caller.id, id: eventId}))
    .executeTakeFirst();
  if (noted?.item.kind !== 'event') {
    return {
      flag: 'unknown_reference',
      writes: [
        sql`update reviews set content = ${textWithoutNote(sql`content`)}
          where item_id = ${eventId} and user_id = ${caller.id} and outcome = 'refused'`,
      ],
    };
  }
  if (!canDeleteNote(noted.item.payload.at, Date.parse(payload.at))) {
    return {flag: 'out_of_sequence', writes: []};
  }
  return {
    erased: withoutNote(noted.item),
    writes: [
      sql`update journey_events set note = null
        where driver_id = ${caller.id} and id = ${eventId}`,
    ],
  };
}
