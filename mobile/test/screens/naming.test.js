import { fireEvent } from '@testing-library/react-native';
import {
  act,
  closeApp,
  LOFT,
  ok,
  openApp,
  openTab,
  phone,
  press,
  screen,
  see,
  waitFor,
} from '../support';
import {
  capturesOnPhone,
  clockBird,
  clockedBirds,
  openCameraAt,
  pickBird,
  readyToClock,
  RING,
  ringsOf,
  setFix,
  setOnline,
  shootUnnamed,
  shown,
  submit,
  timeStandsAt,
} from '../support/capture';

const nameShot = async (time, ring) => {
  await see(`Clocked at ${shown(time)}`);
  await pickBird(ring);
  await press('Submit');
};

test('ten birds take ten touches to stamp, and are named afterwards', async () => {
  const rings = ringsOf(10);
  const times = rings.map((_, second) => `08:20:0${second}`);
  const day = await readyToClock({ rings });
  await openCameraAt('08:19');
  for (const time of times) await shootUnnamed(time);
  expect([capturesOnPhone().length, phone.buzzes]).toEqual([10, 10]);
  expect(await act(day.review.cards)).toEqual([]);

  await timeStandsAt('08:25');
  await press('10 to name');
  for (const [index, time] of times.entries()) await nameShot(time, rings.at(-1 - index));
  await see('All sent');
  expect(await clockedBirds(day, 10)).toEqual(times.map((it, n) => `${rings.at(-1 - n)} ${it}`));
});

test('shots named out of order, among picked birds and in two categories, are in sequence', async () => {
  const [a, b, c] = ringsOf(3);
  const categories = [{}, { name: 'Hens', colour: '#2ED573' }];
  const day = await readyToClock({ rings: [a, b, c], categories });
  await openCameraAt('08:19');
  await shootUnnamed('08:20');
  await shootUnnamed('08:21');
  await clockBird('08:22', c);
  await press('2 to name');
  await openTab(shown('08:21'));
  await nameShot('08:21', a);
  await nameShot('08:20', b);
  const expected = [`${b} 08:20:00`, `${a} 08:21:00`, `${c} 08:22:00`];
  expect(await clockedBirds(day, 6)).toEqual(expected.flatMap((line) => [line, line]));
});

test('the next shot opens unzoomed, and is not asked the question that discarded the last', async () => {
  await readyToClock();
  await openCameraAt('08:19');
  await shootUnnamed('08:20');
  await shootUnnamed('08:21');
  await press('2 to name');
  await press('Zoom in');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  await press('Discard shot');
  await press('Yes, discard it');

  await see(`Clocked at ${shown('08:21')}`);
  expect(screen.queryByText(/^Discard the time/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  expect(capturesOnPhone()).toHaveLength(1);
});

test('a press does not wait for the one before it, whose photo may be ready later', async () => {
  const [a, b] = ringsOf(2);
  const day = await readyToClock({ rings: [a, b] });
  await openCameraAt('08:19');
  let finishFirst;
  phone.intercept = async (operation) => {
    if (operation !== 'capture' || finishFirst) return;
    await new Promise((resolve) => (finishFirst = resolve));
  };
  await timeStandsAt('08:20');
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }));
  await waitFor(() => expect(finishFirst).toBeDefined());
  await shootUnnamed('08:20:01');
  finishFirst();
  await press('2 to name');
  await nameShot('08:20', a);
  await nameShot('08:20:01', b);
  expect(await clockedBirds(day, 2)).toEqual([`${a} 08:20:00`, `${b} 08:20:01`]);
});

test('an unnamed shot survives a restart with its fix, and Home and the camera ask for it', async () => {
  const day = await readyToClock();
  await setOnline(false);
  await setFix(null);
  await openCameraAt('08:19');
  await shootUnnamed('08:20');
  await setFix(LOFT);
  await waitFor(() => expect(capturesOnPhone()[0].fix).not.toBeNull());
  closeApp();

  await openApp();
  await see(/1 shot to name in Sample Race/);
  await openCameraAt('08:40');
  await press('1 to name');
  await pickBird(RING);
  await submit();
  await setOnline(true);
  expect(await clockedBirds(day, 1)).toEqual([`${RING} 08:20:00`]);
});

test('a shot can still be named once its result is final, and its card says so', async () => {
  const day = await readyToClock();
  await openCameraAt('08:19');
  await shootUnnamed('08:20');
  await press('Close camera');
  await timeStandsAt('08:30');
  for (const step of ['close', 'final']) {
    await act(() => ok(day.admin.post(`/races/${day.race.id}/${step}`)));
  }
  await act(day.app.wake);
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Clock / })).toBeNull());

  await press('Name');
  await pickBird(RING);
  await submit();
  await see('Nothing to clock');
  await press('Close');
  await openTab(/^Arrivals/);
  await see(/It came after the result was final/);
  expect(await day.received()).toMatchObject([{ ring: RING, afterFinal: true }]);
});

test.each([
  [
    ['TN-24-10', 'TN-24-1', 'TN-24-2'],
    ['1, TN-24-1', '2, TN-24-2', '10, TN-24-10'],
  ],
  [
    ['DV-01234-19-567', 'DV-01234-19-568'],
    ['567, DV-01234-19-567', '568, DV-01234-19-568'],
  ],
])('the tiles of %j are told apart, and keep the whole ring', async (rings, labels) => {
  await readyToClock({ rings });
  await openCameraAt('08:19');
  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual(labels);
  for (const words of labels.flatMap((label) => label.split(', '))) await see(words);
});
