import { api } from '../../api';
import { getPages } from '../../api/pages';
import { createCommand } from '../../store/createCommand';
import { createResourceSlice } from '../../store/createResourceSlice';

/** Never cached: its lofts are the positions of other people's homes. */
export const basketingSlice = createResourceSlice('basketing', {
  raceLofts: ({ raceId, search }, paging) =>
    getPages(`/races/${raceId}/lofts`, { ...paging, params: { search } }),
  basketingList: ({ raceId, userId, search }, paging) =>
    getPages(`/races/${raceId}/basketing`, { ...paging, params: { userId, search } }),
  // All of them, so that finding a ring does not wait for the signal in a shed.
  loftBirds: ({ raceId, userId }, { held }) =>
    getPages(`/races/${raceId}/basketing`, { held, params: { userId } }),
});

export const { raceLofts, basketingList, loftBirds } = basketingSlice.resources;

/** `send` gives what became of a bird, which is shown at once in case the signal is then lost. */
const changeBirds = (type, send) =>
  createCommand(`basketing/${type}`, async (argument, { dispatch, getState }) => {
    const change = await send(argument);
    const loft = { raceId: argument.raceId, userId: argument.userId };
    const held = loftBirds.select(getState(), loft);
    if (held) dispatch(loftBirds.put(loft, { total: held.total, items: held.items.map(change) }));
  });

const birdPath = ({ raceId, birdId }) => `/races/${raceId}/basketing/${birdId}`;

const loftPath = ({ raceId, userId }) => `/races/${raceId}/lofts/${userId}`;

const only = (birdId, changes) => (bird) =>
  bird.birdId === birdId ? { ...bird, ...changes } : bird;

export const basketBird = changeBirds('basket', async ({ seal, ...bird }) =>
  only(bird.birdId, await api.put(birdPath(bird), { seal })),
);

export const unbasketBird = changeBirds('unbasket', async (bird) => {
  await api.delete(birdPath(bird));
  return only(bird.birdId, { basketed: false, sealed: false });
});

export const basketLoft = changeBirds('basketLoft', async (loft) => {
  await api.put(`${loftPath(loft)}/basketing`, {});
  return (bird) => ({ ...bird, basketed: true });
});

export const confirmPin = changeBirds('confirmPin', async (loft) => {
  await api.post(`${loftPath(loft)}/confirmation`);
  return (bird) => ({ ...bird, movedM: null });
});
