import { SECOND } from '@pigeon-race/rules';
import { Platform } from 'react-native';
import {
  act,
  closeApp,
  fireAt,
  LOFT,
  ok,
  openApp,
  openTab,
  phone,
  press,
  screen,
  see,
  server,
  signInAs,
  waitFor,
} from '../support';
import {
  capturesOnPhone,
  clockBird,
  clockedBirds,
  openCameraAt,
  photograph,
  pickBird,
  readyToClock,
  RING,
  ringsOf,
  setFix,
  setOnline,
  shootUnnamed,
  submit,
  timeStandsAt,
} from '../support/capture';

const button = (name) => screen.queryByRole('button', { name });

describe('pocketed after Submit, before a fix', () => {
  const pocket = async () => {
    const day = await readyToClock();
    await setFix(null);
    await openCameraAt('08:19');
    await clockBird('08:20');
    await act(async () => phone.background());
    return day;
  };

  test('it is signed and sent, with the fix where the phone gives one out of sight', async () => {
    const day = await pocket();
    await timeStandsAt('08:20:10');
    await setFix(LOFT);
    const flag = Platform.select({ android: '', ios: ' no GPS fix' });
    expect(await clockedBirds(day, 1)).toEqual([`${RING} 08:20:00${flag}`]);
    await waitFor(() => expect(phone.service).toBeFalsy());
  });

  test('it is signed and sent when no fix comes', async () => {
    const day = await pocket();
    await timeStandsAt(Platform.select({ android: '08:20:31', ios: '08:20:01' }));
    expect(await clockedBirds(day, 1)).toEqual([`${RING} 08:20:00 no GPS fix`]);
  });
});

test('a press on a full phone is kept, in room that was held in reserve', async () => {
  const [a, b] = ringsOf(2);
  const day = await readyToClock({ rings: [a, b] });
  await waitFor(() => expect(phone.reserve.size).toBe(10));
  await openCameraAt('08:19');
  phone.fillDisk();
  await clockBird('08:20', a);
  await see('All sent');
  phone.fillDisk();
  await clockBird('08:21', b);
  expect(await clockedBirds(day, 2)).toEqual([`${a} 08:20:00`, `${b} 08:21:00`]);
});

test.each([
  ['is switched off', () => (phone.locationOn = false), () => (phone.locationOn = true)],
  [
    'is not allowed',
    () => (phone.permissions.location = 'denied'),
    () => (phone.permissions.location = 'granted'),
  ],
])('while location %s the shot is kept, and only Submit waits', async (words, refuse, allow) => {
  const day = await readyToClock();
  refuse();
  await openCameraAt('08:19');
  await see(`Location ${words}. Shots are kept, but cannot be submitted.`);
  await photograph('08:20');
  await screen.findByRole('button', { name: 'Retake', disabled: false });
  expect(button('Submit')).toBeDisabled();
  await press('Open Settings');
  expect(phone.settingsOpened).toBe(1);

  await timeStandsAt('08:22');
  await act(async () => {
    allow();
    phone.sleep(SECOND);
  });
  await submit();
  expect(await clockedBirds(day, 1)).toEqual([`${RING} 08:20:00 no GPS fix`]);
});

test('the camera has a torch, says when it is interrupted, and comes back', async () => {
  const day = await readyToClock();
  await openCameraAt('08:19');
  await fireAt(() => screen.getByRole('switch', { name: 'Torch' }), 'press');
  await waitFor(() => expect(phone.torchOn).toBe(true));
  await act(async () => phone.interruptCamera());
  await see(/A call or another app has the camera/);
  expect(button('Take photo')).toBeDisabled();
  await act(async () => phone.resumeCamera());
  await clockBird('08:20');
  expect(await clockedBirds(day, 1)).toEqual([`${RING} 08:20:00`]);
});

test('the screen stays on at the camera and the live race, and nowhere else', async () => {
  await readyToClock();
  await openCameraAt('08:19');
  expect(phone.screenKeptOn).toBe(true);
  await press('Close camera');
  await waitFor(() => expect(phone.screenKeptOn).toBe(false));
  await press(/^Sample Race/);
  await waitFor(() => expect(phone.screenKeptOn).toBe(true));
  await press('Back');
  await waitFor(() => expect(phone.screenKeptOn).toBe(false));
});

test('a key that the Keystore has lost is replaced, and the bird is clean', async () => {
  const day = await readyToClock();
  closeApp();
  if (Platform.OS === 'android') phone.loseKeystore();
  else phone.secrets.clear();
  await openApp();
  await signInAs(day.fancier);
  await openCameraAt('08:19');
  await clockBird('08:20');
  expect(await clockedBirds(day, 1)).toEqual([`${RING} 08:20:00`]);
});

test("after the session ends, a restart offline shows Sign-in and none of the owner's shots", async () => {
  const [a, b] = ringsOf(2);
  const day = await readyToClock({ rings: [a, b] });
  await openCameraAt('08:19');
  await photograph('08:20', a);
  await press('Close camera');
  await act(() => server.set({ unauthorised: true }));
  await act(day.app.wake);
  await see('Sign in again. Arrivals on this phone are kept.');
  closeApp();
  phone.setOnline(false);

  await openApp();
  await see('Sign in to finish 1 shot. No time is lost.');
  expect([screen.queryByRole('tab', { name: 'Profile' }), button('Open')]).toEqual([null, null]);
  await openCameraAt('08:21');
  expect([button('1 to submit'), button('Discard shot')]).toEqual([null, null]);
  await shootUnnamed('08:22');
  await press('1 to name');
  await pickBird(b);
  await submit();
  await press('Close camera');

  await act(() => server.set({ unauthorised: false }));
  await setOnline(true);
  await signInAs(day.fancier);
  await press('Open');
  await submit();
  expect(await clockedBirds(day, 2)).toEqual([`${a} 08:20:00`, `${b} 08:22:00`]);
});

test('Send now says what an unnamed, an unsubmitted and a parked arrival each need', async () => {
  const [a, b] = ringsOf(2);
  const day = await readyToClock({ rings: [a, b] });
  await setOnline(false);
  await openCameraAt('08:19');
  await clockBird('08:20', a);
  const [{ records }] = capturesOnPhone();
  await shootUnnamed('08:21');
  await photograph('08:22', b);
  await press('Close camera');
  await timeStandsAt('06:30');
  await act(() => ok(day.fancier.delete(`/entries/${records[0].entryId}`)));
  await setOnline(true);
  await openTab('Arrivals, 3');
  await see('Parked');
  await press(/Send now/);
  await see(/1 to name: tap Name the bird, then Submit\./);
  await see(/1 not submitted: tap Open preview, then Submit\./);
  await see(/1 parked: read why on its card, then tap Retry or Remove\./);
});
