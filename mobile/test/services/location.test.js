import { Platform } from 'react-native';
import { phone } from '../device';

const LOFT = { lat: 13.08, lng: 80.27, accuracyM: 6, mocked: false };

let location;
let clock;
let fixes;
let stop;
let onNoFix;

const pass = async (ms) => {
  phone.skippedMs += ms;
  await jest.advanceTimersByTimeAsync(ms);
};

const watch = async () => {
  stop = location.watchFixes((fix) => fixes.push(fix), onNoFix);
  await pass(0);
};

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['Date', 'performance'] });
  jest.resetModules();
  phone.reset();
  phone.setFix(LOFT);
  location = require('../../src/services/location');
  clock = require('../../src/services/clock');
  await clock.startClock();
  fixes = [];
  onNoFix = jest.fn();
});

afterEach(() => stop?.());

test('a fix carries its place, its mock mark and the reading at which it came', async () => {
  phone.setFix({ ...LOFT, mocked: true });
  await watch();
  const { counterId } = clock.readClock();
  expect(fixes[0]).toMatchObject({ ...LOFT, mocked: true, reading: { counterId } });
});

test('a second listener gets the last fix at once, still with its old reading', async () => {
  await watch();
  phone.setFix(null);
  phone.advance(60_000);
  const listener = jest.fn();
  location.watchFixes(listener)();
  expect(listener.mock.calls).toEqual([[fixes.at(-1)]]);
  phone.setFix({ ...LOFT, lat: 14 });
  expect(fixes.at(-1).lat).toBe(14);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a phone at rest keeps getting fresh fixes', async () => {
  await watch();
  const before = fixes.length;
  await pass(10_000);
  // Android's receiver reports by itself; an iPhone has to be asked again.
  if (Platform.OS === 'android') phone.advance(0);
  expect(fixes.length).toBeGreaterThan(before);
});

test('the position that the system remembers from earlier is not passed off as a fix', async () => {
  phone.lastKnownPosition = {
    coords: { latitude: 1, longitude: 1, accuracy: 5 },
    timestamp: Date.now() - 60_000,
  };
  phone.setFix(null);
  await watch();
  await pass(10_000);
  expect(fixes).toEqual([]);
});

test('a wrong wall clock does not stop fixes', async () => {
  phone.setWallClock(Date.now() - 600_000);
  await watch();
  expect(fixes[0]).toMatchObject(LOFT);
});

test('fixes start when permission is granted in the app', async () => {
  phone.permissions.location = 'undetermined';
  await watch();
  expect(fixes).toEqual([]);
  expect(await location.requestLocationPermission()).toBe('granted');
  await pass(0);
  expect(fixes[0]).toMatchObject(LOFT);
});

test('fixes start when location is switched on later', async () => {
  phone.locationOn = false;
  await watch();
  await pass(7000);
  expect(fixes).toEqual([]);
  phone.locationOn = true;
  await pass(3000);
  expect(fixes[0]).toMatchObject(LOFT);
});

test('the receiver rests in the background and after the last listener', async () => {
  const isWatching = () => [...phone.subscriptions].some(({ event }) => event === 'gps');
  await watch();
  expect(onNoFix).not.toHaveBeenCalled();
  phone.background();
  expect(isWatching()).toBe(false);
  expect(onNoFix).toHaveBeenCalled();
  phone.foreground();
  await pass(0);
  expect(isWatching()).toBe(true);
  stop();
  await pass(60_000);
  expect(isWatching()).toBe(false);
});

test.each(['granted', 'approximate', 'denied'])('the answer "%s" holds', async (answer) => {
  phone.permissions.location = 'undetermined';
  phone.promptAnswer = answer;
  expect(await location.locationPermission()).toBe('undetermined');
  expect(await location.requestLocationPermission()).toBe(answer);
  expect(await location.locationPermission()).toBe(answer);
});

test("the system's switch is told apart from a refusal", async () => {
  phone.locationOn = false;
  expect(await location.locationPermission()).toBe('off');
  expect(await location.requestLocationPermission()).toBe('off');
  phone.locationOn = true;
  phone.permissions.location = 'denied';
  expect(await location.locationPermission()).toBe('denied');
});

test('approximate permission gives a rough fix on an iPhone, and no wait on Android', async () => {
  phone.permissions.location = 'approximate';
  await watch();
  const lateComer = jest.fn();
  location.watchFixes(() => {}, lateComer)();
  const hopeless = Platform.OS === 'android' ? 1 : 0;
  expect([onNoFix, lateComer].map(({ mock }) => mock.calls.length)).toEqual([hopeless, hopeless]);
  expect(fixes.map(({ accuracyM }) => accuracyM)).toEqual(hopeless ? [] : [3000]);

  phone.permissions.location = 'granted';
  await pass(10_000);
  expect(fixes.at(-1)).toMatchObject(LOFT);
});

test('a watch that begins in a background wake-up is told at once that no fix will come', async () => {
  phone.background();
  await watch();
  expect(onNoFix).toHaveBeenCalledTimes(1);
  expect(fixes).toEqual([]);
});
