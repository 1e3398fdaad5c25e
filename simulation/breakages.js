// Faults put into the product's source as Node loads it, to show that the simulation can fail.
// This file is a module hook, and nothing on disk is changed.

export const BREAKAGES = {
  idempotency: {
    file: 'server/src/features/arrivals/intakeService.js',
    from: 'stored.record !== text',
    to: 'true',
  },
  'durable-write': {
    file: 'mobile/src/features/arrivals/engine/disk.js',
    from: /await (storage\.setItem\(.*\));/,
    to: '$1.catch(() => {});',
  },
  'pause-rule': {
    file: 'rules/scoring.js',
    from: 'pausedMsBetween(pauses, startAt, ntpTime)',
    to: 'pausedMsBetween(pauses, -Infinity, Infinity)',
  },
};

let breakage;

export const initialize = (name) => {
  breakage = BREAKAGES[name];
};

export const load = async (url, context, nextLoad) => {
  const loaded = await nextLoad(url, context);
  if (!url.endsWith(breakage.file)) return loaded;
  const source = String(loaded.source).replace(breakage.from, breakage.to);
  if (source === String(loaded.source)) throw new Error(`${breakage.file} lacks ${breakage.from}.`);
  return { ...loaded, source };
};
