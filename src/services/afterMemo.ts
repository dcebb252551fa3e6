import type {Cancel} from '../device';
import type {StoredValueKey} from '../storage/storedValues';
import type {Session} from '../session/session';

/** Starts work once its cache has been read, so that a slow read never replaces a fresh answer. */
export function afterMemo<Value>(
  {outbox}: Session,
  name: StoredValueKey,
  start: (cached: Value | undefined) => Cancel[],
): Cancel {
  let stops: Cancel[] | null = [];
  void outbox.storedValues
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
