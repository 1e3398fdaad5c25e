import { api } from '../../api';
import { getPages } from '../../api/pages';
import { createCommand } from '../../store/createCommand';
import { createResourceSlice } from '../../store/createResourceSlice';

// The whole loft is kept, so that search and parents work offline. It has a slice of its own, so
// that no amount of history pushes it out of the cache.
export const birdsSlice = createResourceSlice('birds', { myBirds: () => getPages('/birds') });

export const birdRecordsSlice = createResourceSlice('birdRecords', {
  birdHistory: (birdId, paging) => getPages(`/birds/${birdId}/history`, paging),
  myLoftHealth: () => api.get('/me/loft-health'),
});

export const { myBirds } = birdsSlice.resources;
export const { birdHistory, myLoftHealth } = birdRecordsSlice.resources;

/** Changes the cached loft at once, so that a lost signal does not hide a bird just saved. */
const replaceBird = (birdId, replacements) => (dispatch, getState) => {
  const loft = myBirds.select(getState());
  if (!loft) return;
  const items = [...loft.items.filter(({ id }) => id !== birdId), ...replacements].sort((a, b) =>
    a.ring < b.ring ? -1 : 1,
  );
  dispatch(myBirds.put(undefined, { items, total: items.length }));
};

export const saveBird = createCommand('birds/save', async ({ birdId, bird }, { dispatch }) => {
  const saved = await (birdId ? api.put(`/birds/${birdId}`, bird) : api.post('/birds', bird));
  dispatch(replaceBird(saved.id, [saved]));
  return saved;
});

export const deleteBird = createCommand('birds/delete', async (birdId, { dispatch }) => {
  await api.delete(`/birds/${birdId}`);
  dispatch(replaceBird(birdId, []));
});
