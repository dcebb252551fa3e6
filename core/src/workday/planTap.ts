import {MINUTE_MS, toInstant} from '../calendar';
import type {EventPayload, VisitPayload} from '../wire/payloads';
import type {OpenVisit, Progress} from './progress';
import {isAllowed} from './states';
import {
  RuleBroken,
  type Draft,
  type Rule,
  type Tap,
  type TapContext,
  type TapOf,
} from './taps';

const FRESH_FIX_MS = 5 * MINUTE_MS;
const NOTE_DELETION_MS = 10 * MINUTE_MS;

type DayContext = TapContext & {day: Progress};

/** When a day is ended afterwards, its closing records carry the time given. */
type Backdating = {at: string; lateEnd: true} | undefined;

/**
 * The records that a tap makes, in order. Throws `RuleBroken` when it is not
 * allowed, and gives none when it asks for what is already so, as a double tap does.
 */
export function planTap(tap: Tap, context: TapContext): Draft[] {
  const {day} = context;
  switch (tap.type) {
    case 'message':
      return [
        {
          kind: 'message',
          payload: {
            driverId: tap.driverId,
            body: tap.body,
            photoId: tap.photoId,
          },
        },
      ];
    case 'logout':
      demand(day === null, 'day_still_open');
      return [{kind: 'logout', payload: {}}];
    case 'checklist': {
      const {journeyId, templateId, answers} = tap;
      return [
        {
          kind: 'checklist',
          payload: {journeyId, templateId, answers, at: toInstant(context.now)},
        },
      ];
    }
    case 'delete_note':
      return deleteNote(context);
    case 'start_day':
      demand(day === null, 'day_already_open');
      return [
        event(context, {
          journeyId: context.newId(),
          type: 'start_day',
          bind: tap.bind,
        }),
      ];
  }

  demand(day !== null, 'no_open_day');
  const inDay = {...context, day};
  switch (tap.type) {
    case 'start_activity':
      return startActivity(tap, inDay);
    case 'end_activity':
      return endActivity(inDay);
    case 'end_trip':
      return [endTrip(tap, inDay)];
    case 'visit':
      return visit(tap, inDay);
    case 'end_day':
      demand(day.openTrip === null, 'trip_still_open');
      demand(isAllowed(day.state, 'end_day'), 'activity_still_running');
      return endDay(inDay);
    case 'end_day_earlier':
      return endDayEarlier(tap, inDay);
  }
}

export function canDeleteNote(eventAt: string, now: number): boolean {
  return Math.abs(now - Date.parse(eventAt)) <= NOTE_DELETION_MS;
}

export function isFixFresh(fixAt: number, now: number): boolean {
  return Math.abs(now - fixAt) <= FRESH_FIX_MS;
}

function startActivity(
  {activity, note, startOdometer}: TapOf<'start_activity'>,
  context: DayContext,
): Draft[] {
  const {journeyId, state, openTrip} = context.day;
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
    event(context, {journeyId, type: activity, note, trip}),
  ];
}

function endActivity(context: DayContext, backdating?: Backdating): Draft[] {
  const {journeyId, state} = context.day;
  return isAllowed(state, 'working')
    ? [event(context, {journeyId, type: 'working', ...backdating})]
    : [];
}

function endTrip(
  reading: Omit<TapOf<'end_trip'>, 'type'>,
  {day, now}: DayContext,
  backdating?: Backdating,
): Draft {
  demand(day.openTrip !== null, 'no_open_trip');
  const {
    endOdometer,
    note,
    startOdometer = day.openTrip.startOdometer,
  } = reading;
  demand(endOdometer >= startOdometer, 'odometer_below_start');
  return {
    kind: 'trip_end',
    payload: {
      journeyId: day.journeyId,
      tripId: day.openTrip.id,
      at: toInstant(now),
      endOdometer,
      startOdometer:
        startOdometer === day.openTrip.startOdometer
          ? undefined
          : startOdometer,
      note: note || undefined,
      ...backdating,
    },
  };
}

function endDay(context: DayContext, backdating?: Backdating): Draft[] {
  const {journeyId, openVisits} = context.day;
  const at = backdating ? Date.parse(backdating.at) : context.now;
  return [
    ...openVisits.map(open => leave(journeyId, open, at, 'manual')),
    event(context, {journeyId, type: 'end_day', ...backdating}),
  ];
}

function endDayEarlier(
  {at, endOdometer}: TapOf<'end_day_earlier'>,
  live: DayContext,
): Draft[] {
  demand(at >= live.day.startedAt, 'end_before_start');
  demand(at <= live.now, 'end_in_future');
  // Where the phone is now says nothing about where it was then.
  const context = {...live, lastFix: null};
  const backdating: Backdating = {at: toInstant(at), lateEnd: true};
  const drafts = endActivity(context, backdating);
  if (context.day.openTrip) {
    demand(endOdometer !== undefined, 'odometer_needed');
    drafts.push(endTrip({endOdometer}, context, backdating));
  }
  return [...drafts, ...endDay(context, backdating)];
}

function visit(tap: TapOf<'visit'>, {day, now, newId}: DayContext): Draft[] {
  const {siteId, step, source, at = now} = tap;
  const {journeyId} = day;
  const open = day.openVisits.find(candidate => candidate.siteId === siteId);
  if (step === 'left') {
    return open ? [leave(journeyId, open, at, source)] : [];
  }
  return open
    ? []
    : [
        {
          kind: 'visit',
          payload: {
            journeyId,
            visitId: newId(),
            siteId,
            step,
            source,
            at: toInstant(at),
          },
        },
      ];
}

function leave(
  journeyId: string,
  {visitId, siteId, arrivedAt}: OpenVisit,
  at: number,
  source: VisitPayload['source'],
): Draft {
  return {
    kind: 'visit',
    payload: {
      journeyId,
      visitId,
      siteId,
      step: 'left',
      source,
      at: toInstant(Math.max(at, arrivedAt)),
    },
  };
}

function deleteNote(context: TapContext): Draft[] {
  const {notedEvent} = context;
  if (!notedEvent?.payload.note) {
    return [];
  }
  const {journeyId, at} = notedEvent.payload;
  demand(canDeleteNote(at, context.now), 'note_too_old');
  return [
    event(context, {journeyId, type: 'note_deleted', eventId: notedEvent.id}),
  ];
}

function event(
  {now, lastFix}: TapContext,
  fields: Pick<EventPayload, 'journeyId' | 'type'> & Partial<EventPayload>,
): Draft {
  const fix = lastFix && isFixFresh(lastFix.at, now) ? lastFix : null;
  return {
    kind: 'event',
    payload: {
      at: toInstant(now),
      lat: fix?.lat ?? null,
      lng: fix?.lng ?? null,
      gpsWeak: fix === null,
      ...fields,
    },
  };
}

function demand(holds: boolean, rule: Rule): asserts holds {
  if (!holds) {
    throw new RuleBroken(rule);
  }
}
