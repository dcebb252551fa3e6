import type {Clock} from '../clock';

export const clock: Clock = {
  now: () => Date.now(),
  uptime: () => null,
  schedule(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
