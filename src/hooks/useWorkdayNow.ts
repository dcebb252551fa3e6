import {useSession} from '../context/SessionContext';
import {workdayNow} from '../redux/workdaySelectors';
import {useNow} from './useNow';

/** As `useNow`, for whatever is compared with a journey's times. */
export function useWorkdayNow(everyMs: number): number {
  const {store, device} = useSession();
  useNow(everyMs);
  return workdayNow(store.getState(), device.clock);
}
