import { configureStore } from '@reduxjs/toolkit';
import { accountsSlice, sessionSlice } from '../features/accounts/accountsSlice';
import {
  arrivalsSlice,
  enteredRacesSlice,
  receiptsSlice,
} from '../features/arrivals/arrivalsSlice';
import { outboxSlice } from '../features/arrivals/outboxSlice';
import { birdRecordsSlice, birdsSlice } from '../features/birds/birdsSlice';
import { championsSlice } from '../features/champions/championsSlice';
import { chatQueueSlice, chatSlice } from '../features/chat/chatSlice';
import { clubLookupsSlice, clubsSlice } from '../features/clubs/clubsSlice';
import { membersSlice } from '../features/clubs/membersSlice';
import { raceLogSlice } from '../features/raceLog/raceLogSlice';
import { resultsSlice } from '../features/results/resultsSlice';
import { reviewSlice } from '../features/review/reviewSlice';
import { standingsSlice } from '../features/standings/standingsSlice';
import { entriesSlice } from '../features/entries/entriesSlice';
import { racesSlice } from '../features/races/racesSlice';
import { suggestionsSlice } from '../features/suggestions/suggestionsSlice';
import { timeSlice } from '../features/time/timeSlice';
import { basketingSlice } from '../features/basketing/basketingSlice';
import { chatRaceSlice } from '../features/chat/chatRaceSlice';
import { correctionsSlice } from '../features/corrections/correctionsSlice';
import { cached } from './cached';
import { requestsSlice } from './requestsSlice';

const CACHED_SLICES = [
  accountsSlice,
  enteredRacesSlice,
  arrivalsSlice,
  receiptsSlice,
  birdsSlice,
  birdRecordsSlice,
  clubsSlice,
  membersSlice,
  resultsSlice,
  standingsSlice,
  racesSlice,
  entriesSlice,
  chatSlice,
  championsSlice,
  chatRaceSlice,
];

const MEMORY_SLICES = [
  requestsSlice,
  sessionSlice,
  outboxSlice,
  timeSlice,
  clubLookupsSlice,
  reviewSlice,
  raceLogSlice,
  suggestionsSlice,
  chatQueueSlice,
  basketingSlice,
  correctionsSlice,
];

export const createAppStore = () =>
  configureStore({
    reducer: Object.fromEntries([
      ...CACHED_SLICES.map((slice) => [slice.name, cached(slice)]),
      ...MEMORY_SLICES.map((slice) => [slice.name, slice.reducer]),
    ]),
    // These development checks walk the whole state on every action, and a result has 5,000 rows.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
