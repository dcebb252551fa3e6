import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {hoursContext, logbook, monday} from '../../test/days';
import {asIfEndedAt, forgottenEnd, isLeftOpen, totalsOn} from '..';

const totals = (journeys, now?) =>
  totalsOn('2026-03-02', journeys, hoursContext(now && {now}));
const flagsOf = book => book.journeys()[0].steps.flatMap(step => step.flags);

test.each([
  ['a break of over 7 hours', '12:00', '13:00', 'rest', monday('20:00')],
  ['another state of over 10', '12:00', '13:00', 'loading', monday('23:00')],
  [
    'a state of over 4 in a day older than 16',
    '12:00',
    '20:30',
    'loading',
    monday('04:00', 1),
  ],
  ['the same, late in a long day', '04:00', '19:00', 'rest', monday('23:00')],
])('the question comes after %s', (_, start, since, state, limit) => {
  const day = logbook()
    .at(monday(start), 'start')
    .at(monday(since), state)
    .day();
  expect(forgottenEnd(day, limit)).toBeNull();
  expect(forgottenEnd(day, limit + 1)).toEqual({
    suggestedAt: state === 'rest' ? monday(since) : null,
  });
});

test('once answered, it comes again only if the day lies idle again', () => {
  const day = logbook().at(monday('06:00'), 'start').day();
  const answeredAt = monday('06:00', 1);
  expect(forgottenEnd(day, monday('10:00', 1), answeredAt)).toBeNull();
  expect(forgottenEnd(day, monday('10:01', 1), answeredAt)).not.toBeNull();
});

test('after a night in the cab, ending gives 2 h 15 min of overtime, and going on is flagged', () => {
  const night = () =>
    logbook()
      .at(monday('07:00'), 'start')
      .at(monday('07:00'), 'driving')
      .at(monday('17:15'), 'rest');
  const shown = totals([asIfEndedAt(night().day(), monday('17:15'))]);
  expect(shown).toEqual({workedMin: 615, breakMin: 0, overtimeMin: 135});

  const ended = night();
  ended.tap(monday('04:15', 1), {
    type: 'end_day_earlier',
    at: monday('17:15'),
    endOdometer: 1700,
  });
  expect(totals(ended.journeys())).toEqual(shown);
  expect(flagsOf(ended)).toEqual(['late_end']);

  const goneOn = night()
    .at(monday('04:15', 1), 'driving')
    .at(monday('08:15', 1), 'end');
  expect(flagsOf(goneOn)).toEqual(['long_day']);
});

test.each([
  ['22:00', []],
  ['22:01', ['long_day']],
])('a day worked from 06:00 to %s has the flags %j', (end, flags) => {
  expect(
    flagsOf(logbook().at(monday('06:00'), 'start').at(monday(end), 'end')),
  ).toEqual(flags);
});

test('24 hours after its last record by hand, an open day counts only up to that record', () => {
  const book = logbook()
    .at(monday('06:00'), 'start')
    .at(monday('12:00'), 'loading');
  const visit = {type: 'visit', siteId: randomUUID()};
  book.tap(monday('14:00'), {...visit, step: 'arrived', source: 'manual'});
  book.tap(monday('09:00', 1), {...visit, step: 'left', source: 'geofence'});

  expect(isLeftOpen(book.day(), monday('14:00', 1))).toBe(false);
  expect(totals(book.journeys(), monday('14:00', 1))).toMatchObject({
    workedMin: 32 * 60,
    open: 'counting',
  });
  expect(isLeftOpen(book.day(), monday('14:01', 1))).toBe(true);
  expect(totals(book.journeys(), monday('17:00', 4))).toMatchObject({
    workedMin: 480,
    open: 'stopped',
  });
});
