import { getPages } from '../../api/pages';
import { createResourceSlice } from '../../store/createResourceSlice';

/** Never cached: its lofts are the positions of other people's homes. */
export const basketingSlice = createResourceSlice('basketing', {
  raceLofts: ({ raceId, search }, paging) =>
    getPages(`/races/${raceId}/lofts`, { ...paging, params: { search } }),
  basketingList: ({ raceId, userId, search }, paging) =>
    getPages(`/races/${raceId}/basketing`, { ...paging, params: { userId, search } }),
});

export const { raceLofts, basketingList } = basketingSlice.resources;
