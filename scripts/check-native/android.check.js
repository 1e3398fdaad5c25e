import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { test } from 'node:test';
import { captures, assertWellFormed, fontFamiliesUsed, servicesSource } from './sources.js';
import { MOBILE, filesIn, packageDir, read } from './tools.js';

const MAIN = 'android/app/src/main';

// What in the services needs which permission, besides those that they ask for by name.
const IMPLIED = {
  INTERNET: /serverUrl/,
  VIBRATE: /Vibration/,
  POST_NOTIFICATIONS: /notifee/,
  FOREGROUND_SERVICE: /asForegroundService/,
  FOREGROUND_SERVICE_LOCATION: /SERVICE_TYPE_LOCATION/,
};

const gradle = ['settings', 'build', 'app/build']
  .map((name) => read(`android/${name}.gradle`))
  .join('\n');
const manifest = read(`${MAIN}/AndroidManifest.xml`);
const xmlFiles = filesIn(MAIN, /\.xml$/);

test('every XML file is well formed', () => xmlFiles.forEach(assertWellFormed));

test('every package and path that Gradle names exists', () => {
  const packages = captures(
    gradle,
    /(?:packageDir\("|resolve\(')([@\w/-]+?)(?:"|\/package\.json)/g,
  );
  const paths = [...gradle.matchAll(/new File\(packageDir\("(.+?)"\), "(.+?)"\)/g)].map(
    ([, name, path]) => join(packageDir(name), path),
  );
  const wrapper = join(MOBILE, 'android/gradle/wrapper/gradle-wrapper.jar');
  assert.ok(packages.length > 0 && paths.length > 0);
  assert.deepEqual(
    [...packages.map(packageDir), ...paths, wrapper].filter((path) => !existsSync(path)),
    [],
  );
  assert.doesNotMatch(gradle, /node_modules/);
});

test('every font that the app names is copied in', () => {
  const weights = captures(gradle, /"(\d00[A-Za-z]+)"/g);
  const outfit = packageDir('@expo-google-fonts/outfit');
  const copied = weights
    .filter((weight) => existsSync(join(outfit, weight, `Outfit_${weight}.ttf`)))
    .map((weight) => `Outfit-${weight.slice(3)}`);
  assert.equal(copied.length, weights.length);
  assert.deepEqual(
    fontFamiliesUsed.filter((family) => !copied.includes(family)),
    [],
  );
});

test('every resource that is named exists', () => {
  const xml = xmlFiles.map(read).join('\n');
  const defined = [
    ...filesIn(`${MAIN}/res`, /\.\w+$/)
      .map(parse)
      .map(({ dir, name }) => `${parse(dir).base.split('-')[0]}/${name}`),
    ...[...xml.matchAll(/<(string|color|style) name="(\w+)"/g)].map(
      ([, kind, name]) => `${kind}/${name}`,
    ),
  ];
  const named = [
    // Those that begin abc_ are AppCompat's own.
    ...captures(xml, /[">]@(\w+\/(?!abc_)\w+)/g),
    ...captures(servicesSource, /smallIcon: '(\w+)'/g).map((name) => `drawable/${name}`),
  ];
  assert.deepEqual(
    named.filter((resource) => !defined.includes(resource)),
    [],
  );
});

test('the manifest declares the permissions that are used, and no others', () => {
  const used = [
    ...captures(servicesSource, /\bANDROID\.(\w+)/g),
    ...Object.keys(IMPLIED).filter((permission) => IMPLIED[permission].test(servicesSource)),
  ];
  const declared = captures(manifest, /"android\.permission\.(\w+)" \/>/g);
  assert.deepEqual(declared.sort(), used.sort());
});

test("notifee's foreground service has the types that the app starts it with", () => {
  const [service] = manifest.match(/<service\s+android:name="app.notifee.core.Foreground[^>]+/);
  assert.deepEqual(
    captures(service, /android:foregroundServiceType="(\w+)"/g),
    captures(servicesSource, /FOREGROUND_SERVICE_TYPE_(\w+)/g).map((type) => type.toLowerCase()),
  );
  assert.match(service, /tools:replace="android:foregroundServiceType"/);
});

test("autolinking is run again when the workspace's lockfile changes", () => {
  const [list] = captures(gradle, /def lockFiles = layout.rootDirectory.files\((.+)\)/g);
  assert.deepEqual(
    captures(list, /"(.+?)"/g).map((path) => join(MOBILE, 'android', path)),
    [join(MOBILE, '../package-lock.json'), join(MOBILE, 'package.json')],
  );
  assert.match(gradle, /autolinkLibrariesFromCommand\(.+, lockFiles\)/);
});

test('the guide names each SDK platform that the app or a library is fixed to', () => {
  const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
    .map((name) => join(MOBILE, '../node_modules', name, 'android/build.gradle'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
  const fixed = captures(
    [gradle, ...libraries].join('\n'),
    /^\s*compileSdk(?:Version)?[ =]+(\d+)/gm,
  );
  const [named] = captures(read('../docs/phone-build.md'), /SDK platforms\s+([\d,\sand]+)/g);
  assert.deepEqual(captures(named, /(\d+)/g), fixed.sort());
});

test('the activity starts the registered app, opens invites, and allows no backup', () => {
  const { name } = JSON.parse(read('app.json'));
  assert.ok(read(`${MAIN}/java/org/pigeonrace/app/MainActivity.kt`).includes(`"${name}"`));
  assert.match(manifest, /android:scheme="pigeonrace"/);
  assert.match(manifest, /android:allowBackup="false"/);
});
