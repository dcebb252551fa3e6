import {describe, expect, test} from 'vitest';
import {
  BIND,
  flagsOf,
  hoursContext,
  logbook,
  monday,
  phoneClock,
} from '../../test/days';
import {
  DAY_MS,
  DEFAULT_WORK_RULE,
  drivingLeftMs,
  HOUR_MS,
  MINUTE_MS,
  planReminders,
  timeIn,
  totalsOn,
} from '..';

const MONDAY = '2026-03-02';
const totals = (book, context = {}) =>
  totalsOn(MONDAY, book.journeys(), hoursContext(context));

function phone({online}) {
  const clock = phoneClock();
  if (online) {
    clock.hearServer(monday('07:00'));
  }
  return {clock, book: logbook([], clock)};
}

describe.each([
  ['that has heard from the server', {online: true}],
  ['that has had no signal since it was switched on', {online: false}],
])('on a phone %s', (_, signal) => {
  test('one tap made with the clock 3 h fast adds nothing to a 6 h day', () => {
    const {clock, book} = phone(signal);
    book.at(monday('08:00'), 'start');
    clock.setAhead(3 * HOUR_MS);
    book.at(monday('14:00'), 'loading');
    clock.setAhead(0);
    book.at(monday('14:00'), 'end');
    expect(totals(book)).toEqual({workedMin: 360, breakMin: 0, overtimeMin: 0});
    expect(book.journeys()[0].steps.map(step => step.amounts)).toEqual([
      undefined,
      {clock_changed: 180},
      {clock_changed: -180},
      undefined,
    ]);
  });

  test('nor does End day, and it is flagged', () => {
    const {clock, book} = phone(signal);
    book.at(monday('08:00'), 'start');
    clock.setAhead(3 * HOUR_MS);
    book.at(monday('14:00'), 'end');
    expect(totals(book).workedMin).toBe(360);
    expect(flagsOf(book)).toEqual(['clock_changed']);
    expect(book.journeys()[0].endedAt).toBe(
      monday(signal.online ? '14:00' : '17:00'),
    );
  });

  test('a day started a day ahead runs on once the clock is put right, and counts on its real date', () => {
    const {clock, book} = phone(signal);
    clock.setAhead(DAY_MS);
    book.at(monday('08:00'), 'start').at(monday('08:00'), 'driving');
    clock.setAhead(0);
    const now = timeIn(book.day(), clock.read(monday('09:00')));
    expect(now - book.day().since).toBe(HOUR_MS);
    expect(
      planReminders(
        book.journeys(),
        DEFAULT_WORK_RULE,
        hoursContext({now}),
      ).map(({at}) => (at - now) / MINUTE_MS),
    ).toEqual([270, 420]);
    book.at(monday('16:00'), 'end');
    expect(totals(book).workedMin).toBe(480);
  });

  test('the app records a new setting only where it moves the day, and once', () => {
    const {clock, book} = phone(signal);
    clock.setAhead(DAY_MS);
    book.at(monday('08:00'), 'start');
    clock.setAhead(0);
    book.tap(monday('08:05'), {type: 'clock_set'});
    book.tap(monday('08:06'), {type: 'clock_set'});
    expect(book.records).toHaveLength(signal.online ? 1 : 2);
    expect(totals(book, {now: monday('10:00')}).workedMin).toBe(120);
  });

  test('the ten minutes for an undo and a note are ten that passed', () => {
    const {clock, book} = phone(signal);
    book.at(monday('08:00'), 'start').at(monday('09:00'), 'other');
    const notedEvent = book.records[1];
    const undo = {type: 'undo', recordId: notedEvent.id};
    const erase = {type: 'delete_note', eventId: notedEvent.id};
    clock.setAhead(-HOUR_MS);
    expect(() => book.tap(monday('10:01'), undo)).toThrow('too_late_to_undo');
    expect(() => book.tap(monday('10:01'), erase, {notedEvent})).toThrow(
      'note_too_old',
    );
    expect(book.tap(monday('09:09'), erase, {notedEvent})).toHaveLength(1);
    book.tap(monday('09:09'), undo);
    expect(book.day().state).toBe('working');
  });

  test('a change of vehicle loses no time to a clock set back afterwards', () => {
    const {clock, book} = phone(signal);
    book.at(monday('08:00'), 'start');
    book.tap(monday('10:00'), {type: 'change_vehicle', bind: BIND});
    clock.setAhead(-3 * HOUR_MS);
    book.at(monday('14:00'), 'end');
    expect(totals(book).workedMin).toBe(360);
  });

  describe.each([3, -3, 24, -24])(
    'a clock %i h off, put right after two changes of vehicle,',
    hours => {
      test.each([
        {type: 'clock_set'},
        {type: 'start_activity', activity: 'loading'},
      ])(
        'leaves one date, its overtime and its driving time, when $type shows it',
        tap => {
          const {clock, book} = phone({online: false});
          if (signal.online) {
            clock.hearServer(monday('00:00'));
          }
          clock.setAhead(hours * HOUR_MS);
          book.at(monday('01:00'), 'start').at(monday('01:00'), 'driving');
          book.tap(monday('05:00'), {type: 'end_trip', endOdometer: 1200});
          book.tap(monday('05:00'), {type: 'change_vehicle', bind: BIND});
          book.tap(monday('06:00'), {type: 'change_vehicle', bind: BIND});
          clock.setAhead(0);
          const now = monday('07:00');
          book.tap(now, tap);
          expect(book.journeys().map(({startedAt}) => startedAt)).toEqual(
            ['01:00', '05:00', '06:00'].map(time => monday(time)),
          );
          expect(
            drivingLeftMs(book.day(), book.journeys(), DEFAULT_WORK_RULE, now),
          ).toBe(90 * MINUTE_MS);
          expect(book.tap(now, {type: 'clock_set'})).toEqual([]);

          book.at(monday('11:00'), 'end');
          expect(totals(book)).toMatchObject({
            workedMin: 600,
            overtimeMin: 120,
          });
        },
      );
    },
  );
});

test('a journey that was moved once loses no time to a setting that a reboot hides from it', () => {
  const {clock, book} = phone({online: false});
  book.at(monday('08:00'), 'start');
  book.tap(monday('10:00'), {type: 'change_vehicle', bind: BIND});
  clock.setAhead(3 * HOUR_MS);
  book.at(monday('11:00'), 'loading');
  clock.reboot(monday('11:30'));
  book.at(monday('12:00'), 'waiting');
  clock.setAhead(0);
  book.at(monday('14:00'), 'end');
  expect(totals(book).workedMin).toBe(360);
});

test('a wrong setting after a reboot does not move the journey before a change of vehicle', () => {
  const {clock, book} = phone({online: false});
  book.at(monday('06:00'), 'start');
  book.tap(monday('12:00'), {type: 'change_vehicle', bind: BIND});
  clock.reboot(monday('13:00'));
  clock.hearServer(monday('13:30'));
  book.at(monday('14:00'), 'loading');
  clock.setAhead(DAY_MS);
  book.at(monday('15:00'), 'waiting');
  clock.setAhead(0);
  book.at(monday('17:00'), 'end');
  expect(totals(book)).toMatchObject({workedMin: 660, overtimeMin: 180});
});

test('a refused end that is repeated after a reboot keeps its time, though the clock was put right meanwhile', () => {
  const {clock, book} = phone({online: true});
  book.at(monday('08:00'), 'start');
  clock.setAhead(-2 * HOUR_MS);
  const [refused] = book.tap(monday('18:00'), {type: 'end_day'});
  clock.reboot(monday('19:00'));
  clock.setAhead(0);
  clock.hearServer(monday('19:30'));
  book.tap(monday('20:00'), {type: 'end_day_again', recordId: refused.id});
  const accepted = book.records.filter(record => record !== refused);
  expect(totals(logbook(accepted)).workedMin).toBe(600);
});

test('a day that was ended by hand stays where it is when the next one moves', () => {
  const {clock, book} = phone({online: false});
  book
    .at(monday('08:00'), 'start')
    .at(monday('10:00'), 'end')
    .at(monday('10:01'), 'start');
  clock.setAhead(DAY_MS);
  book.at(monday('14:00'), 'end');
  expect(totals(book).workedMin).toBe(120);
});

test('a time that the driver typed stands, whatever the clock says', () => {
  const {clock, book} = phone({online: true});
  book.at(monday('08:00'), 'start');
  book.tap(monday('15:00'), {
    type: 'visit',
    siteId: book.records[0].id,
    step: 'arrived',
    source: 'manual',
  });
  clock.setAhead(-DAY_MS);
  book.tap(monday('22:00'), {type: 'end_day_earlier', at: monday('16:00')});
  expect(
    book
      .journeys()[0]
      .steps.slice(-2)
      .map(step => step.at),
  ).toEqual([monday('16:00'), monday('16:00')]);
  expect(totals(book).workedMin).toBe(480);
});

test('a clock put right while the phone was off is found out at the next signal', () => {
  const {clock, book} = phone({online: true});
  book.at(monday('08:00'), 'start');
  clock.setAhead(3 * HOUR_MS);
  book.at(monday('09:00'), 'loading');
  clock.reboot(monday('13:00'));
  clock.setAhead(0);
  book.at(monday('13:30'), 'pause');
  clock.hearServer(monday('13:45'));
  book.at(monday('14:00'), 'end');
  expect(totals(book)).toMatchObject({workedMin: 330, breakMin: 30});
});

test('an app installed anew in mid-day still counts the time that passed', () => {
  const {clock, book} = phone({online: false});
  clock.setAhead(-DAY_MS);
  book.at(monday('08:00'), 'start');
  clock.setAhead(0);
  logbook(book.records, clock).at(monday('14:00'), 'end');
  expect(totals(book).workedMin).toBe(360);
});

test('an ended day keeps its times when the clock is set afterwards', () => {
  const {clock, book} = phone({online: false});
  book
    .at(monday('08:00'), 'start')
    .at(monday('13:55'), 'other')
    .at(monday('14:00'), 'end');
  const notedEvent = book.records[1];
  clock.setAhead(DAY_MS);
  book.tap(
    monday('14:01'),
    {type: 'delete_note', eventId: notedEvent.id},
    {notedEvent},
  );
  expect(totals(book).workedMin).toBe(360);
});
