import BackgroundFetch from 'react-native-background-fetch';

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
  BackgroundFetch.configure(SCHEDULE, run, finish).catch(() => {});
};
