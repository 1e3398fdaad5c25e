import { getPages } from '../../api/pages';
import { createResourceSlice } from '../../store/createResourceSlice';

export const raceLogSlice = createResourceSlice('raceLog', {
  raceLog: ({ raceId, arrivalId }, { count }) =>
    getPages(`/races/${raceId}/log`, { count, params: { arrivalId } }),
});

export const { raceLog } = raceLogSlice.resources;
