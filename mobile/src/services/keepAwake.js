import { keepScreenOn } from './screenLock';

let holders = 0;
let release;

/** Gives `letGo`. Counted, because the system has one switch and the camera opens over the live race. */
export const keepAwake = () => {
  if (++holders === 1) release = keepScreenOn();
  return () => {
    if (--holders === 0) release();
  };
};
