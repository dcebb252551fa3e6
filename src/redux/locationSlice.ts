import type {Crossing, Fix} from '@dayhaul/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

interface LocationState {
  lastFix: Fix | null;
  /** Null until the phone has been asked. */
  granted: boolean | null;
  /** The driver is binding a vehicle, so the day's first record will soon want a fix. */
  startingDay: boolean;
  /** Confirmed geofence crossings that storage has not taken yet, oldest first. */
  unsavedCrossings: Crossing[];
  /** Storage has refused the oldest of them. */
  crossingRefused: boolean;
}

const initialState: LocationState = {
  lastFix: null,
  granted: null,
  startingDay: false,
  unsavedCrossings: [],
  crossingRefused: false,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    crossingFound(state, {payload}: PayloadAction<Crossing>) {
      state.unsavedCrossings.push(payload);
    },
    crossingFailed(state) {
      state.crossingRefused = true;
    },
    crossingSettled(state, {payload}: PayloadAction<Crossing>) {
      state.unsavedCrossings = state.unsavedCrossings.filter(
        crossing => !shallowEqual(crossing, payload),
      );
      state.crossingRefused = false;
    },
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

export const {
  crossingFailed,
  crossingFound,
  crossingSettled,
  fixTaken,
  locationGrantRead,
  startingDayChanged,
} = locationSlice.actions;
