import { persistStore } from 'redux-persist';
import { connectApi } from '../api';
import { expireSession, restoreSession } from '../features/accounts/accountsSlice';
import { heldSession } from '../features/accounts/session';
import { startClock } from '../services/clock';
import { onForeground } from '../services/lifecycle';
import { onReconnect } from '../services/network';
import { dataOutdated } from './actions';
import { createAppStore } from './index';
import { runWorkers } from './workers';

/** Starts all of the app but its screens. */
export const launch = () => {
  const store = createAppStore();
  const workers = runWorkers(store);
  connectApi({
    getSession: heldSession,
    onUnauthorized: (token) => store.dispatch(expireSession(token)),
  });

  const cacheRead = new Promise((resolve) => persistStore(store, null, resolve));
  const ready = Promise.all([cacheRead, startClock()]).then(() => store.dispatch(restoreSession()));

  const wake = async () => {
    await ready;
    store.dispatch(dataOutdated());
    await workers.wake();
  };
  const stops = [workers.stop, onForeground(wake), onReconnect(wake)];

  return { store, wake, stop: () => stops.forEach((stop) => stop()) };
};
