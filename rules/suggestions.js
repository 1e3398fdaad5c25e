const SIMILAR_SHARE = 0.25;
const BASES = ['similar', 'other', 'none'];

const judge = ({ results, ...bird }, distanceM) => {
  const similar = results.filter(
    (result) => Math.abs(result.distanceM - distanceM) <= SIMILAR_SHARE * distanceM,
  );
  const counted = similar.length > 0 ? similar : results;
  if (counted.length === 0)
    return { ...bird, basis: 'none', resultCount: 0, meanVelocityMpm: null };
  const total = counted.reduce((sum, { velocityMpm }) => sum + velocityMpm, 0);
  return {
    ...bird,
    basis: counted === similar ? 'similar' : 'other',
    resultCount: counted.length,
    meanVelocityMpm: total / counted.length,
  };
};

/** Each bird has `results` of { distanceM, velocityMpm }. Birds that tie keep their order. */
export const suggestBirds = (birds, distanceM) =>
  birds
    .map((bird) => judge(bird, distanceM))
    .sort(
      (a, b) =>
        BASES.indexOf(a.basis) - BASES.indexOf(b.basis) || b.meanVelocityMpm - a.meanVelocityMpm,
    );
