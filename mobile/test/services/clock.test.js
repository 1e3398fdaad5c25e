import { Platform } from 'react-native';
import { readClock, startClock } from '../../src/services/clock';
import { phone } from '../device';

const MINUTE = 60_000;
const isAndroid = Platform.OS === 'android';

const across = async (happening) => {
  const before = readClock();
  await happening();
  const after = readClock();
  return {
    unbroken: after.counterId !== null && after.counterId === before.counterId,
    minutes: Math.round((after.counterMs - before.counterMs) / MINUTE),
  };
};

beforeEach(async () => {
  phone.reset();
  await startClock();
});

test('setting the wall clock back does not move the counter', async () => {
  const change = await across(() => {
    phone.advance(30 * MINUTE);
    phone.setWallClock(Date.now() - 10 * MINUTE);
  });
  expect(change).toEqual({ unbroken: true, minutes: 30 });
});

test('sleep is counted on Android, and breaks the counter on iOS', async () => {
  expect(await across(() => phone.sleep(10 * MINUTE))).toEqual(
    isAndroid ? { unbroken: true, minutes: 10 } : { unbroken: false, minutes: 0 },
  );
});

test('only Android vouches for its counter in the background', () => {
  phone.background();
  expect(readClock().counterId !== null).toBe(isAndroid);
});

test('a permission prompt does not break the counter', async () => {
  const change = await across(() => ['inactive', 'active'].map((to) => phone.emit('appState', to)));
  expect(change.unbroken).toBe(true);
});

test('a restart of the app keeps the counter only where the boot can be told', async () => {
  expect((await across(startClock)).unbroken).toBe(isAndroid);
  phone.bootIdHidden = true;
  await startClock();
  expect((await across(startClock)).unbroken).toBe(false);
});

test('a reboot breaks the counter', async () => {
  const change = await across(async () => {
    phone.reboot();
    await startClock();
  });
  expect(change.unbroken).toBe(false);
});

test('a reading is whole milliseconds, and does not give away the boot id', () => {
  const { wallTime, counterMs, counterId } = readClock();
  expect([wallTime, counterMs].every(Number.isInteger)).toBe(true);
  expect(counterId).toMatch(/^[\w-]{1,64}$/);
  expect(counterId).not.toContain(phone.bootId.slice(0, 8));
});
