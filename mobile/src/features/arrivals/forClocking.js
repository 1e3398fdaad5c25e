const birdsOf = ({ entries, categories }) => {
  const birds = new Map(
    entries.map(({ birdId: id, ring, colour, loft }) => [
      id,
      { id, ring, colour, loft, entries: [] },
    ]),
  );
  for (const category of categories) {
    for (const { id, birdId } of entries.filter(({ categoryId }) => categoryId === category.id)) {
      birds.get(birdId).entries.push({ id, categoryName: category.name });
    }
  }
  return [...birds.values()];
};

/** What the camera needs of a race: its birds, each with the entries that one press will clock. */
export const forClocking = (race) => {
  const { id, name, clubName, status, startAt, endAt } = race;
  return { id, name, clubName, status, startAt, endAt, birds: birdsOf(race) };
};
