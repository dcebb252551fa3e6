import type {Cancel} from '../device';

export function cancelAll(...cancels: Cancel[]): Cancel {
  return () => cancels.forEach(cancel => cancel());
}
