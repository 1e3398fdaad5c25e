/** Everything about a race that bears on its result. */
export const raceFacts = ({ liberation, startAt, endAt, closedAt, pauses, categories }) => ({
  liberation,
  startAt,
  endAt,
  closedAt,
  pauses,
  categories: categories.map(({ id, startOffsetMin, pointsLadder }) => ({
    id,
    startOffsetMin,
    pointsLadder,
  })),
});
