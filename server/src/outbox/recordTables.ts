import {
  photoIdsOf,
  toInstant,
  type ItemOf,
  type WorkRecord,
} from '@dayhaul/core';
import type {StoredJourney} from './facts';
import type {Arrival} from './plan';
import {write, type Write} from './writes';

interface Owner {
  driver_id: string;
  journey_id: string;
}

export function saveJourney({caller}: Arrival, journey: StoredJourney): Write {
  const {progress, vehicleId} = journey;
  const {bind, endedAt} = progress;
  const manual = bind?.method === 'manual' ? bind : null;
  return write('journey', {
    driver_id: caller.id,
    id: progress.journeyId,
    vehicle_id: vehicleId,
    manual_plate: manual?.plate,
    bind_method: bind?.method,
    bind_reason: manual?.reason,
    unverified: vehicleId === null,
    state: progress.state,
    started_at: toInstant(progress.startedAt),
    reached_at: toInstant(endedAt ?? progress.since),
    ended_at: endedAt === null ? null : toInstant(endedAt),
    overlapping: journey.overlapping,
    worked_min: journey.workedMin,
    overtime_min: journey.overtimeMin,
    progress,
    last_install_id: journey.installId,
    last_seq: journey.seq,
  });
}

/** Puts a record in its kind's own table. */
export function saveRecord(
  arrival: Arrival,
  record: WorkRecord,
  {vehicleId}: StoredJourney,
): Write[] {
  const owner = {
    driver_id: arrival.caller.id,
    journey_id: record.payload.journeyId,
  };
  switch (record.kind) {
    case 'event':
      return [saveEvent(owner, record), ...saveTripStart(owner, record)];
    case 'trip_end':
      return [
        saveTripEnd(owner, record),
        ...saveReading(arrival, vehicleId, record),
      ];
    case 'checklist':
      return [saveChecklist(owner, record)];
    case 'visit':
      return [saveVisit(owner, record)];
  }
}

function saveEvent(owner: Owner, {id, payload}: ItemOf<'event'>): Write {
  const {type, note, at, lat, lng} = payload;
  return write('event', {
    ...owner,
    id,
    type,
    note,
    at,
    lat,
    lng,
    gps_weak: payload.gpsWeak,
    erases_note_of: type === 'note_deleted' ? payload.eventId : null,
  });
}

function saveTripStart(owner: Owner, {payload}: ItemOf<'event'>): Write[] {
  const {type, at, trip} = payload;
  return type === 'driving' && trip
    ? [
        write('tripStart', {
          ...owner,
          id: trip.id,
          started_at: at,
          start_odometer: trip.startOdometer,
        }),
      ]
    : [];
}

function saveTripEnd(owner: Owner, {payload}: ItemOf<'trip_end'>): Write {
  return write('tripEnd', {
    ...owner,
    id: payload.tripId,
    ended_at: payload.at,
    start_odometer: payload.startOdometer,
    end_odometer: payload.endOdometer,
    note: payload.note,
  });
}

function saveReading(
  {caller, receivedAt}: Arrival,
  vehicleId: string | null,
  {payload}: ItemOf<'trip_end'>,
): Write[] {
  // A clock set ahead must not make one reading outrank all that follow.
  const takenAt = Math.min(Date.parse(payload.at), Date.parse(receivedAt));
  return vehicleId
    ? [
        write('reading', {
          company_id: caller.companyId,
          id: vehicleId,
          start_odometer: payload.endOdometer,
          odometer_at: toInstant(takenAt),
        }),
      ]
    : [];
}

function saveChecklist(owner: Owner, record: ItemOf<'checklist'>): Write {
  const {templateId, answers, at} = record.payload;
  return write('checklist', {
    ...owner,
    id: record.id,
    template_id: templateId,
    answers,
    photo_ids: photoIdsOf(record),
    submitted_at: at,
  });
}

function saveVisit(owner: Owner, {payload}: ItemOf<'visit'>): Write {
  const {visitId, siteId, step, at, source} = payload;
  return write('visit', {
    ...owner,
    id: visitId,
    site_id: siteId,
    source,
    arrived_at: step === 'arrived' ? at : null,
    left_at: step === 'left' ? at : null,
  });
}
