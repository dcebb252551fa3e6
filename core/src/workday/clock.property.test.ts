import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  flagsOf,
  hoursContext,
  logbook,
  monday,
  phoneClock,
} from '../../test/days';
import {
  ACTIVITIES,
  CLOCK_TOLERANCE_MS,
  DAY_MS,
  extendJourney,
  HOUR_MS,
  isBreak,
  MINUTE_MS,
  replayJourney,
  tallyDates,
} from '..';

// Settings at least two minutes apart, since a change of a minute passes for drift.
const anySetting = fc.oneof(
  fc.constant(0),
  fc.integer({min: -10, max: 10}).map(n => n * 2 * MINUTE_MS),
  fc.integer({min: -48, max: 48}).map(n => n * HOUR_MS),
  fc.integer({min: -4000, max: 4000}).map(n => n * DAY_MS),
);
const anyDay = fc.array(
  fc.record({
    afterMs: fc.integer({min: 2, max: 45 * MINUTE_MS}),
    move: fc.constantFrom('working', ...ACTIVITIES),
    setting: fc.option(anySetting, {freq: 2}),
    reboots: fc.nat(3).map(n => n === 0),
    online: fc.nat(2).map(n => n === 0),
  }),
  {minLength: 2, maxLength: 20},
);

/** Lives through the day, with `mishap` before each tap, and keeps the real account. */
function live(day, mishap) {
  const clock = phoneClock();
  const book = logbook([], clock);
  const realMs = {worked: 0, break: 0};
  let time = monday('00:00');
  let state = null;
  day.forEach((turn, index) => {
    mishap(clock, turn, time, index);
    time += turn.afterMs;
    if (state) {
      realMs[isBreak(state) ? 'break' : 'worked'] += turn.afterMs;
    }
    if (turn.online) {
      clock.hearServer(time);
    }
    state = {0: 'start', [day.length - 1]: 'end'}[index] ?? turn.move;
    if (state === book.day()?.state) {
      state = 'other';
    }
    book.at(time, state);
  });
  const [[date, {totals: counted}]] = tallyDates(
    book.journeys(),
    hoursContext(),
  );
  const real = {
    workedMin: Math.round(realMs.worked / MINUTE_MS),
    breakMin: Math.round(realMs.break / MINUTE_MS),
  };
  return {book, date, counted, real};
}

const check = (property, ...more) =>
  fc.assert(fc.property(anyDay, ...more, property), {
    seed: 20260302,
    numRuns: 300,
  });

test('the minutes are the real ones wherever the clock was changed within a boot, and a change of over 5 minutes is flagged', () => {
  check(day => {
    const settings = [day[0].reboots ? 0 : (day[0].setting ?? 0)];
    const {book, counted, real} = live(
      day,
      (clock, {setting, reboots}, time) => {
        if (reboots) {
          clock.reboot(time + 1);
        } else if (setting !== null) {
          clock.setAhead(setting);
          settings.push(setting);
        }
      },
    );
    expect(counted).toMatchObject(real);
    const changes = settings
      .slice(1)
      .filter(
        (ms, index) => Math.abs(ms - settings[index]) > CLOCK_TOLERANCE_MS,
      );
    expect(flagsOf(book)).toEqual(changes.map(() => 'clock_changed'));
  });
});

test('reboots with a right clock change nothing', () => {
  check(day => {
    const {book, date, counted, real} = live(
      day,
      (clock, {reboots, afterMs}, time) =>
        reboots && clock.reboot(time + Math.floor(afterMs / 2)),
    );
    expect({date, ...counted}).toMatchObject({date: '2026-03-02', ...real});
    expect(flagsOf(book)).toEqual([]);
  });
});

test('a change across a reboot is flagged if it leaves a trace: time runs backwards, or the clock is put right later', () => {
  check(
    (day, place, hours) => {
      fc.pre(day.length > 2 && hours !== 0);
      const rebootsAt = 1 + (place % (day.length - 2));
      const {book, counted} = live(day, (clock, _turn, time, index) => {
        if (index === rebootsAt) {
          clock.reboot(time + 1);
          clock.setAhead(hours * HOUR_MS);
        } else if (hours > 0 && index === day.length - 1) {
          clock.setAhead(0);
        }
      });
      expect(flagsOf(book)).toContain('clock_changed');
      expect(
        Math.min(counted.workedMin, counted.breakMin),
      ).toBeGreaterThanOrEqual(0);
    },
    fc.nat(),
    fc.integer({min: -48, max: 48}),
  );
});

test('extending it record by record gives what replaying it does', () => {
  check(day => {
    const {book} = live(day, (clock, {setting, reboots}, time) => {
      clock.setAhead(setting ?? 0);
      return reboots && clock.reboot(time + 1);
    });
    expect(book.records.reduce(extendJourney, null)).toEqual(
      replayJourney(book.records),
    );
  });
});
