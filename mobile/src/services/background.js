import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { isForeground, onForeground } from './lifecycle';

const SCHEDULE = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export const onBackgroundWake = (task) => {
  const finish = (taskId) => BackgroundFetch.finish(taskId);
  // The system wakes an app less often if it leaves a task unfinished.
  const run = async (taskId) => {
    try {
      await task();
    } finally {
      finish(taskId);
    }
  };
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  // It rejects when the user has switched background refresh off; opening the app still sends.
  const configure = () => BackgroundFetch.configure(SCHEDULE, run, finish).catch(() => {});

  // On Android it reschedules the job, which would end the very wake-up that started the app.
  // An iPhone has no headless task, and hears of its wake-up only once this is called.
  if (Platform.OS === 'ios' || isForeground()) {
    configure();
  } else {
    const stopWaiting = onForeground(() => {
      stopWaiting();
      configure();
    });
  }
};
