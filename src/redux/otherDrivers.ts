import {mergeRecords, type Journey, type WorkRecord} from '@dayhaul/core';
import {createAction, type UnknownAction} from '@reduxjs/toolkit';

const DRIVERS_KEPT = 20;

/** The journeys of the drivers whom a supervisor has lately looked at. They are not stored. */
type OtherDrivers = {driverId: string; journeys: readonly Journey[]}[];

export const recordsFetched = createAction<{
  driverId: string;
  records: WorkRecord[];
}>('otherDrivers/recordsFetched');

/** A plain reducer, because Immer would walk every record. */
export function otherDriversReducer(
  state: OtherDrivers = [],
  action: UnknownAction,
): OtherDrivers {
  if (!recordsFetched.match(action)) {
    return state;
  }
  const {driverId, records} = action.payload;
  const held = state.find(driver => driver.driverId === driverId);
  return [
    {driverId, journeys: mergeRecords(held?.journeys ?? [], records)},
    ...state.filter(driver => driver !== held),
  ].slice(0, DRIVERS_KEPT);
}
