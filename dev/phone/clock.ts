import {v4 as newId} from 'uuid';
import type {Cancel, Clock} from '../../src/device';
import {clock as realClock} from '../../src/device/native/clock';
import type {PhoneStore} from './state';

export interface MovableClock extends Clock {
  /** Forward is time passing, so timers fall due. Back is a phone that wakes up with an earlier time. */
  move(ms: number): void;
  /** Sets the phone's clock ahead or back. No time passes. */
  misset(ms: number): void;
  /** Starts the uptime again. The app is then to be restarted. */
  reboot(): void;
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

  function now(): number {
    return realClock.now() + store.get().clockOffsetMs;
  }

  function misset(ms: number): void {
    const {boot, clockOffsetMs} = store.get();
    store.set({
      boot: {...boot, at: boot.at + ms},
      clockOffsetMs: clockOffsetMs + ms,
    });
  }

  function reboot(): void {
    store.set({boot: {id: newId(), at: now()}});
  }

  if (!store.get().boot.id) {
    reboot();
  }

  return {
    now,
    misset,
    reboot,
    uptime() {
      const {id, at} = store.get().boot;
      return {bootId: id, ms: now() - at};
    },
    schedule(delayMs, task) {
      const timer = {due: performance.now() + delayMs, task};
      arm(timer);
      return () => disarm(timer);
    },
    move(ms) {
      if (ms < 0) {
        misset(ms);
        return reboot();
      }
      for (const timer of [...timers.keys()].sort((a, b) => a.due - b.due)) {
        disarm(timer);
        timer.due -= ms;
        arm(timer);
      }
      store.set({clockOffsetMs: store.get().clockOffsetMs + ms});
    },
  };
}
