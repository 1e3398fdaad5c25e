import { SECOND } from '@pigeon-race/rules';
import { useEffect, useState } from 'react';
import { cameraPermission, requestCameraPermission } from '../../services/camera';
import { readClock } from '../../services/clock';
import { freeBytes, photoUri } from '../../services/files';
import { onForeground } from '../../services/lifecycle';
import { locationPermission, requestLocationPermission, watchFixes } from '../../services/location';
import { useStamp } from '../time/useNow';
import { syncClock } from './clocking';
import { photoNameOf } from './engine/capture';
import { fixAtShutter } from './engine/stamp';

const RESYNC_MS = 20 * SECOND;

/** Reads now, and again on each return to the app, which may be a return from Settings. */
const useReading = (read, readFirst = read) => {
  const [value, setValue] = useState(null);
  useEffect(() => {
    const show = (reading) => reading.then(setValue, () => {});
    show(readFirst());
    return onForeground(() => show(read()));
  }, [read, readFirst]);
  return [value, setValue];
};

export const isAllowed = (state) => state === 'granted' || state === 'approximate';

const permissionHook = (check, request) => {
  // Android prompts again after a first refusal. Where the system will not, this answers at once.
  const checkOrAsk = async () => {
    const state = await check();
    return isAllowed(state) ? state : request();
  };
  return function usePermission({ ask } = {}) {
    const [state, setState] = useReading(check, ask ? checkOrAsk : check);
    return { state, request: () => request().then(setState) };
  };
};

/** Each gives { state, request }. The state is null until it is known; `ask` prompts at once. */
export const useCameraPermission = permissionHook(cameraPermission, requestCameraPermission);
export const useLocationPermission = permissionHook(locationPermission, requestLocationPermission);

export const useFreeBytes = () => useReading(freeBytes)[0];

/** A cold receiver takes a minute to find itself, so it is kept running before the birds come. */
export const useWarmGps = (wanted) =>
  useEffect(() => (wanted ? watchFixes(() => {}) : undefined), [wanted]);

/** The { stamp, fix } that the shutter would record now. It syncs the clock, until that is trusted. */
export const useLiveStamp = () => {
  const [lastFix, setLastFix] = useState(null);
  const stamp = useStamp();
  const trusted = stamp.synced && stamp.unbroken;

  useEffect(() => watchFixes(setLastFix), []);
  useEffect(() => {
    syncClock();
  }, []);
  useEffect(() => {
    const timer = trusted ? undefined : setInterval(syncClock, RESYNC_MS);
    return () => clearInterval(timer);
  }, [trusted]);

  return { stamp, fix: lastFix && fixAtShutter(lastFix, readClock()) };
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
