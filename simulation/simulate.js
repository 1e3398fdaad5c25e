import { fork } from 'node:child_process';
import { once } from 'node:events';

// The app's package is CommonJS for Metro's sake, and Node remarks on each module that it detects.
const NODE_OPTIONS = ['--disable-warning=MODULE_TYPELESS_PACKAGE_JSON'];

const MOST_FAILURES = 20;

/**
 * Plays `count` seeds from `first` in worker processes, or until `isEnough(failures)`.
 * Gives { played, failures: [{ seed, faults }], counts }.
 */
export const simulate = async (options) => {
  const { first = 1, count, workers = 2, breakage, onPlayed } = options;
  const { isEnough = (failures) => failures.length >= MOST_FAILURES } = options;
  const total = { played: 0, failures: [], counts: {} };
  let next = first;

  const add = ({ seed, faults, counts }) => {
    total.played += 1;
    if (faults.length > 0) total.failures.push({ seed, faults });
    for (const [name, amount] of Object.entries(counts)) {
      total.counts[name] = (total.counts[name] ?? 0) + amount;
    }
    onPlayed?.(total);
  };

  const work = async () => {
    const script = new URL('worker.js', import.meta.url);
    const worker = fork(script, breakage ? [breakage] : [], { execArgv: NODE_OPTIONS });
    const exited = once(worker, 'exit');
    const crashed = exited.then(([code]) => new Error(`A worker ended with status ${code}.`));
    const reply = async () => {
      const message = await Promise.race([once(worker, 'message'), crashed]);
      if (message instanceof Error) throw message;
      return message[0];
    };
    await reply();
    while (next < first + count && !isEnough(total.failures)) {
      worker.send(next++);
      add(await reply());
    }
    worker.disconnect();
    await exited;
  };

  await Promise.all(Array.from({ length: Math.min(workers, count) }, work));
  return total;
};
