import { api } from '../../api';
import { getPages } from '../../api/pages';
import { createCommand, createRequest } from '../../store/createCommand';
import { createResourceSlice } from '../../store/createResourceSlice';
import { changeRace } from '../races/racesSlice';

/** Never cached: a card holds the position of someone's home. */
export const correctionsSlice = createResourceSlice('corrections', {
  arrivalCards: ({ raceId, state, search }, paging) =>
    getPages(`/races/${raceId}/review`, { ...paging, params: { state, search } }),
  arrivalCard: (arrivalId) => api.get(`/arrivals/${arrivalId}/review`),
});

export const { arrivalCards, arrivalCard } = correctionsSlice.resources;

const sendInTurn = async (requests, params) => {
  const replies = [];
  for (const request of requests) replies.push(await api.request({ ...request, params }));
  return replies;
};

/** Takes a correction's requests, each { method, url, data }, and gives the places it would change. */
export const previewCorrection = createRequest('corrections/preview', async (requests) =>
  (await sendInTurn(requests, { preview: true })).flatMap(({ changes }) => changes),
);

export const correctArrival = createCommand('corrections/arrival', (requests) =>
  sendInTurn(requests),
);

export const correctRace = changeRace('correct', ([request]) => api.request(request));

const settle = (step) =>
  changeRace(step, ({ raceId, ...body }) => api.post(`/races/${raceId}/${step}`, body));

export const cancelRace = settle('cancellation');
export const makeFinal = settle('final');
export const reopenRace = settle('reopening');
