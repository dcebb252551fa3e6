import {
  dateIn,
  HOUR_MS,
  MINUTE_MS,
  shiftDate,
  startOfDate,
  type Bind,
  type MeReply,
} from '@dayhaul/core';
import type {Client} from '../server';
import {COMPANY, SITES, VEHICLES} from './company';
import {postTaps, type PastTap} from './postTaps';
import {planShift} from './shift';

const DAYS_BACK = 16;
const WEEKEND = [0, 6];

/** By driver. The first is off duty, so that whoever tries the app starts her day. */
const HOURS_INTO_TODAY = [null, 2, 3.3, null];

/** This driver typed an unknown plate once, which the supervisor has to review. */
const ON_A_RENTAL = 3;
const RENTAL: Bind = {method: 'manual', plate: 'HH-RT 4471', reason: 'missing'};

/** By driver. The driver writes first, and the two take turns. */
const THREADS = [
  [
    'The left mirror on B-HF 2041 has come loose again.',
    'Thanks, Ana. The workshop will tighten it before your next shift.',
    'Great. Same round as last time?',
    'Yes. Großbeeren first, and use gate 4: gate 2 is closed for repairs.',
  ],
  [
    'Queue on the A10 after an accident.',
    'How late will you be? I can call ahead.',
    'About 25 minutes, it is moving again.',
  ],
  ['Two pallets short on the delivery note. Should I still sign?'],
  [],
];

function shiftStarts(driverIndex: number, now: number): number[] {
  const {timezone} = COMPANY;
  const starts = Array.from({length: DAYS_BACK}, (_, days) =>
    shiftDate(dateIn(timezone, now), days - DAYS_BACK),
  )
    .filter(date => !WEEKEND.includes(new Date(date).getUTCDay()))
    .map(
      date => startOfDate(timezone, date) + (5.5 + driverIndex / 3) * HOUR_MS,
    );
  const hours = HOURS_INTO_TODAY[driverIndex];
  return hours ? [...starts, now - hours * HOUR_MS] : starts;
}

export async function seedHistory(
  driverIndex: number,
  driver: Client,
  supervisor: Client,
): Promise<void> {
  const {profile, sites, templates, vehicles}: MeReply = await driver.ok(
    'GET',
    '/me',
  );
  const vehicle = vehicles.find(
    ({plate}) => plate === VEHICLES[driverIndex].plate,
  )!;
  const [depot, ...customers] = SITES.map(({name}) =>
    sites.find(site => site.name === name)!,
  );
  const scanned: Bind = {
    method: 'qr',
    vehicleId: vehicle.id,
    plate: vehicle.plate,
  };
  const now = Date.now();
  const starts = shiftStarts(driverIndex, now);

  const taps: PastTap[] = [];
  let odometer = vehicle.startOdometer;
  for (const [day, startAt] of starts.entries()) {
    const rented = driverIndex === ON_A_RENTAL && startAt === starts.at(-1);
    const shift = planShift({
      startAt,
      bind: rented ? RENTAL : scanned,
      odometer,
      depot,
      customers,
      templates,
      variation: day + driverIndex * DAYS_BACK,
    });
    const done = shift.taps.filter(tap => tap.time < now);
    taps.push(...done);
    if (!rented && done.length === shift.taps.length) {
      odometer = shift.odometer;
    }
  }
  await postTaps(driver, taps);
  // The vehicle was entered after these trips, so its first reading would count as the newest.
  await supervisor.ok('PUT', `/vehicles/${vehicle.id}`, {
    plate: vehicle.plate,
    startOdometer: odometer,
  });

  const thread = THREADS[driverIndex];
  for (const [turn, body] of thread.entries()) {
    const time = now - (thread.length - turn) * 7 * MINUTE_MS;
    await postTaps(turn % 2 ? supervisor : driver, [
      {type: 'message', driverId: profile.id, body, time},
    ]);
  }
}
