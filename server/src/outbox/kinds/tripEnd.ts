import {advance, toInstant, type ItemOf} from '@dayhaul/core';
import type {Kind} from './kind';

export const tripEnd: Kind<ItemOf<'trip_end'>> = {
  /** Gives the truck its new reading, unless it has a later one. */
  async receive({tx, companyId, now, progress, vehicleId}, record) {
    if (!vehicleId) {
      return {};
    }
    // A clock set ahead must not make one reading outrank all that follow.
    const odometerAt = toInstant(Math.min(advance(progress, record).at, now));
    const truck = {companyId, id: vehicleId};
    const replaced = await tx
      .selectFrom('vehicles')
      .select(['id', 'startOdometer', 'odometerAt'])
      .where(eb => eb.and(truck))
      .where('odometerAt', '<=', odometerAt)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!replaced) {
      return {};
    }
    await tx
      .updateTable('vehicles')
      .set({startOdometer: record.payload.endOdometer, odometerAt})
      .where(eb => eb.and(truck))
      .execute();
    return {replacedReading: {...replaced, replacedAt: odometerAt}};
  },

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

  /** After the driver's Undo: gives the truck its reading back, unless it has had another since. */
  async undo({tx, userId, companyId}, record) {
    const own = {userId, id: record.id};
    const {replacedReading} = await tx
      .selectFrom('ledger')
      .select('replacedReading')
      .where(eb => eb.and(own))
      .executeTakeFirstOrThrow();
    if (replacedReading) {
      const {id, replacedAt, ...reading} = replacedReading;
      await tx
        .updateTable('vehicles')
        .set(reading)
        .where(eb => eb.and({companyId, id, odometerAt: replacedAt}))
        .execute();
      await tx
        .updateTable('ledger')
        .set({replacedReading: null})
        .where(eb => eb.and(own))
        .execute();
    }
  },
};
