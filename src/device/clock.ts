export type Cancel = () => void;

export interface Clock {
  /** Milliseconds since 1970 by the phone's clock, which can jump either way. */
  now(): number;
  /** Runs `task` once after `delayMs` of elapsed time. May stall in the background. */
  schedule(delayMs: number, task: () => void): Cancel;
}
