import fc from 'fast-check';
import {expect, test} from 'vitest';
import {BIND, hoursContext, logbook, monday, phoneClock} from '../../test/days';
import {HOUR_MS, MINUTE_MS, timelineOn, totalsOn} from '..';

const CHANGE = {type: 'change_vehicle', bind: BIND};
const totals = book => totalsOn('2026-03-02', book.journeys(), hoursContext());

test('a day begun on a wrong clock keeps its date and overtime, whatever comes before and after the clock is put right', () => {
  const happenings = fc.array(
    fc.constantFrom('change', 'refused change', 'end again', 'reboot', 'tap'),
    {maxLength: 8},
  );
  const hoursOff = fc.constantFrom(3, -3, 24, -24);

  fc.assert(
    fc.property(hoursOff, happenings, happenings, (hours, before, after) => {
      const clock = phoneClock();
      const book = logbook([], clock);
      const refused = [];
      let now = monday('01:00');
      const work = () => book.at(now, 'other');
      const endAgain = () =>
        refused.forEach(({id}) =>
          book.tap(now, {type: 'end_day_again', recordId: id}),
        );
      const actions = {
        change: () => book.tap(now, CHANGE),
        'refused change': () => refused.push(book.tap(now, CHANGE).at(-2)),
        'end again': endAgain,
        // Only a record made on the wrong clock shows that it outlasted the reboot.
        reboot: () => [clock.reboot(now - MINUTE_MS), work()],
        tap: work,
        'put right': () => [clock.setAhead(0), clock.hearServer(now)],
      };

      clock.setAhead(hours * HOUR_MS);
      book.at(now, 'start');
      for (const happening of [...before, 'put right', ...after]) {
        now += 30 * MINUTE_MS;
        actions[happening]();
        book.tap(now, {type: 'clock_set'});
      }
      endAgain();
      book.at(monday('11:00'), 'end');

      const accepted = logbook(
        book.records.filter(it => !refused.includes(it)),
      );
      for (const view of [book, accepted]) {
        expect(view.journeys()[0].startedAt).toBe(monday('01:00'));
        expect(totals(view)).toMatchObject({workedMin: 600, overtimeMin: 120});
      }
    }),
    {numRuns: 200},
  );
});

test('a clock that went back while the phone was off moves no earlier journey when it is put right', () => {
  const clock = phoneClock();
  const book = logbook([], clock).at(monday('06:00'), 'start');
  book.tap(monday('07:00'), CHANGE);
  book.at(monday('12:00'), 'loading');
  clock.reboot(monday('12:10'));
  clock.setAhead(-2 * HOUR_MS);
  book.at(monday('12:20'), 'waiting');
  clock.setAhead(0);
  book.at(monday('16:00'), 'end');
  expect(book.journeys().map(({startedAt}) => startedAt)).toEqual([
    monday('06:00'),
    monday('07:00'),
  ]);
});

test('nor does one that went ahead while it was off, after the day had agreed with the server', () => {
  const clock = phoneClock();
  const book = logbook([], clock).at(monday('06:00'), 'start');
  book.tap(monday('07:00'), CHANGE);
  clock.hearServer(monday('08:00'));
  book.at(monday('12:00'), 'loading');
  clock.reboot(monday('12:10'));
  clock.setAhead(24 * HOUR_MS);
  book.at(monday('12:20'), 'waiting');
  clock.setAhead(0);
  clock.hearServer(monday('13:00'));
  book.at(monday('16:00'), 'end');
  expect(totals(book)).toMatchObject({workedMin: 600, overtimeMin: 120});
});

test('a reboot with a right clock records nothing by itself, and adds nothing to the timeline', () => {
  const clock = phoneClock();
  const book = logbook([], clock).at(monday('06:00'), 'start');
  book.tap(monday('07:00'), CHANGE);
  clock.reboot(monday('12:00'));
  expect(book.tap(monday('12:10'), {type: 'clock_set'})).toEqual([]);
  book.at(monday('12:20'), 'waiting');
  const entries = timelineOn('2026-03-02', book.journeys(), {
    ...hoursContext(),
    names: {vehicles: [], sites: [], templates: []},
    flags: {},
  });
  expect(entries.map(({type}) => type)).toEqual([
    'start_day',
    'end_day',
    'start_day',
    'waiting',
  ]);
});

test('a tap on a second phone is no reboot, so the first phone still moves the whole day', () => {
  const [clock, otherClock] = [phoneClock(), phoneClock()];
  clock.setAhead(-24 * HOUR_MS);
  const book = logbook([], clock).at(monday('06:00'), 'start');
  book.tap(monday('07:00'), CHANGE);
  otherClock.reboot(monday('08:00'));
  logbook(book.records, otherClock).at(monday('09:00'), 'loading');
  clock.setAhead(0);
  book.at(monday('16:00'), 'end');
  expect(totals(book)).toMatchObject({workedMin: 600, overtimeMin: 120});
});

test('a second phone’s repeated end stays where it is when the first moves the start', () => {
  const clock = phoneClock();
  clock.setAhead(3 * HOUR_MS);
  const first = logbook([], clock).at(monday('06:00'), 'start');
  const second = logbook([...first.records], phoneClock());
  clock.setAhead(0);
  first.tap(monday('07:00'), {type: 'clock_set'});
  const [{id}] = second.tap(monday('16:00'), {type: 'end_day'});
  const again = second.tap(monday('17:00'), {
    type: 'end_day_again',
    recordId: id,
  });
  expect(totals(logbook([...first.records, ...again])).workedMin).toBe(600);
});
