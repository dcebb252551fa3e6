import type {Cancel, Clock} from '../../src/device';
import {clock as realClock} from '../../src/device/native/clock';
import type {PhoneStore} from './state';

export interface MovableClock extends Clock {
  /** Forward is time passing, so timers fall due. Back only resets the clock. */
  move(ms: number): void;
}

interface Timer {
  /** On the scale of `performance.now()`. */
  due: number;
  task(): void;
}

export function createClock(store: PhoneStore): MovableClock {
  const timers = new Map<Timer, Cancel>();

  function disarm(timer: Timer): void {
    timers.get(timer)?.();
    timers.delete(timer);
  }

  function arm(timer: Timer): void {
    const delayMs = Math.ceil(Math.max(0, timer.due - performance.now()));
    const cancel = realClock.schedule(delayMs, () => {
      timers.delete(timer);
      timer.task();
    });
    timers.set(timer, cancel);
  }

  return {
    now: () => realClock.now() + store.get().clockOffsetMs,
    schedule(delayMs, task) {
      const timer = {due: performance.now() + delayMs, task};
      arm(timer);
      return () => disarm(timer);
    },
    move(ms) {
      for (const timer of [...timers.keys()].sort((a, b) => a.due - b.due)) {
        disarm(timer);
        timer.due -= Math.max(0, ms);
        arm(timer);
      }
      store.set({clockOffsetMs: store.get().clockOffsetMs + ms});
    },
  };
}
