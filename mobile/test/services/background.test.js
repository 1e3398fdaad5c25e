import { Platform } from 'react-native';
import { onBackgroundWake } from '../../src/services/background';
import { later } from '../../src/utils/later';
import { phone } from '../device';

const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

beforeEach(phone.reset);

test('a wake-up is finished even when its task fails', async () => {
  const task = jest.fn().mockRejectedValue(new Error('Offline'));
  onBackgroundWake(task);
  await phone.wake();
  expect(task).toHaveBeenCalledTimes(1);
});

test('a wake-up that starts the app runs to its end, with timers, and so do later ones', async () => {
  phone.appState = 'background';
  const task = jest.fn().mockImplementationOnce(() => new Promise((resolve) => later(1, resolve)));
  onBackgroundWake(task);
  await phone.wake();
  expect(task).toHaveBeenCalledTimes(1);
  phone.foreground();
  phone.background();
  await phone.wake();
  expect(task).toHaveBeenCalledTimes(2);
});

test('wake-ups are scheduled once, and on Android only when the app is first in front', () => {
  const configure = jest.spyOn(require('react-native-background-fetch').default, 'configure');
  phone.appState = 'background';
  onBackgroundWake(() => {});
  expect(configure).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
  [phone.foreground, phone.background, phone.foreground].forEach((step) => step());
  expect(configure).toHaveBeenCalledTimes(1);
});

test("the simulated phone stops the app's timers out of sight, as a real one does", async () => {
  const [kept, cancelled] = [jest.fn(), jest.fn()];
  phone.background();
  phone.advance(30_000);
  later(1, kept);
  const cancel = later(1, cancelled);
  await wait(5);
  expect(kept).not.toHaveBeenCalled();
  cancel();
  phone.foreground();
  expect([kept, cancelled].map(({ mock }) => mock.calls.length)).toEqual([1, 0]);
});
