import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Cancel, Clock} from '../../src/device';

export const START_TIME = Date.parse('2026-03-02T06:00:00Z');

interface Timer {
  dueAt: number;
  task(): void;
}

/** Node runs a tick that a promise asked for once all promises have run, without a costly turn of the event loop. */
function promisesSettled(): Promise<void> {
  return new Promise(resolve => process.nextTick(resolve));
}

/** Time that passes only when a test says so, one timer after another. */
export class FakeClock implements Clock {
  /** Timers follow this, whatever the phone's clock is set to. */
  elapsed = 0;
  private offset: number;
  private boot = {count: 1, elapsed: 0};
  private readonly timers: Timer[] = [];
  private readonly realWork: Promise<unknown>[] = [];

  constructor(private readonly startTime = START_TIME) {
    this.offset = startTime;
  }

  now(): number {
    return this.offset + this.elapsed;
  }

  /** The time that it really is, whatever the phone's clock is set to. */
  trueNow(): number {
    return this.startTime + this.elapsed;
  }

  uptime(): ReturnType<Clock['uptime']> {
    const {count, elapsed} = this.boot;
    return {bootId: String(count), ms: this.elapsed - elapsed};
  }

  /** Sets the phone's clock. No time passes. */
  jump(ms: number): void {
    this.offset += ms;
  }

  reboot(): void {
    this.boot = {count: this.boot.count + 1, elapsed: this.elapsed};
  }

  schedule(delayMs: number, task: () => void): Cancel {
    const {timers} = this;
    const timer = {dueAt: this.elapsed + delayMs, task};
    const place = timers.findLastIndex(({dueAt}) => dueAt <= timer.dueAt) + 1;
    timers.splice(place, 0, timer);
    return () => {
      if (timers.includes(timer)) {
        timers.splice(timers.indexOf(timer), 1);
      }
    };
  }

  sleep(ms: number): Promise<void> {
    return new Promise(wake => this.schedule(ms, wake));
  }

  /** Time stands still until `work` is done, so real I/O cannot change a run's course. */
  standStillFor<Result>(work: Promise<Result>): Promise<Result> {
    this.realWork.push(work);
    return work;
  }

  /** Runs every timer due within `ms`. `atRest` is called between them, and stops time by returning true. */
  async advance(ms = 0, atRest?: () => boolean | void): Promise<void> {
    const end = this.elapsed + ms;
    await nextTurn();
    for (;;) {
      await promisesSettled();
      if (this.realWork.length > 0) {
        await Promise.all(this.realWork.splice(0));
      } else if (atRest?.()) {
        return;
      } else if (this.timers[0]?.dueAt <= end) {
        const [timer] = this.timers.splice(0, 1);
        this.elapsed = timer.dueAt;
        timer.task();
      } else {
        this.elapsed = end;
        return;
      }
    }
  }
}

/** What a lost call, or any call of a killed app, waits on. */
export function never(): Promise<never> {
  return new Promise(() => {});
}

export function withTimeout<Result>(
  clock: Clock,
  ms: number,
  work: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = clock.schedule(ms, () => reject(new Error('Timed out')));
    work.then(resolve, reject).finally(cancel);
  });
}
