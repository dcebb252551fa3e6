import {MOST_INCLUDED, type MeChangesReply, type MeReply} from '@dayhaul/core';
import {toErrorBody} from '../api/http';
import type {TryResult} from '../utils/retryLoop';
import {selectNamelessIds} from '../redux/names';
import {accountDeactivated, profileAnswered} from '../redux/profileSlice';
import type {AppThunk} from '../redux/store';
import {selectVehicleIdToFollow} from '../redux/vehicleSelectors';

export const refreshProfile: AppThunk<Promise<TryResult>> = async (
  dispatch,
  getState,
  {http, outbox, log},
) => {
  try {
    const state = getState();
    const followedVehicleId = selectVehicleIdToFollow(state);
    const include = [followedVehicleId ?? [], selectNamelessIds(state)].flat();
    const {data: reply} = await http.get<MeReply | MeChangesReply>('/me', {
      // A new phone can show nothing without it, and a trip is about to start from a new truck's reading.
      waitsForOutbox:
        state.profile.me !== null &&
        state.profile.followedVehicleId === followedVehicleId,
      params: {
        since: state.profile.me?.setupVersion,
        include: include.slice(0, MOST_INCLUDED).join() || undefined,
      },
    });
    try {
      if (!reply.changesOnly) {
        // First, so that a new phone never offers to start a day that is already open.
        await outbox.adopt(reply.openDay);
      }
    } finally {
      dispatch(profileAnswered({reply, followedVehicleId}));
    }
    return 'done';
  } catch (error) {
    log.warn('profile not refreshed', error);
    if (toErrorBody(error).code === 'account_inactive') {
      dispatch(accountDeactivated());
    }
    return 'stalled';
  }
};
