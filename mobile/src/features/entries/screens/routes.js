import { EnrolScreen } from './EnrolScreen';
import { EntriesScreen } from './EntriesScreen';

export const entryRoutes = [
  { name: 'Enrol', path: 'races/:raceId/enrol', component: EnrolScreen },
  { name: 'Entries', path: 'races/:raceId/entries', component: EntriesScreen },
];
