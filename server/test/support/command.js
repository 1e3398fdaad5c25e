import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const COMMAND = fileURLToPath(new URL('../../bin/pigeon-race.js', import.meta.url));

/** Runs `pigeon-race` on a free loopback port with NTP off. `ended` gives { code, output }. */
const launch = (args, settings, { program = COMMAND, cwd } = {}) => {
  const env = {
    PATH: process.env.PATH,
    HOST: '127.0.0.1',
    PORT: '0',
    NTP_HOST: 'off',
    ...settings,
  };
  const child = spawn(process.execPath, [program, ...args], { env, cwd });
  let output = '';
  [child.stdout, child.stderr].forEach((stream) => stream.on('data', (text) => (output += text)));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, ended, output: () => output };
};

export const runCommand = (args, settings) => launch(args, settings).ended;

/** A real server process. `stop(signal)` gives { code, output }. */
export const startCommand = async (command, settings, installed) => {
  const { child, ended, output } = launch([command], settings, installed);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /^Pigeon Race.* (http:\S+)\n/m.exec(output());
      if (address) resolve(address[1]);
    });
    ended.then(() => reject(new Error(`The server ended: ${output()}`)));
  });
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { url, pid: child.pid, output, stop };
};
