import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {BIND, hoursContext, logbook, monday} from '../../test/days';
import {ACTIVITIES, forgottenEnd, isAllowed, totalsOn} from '..';

const started = () => logbook().at(monday('08:00'), 'start');
const typesOf = records =>
  records.map(({kind, payload}) => payload.type ?? payload.step ?? kind);
const breaking = rule => expect.objectContaining({rule});

test('the state machine allows these moves and no others', () => {
  const moves = ['start_day', 'working', ...ACTIVITIES, 'end_day'];
  const from = state => moves.filter(move => isAllowed(state, move));
  expect(from('off')).toEqual(['start_day']);
  expect(from('working')).toEqual([...ACTIVITIES, 'end_day']);
  ACTIVITIES.forEach(activity => expect(from(activity)).toEqual(['working']));
});

test.each([
  ['no_open_day', [], {type: 'start_activity', activity: 'meal'}],
  ['day_already_open', ['start'], {type: 'start_day', bind: BIND}],
  ['day_still_open', ['start'], {type: 'logout'}],
  ['activity_still_running', ['start', 'meal'], {type: 'end_day'}],
  ['trip_still_open', ['start', 'driving', 'working'], {type: 'end_day'}],
  ['no_open_trip', ['start'], {type: 'end_trip', endOdometer: 5}],
  ['odometer_needed', ['start'], {type: 'start_activity', activity: 'driving'}],
  [
    'odometer_below_start',
    ['start', 'driving'],
    {type: 'end_trip', endOdometer: 999},
  ],
  [
    'end_before_start',
    ['start'],
    {type: 'end_day_earlier', at: monday('07:00')},
  ],
  ['end_in_future', ['start'], {type: 'end_day_earlier', at: monday('23:00')}],
])('a tap is turned down with %s', (rule, moves, tap) => {
  const book = moves.reduce(
    (each, move) => each.at(monday('08:00'), move),
    logbook(),
  );
  expect(() => book.tap(monday('09:00'), tap)).toThrow(breaking(rule));
});

test('one tap switches activity through working, and a double tap records once', () => {
  const book = started().at(monday('09:00'), 'loading');
  const meal = {type: 'start_activity', activity: 'meal'};
  const records = book.tap(monday('10:00'), meal);
  expect(typesOf(records)).toEqual(['working', 'meal']);
  expect(records[0].payload.at).toBe(records[1].payload.at);
  expect(book.tap(monday('10:00'), meal)).toEqual([]);
});

test('a trip stays open through a break, and ending it while driving is one record', () => {
  const book = started()
    .at(monday('09:00'), 'driving')
    .at(monday('10:00'), 'pause')
    .at(monday('11:00'), 'driving');
  expect(book.records.filter(record => record.payload.trip)).toHaveLength(1);
  expect(
    typesOf(book.tap(monday('12:00'), {type: 'end_trip', endOdometer: 1000})),
  ).toEqual(['trip_end']);
  expect(book.day()).toMatchObject({
    state: 'working',
    since: monday('12:00'),
    openTrip: null,
  });
});

test('a corrected start reading is flagged, and an unchanged one is not', () => {
  const flagsWith = startOdometer => {
    const book = started().at(monday('09:00'), 'driving');
    book.tap(monday('10:00'), {
      type: 'end_trip',
      startOdometer,
      endOdometer: 1100,
    });
    return book.day().steps.at(-1).flags;
  };
  expect(flagsWith(900)).toEqual(['odometer']);
  expect(flagsWith(1000)).toEqual([]);
});

test.each([
  ['09:55:00', {lat: 52.5, lng: 13.4, gpsWeak: false}],
  ['09:54:59', {lat: null, lng: null, gpsWeak: true}],
])('an action at 10:00 with a fix from %s is stamped %o', (fixTime, stamp) => {
  const lastFix = {lat: 52.5, lng: 13.4, accuracyM: 10, at: monday(fixTime)};
  const [event] = started().tap(
    monday('10:00'),
    {type: 'start_activity', activity: 'rest'},
    {lastFix},
  );
  expect(event.payload).toMatchObject(stamp);
});

test.each([undefined, 'ab', '  a  ', 'x'.repeat(201)])(
  '"other" is not saved with the note %j',
  note => {
    expect(() =>
      started().tap(monday('09:00'), {
        type: 'start_activity',
        activity: 'other',
        note,
      }),
    ).toThrow(/note/);
  },
);

test('a note can be deleted for 10 minutes', () => {
  const book = started().at(monday('09:00'), 'other');
  const notedEvent = book.records.at(-1);
  const deleteAt = time =>
    book.tap(
      monday(time),
      {type: 'delete_note', eventId: notedEvent.id},
      {notedEvent},
    );
  expect(() => deleteAt('09:10:01')).toThrow(breaking('note_too_old'));
  expect(typesOf(deleteAt('09:10:00'))).toEqual(['note_deleted']);
  expect(book.day()).toMatchObject({state: 'other', since: monday('09:00')});
});

test('"Arrived" and the geofence share one visit, which the end of the day closes', () => {
  const book = started();
  const arrival = {type: 'visit', siteId: randomUUID(), step: 'arrived'};
  const [arrived] = book.tap(monday('09:00'), {...arrival, source: 'manual'});
  expect(book.tap(monday('09:01'), {...arrival, source: 'geofence'})).toEqual(
    [],
  );
  const closing = book.tap(monday('10:00'), {type: 'end_day'});
  expect(typesOf(closing)).toEqual(['left', 'end_day']);
  expect(closing[0].payload.visitId).toBe(arrived.payload.visitId);
});

test('after a night in the cab, the day can end when the rest began', () => {
  const book = started()
    .at(monday('09:00'), 'driving')
    .at(monday('20:00'), 'meal')
    .at(monday('21:00'), 'rest');
  expect(forgottenEnd(book.day(), monday('00:00', 1))).toBeNull();
  const {suggestedAt} = forgottenEnd(book.day(), monday('05:00', 1));
  expect(suggestedAt).toBe(monday('20:00'));

  const closing = book.tap(monday('05:00', 1), {
    type: 'end_day_earlier',
    at: suggestedAt,
    endOdometer: 1600,
  });
  expect(typesOf(closing)).toEqual(['working', 'trip_end', 'end_day']);
  expect(book.journeys()[0].steps.flatMap(step => step.flags)).toEqual([
    'late_end',
  ]);
  expect(totalsOn('2026-03-02', book.journeys(), hoursContext())).toEqual({
    workedMin: 720,
    breakMin: 0,
    overtimeMin: 240,
  });
});

test("Friday's day, still open on Monday, gets its real hours and nothing after", () => {
  const book = logbook().at(monday('08:00', 4), 'start');
  expect(forgottenEnd(book.day(), monday('07:00', 7))).toEqual({
    suggestedAt: null,
  });
  book.at(monday('07:00', 7), 'loading');
  book.tap(monday('07:30', 7), {
    type: 'end_day_earlier',
    at: monday('16:30', 4),
  });
  expect(book.day()).toBeNull();
  expect(
    totalsOn('2026-03-06', book.journeys(), hoursContext()).workedMin,
  ).toBe(510);
});
