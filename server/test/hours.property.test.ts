import {
  ACTIVITIES,
  dateIn,
  datesOfPeriod,
  MINUTE_MS,
  replayJourneys,
  summarise,
  tallyDates,
  totalsOn,
} from '@dayhaul/core';
import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';
import {createTeam, forgetRecords, SEED, serverForFile} from './harness';

let now = Date.now();
const server = await serverForFile({now: () => now});
const {driver, phone, truck} = await createTeam(server);

const WEEK_MIN = 7 * 24 * 60;
// Whole hours make journeys meet exactly; odd seconds test the rounding.
const minutes = most =>
  fc.oneof(
    fc.nat(most / 60).map(hours => hours * 60),
    fc.nat(most * 60).map(seconds => seconds / 60),
  );

const journeyPlan = fc.record({
  start: minutes(WEEK_MIN),
  steps: fc.array(
    fc.record({
      type: fc.constantFrom('working', ...ACTIVITIES),
      after: fc.oneof(
        minutes(300),
        minutes(1800),
        minutes(120).map(back => -back),
        minutes(1500).map(back => -back),
      ),
    }),
    {maxLength: 4},
  ),
  ending: fc.constantFrom('on time', 'on time', 'afterwards', 'never'),
});

function recordsOf(origin, {start, steps, ending}) {
  const day = phone.day(origin + start * MINUTE_MS);
  let clock = 0;
  const records = [
    day.start(truck),
    ...steps.map(({type, after}) =>
      day.event(type, (clock += after), {note: 'Any work'}),
    ),
  ];
  const lateEnd = ending === 'afterwards';
  return ending === 'never'
    ? records
    : [
        ...records,
        day.event('end_day', lateEnd ? clock / 2 : clock + 60, {lateEnd}),
      ];
}

test("the server's hours are those of the whole history replayed on a phone, in any timezone", async () => {
  const history = fc.record({
    timezone: fc.oneof(
      fc.constantFrom(...moment.tz.names()),
      fc.constantFrom('Europe/Berlin', 'Australia/Lord_Howe'),
    ),
    // Each of these weeks holds the end of a month and a change of clocks.
    origin: fc
      .constantFrom('2026-03-26', '2026-09-29', '2026-10-25')
      .map(Date.parse),
    elapsed: minutes(2 * WEEK_MIN),
    plans: fc.array(journeyPlan, {minLength: 2, maxLength: 6}),
  });
  await fc.assert(
    fc.asyncProperty(history, async ({timezone, origin, elapsed, plans}) => {
      now = Math.round(origin + elapsed * MINUTE_MS);
      await forgetRecords(server);
      await server.rows('update companies set timezone = $1', [timezone]);
      await server.rows('update sessions set last_used_at = $1', [
        new Date(now),
      ]);
      const records = plans.flatMap(plan => recordsOf(origin, plan));
      await phone.deliver(...records);

      const context = {timezone, now, standardChanges: []};
      const journeys = replayJourneys(records);
      const tallies = tallyDates(journeys, context);
      for (const [date, {totals}] of tallies) {
        const day = await driver.ok('GET', `/timeline?date=${date}`);
        expect(day.totals).toEqual(totals);
        expect(
          totalsOn(
            date,
            replayJourneys([...day.records, ...day.neighbours]),
            context,
          ),
        ).toEqual(totals);
      }
      const date = dateIn(timezone, journeys[1].startedAt);
      for (const range of ['week', 'month'] as const) {
        expect(
          await driver.ok('GET', `/summary?range=${range}&date=${date}`),
        ).toEqual({
          days: summarise(datesOfPeriod(range, date), journeys, context),
          adjustments: [],
        });
      }
      if (plans.every(plan => plan.ending !== 'never')) {
        const rows = await server.rows(
          'select id as "journeyId", worked_min as "workedMin", overtime_min as "overtimeMin" from journeys',
        );
        expect(new Set(rows)).toEqual(
          new Set([...tallies.values()].flatMap(tally => tally.shares)),
        );
      }
    }),
    {numRuns: 50, seed: SEED},
  );
});
