import { distanceM } from './distance.js';
import { formatCount, formatMetres } from './format.js';

const COMPASS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** The way as a map shows it. A great circle to the same latitude far east would set off north. */
const compassPoint = (from, to) => {
  const degreesEast = ((to.lng - from.lng + 540) % 360) - 180;
  const shrink = Math.cos(((from.lat + to.lat) / 360) * Math.PI);
  const turns = Math.atan2(degreesEast * shrink, to.lat - from.lat) / (2 * Math.PI);
  return COMPASS[Math.round((turns + 1) * COMPASS.length) % COMPASS.length];
};

const roughly = (metres) =>
  metres < 10_000 ? formatMetres(metres) : `${formatCount(Math.round(metres / 1000))} km`;

/** "1,670 km north", or null if the two are one place. */
export const howFarAndWhichWay = (from, to) => {
  const metres = distanceM(from, to);
  return metres > 0 ? `${roughly(metres)} ${compassPoint(from, to)}` : null;
};
