import { northOf } from '../../../server/test/support/arrivals';
import {
  act,
  LOFT,
  openTab,
  phone,
  press,
  screen,
  see,
  switchPhone,
  waitFor,
  within,
} from '../support';
import {
  capturesOnPhone,
  CLEAN_AT_0820,
  clockBird,
  openCameraAt,
  photograph,
  readyToClock,
  RING,
  setOnline,
  shown,
  submit,
  timeStandsAt,
  verdictOf,
} from '../support/capture';
import { findCard, openRaceScreenAs } from '../support/review';

test('acceptance 06: an arrival clocked offline is queued, and reaches review by itself', async () => {
  const { received, review } = await readyToClock();
  await setOnline(false);
  await openCameraAt('08:19');
  await photograph('08:20');
  await see('Signed');
  await submit();
  await see(`Saved ${shown('08:20')}`);
  expect(phone.buzzes).toBe(1);

  await press('Close camera');
  await see('1 arrival to send');
  await openTab('Arrivals, 1');
  await see('Queued');
  expect(await act(review.cards)).toEqual([]);

  await timeStandsAt('09:00');
  await setOnline(true);
  await see('Sent');
  expect((await received()).map(verdictOf)).toEqual([CLEAN_AT_0820]);
  expect(await act(review.cards)).toMatchObject([{ ring: RING, status: 'uploaded' }]);
  await waitFor(() => expect(capturesOnPhone()).toEqual([]));
});

test('acceptance 07: an arrival 1 km from the loft is flagged on its review card', async () => {
  const { admin, race, received } = await readyToClock();
  await openCameraAt('08:19');
  await act(async () => phone.setFix(northOf(LOFT, 1000)));
  await see('1,000 m from loft, ±8 m');
  await clockBird('08:20');
  const [arrival] = await received();

  switchPhone();
  await openRaceScreenAs(admin, race, 'review');
  const card = within(await findCard(arrival));
  expect(card.getByText('far from loft')).toBeVisible();
  expect(card.getByText('1,000 m from the loft; limit 200 m')).toBeVisible();
});

test('acceptance 12: with the camera denied, Clock Arrival explains and leads to Settings', async () => {
  await readyToClock();
  phone.permissions.camera = 'denied';
  await timeStandsAt('08:19');
  await press('Clock Arrival');
  await see('Camera is not allowed');
  expect(screen.queryByTestId('camera')).toBeNull();

  await press('Open Settings');
  expect(phone.settingsOpened).toBe(1);
  await act(async () => {
    phone.background();
    phone.permissions.camera = 'granted';
    phone.foreground();
  });
  expect(await screen.findByTestId('camera')).toBeVisible();
});
