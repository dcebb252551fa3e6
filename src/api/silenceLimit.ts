import {getAdapter, type AxiosInstance} from 'axios';
import type {Cancel, Device} from '../device';

const SILENCE_MS = 15_000;
/**
 * The phone buffers a body and reports it sent at once, so nothing shows that
 * it is still leaving. It is given the time that it takes at 4 kbit/s.
 */
const MS_PER_KILOBYTE = 2000;
/**
 * axios's own timeout is the whole call's on Android and idle time on iOS, so
 * it is left to end only those calls whose timers stall in the background.
 */
const LAST_RESORT_MS = 15 * 60_000;

interface Call {
  bodyBytes: number;
  movedAt: number;
  abort(): void;
}

/** Has the instance give a call up when it falls silent, and never for being slow. */
export function limitSilence(
  http: AxiosInstance,
  {clock, network}: Pick<Device, 'clock' | 'network'>,
): Cancel {
  const send = getAdapter(http.defaults.adapter);
  const calls = new Set<Call>();

  http.defaults.adapter = config => {
    const controller = new AbortController();
    const body: string | ArrayBuffer = config.data ?? '';
    const call: Call = {
      bodyBytes: typeof body === 'string' ? body.length : body.byteLength,
      movedAt: 0,
      abort: () => controller.abort(),
    };
    let cancelTimer: Cancel = () => {};

    function noteMovement(): void {
      cancelTimer();
      // axios can report progress after the end.
      if (calls.has(call)) {
        call.movedAt = clock.now();
        cancelTimer = clock.schedule(allowedSilenceMs(calls), call.abort);
      }
    }

    calls.add(call);
    noteMovement();
    config.signal?.addEventListener?.('abort', call.abort);
    return send({
      onUploadProgress: noteMovement,
      onDownloadProgress: noteMovement,
      ...config,
      signal: controller.signal,
      timeout: LAST_RESORT_MS,
    }).finally(() => {
      config.signal?.removeEventListener?.('abort', call.abort);
      calls.delete(call);
      cancelTimer();
    });
  };

  // A call that sat out a gap in the signal must not waste the next spell.
  return network.subscribe(online =>
    calls.forEach(call => {
      if (online && clock.now() - call.movedAt >= SILENCE_MS) {
        call.abort();
      }
    }),
  );
}

/** A call may be queued behind the bodies of all the others. */
function allowedSilenceMs(calls: Set<Call>): number {
  const bytes = [...calls].reduce((sum, call) => sum + call.bodyBytes, 0);
  return SILENCE_MS + Math.floor(bytes / 1000) * MS_PER_KILOBYTE;
}
