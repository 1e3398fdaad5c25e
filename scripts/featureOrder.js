import { readdirSync } from 'node:fs';

// A feature imports only from the lines below its own.
const ORDERS = {
  'server/src/features': `
    audit backup standings suggestions champions chat invites
    corrections
    review results basketing members
    arrivals
    entries
    birds clubs
    accounts ranking
    races
    raceLog keys notices time`,
  'mobile/src/features': `
    home clubHome raceHome profile
    results review corrections suggestions champions chat raceLog
    basketing documents standings entries arrivals
    races
    clubs birds
    accounts notices time`,
};

const zonesOf = ([root, order]) => {
  const lines = order.split('\n').map((line) => line.trim().split(' '));
  const folders = readdirSync(new URL(`../${root}`, import.meta.url), { withFileTypes: true });
  const features = folders.filter((it) => it.isDirectory()).map(({ name }) => name);
  const lineOf = (feature) => lines.findIndex((line) => line.includes(feature));
  return features.flatMap((feature) => {
    if (lineOf(feature) < 0)
      throw new Error(`Give ${root}/${feature} a place in the feature order.`);
    return features
      .filter((other) => other !== feature && lineOf(other) <= lineOf(feature))
      .map((other) => ({
        target: `${root}/${feature}`,
        from: `${root}/${other}`,
        message: `${other} is not below ${feature}: see scripts/featureOrder.js.`,
      }));
  });
};

/** The imports between features that ESLint refuses. */
export const featureZones = Object.entries(ORDERS).flatMap(zonesOf);
