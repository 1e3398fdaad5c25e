import { Platform } from 'react-native';
import {
  act,
  at,
  closeApp,
  fill,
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
  CLEAN_AT_0820,
  clockBird,
  openCameraAt,
  photograph,
  pickBird,
  readyToClock,
  RING,
  ringsOf,
  setFix,
  setOnline,
  shown,
  submit,
  timeStandsAt,
  verdictOf,
  verdicts,
} from '../support/capture';

describe('the shutter', () => {
  test('stamps the time, however late Submit comes', async () => {
    const day = await readyToClock();
    await openCameraAt('08:19');
    await photograph('08:20');
    await see('Signed');
    await timeStandsAt('08:23');
    await submit();
    await see(`Saved ${shown('08:20')}`);
    expect(await verdicts(day)).toEqual([CLEAN_AT_0820]);
  });

  test('keeps five true times for five birds in ten seconds, on one camera', async () => {
    const rings = ringsOf(5);
    const times = ['00.000', '02.100', '04.200', '06.300', '09.900'].map((it) => `08:20:${it}`);
    const day = await readyToClock({ rings });
    await openCameraAt('08:19');
    const camera = screen.getByTestId('camera');
    for (const [index, ring] of rings.entries()) await clockBird(times[index], ring);

    expect(screen.getByTestId('camera')).toBe(camera);
    await see('5 of 5 home');
    const arrivals = await day.received(5);
    expect(arrivals.map(({ ring }) => ring)).toEqual(rings);
    expect(arrivals.map(verdictOf)).toMatchObject(times.map((time) => ({ time, flags: [] })));
  });

  test('clocks a bird in both its categories, with one photo and one time', async () => {
    const categories = [{}, { name: 'Hens', colour: '#2ED573', startOffsetMin: 10 }];
    const day = await readyToClock({ categories });
    await openCameraAt('08:19');
    await clockBird('08:20');
    const arrivals = await day.received(2);
    expect(arrivals.map(verdictOf).sort((a, b) => a.velocity - b.velocity)).toEqual([
      CLEAN_AT_0820,
      { ...CLEAN_AT_0820, velocity: '1428.571' },
    ]);
    expect(arrivals[0].photoKey).toBe(arrivals[1].photoKey);
  });

  test('waits for no GPS, and a fix that comes within 30 s is signed in', async () => {
    const day = await readyToClock({ rings: ringsOf(2) });
    await setFix(null);
    await openCameraAt('08:19');
    await clockBird('08:20', 'TN-24-0101');
    await clockBird('08:20:10', 'TN-24-0102');
    await timeStandsAt('08:20:35');
    await setFix(LOFT);
    expect(await verdicts(day, 2)).toMatchObject([
      { time: '08:20:00.000', flags: ['no GPS fix'] },
      { time: '08:20:10.000', flags: [] },
    ]);
  });

  test('says that storage is full, and never that the bird is saved', async () => {
    const day = await readyToClock();
    await openCameraAt('08:19');
    phone.diskFull = true;
    await photograph('08:19:30');
    await see(new RegExp(`storage is full.*The time was ${shown('08:19:30')}`));
    await press('OK');

    phone.diskFull = false;
    await timeStandsAt('08:20');
    await press('Take photo');
    await see('Signed');
    phone.diskFull = true;
    await press('Submit');
    await see(/Not saved: this phone's storage is full/);
    expect(screen.queryByText(/^Saved/)).toBeNull();
    expect(phone.buzzes).toBe(0);

    phone.diskFull = false;
    await submit();
    expect(await verdicts(day)).toEqual([CLEAN_AT_0820]);
  });
});

describe('the preview', () => {
  test('reopens when the app was killed in it', async () => {
    const day = await readyToClock();
    await openCameraAt('08:19');
    await photograph('08:20');
    await see('Signed');
    closeApp();
    await timeStandsAt('08:40');
    await openApp();
    await see(shown('08:20'));
    await submit();
    expect(await verdicts(day)).toEqual([CLEAN_AT_0820]);
  });

  test('killed before it was signed, takes no fix from long afterwards', async () => {
    const day = await readyToClock();
    await setFix(null);
    await openCameraAt('08:19');
    await photograph('08:20');
    await see('Signs after GPS');
    closeApp();
    await timeStandsAt('08:40');
    phone.setFix(LOFT);
    await openApp();
    await see('No GPS fix');
    await submit();
    expect(await verdicts(day)).toEqual([{ ...CLEAN_AT_0820, flags: ['no GPS fix'] }]);
  });

  test('left behind, stays in sight, and can be submitted after the race has closed', async () => {
    const day = await readyToClock();
    await openCameraAt('08:19');
    await photograph('08:20');
    await see('Signed');
    await press('Close camera');
    await see(`${RING} was photographed, but not submitted.`);
    await timeStandsAt('08:30');
    await act(() => ok(day.admin.post(`/races/${day.race.id}/close`)));
    await timeStandsAt('08:31');
    await act(day.app.wake);

    await openTab('Arrivals, 1');
    await see('Not submitted');
    await press('Open preview');
    await press('Submit');
    await see(`Saved ${shown('08:20')}`);
    await see('Race has ended');
    expect(await verdicts(day)).toEqual([CLEAN_AT_0820]);
  });
});

describe('the camera screen', () => {
  test('keeps each tile in its place, finds one by its ring, and warns of a second arrival', async () => {
    await readyToClock({ rings: ringsOf(8) });
    await openCameraAt('08:19');
    await clockBird('08:20', 'TN-24-0101');
    const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
    expect(labels.slice(0, 2)).toEqual([
      `0101, TN-24-0101, ${shown('08:20')}, clocked`,
      '0102, TN-24-0102',
    ]);

    await press(/Find a ring/);
    await fill({ 'Search by ring': '24 0101' });
    await waitFor(() => expect(screen.getAllByRole('radio')).toHaveLength(1));
    await pickBird('TN-24-0101');
    await see(/A second arrival is flagged/);
  });

  test('carries on through a 401, and what it clocked is sent after signing in', async () => {
    const day = await readyToClock({ rings: ringsOf(2) });
    await openCameraAt('08:19');
    const camera = screen.getByTestId('camera');
    await act(() => server.set({ unauthorised: true }));
    await clockBird('08:20', 'TN-24-0101');
    await see('1 to send after you sign in');
    expect(screen.getByTestId('camera')).toBe(camera);

    await press('Close camera');
    await see('Sign in again. Arrivals on this phone are kept.');
    await openCameraAt('08:21');
    await clockBird('08:22', 'TN-24-0102');
    await press('Close camera');
    await act(() => server.set({ unauthorised: false }));
    await signInAs(day.fancier);
    expect(await verdicts(day, 2)).toMatchObject([CLEAN_AT_0820, { flags: [] }]);
  });

  test('opens offline from a cold start, past an end that has since moved', async () => {
    const day = await readyToClock();
    closeApp();
    phone.setOnline(false);
    await timeStandsAt('12:00');
    const times = { startAt: at('07:00'), endAt: at('21:00'), pauses: [], reason: 'Head wind' };
    await ok(day.admin.put(`/races/${day.race.id}/times`, times));
    await openApp();
    await openCameraAt('18:19');
    await clockBird('18:20');
    await setOnline(true);
    expect(await verdicts(day)).toMatchObject([{ time: '18:20:00.000', flags: [] }]);
  });

  test('warns of an approximate location, and still clocks, with no wait for a fix that cannot come', async () => {
    const day = await readyToClock();
    phone.permissions.location = 'approximate';
    await openCameraAt('08:19');
    await see(/Location is only approximate/);
    await clockBird('08:20');
    const flag = Platform.select({ android: 'no GPS fix', ios: 'poor accuracy' });
    expect(await verdicts(day)).toEqual([{ ...CLEAN_AT_0820, flags: [flag] }]);
  });

  test('asks for permissions that were never asked for', async () => {
    const day = await readyToClock();
    Object.assign(phone.permissions, { camera: 'undetermined', location: 'undetermined' });
    await openCameraAt('08:19');
    await clockBird('08:20');
    expect(await verdicts(day)).toEqual([CLEAN_AT_0820]);
  });

  test('says when the camera fails, and starts it again', async () => {
    const day = await readyToClock();
    phone.cameraBroken = true;
    await openCameraAt('08:19');
    await see(/The camera is not working/);
    phone.cameraBroken = false;
    await press('Try again');
    await clockBird('08:20');
    expect(await verdicts(day)).toEqual([CLEAN_AT_0820]);
  });
});
