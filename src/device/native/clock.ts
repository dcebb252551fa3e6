import type {Clock} from '../clock';

export const clock: Omit<Clock, 'uptime'> = {
  now: () => Date.now(),
  schedule(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
