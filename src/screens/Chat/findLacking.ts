import type {BoardDriver} from '@dayhaul/core';
import {readerOf, type Thread} from '../../redux/thread';

const PREVIEW_CHARS = 80;

interface Lacking {
  count: number;
  /** The start of the newest. */
  body: string;
}

/** The unread messages that the board knows of and the thread does not hold. */
export function findLacking(
  {unread, lastUnread}: BoardDriver,
  {messages, readUpTo}: Thread,
): Lacking | null {
  // By its text too, since a restore gives positions out again.
  const isHeld = messages.some(
    ({position, body}) =>
      position === lastUnread?.position && body.startsWith(lastUnread.body),
  );
  if (!lastUnread || isHeld) {
    return null;
  }
  const held = messages.filter(
    message =>
      readerOf(message) === 'company' && message.position > readUpTo.company,
  );
  const letters = Array.from(lastUnread.body.replace(/\s+/g, ' '));
  const cut = letters.length > PREVIEW_CHARS ? '…' : '';
  return {
    count: Math.max(1, unread - held.length),
    body: letters.slice(0, PREVIEW_CHARS).join('') + cut,
  };
}
