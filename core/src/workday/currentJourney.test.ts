import {expect, test} from 'vitest';
import {currentDate, findCurrentJourney} from '..';
import {logbook, monday} from '../../test/days';

const [MONDAY, TUESDAY] = ['2026-03-02', '2026-03-03'];
const tuesday = clock => monday(clock, 1);
const dateShown = (book, now) =>
  currentDate(findCurrentJourney(book.journeys(), now), 'UTC', now);
const nightShift = () => logbook().at(monday('22:00'), 'start');

test('a night shift is shown while it is open, and for 12 hours after', () => {
  const book = nightShift();
  expect(dateShown(book, tuesday('02:00'))).toBe(MONDAY);
  book.at(tuesday('07:00'), 'end');
  expect(dateShown(book, tuesday('18:59'))).toBe(MONDAY);
  expect(dateShown(book, tuesday('19:00'))).toBe(TUESDAY);
});

test('the next day takes over from a night shift, also once it has ended', () => {
  const book = nightShift()
    .at(tuesday('07:00'), 'end')
    .at(tuesday('09:00'), 'start');
  expect(dateShown(book, tuesday('09:00'))).toBe(TUESDAY);
  book.at(tuesday('10:00'), 'end');
  expect(dateShown(book, tuesday('11:00'))).toBe(TUESDAY);
});

test('a day that ended before midnight gives way to the new date', () => {
  expect(
    dateShown(nightShift().at(monday('23:30'), 'end'), tuesday('05:00')),
  ).toBe(TUESDAY);
  expect(dateShown(logbook(), tuesday('05:00'))).toBe(TUESDAY);
});

test('an ended day that is dated in the future hides no night shift', () => {
  const book = logbook()
    .at(monday('08:00', 30), 'start')
    .at(monday('16:00', 30), 'end')
    .at(monday('22:00'), 'start')
    .at(tuesday('07:00'), 'end');
  expect(dateShown(book, tuesday('08:00'))).toBe(MONDAY);
});
