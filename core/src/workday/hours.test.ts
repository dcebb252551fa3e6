import fc from 'fast-check';
import moment from 'moment-timezone';
import {describe, expect, test} from 'vitest';
import {hoursContext, logbook, monday} from '../../test/days';
import {
  ACTIVITIES,
  dateIn,
  datesOfPeriod,
  MINUTE_MS,
  NO_HOURS,
  replayJourneys,
  summarise,
  tallyDates,
  totalsOn,
} from '..';

const MONDAY = '2026-03-02';
const totals = (book, date = MONDAY, context = {}) =>
  totalsOn(date, book.journeys(), hoursContext(context));

test('5 h working, 1 h meal and 4 h driving are 9 h worked and 60 min overtime', () => {
  const book = logbook()
    .at(monday('06:00'), 'start')
    .at(monday('11:00'), 'meal')
    .at(monday('12:00'), 'driving')
    .at(monday('16:00'), 'end');
  expect(totals(book)).toEqual({workedMin: 540, breakMin: 60, overtimeMin: 60});
});

test('work across the start of summer time is elapsed time', () => {
  const book = logbook()
    .at('2026-03-29T01:49+01:00', 'start')
    .at('2026-03-29T03:15+02:00', 'end');
  expect(
    totals(book, '2026-03-29', {timezone: 'Europe/Berlin'}).workedMin,
  ).toBe(26);
});

test("a night shift counts on its start date in the company's timezone", () => {
  const book = logbook()
    .at('2026-03-02T22:10-03:00', 'start')
    .at('2026-03-03T04:10-03:00', 'end');
  const context = {timezone: 'America/Sao_Paulo'};
  expect(totals(book, MONDAY, context).workedMin).toBe(360);
  expect(totals(book, '2026-03-03', context)).toEqual(NO_HOURS);
});

test('three journeys on one date share one standard', () => {
  const book = logbook();
  for (const [from, to] of [
    ['09:30', '11:30'],
    ['14:30', '18:19'],
    ['21:00', '24:00'],
  ]) {
    book.at(monday(from), 'start').at(monday(to), 'end');
  }
  const tally = tallyDates(book.journeys(), hoursContext()).get(MONDAY);
  expect(tally.totals).toMatchObject({workedMin: 529, overtimeMin: 49});
  expect(
    tally.shares.map(share => [share.workedMin, share.overtimeMin]),
  ).toEqual([
    [120, 0],
    [229, 0],
    [180, 49],
  ]);
});

test('seconds are summed first and rounded once', () => {
  const book = logbook();
  for (const hour of ['08', '09', '10']) {
    book
      .at(monday(`${hour}:00:00`), 'start')
      .at(monday(`${hour}:10:25`), 'end');
  }
  expect(totals(book).workedMin).toBe(31);
});

test('an edit of the standard leaves days already started alone', () => {
  const book = logbook()
    .at(monday('08:00'), 'start')
    .at(monday('16:00'), 'end')
    .at(monday('08:00', 1), 'start')
    .at(monday('16:00', 1), 'end');
  const context = {
    standardChanges: [{from: '2026-03-02T12:00:00Z', dailyStandardMin: 420}],
  };
  expect(totals(book, MONDAY, context).overtimeMin).toBe(0);
  expect(totals(book, '2026-03-03', context).overtimeMin).toBe(60);
});

test('time on two phones at once counts once, as work if either says so', () => {
  const first = logbook()
    .at(monday('08:00'), 'start')
    .at(monday('11:00'), 'meal')
    .at(monday('12:00'), 'end');
  const second = logbook()
    .at(monday('10:00'), 'start')
    .at(monday('11:30'), 'pause')
    .at(monday('13:00'), 'end');
  expect(totals(logbook([...first.records, ...second.records]))).toEqual({
    workedMin: 210,
    breakMin: 90,
    overtimeMin: 0,
  });
});

test('an open day counts until now', () => {
  const book = logbook().at(monday('08:00'), 'start');
  expect(totals(book, MONDAY, {now: monday('09:15')}).workedMin).toBe(75);
  expect(totals(book, MONDAY, {now: monday('07:00')})).toEqual({
    ...NO_HOURS,
    open: 'counting',
  });
});

test("a day left open on a lost phone takes none of the next day's hours", () => {
  const lost = logbook().at(monday('20:00'), 'start');
  const next = logbook()
    .at(monday('06:00', 1), 'start')
    .at(monday('14:00', 1), 'end');
  const both = logbook([...lost.records, ...next.records]);
  expect(totals(both, MONDAY, {now: monday('15:00', 1)})).toMatchObject({
    workedMin: 600,
    open: 'stopped',
  });
  expect(totals(both, '2026-03-03').workedMin).toBe(480);
});

test('a clock set back gives no negative time, and is flagged once', () => {
  const book = logbook()
    .at(monday('08:00'), 'start')
    .at(monday('10:00'), 'pause')
    .at(monday('09:10'), 'working')
    .at(monday('09:30'), 'loading')
    .at(monday('12:00'), 'end');
  expect(totals(book)).toMatchObject({workedMin: 240, breakMin: 0});
  expect(book.journeys()[0].steps.flatMap(step => step.flags)).toEqual([
    'clock_moved_back',
  ]);
});

test('a tap made while the clock was a year ahead does not stretch the day', () => {
  const book = logbook()
    .at(monday('08:00'), 'start')
    .at(monday('09:00', 365), 'loading')
    .at(monday('12:00'), 'meal')
    .at(monday('13:00'), 'driving');
  expect(book.day().since).toBe(monday('13:00'));
  book.at(monday('18:00'), 'end');
  expect(totals(book)).toEqual({workedMin: 540, breakMin: 60, overtimeMin: 60});
  expect(book.journeys()[0].steps.flatMap(step => step.flags)).toEqual([
    'clock_moved_back',
  ]);
});

test.each([
  ['started on a clock that was years behind', -5000, 2],
  ['ended on a clock that was a year ahead', -1, 365],
])('a day %s takes nothing from the dates that it covers', (_, from, to) => {
  const wrong = logbook()
    .at(monday('08:00', from), 'start')
    .at(monday('16:00', to), 'end');
  const sound = logbook()
    .at(monday('08:00'), 'start')
    .at(monday('17:00'), 'meal')
    .at(monday('18:00'), 'end');
  expect(totals(logbook([...wrong.records, ...sound.records]))).toEqual(
    totals(sound),
  );
});

test('a week runs from Monday, and a month has all its dates', () => {
  const book = logbook()
    .at(monday('08:00', 6), 'start')
    .at(monday('09:00', 6), 'end');
  const week = summarise(
    datesOfPeriod('week', '2026-03-08'),
    book.journeys(),
    hoursContext(),
  );
  expect(week[0].date).toBe(MONDAY);
  expect(week.map(day => day.workedMin)).toEqual([0, 0, 0, 0, 0, 0, 60]);
  expect(datesOfPeriod('month', '2028-02-10')).toHaveLength(29);
});

describe('for any day in any timezone', () => {
  const anyDay = smallestStepMs =>
    fc.record({
      timezone: fc.constantFrom(...moment.tz.names()),
      start: fc.integer({min: monday('00:00'), max: monday('00:00', 365)}),
      moves: fc.array(
        fc.tuple(
          fc.integer({min: smallestStepMs, max: 180 * MINUTE_MS}),
          fc.constantFrom('working', ...ACTIVITIES),
        ),
        {maxLength: 20},
      ),
    });

  function work({timezone, start, moves}) {
    const book = logbook().at(start, 'start');
    let time = start;
    for (const [stepMs, move] of [...moves, [MINUTE_MS, 'end']]) {
      book.at((time += stepMs), move);
    }
    const on = records =>
      totalsOn(
        dateIn(timezone, start),
        replayJourneys(records),
        hoursContext({timezone}),
      );
    return {book, on, lengthMin: (time - start) / MINUTE_MS};
  }

  const check = (arbitrary, property) =>
    fc.assert(fc.property(arbitrary, property), {seed: 20260302, numRuns: 300});

  test("work and breaks add up to the day's length", () => {
    check(anyDay(0), day => {
      const {book, on, lengthMin} = work(day);
      const {workedMin, breakMin, overtimeMin} = on(book.records);
      // Each of the two is rounded to its nearest minute.
      expect(Math.abs(workedMin + breakMin - lengthMin)).toBeLessThanOrEqual(1);
      expect(overtimeMin).toBe(Math.max(0, workedMin - 480));
      expect(book.journeys()[0].steps.flatMap(step => step.flags)).toEqual([]);
    });
  });

  test('nothing is negative, and neither order of arrival nor repeats matter, whatever the clock does', () => {
    check(anyDay(-120 * MINUTE_MS), day => {
      const {book, on} = work(day);
      expect(
        book.journeys()[0].stints.filter(stint => stint.to < stint.from),
      ).toEqual([]);
      expect(
        Math.min(...Object.values(on(book.records))),
      ).toBeGreaterThanOrEqual(0);
      expect(on([...book.records, ...book.records].reverse())).toEqual(
        on(book.records),
      );
    });
  });
});
