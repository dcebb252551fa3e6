import type {Progress} from '@dayhaul/core';
import {useEffect, useReducer} from 'react';
import {useDevice} from '../../context/DeviceContext';

const DOUBLE_TAP_MS = 500;

/** False just after a change, while the second half of a double tap could hit a new button. */
export function useSettled(changedAt: number): boolean {
  const {clock} = useDevice();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const ageMs = clock.now() - changedAt;
  const settled = ageMs < 0 || ageMs >= DOUBLE_TAP_MS;
  useEffect(() =>
    settled ? undefined : clock.schedule(DOUBLE_TAP_MS - ageMs, renderAgain),
  );
  return settled;
}

export function useSettledAfterTap({lastByHandAt, clock}: Progress): boolean {
  return useSettled(lastByHandAt - clock.shiftMs);
}
