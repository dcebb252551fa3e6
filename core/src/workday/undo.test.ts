import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {BIND, hoursContext, logbook, monday} from '../../test/days';
import {
  DEFAULT_WORK_RULE,
  drivingLeftMs,
  extendJourney,
  extendProgress,
  MINUTE_MS,
  replayJourney,
  startReading,
  timelineOn,
  totalsOn,
} from '..';

const MONDAY = '2026-03-02';
const undo = (book, time) =>
  book.tap(monday(time), {
    type: 'undo',
    recordId: book.day().lastTap.recordIds[0],
  });
const drivingLeftMin = (book, time) =>
  drivingLeftMs(book.day(), book.journeys(), DEFAULT_WORK_RULE, monday(time)) /
  MINUTE_MS;
const flagsOf = journey => journey.steps.flatMap(step => step.flags);
const pausedAfter300 = () =>
  logbook()
    .at(monday('05:00'), 'start')
    .at(monday('05:00'), 'driving')
    .at(monday('10:00'), 'pause');

test('undoing a switch names both of its records, and what ran before runs on unbroken', () => {
  const book = logbook()
    .at(monday('08:00'), 'start')
    .at(monday('09:00'), 'waiting');
  const slip = book.tap(monday('10:00'), {
    type: 'start_activity',
    activity: 'rest',
  });
  const [record] = undo(book, '10:10');
  expect(record.payload.undoes).toEqual(slip.map(({id}) => id));
  expect(book.day()).toMatchObject({state: 'waiting', since: monday('09:00')});
  expect(book.records.reduce(extendJourney, null)).toEqual(book.day());

  book.at(monday('11:00'), 'end');
  const context = {
    ...hoursContext(),
    names: {vehicles: [], sites: [], templates: []},
    flags: {},
  };
  expect(totalsOn(MONDAY, book.journeys(), context)).toMatchObject({
    workedMin: 180,
    breakMin: 0,
  });
  expect(
    timelineOn(MONDAY, book.journeys(), context).slice(1, 3),
  ).toMatchObject([
    {type: 'waiting', durationMin: 120, undone: undefined},
    {type: 'rest', durationMin: null, undone: true, flags: []},
  ]);
});

test.each([
  ['and is undone', book => undo(book, '10:20:01')],
  ['and Pause a second later', book => book.at(monday('10:20:01'), 'pause')],
])('End pause is tapped by mistake %s: it is one break', (_, mend) => {
  const book = pausedAfter300().at(monday('10:20'), 'working');
  mend(book);
  expect(drivingLeftMin(book, '10:29')).toBe(30);
  expect(drivingLeftMin(book, '10:31')).toBe(330);
});

test('a double tap undoes one tap, and a second undo the one before', () => {
  const book = pausedAfter300().at(monday('10:01'), 'meal');
  const tap = {type: 'undo', recordId: book.records.at(-1).id};
  book.tap(monday('10:02'), tap);
  expect(book.tap(monday('10:02'), tap)).toEqual([]);
  expect(book.day().state).toBe('pause');
  undo(book, '10:03');
  expect(book.day()).toMatchObject({state: 'driving', since: monday('05:00')});
  expect(() => undo(book, '10:04')).toThrow('too_late_to_undo');
  expect(flagsOf(book.day())).toEqual([]);
});

test('undoing the driving that opened a trip removes the trip, and a visit in between stands', () => {
  const book = logbook()
    .at(monday('08:00'), 'start')
    .at(monday('09:00'), 'driving');
  book.tap(monday('09:01'), {
    type: 'visit',
    siteId: randomUUID(),
    step: 'arrived',
    source: 'geofence',
  });
  undo(book, '09:02');
  expect(book.day()).toMatchObject({
    state: 'working',
    openTrip: null,
    lastTap: null,
    openVisits: [{}],
  });
});

test('a mistyped trip end is undone: the trip is open again, and its reading is gone', () => {
  const book = logbook()
    .at(monday('08:00'), 'start')
    .at(monday('09:00'), 'driving');
  book.tap(monday('11:00'), {type: 'end_trip', endOdometer: 2150});
  undo(book, '11:01');
  expect(book.day()).toMatchObject({
    state: 'driving',
    since: monday('09:00'),
    openTrip: {startOdometer: 1000},
  });
  expect(startReading(BIND, [], book.journeys())).toBeNull();
  book.tap(monday('11:02'), {type: 'end_trip', endOdometer: 1150});
  expect(startReading(BIND, [], book.journeys())).toBe(1150);
});

test('an undo that is late, not of the last tap or after the end changes nothing, and is flagged', () => {
  const forged = (book, time) => {
    const [start, loading] = book.records;
    book.add(monday(time), {
      kind: 'event',
      payload: {...start.payload, type: 'undo', undoes: [loading.id]},
    });
    return book.journeys()[0];
  };
  const loading = () =>
    logbook().at(monday('08:00'), 'start').at(monday('09:00'), 'loading');
  for (const journey of [
    forged(loading(), '09:10:01'),
    forged(loading().at(monday('09:01'), 'meal'), '09:02'),
    forged(loading().at(monday('09:01'), 'end'), '09:02'),
  ]) {
    expect(journey.steps.some(step => step.undone)).toBe(false);
    expect(flagsOf(journey)).toEqual(['out_of_sequence']);
  }
});

test('an undo that arrives before its tap takes effect when the tap does', () => {
  const book = logbook()
    .at(monday('08:00'), 'start')
    .at(monday('09:00'), 'rest');
  undo(book, '09:01');
  const [start, rest, undoing] = book.records;
  const early = replayJourney([start, undoing]);
  expect(extendProgress(early, rest)).toBeNull();
  expect(extendJourney(early, rest)).toEqual(book.day());
});

test('Change vehicle ends the journey and starts the next at one instant, and driving time carries over', () => {
  const book = pausedAfter300();
  const change = {type: 'change_vehicle', bind: {...BIND, plate: 'B-CD 456'}};
  expect(() => book.tap(monday('10:05'), change)).toThrow('trip_still_open');
  book.tap(monday('10:05'), {type: 'end_trip', endOdometer: 1400});
  book.tap(monday('10:10'), change);
  expect(book.journeys()).toMatchObject([
    {endedAt: monday('10:10')},
    {startedAt: monday('10:10'), state: 'working', bind: change.bind},
  ]);
  expect(book.journeys().flatMap(flagsOf)).toEqual([]);
  expect(drivingLeftMin(book, '10:15')).toBe(30);
});
