import {isDeepStrictEqual} from 'node:util';
import {groupBy, withoutNote, type Item} from '@dayhaul/core';
import {largeJpegOf} from '../fakes/wire';
import type {Holdings} from './backend';
import {textOf} from './driver';
import type {Made} from './facts';
import type {World} from './world';

export interface Counts {
  /** Records that reached the phone's disk. */
  records: number;
  missing: number;
  /** Forms that the server holds twice, under one id or two. */
  doubled: number;
  outOfOrder: number;
  /** Records and photos on the phone that the server lacks, a minute after it connects. */
  notRefilled: number;
  /** Dates of one driver on which the phone was compared with the server. */
  datesCompared: number;
  /** Those of them that were also compared with the driver's own count. */
  datesTimed: number;
  datesDiffering: number;
}

export function noCounts(): Counts {
  return {
    records: 0,
    missing: 0,
    doubled: 0,
    outOfOrder: 0,
    notRefilled: 0,
    datesCompared: 0,
    datesTimed: 0,
    datesDiffering: 0,
  };
}

const GIVES_BACK = 'what one end loses, the other gives back';

/** Holds the server to every record and photo on the phone that is not waiting for its driver. */
export async function auditRefill(world: World): Promise<void> {
  const {backend, counts, facts, phone, referee} = world;
  const {userId, outbox} = phone.session!;
  const held = await backend.holdingsOf(userId);
  for (const made of facts.madeBy(userId)) {
    const {id, recordKey, photoIds} = made;
    const row = phone.storage.rows.get(recordKey);
    if (!row || outbox.entry(id)?.state === 'failed') {
      continue;
    }
    const stored = held.items.find(item => item.id === id);
    const lacking = [
      ...(stored || held.refusedIds.includes(id) ? [] : [id]),
      ...(stored && !isOfLostInstall(world, made) ? photoIds : []).filter(
        it => phone.photoFiles.has(it) && !isPhotoAccountedFor(world, held, it),
      ),
    ];
    counts.notRefilled += lacking.length;
    referee.demand(!lacking.length, GIVES_BACK, 'is not refilled', lacking[0]);
    referee.demand(
      !stored || isSameRecord(stored, JSON.parse(row)),
      GIVES_BACK,
      'is not the same on both ends',
      id,
    );
  }
}

/** Compares what the server holds in the end with what the phone made. */
export async function audit(world: World): Promise<void> {
  const {backend, counts, facts, numbers, referee} = world;
  counts.records = facts.made.size;

  for (const userId of backend.userIds) {
    const held = await backend.holdingsOf(userId);
    // Work that is started again after a rollback is a new stint, though its form is the same.
    const forms = held.items
      .filter(({id, kind}) => kind !== 'event' || !facts.outOfLine.has(id))
      .map(item => textOf(item) ?? item.id);
    counts.doubled += forms.length - new Set(forms).size;

    for (const {id} of held.items) {
      const known = facts.made.get(id)?.userId === userId;
      referee.demand(known, 'saved means on disk', 'was never saved', id);
    }
    const numbered = held.items.filter(item => !numbers.isExcused(item));
    groupBy(numbered, item => item.installId).forEach(items =>
      auditOrder(world, items),
    );

    for (const made of facts.madeBy(userId)) {
      if (!isWhole(world, held, made)) {
        counts.missing++;
        referee.demand(false, 'exactly once', 'is missing', made.id);
      }
    }
  }
  referee.demand(!counts.doubled, 'exactly once', `${counts.doubled} doubled`);
}

function auditOrder({counts, facts, referee}: World, items: Item[]): void {
  // A refused record gives up its place so that the others can go, and so does one that was gone.
  const placeless = [facts.refused, facts.beyondRecovery, facts.outOfLine];
  let newest = -1;
  for (const {id} of items) {
    const place = facts.made.get(id)?.place ?? newest;
    if (place < newest && !placeless.some(ids => ids.has(id))) {
      counts.outOfOrder++;
      referee.demand(false, 'in order', 'was committed too late', id);
    }
    newest = Math.max(newest, place);
  }
}

/** A rollback that takes the install's id leaves, to the server, a lost phone that may hold more. */
function isOfLostInstall({phone}: World, {userId, item}: Made): boolean {
  return !phone.storage.rows
    .get(`u/${userId}/counter`)
    ?.includes(item.installId);
}

function isWhole(world: World, held: Holdings, made: Made): boolean {
  const {id, photoIds} = made;
  const {beyondRecovery, handedOver} = world.facts;
  if (!held.items.some(item => item.id === id)) {
    return (
      beyondRecovery.has(id) ||
      (handedOver.has(id) && held.refusedIds.includes(id))
    );
  }
  return (
    isOfLostInstall(world, made) ||
    photoIds.every(it => isPhotoAccountedFor(world, held, it))
  );
}

/** The server has it intact, or has been told truthfully that it will not come. */
function isPhotoAccountedFor(
  {facts}: World,
  {photos, lostPhotoIds}: Holdings,
  id: string,
): boolean {
  const {lostPhotos, refused, beyondRecovery} = facts;
  return (
    photos.get(id)?.equals(largeJpegOf(id)) ??
    (lostPhotoIds.includes(id) &&
      [lostPhotos, refused, beyondRecovery].some(ids => ids.has(id)))
  );
}

/** One end may have erased a note by a record that both have lost since. */
function isSameRecord(...copies: [Item, Item]): boolean {
  const [a, b] = copies.map(item =>
    JSON.parse(
      JSON.stringify(item.kind === 'event' ? withoutNote(item) : item),
    ),
  );
  return isDeepStrictEqual(a, b);
}
