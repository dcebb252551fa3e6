import {HOUR_MS, MINUTE_MS} from '@dayhaul/core';
import {createSelector} from '@reduxjs/toolkit';
import type {Cancel} from '../device';
import {describeNotice} from '../i18n/describeNotice';
import {
  selectJourneys,
  selectOpenJourney,
  selectOutboxStatus,
} from '../redux/selectors';
import type {RootState} from '../redux/store';
import type {Session} from '../session/session';
import {cancelAll} from '../utils/cancelAll';
import {watch} from './watch';

const SENDING_AFTER_DAY_MS = 2 * HOUR_MS;
const UNSENT_NOTICE_AFTER_MS = 30 * MINUTE_MS;

/** When End day was last tapped, which for a forgotten day is later than the day's end. */
const selectClosedAt = createSelector(selectJourneys, journeys =>
  Math.max(
    ...journeys.flatMap(({steps}) =>
      steps
        .filter(
          ({record}) =>
            record.kind === 'event' && record.payload.type === 'end_day',
        )
        .map(({record}) => Date.parse(record.createdAt)),
    ),
  ),
);

const selectNeeds = (
  state: RootState,
): Record<'journeyOpen' | 'waiting' | 'sendable' | 'located', boolean> => ({
  journeyOpen: selectOpenJourney(state) !== null,
  waiting: selectOutboxStatus(state).waiting > 0,
  sendable: selectOutboxStatus(state).sendable > 0,
  located: state.location.granted === true,
});

/**
 * Keeps the app running through the day, and afterwards for as long as the
 * day's records wait. If they stay unsent, a notification says so.
 */
export function runBackgroundService({device, store, userId}: Session): Cancel {
  const {backgroundService, clock, lifecycle, notifications} = device;
  // On a shared phone, one driver's session must not cancel another's.
  const unsent = {...describeNotice('unsent'), id: `unsent/${userId}`};
  let shown: 'onDuty' | 'sending' | null = null;
  let handedIn = false;
  let cancelDeadline: Cancel | undefined;

  function runService(notice: typeof shown): void {
    shown = notice;
    void (notice
      ? backgroundService.start(describeNotice(notice))
      : backgroundService.stop());
  }

  function update(): void {
    const {journeyOpen, waiting, sendable, located} = selectNeeds(
      store.getState(),
    );
    // A message written in the evening is no reason to wake up again.
    handedIn = !journeyOpen && (handedIn || !waiting);
    const closedAt =
      journeyOpen || handedIn ? -Infinity : selectClosedAt(store.getState());
    const sendingMs = closedAt + SENDING_AFTER_DAY_MS - clock.now();
    const afterDay = sendable && sendingMs > 0 ? 'sending' : null;

    cancelDeadline?.();
    cancelDeadline = afterDay ? clock.schedule(sendingMs, update) : undefined;

    const wanted = journeyOpen ? 'onDuty' : afterDay;
    const notice = located ? wanted : null;
    if (notice !== shown) {
      runService(notice);
    }

    const noticeAt = closedAt + UNSENT_NOTICE_AFTER_MS;
    if (journeyOpen || handedIn) {
      void notifications.cancel(unsent.id);
      void notifications.dismiss(unsent.id);
    } else if (noticeAt > clock.now()) {
      void notifications.schedule(unsent, noticeAt);
    }
  }

  return cancelAll(
    watch(store, selectNeeds, update),
    // Android refuses a start from the background, and may have ended the service since.
    lifecycle.subscribe(inForeground => inForeground && runService(shown)),
    () => {
      cancelDeadline?.();
      runService(null);
      // When the session has expired instead, the notice is what brings the driver back.
      if (selectOutboxStatus(store.getState()).logoutQueued) {
        void notifications.cancel(unsent.id);
      }
    },
  );
}
