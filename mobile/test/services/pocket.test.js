import { Platform } from 'react-native';
import { phone } from '../device';

const LOFT = { lat: 13.08, lng: 80.27, accuracyM: 6, mocked: false };
const isAndroid = Platform.OS === 'android';

let keepWorking;
let watchFixes;

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['Date', 'performance'] });
  jest.resetModules();
  phone.reset();
  ({ keepWorking } = require('../../src/services/pocket'));
  ({ watchFixes } = require('../../src/services/location'));
});

afterEach(() => expect(phone.crashes).toBe(0));

test('a pocketed Android phone still gets its fix, and an iPhone says that it will not', async () => {
  const [onFix, onNoFix] = [jest.fn(), jest.fn()];
  const release = keepWorking();
  const stop = watchFixes(onFix, onNoFix);
  await pass(0);
  phone.background();
  phone.setFix(LOFT);
  expect(phone.mayRunTimers(Platform.OS)).toBe(true);
  expect(onFix).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(onNoFix).toHaveBeenCalledTimes(isAndroid ? 0 : 1);

  release();
  await pass(3000);
  expect(onNoFix).toHaveBeenCalledTimes(1);
  expect(phone.service).toBeNull();
  stop();
});

if (isAndroid) {
  test('the service lasts from signing to sending, though the phone is pocketed between', async () => {
    const signed = keepWorking();
    await pass(0);
    phone.background();
    signed();
    signed();
    await pass(1000);
    const sent = keepWorking();
    await pass(60_000);
    expect(phone.mayRunTimers('android')).toBe(true);
    sent();
    await pass(3000);
    expect(phone.mayRunTimers('android')).toBe(false);
  });

  test('a hold that is never let go ends after two minutes, and the next one works', async () => {
    keepWorking();
    await pass(119_000);
    expect(phone.service).not.toBeNull();
    await pass(1000);
    expect(phone.service).toBeNull();
    keepWorking();
    await pass(0);
    expect(phone.service).not.toBeNull();
  });

  test.each([
    ['in the background', () => phone.background()],
    ['without permission', () => Object.assign(phone.permissions, { location: 'denied' })],
  ])('no service is started %s, where Android would end the app', async (_when, arrange) => {
    keepWorking();
    arrange();
    await pass(0);
    expect(phone.service).toBeNull();
  });
}
