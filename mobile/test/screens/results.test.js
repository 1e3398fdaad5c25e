import { newPhone, northOf, raceDay } from '../../../server/test/support/arrivals';
import {
  at,
  closeApp,
  enterBird,
  LOFT,
  ok,
  openApp,
  openAppAs,
  openRace,
  openTab,
  phone,
  pickOption,
  press,
  screen,
  see,
  server,
  waitFor,
  within,
} from '../support';
import {
  findCard,
  findRow,
  followLink,
  meanwhile,
  openRaceScreenAs,
  pressRow,
} from '../support/review';

let day;

beforeEach(async () => {
  day = await raceDay(server, { categories: [{}, { name: 'Young birds', colour: '#4FC3F7' }] });
});

const openResults = (user = day.fancier) => openRaceScreenAs(user, day.race, 'results');

const placeRival = async (time, fields) => {
  const { entry, phone: from } = await day.rival();
  return day.place(entry, time, { from, ...fields });
};

const expectRow = async (arrival, position, texts) => {
  const row = within(await findRow(arrival));
  expect(row.getByLabelText(`Position ${position}`)).toBeVisible();
  texts.forEach((text) => expect(row.getByText(text)).toBeVisible());
  return row;
};

test('rows show their figures and marks, and a dead heat shares its step', async () => {
  const mine = await day.place(await day.enter(), '08:20');
  const flagged = await placeRival('08:20', { position: northOf(LOFT, 1000) });
  const from = await newPhone(day.admin);
  const admins = await day.place(await day.enter(day.admin), '08:40', { from });
  await openResults();

  await expectRow(mine, 1, ['Sample Fancier', '100,000 m', '1250.000', '10 points', 'Your bird']);
  const rivals = await expectRow(flagged, 1, ['10 points', 'far from loft']);
  expect(rivals.queryByText(/Your bird|Approved by its owner/)).toBeNull();
  await expectRow(admins, 3, ['1000.000', '2 points', 'Approved by its owner']);

  const podium = within(screen.getByLabelText('Podium'));
  const steps = podium.getAllByLabelText(/^Position/).map(({ props }) => props['aria-label']);
  expect(steps).toEqual(['Position 1', 'Position 3']);
  [mine.ring, flagged.ring, 'Dead heat', 'Flagged'].forEach((text) => podium.getByText(text));

  await pressRow(flagged);
  await see('1 h 20 min');
  await see('1,000 m from the loft; limit 200 m');
});

test('a closed race is provisional, and refreshes, until its last arrival is decided', async () => {
  const entry = await day.enter();
  const oldWinner = await placeRival('08:40');
  const late = await day.arrive(entry, '08:20', { sentAt: '19:00' });
  await openResults();
  await see('Provisional. 1 arrival still to be reviewed.');
  await see('2 clocked of 2 entered');
  expect(screen.queryByRole('button', { name: /Review|Export PDF/ })).toBeNull();

  await meanwhile(ok(day.approve(late)));
  await expectRow(late, 1, ['1250.000']);
  await expectRow(oldWinner, 2, ['5 points']);
  expect(screen.queryByText(/Provisional/)).toBeNull();
});

test("members read a correction's reason, and why a race left paused is provisional", async () => {
  const arrival = await day.place(await day.enter(), '08:45');
  await day.correct({ startAt: at('07:25') });
  await day.control('pause', '17:00');
  await day.setTime('18:30');
  await openResults();
  await expectRow(arrival, 1, ['1250.000']);
  await see('Times corrected');
  await see('“Late release”');
  await see(/^By Sample Admin, /);
  await see(/^Provisional\. The race ended while paused/);
});

test('an admin can export a closed race, and go to what is undecided', async () => {
  await day.arrive(await day.enter(), '08:20');
  await day.control('close', '09:00');
  await openResults(day.admin);
  await screen.findByRole('button', { name: 'Export PDF' });
  await press('Review');
  await see('Position 1 if approved');
});

test("an admin's tap on a row opens its card, or with no signal its working", async () => {
  const arrival = await day.place(await day.enter(), '08:20');
  await openResults(day.admin);
  await pressRow(arrival);
  await findCard(arrival);

  phone.setOnline(false);
  await press('Back');
  await see(/You are offline/);
  await pressRow(arrival);
  await see('Velocity is the distance divided by the minutes of flight.');
});

test('a category that was never opened is readable offline after a restart', async () => {
  const young = await day.place(await day.enter(day.fancier, day.race.categories[1]), '08:20');
  await openResults();
  await see('No birds placed yet');
  await waitFor(() => {
    const stored = Object.values(phone.databases).flatMap((rows) => [...rows.values()]);
    expect(stored.join()).toMatch(new RegExp(`${young.id}.*selfApproved`));
  });

  closeApp();
  phone.setOnline(false);
  await openApp();
  await followLink(day.race, 'results');
  await openTab('Young birds');
  await expectRow(young, 1, ['1250.000']);
  await see(/You are offline/);
});

test("the Leaderboard shows a chosen race, and each fancier's points for the year", async () => {
  const later = await openRace(day.admin, day.club, { name: 'Later', startAt: at('12:00') });
  await enterBird(day.fancier, later);
  await day.place(await day.enter(day.fancier, day.race.categories[1]), '08:30');
  const winner = await day.place(await day.enter(), '08:20');
  await placeRival('08:40');
  await openAppAs(day.fancier);
  await press(/Sample Club/);
  await openTab('Leaderboard');
  await expectRow(winner, 1, ['10 points']);

  await pickOption('Race', 'Later · Sun 7 Mar 2027');
  await see('0 clocked of 1 entered');

  await openTab('Points for the year');
  await see('You');
  expect(screen.getAllByText(/^(20|5)$/).map(({ children }) => children[0])).toEqual(['20', '5']);
  await press('Earlier year');
  await see('No points in 2026');
});
