const RACE_FIELDS = `id name clubName status liberation startAt endAt closedAt finalAt pauses nights
  basketing reportWithinMin`.split(/\s+/);

const birdsOf = ({ entries, categories }) => {
  const birds = new Map(
    entries.map(({ birdId: id, ring, colour, loft, distanceM, basketed }) => [
      id,
      { id, ring, colour, loft, distanceM, basketed, entries: [] },
    ]),
  );
  for (const { id: category, name: categoryName, startOffsetMin } of categories) {
    for (const { id, birdId } of entries.filter(({ categoryId }) => categoryId === category)) {
      birds.get(birdId).entries.push({ id, categoryName, startOffsetMin });
    }
  }
  return [...birds.values()];
};

/** What the camera needs of a race: its birds, each with the entries that one press will clock. */
export const forClocking = (race) => ({
  ...Object.fromEntries(RACE_FIELDS.map((name) => [name, race[name]])),
  birds: birdsOf(race),
});
