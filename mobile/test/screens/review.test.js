import { fireEvent } from '@testing-library/react-native';
import { northOf, raceDay, reviewer } from '../../../server/test/support/arrivals';
import {
  at,
  choose,
  fill,
  LOFT,
  ok,
  openTab,
  press,
  screen,
  see,
  server,
  waitFor,
  within,
} from '../support';
import {
  buttonOf,
  findCard,
  meanwhile,
  openRaceScreenAs,
  pressOn,
  ringsShown,
  storedOnPhone,
} from '../support/review';

let day;

beforeEach(async () => {
  day = await raceDay(server);
});

const arrive = async (...how) => day.arrive(await day.enter(), ...how);

const openReview = () => openRaceScreenAs(day.admin, day.race, 'review');

const statusOf = async (arrival) => (await meanwhile(day.card(arrival))).status;

/** In the same turn as the look, so that a busy machine cannot make the tap late. */
const tapApproveOnSeeing = (arrivals) =>
  waitFor(() => {
    expect(ringsShown()).toEqual(arrivals.map(({ ring }) => ring));
    screen.getAllByRole('button', { name: 'Approve' }).forEach((it) => fireEvent.press(it));
  });

test('a card shows the photo, place, time, flags and working, and the tabs count', async () => {
  const clean = await arrive('08:50');
  const far = await arrive('08:20', { position: northOf(LOFT, 1000), sentAt: '08:20:42' });
  await openReview();

  const card = within(await findCard(far));
  [
    far.ring,
    'Sample Fancier · Sample Loft',
    '1,000 m from the loft',
    'Received 42 s later',
    'far from loft',
    '1,000 m from the loft; limit 200 m',
    '100,000 m',
    '1 h 20 min',
    '1250.000 m/min',
    'Position 1 if approved',
  ].forEach((text) => expect(card.getByText(text)).toBeVisible());
  expect(ringsShown()).toEqual([far.ring, clean.ring]);

  await screen.findByRole('tab', { name: 'Waiting 2' });
  await openTab('Flagged 1');
  await waitFor(() => expect(ringsShown()).toEqual([far.ring]));
  await openTab('Decided 0');
  await see('Nothing decided yet');
});

test('a card is found by ring or by owner, and a decision leaves the search standing', async () => {
  const rival = await day.rival();
  await ok(rival.put('/me', { displayName: 'Sample Müller', loftName: 'Sample Roof', loft: LOFT }));
  const [first, second] = [await arrive('08:20'), await arrive('08:30')];
  const theirs = await day.arrive(rival.entry, '08:40', { from: rival.phone });
  await openReview();
  await findCard(first);

  await fill({ 'Search by ring or owner': second.ring.toLowerCase().replaceAll('-', ' ') });
  await waitFor(() => expect(ringsShown()).toEqual([second.ring]));
  await fill({ 'Search by ring or owner': 'muller' });
  await waitFor(() => expect(ringsShown()).toEqual([theirs.ring]));
  await pressOn(theirs, 'Approve');
  await see('No arrival here matches');
  await fill({ 'Search by ring or owner': '' });
  await waitFor(() => expect(ringsShown()).toEqual([first.ring, second.ring]));
});

test('a new arrival appears by itself, and a tap as the cards move approves nothing', async () => {
  const entry = await day.enter();
  const slower = await arrive('08:50');
  await openReview();
  await buttonOf(slower, 'Approve', { disabled: false });

  const faster = await meanwhile(day.arrive(entry, '08:20', { sentAt: '08:51' }));
  await tapApproveOnSeeing([faster, slower]);

  await buttonOf(faster, 'Approve', { disabled: false });
  expect(await meanwhile(day.cards('decided'))).toEqual([]);
});

test('the second tap of a double tap does not approve the next card', async () => {
  const first = await arrive('08:20');
  const next = await arrive('08:50');
  await openReview();

  await pressOn(first, 'Approve');
  await tapApproveOnSeeing([next]);

  await see('Position 2 if approved');
  await buttonOf(next, 'Approve', { disabled: false });
  expect([await statusOf(first), await statusOf(next)]).toEqual(['approved', 'uploaded']);
});

test('rejecting needs a reason, can be reversed, and both are in the log', async () => {
  await day.place(await day.enter(), '08:50');
  const arrival = await arrive('08:20');
  await openReview();

  await press('Reject');
  await see(`Reject ${arrival.ring}?`);
  await press('Reject');
  await see('Enter the reason.');
  await choose('Ring cannot be read');
  await press('Reject');
  await see(`${arrival.ring} rejected: Ring cannot be read`);

  await openTab('Decided 2');
  await see('Rejected by Sample Admin');
  await pressOn(arrival, 'Reverse');
  await fill({ Reason: 'It shows when enlarged' });
  await press('Reverse');
  await openTab('Waiting 1');
  await press('Approve');

  await openTab('Decided 2');
  await press(`Log of ${arrival.ring}`);
  await see(`${arrival.ring} reversed`);
  await see('It shows when enlarged');
  expect(screen.getAllByText('Category: Old birds')).toHaveLength(3);
});

test("another admin's decision is shown, and stands", async () => {
  const other = await day.rival();
  await ok(day.admin.put(`/clubs/${day.club.id}/members/${other.id}/role`, { role: 'admin' }));
  const arrival = await arrive('08:20');
  await openReview();
  await press('Reject');
  await choose('Wrong bird');

  await meanwhile(ok(reviewer(other, day.race).approve(arrival)));
  await see('Nothing waiting for review');
  await press('Reject');

  await see(/not saved\. Sample Fancier has already approved .* 1250\.000 m\/min, position 1/);
  expect(screen.queryByLabelText('Reason')).toBeNull();
  expect(await statusOf(arrival)).toBe('approved');
});

test('approving without the photo is confirmed, and the card returns with its photo', async () => {
  const entry = await day.enter();
  await day.setTime('08:20');
  const capture = day.phone.clock(entry, at('08:20'));
  const arrival = await ok(day.phone.sendRecord(capture));
  await openReview();

  await see('The photo is on its way');
  await press('Approve');
  await see(`Approve ${arrival.ring} without its photo?`);
  expect(await statusOf(arrival)).toBe('uploaded');
  await press('Approve without the photo');
  await see('Nothing waiting for review');

  await meanwhile(ok(day.phone.sendPhoto(capture)));
  await see(/It has changed since it was approved/);
  await see('photo missing');
  await buttonOf(arrival, 'Reverse');
  await press('Confirm');
  await see('Nothing waiting for review');
  expect((await meanwhile(day.results())).items).toMatchObject([{ position: 1, flags: [] }]);
});

test('a card with no flight time says why it cannot be approved', async () => {
  await arrive('07:00');
  await openReview();
  await see(/It cannot be approved: it was clocked before any flying time had passed/);
  await see('No velocity');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a second attempt shows the first, which must be reversed to make way', async () => {
  const entry = await day.enter();
  await day.place(entry, '08:20');
  await day.arrive(entry, '08:21');
  await openReview();
  await see(/^Also clocked at .*: approved$/);
  await see(/reverse that under Decided/);
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('an approval that fails says so on its card, and can be tried again', async () => {
  const arrival = await arrive('08:20');
  await openReview();
  await findCard(arrival);
  await meanwhile(server.set({ failing: true }));
  await press('Approve');
  await see(/^Approval failed\./);

  await meanwhile(server.set({ failing: false }));
  await press('Approve');
  await see(`${arrival.ring} approved: 1250.000 m/min, position 1`);
});

test("a card's positions are never stored on the admin's phone", async () => {
  const loft = northOf(LOFT, 5000);
  await ok(day.fancier.put('/me', { displayName: 'Sample Fancier', loftName: 'Far Loft', loft }));
  const arrival = await arrive('08:20');
  await openReview();
  await press(`Show where ${arrival.ring} was clocked`);
  await see(new RegExp(loft.lat.toFixed(6)));

  expect(storedOnPhone()).toContain(day.race.id);
  expect(storedOnPhone()).not.toContain(String(loft.lat).slice(0, 8));
});

test('the race log shows pauses, and what a correction changed', async () => {
  await day.control('pause', '08:30');
  await day.control('resume', '08:40');
  await day.correct({ startAt: at('07:25'), pauses: [{ from: at('08:30'), to: at('08:40') }] });
  await openReview();
  await press('Race log');

  for (const text of ['Race paused', 'Race resumed', 'Times corrected', 'Late release']) {
    await see(text);
  }
  await see(/^Start: /);
  expect(screen.queryByText(/^(End|Pauses): /)).toBeNull();
});
