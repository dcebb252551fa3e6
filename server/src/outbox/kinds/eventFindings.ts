import {boundVehicle, plateKey, type EventPayload} from '@dayhaul/core';
import {journeysTouching} from '../../journal/records';
import type {Arrival, Finding, Turn, Verdict} from '../arrival';

/** Finds the vehicle that a day starts with. */
export async function judgeBind(
  {tx, companyId}: Turn,
  {type, bind}: EventPayload,
): Promise<Pick<Verdict, 'vehicleId' | 'findings'>> {
  if (type !== 'start_day' || !bind) {
    return {};
  }
  const candidates = await tx
    .selectFrom('vehicles')
    .select(['id', 'plate', 'deletedAt'])
    .where('companyId', '=', companyId)
    .where(eb =>
      bind.vehicleId
        ? eb('id', '=', bind.vehicleId)
        : eb.and({plateKey: plateKey(bind.plate ?? ''), deletedAt: null}),
    )
    .execute();
  const vehicle = boundVehicle(bind, candidates);
  if (!vehicle) {
    const flag =
      bind.method === 'qr' ? 'unknown_reference' : 'unverified_plate';
    return {findings: [{flag}]};
  }
  return {
    vehicleId: vehicle.id,
    findings: vehicle.deletedAt ? [{flag: 'unknown_reference'}] : [],
  };
}

/** Flags a trip that does not start at the reading that its truck had then. */
export async function judgeStartReading(
  {tx, companyId, vehicleId}: Arrival,
  {type, trip, at}: EventPayload,
): Promise<Finding[]> {
  if (type !== 'driving' || !trip || !vehicleId) {
    return [];
  }
  const vehicle = await tx
    .selectFrom('vehicles')
    .select('startOdometer')
    .where('companyId', '=', companyId)
    .where('id', '=', vehicleId)
    .where('odometerAt', '<=', at)
    .executeTakeFirst();
  const amount = vehicle ? trip.startOdometer - vehicle.startOdometer : 0;
  return amount === 0 ? [] : [{flag: 'odometer', amount}];
}

/** Once for a journey is enough to make the supervisor look. */
export async function judgeOverlap(
  arrival: Arrival,
  event: EventPayload,
): Promise<Finding[]> {
  // A note can be deleted from the next journey, and a new setting of the clock moves a day's journeys one by one.
  const overlaps =
    event.type !== 'note_deleted' &&
    event.type !== 'clock_set' &&
    !arrival.overlapping &&
    ((await coversAnother(arrival, event)) ||
      (await followsOpenJourney(arrival, event)));
  return overlaps ? [{flag: 'overlap'}] : [];
}

/** Whether another journey has any of the time that this event adds to its own. */
async function coversAnother(
  {tx, userId, progress, hasLaterWork}: Arrival,
  event: EventPayload,
): Promise<boolean> {
  const to = Date.parse(event.at);
  const from = Math.min(to, progress?.endedAt ?? progress?.since ?? to);
  if (progress && from >= progress.startedAt && !hasLaterWork) {
    return false;
  }
  const others = await journeysTouching(tx, userId, from, to)
    .select(['startedAt', 'reachedAt', 'state'])
    .where('id', '<>', event.journeyId)
    .execute();
  return others.some(
    ({startedAt, reachedAt, state}) =>
      Date.parse(startedAt) < to &&
      Date.parse(reachedAt) > from &&
      // One known only from a stray checklist or visit covers no time.
      (state !== 'off' || reachedAt !== startedAt),
  );
}

async function followsOpenJourney(
  {tx, userId}: Turn,
  {type, journeyId, at}: EventPayload,
): Promise<boolean> {
  if (type !== 'start_day') {
    return false;
  }
  const previous = await tx
    .selectFrom('journeys')
    .select('state')
    .where('driverId', '=', userId)
    .where('startedAt', '<=', at)
    .where('id', '<>', journeyId)
    .orderBy('startedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return previous !== undefined && previous.state !== 'off';
}
