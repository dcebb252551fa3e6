import {toInstant, type ItemOf} from '@dayhaul/core';
import type {Kind} from './kind';

export const tripEnd: Kind<ItemOf<'trip_end'>> = {
  /** Closes the trip, whose start may be missing. The first end stands. */
  async derive({tx, userId}, {payload}) {
    const end = {
      endedAt: payload.at,
      startOdometer: payload.startOdometer,
      endOdometer: payload.endOdometer,
      note: payload.note,
    };
    await tx
      .insertInto('trips')
      .values({
        driverId: userId,
        id: payload.tripId,
        journeyId: payload.journeyId,
        ...end,
      })
      .onConflict(conflict =>
        conflict
          .columns(['driverId', 'id'])
          .doUpdateSet(end)
          .where('trips.endedAt', 'is', null),
      )
      .execute();
  },

  /** Gives the truck its new reading, unless it has a later one. */
  async apply({tx, companyId, now}, {payload}, journey) {
    if (!journey?.vehicleId) {
      return;
    }
    // A clock set ahead must not make one reading outrank all that follow.
    const odometerAt = toInstant(Math.min(Date.parse(payload.at), now));
    await tx
      .updateTable('vehicles')
      .set({startOdometer: payload.endOdometer, odometerAt})
      .where('companyId', '=', companyId)
      .where('id', '=', journey.vehicleId)
      .where('odometerAt', '<=', odometerAt)
      .execute();
  },
};
