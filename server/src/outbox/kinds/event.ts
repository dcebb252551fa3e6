import {advance, toInstant, withoutNote, type ItemOf} from '@dayhaul/core';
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

  /** Opens the trip. The first start stands, but a reading that the trip's end corrected stays corrected. */
  async derive({tx, userId}, {payload: {type, trip, journeyId, at}}) {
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
  },
};
