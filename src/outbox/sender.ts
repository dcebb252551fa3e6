import {photoIdsOf, type Item} from '@dayhaul/core';
import type {Clock} from '../device';
import {undelivered, type Answer, type Problem} from './answers';
import type {OutboxClient} from './outboxClient';
import type {Journal} from './journal';
import type {Entry, Queue} from './queue';
import {RetryLoop, type TryResult} from '../utils/retryLoop';

const MAX_IN_FLIGHT = 4;

export interface SenderParts {
  clock: Clock;
  client: OutboxClient;
  journal: Journal;
  queue: Queue;
  /** The queued logout, once nothing stands before it. */
  dueLogout(): Item | null;
  onAcknowledged(): void;
  onSessionEnded(): void;
  onChange(): void;
}

type Result = (Answer | {verdict: 'unreadable'}) & {hasPhotos?: boolean};

interface Flight {
  entry: Entry;
  result: Promise<Result>;
}

/** Sends records in `seq` order, and their photos in a lane of their own. */
export class Sender {
  readonly recordLane: RetryLoop;
  readonly photoLane: RetryLoop;
  /** Why each lane last stalled. */
  readonly holdUps = new Map<RetryLoop, Problem>();
  private readonly parts: SenderParts;
  private readonly uploaded = new Set<string>();
  private stopped = false;

  constructor(parts: SenderParts) {
    this.parts = parts;
    this.recordLane = new RetryLoop(
      parts.clock,
      () => this.sendRecords(),
      parts.onChange,
    );
    this.photoLane = new RetryLoop(
      parts.clock,
      () => this.sendPhotos(),
      parts.onChange,
    );
  }

  tryNow(): void {
    const {queue, dueLogout} = this.parts;
    if (queue.counts.pending > 0 || dueLogout()) {
      this.recordLane.tryNow();
    }
    if (queue.counts.photos > 0) {
      this.photoLane.tryNow();
    }
  }

  /** Answers still on their way are dropped; the next session sends those items again. */
  stop(): void {
    this.stopped = true;
    this.recordLane.stop();
    this.photoLane.stop();
  }

  private async sendRecords(): Promise<TryResult> {
    while (this.parts.queue.counts.pending > 0) {
      if ((await this.sendRun()) === 'stalled') {
        return 'stalled';
      }
    }
    return this.sendLogout();
  }

  /** Sends from the lowest pending `seq` for as long as every answer is an acknowledgement. */
  private async sendRun(): Promise<TryResult> {
    const pending = this.parts.queue.inState('pending');
    const flights: Flight[] = [];
    let next = pending.next().value;
    for (let window = 1; ; window = Math.min(window + 1, MAX_IN_FLIGHT)) {
      while (
        next &&
        flights.length < window &&
        mayFollow(flights.at(-1)?.entry, next)
      ) {
        flights.push({
          entry: next,
          result: this.deliver(next, flights.at(-1)?.entry.id),
        });
        next = pending.next().value;
      }
      const oldest = flights.shift();
      if (!oldest) {
        return 'done';
      }
      const result = await oldest.result;
      const outcome = this.settle(oldest.entry, result);
      if (outcome === 'stalled' || result.verdict !== 'acknowledged') {
        // The calls behind it wait on the server for this item, so their answers are of no use.
        return outcome;
      }
      if (oldest.entry.attempts > 0) {
        // Earlier items may have been resent meanwhile, and they go first.
        return 'done';
      }
    }
  }

  private deliver(entry: Entry, after: string | undefined): Promise<Result> {
    return this.withRecord(entry, async item => ({
      ...(await this.parts.client.deliver(item, after)),
      hasPhotos: photoIdsOf(item).length > 0,
    }));
  }

  private async sendPhotos(): Promise<TryResult> {
    for (const entry of this.parts.queue.inState('photos')) {
      const result = await this.withRecord(entry, item =>
        this.uploadAll(photoIdsOf(item)),
      );
      if (this.settle(entry, result) === 'stalled') {
        return 'stalled';
      }
    }
    if (this.parts.dueLogout()) {
      this.recordLane.tryNow();
    }
    return 'done';
  }

  /** One bad photo fails its item, but only after the others have gone. */
  private async uploadAll(photoIds: string[]): Promise<Answer> {
    let overall: Answer = {verdict: 'acknowledged'};
    for (const photoId of photoIds.filter(id => !this.uploaded.has(id))) {
      const answer = await this.parts.client.upload(photoId);
      if (answer.verdict === 'acknowledged') {
        this.uploaded.add(photoId);
        this.photoLane.resetBackoff();
      } else if (answer.verdict === 'refused') {
        overall = {...answer, problem: {...answer.problem, kept: true}};
      } else {
        return answer;
      }
    }
    photoIds.forEach(id => this.uploaded.delete(id));
    return overall;
  }

  private async sendLogout(): Promise<TryResult> {
    const logout = this.parts.dueLogout();
    if (!logout) {
      return 'done';
    }
    const answer = await this.parts.client.deliver(logout);
    if ('problem' in answer) {
      this.holdUps.set(this.recordLane, answer.problem);
      return 'stalled';
    }
    this.parts.onSessionEnded();
    return 'done';
  }

  /** Reads the record afresh for each try, so a note deleted meanwhile is not sent. */
  private withRecord(
    entry: Entry,
    send: (item: Item) => Promise<Result>,
  ): Promise<Result> {
    return this.parts.journal.read([entry.id]).then(
      ([item]) =>
        item && !this.stopped ? send(item) : {verdict: 'unreadable'},
      () => undelivered('storage_trouble'),
    );
  }

  private settle({id, state, attempts}: Entry, result: Result): TryResult {
    const {queue, onAcknowledged, onSessionEnded, onChange} = this.parts;
    const lane = state === 'photos' ? this.photoLane : this.recordLane;
    if (this.stopped) {
      return 'stalled';
    }
    switch (result.verdict) {
      case 'session_ended':
        onSessionEnded();
        return 'stalled';
      case 'undelivered':
        this.holdUps.set(lane, result.problem);
        queue.update(id, {attempts: attempts + 1, lastError: result.problem});
        return 'stalled';
      case 'refused':
        queue.update(id, {
          state: 'failed',
          attempts: attempts + 1,
          lastError: result.problem,
        });
        break;
      case 'unreadable':
        queue.update(id, {state: 'unreadable'});
        break;
      case 'acknowledged':
        lane.resetBackoff();
        if (result.hasPhotos) {
          queue.update(id, {state: 'photos', lastError: null});
          this.photoLane.tryNow();
        } else {
          queue.release(id);
          onAcknowledged();
        }
    }
    onChange();
    return 'done';
  }
}

/**
 * An item tried before travels alone. It may have been stored already, or be a
 * resend from behind later items, and either way `after` would chain nothing.
 */
function mayFollow(previous: Entry | undefined, next: Entry): boolean {
  return !previous || (previous.attempts === 0 && next.attempts === 0);
}
