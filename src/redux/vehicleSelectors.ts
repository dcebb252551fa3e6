import {boundVehicle, DAY_MS, startReading, type Bind} from '@dayhaul/core';
import {createSelector} from '@reduxjs/toolkit';
import {selectJourneys, selectOpenJourney} from './selectors';
import type {RootState} from './store';

/** Other drivers' trips do not reach this phone, so an older reading is likely to be wrong. */
const READING_TRUSTED_MS = 2 * DAY_MS;

const selectLastBoundVehicle = createSelector(
  (state: RootState) =>
    (selectOpenJourney(state) ?? selectJourneys(state).at(-1))?.bind,
  (state: RootState) => state.profile.me?.vehicles,
  (bind, vehicles = []) => (bind ? boundVehicle(bind, vehicles) : undefined),
);

export function selectVehicleIdToFollow(state: RootState): string | undefined {
  return selectLastBoundVehicle(state)?.id ?? state.profile.followedVehicleId;
}

/** Where the next trip starts; null when the driver has to type it. */
export const selectStartReading = createSelector(
  selectOpenJourney,
  selectJourneys,
  selectLastBoundVehicle,
  (state: RootState) => state.profile,
  (journey, journeys, vehicle, {me, followedVehicleId}): number | null => {
    if (!journey?.bind || !me) {
      return null;
    }
    const trustedFrom =
      vehicle?.id === followedVehicleId
        ? -Infinity
        : journey.startedAt - READING_TRUSTED_MS;
    return startReading(journey.bind, me.vehicles, journeys, trustedFrom);
  },
);

/** Undefined unless the company has deleted the bound vehicle. */
export function selectDeletedPlate(
  state: RootState,
  bind: Bind | null,
): string | undefined {
  return state.profile.unlisted.vehicles.find(
    ({id, deletedAt}) => deletedAt && id === bind?.vehicleId,
  )?.plate;
}
