import {
  meSchema,
  namesSchema,
  type Me,
  type MeChangesReply,
  type MeReply,
  type Names,
  type Odometer,
} from '@dayhaul/core';
import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {z} from 'zod';
import {keepUnlisted, NO_NAMES, withChanges} from './setupLists';

export const storedProfileSchema = z.object({
  me: meSchema.nullable(),
  /** Things that records may refer to, though they are not on the lists. */
  unlisted: namesSchema.catch(NO_NAMES),
  /** The vehicle last bound. Only its reading is kept up to date. */
  followedVehicleId: z.string().optional(),
  deactivated: z.boolean(),
});
export type ProfileState = z.infer<typeof storedProfileSchema>;

interface ProfileAnswer extends Pick<ProfileState, 'followedVehicleId'> {
  reply: MeReply | MeChangesReply;
}

const initialState: ProfileState = {
  me: null,
  unlisted: NO_NAMES,
  deactivated: false,
};

/** An answer with no news leaves the state as it is, so nothing is drawn or written again. */
function ifChanged(state: ProfileState, next: ProfileState): ProfileState {
  return copyWithStructuralSharing(state, next);
}

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileLoaded(state, {payload}: PayloadAction<Me>) {
      state.me = payload;
    },
    profileAnswered(proxy, {payload}: PayloadAction<ProfileAnswer>) {
      const state = current(proxy);
      const {reply, followedVehicleId} = payload;
      const {profile, company, workRule, standardChanges, setupVersion} = reply;
      const lists = withChanges(reply.changesOnly ? state.me : null, reply);
      return ifChanged(state, {
        me: {
          profile,
          company,
          workRule,
          standardChanges,
          setupVersion,
          ...lists,
        },
        unlisted: keepUnlisted(lists, [
          state.unlisted,
          state.me ?? NO_NAMES,
          reply.removed,
        ]),
        followedVehicleId,
        deactivated: false,
      });
    },
    namesLearned(proxy, {payload}: PayloadAction<Names>) {
      const state = current(proxy);
      return ifChanged(state, {
        ...state,
        unlisted: keepUnlisted(state.me ?? NO_NAMES, [state.unlisted, payload]),
      });
    },
    odometersRead(state, {payload}: PayloadAction<Odometer[]>) {
      const byId = new Map(payload.map(odometer => [odometer.id, odometer]));
      for (const vehicle of state.me?.vehicles ?? []) {
        const read = byId.get(vehicle.id);
        if (read && read.odometerAt >= vehicle.odometerAt) {
          Object.assign(vehicle, read);
        }
      }
    },
    accountDeactivated(state) {
      state.deactivated = true;
    },
  },
});

export const {
  profileLoaded,
  profileAnswered,
  namesLearned,
  odometersRead,
  accountDeactivated,
} = profileSlice.actions;
