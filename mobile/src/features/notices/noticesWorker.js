import { SECOND } from '@pigeon-race/rules';
import { api } from '../../api';
import { Notifier } from '../../services/notifier';
import { storage } from '../../services/storage';
import { dataOutdated } from '../../store/actions';
import { createRounds } from '../../store/createRounds';
import { parseStored } from '../../utils/stored';

const POLL_MS = 30 * SECOND;
const VERSION = 1;

/** Notifies once for each of the user's notices, from their first sign-in. */
export const noticesWorker = (store, userId) => {
  const key = `decisions/${userId}`;
  const keep = (cursor, untold) =>
    storage.setItem(key, JSON.stringify({ version: VERSION, cursor, untold }));

  // Each is struck off before it is told, so that a full disk cannot repeat it at every poll.
  const tell = async (cursor, notices, signal) => {
    for (const [index, { title, body }] of notices.entries()) {
      if (signal.aborted) return;
      await keep(cursor, notices.slice(index + 1));
      await Notifier.notify(userId, title, body);
    }
  };

  const poll = async (signal) => {
    const { cursor: after, untold = [] } = parseStored(await storage.getItem(key), VERSION) ?? {};
    await tell(after, untold, signal);
    const { items, cursor } = await api.get('/me/decisions', { params: { after }, asUser: userId });
    if (signal.aborted || cursor === after) return;
    if (items.length === 0) {
      await keep(cursor, []);
      return;
    }
    store.dispatch(dataOutdated());
    await tell(cursor, items, signal);
    // The server gives a long backlog a page at a time.
    if (!signal.aborted) await poll(signal);
  };

  return createRounds(poll, { retryMs: POLL_MS, everyMs: POLL_MS });
};
