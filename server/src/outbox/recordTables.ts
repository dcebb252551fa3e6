import {
  photoIdsOf,
  toInstant,
  type ItemOf,
  type JourneyShare,
  type WorkRecord,
} from '@dayhaul/core';
import {sql} from 'kysely';
import type {StoredJourney} from './facts';
import type {Arrival, Write} from './plan';

export function saveJourney(
  {caller}: Arrival,
  {progress, vehicleId, overlapping, installId, seq}: StoredJourney,
  share: JourneyShare | undefined,
): Write {
  const {journeyId, bind, state, startedAt, since, endedAt} = progress;
  const manual = bind?.method === 'manual' ? bind : null;
  return sql`
    insert into journeys as j (driver_id, id, vehicle_id, manual_plate, bind_method,
      bind_reason, unverified, state, started_at, reached_at, ended_at, overlapping,
      progress, last_install_id, last_seq)
    values (${caller.id}, ${journeyId}, ${vehicleId}, ${manual?.plate}, ${bind?.method},
      ${manual?.reason}, ${vehicleId === null}, ${state}, ${toInstant(startedAt)},
      ${toInstant(endedAt ?? since)}, ${endedAt === null ? null : toInstant(endedAt)},
      ${overlapping}, ${JSON.stringify(progress)}, ${installId}, ${seq})
    on conflict (id, driver_id) do update set
      vehicle_id = excluded.vehicle_id, manual_plate = excluded.manual_plate,
      bind_method = excluded.bind_method, bind_reason = excluded.bind_reason,
      unverified = excluded.unverified, state = excluded.state,
      started_at = excluded.started_at, reached_at = excluded.reached_at,
      ended_at = excluded.ended_at, overlapping = excluded.overlapping,
      progress = excluded.progress,
      last_install_id = excluded.last_install_id, last_seq = excluded.last_seq,
      worked_min = coalesce(${share?.workedMin}, j.worked_min),
      overtime_min = coalesce(${share?.overtimeMin}, j.overtime_min)`;
}

/** Puts a record in its kind's table. A trip or a visit takes its two halves in either order, and the first of each stands. */
export function saveRecord(
  arrival: Arrival,
  record: WorkRecord,
  {vehicleId}: StoredJourney,
): Write[] {
  const driverId = arrival.caller.id;
  switch (record.kind) {
    case 'event':
      return [saveEvent(driverId, record), ...saveTripStart(driverId, record)];
    case 'trip_end':
      return [
        saveTripEnd(driverId, record),
        saveReading(arrival, vehicleId, record),
      ];
    case 'checklist':
      return [saveChecklist(driverId, record)];
    case 'visit':
      return [saveVisit(driverId, record)];
  }
}

function saveEvent(driverId: string, {id, payload}: ItemOf<'event'>): Write {
  const {journeyId, type, note, at, lat, lng, gpsWeak, eventId} = payload;
  return sql`
    insert into journey_events (driver_id, id, journey_id, type, note, at,
      lat, lng, gps_weak, erases_note_of)
    values (${driverId}, ${id}, ${journeyId}, ${type}, ${note}, ${at},
      ${lat}, ${lng}, ${gpsWeak}, ${type === 'note_deleted' ? eventId : null})`;
}

function saveTripStart(driverId: string, {payload}: ItemOf<'event'>): Write[] {
  const {journeyId, type, at, trip} = payload;
  if (type !== 'driving' || !trip) {
    return [];
  }
  return [
    sql`
      insert into trips as t (driver_id, id, journey_id, started_at, start_odometer)
      values (${driverId}, ${trip.id}, ${journeyId}, ${at}, ${trip.startOdometer})
      on conflict (driver_id, id) do update set
        started_at = excluded.started_at,
        start_odometer = coalesce(t.start_odometer, excluded.start_odometer)
      where t.started_at is null`,
  ];
}

function saveTripEnd(driverId: string, {payload}: ItemOf<'trip_end'>): Write {
  const {journeyId, tripId, at, startOdometer, endOdometer, note} = payload;
  return sql`
    insert into trips as t (driver_id, id, journey_id, ended_at,
      start_odometer, end_odometer, note)
    values (${driverId}, ${tripId}, ${journeyId}, ${at},
      ${startOdometer}, ${endOdometer}, ${note})
    on conflict (driver_id, id) do update set
      ended_at = excluded.ended_at, end_odometer = excluded.end_odometer,
      start_odometer = coalesce(excluded.start_odometer, t.start_odometer),
      note = excluded.note
    where t.ended_at is null`;
}

/** The newest reading by time stands. A clock set ahead must not make one outrank all that follow. */
function saveReading(
  {caller, receivedAt}: Arrival,
  vehicleId: string | null,
  {payload}: ItemOf<'trip_end'>,
): Write {
  const takenAt = toInstant(
    Math.min(Date.parse(payload.at), Date.parse(receivedAt)),
  );
  return sql`
    update vehicles set start_odometer = ${payload.endOdometer}, odometer_at = ${takenAt}
    where company_id = ${caller.companyId} and id = ${vehicleId}
      and odometer_at <= ${takenAt}`;
}

function saveChecklist(driverId: string, record: ItemOf<'checklist'>): Write {
  const {journeyId, templateId, answers, at} = record.payload;
  return sql`
    insert into checklist_responses (driver_id, id, journey_id, template_id,
      answers, photo_ids, submitted_at)
    values (${driverId}, ${record.id}, ${journeyId}, ${templateId},
      ${JSON.stringify(answers)}, ${photoIdsOf(record)}, ${at})`;
}

function saveVisit(driverId: string, {payload}: ItemOf<'visit'>): Write {
  const {journeyId, visitId, siteId, step, at, source} = payload;
  return sql`
    insert into visits as v (driver_id, id, journey_id, site_id, source, arrived_at, left_at)
    values (${driverId}, ${visitId}, ${journeyId}, ${siteId}, ${source},
      ${step === 'arrived' ? at : null}, ${step === 'left' ? at : null})
    on conflict (driver_id, id) do update set
      source = case when v.arrived_at is null then excluded.source else v.source end,
      arrived_at = coalesce(v.arrived_at, excluded.arrived_at),
      left_at = coalesce(v.left_at, excluded.left_at)`;
}
