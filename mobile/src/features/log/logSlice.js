import { getPages } from '../../api/pages';
import { createResourceSlice } from '../../store/createResourceSlice';

export const logSlice = createResourceSlice('log', {
  raceLog: ({ raceId, arrivalId }, { count }) =>
    getPages(`/races/${raceId}/log`, { count, params: { arrivalId } }),
});

export const { raceLog } = logSlice.resources;
