import {advance, toInstant, withoutNote, type ItemOf} from '@dayhaul/core';
import {compileOnce} from '../../database/compileOnce';
import type {NewRow} from '../../database/tables';
import type {Turn} from '../arrival';
import {eraseNote} from '../notes';
import {judgeBind, judgeOverlap, judgeStartReading} from './eventFindings';
import type {Kind} from './kind';

export const event: Kind<ItemOf<'event'>> = {
  async receive(arrival, record) {
    // Not its stamp, if the clock was changed.
    const at = toInstant(advance(arrival.progress, record).at);
    const payload = {...record.payload, at};
    const {vehicleId, findings = []} = await judgeBind(arrival, payload);
    const ofNoteDeletion = await eraseNote(arrival, record);
    const erased = payload.note && arrival.isNoteErased;
    return {
      item: erased ? withoutNote(record) : record,
      vehicleId,
      findings: [
        ...findings,
        ...ofNoteDeletion,
        ...(await judgeOverlap(arrival, payload)),
        ...(await judgeStartReading(arrival, payload)),
      ],
    };
  },

  async derive(turn, record) {
    await saveEvent(turn, record);
    await openTrip(turn, record);
  },

  /** An undone event keeps its row, but opens no trip. */
  undo: saveEvent,
};

async function saveEvent(turn: Turn, record: ItemOf<'event'>): Promise<void> {
  const {journeyId, type, note, at, lat, lng, gpsWeak, eventId} =
    record.payload;
  await insertEvent(turn.tx, {
    driverId: turn.userId,
    id: record.id,
    journeyId,
    type,
    note: note ?? null,
    at,
    lat,
    lng,
    gpsWeak,
    erasesNoteOf: type === 'note_deleted' ? eventId : null,
  });
}

const insertEvent = compileOnce((db, row: NewRow<'journeyEvents'>) =>
  db
    .insertInto('journeyEvents')
    .values(row)
    .onConflict(conflict => conflict.doNothing()),
);

/** The first start stands, but a reading that the trip's end corrected stays corrected. */
async function openTrip(
  {tx, userId}: Turn,
  {payload: {type, trip, journeyId, at}}: ItemOf<'event'>,
): Promise<void> {
  if (type !== 'driving' || !trip) {
    return;
  }
  const {id, startOdometer} = trip;
  await tx
    .insertInto('trips')
    .values({driverId: userId, id, journeyId, startedAt: at, startOdometer})
    .onConflict(conflict =>
      conflict
        .columns(['driverId', 'id'])
        .doUpdateSet(({fn}) => ({
          startedAt: at,
          startOdometer: fn.coalesce(
            'trips.startOdometer',
            'excluded.startOdometer',
          ),
        }))
        .where('trips.startedAt', 'is', null),
    )
    .execute();
}
