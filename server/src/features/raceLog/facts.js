/** What the lines of the first release leave unsaid. */
export const USUAL_RACE_FACTS = {
  nights: [],
  reportWithinMin: 120,
  cancelledAt: null,
  finalAt: null,
};

/** Everything about a race that bears on its result, and that an admin sets. */
export const raceFacts = (race) => {
  const { liberation, startAt, endAt, closedAt, pauses, nights, reportWithinMin } = race;
  return {
    ...{ liberation, startAt, endAt, closedAt, pauses, nights, reportWithinMin },
    ...{ cancelledAt: race.cancelledAt, finalAt: race.finalAt },
    categories: race.categories.map(({ id, startOffsetMin, pointsLadder }) => ({
      id,
      startOffsetMin,
      pointsLadder,
    })),
  };
};
