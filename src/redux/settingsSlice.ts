import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {remindersOn: true, locationExplained: false},
  reducers: {
    remindersSwitched(state, {payload}: PayloadAction<boolean>) {
      state.remindersOn = payload;
    },
    locationWasExplained(state) {
      state.locationExplained = true;
    },
  },
});

export const {remindersSwitched, locationWasExplained} = settingsSlice.actions;
