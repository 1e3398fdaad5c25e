import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { MINUTE, SECOND } from '@pigeon-race/rules';
import { later } from '../utils/later';
import { isForeground } from './lifecycle';
import { checkPermission, isPermitted } from './permissions';

// Out of sight, React Native stops its timers and Android withholds GPS. A foreground service
// keeps both going, for as long as its task runs.

const CHANNEL = { id: 'clocking', name: 'Clocking', importance: AndroidImportance.LOW };
const LONGEST_HOLD_MS = 2 * MINUTE;
// The service cannot be started from the background, so it must last from signing to sending.
const LINGER_MS = 3 * SECOND;

const holds = new Set();
const endListeners = new Set();
let endTask = null;

// Stopped only from inside its task, since Android kills an app that stops one before it is up.
notifee.registerForegroundService(async () => {
  if (holds.size > 0) {
    await new Promise((resolve) => {
      endTask = resolve;
    });
  }
  endTask = null;
  [...endListeners].forEach((listener) => listener());
  await notifee.stopForegroundService();
});

const startService = async () => {
  const channelId = await notifee.createChannel(CHANNEL);
  // Without either of these, Android throws in native code, where nothing can catch it.
  if (!isPermitted(await checkPermission('location')) || !isForeground()) return;
  await notifee.displayNotification({
    id: CHANNEL.id,
    title: 'Signing and sending your arrival',
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
    },
  });
};

/** Keeps timers and GPS going if the phone is pocketed. Gives the function that lets go. */
export const keepWorking = () => {
  const drop = () => {
    if (holds.delete(drop) && holds.size === 0) endTask?.();
  };
  const cancelLimit = later(LONGEST_HOLD_MS, drop);
  holds.add(drop);
  // The work goes on without it for as long as the app is open.
  startService().catch(() => {});
  return () => {
    cancelLimit();
    later(LINGER_MS, drop);
  };
};

export const isKeptWorking = () => endTask !== null;

export const onWorkEnded = (listener) => {
  endListeners.add(listener);
  return () => endListeners.delete(listener);
};
