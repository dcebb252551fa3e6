import type {MeReply} from '@dayhaul/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The open day is not cached here: its records go into the journal. */
export type Me = Omit<MeReply, 'openDay'>;

export interface ProfileState {
  me: Me | null;
  deactivated: boolean;
}

const initialState: ProfileState = {me: null, deactivated: false};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileLoaded: (_, {payload}: PayloadAction<Me>) => ({
      me: payload,
      deactivated: false,
    }),
    accountDeactivated(state) {
      state.deactivated = true;
    },
  },
});

export const {profileLoaded, accountDeactivated} = profileSlice.actions;
