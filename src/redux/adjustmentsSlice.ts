import {adjustmentSchema, hasAdjustment, type Message} from '@dayhaul/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {threadActions} from './chatSlice';
import {keyOf, type Line} from './thread';

/** Far more than a driver gets in 90 days, and few enough for one row of storage. */
const MOST_HELD = 300;

const heldSchema = z.object({
  id: z.string(),
  position: z.number().nullable(),
  driverId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  body: z.string(),
  sentAt: z.string(),
  adjustment: adjustmentSchema,
});
export type HeldAdjustment = z.infer<typeof heldSchema>;

export const adjustmentsSchema = z.object({
  onServer: z.array(heldSchema),
  /** A supervisor's own, while they wait in the outbox. */
  unsent: z.array(heldSchema),
});
type AdjustmentsState = z.infer<typeof adjustmentsSchema>;

const initialState: AdjustmentsState = {onServer: [], unsent: []};

/**
 * The messages that adjust hours. They stay out of the journal, because the check
 * gives back all that is there under the user's own name. Only its author refills one.
 */
export const adjustmentsSlice = createSlice({
  name: 'adjustments',
  initialState,
  reducers: {
    /** Those in `replacing` are dropped unless the server still has them. */
    adjustmentsLearned(
      state,
      {
        payload,
      }: PayloadAction<{messages: Message[]; replacing?: HeldAdjustment[]}>,
    ) {
      const keys = payload.replacing?.map(keyOf) ?? [];
      learn(state, payload.messages, held => keys.includes(keyOf(held)));
    },
    unsentMessagesRead(state, {payload: lines}: PayloadAction<Line[]>) {
      const unsent = adjustmentsAmong(lines);
      if (unsent.length + state.unsent.length > 0) {
        state.unsent = unsent;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(threadActions.restored, (state, {payload}) =>
        learn(state, payload.stored.messages, () => false),
      )
      // Its run is the whole of the thread from some position on.
      .addCase(threadActions.caughtUp, (state, {payload: {driverId, run}}) =>
        learn(
          state,
          run,
          held =>
            held.driverId === driverId &&
            Number(held.position) >= (run[0]?.position ?? 0),
        ),
      ),
});

export const {adjustmentsLearned, unsentMessagesRead} =
  adjustmentsSlice.actions;

function adjustmentsAmong(lines: Line[]): HeldAdjustment[] {
  return lines.filter(hasAdjustment).map(line => heldSchema.parse(line));
}

/** Leaves the state as it is when nothing is new, so that a poll draws and stores nothing. */
function learn(
  state: AdjustmentsState,
  messages: Message[],
  wouldBeAmongThem: (held: HeldAdjustment) => boolean,
): void {
  const told = new Map(
    adjustmentsAmong(messages).map(each => [keyOf(each), each]),
  );
  const kept = state.onServer.filter(held =>
    told.has(keyOf(held))
      ? told.get(keyOf(held))?.position === held.position
      : !wouldBeAmongThem(held),
  );
  kept.forEach(held => told.delete(keyOf(held)));
  if (told.size > 0 || kept.length < state.onServer.length) {
    state.onServer = [...kept, ...told.values()].slice(-MOST_HELD);
  }
}
