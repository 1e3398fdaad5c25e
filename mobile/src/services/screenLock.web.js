import { onForeground } from './lifecycle';

export const keepScreenOn = () => {
  // A browser refuses on a low battery, and older ones have no such lock.
  const request = async () => navigator.wakeLock?.request('screen').catch(() => null);
  let lock = request();
  // It lets go whenever the page is hidden.
  const stopFollowing = onForeground(() => {
    lock = request();
  });
  return () => {
    stopFollowing();
    lock.then((held) => held?.release());
  };
};
