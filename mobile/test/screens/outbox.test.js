import { onBackgroundWake } from '../../src/services/background';
import {
  act,
  addBird,
  closeApp,
  LOFT,
  tick,
  openApp,
  openTab,
  phone,
  press,
  screen,
  see,
  server,
  signInAs,
  signUp,
  waitFor,
  ok,
} from '../support';
import {
  capturesOnPhone,
  CLEAN_AT_0820,
  clockBird,
  enteredRace,
  openCameraAt,
  photograph,
  queueArrival,
  readyToClock,
  RING,
  setOnline,
  submit,
  timeStandsAt,
  verdictOf,
} from '../support/capture';
import { openRaceAs } from '../support/races';

const expectClean = async (day) =>
  expect((await day.received()).map(verdictOf)).toEqual([CLEAN_AT_0820]);

const signOut = async () => {
  await openTab('Profile');
  await press('Sign out');
  await press('Yes, sign out');
};

const failCalls = (operation, prefix) => {
  phone.intercept = async (called, name) => {
    if (called === operation && name.includes(prefix)) throw new Error('It cannot be read.');
  };
};

const mend = () => {
  phone.intercept = async () => {};
};

test('a busy server is tried again with no user action', async () => {
  const day = await readyToClock();
  await openCameraAt('08:19');
  await act(() => server.set({ failing: true }));
  await clockBird('08:20');
  await press('Close camera');
  await see('The server is busy. Trying again.');
  await act(() => server.set({ failing: false }));
  await expectClean(day);
});

test('a background wake-up sends with no screen at all', async () => {
  const day = await readyToClock();
  await queueArrival();
  closeApp();
  phone.background();
  const app = require('../../src/store/launch').launch();
  await app.wake();
  onBackgroundWake(app.wake);

  phone.online = true;
  await phone.wake();
  expect(capturesOnPhone()).toEqual([]);
  app.stop();
  await expectClean(day);
});

test('signing out warns, and another user sees and sends nothing', async () => {
  const day = await readyToClock();
  const other = await act(() => signUp(server));
  await queueArrival();
  await openTab('Profile');
  await press('Sign out');
  expect(await screen.findByText(/This phone has 1 arrival still to send/)).toBeOnTheScreen();
  await press('Yes, sign out');

  await setOnline(true);
  await signInAs(other);
  await act(day.app.wake);
  await openTab('Arrivals');
  await see('No arrivals yet');
  expect((await act(() => ok(day.fancier.get('/me/arrivals')))).total).toBe(0);
  expect([capturesOnPhone().length, phone.files.size]).toEqual([1, 1]);

  await signOut();
  await signInAs(day.fancier);
  await expectClean(day);
});

test('an unreadable cache costs no arrival', async () => {
  const day = await readyToClock();
  await queueArrival();
  closeApp();
  phone.databases.cache.forEach((_, key, rows) => rows.set(key, '{"torn'));
  await openApp();
  await openTab('Arrivals, 1');
  await see(RING);
  await see('Queued');
  await setOnline(true);
  await expectClean(day);
});

test('an unreadable item is kept with its photo, shown, and sent once it can be read', async () => {
  const day = await readyToClock();
  await queueArrival();
  closeApp();
  failCalls('outbox.getItem', 'capture/');
  phone.setOnline(true);
  await openApp();
  await openTab('Arrivals, 1');
  await see('Parked');
  await see(/This app cannot read it/);
  expect(phone.files.size).toBe(1);

  mend();
  await press('Retry');
  await expectClean(day);
});

test('a lost photo is parked with its reason after its record has gone, and the rest carry on', async () => {
  const day = await readyToClock({ rings: [RING, 'TN-24-0118'] });
  await queueArrival();
  const [[path, bytes]] = phone.files;
  phone.files.delete(path);
  await openCameraAt('08:21');
  await clockBird('08:22', 'TN-24-0118');
  await press('Close camera');
  await setOnline(true);
  await openTab('Arrivals, 1');
  await see(/Its photo is no longer on this phone/);
  expect(await day.received(1)).toMatchObject([{ ring: RING, photoKey: null }, {}]);

  phone.files.set(path, bytes);
  await press('Retry');
  await day.received(2);
});

test('a refused record is parked with the reason, until its owner removes it', async () => {
  const day = await readyToClock();
  await queueArrival();
  await timeStandsAt('06:30');
  const [{ records }] = capturesOnPhone();
  await act(() => ok(day.fancier.delete(`/entries/${records[0].entryId}`)));
  await setOnline(true);
  await openTab('Arrivals, 1');
  await see(/The server refused it/);
  await press('Remove');
  await press('Yes, remove it');
  await see('No arrivals yet');
  expect(capturesOnPhone()).toEqual([]);
});

test('an unreadable keychain replaces no key and loses no arrival', async () => {
  const day = await readyToClock();
  const secrets = [...phone.secrets];
  closeApp();
  failCalls('keychain.get', '.key.');
  const app = await openApp();
  await openCameraAt('08:19');
  await photograph('08:20');
  await see('Not signed yet');
  await submit();

  mend();
  await act(app.wake);
  await expectClean(day);
  expect([...phone.secrets]).toEqual(secrets);
});

test('a reinstall makes a key of its own, though the keychain outlived the app', async () => {
  const day = await readyToClock({ rings: [RING, 'TN-24-0118'] });
  const keyOnPhone = () => phone.databases.outbox.get(`key/${day.fancier.id}`);
  await openCameraAt('08:19');
  await clockBird('08:20');
  await see('All sent');
  const { key } = JSON.parse(keyOnPhone());

  closeApp();
  phone.databases = {};
  await act((await openApp()).wake);
  await openCameraAt('08:21');
  await clockBird('08:22', 'TN-24-0118');
  expect((await day.received(2)).map(verdictOf)).toMatchObject([{ flags: [] }, { flags: [] }]);
  expect(JSON.parse(keyOnPhone()).key.publicKey).not.toBe(key.publicKey);
});

test('the Arrivals tab tells approved, with its result, from rejected, with its reason', async () => {
  const day = await readyToClock({ rings: [RING, 'TN-24-0118'] });
  await openCameraAt('08:19');
  await clockBird('08:20');
  await clockBird('08:22', 'TN-24-0118');
  const [first, second] = await day.received(2);
  await act(() => ok(day.review.approve(first)));
  await act(() => ok(day.review.reject(second)));
  await press('Close camera');
  await openTab('Arrivals');
  await see('Position 1');
  await see('1250.000 m/min · 10 points');
  await see('Reason: The ring cannot be read');
});

test('the race screen says whether the phone is ready, and what to do if not', async () => {
  const day = await readyToClock();
  await signOut();
  phone.permissions.camera = 'undetermined';
  await openRaceAs(day.fancier);
  await see('Needs a look');
  expect(screen.queryByRole('button', { name: 'Clock Arrival' })).toBeNull();
  await press('Allow camera');
  await see('Ready');
  await see('0 m from loft, ±8 m');

  await timeStandsAt('07:00');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Clock Arrival' })).toBeVisible());
});

test('a bird enrolled just before the signal went can be clocked after a restart', async () => {
  const day = await enteredRace({ rings: ['TN-24-0118'] });
  await addBird(day.fancier, { ring: RING });
  phone.setFix(LOFT);
  await openRaceAs(day.fancier);
  await press('Enrol birds');
  await tick(new RegExp(RING));
  await press('Enrol 1 bird');
  await waitFor(() => expect(phone.databases.cache.get('persist:enteredRaces')).toContain(RING));

  closeApp();
  phone.setOnline(false);
  await openApp();
  await openCameraAt('08:19');
  await clockBird('08:20');
  await setOnline(true);
  await expectClean(day);
});
