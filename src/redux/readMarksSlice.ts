import {markReadSchema, type MarkRead} from '@dayhaul/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {z} from 'zod';

export const readMarksSchema = z.object({
  byDriver: z.record(z.string(), markReadSchema),
});

const initialState: z.infer<typeof readMarksSchema> = {byDriver: {}};

/** How far the user has read in each thread, until the server has been told. */
export const readMarksSlice = createSlice({
  name: 'readMarks',
  initialState,
  reducers: {
    markMade({byDriver}, {payload: mark}: PayloadAction<MarkRead>) {
      byDriver[mark.driverId] = mark;
    },
    markReported({byDriver}, {payload: mark}: PayloadAction<MarkRead>) {
      // The user may have read on meanwhile.
      if (shallowEqual(byDriver[mark.driverId], mark)) {
        delete byDriver[mark.driverId];
      }
    },
  },
});

export const {markMade, markReported} = readMarksSlice.actions;
