import {
  clockChange,
  MINUTE_MS,
  timeBetween,
  type ClockReading,
} from '@dayhaul/core';
import type {Cancel} from '../device';
import {describeNotice} from '../i18n/describeNotice';
import {selectOpenJourney} from '../redux/selectors';
import type {RootState} from '../redux/store';
import type {Session} from '../session/session';
import {cancelAll} from '../utils/cancelAll';
import {readClock} from '../utils/readClock';
import {watch} from './watch';

const NOTICE = 'trackingStopped';
const WARN_AFTER_MS = 10 * MINUTE_MS;
const POSTPONE_EVERY_MS = 4 * MINUTE_MS;

// Not yet knowing the permission must not cancel the last run's warning.
const shouldTrack = (state: RootState): boolean =>
  state.location.granted !== false && selectOpenJourney(state) !== null;

/**
 * An app that was killed cannot say so. So the phone holds a warning all day,
 * and the app keeps postponing it for as long as it is tracking.
 */
export function warnIfTrackingStops(session: Session): Cancel {
  const {notifications} = session.device;
  return watch(session.store, shouldTrack, wanted => {
    if (wanted) {
      return keepPostponing(session);
    }
    void notifications.cancel(NOTICE);
    void notifications.dismiss(NOTICE);
  });
}

function keepPostponing({device, store}: Session): Cancel {
  const {clock, lifecycle, notifications} = device;
  let postponed: ClockReading = {now: -Infinity};
  let cancelNext: Cancel | undefined;
  const passedMs = (): number => timeBetween(postponed, readClock(clock));
  // The phone's alarms go by its clock, so setting it makes the warning early or late.
  const clockWasSet = (): boolean =>
    Boolean(clockChange(postponed, readClock(clock)));

  function postpone(): void {
    postponed = readClock(clock);
    void notifications.schedule(
      describeNotice(NOTICE),
      postponed.now + WARN_AFTER_MS,
    );
    void notifications.dismiss(NOTICE);
    cancelNext?.();
    cancelNext = clock.schedule(POSTPONE_EVERY_MS, () => {
      // A timer this late means that the system had suspended the app.
      const late = passedMs() >= WARN_AFTER_MS;
      if (!late || lifecycle.isInForeground()) {
        postpone();
      }
    });
  }

  // The background job starts the app too, with no location. Only a fix or the screen proves more.
  function onSignOfTracking(sign: boolean): void {
    if (sign && (passedMs() >= POSTPONE_EVERY_MS || clockWasSet())) {
      postpone();
    }
  }

  function withdrawIfEarly(id: string): void {
    if (id === NOTICE && clockWasSet() && passedMs() < WARN_AFTER_MS) {
      postpone();
    }
  }

  onSignOfTracking(lifecycle.isInForeground());
  return cancelAll(
    notifications.onShown(withdrawIfEarly),
    lifecycle.subscribe(onSignOfTracking),
    watch(
      store,
      state => state.location.lastFix,
      fix => onSignOfTracking(fix !== null),
    ),
    () => cancelNext?.(),
  );
}
