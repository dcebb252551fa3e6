import {canTakeBack, readingOf, withoutNote, type ItemOf} from '@dayhaul/core';
import type {Finding, Turn} from './arrival';
import {findInLedger} from './ledger';

/** A refused copy may not parse, so its note is found by its look. */
const NOTE_IN_JSON = /"note"\s*:\s*"([^"\\]|\\.)*"/g;

export function withoutNoteText(json: string): string {
  return json.replace(NOTE_IN_JSON, '"note":null');
}

/** Erases a deleted note from every copy that the server holds, and gives what is amiss with the deletion. */
export async function eraseNote(
  turn: Turn,
  event: ItemOf<'event'>,
): Promise<Finding[]> {
  const {type, eventId} = event.payload;
  if (type !== 'note_deleted' || !eventId) {
    return [];
  }
  const {tx, userId, companyId} = turn;
  turn.afterCommit(announce => announce.reviewsChanged(companyId, userId));
  const noted = await findInLedger(turn, eventId);
  if (noted?.item.kind !== 'event') {
    await eraseFromRefusal(turn, eventId);
    return [{flag: 'unknown_reference'}];
  }
  if (!canTakeBack(readingOf(noted.item), readingOf(event))) {
    return [{flag: 'out_of_sequence'}];
  }
  await tx
    .updateTable('ledger')
    .set({item: JSON.stringify(withoutNote(noted.item))})
    .where(eb => eb.and({userId, id: eventId}))
    .execute();
  return [];
}

async function eraseFromRefusal(
  {tx, userId}: Turn,
  itemId: string,
): Promise<void> {
  const copy = await tx
    .selectFrom('reviews')
    .select(['id', 'content'])
    .where(eb => eb.and({userId, itemId, outcome: 'refused'}))
    .executeTakeFirst();
  if (copy) {
    await tx
      .updateTable('reviews')
      .set({content: withoutNoteText(copy.content)})
      .where('id', '=', copy.id)
      .execute();
  }
}
