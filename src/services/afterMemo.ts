import type {Cancel} from '../device';
import type {MemoName} from '../outbox';
import type {Session} from '../session/session';

/** Starts work once its cache has been read, so that a slow read never replaces a fresh answer. */
export function afterMemo<Value>(
  {outbox}: Session,
  name: MemoName,
  start: (cached: Value | undefined) => Cancel[],
): Cancel {
  let stops: Cancel[] | null = [];
  void outbox.memos
    .read<Value>(name)
    .catch(() => undefined)
    .then(cached => {
      stops &&= start(cached);
    });
  return () => {
    stops?.forEach(stop => stop());
    stops = null;
  };
}
