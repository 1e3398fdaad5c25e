import { randomUUID } from 'node:crypto';
import { newPhone, newPhoto, raceDay } from '../../../server/test/support/arrivals';
import {
  addBird,
  at,
  choose,
  enrol,
  ok,
  openTab,
  press,
  screen,
  see,
  server,
  within,
} from '../support';
import {
  enterSealed,
  findCard,
  followLink,
  meanwhile,
  openRaceScreenAs,
  pressOn,
  storedOnPhone,
} from '../support/review';

const SEAL = 'K-4821';

let day;

beforeEach(async () => {
  day = await raceDay(server);
});

const openReview = () => openRaceScreenAs(day.admin, day.race, 'review');

const openCard = ({ id }) => openRaceScreenAs(day.admin, day.race, `review/${id}`);

const seeOn = async (arrival, text) => within(await findCard(arrival)).findByText(text);

const expectNoDecisions = () =>
  expect(screen.queryByRole('button', { name: /^(Approve|Reject|Reverse|Credit)/ })).toBeNull();

test('the seal shows once the photo has come, and is neither cached nor kept after leaving', async () => {
  const entry = await enterSealed(day, SEAL);
  await day.setTime('08:20');
  const capture = day.phone.clock(entry, at('08:20'));
  const arrival = await ok(day.phone.sendRecord(capture));
  const { store } = await openCard(arrival);
  await see('The seal shows only beside a photo');

  await meanwhile(ok(day.phone.sendPhoto(capture)));
  await see(SEAL);
  await press('Back');
  await screen.findByRole('tab', { name: 'Profile' });
  expect(storedOnPhone() + JSON.stringify(store.getState())).not.toContain(SEAL);
});

test("an admin's own bird hides its seal, and a bird with none says so", async () => {
  const entries = [await enterSealed(day, SEAL, day.admin), await enterSealed(day, '')];
  const own = await day.arrive(entries[0], '08:20', { from: await newPhone(day.admin) });
  const unsealed = await day.arrive(entries[1], '08:30');
  await openReview();

  await seeOn(own, /^Your own bird/);
  await seeOn(unsealed, 'No seal recorded');
  expect(screen.queryByText(SEAL)).toBeNull();
});

test("each card says whether its place holds on the server's time", async () => {
  for (const time of ['08:30', '08:40', '08:50']) await day.place(await day.enter(), time);
  const witnessed = await day.arrive(await day.enter(), '08:20', { sentAt: '08:21' });
  const trusted = await day.arrive(await day.enter(), '08:22', { sentAt: '09:00' });
  await openReview();

  await seeOn(witnessed, "First even on the server's time");
  await seeOn(trusted, '4th if timed when the server had it');
});

test('a damaged photo says so, and is approved only as a missing one', async () => {
  const cutOff = newPhoto().subarray(0, -40);
  const arrival = await day.arrive(await day.enter(), '08:20', { photo: cutOff });
  await openReview();

  await seeOn(arrival, 'The photo is damaged, and counts as missing');
  await pressOn(arrival, 'Approve');
  await see(/cannot be opened as a photo/);
  await press('Approve without the photo');
  await see(`${arrival.ring} approved: 1250.000 m/min, position 1`);
});

test('a hand entry names its witness, and is approved in one tap', async () => {
  const entry = await day.enter();
  await day.setTime('09:00');
  const typed = { id: randomUUID(), ntpTime: at('08:20'), witness: 'Sample Witness' };
  const arrival = await ok(
    day.admin.post(`/entries/${entry.id}/manual-arrival`, { ...typed, reason: 'Flat battery' }),
  );
  await openReview();

  await seeOn(arrival, /Sample Witness/);
  await seeOn(arrival, 'Entered by hand, with no photo');
  await pressOn(arrival, 'Approve');
  await see(`${arrival.ring} approved: 1250.000 m/min, position 1`);
});

const clockInTwoCategories = async (startOffsetMin) => {
  const categories = [{}, { name: 'Hens', colour: '#4FC3F7', startOffsetMin }];
  day = await raceDay(server, { categories });
  const bird = await addBird(day.fancier);
  const entries = [];
  for (const category of day.race.categories) {
    entries.push(...(await ok(enrol(day.fancier, day.race, [bird], category))).items);
  }
  const photo = newPhoto();
  const arrivals = [];
  for (const entry of entries) arrivals.push(await day.arrive(entry, '08:20', { photo }));
  return arrivals;
};

const statusesOf = (arrivals) =>
  meanwhile(Promise.all(arrivals.map(async (it) => (await day.card(it)).status)));

test('one decision stands for every category of a photo', async () => {
  const arrivals = await clockInTwoCategories(10);
  await openReview();
  await see('Same photo in Hens: waiting');
  await press('Approve');
  await see('Nothing waiting for review');
  expect(await statusesOf(arrivals)).toEqual(['approved', 'approved']);

  await openTab('Decided 2');
  await press('Reverse');
  await choose('New evidence');
  await press('Reverse');
  await openTab('Waiting 2');
  await press('Reject');
  await see(/^This also rejects it in (Hens|Old birds)\./);
  await choose('Wrong seal');
  await press('Reject');
  await see('Nothing waiting for review');
  expect(await statusesOf(arrivals)).toEqual(['rejected', 'rejected']);
});

test('a card with no flight time is rejected alone', async () => {
  const arrivals = await clockInTwoCategories(120);
  await ok(day.approve(arrivals[0]));
  await openReview();
  await see('Same photo in Old birds: approved');
  await press('Reject');
  await choose('Time is in doubt');
  await press('Reject');

  await see('Nothing waiting for review');
  expect(await statusesOf(arrivals)).toEqual(['approved', 'rejected']);
});

test('one card can be opened alone, reversed with a reason that stays on it, and approved', async () => {
  const arrival = await day.place(await day.enter(), '08:20');
  await openCard(arrival);
  await press('Reverse');
  await choose('Protest upheld');
  await press('Reverse');

  await see('Decision reversed: Protest upheld');
  await press('Approve');
  await see('Approved by Sample Admin');
});

test("the fancier's report of a wrong bird leads to crediting that bird", async () => {
  const [named, flown] = [await day.enter(), await day.enter()];
  const arrival = await day.arrive(named, '08:20');
  await ok(day.fancier.post(`/arrivals/${arrival.id}/wrong-bird`, { birdId: flown.birdId }));
  await openReview();

  await seeOn(arrival, 'wrong bird reported');
  await press(`Credit to ${flown.ring}`);
  await screen.findByRole('heading', { name: /^Credit/ });
});

test('a bird clocked many times shows a few attempts, and their count', async () => {
  const entry = await day.enter();
  const arrivals = [];
  for (let n = 0; n < 8; n += 1) arrivals.push(await day.arrive(entry, `08:2${n}`));
  await openCard(arrivals[0]);

  await see('8 attempts in all');
  expect(screen.getAllByText(/^Also clocked at/)).toHaveLength(5);
});

test('a final race shows a record that came after it, and offers no decision', async () => {
  const entry = await day.enter();
  const placed = await day.place(await day.enter(), '08:30');
  await day.control('final', '18:30');
  const late = await day.arrive(entry, '08:20', { sentAt: '19:00' });
  await openReview();

  await see('This race is final. Reopen it to decide anything.');
  await seeOn(late, /came after the result was made final/);
  expectNoDecisions();
  await openTab(/^Decided/);
  await findCard(placed);
  expectNoDecisions();
});

test('a race that is cancelled while its cards are open stops offering decisions', async () => {
  const arrival = await day.arrive(await day.enter(), '08:20');
  await openReview();
  await findCard(arrival);

  await meanwhile(ok(day.admin.post(`/races/${day.race.id}/cancellation`, { reason: 'Storm' })));
  await see('This race is cancelled. Reopen it to decide anything.');
  expectNoDecisions();
  await followLink(day.race, `review/${arrival.id}`);
  await screen.findByRole('heading', { name: 'Arrival' });
  await findCard(arrival);
  expectNoDecisions();
});
