import { FLAG_LIMITS, SECOND } from '@pigeon-race/rules';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { cameraPermission, requestCameraPermission } from '../../services/camera';
import { readClock } from '../../services/clock';
import { freeBytes, photoUri } from '../../services/files';
import { onForeground } from '../../services/lifecycle';
import { locationPermission, requestLocationPermission, watchFixes } from '../../services/location';
import { isPermitted } from '../../services/permissions';
import { selectInTouch } from '../time/timeSlice';
import { useStamp } from '../time/useNow';
import { syncClock } from './clocking';
import { photoNameOf } from './engine/capture';
import { fixAtShutter } from './engine/stamp';

const RESYNC_MS = 20 * SECOND;
const RECHECK_MS = 2 * SECOND;

/** Reads now, and again on each return to the app, which may be a return from Settings. */
const useReading = (read, readFirst = read) => {
  const [value, setValue] = useState(null);
  useEffect(() => {
    // A permission can bring the whole camera with it, which is a lot to draw in one turn.
    const show = (reading) =>
      reading.then(
        (found) => startTransition(() => setValue(found)),
        () => {},
      );
    show(readFirst());
    return onForeground(() => show(read()));
  }, [read, readFirst]);
  return [value, setValue];
};

const permissionHook = (check, request) => {
  // Android prompts again after a first refusal. Where the system will not, this answers at once.
  const checkOrAsk = async () => {
    const state = await check();
    return isPermitted(state) ? state : request();
  };
  return function usePermission({ ask } = {}) {
    const [state, setState] = useReading(check, ask ? checkOrAsk : check);
    // Location can be switched on from a panel over the app, with no return to the foreground.
    useEffect(() => {
      const recheck = () => check().then(setState, () => {});
      const timer = state === 'off' ? setInterval(recheck, RECHECK_MS) : undefined;
      return () => clearInterval(timer);
    }, [state, setState]);
    return useMemo(() => ({ state, request: () => request().then(setState) }), [state, setState]);
  };
};

/** Each gives { state, request }. The state is null until it is known; `ask` prompts at once. */
export const useCameraPermission = permissionHook(cameraPermission, requestCameraPermission);
export const useLocationPermission = permissionHook(locationPermission, requestLocationPermission);

export const useFreeBytes = () => useReading(freeBytes)[0];

/** A cold receiver takes a minute to find itself, so it is kept running before the birds come. */
export const useWarmGps = (wanted) =>
  useEffect(() => (wanted ? watchFixes(() => {}) : undefined), [wanted]);

/** The { stamp, fix } that the shutter would record now, and `inTouch`. It syncs until all is well. */
export const useLiveStamp = () => {
  const [lastFix, setLastFix] = useState(null);
  const stamp = useStamp();
  const trusted =
    stamp.synced && stamp.unbroken && Math.abs(stamp.offsetMs) <= FLAG_LIMITS.offsetMs;
  const inTouch = useSelector(selectInTouch);

  useEffect(() => watchFixes(setLastFix), []);
  useEffect(() => {
    syncClock();
  }, []);
  useEffect(() => {
    const timer = trusted ? undefined : setInterval(syncClock, RESYNC_MS);
    return () => clearInterval(timer);
  }, [trusted]);

  return { stamp, inTouch, fix: lastFix && fixAtShutter(lastFix, readClock()) };
};

export const usePhotoUri = (capture) => {
  const name = photoNameOf(capture);
  const [found, setFound] = useState(null);
  useEffect(() => {
    photoUri(name).then(
      (uri) => setFound({ name, uri }),
      () => {},
    );
  }, [name]);
  return found?.name === name ? found.uri : null;
};
