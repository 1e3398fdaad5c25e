import { phone } from '../phone';

const unfinished = new Map();

export default {
  NETWORK_TYPE_ANY: 1,
  registerHeadlessTask: () => {},
  configure: async (_schedule, onEvent) => {
    phone.on('wake', () => {
      const taskId = crypto.randomUUID();
      const finished = new Promise((resolve) => unfinished.set(taskId, resolve));
      return Promise.allSettled([onEvent(taskId), finished]);
    });
    return 2;
  },
  finish: (taskId) => unfinished.get(taskId)(),
};
