import { milliVelocity, tracedArrivals, windowOf } from './truth.js';

const beats = (a, b) => a.speed > b.speed || (a.speed === b.speed && a.time < b.time);

const lineOf = ({ id, position, velocityMpm, points }) =>
  `${position}. ${velocityMpm.toFixed(3)} for ${points} (${id})`;

const expectedLines = (outcome, { id: categoryId, pointsLadder }) => {
  const window = windowOf(outcome, categoryId);
  const flights = tracedArrivals(outcome)
    .filter(({ arrival }) => arrival.categoryId === categoryId)
    .filter(({ arrival }) => outcome.verdicts.get(arrival.id)?.approved)
    .map(({ record: { arrivalId: id, ntpTime: time }, press }) => {
      return { id, time, speed: milliVelocity(window, press.fancier.distanceM, time) };
    })
    .filter(({ speed }) => speed !== null);

  return flights.map((flight) => {
    const ahead = flights.filter((other) => beats(other, flight)).length;
    const points = pointsLadder[ahead] ?? 0;
    return lineOf({ id: flight.id, position: ahead + 1, velocityMpm: flight.speed / 1000, points });
  });
};

export const checkResults = (outcome) =>
  outcome.race.categories.flatMap((category, index) => {
    const published = outcome.tables[index].items.map(lineOf).sort().join('; ');
    const expected = expectedLines(outcome, category).sort().join('; ');
    return published === expected ? [] : [`Wrong result: ${published}. It should be: ${expected}.`];
  });
