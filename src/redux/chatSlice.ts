import type {ErrorBody, Message, ReadReceipt} from '@dayhaul/core';
import {
  createSelector,
  createSlice,
  original,
  type CaseReducer,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  EMPTY_THREAD,
  restartedFrom,
  unseenBy,
  withPlaced,
  withRead,
  withRun,
  type Thread,
} from './thread';

export interface FollowedThread {
  thread: Thread;
  /** Storage or the server has answered with the thread, so an empty one is really empty. */
  known: boolean;
  /** Why the last catching up failed. */
  error: ErrorBody | null;
}

type ChatState = Record<string, FollowedThread | undefined>;

const OPENING: FollowedThread = {
  thread: EMPTY_THREAD,
  known: false,
  error: null,
};

/** Works on the plain thread, because Immer would wrap each message that is looked at. */
function onThread<Payload>(
  change: (thread: Thread, payload: Payload) => Partial<FollowedThread>,
): CaseReducer<ChatState, PayloadAction<Payload & {driverId: string}>> {
  return (state, {payload}) => {
    const followed = original(state)?.[payload.driverId];
    if (followed) {
      state[payload.driverId] = {
        ...followed,
        ...change(followed.thread, payload),
      };
    }
  };
}

/** The threads that are being followed, by driver. */
export const chatSlice = createSlice({
  name: 'chat',
  initialState: {} as ChatState,
  reducers: {
    opened(state, {payload: driverId}: PayloadAction<string>) {
      state[driverId] = OPENING;
    },
    closed(state, {payload: driverId}: PayloadAction<string>) {
      delete state[driverId];
    },
    restored: onThread<{stored: Thread}>((_, {stored}) => ({
      thread: stored,
      known: true,
    })),
    caughtUp: onThread<{run: Message[]; placedIds: string[]; afresh: boolean}>(
      (thread, {run, placedIds, afresh}) => ({
        thread: withPlaced(
          afresh ? restartedFrom(run, thread) : withRun(thread, run),
          placedIds,
        ),
        known: true,
        error: null,
      }),
    ),
    fellBehind: onThread<{error: ErrorBody}>((_, {error}) => ({error})),
    received: onThread<{run: Message[]}>((thread, {run}) => ({
      thread: withRun(thread, run),
    })),
    read: onThread<ReadReceipt>((thread, {readBy, position}) => ({
      thread: withRead(thread, readBy, position),
    })),
    seen: onThread<{position: number}>((thread, {position}) => ({
      thread: {...thread, seenUpTo: position},
    })),
  },
});

export const threadActions = chatSlice.actions;

export const selectThread = (
  state: {chat: ChatState},
  driverId: string,
): FollowedThread => state.chat[driverId] ?? OPENING;

/** The company's messages that a driver has yet to see. */
export const selectUnseenByDriver = createSelector(
  (state: {chat: ChatState}, driverId: string) =>
    selectThread(state, driverId).thread,
  (thread): Message[] => unseenBy('driver', thread),
);
