import { api } from '../../api';
import { getPages } from '../../api/pages';
import { createCommand } from '../../store/createCommand';
import { createResourceSlice } from '../../store/createResourceSlice';

export const entriesSlice = createResourceSlice('entries', {
  myEntries: (raceId) => getPages(`/races/${raceId}/entries`),
});

export const { myEntries } = entriesSlice.resources;

export const enrolBirds = createCommand('entries/enrol', ({ raceId, ...enrolment }) =>
  api.post(`/races/${raceId}/entries`, enrolment),
);

export const withdrawEntry = createCommand('entries/withdraw', (entryId) =>
  api.delete(`/entries/${entryId}`),
);
