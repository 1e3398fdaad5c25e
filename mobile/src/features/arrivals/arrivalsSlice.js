import { createSlice } from '@reduxjs/toolkit';
import { api } from '../../api';
import { getPages } from '../../api/pages';
import { userKnown } from '../../store/actions';
import { createResourceSlice } from '../../store/createResourceSlice';
import { forClocking } from './forClocking';

const RECEIPTS_KEPT = 500;

// All that the camera needs offline. It has a slice of its own, so nothing pushes it out of the cache.
export const enteredRacesSlice = createResourceSlice('enteredRaces', {
  enteredRaces: async () => {
    const { items, total } = await getPages('/me/races');
    return { items: items.map(forClocking), total };
  },
});

export const arrivalsSlice = createResourceSlice('arrivals', {
  myArrivals: (_, paging) => getPages('/me/arrivals', paging),
  myRaceArrivals: (raceId) => getPages('/me/arrivals', { params: { raceId } }),
  // For a shot that outlasts the time in which its race can be clocked.
  pastRace: async (raceId) => {
    const path = `/races/${raceId}`;
    const [race, { items }] = await Promise.all([api.get(path), getPages(`${path}/entries`)]);
    return forClocking({ ...race, entries: items });
  },
});

export const { enteredRaces } = enteredRacesSlice.resources;
export const { myArrivals, myRaceArrivals, pastRace } = arrivalsSlice.resources;

/** The server's acknowledgements, so that a sent bird shows as sent before any list has reloaded. */
export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState: { ownerId: null, items: [] },
  reducers: {
    receiptCame: (state, { payload: arrival }) => {
      const others = state.items.filter(({ id }) => id !== arrival.id);
      state.items = [arrival, ...others].slice(0, RECEIPTS_KEPT);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userKnown, (state, { payload: ownerId }) =>
      state.ownerId === ownerId ? state : { ownerId, items: [] },
    ),
});

export const { receiptCame } = receiptsSlice.actions;

export const selectReceipts = (state) => state.receipts.items;
