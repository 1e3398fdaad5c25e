// Installs the package in both of the documented ways, and runs its demo outside the checkout.
// The git install takes the last commit, not the working tree.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { clientOf, ok, PASSWORD } from '../server/test/support/api.js';
import { startCommand } from '../server/test/support/command.js';

const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: 'pipe' });

const SOURCES = {
  'npm pack': (folder) =>
    join(folder, npm('.', 'pack', '--pack-destination', folder).trim().split('\n').at(-1)),
  'a git URL': () => `git+${pathToFileURL('.')}`,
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

    const page = await (await fetch(demo.url)).text();
    const script = await fetch(new URL(page.match(/src="([^"]+\.js)"/)[1], demo.url));
    assert.match(await script.text(), /Clock Arrival/);
    const signIn = { login: 'fancier@example.org', password: PASSWORD };
    const { token } = await ok(clientOf(demo).post('/sessions', signIn));
    assert.equal((await ok(clientOf(demo, token).get('/me/races'))).items[0].status, 'live');
  });
}
