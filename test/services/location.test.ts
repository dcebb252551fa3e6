import {randomUUID} from 'node:crypto';
import {HOUR_MS, MINUTE_MS, recordsOf} from '@dayhaul/core';
import {describe, expect, test} from 'vitest';
import {START_TIME} from '../fakes/clock';
import {END_DAY, START_DAY} from '../fakes/taps';
import {openCab} from './cab';

const YARD = {
  id: randomUUID(),
  name: 'Yard',
  lat: 52,
  lng: 13,
  radiusM: 100,
  forEveryone: true,
  assignments: [],
};
const ROAD = {lat: 52.002, lng: 13};

async function onDuty() {
  const cab = await openCab({sites: [YARD]});
  await cab.tap(START_DAY);
  return cab;
}

/** Each visit as its steps, timed in seconds from the start. */
function visitsOf({outbox}) {
  const visits = {};
  for (const {kind, payload} of outbox.view().journeys.flatMap(recordsOf)) {
    if (kind === 'visit') {
      (visits[payload.visitId] ??= []).push(
        `${payload.step} ${(Date.parse(payload.at) - START_TIME) / 1000}`,
      );
    }
  }
  return Object.values(visits);
}

test('one watch runs while the day is open and location is granted', async () => {
  const cab = await openCab();
  const watches = [cab.locationWatches];
  await cab.tap(START_DAY);
  for (const granted of [true, false, true]) {
    cab.phone.granted[granted ? 'add' : 'delete']('location');
    await cab.toForeground();
    watches.push(cab.locationWatches);
  }
  await cab.tap(END_DAY);
  expect([...watches, cab.locationWatches]).toEqual([0, 1, 0, 1, 0]);
});

test('a fix runs a try whose timer has stalled', async () => {
  const cab = await onDuty();
  cab.online = true;
  cab.clock.jump(MINUTE_MS);
  cab.takeFix(ROAD);
  await cab.clock.advance();
  expect(cab.outbox.entries()).toEqual([]);
});

test('nothing runs for a supervisor', async () => {
  const cab = await openCab({profile: {role: 'supervisor'}});
  await cab.tap(START_DAY);
  await cab.clock.advance(9 * HOUR_MS);
  expect([cab.locationWatches, cab.service, cab.tray]).toEqual([0, null, []]);
});

describe('a visit', () => {
  test('is the same one across restarts', async () => {
    const cab = await onDuty();
    for (const place of [YARD, YARD, ROAD, ROAD]) {
      await cab.passBy(place);
      await cab.restart();
    }
    expect(visitsOf(cab)).toEqual([['arrived 0', 'left 60']]);
  });

  test('made while the disk is full is saved once there is room', async () => {
    const cab = await onDuty();
    cab.diskFull = true;
    await cab.passBy(YARD, YARD, ROAD, ROAD, ROAD);
    cab.diskFull = false;
    await cab.toForeground();
    expect(visitsOf(cab)).toEqual([['arrived 0', 'left 60']]);
  });

  test('that is not saved yet is shown as such, and is saved before the day ends', async () => {
    const cab = await onDuty();
    cab.diskFull = true;
    await cab.passBy(YARD, YARD, ROAD, ROAD, ROAD);
    await expect(cab.tap(END_DAY)).rejects.toThrow('Storage failed');
    expect(cab.tray).toEqual(['A visit is not saved yet']);
    cab.diskFull = false;
    cab.takeFix(ROAD);
    await cab.tap(END_DAY);
    expect([visitsOf(cab), cab.tray]).toEqual([[['arrived 0', 'left 60']], []]);
  });

  test.each([
    ['given to someone else', [{...YARD, forEveryone: false}]],
    ['deleted', []],
  ])('closes after its site is %s, and is the last there', async (_, sites) => {
    const cab = await onDuty();
    await cab.passBy(YARD, YARD);
    await cab.changeCompany({sites});
    await cab.restart();
    await cab.passBy(ROAD, ROAD, YARD, YARD);
    expect(visitsOf(cab)).toEqual([['arrived 0', 'left 60']]);
  });

  test('is shared by a manual "Arrived" and the geofence', async () => {
    const cab = await onDuty();
    await cab.tap({
      type: 'visit',
      siteId: YARD.id,
      step: 'arrived',
      source: 'manual',
    });
    await cab.passBy(ROAD, ROAD, YARD, YARD, ROAD, ROAD);
    expect(visitsOf(cab)).toEqual([['arrived 0', 'left 120']]);
  });

  test('ends with the day, and the next day in the same yard has its own', async () => {
    const cab = await onDuty();
    await cab.passBy(YARD, YARD);
    await cab.tap(END_DAY, START_DAY);
    await cab.passBy(YARD, YARD);
    expect(visitsOf(cab)).toEqual([['arrived 0', 'left 60'], ['arrived 60']]);
  });
});

describe('after a day that ends with records waiting', () => {
  test('the service stays on for two hours, and one notification says so', async () => {
    const cab = await onDuty();
    expect(cab.service).toBe('Your day is running');
    await cab.tap(END_DAY);
    await cab.clock.advance(HOUR_MS);
    await cab.restart();
    await cab.clock.advance(HOUR_MS - 1);
    expect(cab.service).toBe('Sending your records');
    await cab.clock.advance(1);
    expect([cab.service, cab.tray]).toEqual([
      null,
      ['Records are waiting to be sent'],
    ]);
  });

  test('draining stops the service and cancels the notification', async () => {
    const cab = await onDuty();
    await cab.tap(END_DAY);
    cab.online = true;
    await cab.clock.advance(HOUR_MS);
    expect([cab.outbox.entries(), cab.service, cab.tray]).toEqual([
      [],
      null,
      [],
    ]);
  });
});
