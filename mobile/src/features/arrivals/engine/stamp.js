import { elapsedMs, FLAG_LIMITS, isUnbroken } from '@pigeon-race/rules';

/**
 * A GPS fix as a record holds it, or null unless the counter proves that it was taken close to the
 * shutter. Its age is negative if it came after.
 */
export const fixAtShutter = ({ reading, lat, lng, accuracyM, mocked }, shutter) => {
  if (!isUnbroken(reading, shutter) && !isUnbroken(shutter, reading)) return null;
  const ageMs = shutter.counterMs - reading.counterMs;
  const isClose = ageMs <= FLAG_LIMITS.fixAgeMs && -ageMs <= FLAG_LIMITS.fixWaitMs;
  return isClose ? { lat, lng, accuracyM, ageMs, mocked } : null;
};

export const fixMayStillCome = (shutter, now) =>
  isUnbroken(shutter, now) && elapsedMs(shutter, now) < FLAG_LIMITS.fixWaitMs;

/** When and where, as the phone knows them at this instant. It waits for nothing. */
export const takeStamp = ({ readClock, watchFixes }, sync) => {
  const reading = readClock();
  let fix = null;
  const stopWatching = watchFixes((last) => {
    fix = fixAtShutter(last, reading);
  });
  stopWatching();
  return { reading, sync, fix, awaitingFix: fix === null };
};
