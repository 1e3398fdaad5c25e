import { getPages } from '../../api/pages';
import { createResourceSlice } from '../../store/createResourceSlice';

export const thisYear = () => new Date().getFullYear();

const startOfYear = (year) => new Date(year, 0, 1).getTime();

export const standingsSlice = createResourceSlice('standings', {
  yearStandings: ({ clubId, year }, { count }) =>
    getPages(`/clubs/${clubId}/standings`, {
      count,
      params: { from: startOfYear(year), to: startOfYear(year + 1) },
    }),
});

export const { yearStandings } = standingsSlice.resources;
