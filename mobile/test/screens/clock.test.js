import { MINUTE, SECOND } from '@pigeon-race/rules';
import { Platform } from 'react-native';
import { act, at, closeApp, openApp, phone, press, screen, see } from '../support';
import {
  CLEAN_AT_0820,
  clockBird,
  enteredRace,
  openCameraAt,
  readyToClock,
  setOnline,
  timeStandsAt,
  verdictOf,
  waitAtLoft,
} from '../support/capture';

const isAndroid = Platform.OS === 'android';

const windClock = (ms) => phone.setWallClock(phone.wallTime() + ms);

/** Clocks the bird at that true time, and finds a signal at 09:00. */
const clockOffline = async ({ received }, time, clockState) => {
  await openCameraAt(time);
  await see(clockState);
  await clockBird(time);
  await timeStandsAt('09:00');
  await setOnline(true);
  return verdictOf((await received())[0]);
};

test('setting the phone back 10 minutes gains nothing', async () => {
  const day = await readyToClock();
  await setOnline(false);
  windClock(-10 * MINUTE);
  expect(await clockOffline(day, '08:30', 'Time synced')).toEqual({
    time: '08:30:00.000',
    velocity: '1111.111',
    flags: [],
  });
});

test('a phone that was 90 s slow at the sync, and then corrects itself, keeps true time', async () => {
  const entered = await enteredRace();
  windClock(-90 * SECOND);
  const day = await waitAtLoft(entered);
  await setOnline(false);
  windClock(90 * SECOND);
  expect(await clockOffline(day, '08:20', 'Time synced')).toEqual(CLEAN_AT_0820);
});

test('a phone over 120 s out is told so, and flagged, but keeps true time', async () => {
  const entered = await enteredRace();
  windClock(121 * SECOND);
  const day = await waitAtLoft(entered);
  await setOnline(false);
  expect(await clockOffline(day, '08:20', "Phone's clock is wrong")).toEqual({
    ...CLEAN_AT_0820,
    flags: ['clock offset'],
  });
});

test('sleeping 10 minutes and winding back 10 never comes out clean and early', async () => {
  const day = await readyToClock();
  await setOnline(false);
  await act(async () => phone.sleep(10 * MINUTE));
  windClock(-10 * MINUTE);
  expect(await clockOffline(day, '08:30', isAndroid ? 'Time synced' : 'Time unverified')).toEqual(
    isAndroid
      ? { time: '08:30:00.000', velocity: '1111.111', flags: [] }
      : { ...CLEAN_AT_0820, flags: ['clock unverified'] },
  );
});

test("the sync survives a restart, and only Android's counter runs through one", async () => {
  const day = await readyToClock();
  closeApp();
  phone.setOnline(false);
  await openApp();
  expect(await clockOffline(day, '08:20', isAndroid ? 'Time synced' : 'Time unverified')).toEqual({
    ...CLEAN_AT_0820,
    flags: isAndroid ? [] : ['clock unverified'],
  });
});

test('after a reboot with no signal, the clock is unverified though its readings agree', async () => {
  const day = await readyToClock();
  closeApp();
  phone.reboot();
  phone.setOnline(false);
  await openApp();
  expect(await clockOffline(day, '08:20', 'Time unverified')).toEqual({
    ...CLEAN_AT_0820,
    flags: ['clock unverified'],
  });
});

test('returning to the foreground with a signal makes the clock good again', async () => {
  const { app, received } = await readyToClock();
  await act(async () => phone.sleep(MINUTE));
  await timeStandsAt('06:01');
  await act(app.wake);
  await setOnline(false);
  expect(await clockOffline({ received }, '08:20', 'Time synced')).toEqual(CLEAN_AT_0820);
});

test("with its sync unreadable, the phone's own time is used and flagged", async () => {
  const day = await readyToClock();
  closeApp();
  phone.databases.outbox.set('sync', '{"version":1,"sync":{"serverTime":"soon"}}');
  phone.setOnline(false);
  phone.setWallClock(at('06:00') + 5 * SECOND);
  await openApp();
  expect(await clockOffline(day, '08:20', 'Time not synced')).toMatchObject({
    time: '08:20:05.000',
    flags: ['unsynced clock', 'clock unverified'],
  });
});

test('a wrong clock is to be put right only while there is a signal, so the time stays true', async () => {
  const entered = await enteredRace();
  windClock(-10 * MINUTE);
  const day = await waitAtLoft(entered);
  await timeStandsAt('08:00');
  await press(/^Sample Race/);
  await see(/Set its time to automatic, and come back here while you still have a signal/);

  await setOnline(false);
  await act(async () => phone.sleep(MINUTE));
  await see(/leave the clock as it is/i);
  expect(screen.queryByText(/automatic/)).toBeNull();
  await openCameraAt('08:19');
  await clockBird('08:20');
  await setOnline(true);
  expect(verdictOf((await day.received())[0])).toEqual({
    ...CLEAN_AT_0820,
    flags: ['clock offset'],
  });
});

test('restarted offline with its clock before the start, it offers the camera, and is flagged', async () => {
  const day = await readyToClock();
  closeApp();
  phone.setOnline(false);
  await timeStandsAt('08:00');
  phone.reboot();
  windClock(-90 * MINUTE);
  await openApp();
  await see(/cannot be sure whether the race is on/);
  expect(await clockOffline(day, '08:20', 'Race has not started')).toMatchObject({
    time: '06:50:00.000',
    flags: ['outside race window', 'clock unverified'],
  });
});
