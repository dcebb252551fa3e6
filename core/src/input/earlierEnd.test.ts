import {expect, test} from 'vitest';
import {logbook, monday} from '../../test/days';
import {
  earlierEndDates,
  earlierEndForm,
  readTimeOfDay,
  workDroppedBy,
} from '..';

// Berlin is an hour ahead of UTC, so the day starts at 06:00:30 there.
const context = {
  journey: logbook().at(monday('05:00:30'), 'start').day(),
  timezone: 'Europe/Berlin',
  now: monday('04:00', 1),
  suggestedAt: null,
};

function read(typed, overrides = {}) {
  const {data, error} = earlierEndForm({...context, ...overrides}).safeParse({
    date: '2026-03-02',
    endOdometer: '',
    ...typed,
  });
  return data?.at ?? `${error.issues[0].path}: ${error.issues[0].message}`;
}

test.each([
  ...[
    '20:30',
    '20.30',
    '20,30',
    '2030',
    ' 20 30 ',
    '20h30',
    '8:30 PM',
    '830p.m.',
    '٢٠:٣٠',
  ].map(typed => [typed, ['20:30']]),
  ['20', ['20:00']],
  ['20h', ['20:00']],
  ['08:30', ['08:30']],
  ['12 am', ['00:00']],
  ['12pm', ['12:00']],
  ['830', ['08:30', '20:30']],
  ...['', 'evening', '25:00', '24:01', '18:60', '8:5', '18 am'].map(typed => [
    typed,
    [],
  ]),
])('the time %j can mean %j', (typed, readings) => {
  expect(readTimeOfDay(typed)).toEqual(readings);
});

test.each([
  [{time: '18:00'}, monday('17:00')],
  [{time: '5:30'}, monday('16:30')],
  [{time: '24:00'}, monday('23:00')],
  [{time: '06:00'}, monday('05:00:30')],
  [{time: '8'}, 'time: That could be morning or evening. Type 08:00 or 20:00'],
  [{time: 'evening'}, 'time: Enter a time, like 18:30'],
  [{time: '05:59'}, 'time: That time is before your day started'],
  [{time: '05:01', date: '2026-03-03'}, 'time: That time has not come yet'],
])("%j in the company's timezone gives %j", (typed, result) => {
  expect(read(typed)).toBe(result);
});

test.each([
  ['10:30', 'time: That could be morning or evening. Type 10:30 am or 22:30'],
  ['10:30 am', monday('09:30')],
  ['11', monday('10:00')],
])('with work recorded at 11:00, %j gives %j', (time, result) => {
  const journey = logbook()
    .at(monday('05:00'), 'start')
    .at(monday('10:00:30'), 'loading')
    .day();
  expect(read({time}, {journey})).toBe(result);
});

test('an open trip needs a reading from its start upwards', () => {
  const journey = logbook()
    .at(monday('05:00'), 'start')
    .at(monday('06:00'), 'driving')
    .day();
  expect(read({time: '18:00', endOdometer: '999'}, {journey})).toBe(
    'endOdometer: The odometer cannot be below the start reading of 1,000 km',
  );
});

test('the dates offered run from the start to today, and stay few after a holiday', () => {
  expect(earlierEndDates(context)).toEqual(['2026-03-02', '2026-03-03']);
  expect(earlierEndDates({...context, now: monday('04:00', 21)})).toHaveLength(
    5,
  );
});

test('the date that a day started on is offered even after a tap days later', () => {
  const journey = logbook()
    .at(monday('05:00'), 'start')
    .at(monday('05:00', 3), 'loading')
    .day();
  expect(
    earlierEndDates({...context, journey, now: monday('06:00', 3)})[0],
  ).toBe('2026-03-02');
});

test('an end typed as 06:30 is found to drop the work recorded until 18:00, but one at the start of a break drops none', () => {
  const journey = logbook()
    .at(monday('05:00'), 'start')
    .at(monday('17:00'), 'meal')
    .at(monday('18:00'), 'rest')
    .day();
  const onBreak = {...context, journey, suggestedAt: monday('17:00')};
  expect(workDroppedBy(read({time: '06:30'}, onBreak), onBreak)).toBe(
    monday('17:00'),
  );
  expect(workDroppedBy(read({time: '18:00'}, onBreak), onBreak)).toBeNull();
});
