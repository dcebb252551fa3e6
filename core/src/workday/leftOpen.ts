import {DAY_MS, HOUR_MS} from '../calendar';
import type {Progress} from './progress';
import type {Journey} from './replay';
import {isBreak} from './states';
import {cutAt, LONG_DAY_WORK_MS} from './stints';

/** With no record made by hand for this long, an open day counts only up to its last one. */
export const LEFT_OPEN_MS = DAY_MS;

const NIGHT_IN_CAB_MS = 7 * HOUR_MS;
const LONG_STATE_MS = 10 * HOUR_MS;
const LONG_STATE_IN_LONG_DAY_MS = 4 * HOUR_MS;

export function isLeftOpen(
  {state, lastByHandAt}: Pick<Progress, 'state' | 'lastByHandAt'>,
  now: number,
): boolean {
  return state !== 'off' && now - lastByHandAt > LEFT_OPEN_MS;
}

/** When the break that the driver is on began, through any mix of pause, meal and rest. */
export function breakBegan(journey: Journey): number | null {
  if (!isBreak(journey.state)) {
    return null;
  }
  const lastWork = journey.stints
    .filter(({state, from, to}) => !isBreak(state) && to !== from)
    .at(-1);
  return lastWork?.to ?? journey.startedAt;
}

/**
 * Whether the day looks left open by mistake, counting from when the driver last said
 * that it goes on. After a break it suggests the time that the break began.
 */
export function forgottenEnd(
  journey: Journey,
  now: number,
  answeredAt = -Infinity,
): {suggestedAt: number | null} | null {
  const suggestedAt = breakBegan(journey);
  const idleMs = now - Math.max(suggestedAt ?? journey.since, answeredAt);
  const usualMs = suggestedAt === null ? LONG_STATE_MS : NIGHT_IN_CAB_MS;
  const long = now - journey.startedAt > LONG_DAY_WORK_MS;
  return idleMs > (long ? LONG_STATE_IN_LONG_DAY_MS : usualMs)
    ? {suggestedAt}
    : null;
}

/** The journey as a late end would leave it, to show its hours first. */
export function asIfEndedAt(journey: Journey, at: number): Journey {
  return {
    ...journey,
    state: 'off',
    endedAt: at,
    stints: cutAt(journey.stints, at),
  };
}
