import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

// The defaults would drop every move under 100 m, and a loft does not move.
const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0 };
const REPLAY_MS = 2000;

/** Android reports every second, and restarting its receiver would set back a cold search. */
export const goesQuietAtRest = Platform.OS === 'ios';

/** With approximate permission, Android closes its GPS to the app. An iPhone gives rough fixes. */
export const givesRoughFixes = Platform.OS === 'ios';

export const watchPosition = (onPosition, onError) => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  const startedAt = performance.now();
  // iOS opens a watch by replaying its last known position, however old.
  const isReplay = ({ timestamp }) =>
    Platform.OS === 'ios' &&
    performance.now() - startedAt < REPLAY_MS &&
    Math.abs(Date.now() - timestamp) > REPLAY_MS;
  const watchId = Geolocation.watchPosition(
    (position) => {
      // Core Location marks a position as invalid with a negative accuracy.
      if (position.coords.accuracy >= 0 && !isReplay(position)) onPosition(position);
    },
    onError,
    WATCH_OPTIONS,
  );
  return () => Geolocation.clearWatch(watchId);
};
