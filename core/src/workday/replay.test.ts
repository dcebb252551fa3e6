import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {hoursContext, logbook, monday} from '../../test/days';
import {replayJourney, timelineOn, toInstant} from '..';

const flagsOf = journey => journey.steps.map(step => step.flags);

function force(book, time, type) {
  const {journeyId} = book.records[0].payload;
  book.add(time, {
    kind: 'event',
    payload: {
      journeyId,
      type,
      at: toInstant(time),
      lat: null,
      lng: null,
      gpsWeak: true,
    },
  });
}

test('a day without its start is flagged, and is whole once the start arrives', () => {
  const [start, ...rest] = logbook()
    .at(monday('08:00'), 'start')
    .at(monday('09:00'), 'driving')
    .at(monday('10:00'), 'end').records;
  expect(
    flagsOf(replayJourney(rest)).every(flags =>
      flags.includes('unknown_reference'),
    ),
  ).toBe(true);
  const whole = replayJourney([...rest, start]);
  expect(flagsOf(whole).flat()).toEqual([]);
  expect(whole.startedAt).toBe(monday('08:00'));
});

test('an event that skips a step is followed and flagged; one after the end changes nothing', () => {
  const book = logbook()
    .at(monday('08:00'), 'start')
    .at(monday('09:00'), 'loading');
  force(book, monday('10:00'), 'meal');
  expect(book.day().state).toBe('meal');
  force(book, monday('11:00'), 'end_day');
  force(book, monday('12:00'), 'driving');
  expect(book.journeys()[0]).toMatchObject({
    state: 'off',
    endedAt: monday('11:00'),
  });
  expect(flagsOf(book.journeys()[0]).slice(2).flat()).toEqual(
    Array(3).fill('out_of_sequence'),
  );
});

test('a second phone carries the day on, even with its clock behind', () => {
  const records = [...logbook().at(monday('08:00'), 'start').records];
  expect(logbook(records).at(monday('07:58'), 'loading').day()).toMatchObject({
    state: 'loading',
    startedAt: monday('08:00'),
  });
});

test('the timeline names places, joins a visit, hides a deleted note and keeps to its date', () => {
  const depot = {
    id: randomUUID(),
    name: 'Depot',
    lat: 52.5,
    lng: 13.4,
    radiusM: 100,
  };
  const book = logbook().at(monday('08:00'), 'start');
  const lastFix = {...depot, accuracyM: 5, at: monday('08:30')};
  const [notedEvent] = book.tap(
    monday('08:30'),
    {type: 'start_activity', activity: 'other', note: 'Private'},
    {lastFix},
  );
  book.tap(
    monday('08:31'),
    {type: 'delete_note', eventId: notedEvent.id},
    {notedEvent},
  );
  book.tap(monday('08:40'), {
    type: 'visit',
    siteId: depot.id,
    step: 'arrived',
    source: 'manual',
  });
  book
    .at(monday('09:00'), 'driving')
    .at(monday('10:00'), 'end')
    .at(monday('08:00', 1), 'start');

  const entries = timelineOn('2026-03-02', book.journeys(), {
    ...hoursContext(),
    names: {vehicles: [], sites: [depot], templates: []},
    flags: {[book.records[0].id]: ['unverified_plate']},
  });
  expect(entries).toMatchObject([
    {
      type: 'start_day',
      durationMin: 30,
      plate: 'B-AB 123',
      flags: ['unverified_plate'],
    },
    {type: 'other', durationMin: 30, note: null, siteName: 'Depot'},
    {
      type: 'visit',
      durationMin: 80,
      siteName: 'Depot',
      visit: {leftAt: toInstant(monday('10:00'))},
    },
    {type: 'working', durationMin: 0},
    {type: 'driving', durationMin: 60, position: null, gpsWeak: true},
    {type: 'working'},
    {type: 'trip_end', trip: {startOdometer: 1000, endOdometer: 1200}},
    {type: 'end_day', durationMin: null},
  ]);
});
