import {photoIdsOf, type Item} from '@dayhaul/core';
import type {TryResult} from '../utils/retryLoop';
import type {Answer} from './answers';
import {asSetback, Lane, type LaneParts} from './lane';
import {findEndOfChain, findPredecessor} from './predecessor';
import type {Entry} from './queue';
import {findReusedId, giveUpId, type ReusedId} from './reusedId';
import {SendWindow} from './sendWindow';

type Result = (Answer | ReusedId | {verdict: 'unreadable'}) & {
  hasPhotos?: boolean;
};

interface Flight {
  entry: Entry;
  result: Promise<Result>;
  controller: AbortController;
  noteAcknowledged(): void;
}

export interface RecordLaneEvents {
  onPhotosDue(): void;
  onEmptied(): void;
  /** The server lacks a record that it once acknowledged. */
  onLossFound(): void;
}

/** Sends records in `seq` order. Each call names the record before it, so none can overtake another. */
export class RecordLane extends Lane {
  private readonly events: RecordLaneEvents;
  /** Of the item at the front, so that a try without signal does not search again. */
  private predecessor: {of: string; id?: string} | null = null;

  constructor(parts: LaneParts, events: RecordLaneEvents) {
    super(parts);
    this.events = events;
  }

  protected async run(): Promise<TryResult> {
    const window = new SendWindow(this.parts.clock);
    while (this.parts.queue.counts.pending > 0) {
      if ((await this.sendRun(window)) === 'stalled') {
        return 'stalled';
      }
    }
    this.events.onEmptied();
    return 'done';
  }

  /** Sends from the lowest pending `seq` for as long as every answer is an acknowledgement. */
  private async sendRun(window: SendWindow): Promise<TryResult> {
    const {journal, queue} = this.parts;
    const pending = queue.inState('pending');
    const flights: Flight[] = [];
    let next = pending.next().value;
    let previous: Entry | undefined;
    let endOfChain: number | undefined;
    const isNextLink = (entry: Entry): boolean =>
      !previous ||
      (mayFollow(previous, entry) &&
        entry.seq <
          (endOfChain ??= findEndOfChain(journal, queue, previous.seq)));
    for (;;) {
      while (next && flights.length < window.size && isNextLink(next)) {
        const controller = new AbortController();
        flights.push({
          entry: next,
          controller,
          noteAcknowledged: window.track(flights.length + 1),
          result: this.deliver(next, previous, controller.signal).catch(
            asSetback,
          ),
        });
        previous = next;
        next = pending.next().value;
      }
      const oldest = flights.shift();
      if (!oldest) {
        return 'done';
      }
      const result = await oldest.result;
      const outcome = await this.settle(oldest.entry, result);
      if (outcome === 'stalled' || result.verdict !== 'acknowledged') {
        // The calls behind it wait on the server for this item, so their answers are of no use.
        flights.forEach(flight => flight.controller.abort());
        window.close();
        return outcome;
      }
      oldest.noteAcknowledged();
    }
  }

  /** Reads the record afresh for each try, so a note deleted meanwhile is not sent. */
  private async deliver(
    entry: Entry,
    previous: Entry | undefined,
    signal: AbortSignal,
  ): Promise<Result> {
    const [item] = await this.parts.journal.read([entry.id]);
    const after = item && (previous?.id ?? (await this.predecessorOf(item)));
    if (!item || this.stopped) {
      return {verdict: 'unreadable'};
    }
    const extras = {after, refill: entry.refill};
    const answer = await this.parts.client.deliver(item, extras, signal);
    const reused =
      answer.verdict === 'acknowledged' && findReusedId(item, answer.record);
    return reused || {hasPhotos: photoIdsOf(item).length > 0, ...answer};
  }

  private async predecessorOf(item: Item): Promise<string | undefined> {
    const {journal, queue} = this.parts;
    if (this.predecessor?.of !== item.id) {
      const id = await findPredecessor(journal, queue, item);
      this.predecessor = {of: item.id, id};
    }
    return this.predecessor.id;
  }

  private async settle(entry: Entry, result: Result): Promise<TryResult> {
    const {journal, queue, onAcknowledged, onChange} = this.parts;
    const {id} = entry;
    const attempts = entry.attempts + 1;
    if (this.stopped) {
      return 'stalled';
    }
    this.logResult('record', id, result);
    switch (result.verdict) {
      case 'session_ended':
        return this.stall(result);
      case 'undelivered':
        if (
          result.predecessorMissing &&
          this.predecessor?.of === id &&
          this.predecessor.id
        ) {
          return this.refill(this.predecessor.id);
        }
        if (result.predecessorMissing && this.predecessor?.of !== id) {
          // It tired of waiting behind calls that have since been acknowledged.
          return 'done';
        }
        queue.update(id, {attempts, lastError: result.problem});
        return this.stall(result);
      case 'unreadable':
        queue.update(id, {state: 'unreadable'});
        break;
      case 'id_reused': {
        const setback = await giveUpId(this.parts, result).catch(asSetback);
        if (setback) {
          return this.stall(setback);
        }
        break;
      }
      case 'refused':
        // The supervisor's copy needs the photos too, so the item fails only once they have gone.
        queue.update(
          id,
          result.hasPhotos && result.problem.kept
            ? {state: 'photos', attempts, refusal: result.problem}
            : {state: 'failed', attempts, lastError: result.problem},
        );
        break;
      case 'acknowledged':
        this.loop.resetBackoff();
        journal.markAccepted(id);
        if (result.hasPhotos) {
          queue.update(id, {state: 'photos', lastError: null});
        } else {
          queue.release(id);
          onAcknowledged();
        }
    }
    this.predecessor = null;
    if (queue.get(id)?.state === 'photos') {
      this.events.onPhotosDue();
    }
    onChange();
    return 'done';
  }

  private async refill(lostId: string): Promise<TryResult> {
    this.predecessor = null;
    await this.parts.queue.putBack([lostId], 'pending');
    this.events.onLossFound();
    this.parts.onChange();
    return 'done';
  }
}

/**
 * An item tried before travels alone. It may have been stored already, or be a
 * resend from behind later items, and either way it is no link in a chain.
 */
function mayFollow(previous: Entry, next: Entry): boolean {
  return previous.attempts === 0 && next.attempts === 0;
}
