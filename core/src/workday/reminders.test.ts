import {expect, test} from 'vitest';
import {hoursContext, logbook, monday} from '../../test/days';
import {DEFAULT_WORK_RULE, planReminders} from '..';

const drove300 = () =>
  logbook()
    .at(monday('05:00'), 'start')
    .at(monday('05:00'), 'driving')
    .at(monday('10:00'), 'pause');

const reminder = (kind, book, time, rule = {}) =>
  planReminders(
    book.journeys(),
    {...DEFAULT_WORK_RULE, ...rule},
    hoursContext({now: monday(time)}),
  ).find(each => each.kind === kind);

test('a pause shorter than the minimum does not reset the driving counter', () => {
  expect(
    reminder('take_break', drove300().at(monday('10:29'), 'driving'), '10:29')
      .at,
  ).toBe(monday('10:59'));
});

test('a pause and then a meal make one break', () => {
  const book = drove300()
    .at(monday('10:15'), 'meal')
    .at(monday('10:30'), 'driving');
  expect(reminder('take_break', book, '10:30').at).toBe(monday('16:00'));
});

test('other work stops the counter, and splits a break', () => {
  const book = drove300()
    .at(monday('10:20'), 'loading')
    .at(monday('11:20'), 'pause')
    .at(monday('11:40'), 'driving');
  expect(reminder('take_break', book, '11:40').at).toBe(monday('12:10'));
});

test.each([
  ['10:29', '10:59'],
  ['10:30', '16:00'],
])(
  'time between two days is a break like any other: off from 10:00 to %s, the reminder is at %s',
  (resumed, due) => {
    const book = drove300()
      .at(monday('10:10'), 'end')
      .at(monday(resumed), 'start')
      .at(monday(resumed), 'driving');
    expect(reminder('take_break', book, resumed).at).toBe(monday(due));
  },
);

test('a reminder keeps its key until a full break', () => {
  const book = drove300().at(monday('10:05'), 'driving');
  const {key} = reminder('take_break', book, '10:05');
  book.at(monday('11:00'), 'pause').at(monday('11:05'), 'driving');
  expect(reminder('take_break', book, '11:05').key).toBe(key);
  book.at(monday('11:10'), 'rest').at(monday('12:00'), 'driving');
  expect(reminder('take_break', book, '12:00').key).not.toBe(key);
});

test('the overtime alert falls when work reaches the standard, and waits out breaks', () => {
  const book = drove300();
  expect(reminder('overtime', book, '10:30')).toBeUndefined();
  book.at(monday('11:00'), 'working');
  expect(reminder('overtime', book, '11:30').at).toBe(monday('14:00'));
  expect(reminder('take_break', book, '11:30')).toBeUndefined();
  expect(
    reminder('overtime', book, '11:30', {overtimeAlert: false}),
  ).toBeUndefined();
});
