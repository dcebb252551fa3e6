import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

export const settingsSchema = z.object({
  remindersOn: z.boolean(),
  locationExplained: z.boolean(),
});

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
