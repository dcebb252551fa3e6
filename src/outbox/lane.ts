import type {Clock, Logger} from '../device';
import type {JournalItem} from '../storage/keys';
import {StorageFailed} from '../storage/disk';
import {RetryLoop, type TryResult} from '../utils/retryLoop';
import {undelivered, type Problem, type Setback} from './answers';
import type {Namespace} from './namespace';
import type {OutboxClient} from './outboxClient';

export interface LaneParts extends Namespace {
  clock: Clock;
  log: Logger;
  client: OutboxClient;
  /** Stores records that the server holds and this phone lacks. */
  take(records: JournalItem[]): Promise<void>;
  /** Removes what is old at this time. */
  prune(now: number): Promise<void>;
  /** An item has left the outbox. */
  onAcknowledged(): void;
  onSessionEnded(mayClear?: boolean): void;
  onChange(): void;
}

type Logged = {verdict: string; problem?: Problem};

/** One kind of traffic to the server, with a backoff of its own. */
export abstract class Lane {
  readonly loop: RetryLoop;
  /** Why it last stalled. */
  holdUp: Problem | null = null;
  protected readonly parts: LaneParts;
  protected stopped = false;

  constructor(parts: LaneParts) {
    this.parts = parts;
    this.loop = new RetryLoop(parts.clock, () => this.run(), parts.onChange);
  }

  /** Answers still on their way are dropped; the next session sends those items again. */
  stop(): void {
    this.stopped = true;
    this.loop.stop();
  }

  protected abstract run(): Promise<TryResult>;

  protected logResult(what: string, id: string, result: Logged): void {
    const {verdict, problem} = result;
    this.parts.log.info(`${what} ${verdict}`, {id, problem: problem?.code});
  }

  protected stall(setback: Setback): TryResult {
    if (setback.verdict === 'undelivered') {
      this.holdUp = setback.problem;
      this.parts.onChange();
    } else if (!this.stopped) {
      this.parts.onSessionEnded(setback.mayClear);
    }
    return 'stalled';
  }
}

/** A storage failure is a reason to try again later. Any other error is a bug. */
export function asSetback(error: unknown): Setback {
  if (error instanceof StorageFailed) {
    return undelivered('storage_trouble');
  }
  throw error;
}
