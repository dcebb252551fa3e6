import {randomUUID as newId} from 'node:crypto';
import {
  advance,
  isWorkRecord,
  planTap,
  toInstant,
  type Item,
  type Position,
  type Progress,
  type Tap,
  type TapOf,
} from '@dayhaul/core';
import type {Client} from '../server';

/** A tap at some time and place. A checklist belongs to the day that is open then. */
export type PastTap = (
  Exclude<Tap, {type: 'checklist'}> | Omit<TapOf<'checklist'>, 'journeyId'>
) & {
  time: number;
  place?: Position;
};

/** Hands in what a phone of its own would have recorded for these taps. */
export async function postTaps(user: Client, taps: PastTap[]): Promise<Item[]> {
  const items = itemsOf(taps);
  for (const item of items) {
    await user.ok('POST', '/outbox', {...item, sentAt: toInstant(Date.now())});
  }
  return items;
}

export function itemsOf(taps: PastTap[]): Item[] {
  const installId = newId();
  const items: Item[] = [];
  let journey = null as Progress | null;

  for (const {time: now, place, ...tap} of taps) {
    const lastFix = place ? {...place, accuracyM: 10, at: now} : null;
    const drafts = planTap(
      tap.type === 'checklist' ? {...tap, journeyId: journey!.journeyId} : tap,
      {now, installId, journey, journeys: [], lastFix, newId},
    );
    for (const draft of drafts) {
      const item: Item = {
        v: 1,
        id: newId(),
        installId,
        seq: items.length,
        createdAt: toInstant(now),
        ...draft,
      };
      items.push(item);
      if (isWorkRecord(item)) {
        const {progress} = advance(journey, item);
        journey = progress.state === 'off' ? null : progress;
      }
    }
  }
  return items;
}
