import { USUAL_RACE_FACTS } from '../raceLog/facts.js';

const DECISIONS = ['approved', 'confirmed', 'rejected', 'reversed'];

/**
 * Reads a race's log from its first line to its last, and gives what that leaves standing: the
 * race's `facts`, and by id the corrected `lofts`, each loft's `pins`, the `basketings`, and for each arrival its last
 * decision, its hand entry and its `moves` to another bird. A line keeps the `liberation` of its time.
 */
export const readHistory = (log) => {
  const [decisions, handEntries, moves, lofts, pins, basketings, named] = Array.from(
    { length: 7 },
    () => new Map(),
  );
  let facts;
  for (const stored of log) {
    const line = { ...stored, facts: JSON.parse(stored.facts), liberation: facts?.liberation };
    const { id: lineId, action, arrivalId } = line;
    if (line.facts.liberation) facts = { ...USUAL_RACE_FACTS, ...line.facts };
    if (arrivalId) named.set(arrivalId, line);
    if (DECISIONS.includes(action)) decisions.set(arrivalId, line);
    if (action === 'entered by hand') handEntries.set(arrivalId, line);
    if (action === 'entered')
      pins.set(line.ownerId, [...(pins.get(line.ownerId) ?? []), ...line.facts.pins]);
    if (action === 'loft corrected') {
      lofts.set(line.ownerId, line);
      pins.set(line.ownerId, [line.facts.loft]);
    }
    for (const { id, ...move } of line.facts.moves ?? []) {
      moves.set(id, {
        ...moves.get(id),
        ...move,
        ...(action === 'credited' && { lineId, liberation: line.liberation }),
      });
      named.set(id, line);
    }
    for (const birdId of line.facts.birdIds ?? []) {
      const basketing = {
        basketedAt: line.at,
        basketedBy: line.userId,
        sealed: Number(line.facts.sealed),
      };
      if (action === 'basketed') basketings.set(birdId, basketing);
      else basketings.delete(birdId);
    }
  }
  const handEntryOf = (id) => id && (handEntries.get(id) ?? handEntryOf(moves.get(id)?.copyOf));
  return { facts, decisions, handEntryOf, moves, lofts, pins, basketings, named };
};
