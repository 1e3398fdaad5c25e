// Installs the package in both of the documented ways, and runs its demo outside the checkout.
// The git install takes the last commit, not the working tree.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { clientOf, ok, PASSWORD } from '../server/test/support/api.js';
import { startCommand } from '../server/test/support/command.js';

const SQLITE = 'node_modules/better-sqlite3';

/**
 * better-sqlite3's install script takes a prebuilt binary if it finds one, and otherwise compiles
 * for minutes. This folder offers it the one that the checkout has.
 */
const offerPrebuiltSqlite = () => {
  const folder = mkdtempSync(join(tmpdir(), 'pigeon-race-prebuilt-'));
  after(() => rmSync(folder, { recursive: true }));
  const { version } = JSON.parse(readFileSync(join(SQLITE, 'package.json'), 'utf8'));
  const { versions, platform, arch } = process;
  const name = `better-sqlite3-v${version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  const binary = 'build/Release/better_sqlite3.node';
  execFileSync('tar', ['-czf', join(folder, name), '-C', SQLITE, binary]);
  return folder;
};

const env = {
  ...process.env,
  npm_config_better_sqlite3_local_prebuilds: offerPrebuiltSqlite(),
  // Whatever this check was started with, an install runs its scripts as a user's does.
  npm_config_ignore_scripts: 'false',
  npm_config_prefer_offline: 'true',
};

const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });

// Building dist/web again would take it from under other checks. The git install builds its own.
const pack = (folder) => npm('.', 'pack', '--ignore-scripts', '--pack-destination', folder);

const SOURCES = {
  'npm pack': (folder) => join(folder, pack(folder).trim().split('\n').at(-1)),
  'a git URL': () => `git+${pathToFileURL('.')}`,
};

/** The text of every script that the page names. */
const scriptsAt = async (url) => {
  const page = await (await fetch(url)).text();
  return Promise.all(
    page.match(/(?<=(src|href)=")[^"]+\.js(?=")/g).map(async (path) => {
      const script = await fetch(new URL(path, url));
      assert.match(script.headers.get('content-type'), /javascript/, `${path} is not served.`);
      return script.text();
    }),
  );
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the demo serves the API and the web app`, async (t) => {
    const cwd = mkdtempSync(join(tmpdir(), 'pigeon-race-install-'));
    t.after(() => rmSync(cwd, { recursive: true }));
    writeFileSync(join(cwd, 'package.json'), '{}');
    npm(cwd, 'install', sourceIn(cwd));
    assert.equal(existsSync(join(cwd, 'node_modules/react-native')), false);

    const program = join(cwd, 'node_modules/.bin/pigeon-race');
    assert.match(execFileSync(program, ['--help'], { cwd, encoding: 'utf8' }), /reset-password/);
    const demo = await startCommand('demo', {}, { program, cwd });
    t.after(() => demo.stop());

    assert.match((await scriptsAt(demo.url)).join(), /Clock Arrival/);
    const signIn = { login: 'fancier@example.org', password: PASSWORD };
    const { token } = await ok(clientOf(demo).post('/sessions', signIn));
    assert.equal((await ok(clientOf(demo, token).get('/me/races'))).items[0].status, 'live');
  });
}
