import { readClock } from './clock';
import { goesQuietAtRest, watchPosition } from './gps';
import { onBackground, onForeground } from './lifecycle';
import { checkPermission, requestPermission } from './permissions';

const RETRY_MS = 3000;
const QUIET_MS = 10_000;

const listeners = new Set();
let lastFix = null;
let watch = null;
let stopFollowingApp = [];

export const locationPermission = () => checkPermission('location');

const closeWatch = () => {
  clearTimeout(watch?.timer);
  watch?.stop?.();
  watch = null;
};

const openWatch = async () => {
  closeWatch();
  const opened = {};
  watch = opened;
  const reopenIn = (ms) => {
    clearTimeout(opened.timer);
    opened.timer = ms && setTimeout(openWatch, ms);
  };
  const awaitNextFix = () => reopenIn(goesQuietAtRest ? QUIET_MS : null);
  const onPosition = ({ coords, mocked = false }) => {
    awaitNextFix();
    const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
    lastFix = { lat, lng, accuracyM, mocked, reading: readClock() };
    [...listeners].forEach((listener) => listener(lastFix));
  };

  // Watching without permission would raise a browser's prompt out of turn.
  const permission = await locationPermission().catch(() => 'denied');
  if (watch !== opened) return;
  if (permission === 'granted' || permission === 'approximate') {
    awaitNextFix();
    opened.stop = watchPosition(onPosition, () => reopenIn(RETRY_MS));
  } else {
    reopenIn(RETRY_MS);
  }
};

export const requestLocationPermission = async () => {
  const before = await locationPermission();
  const permission = await requestPermission('location');
  if (watch && permission !== before) openWatch();
  return permission;
};

/** The last fix is handed over at once with its own reading, by which the listener ages it. */
export const watchFixes = (listener) => {
  const subscription = (fix) => listener(fix);
  listeners.add(subscription);
  if (listeners.size === 1) {
    stopFollowingApp = [onForeground(openWatch), onBackground(closeWatch)];
    openWatch();
  }
  if (lastFix) listener(lastFix);
  return () => {
    if (!listeners.delete(subscription) || listeners.size > 0) return;
    stopFollowingApp.forEach((stop) => stop());
    closeWatch();
  };
};
