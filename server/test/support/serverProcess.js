import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const COMMAND = fileURLToPath(new URL('../../bin/pigeon-race.js', import.meta.url));

/** Settings that keep a real server on loopback, whatever the shell has set. */
export const localSettings = (settings) => ({
  PATH: process.env.PATH,
  ...{ HOST: '127.0.0.1', PORT: '0', NTP_HOST: 'off', LOG_LEVEL: 'silent' },
  ...settings,
});

/** Runs Node until it prints its address. `stop(signal)` gives the exit code. */
export const startListener = async (args, env) => {
  const child = spawn(process.execPath, args, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit').then(([code]) => code);
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exited;
  };
  for await (const line of createInterface(child.stdout)) {
    const url = /http:\/\/\S+/.exec(line)?.[0];
    if (url) return { url, pid: child.pid, stop };
  }
  throw new Error(`${args.join(' ')} ended with code ${await exited} before it listened.`);
};

/** `pigeon-race serve`, as an operator runs it. */
export const startServerProcess = (settings) =>
  startListener([COMMAND, 'serve'], localSettings(settings));
