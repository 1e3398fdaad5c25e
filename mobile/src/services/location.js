import { readClock } from './clock';
import { givesRoughFixes, goesQuietAtRest, watchPosition } from './gps';
import { isBackground, onBackground, onForeground } from './lifecycle';
import { checkPermission, requestPermission } from './permissions';
import { isKeptWorking, onWorkEnded } from './pocket';

const RETRY_MS = 3000;
const QUIET_MS = 10_000;

const listeners = new Set();
let lastFix = null;
let watch = null;
let isHopeless = false;
let stopFollowingApp = [];

export const locationPermission = () => checkPermission('location');

const closeWatch = () => {
  clearTimeout(watch?.timer);
  watch?.stop?.();
  watch = null;
  isHopeless = false;
};

const giveUp = () => {
  isHopeless = true;
  [...listeners].forEach(({ onNoFix }) => onNoFix?.());
};

const isPocketed = () => isBackground() && !isKeptWorking();

const restIfPocketed = () => {
  if (!isPocketed()) return;
  closeWatch();
  giveUp();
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
    [...listeners].forEach(({ onFix }) => onFix(lastFix));
  };

  // Watching without permission would raise a browser's prompt out of turn.
  const permission = await locationPermission().catch(() => 'denied');
  if (watch !== opened) return;
  if (isPocketed()) {
    restIfPocketed();
  } else if (permission === 'granted' || (permission === 'approximate' && givesRoughFixes)) {
    awaitNextFix();
    opened.stop = watchPosition(onPosition, () => reopenIn(RETRY_MS));
  } else {
    reopenIn(RETRY_MS);
    if (permission === 'approximate') giveUp();
  }
};

export const requestLocationPermission = async () => {
  const before = await locationPermission();
  const permission = await requestPermission('location');
  if (watch && permission !== before) openWatch();
  return permission;
};

/**
 * The last fix is handed over at once with its own reading, by which the listener ages it.
 * `onNoFix` is called, maybe often, when there is no use in waiting for another.
 */
export const watchFixes = (onFix, onNoFix) => {
  const subscription = { onFix, onNoFix };
  listeners.add(subscription);
  if (listeners.size === 1) {
    stopFollowingApp = [
      onForeground(openWatch),
      onBackground(restIfPocketed),
      onWorkEnded(restIfPocketed),
    ];
    openWatch();
  }
  if (lastFix) onFix(lastFix);
  if (isHopeless) onNoFix?.();
  return () => {
    if (!listeners.delete(subscription) || listeners.size > 0) return;
    stopFollowingApp.forEach((stop) => stop());
    closeWatch();
  };
};
