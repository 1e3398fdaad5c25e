import { fireEvent } from '@testing-library/react-native';
import { northOf, raceDay, reviewer } from '../../../server/test/support/arrivals';
import {
  act,
  at,
  choose,
  fireAt,
  LOFT,
  ok,
  press,
  screen,
  see,
  server,
  waitFor,
  within,
} from '../support';
import { enterSealed, meanwhile, openRaceScreenAs } from '../support/review';

let day;

beforeEach(async () => {
  day = await raceDay(server);
});

const arriveAt = async (...times) => {
  const arrivals = [];
  for (const time of times) arrivals.push(await day.arrive(await day.enter(), time));
  return arrivals;
};

const openViewerOn = async ({ ring }) => {
  await openRaceScreenAs(day.admin, day.race, 'review');
  await press(`Enlarge the photo of ${ring}`);
};

const viewerOn = async ({ ring }) => within(await screen.findByLabelText(`Photo of ${ring}`));

const lookAt = async (arrival) => {
  const viewer = await viewerOn(arrival);
  await fireAt(() => viewer.getByLabelText('The full photo'), 'load');
  return viewer;
};

const pressIn = (viewer, name) =>
  fireAt(() => viewer.getByRole('button', { name, disabled: false }), 'press');

const decided = async () =>
  (await meanwhile(day.cards('decided'))).map(({ ring, status }) => [ring, status]);

test('the viewer shows ring, seal and flags, and each decision brings the next card', async () => {
  const entries = [await enterSealed(day, 'K-4821'), await enterSealed(day, 'K-7730')];
  const first = await day.arrive(entries[0], '08:20');
  const second = await day.arrive(entries[1], '08:30', { position: northOf(LOFT, 1000) });
  await openViewerOn(first);

  let viewer = await lookAt(first);
  [first.ring, 'K-4821', "First even on the server's time"].forEach((text) =>
    expect(viewer.getByText(text)).toBeVisible(),
  );
  await pressIn(viewer, 'Approve');

  viewer = await lookAt(second);
  ['K-7730', 'far from loft', `${first.ring} approved: 1250.000 m/min, position 1`].forEach(
    (text) => expect(viewer.getByText(text)).toBeVisible(),
  );
  await pressIn(viewer, 'Reject');
  await choose('Wrong seal');
  await press('Reject');

  await see(`${second.ring} rejected: Wrong seal`);
  await see('Nothing waiting for review');
  expect(screen.queryByText('Entered ring')).toBeNull();
  expect(await decided()).toEqual([
    [first.ring, 'approved'],
    [second.ring, 'rejected'],
  ]);
});

test('the next card cannot be approved before its photo has been seen for a moment', async () => {
  const [first, next] = await arriveAt('08:20', '08:30');
  await openViewerOn(first);
  await pressIn(await lookAt(first), 'Approve');

  const viewer = await viewerOn(next);
  const tap = () => fireEvent.press(viewer.getByRole('button', { name: 'Approve' }));
  tap();
  await meanwhile(new Promise((resolve) => setTimeout(resolve, 1500)));
  tap();
  fireEvent(viewer.getByLabelText('The full photo'), 'load');
  tap();

  await viewer.findByRole('button', { name: 'Approve', disabled: false });
  expect(await decided()).toEqual([[first.ring, 'approved']]);
});

test('flags that may not all fit are counted', async () => {
  const fix = { ...northOf(LOFT, 1000), accuracyM: 140, ageMs: 500, mocked: true };
  const arrival = await day.arrive(await day.enter(), '08:20', { fix });
  await openViewerOn(arrival);
  expect((await viewerOn(arrival)).getByText('3 flags')).toBeVisible();
});

test('a card can be passed over, and comes round again after the last', async () => {
  const [first, second, third] = await arriveAt('08:20', '08:30', '08:40');
  await openViewerOn(first);
  await press('Next arrival');
  await press('Next arrival');
  await viewerOn(third);
  await press('Previous arrival');

  await pressIn(await lookAt(second), 'Approve');
  await pressIn(await lookAt(third), 'Approve');
  await viewerOn(first);
});

test('a faster bird that arrives meanwhile does not take the place of the card in view', async () => {
  const entry = await day.enter();
  const [shown] = await arriveAt('08:30');
  await openViewerOn(shown);
  const viewer = await lookAt(shown);

  const faster = await meanwhile(day.arrive(entry, '08:20', { sentAt: '08:31' }));
  await viewer.findByRole('button', { name: 'Next arrival', disabled: false });
  await pressIn(viewer, 'Approve');
  await viewerOn(faster);
  expect(await decided()).toEqual([[shown.ring, 'approved']]);
});

test("another admin's decision is told in the viewer, which stays on that card", async () => {
  const other = await day.rival();
  await ok(day.admin.put(`/clubs/${day.club.id}/members/${other.id}/role`, { role: 'admin' }));
  const [first, next] = await arriveAt('08:20', '08:30');
  await openViewerOn(first);
  const viewer = await lookAt(first);

  await meanwhile(ok(reviewer(other, day.race).reject(first)));
  await screen.findByRole('tab', { name: 'Waiting 1', hidden: true });
  await pressIn(viewer, 'Approve');
  await viewer.findByText(/not saved\. Sample Fancier has already rejected/);
  expect(viewer.getByText('Rejected by Sample Fancier')).toBeVisible();

  await press('Next arrival');
  await viewerOn(next);
});

test('a card whose photo has not come is shown in its turn, and asks before approval', async () => {
  const entry = await day.enter();
  const [first] = await arriveAt('08:20');
  await day.setTime('08:30');
  const bare = await ok(day.phone.sendRecord(day.phone.clock(entry, at('08:30'))));
  await openViewerOn(first);
  await pressIn(await lookAt(first), 'Approve');

  const viewer = await viewerOn(bare);
  expect(viewer.getByText('The photo is on its way')).toBeVisible();
  await pressIn(viewer, 'Approve');
  await press('Approve without the photo');
  await waitFor(() => expect(screen.queryByText('Entered ring')).toBeNull());
  expect(await decided()).toHaveLength(2);
});

test('an approval that fails after the admin has moved on says so', async () => {
  const [first, next] = await arriveAt('08:20', '08:30');
  await openViewerOn(first);
  const viewer = await lookAt(first);
  const approve = await viewer.findByRole('button', { name: 'Approve', disabled: false });
  await server.set({ failing: true, delayMs: 300 });
  act(() => void fireEvent.press(approve));
  fireEvent.press(viewer.getByRole('button', { name: 'Next arrival' }));
  await (await viewerOn(next)).findByText(new RegExp(`^${first.ring} was not approved`));
});
