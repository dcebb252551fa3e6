import type {Me} from '@dayhaul/core';
import {addListener} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {api} from '../api/api';
import type {Cancel} from '../device';
import {selectNamelessIds, selectNames} from '../redux/names';
import {
  selectJourneys,
  selectOpenJourney,
  selectOutboxStatus,
} from '../redux/selectors';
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
          needsHaveChanged(state as RootState, before as RootState),
        effect: refresh,
      }),
    ),
    () => cancelWait?.(),
  );
}

function needsHaveChanged(state: RootState, before: RootState): boolean {
  const differs = (select: (of: RootState) => unknown): boolean =>
    !shallowEqual(select(state), select(before));
  // A tap here names only what the phone knows, so a save need not walk the day.
  const tapped =
    selectOutboxStatus(state).waiting > selectOutboxStatus(before).waiting;
  const mayLackNames =
    differs(selectNames) || (!tapped && differs(selectJourneys));
  return (
    differs(of => selectOpenJourney(of)?.journeyId) ||
    differs(selectVehicleIdToFollow) ||
    (mayLackNames && differs(selectNamelessIds))
  );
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
