import {
  distanceM,
  FLAG_LIMITS,
  formatDuration,
  formatMetres,
  placeFlags,
  SECOND,
} from '@pigeon-race/rules';

// Each check is { tone, icon, title, advice }. They warn, and never stop a bird being clocked.

const ENOUGH_BYTES = 100 * 1024 * 1024;

const check = (tone) => (icon, title, advice) => ({ tone, icon, title, advice });
const good = check('good');
const waiting = check('info');
const warning = check('warning');
const bad = check('bad');

const PLACE_ADVICE = {
  'far from loft': 'Too far from the loft: an arrival here is flagged.',
  'poor accuracy': 'GPS is rough, so an arrival is flagged. Stand under open sky.',
  'mock location': 'This position is simulated, so an arrival is flagged.',
};

export const placeCheck = (fix, loft) => {
  if (!fix) {
    return waiting('crosshairs-question', 'Finding GPS', 'Switch Location on, under open sky.');
  }
  const title = `${formatMetres(distanceM(fix, loft))} from loft, ±${formatMetres(fix.accuracyM)}`;
  const [flag] = placeFlags({ fix, loft });
  return flag
    ? warning('map-marker-alert', title, PLACE_ADVICE[flag.name])
    : good('crosshairs-gps', title);
};

export const clockCheck = ({ synced, unbroken, offsetMs }) => {
  const alert = 'clock-alert-outline';
  if (!synced) {
    return warning(alert, 'Time not synced', 'With no sync in 24 h, an arrival is flagged.');
  }
  if (!unbroken) {
    const advice =
      'Find a signal once, then keep this app open. Until then, arrivals may be flagged.';
    return warning(alert, 'Time unverified', advice);
  }
  if (Math.abs(offsetMs) > FLAG_LIMITS.offsetMs) {
    const error = formatDuration(Math.round(offsetMs / SECOND) * SECOND);
    const advice = `It is ${error} out, so an arrival is flagged. Set its time to automatic.`;
    return warning(alert, "Phone's clock is wrong", advice);
  }
  return good('clock-check-outline', 'Time synced');
};

export const capturePlaceCheck = ({ awaitingFix, fix, loft }) => {
  if (awaitingFix) {
    return waiting('crosshairs-question', 'Finding GPS', 'No need to wait: it is added by itself.');
  }
  if (fix) return placeCheck(fix, loft);
  return warning('crosshairs-off', 'No GPS fix', 'The time stands, and the arrival is flagged.');
};

export const signatureCheck = ({ key, awaitingFix }, signProblem) => {
  if (key) return good('shield-check-outline', 'Signed');
  if (awaitingFix) return waiting('shield-outline', 'Signs after GPS');
  if (!signProblem) return waiting('shield-outline', 'Signing');
  const advice = 'The time is kept, and signing is tried again. Check that storage is not full.';
  return warning('shield-alert-outline', 'Not signed yet', advice);
};

export const PERMISSION_CHECKS = {
  camera: {
    granted: good('camera-outline', 'Camera allowed'),
    undetermined: warning('camera-outline', 'Camera not allowed yet', 'It photographs each bird.'),
    denied: bad(
      'camera-off-outline',
      'Camera is not allowed',
      'A bird is clocked by photographing it here, so the app needs the camera.',
    ),
  },
  location: {
    undetermined: warning(
      'map-marker-outline',
      'Location not allowed yet',
      'It shows that a bird was clocked at its loft.',
    ),
    approximate: warning(
      'map-marker-alert',
      'Location is only approximate',
      'Arrivals are flagged until you allow precise location.',
    ),
    denied: bad(
      'map-marker-off-outline',
      'Location is not allowed',
      'An arrival must show that the bird was at its loft, so the app needs your location.',
    ),
  },
};

export const storageCheck = (freeBytes) =>
  freeBytes < ENOUGH_BYTES
    ? warning('database-alert-outline', 'Storage nearly full', 'Delete some videos or apps now.')
    : good('database-check-outline', 'Room for photos');

const FULL_DISK = /ENOSPC|quota|(disk|storage) is full|(no|out of|enough) space/i;

/** Why something was not saved, and what to do. */
export const saveFailure = (error) => {
  if (!error) return null;
  return FULL_DISK.test(error.message)
    ? "Not saved: this phone's storage is full. Delete some videos or apps, then try again."
    : `Not saved. Try again. (${error.message})`;
};
