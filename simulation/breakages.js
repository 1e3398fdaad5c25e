// Faults put into the product's source as Node loads it, to show that the simulation can fail.
// This file is a module hook, and nothing on disk is changed. `symptom` is how each must show.

export const BREAKAGES = {
  idempotency: {
    file: 'server/src/features/arrivals/intakeService.js',
    from: 'stored.record !== text',
    to: 'true',
    symptom: /^Parked falsely: The server refused it/,
  },
  'durable-write': {
    file: 'mobile/src/features/arrivals/engine/disk.js',
    from: /await (storage\.setItem\(.*\));/,
    to: '$1.catch(() => {});',
    symptom: /^Lost: /,
  },
  'pause-rule': {
    file: 'rules/scoring.js',
    from: 'pausedMsBetween(pauses, startAt, ntpTime)',
    to: 'pausedMsBetween(pauses, -Infinity, Infinity)',
    symptom: /^Wrong result/,
  },
  'earth-radius': {
    file: 'rules/distance.js',
    from: '6_371_000',
    to: '6_000_000',
    symptom: /^Wrong result/,
  },
  'signature-check': {
    file: 'server/src/signing/verify.js',
    from: "verify('sha256'",
    to: "true || verify('sha256'",
    symptom: /lacks the flag "bad signature"/,
  },
  'night-rule': {
    file: 'rules/scoring.js',
    from: 'total - pausedMsBetween(',
    to: 'total - 0 * pausedMsBetween(',
    symptom: /^Wrong result/,
  },
  'liberation-correction': {
    file: 'server/src/features/corrections/placeService.js',
    from: 'distanceM(after, loftOf(pin))',
    to: 'distanceM(before, loftOf(pin))',
    symptom: /^Wrong result/,
  },
  'clock-step': {
    file: 'rules/flags.js',
    from: 'serverDoubtMs(clockSteps,',
    to: 'serverDoubtMs([],',
    symptom: /lacks the flag "server clock changed"/,
  },
  'sending-again': {
    file: 'mobile/src/features/arrivals/engine/copies.js',
    from: 'if (resend)',
    to: 'if (false)',
    symptom: /^Lost: Press/,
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
