import {
  IDS_PER_CALL,
  itemSchema,
  WANTED_PER_CALL,
  type CheckIdsRequest,
  type CheckReply,
} from '@dayhaul/core';
import {ignoreStorageFailure} from '../storage/disk';
import type {Setback} from './answers';
import type {HeldGroup} from './holdings';
import type {LaneParts} from './lane';

type MendingParts = LaneParts & {onPutBack(): void};

interface Mending {
  /** False when something was left over that the next check must look at again. */
  whole: boolean;
}

/**
 * Compares the groups that differ by their ids. What the server lacks goes back
 * into the outbox, and what this phone lacks of them or of recent days it takes.
 */
export async function mendDifference(
  parts: MendingParts,
  groups: HeldGroup[],
  found: CheckReply,
): Promise<Setback | Mending> {
  const {client, queue, log, take} = parts;
  const missing: string[] = [];
  // The server's refusals are all in one group of their own.
  let whole = groups
    .filter(({ids, refused}) => ids.length > refused.length)
    .every(({name}) => !found.difference || name in found.difference.groups);
  for (const question of questionsFor(parts, groups, found)) {
    const reply = await client.checkIds(question);
    if ('verdict' in reply) {
      return reply;
    }
    missing.push(...reply.missing);
    const records = reply.records
      .flatMap(record => itemSchema.safeParse(record).data ?? [])
      .filter(item => item.kind !== 'logout');
    log.info('check narrowed', {
      serverLacks: reply.missing.length,
      phoneLacks: records.length,
    });
    // A failed record that the server has accepted after all is no surplus.
    whole &&= !records.some(({id}) => queue.isRefused(id));
    // A full disk must not keep the phone from giving back what it has.
    await take(records).catch(error => {
      ignoreStorageFailure(error);
      whole = false;
    });
  }
  // All at once, so that they go in the order made.
  await queue.putBack(missing, 'pending');
  parts.onPutBack();
  return (await mendPhotos(parts, found.lackingPhotos, whole)) ?? {whole};
}

/** Sends again the photos that the server lacks. Those of a record that is gone are gone too. */
async function mendPhotos(
  {client, journal, queue, onPutBack}: MendingParts,
  lacking: CheckReply['lackingPhotos'],
  tookAll: boolean,
): Promise<Setback | undefined> {
  const unsent = lacking.filter(({recordId}) => !queue.get(recordId));
  await queue.putBack(
    unsent.map(({recordId}) => recordId),
    'photos',
  );
  onPutBack();
  for (const {photoId, recordId} of unsent) {
    if (tookAll && !journal.has(recordId)) {
      const answer = await client.reportLostPhoto(photoId, recordId);
      if (answer.verdict !== 'acknowledged') {
        return answer;
      }
    }
  }
  return undefined;
}

function* questionsFor(
  {journal}: LaneParts,
  groups: HeldGroup[],
  {difference, lackingPhotos}: CheckReply,
): Generator<CheckIdsRequest> {
  const heldNames = new Set(groups.map(({name}) => name));
  const unknown = [
    ...(difference?.recent ?? []).filter(id => !heldNames.has(id)),
    // A photo's file can outlast its record's row.
    ...lackingPhotos
      .filter(({recordId}) => !journal.has(recordId))
      .map(({recordId, journeyId}) => journeyId ?? recordId),
  ];
  const subjects: CheckIdsRequest[] = [
    ...groups
      .filter(
        ({name, digest}) => difference && difference.groups[name] !== digest,
      )
      .map(({name, isJourney, ids, refused}) => ({
        held: ids,
        refused,
        wanted: isJourney ? [name] : [],
      })),
    ...unknown.map(id => ({held: [], refused: [], wanted: [id]})),
  ];
  while (subjects.length > 0) {
    const batch = subjects.splice(0, WANTED_PER_CALL);
    const held = batch.flatMap(subject => subject.held);
    const refused = new Set(batch.flatMap(subject => subject.refused));
    const wanted = batch.flatMap(subject => subject.wanted);
    do {
      const ids = held.splice(0, IDS_PER_CALL);
      yield {
        held: ids,
        refused: ids.filter(id => refused.has(id)),
        wanted: wanted.splice(0),
      };
    } while (held.length > 0);
  }
}
