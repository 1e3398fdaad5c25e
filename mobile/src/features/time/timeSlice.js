import { createSlice } from '@reduxjs/toolkit';

export const timeSlice = createSlice({
  name: 'time',
  initialState: { sync: null },
  reducers: { clockSynced: (_, { payload: sync }) => ({ sync }) },
});

export const { clockSynced } = timeSlice.actions;

export const selectSync = (state) => state.time.sync;
