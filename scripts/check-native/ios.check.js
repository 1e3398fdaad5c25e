import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { test } from 'node:test';
import { captures, assertWellFormed, fontFamiliesUsed, servicesSource } from './sources.js';
import { MOBILE, filesIn, packageDir, read, requireFromApp } from './tools.js';

// What in the services needs which usage string, and which handler in the Podfile.
const NEEDS = {
  'IOS.CAMERA': ['NSCameraUsageDescription', 'Camera'],
  'IOS.CONTACTS': ['NSContactsUsageDescription', 'Contacts'],
  'IOS.LOCATION_WHEN_IN_USE': ['NSLocationWhenInUseUsageDescription', 'LocationWhenInUse'],
  checkLocationAccuracy: ['NSLocationTemporaryUsageDescriptionDictionary', 'LocationAccuracy'],
  launchImageLibrary: ['NSPhotoLibraryUsageDescription'],
};

const info = requireFromApp('plist').parse(read('ios/PigeonRace/Info.plist'));
const project = read('ios/PigeonRace.xcodeproj/project.pbxproj');
const podfile = read('ios/Podfile');
const delegate = read('ios/PigeonRace/AppDelegate.swift');

// CocoaPods writes the support files later.
const projectFiles = captures(project, /path = "?([^";]+)"?; sourceTree = "<group>"/g)
  .filter((path) => !path.startsWith('Target Support Files'))
  .map((path) => join(MOBILE, 'ios', path));

test('every XML file is well formed', () =>
  ['ios/PigeonRace', 'ios/PigeonRace.xcodeproj']
    .flatMap((folder) => filesIn(folder, /\.(plist|xcprivacy|xcscheme)$/))
    .forEach(assertWellFormed));

test('every path in the Xcode project, its image sets and the Podfile exists', () => {
  const images = filesIn('ios/PigeonRace', /Contents\.json$/).flatMap((path) =>
    captures(read(path), /"filename": "(.+)"/g).map((name) => join(MOBILE, dirname(path), name)),
  );
  const scripts = captures(podfile, /^node_require\('(.+)'\)/gm).map((script) =>
    requireFromApp.resolve(script),
  );
  assert.ok([projectFiles, images, scripts].every((paths) => paths.length > 0));
  assert.deepEqual(
    [...projectFiles, ...images].filter((path) => !existsSync(path)),
    [],
  );
});

test('the Xcode project defines every object that it names', () => {
  const defined = captures(project, /^\t\t([0-9A-F]{24}) /gm);
  assert.deepEqual(
    captures(project, /\b([0-9A-F]{24})\b/g).filter((id) => !defined.includes(id)),
    [],
  );
});

test('every font is bundled, under the PostScript name that the app uses', () => {
  const iconFont = join(
    packageDir('@react-native-vector-icons/material-design-icons'),
    'fonts/MaterialDesignIcons.ttf',
  );
  const fonts = projectFiles.filter(
    (path) => project.includes(`${basename(path)} in Resources */,`) && path.endsWith('.ttf'),
  );
  assert.ok(existsSync(iconFont));
  assert.deepEqual(
    info.UIAppFonts,
    [iconFont, ...fonts].map((path) => basename(path)),
  );
  const names = fonts.map((path) => requireFromApp('fontkit').openSync(path).postscriptName);
  assert.deepEqual(
    fontFamiliesUsed.filter((family) => !names.includes(family)),
    [],
  );
});

test('each permission that is used has its usage string and its handler', () => {
  const used = captures(servicesSource, /\b(IOS\.\w+|checkLocationAccuracy|launchImageLibrary)/g);
  for (const call of used) {
    assert.ok(NEEDS[call], `${call} is not known here`);
    const [key, handler] = NEEDS[call];
    assert.ok(info[key], `Info.plist lacks ${key}`);
    assert.ok(!handler || podfile.includes(`'${handler}'`), `The Podfile lacks ${handler}`);
  }
});

test('the string that geolocation requires is there, but "Always" is never asked for', () => {
  // The older NSLocationAlwaysUsageDescription is the one that makes the library ask.
  assert.deepEqual(
    Object.keys(info).filter((key) => key.startsWith('NSLocationAlways') && info[key]),
    ['NSLocationAlwaysAndWhenInUseUsageDescription'],
  );
  assert.match(servicesSource, /authorizationLevel: 'whenInUse'/);
  assert.doesNotMatch(podfile, /LocationAlways/);
});

test('leaving the foreground asks for time to finish sending, and gives it back', () => {
  const [body] = delegate.match(/func sceneDidEnterBackground[^]+?\n {2}\}/);
  assert.match(body, /beginBackgroundTask/);
  assert.match(body, /endBackgroundTask/);
});

test('the scene starts the registered app, opens invites, and may be woken to send', () => {
  const [scene] = Object.values(info.UIApplicationSceneManifest.UISceneConfigurations).flat();
  assert.ok(delegate.includes(`class ${scene.UISceneDelegateClassName.split('.').at(-1)}:`));
  assert.ok(delegate.includes(`withModuleName: "${JSON.parse(read('app.json')).name}"`));
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['pigeonrace']);
  assert.deepEqual(info.UIBackgroundModes, ['fetch']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, ['com.transistorsoft.fetch']);
});
