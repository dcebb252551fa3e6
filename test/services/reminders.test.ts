import {DEFAULT_WORK_RULE, HOUR_MS, MINUTE_MS} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {remindersSwitched} from '../../src/redux/settingsSlice';
import {DRIVE, PAUSE, START_DAY} from '../fakes/taps';
import {openCab} from './cab';

const BREAK = 'Take a break';
const OVERTIME = 'You are in overtime';

async function driving() {
  const cab = await openCab();
  await cab.tap(START_DAY, DRIVE);
  return cab;
}

test('each reminder fires once, with the app closed, and not again on opening it', async () => {
  const cab = await driving();
  await cab.restart(9 * HOUR_MS);
  await cab.toForeground();
  await cab.tap(PAUSE, DRIVE);
  await cab.restart();
  expect(cab.tray).toEqual([BREAK, OVERTIME]);
});

test('a short pause puts the reminder off, and a full break earns a new one', async () => {
  const cab = await driving();
  const breaksAfter = async (tap, minutes) => {
    await cab.tap(tap);
    await cab.clock.advance(minutes * MINUTE_MS);
    return cab.tray.filter(title => title === BREAK).length;
  };
  expect(await breaksAfter(DRIVE, 320)).toBe(0);
  expect(await breaksAfter(PAUSE, 29)).toBe(0);
  expect(await breaksAfter(DRIVE, 10)).toBe(1);
  expect(await breaksAfter(PAUSE, 30)).toBe(1);
  expect(await breaksAfter(DRIVE, 329)).toBe(1);
  expect(await breaksAfter(DRIVE, 1)).toBe(2);
});

test('a change of the rules moves the reminder', async () => {
  const cab = await driving();
  await cab.changeCompany({
    workRule: {
      ...DEFAULT_WORK_RULE,
      maxContinuousDriveMin: 60,
      overtimeAlert: false,
    },
  });
  await cab.clock.advance(HOUR_MS);
  expect(cab.tray).toEqual([BREAK]);
  await cab.clock.advance(8 * HOUR_MS);
  expect(cab.tray).toEqual([BREAK]);
});

test('the switch in Settings holds reminders back until it is on again', async () => {
  const cab = await driving();
  cab.store.dispatch(remindersSwitched(false));
  await cab.clock.advance(6 * HOUR_MS);
  expect(cab.tray).toEqual([]);
  cab.store.dispatch(remindersSwitched(true));
  await cab.clock.advance();
  expect(cab.tray).toEqual([BREAK]);
});

test('the end of the session cancels reminders, fixes and the service, and the driver is told', async () => {
  const cab = await driving();
  await cab.expireSession();
  await cab.clock.advance(9 * HOUR_MS);
  expect([cab.tray, cab.locationWatches, cab.service]).toEqual([
    ['Dayhaul has stopped'],
    0,
    null,
  ]);
});
