import {z} from 'zod';
import {foldText} from './input/foldText';
import type {Vehicle} from './wire/company';
import {idField, plateField} from './wire/fields';
import type {Bind} from './wire/payloads';
import {inOrderMade} from './workday/order';
import type {Journey} from './workday/replay';

/** A longer trip is more likely a slip of the thumb, so the driver confirms it. */
export const LONG_TRIP_KM = 1500;

const QR_PREFIX = 'dayhaul:vehicle:1:';
const qrParts = z.tuple([idField, idField, plateField]);

type Plated = Pick<Vehicle, 'id' | 'plate'>;

/** On a plate, the letters O and I also look like digits. */
export function plateKey(plate: string): string {
  return foldText(plate).replaceAll('O', '0').replaceAll('I', '1');
}

export function vehiclesMatching<Match extends Plated>(
  typed: string,
  vehicles: readonly Match[],
): Match[] {
  const wanted = plateKey(typed);
  return vehicles.filter(vehicle => plateKey(vehicle.plate) === wanted);
}

/** The plates that a new or changed one would be mistaken for. The very same plate is the server's to refuse. */
export function platesLike(
  {id, plate}: Plated,
  vehicles: readonly Plated[],
): string[] {
  const matches = vehiclesMatching(plate, vehicles);
  const nothingNew = matches.some(
    match =>
      match.id === id || match.plate.toUpperCase() === plate.toUpperCase(),
  );
  return nothingNew ? [] : matches.map(match => match.plate);
}

/** The company's vehicle that a bind means, when it means exactly one. */
export function boundVehicle<Match extends Plated>(
  bind: Bind,
  vehicles: readonly Match[],
): Match | undefined {
  if (bind.method === 'qr' || bind.vehicleId) {
    return vehicles.find(vehicle => vehicle.id === bind.vehicleId);
  }
  const matches = vehiclesMatching(bind.plate, vehicles);
  return matches.length === 1
    ? matches[0]
    : matches.find(vehicle => vehicle.plate === bind.plate);
}

export function plateOf(
  bind: Bind,
  vehicles: readonly Plated[],
): string | null {
  return boundVehicle(bind, vehicles)?.plate ?? bind.plate ?? null;
}

export function makeQrPayload(companyId: string, vehicle: Plated): string {
  return `${QR_PREFIX}${companyId}:${vehicle.id}:${vehicle.plate}`;
}

/** Null for anything but one of this company's vehicle codes. */
export function readQrPayload(companyId: string, text: string): Bind | null {
  const [company, vehicleId, ...plate] = text
    .slice(QR_PREFIX.length)
    .split(':');
  const parts = qrParts.safeParse([company, vehicleId, plate.join(':')]).data;
  return text.startsWith(QR_PREFIX) && parts?.[0] === companyId
    ? {method: 'qr', vehicleId: parts[1], plate: parts[2]}
    : null;
}

/**
 * The newest reading of the bound vehicle, from the company's list or from a
 * trip that ended on this phone since. Null when the driver has to type it.
 */
export function startReading(
  bind: Bind,
  vehicles: readonly Vehicle[],
  journeys: readonly Journey[],
  listTrustedFrom = -Infinity,
): number | null {
  const identify = (other: Bind): string =>
    boundVehicle(other, vehicles)?.id ??
    other.vehicleId ??
    plateKey(other.plate ?? '');
  const listed = boundVehicle(bind, vehicles);
  const wanted = identify(bind);
  const readings =
    listed && Date.parse(listed.odometerAt) >= listTrustedFrom
      ? [{km: listed.startOdometer, at: Date.parse(listed.odometerAt)}]
      : [];
  const tripEnds = journeys
    .filter(journey => journey.bind && identify(journey.bind) === wanted)
    .flatMap(journey => journey.steps)
    .filter(({record, undone}) => record.kind === 'trip_end' && !undone);
  // In the order made, or one dated ahead by a wrong clock would outrank all that follow.
  const lastMade = inOrderMade(tripEnds.map(step => step.record)).at(-1);
  const last = tripEnds.find(step => step.record === lastMade);
  if (last?.record.kind === 'trip_end') {
    readings.push({km: last.record.payload.endOdometer, at: last.at});
  }
  return readings.sort((a, b) => a.at - b.at).at(-1)?.km ?? null;
}
