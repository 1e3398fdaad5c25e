import { compareFlights, inRankOrder } from '#rules';

const MOST_SINGLE_MOVES = 100;

const countBefore = (list, arrival, compare) => {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(list[middle], arrival) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** The position that this arrival has, or would have, in a list of approved ones. */
export const positionIn = (list, arrival) => 1 + countBefore(list, arrival, compareFlights);

/** Keeps a list fastest first without sorting it again for each decision. May change `list`. */
export const withChanges = (list, removed, added) => {
  if (removed.length + added.length > MOST_SINGLE_MOVES) {
    const gone = new Set(removed);
    return [...list.filter((arrival) => !gone.has(arrival)), ...added].sort(inRankOrder);
  }
  for (const arrival of removed) list.splice(countBefore(list, arrival, inRankOrder), 1);
  for (const arrival of added) list.splice(countBefore(list, arrival, inRankOrder), 0, arrival);
  return list;
};
