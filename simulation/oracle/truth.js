// The oracle works from what really happened, with its own arithmetic. It imports nothing from the
// product, so a mistake in the rules cannot agree with itself here.

/** Each arrival on the server beside its record, when that first came, and the press behind it. */
export const tracedArrivals = ({ arrivals, diary, presses }) =>
  diary.receipts.flatMap(({ at, record }) => {
    const arrival = arrivals.find(({ id }) => id === record.arrivalId);
    const press = presses.find(({ sha256 }) => sha256 === record.photoSha256);
    return arrival && press ? [{ arrival, record, press, receivedAt: at }] : [];
  });

/** When a category flew, by the admin's own notes. */
export const windowOf = ({ facts, race }, categoryId) => {
  const { startOffsetMin } = race.categories.find(({ id }) => id === categoryId);
  const end = Math.min(facts.endAt, facts.closedAt ?? Infinity);
  const pauses = facts.pauses.map(({ from, to }) => [from, to ?? end]);
  return { start: facts.startAt + startOffsetMin * 60_000, end, pauses };
};

/** Thousandths of a metre a minute, rounded half up, or null with no time in the air. */
export const milliVelocity = ({ start, pauses }, distanceM, time) => {
  let flyingMs = 0;
  let flyingFrom = start;
  for (const [from, to] of [...pauses, [time, time]].sort(([a], [b]) => a - b)) {
    flyingMs += Math.max(0, Math.min(from, time) - flyingFrom);
    flyingFrom = Math.max(flyingFrom, from, to);
  }
  if (flyingMs === 0) return null;
  const tenThousandths = (BigInt(distanceM) * 600_000_000n) / BigInt(flyingMs);
  return Number((tenThousandths + 5n) / 10n);
};

export const nameOf = ({ number, at }) =>
  `Press ${number} at ${new Date(at).toISOString().slice(11, 23)}`;
