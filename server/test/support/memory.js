import { readFileSync } from 'node:fs';

const SAMPLE_EVERY_MS = 20;

/** Empty for a process that has ended. */
const readProc = (path) => {
  try {
    return readFileSync(`/proc/${path}`, 'utf8');
  } catch {
    return '';
  }
};

const mbOf = (pid, field) =>
  Number(new RegExp(`${field}:\\s*(\\d+) kB`).exec(readProc(`${pid}/status`))?.[1] ?? 0) / 1024;

/** The most memory that a server, its threads and its children have held together. Needs Linux. */
export const watchMemory = ({ pid }) => {
  let together = 0;
  setInterval(() => {
    // Until it has its own program, a child reports its parent's memory.
    const children = readProc(`${pid}/task/${pid}/children`)
      .split(' ')
      .filter((child) => child && readProc(`${child}/cmdline`) !== readProc(`${pid}/cmdline`));
    // A child's program and libraries are the server's own pages, and are counted once.
    const now = children.reduce((sum, child) => sum + mbOf(child, 'RssAnon'), mbOf(pid, 'VmRSS'));
    together = Math.max(together, now);
  }, SAMPLE_EVERY_MS).unref();
  return { peakMb: () => Math.max(together, mbOf(pid, 'VmHWM')) };
};
