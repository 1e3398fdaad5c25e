import { courseOf, milliVelocity } from './truth.js';

const beats = (a, b) => a.speed > b.speed || (a.speed === b.speed && a.time < b.time);

const lineOf = ({ id, position, velocityMpm, points }) =>
  `${position}. ${velocityMpm.toFixed(3)} for ${points} (${id})`;

const expectedLines = (outcome, { id: categoryId, pointsLadder }) => {
  const { arrivals, settled } = outcome.books;
  if (settled.includes('cancelled')) return [];
  const flights = arrivals
    .filter(({ entry, verdict }) => entry.categoryId === categoryId && verdict?.approved)
    .map(({ id, entry, time }) => ({
      id,
      time,
      speed: milliVelocity(courseOf(outcome, entry), time),
    }))
    .filter(({ speed }) => speed !== null);

  return flights.map((flight) => {
    const ahead = flights.filter((other) => beats(other, flight)).length;
    const points = pointsLadder[ahead] ?? 0;
    return lineOf({ id: flight.id, position: ahead + 1, velocityMpm: flight.speed / 1000, points });
  });
};

const textOf = (lines, isFinal) => [...lines.sort(), isFinal ? 'final' : 'not final'].join('; ');

export const checkResults = (outcome) =>
  outcome.race.categories.flatMap((category, index) => {
    const { items, final, provisional } = outcome.tables[index];
    const published = textOf(items.map(lineOf), final && !provisional);
    const isFinal = outcome.books.settled.includes('final');
    const expected = textOf(expectedLines(outcome, category), isFinal);
    return published === expected ? [] : [`Wrong result: ${published}. It should be: ${expected}.`];
  });
