import { selectSession } from '../features/accounts/accountsSlice';
import { clockingWorker, enteredRacesWorker } from '../features/arrivals/clocking';
import { chatWorker } from '../features/chat/chatWorker';
import { noticesWorker } from '../features/notices/noticesWorker';

/**
 * What runs behind the screens for the phone's user, even with an expired token. Each is
 * `(store, userId) => ({ wake, stop })`. `wake` resolves when its work is done, and never rejects.
 */
const WORKERS = [clockingWorker, enteredRacesWorker, chatWorker, noticesWorker];

/** Starts and stops the workers as the user changes, and wakes them at each sign-in. */
export const runWorkers = (store) => {
  let session = { userId: null };
  let running = [];
  const wake = () => Promise.all(running.map((worker) => worker.wake()));
  const stopWorkers = () => running.splice(0).forEach((worker) => worker.stop());

  const unsubscribe = store.subscribe(() => {
    const previous = session;
    session = selectSession(store.getState());
    if (session === previous) return;
    const { userId, status } = session;
    if (userId !== previous.userId) {
      stopWorkers();
      running = userId ? WORKERS.map((start) => start(store, userId)) : [];
    }
    if (userId !== previous.userId || status === 'signedIn') wake();
  });

  const stop = () => {
    unsubscribe();
    stopWorkers();
  };
  return { wake, stop };
};
