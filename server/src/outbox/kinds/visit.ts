import type {ItemOf} from '@dayhaul/core';
import type {Kind} from './kind';
import {judgeReference} from './reference';

export const visit: Kind<ItemOf<'visit'>> = {
  receive: (arrival, {payload}) =>
    judgeReference(arrival, 'sites', payload.siteId),

  /** A visit takes its two halves in either order, and the first of each stands. */
  async derive({tx, userId}, {payload}) {
    const {visitId, journeyId, siteId, source, at} = payload;
    const arrived = payload.step === 'arrived';
    const half = arrived ? {arrivedAt: at, source} : {leftAt: at};
    await tx
      .insertInto('visits')
      .values({
        driverId: userId,
        id: visitId,
        journeyId,
        siteId,
        ...half,
        source,
      })
      .onConflict(conflict =>
        conflict
          .columns(['driverId', 'id'])
          .doUpdateSet(half)
          .where(arrived ? 'visits.arrivedAt' : 'visits.leftAt', 'is', null),
      )
      .execute();
  },
};
