import {
  distanceM,
  FLAG_LIMITS,
  formatDuration,
  formatMetres,
  placeFlags,
  SECOND,
} from '@pigeon-race/rules';
import { isDiskFull } from '../../services/reserve';
import { formatClockTime } from '../../utils/times';
import { ENOUGH_BYTES } from './engine/copies';

// Each check is { tone, icon, title, advice }. They warn, and never stop a bird being clocked. No
// advice may cost time, so none says to wait.

const check = (tone) => (icon, title, advice) => ({ tone, icon, title, advice });
const good = check('good');
export const waiting = check('info');
export const warning = check('warning');
const bad = check('bad');

const PLACE_ADVICE = {
  'far from loft': 'Too far from the loft: an arrival here is flagged.',
  'short of the loft': 'Nearer the liberation point than your loft is: an arrival here is flagged.',
  'poor accuracy': 'GPS is rough, so an arrival is flagged. Stand under open sky.',
  'mock location': 'This position is simulated, so an arrival is flagged.',
};

export const placeCheck = (fix, loft, liberation) => {
  if (!fix) {
    return waiting('crosshairs-question', 'Finding GPS', 'Switch Location on, under open sky.');
  }
  const title = `${formatMetres(distanceM(fix, loft))} from loft, ±${formatMetres(fix.accuracyM)}`;
  const [flag] = placeFlags({ fix, loft, liberation });
  if (!flag) return good('crosshairs-gps', title);
  const why = flag.code === 'short of the loft' ? ': short of it' : '';
  return warning('map-marker-alert', title + why, PLACE_ADVICE[flag.code]);
};

/**
 * Once its counter is broken, the phone adds its last offset to the wall clock. So putting that
 * clock right makes the time wrong, unless the phone can sync straight afterwards.
 */
export const clockCheck = ({ synced, unbroken, offsetMs }, inTouch) => {
  const alert = 'clock-alert-outline';
  if (!synced) {
    return warning(alert, 'Time not synced', 'With no sync in 24 h, an arrival is flagged.');
  }
  if (!unbroken) {
    const advice =
      'Find a signal once, then keep this app open. Until then, leave the clock as it is. Arrivals may be flagged.';
    return warning(alert, 'Time unverified', advice);
  }
  if (Math.abs(offsetMs) > FLAG_LIMITS.offsetMs) {
    const error = formatDuration(Math.round(offsetMs / SECOND) * SECOND);
    const remedy = inTouch
      ? 'Set its time to automatic, and come back here while you still have a signal.'
      : 'Leave the clock as it is until you have a signal.';
    const advice = `It is ${error} out. The app allows for that, but an arrival is flagged. ${remedy}`;
    return warning(alert, "Phone's clock is wrong", advice);
  }
  return good('clock-check-outline', 'Time synced');
};

export const capturePlaceCheck = ({ awaitingFix, fix, loft }, liberation) => {
  if (awaitingFix) {
    return waiting(
      'crosshairs-question',
      'Finding GPS',
      'You can submit now. It is added if it comes within 30 s, which is surest with the app open.',
    );
  }
  if (fix) return placeCheck(fix, loft, liberation);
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
    off: bad(
      'map-marker-off-outline',
      'Location is switched off',
      "Switch on Location, or Location Services, in the phone's own settings.",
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

/** Why something was not saved, and what to do. A press that failed may still have had a time. */
export const saveFailure = (error) => {
  if (!error) return null;
  const why = isDiskFull(error.cause ?? error)
    ? "Not saved: this phone's storage is full. Delete some videos or apps, then try again."
    : `Not saved. Try again. (${error.message})`;
  if (!error.ntpTime) return why;
  return `${why} The time was ${formatClockTime(error.ntpTime)}: with a witness, your admin can enter it by hand.`;
};
