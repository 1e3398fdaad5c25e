import { versioning } from '../edits.js';

const categorySetup = ({ name, colour, startOffsetMin, pointsLadder, maxPerMember, maxTotal }) => [
  name,
  colour,
  startOffsetMin,
  pointsLadder,
  maxPerMember,
  maxTotal,
];

export const { withVersion, refuseIfStale } = versioning('race', (race) => [
  ...[race.name, race.liberation.lat, race.liberation.lng, race.startAt, race.endAt],
  ...[race.nights, race.reportWithinMin, race.categories.map(categorySetup)],
]);
