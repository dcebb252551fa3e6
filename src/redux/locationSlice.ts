import type {Fix} from '@dayhaul/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface LocationState {
  lastFix: Fix | null;
  /** Null until the phone has been asked. */
  granted: boolean | null;
  /** The driver is binding a vehicle, so the day's first record will soon want a fix. */
  startingDay: boolean;
}

const initialState: LocationState = {
  lastFix: null,
  granted: null,
  startingDay: false,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    fixTaken(state, {payload}: PayloadAction<Fix>) {
      state.lastFix = payload;
    },
    locationGrantRead(state, {payload: granted}: PayloadAction<boolean>) {
      state.granted = granted;
      if (!granted) {
        state.lastFix = null;
      }
    },
    startingDayChanged(state, {payload}: PayloadAction<boolean>) {
      state.startingDay = payload;
    },
  },
});

export const {fixTaken, locationGrantRead, startingDayChanged} =
  locationSlice.actions;
