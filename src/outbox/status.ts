import type {Journey} from '@dayhaul/core';
import type {Problem} from './answers';
import type {Namespace} from './namespace';
import type {Queue} from './queue';
import type {Sender} from './sender';

export interface Successes {
  lastSuccessAt: number | null;
  /** How many items have gone since there was last nothing to send. */
  sentOfBacklog: number;
}

export interface OutboxStatus extends Successes {
  /** Every record in the outbox, failed ones included. Photos and logout add nothing. */
  waiting: number;
  /** Those of them that will go without the user's help. */
  sendable: number;
  failed: number;
  /** Stored rows that do not parse, whether they were sent or not. */
  unreadable: number;
  sending: boolean;
  /** The phone and the server are comparing what they hold. */
  checking: boolean;
  /** Why what is sendable has not gone. */
  holdUp: Problem | null;
  nextTryAt: number | null;
  logoutQueued: boolean;
  /** The logout is only in memory, since the disk is full. */
  logoutUnsaved: boolean;
  /** A flush failed, so a power cut could take records that wait. */
  unflushed: boolean;
}

/** What the screens show. `status` is a new object after every change to any entry. */
export interface OutboxView {
  journeys: readonly Journey[];
  /** Not a copy, so that a save costs the same however many wait. */
  entries: Pick<Queue, 'get' | 'all' | 'refusedIds'>;
  status: OutboxStatus;
}

export function describeStatus(
  {disk, queue, journal, logout}: Namespace,
  sender: Sender,
  successes: Successes,
): OutboxStatus {
  // The check holds nothing up but a logout.
  const lanes = sender.lanes.filter(
    lane => lane !== sender.check || logout.due(queue),
  );
  const {failed, unreadable} = queue.counts;
  const stalled = lanes.find(({loop}) => loop.stalled);
  const uncounted = [...journal.unreadable].filter(
    id => queue.get(id)?.state !== 'unreadable',
  );
  return {
    waiting: queue.size,
    sendable: queue.sendable,
    failed,
    unreadable: unreadable + uncounted.length,
    sending: lanes.some(({loop}) => loop.running),
    checking: sender.check.loop.running,
    holdUp: stalled?.holdUp ?? null,
    nextTryAt: stalled?.loop.nextTryAt ?? null,
    logoutQueued: logout.item !== null,
    logoutUnsaved: logout.item !== null && logout.unsaved,
    unflushed: disk.flushFailed && queue.size > 0,
    ...successes,
  };
}
