import { Platform } from 'react-native';
import { phone } from '../phone';

const isAndroid = Platform.OS === 'android';
const unfinished = new Map();
let stopListening;

const listen = (handle) => {
  stopListening?.();
  stopListening = phone.on('wake', () => {
    const taskId = crypto.randomUUID();
    const finished = new Promise((resolve) => unfinished.set(taskId, resolve));
    return handle(taskId, (started) => Promise.allSettled([started, finished]));
  });
};

export default {
  NETWORK_TYPE_ANY: 1,
  registerHeadlessTask: (task) => {
    if (!isAndroid) return;
    listen((taskId, finish) => phone.runInBackground(() => finish(task({ taskId }))));
  },
  configure: async (_schedule, onEvent) => {
    if (isAndroid && phone.appState === 'background') {
      // It is a job that started the app, and rescheduling ends that job.
      listen(() => {});
    } else {
      // Android calls a living app outside any headless task, so its timers stay stopped.
      const run = isAndroid ? (task) => task() : phone.runInBackground;
      listen((taskId, finish) => run(() => finish(onEvent(taskId))));
    }
    return 2;
  },
  finish: (taskId) => unfinished.get(taskId)(),
};
