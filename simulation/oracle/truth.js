// The oracle works from what really happened, with its own arithmetic. It imports nothing from the
// product, so a mistake in the rules cannot agree with itself here.

const EARTH_RADIUS_M = 6_371_000;

const onUnitSphere = ({ lat, lng }) => {
  const [north, east] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
};

/** Whole metres, by way of the chord between the two points. */
export const metresBetween = (from, to) => {
  const [a, b] = [from, to].map(onUnitSphere);
  const chord = Math.hypot(...a.map((value, axis) => value - b[axis]));
  return Math.round(2 * Math.asin(chord / 2) * EARTH_RADIUS_M);
};

export const flyingEndOf = ({ endAt, closedAt }) => Math.min(endAt, closedAt ?? Infinity);

/** When and how far an entry flew, by the books. */
export const courseOf = ({ books, race }, { categoryId, userId }) => {
  const { startOffsetMin } = race.categories.find(({ id }) => id === categoryId);
  const end = flyingEndOf(books);
  const spans = (list) => list.map(({ from, to }) => [from, to ?? end]);
  return {
    start: books.startAt + startOffsetMin * 60_000,
    end,
    pauses: spans(books.pauses),
    nights: spans(books.nights),
    distanceM: metresBetween(books.liberation, books.pins[userId]),
  };
};

/** Thousandths of a metre a minute, rounded half up, or null with no time in the air. */
export const milliVelocity = ({ start, pauses, nights, distanceM }, time) => {
  let flyingMs = 0;
  let flyingFrom = start;
  for (const [from, to] of [...pauses, ...nights, [time, time]].sort(([a], [b]) => a - b)) {
    flyingMs += Math.max(0, Math.min(from, time) - flyingFrom);
    flyingFrom = Math.max(flyingFrom, from, to);
  }
  if (flyingMs === 0) return null;
  const tenThousandths = (BigInt(distanceM) * 600_000_000n) / BigInt(flyingMs);
  return Number((tenThousandths + 5n) / 10n);
};

export const timeOfDay = (time) => new Date(time).toISOString().slice(11, 23);

export const nameOf = ({ number, at }) => `Press ${number} at ${timeOfDay(at)}`;
