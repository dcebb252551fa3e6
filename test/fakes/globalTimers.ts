import type {Cancel, Clock} from '../../src/device';

class Timer {
  cancel: Cancel = () => {};
}

/**
 * redux-persist and RTK Query keep time by the global timers. This puts those
 * on `clock` until it is cancelled, or the machine's speed would steer a run.
 */
export function driveGlobalTimers(
  clock: Clock,
  appliesNow = (): boolean => true,
): Cancel {
  const before = {setTimeout, setInterval, clearTimeout, clearInterval};

  const start =
    (name: 'setTimeout' | 'setInterval') =>
    (task: (...values: unknown[]) => void, ms = 0, ...values: unknown[]) => {
      if (!appliesNow()) {
        return before[name](task, ms, ...values);
      }
      const timer = new Timer();
      const arm = (): void => {
        timer.cancel = clock.schedule(ms, () => {
          if (name === 'setInterval') {
            arm();
          }
          task(...values);
        });
      };
      arm();
      return timer;
    };
  const clear = (timer?: Timer | NodeJS.Timeout): void =>
    timer instanceof Timer ? timer.cancel() : before.clearTimeout(timer);

  Object.assign(globalThis, {
    setTimeout: start('setTimeout'),
    setInterval: start('setInterval'),
    clearTimeout: clear,
    clearInterval: clear,
  });
  return () => {
    Object.assign(globalThis, before);
  };
}
