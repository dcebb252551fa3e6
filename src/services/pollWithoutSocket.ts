import {MINUTE_MS} from '@dayhaul/core';
import type {Cancel} from '../device';
import type {Session} from '../session/session';
import {cancelAll} from '../utils/cancelAll';

const IN_FOREGROUND_MS = 10_000;

/** Some networks block WebSockets. While there is no socket, `ask` stands in for its events. */
export function pollWithoutSocket(
  {device: {clock, lifecycle}, socket}: Session,
  ask: () => void,
): Cancel {
  let cancelWait: Cancel = () => {};

  function wait(): void {
    cancelWait();
    cancelWait = clock.schedule(
      lifecycle.isInForeground() ? IN_FOREGROUND_MS : MINUTE_MS,
      () => {
        wait();
        if (socket.connectionId() === null) {
          ask();
        }
      },
    );
  }

  wait();
  return cancelAll(lifecycle.subscribe(wait), () => cancelWait());
}
