import { configureStore } from '@reduxjs/toolkit';
import { accountsSlice, sessionSlice } from '../features/accounts/accountsSlice';
import { birdRecordsSlice, birdsSlice } from '../features/birds/birdsSlice';
import { cached } from './cached';
import { requestsSlice } from './requestsSlice';

const CACHED_SLICES = [accountsSlice, birdsSlice, birdRecordsSlice];

const MEMORY_SLICES = [requestsSlice, sessionSlice];

export const createAppStore = () =>
  configureStore({
    reducer: Object.fromEntries([
      ...CACHED_SLICES.map((slice) => [slice.name, cached(slice)]),
      ...MEMORY_SLICES.map((slice) => [slice.name, slice.reducer]),
    ]),
    // These development checks walk the whole state on every action, and a result has 5,000 rows.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
