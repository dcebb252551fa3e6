import {addListener} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {api} from '../api/api';
import type {Cancel} from '../device';
import {selectNamelessIds} from '../redux/names';
import type {Me} from '../redux/profileSlice';
import {selectOpenJourney} from '../redux/selectors';
import type {RootState} from '../redux/store';
import {selectVehicleIdToFollow} from '../redux/vehicleSelectors';
import type {Session} from '../session/session';
import {cancelAll} from '../utils/cancelAll';

const SPREAD_PER_VEHICLE_MS = 15;
const LONGEST_SPREAD_MS = 30_000;

/** Asks for what has changed in Setup, for the reading of a truck that is bound, and for names that records lack. */
export function followCompany({
  device,
  socket,
  store,
  refresh,
}: Session): Cancel {
  let cancelWait: Cancel | undefined;

  function refreshInTurn(): void {
    const waitMs = turnOf(store.getState().profile.me);
    if (waitMs === 0) {
      refresh();
    } else {
      cancelWait ??= device.clock.schedule(waitMs, () => {
        cancelWait = undefined;
        refresh();
      });
    }
  }

  return cancelAll(
    socket.on('company:changed', ({about}) => {
      refreshInTurn();
      if (about === 'people') {
        store.dispatch(api.util.invalidateTags(['People', 'Board']));
      }
    }),
    store.dispatch(
      addListener({
        predicate: (_, state, before) =>
          !shallowEqual(
            selectNeeds(state as RootState),
            selectNeeds(before as RootState),
          ),
        effect: refresh,
      }),
    ),
    () => cancelWait?.(),
  );
}

function selectNeeds(state: RootState): unknown[] {
  return [
    selectOpenJourney(state)?.journeyId,
    selectVehicleIdToFollow(state),
    ...selectNamelessIds(state),
  ];
}

/** All of a fleet's phones hear of a change at once. Each driver's id is random, and gives them their turn to ask. */
function turnOf(me: Me | null): number {
  if (me?.profile.role !== 'driver') {
    return 0;
  }
  const place =
    parseInt(me.profile.id.slice(0, 8), 16) % (me.vehicles.length || 1);
  return (place * SPREAD_PER_VEHICLE_MS) % LONGEST_SPREAD_MS;
}
