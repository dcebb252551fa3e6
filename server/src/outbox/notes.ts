import {
  canDeleteNote,
  withoutNote,
  type Flag,
  type WorkRecord,
} from '@dayhaul/core';
import {sql, type RawBuilder} from 'kysely';
import type {Operand} from '../database/open';
import type {Arrival} from './plan';
import {write, type Write} from './writes';

interface NoteDeletion {
  flag?: Flag;
  /** The event as the ledger is to hold it from now on. */
  erased?: WorkRecord;
  writes: Write[];
}

/** Whether a deletion came ahead of its event, as it does when the event was refused at first. */
export function noteErasedQuery(
  driverId: Operand,
  eventId: Operand,
): RawBuilder<boolean> {
  return sql`exists (select from journey_events
    where erases_note_of = ${eventId} and driver_id = ${driverId} offset 0)`;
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
        write('erasedNoteInRefusal', {user_id: caller.id, item_id: eventId}),
      ],
    };
  }
  if (!canDeleteNote(noted.item.payload.at, Date.parse(payload.at))) {
    return {flag: 'out_of_sequence', writes: []};
  }
  return {
    erased: withoutNote(noted.item),
    writes: [write('erasedNote', {driver_id: caller.id, id: eventId})],
  };
}
