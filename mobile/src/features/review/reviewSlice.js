import { api, photoSource } from '../../api';
import { getPages } from '../../api/pages';
import { createCommand } from '../../store/createCommand';
import { createResourceSlice } from '../../store/createResourceSlice';

// A queue that shifts between two pages can give a card twice.
const eachOnce = (cards) => [...new Map(cards.map((card) => [card.id, card])).values()];

/** Never cached: its cards hold the positions of other people's homes. */
export const reviewSlice = createResourceSlice('review', {
  reviewQueue: async ({ raceId, state }, paging) => {
    const queue = await getPages(`/races/${raceId}/review`, {
      ...paging,
      params: { state },
      mayShift: true,
    });
    return { ...queue, items: eachOnce(queue.items) };
  },
});

export const { reviewQueue } = reviewSlice.resources;

export const QUEUE_STATES = ['waiting', 'flagged', 'decided'];

/** Every decision moves a card to another tab, and it must not linger if the signal is lost. */
const dropCard =
  ({ id, raceId }) =>
  (dispatch, getState) =>
    QUEUE_STATES.forEach((state) => {
      const queue = reviewQueue.select(getState(), { raceId, state });
      if (!queue) return;
      const items = queue.items.filter((card) => card.id !== id);
      dispatch(reviewQueue.put({ raceId, state }, { ...queue, items }));
    });

/** Takes `{ card, ...input }`, and decides the version of the card that the admin saw. */
const decision = (path) =>
  createCommand(`review/${path}`, async ({ card, ...input }, { dispatch }) => {
    const decided = await api.post(`/arrivals/${card.id}/${path}`, {
      version: card.version,
      ...input,
    });
    dispatch(dropCard(card));
    return decided;
  });

export const approveArrival = decision('approval');
export const rejectArrival = decision('rejection');
export const reverseDecision = decision('reversal');

export const fullPhotoOf = ({ id }) => photoSource(`/arrivals/${id}/photo`);
export const thumbnailOf = ({ id }) => photoSource(`/arrivals/${id}/photo?size=small`);
