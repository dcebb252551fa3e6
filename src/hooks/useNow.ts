import {useEffect, useReducer} from 'react';
import {useDevice} from '../context/DeviceContext';

/** The phone's time, rendering again every `everyMs` and on returning to the foreground. */
export function useNow(everyMs: number): number {
  const {clock, lifecycle} = useDevice();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => lifecycle.subscribe(tick), [lifecycle]);
  useEffect(
    () =>
      lifecycle.isInForeground()
        ? clock.schedule(everyMs - (clock.now() % everyMs), tick)
        : undefined,
    [clock, lifecycle, everyMs, ticks],
  );
  return clock.now();
}
