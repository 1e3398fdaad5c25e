import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { before, describe, test } from 'node:test';
import {
  MOBILE,
  OS_BIN,
  PLATFORMS,
  SAMPLE_SERVER,
  bundle,
  linkedPackages,
  packageDir,
  reactNative,
  read,
  run,
  scratch,
} from './tools.js';

const WEB_ONLY =
  /\.web\.js$|mobile\/web\/|node_modules\/(react-native-web|react-dom|idb-keyval|html2canvas-pro)\//;

// Node and browsers have these, so no other test would notice that a phone may not.
const TOO_NEW =
  /\.(toSorted|toSpliced|toReversed)\(|(Object|Map)\.groupBy|structuredClone|AbortSignal\.|\.(keys|values|entries)\(\)\.(map|filter|find|some|every|toArray)\(/;

const linked = await linkedPackages();

const packageRootOf = (source) => source.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0];
const hasNativeCode = (root) =>
  basename(root) !== 'react-native' && readdirSync(root).some((file) => file.endsWith('.podspec'));

for (const platform of PLATFORMS) {
  describe(`the ${platform} release`, () => {
    let file;
    let sources;
    before(async () => {
      file = await bundle(platform);
      ({ sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8')));
    });

    test('compiles to Hermes bytecode', async () => {
      const hermesc = join(packageDir('hermes-compiler'), 'hermesc', OS_BIN, 'hermesc');
      await run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${file}.hbc`, file]);
      assert.ok(statSync(`${file}.hbc`).size > 0);
    });

    test('has the server address written in', () => {
      assert.ok(readFileSync(file, 'utf8').includes(SAMPLE_SERVER));
    });

    test('holds no web-only code', () => {
      assert.deepEqual(
        sources.filter((source) => WEB_ONLY.test(source)),
        [],
      );
    });

    test('calls no built-in that is too new to count on in Hermes', () => {
      const own = sources.filter(
        (source) => !packageRootOf(source) && /(mobile|rules)\//.test(source),
      );
      assert.ok(own.length > 0);
      assert.deepEqual(
        own.filter((source) => TOO_NEW.test(readFileSync(source, 'utf8'))),
        [],
      );
    });

    test('has its own counter, and its own way to work from a pocket', () => {
      const found = sources.filter((source) => /services\/(counter|pocket)/.test(source));
      const suffix = platform === 'android' ? '.android.js' : '.js';
      assert.deepEqual(found.map((source) => basename(source)).sort(), [
        `counter${suffix}`,
        `pocket${suffix}`,
      ]);
    });

    test('has every native package that it uses autolinked', () => {
      const used = [...new Set(sources.map(packageRootOf))].filter(Boolean).filter(hasNativeCode);
      const found = Object.values(linked).filter(({ platforms }) => platforms[platform]);
      assert.ok(used.length > 0);
      assert.deepEqual(
        used.filter((root) => !found.some((link) => link.root === root)),
        [],
      );
    });

    test('passes codegen', async () => {
      const output = join(scratch, `codegen-${platform}`);
      await reactNative(['codegen', '--platform', platform, '--outputPath', output]);
      const generated = readdirSync(output, { recursive: true });
      assert.ok(generated.some((path) => path.includes('RNCGeolocationSpec')));
    });
  });
}

test('every native package in package.json is autolinked', () => {
  const unlinked = Object.keys(JSON.parse(read('package.json')).dependencies).filter((name) => {
    const root = join(MOBILE, '../node_modules', name);
    return existsSync(root) && hasNativeCode(root) && !linked[name];
  });
  assert.deepEqual(unlinked, []);
});

test('every native package that a linked one needs is linked too', () => {
  const missing = Object.values(linked).flatMap(({ root }) => {
    const { peerDependencies = {}, peerDependenciesMeta = {} } = JSON.parse(
      readFileSync(join(root, 'package.json'), 'utf8'),
    );
    return Object.keys(peerDependencies).filter(
      (peer) =>
        /react-native[-/]/.test(peer) && !peerDependenciesMeta[peer]?.optional && !linked[peer],
    );
  });
  assert.deepEqual(missing, []);
});

for (const [what, settings, message] of [
  ['no server', { SERVER_URL: '' }, /SERVER_URL is missing/],
  ['a plain HTTP server', { SERVER_URL: 'http://race.example.org' }, /must start with https/],
  ['a secret Mapbox token', { MAPBOX_TOKEN: 'sk.sample' }, /must be a public token/],
]) {
  test(`a release with ${what} is refused`, () =>
    assert.rejects(bundle('android', { settings }), message));
}
