import {useSession} from '../context/SessionContext';
import {looksForgotten, workdayNow} from '../redux/workdaySelectors';
import {questionToggled} from '../redux/workdaySlice';

/** To be asked before work is recorded. In a day that looks forgotten, it says no and puts that question. */
export function useMayWork(): () => boolean {
  const {store, device} = useSession();
  return () => {
    const state = store.getState();
    const forgotten = looksForgotten(state, workdayNow(state, device.clock));
    if (forgotten) {
      store.dispatch(questionToggled(true));
    }
    return !forgotten;
  };
}
