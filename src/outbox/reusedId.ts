import {isWorkRecord, itemSchema, type Item} from '@dayhaul/core';
import {v5 as idFrom} from 'uuid';
import type {JournalItem} from '../storage/keys';
import type {Namespace} from './namespace';
import {entryFor} from './queue';

/** Storage that went back in time can bring back a sent form's draft, and with it the id of a record that it has lost. */
export interface ReusedId {
  verdict: 'id_reused';
  ours: JournalItem;
  original: Item;
}

/** `stored` is the record that came with the acknowledgement. */
export function findReusedId(
  ours: JournalItem,
  stored: unknown,
): ReusedId | null {
  const original =
    Object(stored).seq !== ours.seq && itemSchema.safeParse(stored).data;
  return original ? {verdict: 'id_reused', ours, original} : null;
}

/** The original stands, and the next check takes it. What ours says beyond it goes under a new id. */
export function giveUpId(
  {disk, journal, journeys, queue}: Namespace,
  {ours, original}: ReusedId,
): Promise<void> {
  // Not a random id, since a kill halfway has this done again.
  const renamed = {...ours, id: idFrom(String(ours.seq), ours.id)};
  const kept = saysTheSame(ours, original) ? [] : [renamed];
  const entries = kept.map(entryFor);
  return disk.inTurn(async () => {
    if (kept.length > 0) {
      await journal.write(kept, queue.rowsOf(entries));
    }
    await journal.withdraw(ours.id);
    queue.release(ours.id);
    queue.insert(entries);
    journeys.replace(ours.id, kept.filter(isWorkRecord));
  });
}

/** An event says what the driver did from its time on, so a later one is always news. */
function saysTheSame(ours: Item, original: Item): boolean {
  const [a, b] = [ours, original].map(({payload}) =>
    JSON.stringify({...payload, at: null}),
  );
  return ours.kind !== 'event' && a === b;
}
