import { promisifyRequest } from 'idb-keyval';
import { withRoom } from './reserve';

/** As idb-keyval's `set`, but flushed to the disk before it resolves, and with the reserve. */
export const setDurably = (key, value, store) =>
  withRoom(() =>
    store('readonly', ({ name, transaction: { db } }) => {
      const transaction = db.transaction(name, 'readwrite', { durability: 'strict' });
      transaction.objectStore(name).put(value, key);
      return promisifyRequest(transaction);
    }),
  );
