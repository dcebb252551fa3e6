import {
  DAY_MS,
  isWorkRecord,
  itemSchema,
  LIMITS,
  photoIdsOf,
  type ItemOf,
  type WorkRecord,
} from '@dayhaul/core';
import type {Photos} from '../device';
import type {JournalItem} from '../storage/keys';
import {idsOf, type Group, type Journal} from './journal';
import type {Namespace} from './namespace';

/** Covers today in any timezone, and a night shift that runs into it. */
const RECENT_MS = 2 * DAY_MS;
/** One day more than the picker reaches, so that its first date is whole. */
export const KEPT_MS = (LIMITS.historyDays + 1) * DAY_MS;
const SENT_MESSAGES_READ = 50;

/** Brings in the journeys that Home needs: the recent, the open, and the last for its odometer. */
export async function loadRecentJourneys(
  {journal, recentJourneys}: Namespace,
  now: number,
): Promise<void> {
  const journeys = journeysIn(journal).sort((a, b) => b.lastAt - a.lastAt);
  const missing = journeys.filter(
    (group, index) =>
      (index === 0 || !group.ended || group.lastAt >= now - RECENT_MS) &&
      !recentJourneys.holds(group.id),
  );
  if (missing.length > 0) {
    recentJourneys.merge(await readWork(journal, missing));
  }
}

/** Every record of the journeys that have any between the two times. */
export function readJourneysBetween(
  journal: Journal,
  from: number,
  to: number,
): Promise<WorkRecord[]> {
  return readWork(
    journal,
    journeysIn(journal).filter(
      group => group.firstAt < to && group.lastAt >= from,
    ),
  );
}

/** This user's messages in a thread, in the order made: all that wait, and the newest sent. */
export async function readOwnMessages(
  {journal, queue}: Namespace,
  driverId: string,
): Promise<ItemOf<'message'>[]> {
  const thread = journal
    .groups()
    .find(group => group.isThread && group.id === driverId);
  const wanted = [...(thread?.addresses ?? [])]
    .sort((a, b) => b.at - a.at)
    .filter(({id}, index) => index < SENT_MESSAGES_READ || queue.get(id));
  const items = await journal.read(wanted.map(({id}) => id));
  return items
    .filter(item => item.kind === 'message')
    .sort((a, b) => a.seq - b.seq);
}

/**
 * Stores whole journeys from the server, merged by id. The phone's own copy
 * stands, unless the note was deleted elsewhere.
 */
export async function adoptRecords(
  namespace: Namespace,
  fromServer: readonly JournalItem[],
  now: number,
): Promise<void> {
  const {journal, recentJourneys} = namespace;
  const blanked = fromServer.filter(
    record => record.kind === 'event' && record.payload.noteDeleted,
  );
  const held = await journal.read(blanked.map(({id}) => id));
  const outdated = new Set(
    held
      .filter(item => item.kind === 'event' && item.payload.note)
      .map(({id}) => id),
  );
  const news = fromServer
    .filter(({id}) => !journal.has(id) || outdated.has(id))
    .flatMap(record => itemSchema.safeParse(record).data ?? [])
    .filter(item => item.kind !== 'logout');
  if (news.length > 0) {
    await journal.write(news);
    recentJourneys.merge(
      news
        .filter(isWorkRecord)
        .filter(record => recentJourneys.holds(record.payload.journeyId)),
    );
  }
  await loadRecentJourneys(namespace, now);
}

/**
 * Removes acknowledged history older than `cutoff`, with its photos. A journey
 * goes whole or not at all, since a part of one would replay wrongly.
 */
export async function removeHistory(
  {journal, queue}: Namespace,
  photos: Pick<Photos, 'remove'>,
  cutoff: number,
): Promise<void> {
  const ids = journal.groups().flatMap(group => {
    if (group.firstAt >= cutoff) {
      return [];
    }
    const old = [...group.addresses]
      .filter(({id, at}) => at < cutoff && !queue.get(id))
      .map(({id}) => id);
    // Home still asks about an open day, however old, but not after a logout.
    const over = group.ended || cutoff === Infinity;
    return group.isThread || (over && old.length === group.addresses.size)
      ? old
      : [];
  });
  const photoIds = (await journal.read(ids)).flatMap(photoIdsOf);
  await queue.sweep();
  // A file that will not go only takes up room, so it does not stop the rest.
  await Promise.allSettled(photoIds.map(photoId => photos.remove(photoId)));
  await journal.remove(ids);
}

function journeysIn(journal: Journal): Group[] {
  return journal.groups().filter(group => !group.isThread);
}

async function readWork(
  journal: Journal,
  groups: Group[],
): Promise<WorkRecord[]> {
  return (await journal.read(idsOf(groups))).filter(isWorkRecord);
}
