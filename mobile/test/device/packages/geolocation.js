import { setInterval, clearInterval } from 'node:timers';
import { Platform } from 'react-native';
import { phone } from '../phone';

const LOCATION_SERVICE = 8;
const isAndroid = Platform.OS === 'android';
const watches = new Map();
let lastWatchId = 1000;

const positionNow = () => {
  const { lat, lng, accuracyM = 8, mocked = false } = phone.fix;
  const accuracy = phone.permissions.location === 'approximate' ? 3000 : accuracyM;
  // Android stamps a fix with the satellites' time, and iOS with the phone's.
  const timestamp = isAndroid ? phone.trueTime() : phone.wallTime();
  return { coords: { latitude: lat, longitude: lng, accuracy }, mocked, timestamp };
};

const refusal = () => {
  const { location } = phone.permissions;
  if (location === 'granted' || (location === 'approximate' && !isAndroid)) {
    return phone.locationOn ? null : { code: 2, message: 'No location provider available.' };
  }
  return { code: isAndroid ? 2 : 1, message: 'User denied access to location services.' };
};

// The app may use location only while it is in use, as it is under a service of that type.
const isInUse = () => phone.appState !== 'background' || phone.service?.includes(LOCATION_SERVICE);

const watchPosition = (onPosition, onError, { distanceFilter = 100 } = {}) => {
  const error = refusal();
  let isFiltered = false;
  const report = () => {
    if (error || refusal() || !phone.fix || isFiltered || !isInUse()) return;
    isFiltered = distanceFilter > 0;
    phone.lastKnownPosition = positionNow();
    onPosition(phone.lastKnownPosition);
  };
  const stopListening = phone.on('gps', report);
  // Android reports every second. A resting iPhone goes quiet after its first fix.
  const ticker = isAndroid ? setInterval(() => phone.emit('gps'), 1000).unref() : undefined;
  const watchId = ++lastWatchId;
  watches.set(watchId, () => {
    stopListening();
    clearInterval(ticker);
  });
  Promise.resolve().then(() => {
    if (!watches.has(watchId)) return;
    if (error) onError(error);
    else if (!isAndroid && phone.lastKnownPosition) onPosition(phone.lastKnownPosition);
    report();
  });
  return watchId;
};

const clearWatch = (watchId) => {
  watches.get(watchId)?.();
  watches.delete(watchId);
};

export default { setRNConfiguration: () => {}, watchPosition, clearWatch };
