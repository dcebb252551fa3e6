import {
  CLOCK_TOLERANCE_MS,
  clockChange,
  journeysMovingWith,
  MINUTE_MS,
  movesJourney,
} from '@dayhaul/core';
import type {AxiosResponse} from 'axios';
import type {Cancel} from '../device';
import {selectJourneys, selectOpenJourney} from '../redux/selectors';
import {clockAgreed, clockWasSet} from '../redux/workdaySlice';
import type {Session} from '../session/session';
import {cancelAll} from '../utils/cancelAll';
import {readClock} from '../utils/readClock';
import {watch} from './watch';

/** Notes when the phone's clock agrees with the server's, and when it is set during a day. */
export function followPhoneClock(session: Session): Cancel {
  const {device, http, store} = session;
  const {clock, lifecycle, log} = device;
  let setting = readClock(clock);
  let cancelLook: Cancel | undefined;

  function compareWithServer(response: AxiosResponse): AxiosResponse {
    const reading = readClock(clock);
    const aheadMs = reading.now - Date.parse(response.headers.date);
    const {agreedClock} = store.getState().workday;
    const known = agreedClock && clockChange(agreedClock, reading) === 0;
    if (reading.uptime && !known && Math.abs(aheadMs) <= CLOCK_TOLERANCE_MS) {
      store.dispatch(clockAgreed(reading));
    }
    return response;
  }

  function look(): void {
    cancelLook?.();
    const state = store.getState();
    const journey = selectOpenJourney(state);
    if (!journey) {
      return;
    }
    const reading = readClock(clock, state.workday.agreedClock);
    if (reading.uptime && clockChange(setting, reading) !== 0) {
      setting = reading;
      store.dispatch(clockWasSet());
    }
    const earlier = journeysMovingWith(journey, selectJourneys(state), reading);
    // Without a record, a day begun on a wrong clock would keep its wrong date until the next tap.
    if (movesJourney(journey, reading) || earlier.length > 0) {
      session
        .record({type: 'clock_set'})
        .catch(error => log.warn('clock change not recorded', error));
    }
    if (lifecycle.isInForeground()) {
      cancelLook = clock.schedule(MINUTE_MS, look);
    }
  }

  const interceptor = http.interceptors.response.use(compareWithServer);
  return cancelAll(
    () => http.interceptors.response.eject(interceptor),
    () => cancelLook?.(),
    lifecycle.subscribe(look),
    // Timers stall in the background, while fixes keep coming.
    watch(
      store,
      state => [
        selectOpenJourney(state)?.journeyId,
        selectJourneys(state).filter(({endedAt}) => endedAt !== null).length,
        state.workday.agreedClock,
        state.location.lastFix,
      ],
      look,
    ),
  );
}
