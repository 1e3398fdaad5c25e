import { createSlice } from '@reduxjs/toolkit';

/** `inTouch` is whether the server answered the last try at a sync, and null before the first. */
export const timeSlice = createSlice({
  name: 'time',
  initialState: { sync: null, inTouch: null },
  reducers: {
    clockSynced: (state, { payload: sync }) => ({ ...state, sync }),
    serverTried: (state, { payload: inTouch }) => ({ ...state, inTouch }),
  },
});

export const { clockSynced, serverTried } = timeSlice.actions;

export const selectSync = (state) => state.time.sync;

export const selectInTouch = (state) => state.time.inTouch;
