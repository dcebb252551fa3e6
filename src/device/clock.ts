export type Cancel = () => void;

export interface Clock {
  /** Milliseconds since 1970 by the phone's clock, which can jump either way. */
  now(): number;
  /**
   * Milliseconds since a fixed moment of this boot, sleep included, which setting the
   * clock does not move. No two boots share a `bootId`. Null when the phone cannot tell.
   */
  uptime(): {bootId: string; ms: number} | null;
  /** Runs `task` once after `delayMs` of elapsed time. May stall in the background. */
  schedule(delayMs: number, task: () => void): Cancel;
}
