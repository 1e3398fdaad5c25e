import { act, at, ok, openTab, phone, press, screen, see, waitFor } from '../support';
import {
  capturesOnPhone,
  clockBird,
  openCameraAt,
  readyToClock,
  timeStandsAt,
} from '../support/capture';

const clockAndLook = async () => {
  await openCameraAt('08:19');
  await clockBird('08:20');
  await see('All sent');
  await press('Close camera');
  await openTab('Arrivals');
};

test("a reversal's reason", async () => {
  const day = await readyToClock();
  await clockAndLook();
  const [arrival] = await day.received();
  const { version } = await act(() => ok(day.review.approve(arrival)));
  const reversal = { version, reason: 'The seal needs another look' };
  await act(() => ok(day.admin.post(`/arrivals/${arrival.id}/reversal`, reversal)));
  await act(day.app.wake);
  await see('An admin took back the decision: The seal needs another look');
});

test('a hand entry, with its witness', async () => {
  const { admin, fancier, race } = await readyToClock();
  await timeStandsAt('08:30');
  const [entry] = (await ok(fancier.get(`/races/${race.id}/entries`))).items;
  const byHand = { ntpTime: at('08:20'), witness: 'Sample Witness', reason: 'The phone died' };
  await ok(
    admin.post(`/entries/${entry.id}/manual-arrival`, { id: crypto.randomUUID(), ...byHand }),
  );
  await openTab('Arrivals');
  await see(/Timed by a witness, Sample Witness/);
  expect(screen.queryByRole('button', { name: /Wrong bird/ })).toBeNull();
});

test('a photo that the camera spoilt, which is then not sent again', async () => {
  const day = await readyToClock();
  phone.intercept = async (operation, path) => {
    if (operation === 'hash') phone.files.set(path, Buffer.from('no picture'));
  };
  await clockAndLook();
  await see(/Its photo is damaged/);
  await act(day.app.wake);
  await waitFor(() => expect(capturesOnPhone()).toEqual([]));
});
