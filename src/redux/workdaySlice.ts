import {uptimeSchema, type ClockReading} from '@dayhaul/core';
import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

/** What the phone knows about the workday beyond its records. */
export const workdaySchema = z.object({
  /** When the clock was last seen to match the server's. */
  agreedClock: z
    .object({now: z.number(), uptime: uptimeSchema.optional()})
    .nullable(),
  /** When the driver last said that a day which looked forgotten goes on. */
  keptCounting: z.object({journeyId: z.string(), at: z.number()}).nullable(),
  /** Whether a control has led to that question. */
  questionRaised: z.boolean(),
});
type WorkdayState = z.infer<typeof workdaySchema>;

const initialState: WorkdayState = {
  agreedClock: null,
  keptCounting: null,
  questionRaised: false,
};

export const workdaySlice = createSlice({
  name: 'workday',
  initialState,
  reducers: {
    clockAgreed(state, {payload}: PayloadAction<ClockReading>) {
      state.agreedClock = payload;
    },
    countingKept(
      state,
      {payload}: PayloadAction<WorkdayState['keptCounting']>,
    ) {
      state.keptCounting = payload;
      state.questionRaised = false;
    },
    questionToggled(state, {payload}: PayloadAction<boolean>) {
      state.questionRaised = payload;
    },
  },
});

export const {clockAgreed, countingKept, questionToggled} =
  workdaySlice.actions;

export const clockWasSet = createAction('workday/clockWasSet');
