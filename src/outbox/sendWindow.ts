import type {Clock} from '../device';

const WIDEST = 32;
/** How much longer than the quickest an answer may take. The server holds an early call for 2 s. */
const QUEUEING_MS = 1_500;
/** One quick answer may be luck, as from an idle server beside a busy one, so it widens the window only a little. */
const GROWTH = 0.1;

/** How many calls may be in flight: as many as the link and the server answer without falling behind. */
export class SendWindow {
  size = 1;
  private readonly clock: Clock;
  private quickestMs = Infinity;
  private carried = Infinity;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Notes a call that leaves as the last of `inFlight`. Call the result when it is acknowledged. */
  track(inFlight: number): () => void {
    const sentAt = this.clock.now();
    return () => {
      const tookMs = Math.max(1, this.clock.now() - sentAt);
      this.quickestMs = Math.min(this.quickestMs, tookMs);
      const atThisPace = (inFlight * (this.quickestMs + QUEUEING_MS)) / tookMs;
      const grown = this.carried + GROWTH * Math.ceil(this.carried);
      this.carried = Math.min(atThisPace, grown, WIDEST);
      this.size = Math.max(1, Math.round(this.carried));
    };
  }

  close(): void {
    this.size = 1;
  }
}
