import { createSlice } from '@reduxjs/toolkit';
import { dataOutdated, userKnown } from './actions';

const initialState = { ownerId: null, generation: 0, byKey: {} };

/** How each load is going. It is apart from the data, so that polling rewrites no cache. */
export const requestsSlice = createSlice({
  name: 'requests',
  initialState,
  reducers: {
    loadStarted: (state, { payload: { key, requestId, retry } }) => {
      state.byKey[key] = { requestId, error: retry ? null : state.byKey[key]?.error };
    },
    loadEnded: (state, { payload: { key, error } }) => {
      state.byKey[key] = { requestId: null, error };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(dataOutdated, (state) => {
        state.generation += 1;
      })
      .addCase(userKnown, (state, { payload: ownerId }) =>
        state.ownerId === ownerId ? state : { ...initialState, ownerId },
      ),
});

export const { loadStarted, loadEnded } = requestsSlice.actions;

export const selectRequest = (state, key) => state.requests.byKey[key];
