import { api, photoSource } from '../../api';
import { getPages } from '../../api/pages';
import { createCommand } from '../../store/createCommand';
import { createResourceSlice } from '../../store/createResourceSlice';

// A queue that shifts between two pages can give a card twice.
const eachOnce = (cards) => [...new Map(cards.map((card) => [card.id, card])).values()];

/** Never cached: its cards hold seals, and the positions of other people's homes. */
export const reviewSlice = createResourceSlice('review', {
  reviewQueue: async ({ raceId, state, search }, paging) => {
    const queue = await getPages(`/races/${raceId}/review`, {
      ...paging,
      params: { state, search },
      mayShift: true,
    });
    return { ...queue, items: eachOnce(queue.items) };
  },
  reviewCard: (arrivalId) => api.get(`/arrivals/${arrivalId}/review`),
});

export const { reviewQueue, reviewCard } = reviewSlice.resources;

export const QUEUE_STATES = ['waiting', 'flagged', 'decided'];

/** A card with no flight time is rejected alone: the same photo may be good in another category. */
export const isRejectedAlone = ({ flight }) => flight.velocityMpm === null;

/** Takes `{ card, ...input }`, and decides the version of the card that the admin saw. */
const decision = (path) =>
  createCommand(`review/${path}`, ({ card, ...input }) =>
    api.post(`/arrivals/${card.id}/${path}`, {
      version: card.version,
      wholePhoto: !(path === 'rejection' && isRejectedAlone(card)),
      ...input,
    }),
  );

export const approveArrival = decision('approval');
export const rejectArrival = decision('rejection');
export const reverseDecision = decision('reversal');

/** The ids of a card just decided, and of the cards of its photo that the decision took along. */
export const decidedWith = ({ id, status, samePhoto }) => [
  id,
  ...samePhoto.filter((twin) => twin.status === status).map((twin) => twin.id),
];

export const fullPhotoOf = ({ id }) => photoSource(`/arrivals/${id}/photo`);
export const thumbnailOf = ({ id }) => photoSource(`/arrivals/${id}/photo?size=small`);
