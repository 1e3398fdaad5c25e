import { elapsedMs, FLAG_LIMITS, formatMetres } from '@pigeon-race/rules';
import { useEffect, useState } from 'react';
import { readClock } from '../../services/clock';
import { canOpenSettings, openSettings } from '../../services/device';
import { requestLocationPermission, watchFixes } from '../../services/location';

const DENIED = {
  message: 'Precise location is not allowed. Allow it in Settings, or type the position.',
  action: canOpenSettings ? { title: 'Settings', onPress: openSettings } : undefined,
};
const OFF = { message: 'Location is switched off. Switch it on, or type the position.' };
const NO_FIX = {
  message: 'No good GPS fix came. Step outside and try again, or type the position.',
};

// A loft placed by a rough fix would get every honest arrival flagged.
const isGood = ({ accuracyM, reading }) =>
  accuracyM <= FLAG_LIMITS.accuracyM && elapsedMs(reading, readClock()) <= FLAG_LIMITS.fixAgeMs;

/** Takes one good fix when asked. `notice` is a Notice's props, saying how it went. */
export const useLocate = (onPosition) => {
  const [{ locating, notice }, setState] = useState({});

  useEffect(() => {
    if (!locating) return undefined;
    const timer = setTimeout(() => setState({ notice: NO_FIX }), FLAG_LIMITS.fixWaitMs);
    const stopWatching = watchFixes((fix) => {
      if (!isGood(fix)) return;
      onPosition({ lat: fix.lat, lng: fix.lng });
      setState({
        notice: { tone: 'good', message: `Found, to within ${formatMetres(fix.accuracyM)}.` },
      });
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [locating, onPosition]);

  const locate = async () => {
    const permission = await requestLocationPermission();
    if (permission === 'granted') setState({ locating: true });
    else setState({ notice: permission === 'off' ? OFF : DENIED });
  };

  return { locate, locating, notice };
};
