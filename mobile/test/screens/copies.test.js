import { DAY, MINUTE } from '@pigeon-race/rules';
import {
  act,
  at,
  closeApp,
  ok,
  openApp,
  phone,
  press,
  see,
  server,
  timeIs,
  waitFor,
} from '../support';
import {
  clockBird,
  clockedBirds,
  openCameraAt,
  pickBird,
  readyToClock,
  RING,
  setOnline,
  storedCaptures,
  timeStandsAt,
} from '../support/capture';

const kept = () => [storedCaptures().length, phone.files.size];

const deliver = async (day) => {
  await openCameraAt('08:19');
  await clockBird('08:20');
  await see('All sent');
  return (await day.received())[0];
};

test('an approved arrival is sent again to a server restored from an older backup', async () => {
  const day = await readyToClock();
  await server.backUp();
  const arrival = await deliver(day);
  await act(() => ok(day.review.approve(arrival)));
  closeApp();

  await server.restore();
  await timeStandsAt('09:00');
  expect((await ok(day.fancier.get('/me/arrivals'))).total).toBe(0);
  await openApp();
  expect(await clockedBirds(day, 1)).toEqual([`${RING} 08:20:00`]);
  expect(await day.received()).toMatchObject([{ id: arrival.id, photoKey: arrival.photoKey }]);
});

test.each([
  ['before its record', 'TN-24-0118 08:20:00'],
  ['before the report', `${RING} 08:20:00 wrong bird reported`],
])('a wrong bird is not forgotten by a server restored to %s', async (when, outcome) => {
  const day = await readyToClock({ rings: [RING, 'TN-24-0118'] });
  if (when === 'before its record') await server.backUp();
  await deliver(day);
  if (when === 'before the report') await server.backUp();
  await press('Wrong bird?');
  await pickBird('TN-24-0118');
  await press('Tell the admin');
  await waitFor(() => expect(storedCaptures()[0].reported).not.toBeNull());
  closeApp();

  await server.restore();
  await timeStandsAt('09:00');
  await act((await openApp()).wake);
  expect(await clockedBirds(day, 1)).toEqual([outcome]);
});

test('a bird changed with no signal, while the server forgets it, is sent as the right one', async () => {
  const day = await readyToClock({ rings: [RING, 'TN-24-0118'] });
  await server.backUp();
  await deliver(day);
  await setOnline(false);
  await press('Wrong bird?');
  await pickBird('TN-24-0118');
  await press('Tell the admin');
  await see('1 to send');
  await server.restore();
  await timeStandsAt('09:00');
  await setOnline(true);
  expect(await clockedBirds(day, 1)).toEqual(['TN-24-0118 08:20:00']);
});

test('a copy is kept for 14 days, and then until the server shows that it has the original', async () => {
  const day = await readyToClock();
  await deliver(day);
  await timeIs(at('08:20') + 14 * DAY - MINUTE);
  await act(day.app.wake);
  expect(kept()).toEqual([1, 1]);

  await setOnline(false);
  await timeIs(at('08:20') + 14 * DAY + MINUTE);
  await act(day.app.wake);
  expect(kept()).toEqual([1, 1]);
  await setOnline(true);
  await waitFor(() => expect(kept()).toEqual([0, 0]));
});

test('copies make way when storage runs low, and what is unsent never does', async () => {
  const day = await readyToClock({ rings: [RING, 'TN-24-0118'] });
  await deliver(day);
  await setOnline(false);
  phone.fillDisk(50e6);
  await clockBird('08:21', 'TN-24-0118');
  await waitFor(() => expect(kept()).toEqual([1, 1]));
  expect(storedCaptures()).toMatchObject([{ ring: 'TN-24-0118' }]);
});
