import type {Clock} from '../device';

const WIDEST = 32;
/** How much longer than the quickest an answer may take. The server holds an early call for 2 s. */
const QUEUEING_MS = 1_500;

/** How many calls may be in flight: as many as the link and the server answer without falling behind. */
export class SendWindow {
  size = 1;
  private readonly clock: Clock;
  private quickestMs = Infinity;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Notes a call that leaves as the last of `inFlight`. Call the result when it is acknowledged. */
  track(inFlight: number): () => void {
    const sentAt = this.clock.now();
    return () => {
      const tookMs = Math.max(1, this.clock.now() - sentAt);
      this.quickestMs = Math.min(this.quickestMs, tookMs);
      const carried = (inFlight * (this.quickestMs + QUEUEING_MS)) / tookMs;
      this.size = Math.min(WIDEST, Math.ceil(carried));
    };
  }

  close(): void {
    this.size = 1;
  }
}
