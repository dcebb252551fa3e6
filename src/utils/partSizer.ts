import type {Clock} from '../device';

const SMALLEST_BYTES = 2_000;
const FIRST_BYTES = 8_000;
/** Under a minute even if the link drops to 10 kbit/s. */
const LARGEST_BYTES = 64_000;
/** Long beside a round trip, and short beside a spell of signal. */
const PART_MS = 6_000;

/** Sizes the parts of a photo so that each takes a few seconds on the link as it now is. */
export class PartSizer {
  bytes = FIRST_BYTES;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Makes the call that carries `length` bytes, and learns from how it went. */
  async time<Result>(
    length: number,
    call: () => Promise<Result>,
  ): Promise<Result> {
    const startedAt = this.clock.now();
    // A short part is mostly round trip, which says nothing of the bandwidth.
    const telling = length >= this.bytes;
    try {
      const result = await call();
      if (telling) {
        this.scale(PART_MS / Math.max(1, this.clock.now() - startedAt));
      }
      return result;
    } catch (error) {
      if (length > 0) {
        this.scale(1 / 2);
      }
      throw error;
    }
  }

  private scale(factor: number): void {
    this.bytes = Math.round(
      Math.min(LARGEST_BYTES, Math.max(SMALLEST_BYTES, this.bytes * factor)),
    );
  }
}
