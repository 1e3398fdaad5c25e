export const EARTH_RADIUS_M = 6_371_000;

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (angle) => Math.sin(angle / 2) ** 2;

export const distanceM = (from, to) => {
  const h =
    haversine(radians(to.lat - from.lat)) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(radians(to.lng - from.lng));
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h))));
};
