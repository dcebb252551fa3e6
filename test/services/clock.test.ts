import {DAY_MS, HOUR_MS, MINUTE_MS} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {selectJourneys} from '../../src/redux/selectors';
import {workdayNow} from '../../src/redux/workdaySelectors';
import {START_TIME} from '../fakes/clock';
import {DRIVE, PAUSE, START_DAY} from '../fakes/taps';
import {openCab} from './cab';

const journeyOf = cab => selectJourneys(cab.store.getState())[0];
const timerMs = cab =>
  workdayNow(cab.store.getState(), cab.clock) - journeyOf(cab).since;

test('a clock that was seen to agree with the server dates the day, also after a restart with no signal', async () => {
  const cab = await openCab();
  cab.clock.jump(DAY_MS);
  await cab.restart();
  await cab.tap(START_DAY);
  await cab.clock.advance(HOUR_MS);
  cab.clock.jump(-DAY_MS);
  expect(timerMs(cab)).toBe(HOUR_MS);

  await cab.tap(PAUSE);
  expect(journeyOf(cab).steps).toMatchObject([
    {at: START_TIME, flags: ['clock_changed']},
    {at: START_TIME + HOUR_MS, flags: ['clock_changed']},
  ]);
});

test('a phone that woke up with the wrong date moves its day when the clock is put right, with no tap', async () => {
  const cab = await openCab();
  cab.clock.reboot();
  cab.clock.jump(DAY_MS);
  await cab.restart();
  await cab.toForeground();
  await cab.tap(START_DAY);
  cab.clock.jump(-DAY_MS);
  await cab.clock.advance(5 * MINUTE_MS);
  expect(journeyOf(cab)).toMatchObject({
    startedAt: START_TIME,
    steps: [{}, {record: {payload: {type: 'clock_set'}}}],
  });
  expect(timerMs(cab)).toBe(5 * MINUTE_MS);
});

test('so does the part of the day before a change of vehicle, also across a reboot', async () => {
  const cab = await openCab();
  cab.clock.reboot();
  cab.clock.jump(-30 * DAY_MS);
  await cab.restart();
  await cab.tap(START_DAY);
  await cab.clock.advance(HOUR_MS);
  await cab.tap({...START_DAY, type: 'change_vehicle'});
  cab.clock.reboot();
  await cab.restart();
  await cab.tap(PAUSE);
  cab.clock.jump(30 * DAY_MS);
  await cab.toForeground();
  await cab.restart();
  expect(selectJourneys(cab.store.getState())).toMatchObject([
    {startedAt: START_TIME, endedAt: START_TIME + HOUR_MS},
    {startedAt: START_TIME + HOUR_MS, endedAt: null},
  ]);
});

test.each([-2, 24])(
  'a clock that comes up %i h off after a change of vehicle costs nothing if it is put right before the next tap',
  async hours => {
    const cab = await openCab();
    cab.clock.reboot();
    await cab.restart();
    await cab.tap(START_DAY, {...START_DAY, type: 'change_vehicle'});
    await cab.clock.advance(6 * HOUR_MS);
    cab.clock.reboot();
    cab.clock.jump(hours * HOUR_MS);
    await cab.restart();
    await cab.toForeground();
    cab.clock.jump(-hours * HOUR_MS);
    await cab.tap(PAUSE);
    expect(selectJourneys(cab.store.getState())).toMatchObject([
      {startedAt: START_TIME},
      {startedAt: START_TIME},
    ]);
  },
);

test.each([2, -2])(
  '"Take a break" comes after the time really driven, with the clock set by %i h',
  async hours => {
    const cab = await openCab();
    await cab.tap(START_DAY, DRIVE);
    await cab.clock.advance(HOUR_MS);
    cab.clock.jump(hours * HOUR_MS);
    await cab.toForeground();
    await cab.clock.advance(269 * MINUTE_MS);
    expect(cab.tray).toEqual([]);
    await cab.clock.advance(MINUTE_MS);
    expect(cab.tray).toEqual(['Take a break']);
  },
);
