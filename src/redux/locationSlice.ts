import type {Fix} from '@dayhaul/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface LocationState {
  lastFix: Fix | null;
}

const initialState: LocationState = {lastFix: null};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    fixTaken(state, {payload}: PayloadAction<Fix>) {
      state.lastFix = payload;
    },
  },
});

export const {fixTaken} = locationSlice.actions;
