import { SECOND } from '@pigeon-race/rules';
import { api } from '../../api';
import { createRounds } from '../../store/createRounds';
import { isWaiting, keepMessage, messageKept, queueRead, selectWritten } from './chatSlice';
import { readQueued, removeQueued } from './queueStorage';

/** Sends the user's queued messages in order. A repeat is harmless, since the id is the phone's. */
export const chatWorker = (store, userId) => {
  const nextWaiting = () =>
    selectWritten(store.getState()).find((held) => held.userId === userId && isWaiting(held));

  const send = async (message) => {
    const { id, raceId, text, writtenAt } = message;
    try {
      const sent = await api.post(
        `/races/${raceId}/messages`,
        { id, text, writtenAt },
        { asUser: userId },
      );
      await removeQueued(message);
      store.dispatch(messageKept({ ...message, ...sent }));
    } catch (error) {
      if (error.kind !== 'refused') throw error;
      await store.dispatch(keepMessage({ ...message, refusal: error.message }));
    }
  };

  let restored = false;
  const sendAll = async (signal) => {
    if (!restored) store.dispatch(queueRead(await readQueued(userId)));
    restored = true;
    while (!signal.aborted && nextWaiting()) await send(nextWaiting());
  };

  const rounds = createRounds(sendAll, { retryMs: 5 * SECOND });
  let seen = selectWritten(store.getState());
  const unsubscribe = store.subscribe(() => {
    const previous = seen;
    seen = selectWritten(store.getState());
    if (seen !== previous) rounds.wake();
  });

  const stop = () => {
    unsubscribe();
    rounds.stop();
  };
  return { wake: rounds.wake, stop };
};
