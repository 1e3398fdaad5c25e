import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

// Runs the server's tests, or the files named, on TEST_DATABASE_URL or a throwaway PostgreSQL.

const DEBIAN_HOME = '/usr/lib/postgresql';

const findPrograms = () => {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const folders = versions.sort((a, b) => b - a).map((name) => join(DEBIAN_HOME, name, 'bin'));
  const programs = folders.find((folder) => existsSync(join(folder, 'initdb')));
  if (programs) return programs;
  console.error('Install PostgreSQL (apt-get install postgresql), or set TEST_DATABASE_URL.');
  process.exit(1);
};

const postgresId = (flag) => Number(execFileSync('id', [flag, 'postgres']));

/** It listens only on a socket in its own folder, so no other user can reach it. */
const startCluster = () => {
  const programs = findPrograms();
  const folder = mkdtempSync(join(tmpdir(), 'pigeon-race-pg-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid() === 0 && { uid: postgresId('-u'), gid: postgresId('-g') };
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...owner });

  run('initdb', '--username=test', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  const options = `-k ${folder} -c listen_addresses= -c max_connections=300`;
  run('pg_ctl', 'start', '--wait', '--log=log', '-o', options);
  process.once('exit', () => {
    run('pg_ctl', 'stop', '--mode=immediate');
    rmSync(folder, { recursive: true });
  });
  return {
    TEST_DATABASE_URL: `postgres://test@${encodeURIComponent(folder)}/postgres`,
    PATH: programs + delimiter + process.env.PATH,
  };
};

const testFiles = () => {
  const folder = join(import.meta.dirname, '..');
  const names = readdirSync(folder).filter((name) => name.endsWith('.test.js'));
  return names.map((name) => join(folder, name));
};

const env = { ...process.env, ...(!process.env.TEST_DATABASE_URL && startCluster()) };
const files = process.argv.length > 2 ? process.argv.slice(2) : testFiles();
const tests = spawn(process.execPath, ['--test', '--test-reporter=spec', ...files], {
  env,
  stdio: 'inherit',
});
['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => tests.kill(signal)));
const [code] = await once(tests, 'exit');
process.exitCode = code ?? 1;
