import {
  addDigests,
  checkIdsSchema,
  checkSchema,
  DAY_MS,
  deliveredUpTo,
  digestOfIds,
  groupBy,
  isWorkRecord,
  lastCheckSchema,
  messageGroupOf,
  photoIdsOf,
  replayJourneys,
  toInstant,
  type CheckIdsReply,
  type CheckReply,
  type CheckRequest,
  type Item,
  type LastCheckReply,
} from '@dayhaul/core';

/** All that the fake server holds of the caller. */
export interface Held {
  items: Item[];
  refusedIds: string[];
  /** Whether a photo has arrived or been reported lost. */
  isSettled(photoId: string): boolean;
  now: number;
  completeUpTo: number | undefined;
  noteCompleteUpTo(time: number): void;
}

export function answerCheck(body: unknown, held: Held): CheckReply {
  const report = checkSchema.parse(body);
  const reply = compare(report, held);
  const upTo = deliveredUpTo(report, held.now);
  if (foundNothing(report, reply) || upTo < (held.completeUpTo ?? 0)) {
    held.noteCompleteUpTo(upTo);
  }
  return reply;
}

export function answerLastCheck(body: unknown, held: Held): LastCheckReply {
  const {logoutId, ...report} = lastCheckSchema.parse(body);
  const loggedOut = held.items.some(({id}) => id === logoutId);
  const {difference, lackingPhotos} = compare(report, held);
  return {mayClear: loggedOut && !difference && lackingPhotos.length === 0};
}

function foundNothing({waiting}: CheckRequest, reply: CheckReply): boolean {
  return !reply.difference && (reply.lackingPhotos.length === 0 || waiting > 0);
}

function compare(report: CheckRequest, held: Held): CheckReply {
  const {installId, journeysFrom, messagesFrom, digest} = report;
  const journeys = replayJourneys(held.items.filter(isWorkRecord));
  const since = (time: number) =>
    journeys.filter(
      it => it.state !== 'off' || (it.endedAt ?? it.since) >= time,
    );
  const recentFrom = held.now - 2 * DAY_MS;
  const from = Math.min(
    recentFrom,
    journeysFrom ? Date.parse(journeysFrom) : Infinity,
  );
  const messages = held.items.filter(
    it => it.kind === 'message' && messagesFrom && it.createdAt >= messagesFrom,
  );
  const groups = Object.fromEntries([
    ...since(from).map(({journeyId, steps}) => [
      journeyId,
      digestOfIds(steps.map(step => step.record.id)),
    ]),
    ...Array.from(
      groupBy(messages, it => messageGroupOf(Date.parse(it.createdAt))),
      ([name, ofDay]) => [name, digestOfIds(ofDay.map(({id}) => id))],
    ),
    ['refused', digestOfIds([], held.refusedIds)],
  ]);
  const own = held.items.filter(item => item.installId === installId);
  return {
    at: toInstant(held.now),
    lastSeq: own.length > 0 ? Math.max(...own.map(({seq}) => seq)) : null,
    lackingPhotos: own.flatMap(item =>
      photoIdsOf(item)
        .filter(photoId => !held.isSettled(photoId))
        .map(photoId => ({
          photoId,
          recordId: item.id,
          journeyId: journeyOf(item),
        })),
    ),
    difference:
      addDigests(Object.values(groups)) === digest
        ? null
        : {groups, recent: since(recentFrom).map(it => it.journeyId)},
  };
}

export function answerCheckIds(
  body: unknown,
  {items, refusedIds}: Held,
): CheckIdsReply {
  const {held, refused, wanted} = checkIdsSchema.parse(body);
  const known = new Set([
    ...refusedIds.filter(id => refused.includes(id)),
    ...items.map(({id}) => id),
  ]);
  return {
    missing: held.filter(id => !known.has(id)),
    records: items
      .filter(item => wanted.includes(journeyOf(item) ?? item.id))
      .filter(
        ({id, payload}) =>
          !held.includes(id) ||
          refused.includes(id) ||
          'noteDeleted' in payload,
      ),
  };
}

function journeyOf(item: Item): string | null {
  return isWorkRecord(item) ? item.payload.journeyId : null;
}
