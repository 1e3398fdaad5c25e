import { api } from '../../api';
import { getPages } from '../../api/pages';
import { createCommand } from '../../store/createCommand';
import { createResourceSlice } from '../../store/createResourceSlice';

export const racesSlice = createResourceSlice('races', {
  race: (raceId) => api.get(`/races/${raceId}`),
  // All of them, so that a picker can offer any season's race.
  clubRaces: (clubId) => getPages(`/clubs/${clubId}/races`),
  waitingCount: async (raceId) =>
    (await api.get(`/races/${raceId}/review`, { params: { limit: 1 } })).counts,
});

export const { race, clubRaces, waitingCount } = racesSlice.resources;

/** Keeps the reply at once, so that a lost signal does not hide the change. */
export const changeRace = (type, send) =>
  createCommand(`races/${type}`, async (argument, { dispatch }) => {
    const saved = await send(argument);
    dispatch(race.put(saved.id, saved));
    return saved;
  });

const control = (action) => changeRace(action, (raceId) => api.post(`/races/${raceId}/${action}`));

export const publishRace = control('publish');
export const pauseRace = control('pause');
export const resumeRace = control('resume');
export const closeRace = control('close');
export const closeEntries = control('entries-closure');

export const reopenEntries = changeRace('reopenEntries', (raceId) =>
  api.delete(`/races/${raceId}/entries-closure`),
);

export const saveRace = changeRace('save', ({ clubId, raceId, setup }) =>
  raceId ? api.put(`/races/${raceId}`, setup) : api.post(`/clubs/${clubId}/races`, setup),
);

export const deleteDraft = createCommand('races/delete', (raceId) =>
  api.delete(`/races/${raceId}`),
);
