const METRES_PER_DEGREE = 111_000;

const toMicrodegree = (degrees) => Number(degrees.toFixed(6));

/** A point roughly that far off, in any direction. Only the oracle knows the true distance. */
export const somewhere = (random, { lat, lng }, metres) => {
  const bearing = 2 * Math.PI * random.next();
  const degrees = metres / METRES_PER_DEGREE;
  return {
    lat: toMicrodegree(lat + degrees * Math.cos(bearing)),
    lng: toMicrodegree(lng + degrees * Math.sin(bearing)),
  };
};
