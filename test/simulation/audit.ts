import {jpegOf} from '../fakes/wire';
import type {World} from './world';

export interface Counts {
  /** Records that reached the phone's disk. */
  records: number;
  missing: number;
  doubled: number;
  outOfOrder: number;
}

export function noCounts(): Counts {
  return {records: 0, missing: 0, doubled: 0, outOfOrder: 0};
}

/** Compares what the server holds in the end with what the phone made. */
export async function audit({backend, referee}: World): Promise<Counts> {
  const {facts} = referee;
  const counts = {...noCounts(), records: facts.made.size};

  for (const userId of backend.userIds) {
    const committed = await backend.recordsOf(userId);
    const held = new Set(committed);
    counts.doubled += committed.length - held.size;

    let newest = -1;
    for (const id of held) {
      const made = facts.made.get(id);
      const known = made?.userId === userId;
      referee.demand(known, 'saved means on disk', 'was never saved', id);
      // A refused record gives up its place, so that the others can go.
      if (known && !facts.refused.has(id)) {
        counts.outOfOrder += Number(made.place < newest);
      }
      newest = Math.max(newest, made?.place ?? -1);
    }

    for (const {id, photoIds} of facts.madeBy(userId)) {
      let whole = held.has(id);
      for (const photoId of photoIds) {
        whole &&= !!(await backend.readPhoto(photoId))?.equals(jpegOf(photoId));
      }
      counts.missing += Number(!whole && !facts.isWithSupervisor(id));
    }
  }

  const {missing, doubled, outOfOrder} = counts;
  referee.demand(!missing, 'exactly once', `${missing} missing`);
  referee.demand(!doubled, 'exactly once', `${doubled} doubled`);
  referee.demand(!outOfOrder, 'in order', `${outOfOrder} committed too late`);
  return counts;
}
