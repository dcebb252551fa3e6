import {planReminders, timeIn, type Reminder} from '@dayhaul/core';
import {addListener, createSelector} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {Cancel} from '../device';
import {describeNotice} from '../i18n/describeNotice';
import type {StoredValueKey} from '../storage/storedValues';
import {
  selectAdjustmentsOf,
  selectCountedJourneysOf,
} from '../redux/journeySelectors';
import {
  selectJourneys,
  selectOpenJourney,
  selectOutbox,
} from '../redux/selectors';
import type {RootState} from '../redux/store';
import {clockWasSet} from '../redux/workdaySlice';
import type {Session} from '../session/session';
import {readClock} from '../utils/readClock';
import {startFromCache} from './startFromCache';
import {watch} from './watch';

const CACHE_KEY: StoredValueKey = 'cache/reminders';
const KINDS: Reminder['kind'][] = ['take_break', 'overtime'];
const cacheSchema = z.array(
  z.object({kind: z.enum(KINDS), key: z.string(), at: z.number()}),
);

/** The reminders that the driver wants, whether still to come or already due. */
export const selectRemindersAt = createSelector(
  selectJourneys,
  selectCountedJourneysOf,
  selectAdjustmentsOf,
  (state: RootState) => state.profile.me,
  (state: RootState) => state.settings.remindersOn,
  (journeys, counted, adjustments, me, remindersOn) =>
    (now: number): Reminder[] => {
      if (!me || !remindersOn) {
        return [];
      }
      const {standardChanges, workRule} = me;
      const {timezone} = me.company;
      const context = {timezone, standardChanges, adjustments, now};
      return planReminders(journeys, workRule, context, counted);
    },
);

/** A checklist or a visit leaves the stints as they are, so it plans nothing again. */
const selectPlanInputs = (state: RootState): unknown[] => [
  state.profile.me,
  state.settings.remindersOn,
  state.adjustments,
  selectOutbox(state).entries.refusedIds().length,
  ...selectJourneys(state).map(journey => journey.stints),
];

/** Hands reminders to the phone ahead of time, so that they fire with the app closed. */
export function scheduleReminders(session: Session): Cancel {
  const {device, store, storedValues, userId} = session;
  const {clock, lifecycle, notifications} = device;
  /** The last of each kind that the phone was given. One whose time has passed has fired. */
  let given: Reminder[] = [];

  function give(
    kind: Reminder['kind'],
    planned: Reminder[],
    now: number,
  ): Reminder | undefined {
    const wanted = planned.find(reminder => reminder.kind === kind);
    const fired = given.find(last => last.kind === kind && last.at <= now);
    if (!wanted) {
      void notifications.cancel(kind);
    } else if (wanted.at > now || wanted.key !== fired?.key) {
      void notifications.schedule(describeNotice(kind), wanted.at);
      return wanted;
    }
    return fired;
  }

  function plan(): void {
    const state = store.getState();
    const reading = readClock(clock, state.workday.agreedClock);
    const {now} = reading;
    const journeyNow = timeIn(selectOpenJourney(state), reading);
    // The phone's alarms go by its clock, however that is set.
    const planned = selectRemindersAt(
      state,
      userId,
    )(journeyNow).map(reminder => ({
      ...reminder,
      at: reminder.at - journeyNow + now,
    }));
    const before = JSON.stringify(given);
    given = KINDS.flatMap(kind => give(kind, planned, now) ?? []);
    if (JSON.stringify(given) !== before) {
      storedValues.tryToWrite(CACHE_KEY, given);
    }
  }

  return startFromCache(storedValues.read(CACHE_KEY, cacheSchema), stored => {
    given = stored ?? [];
    return [
      watch(store, selectPlanInputs, plan),
      store.dispatch(addListener({actionCreator: clockWasSet, effect: plan})),
      // The clock, or the permission for notifications and exact alarms, may have changed.
      lifecycle.subscribe(inForeground => inForeground && plan()),
      () => KINDS.forEach(kind => notifications.cancel(kind)),
    ];
  });
}
