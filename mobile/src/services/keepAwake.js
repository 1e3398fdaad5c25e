import { useEffect } from 'react';
import { keepScreenOn } from './screenLock';

let holders = 0;
let release;

/** Counted, because the system has one switch and the camera opens over the live race. */
export const useKeepAwake = (wanted = true) =>
  useEffect(() => {
    if (!wanted) return undefined;
    if (++holders === 1) release = keepScreenOn();
    return () => {
      if (--holders === 0) release();
    };
  }, [wanted]);
