import {
  messageSchema,
  openObject,
  type ItemOf,
  type Message,
  type ReadReceipt,
} from '@dayhaul/core';
import {z} from 'zod';

export type Side = ReadReceipt['readBy'];

/** What the phone knows of one driver's chat with the company. */
export const threadSchema = openObject({
  /** A run of positions with no gap, ending at the newest that is known. */
  messages: z.array(messageSchema),
  /** How far the server knows each side to have read. */
  readUpTo: z.object({driver: z.number(), company: z.number()}),
  /** How far this phone's user has read, which the server may not know yet. */
  seenUpTo: z.number(),
  /** The user's sent messages that belong in or before the run, and never after it. */
  placedIds: z.array(z.string()),
});
export type Thread = z.infer<typeof threadSchema>;

/** A message as the list shows it. One of the user's own may have no position yet. */
export type Line = Omit<Message, 'position'> & {position: number | null};

export const EMPTY_THREAD: Thread = {
  messages: [],
  readUpTo: {driver: 0, company: 0},
  seenUpTo: 0,
  placedIds: [],
};

const MESSAGES_STORED = 100;

export function keyOf({senderId, id}: Pick<Line, 'senderId' | 'id'>): string {
  return `${senderId}/${id}`;
}

/** The side that a message is for. */
export function readerOf({senderId, driverId}: Line): Side {
  return senderId === driverId ? 'company' : 'driver';
}

export function sideOf(userId: string, driverId: string): Side {
  return userId === driverId ? 'driver' : 'company';
}

export function lastPosition(run: Message[]): number {
  return run.at(-1)?.position ?? 0;
}

/** How many messages lie between the end of one run and the start of a later one. */
export function gapBetween(earlier: Message[], later: Message[]): number {
  return Math.max(0, (later[0]?.position ?? 0) - lastPosition(earlier) - 1);
}

/** Joins a run to the thread. Of two runs that do not touch, the newer stays. */
export function withRun(thread: Thread, run: Message[]): Thread {
  const held = thread.messages;
  if (run.length === 0 || gapBetween(run, held) > 0) {
    return thread;
  }
  return run
    .filter(message => message.readAt !== null)
    .reduce(
      (joined, message) =>
        withRead(joined, readerOf(message), message.position),
      withMessages(thread, gapBetween(held, run) > 0 ? [] : held, run),
    );
}

/** The same thread when nothing is new, so that a poll draws and stores nothing. */
function withMessages(thread: Thread, kept: Message[], run: Message[]): Thread {
  const older = run.filter(({position}) => position < (kept[0]?.position ?? 0));
  const newer = run.filter(({position}) => position > lastPosition(kept));
  return older.length + newer.length > 0
    ? {...thread, messages: [...older, ...kept, ...newer]}
    : thread;
}

export function withRead(thread: Thread, side: Side, position: number): Thread {
  return position > thread.readUpTo[side]
    ? {...thread, readUpTo: {...thread.readUpTo, [side]: position}}
    : thread;
}

export function withPlaced(thread: Thread, ids: string[]): Thread {
  const all = new Set([...thread.placedIds, ...ids.slice(-MESSAGES_STORED)]);
  return all.size > thread.placedIds.length
    ? {...thread, placedIds: [...all].slice(-2 * MESSAGES_STORED)}
    : thread;
}

/**
 * Whether the server's newest run denies what was held, as after a restore from a backup.
 * A refilled message can get its old position again, but never its old time of arrival.
 */
export function contradicts(
  newest: Message[],
  {messages, readUpTo}: Thread,
): boolean {
  const first = messages[0]?.position ?? 0;
  return (
    lastPosition(newest) <
      Math.max(lastPosition(messages), ...Object.values(readUpTo)) ||
    newest.some(message => {
      const {id, position, receivedAt, readAt} = message;
      const held = messages[position - first] ?? message;
      const unreadAgain = !readAt && position <= readUpTo[readerOf(message)];
      return held.id !== id || held.receivedAt !== receivedAt || unreadAgain;
    })
  );
}

/** A thread of the run alone. Its positions may have been used before, so what the user has seen goes by the message. */
export function restartedFrom(
  run: Message[],
  {messages, seenUpTo}: Thread,
): Thread {
  const seen = new Set(
    messages.filter(({position}) => position <= seenUpTo).map(keyOf),
  );
  const firstNew = run.findIndex(
    message => !message.readAt && !seen.has(keyOf(message)),
  );
  const stillSeen = run
    .slice(0, firstNew < 0 ? run.length : firstNew)
    .filter(message => !message.readAt);
  return {...withRun(EMPTY_THREAD, run), seenUpTo: lastPosition(stillSeen)};
}

export function unseenBy(side: Side, thread: Thread): Message[] {
  const seen = Math.max(thread.seenUpTo, thread.readUpTo[side]);
  return thread.messages.filter(
    message => message.position > seen && readerOf(message) === side,
  );
}

/** The end of the thread, small enough for one row of storage. */
export function toStored(thread: Thread, userId: string): Thread {
  const droppedIds = thread.messages
    .slice(0, -MESSAGES_STORED)
    .filter(({senderId}) => senderId === userId)
    .map(({id}) => id);
  return {
    ...withPlaced(thread, droppedIds),
    messages: thread.messages.slice(-MESSAGES_STORED),
  };
}

/** One of the user's own messages, before the server has shown it. */
export function lineOf(
  {id, createdAt, payload}: ItemOf<'message'>,
  userId: string,
): Line {
  return {
    ...payload,
    id,
    position: null,
    senderId: userId,
    senderName: '',
    photoId: payload.photoId ?? null,
    sentAt: createdAt,
    receivedAt: createdAt,
    readAt: null,
  };
}

/** The server's messages in its order, then the user's own that it has not shown yet. */
export function linesOf(
  {messages, placedIds}: Pick<Thread, 'messages' | 'placedIds'>,
  own: ItemOf<'message'>[],
  userId: string,
): Line[] {
  // Nothing lies before the first message, so one that is not in such a run was lost, and will go again.
  const hasEarlier = messages[0]?.position > 1;
  const placed = new Set([
    ...(hasEarlier ? placedIds : []),
    ...messages.filter(({senderId}) => senderId === userId).map(({id}) => id),
  ]);
  const receivedAt = messages.at(-1)?.receivedAt ?? '';
  const unplaced = own
    .filter(({id}) => !placed.has(id))
    .map(item => lineOf(item, userId))
    .map(line => (line.sentAt > receivedAt ? line : {...line, receivedAt}));
  return [...messages, ...unplaced];
}
