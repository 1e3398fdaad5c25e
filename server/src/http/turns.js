const LONGEST_TURN_MS = 5;

/**
 * `takePlace(key, most, start)` calls `start(leave)` once fewer than `most` with that key have
 * started and not left. So one caller's burst waits behind itself, and not in front of others.
 */
export const createPlaces = () => {
  const lines = new Map();

  const leave = (key, line) => {
    const next = line.waiting.shift();
    if (next) return setImmediate(next);
    line.started -= 1;
    if (line.started === 0) lines.delete(key);
  };

  return (key, most, start) => {
    if (!lines.has(key)) lines.set(key, { started: 0, waiting: [] });
    const line = lines.get(key);
    const begin = () => start(() => leave(key, line));
    if (line.started >= most) return line.waiting.push(begin);
    line.started += 1;
    begin();
  };
};

/**
 * `takeTurn(start, isUrgent)` runs the urgent first. After a few milliseconds' work it lets the
 * event loop hear the sockets, which Node would not do until every request in hand had been served.
 */
export const createTurns = () => {
  const [urgentOnes, others] = [[], []];
  let turnEndsAt = null;

  const startOne = () => {
    if (turnEndsAt === null) {
      turnEndsAt = performance.now() + LONGEST_TURN_MS;
      setImmediate(() => (turnEndsAt = null));
    }
    if (urgentOnes.length > 0) urgentOnes.shift()();
    else if (performance.now() < turnEndsAt) others.shift()();
    else setImmediate(startOne);
  };

  return (start, isUrgent) => {
    (isUrgent ? urgentOnes : others).push(start);
    setImmediate(startOne);
  };
};
