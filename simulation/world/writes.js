// Reads what the app stores, to aim mishaps and to count them. The oracle never does.

export const isCaptureKey = (key) => key.startsWith('capture/');

export const captureIdOf = (key) => key.split('/').at(-1);

const parsed = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

export const isCopy = (text) => {
  const capture = parsed(text);
  return capture?.photoSent && !capture.changeTo && capture.records.every(({ sent }) => sent);
};

/** Which step of an arrival's way a write makes. */
export const stepOfWrite = (key, oldText, text) => {
  if (!isCaptureKey(key)) return 'key or sync';
  const [before, after] = [oldText, text].map(parsed);
  if (!before) return 'shot';
  if (before.birdId !== after.birdId) return before.birdId ? 'other bird' : 'name';
  if (before.changeTo?.id !== after.changeTo?.id) return 'noted change';
  if (before.awaitingFix !== after.awaitingFix) return 'fix';
  if (!before.key && after.key) return 'signature';
  return before.submitted === after.submitted ? 'acknowledgement' : 'submit';
};
