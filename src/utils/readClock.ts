import {markedBy, type ClockReading} from '@dayhaul/core';
import type {Clock} from '../device';

/** Every record carries it, and this much of a random id tells one day's boots apart. */
const BOOT_ID_CHARS = 8;

/** `agreed` is when the clock was last seen to match the server's. */
export function readClock(
  clock: Clock,
  agreed: ClockReading | null = null,
): ClockReading {
  const uptime = clock.uptime();
  return markedBy(agreed, {
    now: clock.now(),
    uptime: uptime
      ? {
          bootId: uptime.bootId.slice(0, BOOT_ID_CHARS),
          ms: Math.round(uptime.ms),
        }
      : undefined,
  });
}
