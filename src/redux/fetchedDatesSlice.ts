import {LIMITS} from '@dayhaul/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

export const fetchedDatesSchema = z.object({dates: z.array(z.string())});

/** The user's dates that the server has answered for, so that offline an empty one is known to be empty. */
export const fetchedDatesSlice = createSlice({
  name: 'fetchedDates',
  initialState: {dates: [] as string[]},
  reducers: {
    datesFetched(state, {payload}: PayloadAction<string[]>) {
      const added = payload.filter(date => !state.dates.includes(date));
      if (added.length > 0) {
        state.dates = [...state.dates, ...added]
          .sort()
          .slice(-(LIMITS.historyDays + 1));
      }
    },
  },
});

export const {datesFetched} = fetchedDatesSlice.actions;
