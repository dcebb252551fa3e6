import {toInstant} from '../calendar';
import type {Bind, EventPayload} from '../wire/payloads';
import {followClock, readingOf, timeIn} from './clock';
import {planClockRecords} from './planClockRecords';
import {planEvent} from './planEvent';
import {planDeparture, planVisit} from './planVisit';
import {endsOf} from './replay';
import {isAllowed} from './states';
import {
  RuleBroken,
  type JourneyContext,
  type PlannedItem,
  type Rule,
  type Tap,
  type TapContext,
  type TapOf,
} from './taps';
import {canTakeBack} from './undo';

/** When a day is ended afterwards, its closing records carry the time given. */
type Backdating = {at: string; lateEnd: true} | undefined;

/**
 * The records that a tap makes, in order. Throws `RuleBroken` when it is not
 * allowed, and gives none when it asks for what is already so, as a double tap does.
 */
export function planTap(tap: Tap, context: TapContext): PlannedItem[] {
  const asked = planAsked(tap, context);
  return [...planClockRecords(tap, asked, context), ...asked];
}

function planAsked(tap: Tap, context: TapContext): PlannedItem[] {
  const {journey} = context;
  switch (tap.type) {
    case 'message': {
      const {driverId, body, photoId, adjustment} = tap;
      return [
        {kind: 'message', payload: {driverId, body, photoId, adjustment}},
      ];
    }
    case 'logout':
      demand(journey === null, 'day_still_open');
      return [{kind: 'logout', payload: {}}];
    case 'checklist': {
      const {journeyId, templateId, tripId, answers} = tap;
      const at = toInstant(context.now);
      return [
        {
          kind: 'checklist',
          payload: {journeyId, templateId, tripId, answers, at},
        },
      ];
    }
    case 'delete_note':
      return deleteNote(context);
    case 'end_day_again':
      return endDayAgain(tap, context);
    case 'start_day':
      demand(journey === null, 'day_already_open');
      return [startDay(tap.bind, context)];
  }

  demand(journey !== null, 'no_open_day');
  const inJourney = {...context, journey};
  switch (tap.type) {
    case 'start_activity':
      return startActivity(tap, inJourney);
    case 'end_activity':
      return endActivity(inJourney);
    case 'end_trip':
      return [endTrip(tap, inJourney)];
    case 'visit':
      return planVisit(tap, inJourney);
    case 'end_day':
      return endDay(tap, inJourney);
    case 'end_day_earlier':
      return endDayEarlier(tap, inJourney);
    case 'change_vehicle':
      return [
        ...endDay({...tap, withActivity: true}, inJourney),
        startDay(tap.bind, context),
      ];
    case 'undo':
      return undo(tap, inJourney);
    case 'clock_set':
      return [];
  }
}

function startDay(bind: Bind, context: TapContext): PlannedItem {
  return planEvent(context, {
    journeyId: context.newId(),
    type: 'start_day',
    bind,
  });
}

function startActivity(
  {activity, note, startOdometer}: TapOf<'start_activity'>,
  context: JourneyContext,
): PlannedItem[] {
  const {journeyId, state, openTrip} = context.journey;
  // A second "other" is new work with a note of its own; its form's id stops a double tap.
  if (state === activity && activity !== 'other') {
    return [];
  }
  let trip: EventPayload['trip'];
  if (activity === 'driving' && openTrip === null) {
    demand(startOdometer !== undefined, 'odometer_needed');
    trip = {id: context.newId(), startOdometer};
  }
  return [
    ...endActivity(context),
    planEvent(context, {journeyId, type: activity, note, trip}),
  ];
}

function endActivity(
  context: JourneyContext,
  backdating?: Backdating,
): PlannedItem[] {
  const {journeyId, state} = context.journey;
  return isAllowed(state, 'working')
    ? [planEvent(context, {journeyId, type: 'working', ...backdating})]
    : [];
}

function endTrip(
  reading: Omit<TapOf<'end_trip'>, 'type'>,
  {journey, now}: JourneyContext,
  backdating?: Backdating,
): PlannedItem {
  demand(journey.openTrip !== null, 'no_open_trip');
  const {
    endOdometer,
    note,
    templateIds,
    startOdometer = journey.openTrip.startOdometer,
  } = reading;
  demand(endOdometer >= startOdometer, 'odometer_below_start');
  return {
    kind: 'trip_end',
    payload: {
      journeyId: journey.journeyId,
      tripId: journey.openTrip.id,
      at: toInstant(now),
      endOdometer,
      startOdometer:
        startOdometer === journey.openTrip.startOdometer
          ? undefined
          : startOdometer,
      note: note || undefined,
      templateIds,
      ...backdating,
    },
  };
}

function endDay(
  tap: Omit<TapOf<'end_day'>, 'type'>,
  context: JourneyContext,
): PlannedItem[] {
  const {openTrip, state} = context.journey;
  demand(openTrip === null, 'trip_still_open');
  demand(
    tap.withActivity || isAllowed(state, 'end_day'),
    'activity_still_running',
  );
  return [...endActivity(context), ...closeDay(tap, context)];
}

function closeDay(
  {skipped}: Pick<EventPayload, 'skipped'>,
  context: JourneyContext,
  backdating?: Backdating,
): PlannedItem[] {
  const {journey, now} = context;
  const at = backdating ? Date.parse(backdating.at) : now;
  return [
    ...journey.openVisits.map(open =>
      planDeparture(context, open, {...backdating, at, source: 'manual'}),
    ),
    planEvent(context, {
      journeyId: journey.journeyId,
      type: 'end_day',
      skipped: skipped?.length ? skipped : undefined,
      ...backdating,
    }),
  ];
}

function endDayEarlier(
  tap: TapOf<'end_day_earlier'>,
  live: JourneyContext,
): PlannedItem[] {
  const {at, endOdometer} = tap;
  demand(at >= live.journey.startedAt, 'end_before_start');
  demand(at <= timeIn(live.journey, live), 'end_in_future');
  // Where the phone is now says nothing about where it was then.
  const context = {...live, lastFix: null};
  const backdating: Backdating = {at: toInstant(at), lateEnd: true};
  const planned = endActivity(context, backdating);
  if (context.journey.openTrip) {
    demand(endOdometer !== undefined, 'odometer_needed');
    planned.push(endTrip({endOdometer}, context, backdating));
  }
  return [...planned, ...closeDay(tap, context, backdating)];
}

function endDayAgain(
  {recordId}: TapOf<'end_day_again'>,
  live: TapContext,
): PlannedItem[] {
  const journey = live.journeys.find(
    each => endsOf(each).at(-1)?.id === recordId,
  );
  if (!journey || journey.endedAt === null) {
    return [];
  }
  // If the clock has been put right since, this record moves the day, so its end must move too.
  const {correctionMs, reach} = followClock(journey.clock, live);
  const movedMs = reach === 'journey' ? correctionMs : 0;
  // Another phone's clock may yet move the start, and not the end.
  const startedHere = journey.steps[0].record.installId === live.installId;
  const context = {...live, lastFix: null};
  return [
    planEvent(context, {
      journeyId: journey.journeyId,
      type: 'end_day',
      at: toInstant(journey.endedAt + movedMs),
      lateEnd: true,
      lastedMs: startedHere ? journey.endedAt - journey.startedAt : undefined,
      skipped: endsOf(journey)[0].payload.skipped,
    }),
  ];
}

function deleteNote(context: TapContext): PlannedItem[] {
  const {notedEvent} = context;
  if (!notedEvent?.payload.note) {
    return [];
  }
  const {journeyId} = notedEvent.payload;
  demand(canTakeBack(readingOf(notedEvent), context), 'note_too_old');
  return [
    planEvent(context, {
      journeyId,
      type: 'note_deleted',
      eventId: notedEvent.id,
    }),
  ];
}

function undo(
  {recordId}: TapOf<'undo'>,
  context: JourneyContext,
): PlannedItem[] {
  const {journeyId, lastTap} = context.journey;
  if (!lastTap?.recordIds.includes(recordId)) {
    return [];
  }
  demand(canTakeBack(lastTap.made, context), 'too_late_to_undo');
  return [
    planEvent(context, {journeyId, type: 'undo', undoes: lastTap.recordIds}),
  ];
}

function demand(holds: boolean, rule: Rule): asserts holds {
  if (!holds) {
    throw new RuleBroken(rule);
  }
}
