import {
  DAY_MS,
  hasErasedNote,
  isWorkRecord,
  itemSchema,
  LIMITS,
  photoIdsOf,
  type ItemOf,
} from '@dayhaul/core';
import type {Device} from '../device';
import type {JournalItem} from '../storage/keys';
import {removePhotos} from '../storage/removePhotos';
import type {Namespace} from './namespace';

/** One day more than the picker reaches, so that its first date is whole. */
export const KEPT_MS = (LIMITS.historyDays + 1) * DAY_MS;
const SENT_MESSAGES_READ = 50;

/** This user's messages in a thread, in the order made: all that wait, and the newest sent. */
export async function readOwnMessages(
  {journal, queue}: Namespace,
  driverId: string,
): Promise<ItemOf<'message'>[]> {
  const thread = journal
    .groups()
    .find(group => group.isThread && group.id === driverId);
  const wanted = [...(thread?.addresses ?? [])]
    // One that was left with the supervisor must not pass for sent.
    .filter(({id}) => !journal.refused.has(id) || queue.get(id))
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
  {journal, journeys, numbering}: Namespace,
  fromServer: readonly JournalItem[],
  now: number,
): Promise<void> {
  fromServer.forEach(({id}) => journal.markAccepted(id));
  const work = fromServer.filter(isWorkRecord);
  const blanked = work.filter(hasErasedNote);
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
  await journeys.loadThoseOf(work);
  if (news.length > 0) {
    // Before the write, so that a full disk hides nothing that the server holds.
    journeys.merge(news.filter(isWorkRecord));
    // Its own come back after a rollback, which took the counter back too.
    news
      .filter(({installId}) => installId === numbering.installId)
      .forEach(({seq}) => numbering.stayAbove(seq));
    await journal.write(news, numbering.row());
    await journeys.loadRecent(now);
  }
}

/**
 * Removes acknowledged history older than `cutoff`, with its photos. A journey
 * goes whole or not at all, since a part of one would replay wrongly.
 */
export async function removeHistory(
  {disk, journal, queue}: Namespace,
  parts: Pick<Device, 'log' | 'photos'>,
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
  if (photoIds.length > 0) {
    // Or a power cut could bring back an entry without its photos.
    await disk.flush();
  }
  await removePhotos(parts, photoIds);
  await journal.remove(ids);
}
