import { once } from 'node:events';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { parentPort, Worker } from 'node:worker_threads';

// It holds little for long, so a small heap costs it no time.
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 128 };

const QUIET_MS = 2;
const LONGEST_WAIT_FOR_QUIET_MS = 25;

/** The thread's side: runs on `db` each of `writes` that it is asked for by name. */
export const serveWrites = (db, writes) => {
  parentPort.on('message', async ({ id, name, input }) => {
    try {
      parentPort.postMessage({ id, value: await db.write((trx) => writes[name](trx, input)) });
    } catch (error) {
      // An Error would arrive without its own properties, such as a refusal's status.
      parentPort.postMessage({
        id,
        error: { ...error, message: error.message, stack: error.stack },
      });
    }
  });
  parentPort.postMessage('ready');
};

/**
 * Starts `script`, which writes to `file` on a connection of its own. `run(name, input)` has it do
 * one write. SQLite takes one writer at a time, and would make the main thread sleep for the lock,
 * so that thread does its own writes inside `whileIdle(work)`, one call at a time.
 *
 * A failure of the thread itself is left unheard, and so ends the process: nothing was acknowledged
 * that is not on disk, and a restart is the cure.
 */
export const startWriterThread = async (script, file) => {
  const worker = new Worker(script, { workerData: { file }, resourceLimits: RESOURCE_LIMITS });
  await once(worker, 'message');
  const running = new Map();
  let [lastId, answeredAt, held, onIdle] = [0, -Infinity, null, null];

  const post = ({ name, input, ...caller }) => {
    lastId += 1;
    worker.postMessage({ id: lastId, name, input });
    running.set(lastId, caller);
  };

  worker.on('message', ({ id, value, error }) => {
    const { resolve, reject } = running.get(id);
    running.delete(id);
    answeredAt = performance.now();
    if (error) reject(Object.assign(new Error(), error));
    else resolve(value);
    if (running.size === 0) onIdle?.();
  });

  // A record takes several turns of the event loop, and may follow a ping. Without this, it would
  // wait behind one of the main thread's writes at each step.
  const giveWay = async () => {
    await nextTurn();
    const until = performance.now() + LONGEST_WAIT_FOR_QUIET_MS;
    const isBusy = () => running.size > 0 || performance.now() - answeredAt < QUIET_MS;
    while (isBusy() && performance.now() < until) await sleep(1);
  };

  return {
    run: (name, input) =>
      new Promise((resolve, reject) => {
        const write = { name, input, resolve, reject };
        if (held) held.push(write);
        else post(write);
      }),

    whileIdle: async (work) => {
      await giveWay();
      held = [];
      if (running.size > 0) await new Promise((resolve) => (onIdle = resolve));
      try {
        return await work();
      } finally {
        held.forEach(post);
        held = null;
      }
    },

    stop: () => worker.terminate(),
  };
};
