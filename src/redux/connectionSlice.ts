import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The newest hint from the phone or the socket. It only informs the user and forbids no call. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {online: true},
  reducers: {
    connectionChanged(state, {payload}: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
});

export const {connectionChanged} = connectionSlice.actions;
