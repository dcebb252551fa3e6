import {MINUTE_MS} from '@dayhaul/core';
import type {Cancel, Clock} from '../device';

const BACKOFF_MS = [5_000, 30_000, 2 * MINUTE_MS, 10 * MINUTE_MS];

export type TryResult = 'done' | 'stalled';

/** Runs a job one try at a time, and again after each stall, for ever. */
export class RetryLoop {
  running = false;
  private readonly clock: Clock;
  private readonly job: () => Promise<TryResult>;
  private readonly onChange: () => void;
  private readonly awaitingRest: (() => void)[] = [];
  private retry: {setAt: number; dueAt: number; cancel: Cancel} | null = null;
  private stalls = 0;
  private wanted = false;
  private stopped = false;

  constructor(
    clock: Clock,
    job: () => Promise<TryResult>,
    onChange: () => void = () => {},
  ) {
    this.clock = clock;
    this.job = job;
    this.onChange = onChange;
  }

  get nextTryAt(): number | null {
    return this.retry?.dueAt ?? null;
  }

  /** True from a stall until the next success, the tries between them included. */
  get stalled(): boolean {
    return this.stalls > 0;
  }

  /** An extra try. It leaves the timer alone, so it never climbs the ladder. */
  tryNow(): void {
    this.wanted = true;
    if (!this.running && !this.stopped) {
      void this.run();
    }
  }

  /** Stands in for a timer that has stalled in the background. */
  tryIfDue(): void {
    const now = this.clock.now();
    if (this.retry && (now >= this.retry.dueAt || now < this.retry.setAt)) {
      this.fallDue();
    }
  }

  /** Resolves when no try is under way, however the last one ended. */
  async untilAtRest(): Promise<void> {
    if (this.running) {
      await new Promise<void>(resolve => this.awaitingRest.push(resolve));
    }
  }

  resetBackoff(): void {
    if (this.stalled) {
      this.stalls = 0;
      this.clearRetry();
      this.onChange();
    }
  }

  stop(): void {
    this.stopped = true;
    this.clearRetry();
  }

  private async run(): Promise<void> {
    this.running = true;
    try {
      while (this.wanted && !this.stopped) {
        this.wanted = false;
        this.onChange();
        if ((await this.job()) === 'done') {
          this.resetBackoff();
        } else {
          this.backOff();
        }
      }
    } catch (bug) {
      this.backOff();
      throw bug;
    } finally {
      this.running = false;
      this.awaitingRest.splice(0).forEach(resolve => resolve());
      this.onChange();
    }
  }

  private backOff(): void {
    if (!this.retry && !this.stopped) {
      const delayMs =
        BACKOFF_MS[Math.min(this.stalls++, BACKOFF_MS.length - 1)];
      const setAt = this.clock.now();
      this.retry = {
        setAt,
        dueAt: setAt + delayMs,
        cancel: this.clock.schedule(delayMs, () => this.fallDue()),
      };
    }
  }

  private fallDue(): void {
    this.clearRetry();
    this.tryNow();
    this.onChange();
  }

  private clearRetry(): void {
    this.retry?.cancel();
    this.retry = null;
  }
}
