import type {Cancel} from '../device';

/** Starts work once its cache has been read, so that a slow read never replaces a fresh answer. */
export function startFromCache<Value>(
  reading: Promise<Value | undefined>,
  start: (cached: Value | undefined) => Cancel[],
): Cancel {
  let stops: Cancel[] | null = [];
  void reading
    .catch(() => undefined)
    .then(cached => {
      stops &&= start(cached);
    });
  return () => {
    stops?.forEach(stop => stop());
    stops = null;
  };
}
