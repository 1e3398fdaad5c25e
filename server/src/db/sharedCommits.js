import { CompiledQuery } from 'kysely';

const LONGEST_BATCH_MS = 10;

const [BEGIN, COMMIT, ROLLBACK, SAVEPOINT, RELEASE, UNDO] = [
  'begin immediate',
  'commit',
  'rollback',
  'savepoint work',
  'release work',
  'rollback to work',
].map((statement) => CompiledQuery.raw(statement));

/**
 * Writes that wait together share one commit, and so one fsync. Each has a savepoint, so that a
 * refusal undoes only its own work, and none is settled before the commit. The one connection is
 * held throughout, which keeps reads from seeing rows that are not yet committed. A batch is cut by
 * time, so that requests are heard between batches.
 */
export const sharingCommits = (db, handle, whileIdle = (work) => work()) => {
  const [urgentOnes, others] = [[], []];
  const takeNext = () => urgentOnes.shift() ?? others.shift();
  let isFlushing = false;

  const attempt = async (trx, { work, resolve, reject }) => {
    await trx.executeQuery(SAVEPOINT);
    try {
      const value = await work(trx);
      return () => resolve(value);
    } catch (error) {
      // A full disk can roll back the whole transaction, and the earlier writes with it.
      if (!handle.inTransaction) throw error;
      await trx.executeQuery(UNDO);
      return () => reject(error);
    } finally {
      if (handle.inTransaction) await trx.executeQuery(RELEASE);
    }
  };

  /** Adds to `batch` for as long as there is time. */
  const commit = (batch) =>
    db.connection().execute(async (trx) => {
      await trx.executeQuery(BEGIN);
      const cutAt = performance.now() + LONGEST_BATCH_MS;
      try {
        const outcomes = [];
        for (const write of batch) {
          outcomes.push(await attempt(trx, write));
          const next = performance.now() < cutAt && takeNext();
          if (next) batch.push(next);
        }
        await trx.executeQuery(COMMIT);
        return outcomes;
      } finally {
        if (handle.inTransaction) await trx.executeQuery(ROLLBACK);
      }
    });

  const flush = async () => {
    const batch = [takeNext()];
    try {
      (await whileIdle(() => commit(batch))).forEach((settle) => settle());
    } catch (error) {
      batch.forEach(({ reject }) => reject(error));
    }
    isFlushing = urgentOnes.length + others.length > 0;
    if (isFlushing) setImmediate(flush);
  };

  return (work, { urgent = false } = {}) =>
    new Promise((resolve, reject) => {
      (urgent ? urgentOnes : others).push({ work, resolve, reject });
      if (!isFlushing) setImmediate(flush);
      isFlushing = true;
    });
};
