import { DAY, formatPosition } from '@pigeon-race/rules';
import { flagNames, newPhone, northOf } from '../../../server/test/support/arrivals';
import {
  act,
  at,
  enrol,
  fill,
  LIBERATION,
  ok,
  openTab,
  pickDateTime,
  press,
  screen,
  see,
  switchPhone,
  timeIs,
} from '../support';
import { loseNextReply } from '../support/lostReply';
import { openRaceAs, setUpRace, storedRace } from '../support/races';
import { followLink, openRaceScreenAs } from '../support/review';

const TWO_CATEGORIES = { categories: [{}, { name: 'Young birds', colour: '#4d9fff' }] };

const places = async (day) =>
  (await act(() => day.results())).items.map(({ ring, velocityMpm }) => [ring, velocityMpm]);

const openAt = async (time, { admin }) => {
  await timeIs(at(time));
  await openRaceAs(admin);
};

const saveWith = async (button, reason) => {
  await fill({ Reason: reason });
  await press(button);
};

test('a moved release shows the new winner first, and saves only once that is accepted', async () => {
  const day = await setUpRace();
  const [entry, far] = [await day.enter(), await day.rival(150_000)];
  await day.place(entry, '08:20');
  await day.place(far.entry, '08:55', { from: far.phone });
  await openAt('09:00', day);
  await press(/Move the liberation point/);
  await fill({ 'Where the birds went up': formatPosition(northOf(LIBERATION, -39_000)) });
  await see('39 km south of the present point');
  await saveWith('Save liberation point', 'The road was closed');
  await see('Would be 1st at 1737.500 m/min');
  await see('Now 2nd at 1250.000 m/min');
  await press('Not yet');
  expect((await places(day))[0]).toEqual([far.entry.ring, 1304.348]);

  await press('Save liberation point');
  await press('Save correction');
  await see('Liberation point moved 39,000 m');
  await see('“The road was closed”');
  expect((await places(day))[0]).toEqual([entry.ring, 1737.5]);
});

test("a loft's pin is corrected, and a member sees the distances but no position", async () => {
  const day = await setUpRace();
  const wrong = await day.rival(105_000);
  await day.place(await day.enter(), '08:20');
  const trueLoft = northOf(LIBERATION, 100_000);
  await day.place(wrong.entry, '08:22', { from: wrong.phone, position: trueLoft });
  await openAt('09:00', day);
  await press(/Correct a loft's pin/);
  await press(/105,000 m/);
  await fill({ 'Where the loft really is': formatPosition(trueLoft) });
  await saveWith('Save pin', 'The pin was on the wrong street');
  await see('Now 1st at 1280.488 m/min');
  await see('Would be 2nd at 1219.512 m/min');
  await press('Save correction');
  await see(/^Loft of .+ corrected$/);
  expect(await places(day)).toEqual([expect.anything(), [wrong.entry.ring, 1219.512]]);

  switchPhone();
  await openRaceAs(day.fancier);
  await see('Distance: 100,000 m (was 105,000 m)');
  expect(screen.queryByText(new RegExp(trueLoft.lat.toFixed(3)))).toBeNull();
  expect(screen.queryByText('Put something right')).toBeNull();
});

test('a time is entered by hand to the second, once in each category, and never a future one', async () => {
  const day = await setUpRace(TWO_CATEGORIES);
  const entry = await day.enter();
  await ok(enrol(day.fancier, day.race, [{ id: entry.birdId }], day.race.categories[1]));
  await openAt('09:00', day);
  await press(/Enter a time by hand/);
  await press(new RegExp(entry.ring));
  await pickDateTime('Home at', at('09:20'));
  await fill({ Seconds: '30', Witness: 'Sample Witness' });
  await saveWith('Save time', 'The phone died');
  await see('That time is still to come.');

  await pickDateTime('Home at', at('08:20'));
  await press('Save time');
  await see('Young birds');
  await see('Would be 1st at 1242.236 m/min');
  loseNextReply(/manual-arrival$/);
  await press('Save correction');
  await see(/Cannot reach the server/);
  await press('Save time');
  await press('Save correction');
  await see('Witness: Sample Witness');

  const cards = await act(() => day.cards());
  expect(cards.map(({ ntpTime }) => ntpTime)).toEqual([at('08:20:30'), at('08:20:30')]);
  expect(flagNames(cards[0])).toContain('entered by hand');
});

test("an arrival is credited to another bird, and an admin's own bird is declared", async () => {
  const day = await setUpRace();
  const [named, real] = [await day.enter(day.admin), await day.enter(day.admin)];
  const other = await day.enter();
  await day.place(named, '08:20', { from: await newPhone(day.admin) });
  await openAt('09:00', day);
  await press(/Wrong bird named/);
  await openTab('Decided');
  await press(new RegExp(named.ring));
  await see(real.ring);
  expect(screen.queryByText(other.ring)).toBeNull();
  expect(screen.queryByText(named.ring)).toBeNull();
  await press(new RegExp(real.ring));
  await saveWith('Credit this bird', 'The photo shows the other ring');
  await see('Would be unplaced');
  await press('Save correction');
  await see(`Arrival credited to ${real.ring}`);
  await see('This touches a bird of Sample Admin, who made the correction.');
  expect(await places(day)).toEqual([[real.ring, 1250]]);
});

test('the credit screen opens on the bird that its owner reported', async () => {
  const day = await setUpRace();
  const [named, real] = [await day.enter(), await day.enter()];
  const arrival = await day.arrive(named, '08:20');
  await ok(day.fancier.post(`/arrivals/${arrival.id}/wrong-bird`, { birdId: real.birdId }));
  await timeIs(at('09:00'));
  await openRaceScreenAs(day.admin, day.race, `credit/${arrival.id}?birdId=${real.birdId}`);
  await see(real.ring);
  await saveWith('Credit this bird', 'Its owner says so');
  await screen.findByRole('tab', { name: 'Profile' });
  await followLink(day.race, 'log');
  await see(`Its owner says that it was ${real.ring}`);
  await see(`Arrival credited to ${real.ring}`);
});

test('a correction with only a reason is refused', async () => {
  const day = await setUpRace();
  await openAt('08:00', day);
  await press(/Correct times/);
  await saveWith('Save times', 'Nothing really');
  await see('These are the times already. Change one first.');
  expect((await storedRace(day.admin, day.race)).corrections).toEqual([]);
});

test('a race paused for fog and postponed starts tomorrow, and can take entries again', async () => {
  const day = await setUpRace();
  await day.enter();
  await day.control('pause', '07:05');
  await openAt('07:30', day);
  await press(/Postpone/);
  await pickDateTime('New start', at('07:00') + DAY);
  await saveWith('Postpone the race', 'Fog');
  await see('Postponed');
  await see(/^It moved from Sun 7 Mar/);
  expect(screen.queryByText(/^(Open|Paused)$/)).toBeNull();
  expect(await storedRace(day.admin, day.race)).toMatchObject({
    endAt: at('18:00') + DAY,
    pauses: [],
  });
  await press('Reopen entries');
  await screen.findByRole('button', { name: 'Enrol birds' });
});

test('times corrected to tomorrow drop the wait for release', async () => {
  const day = await setUpRace();
  await day.control('pause', '07:05');
  await openAt('07:30', day);
  await press(/Correct times/);
  await pickDateTime('Start', at('07:00') + DAY);
  await pickDateTime('End', at('18:00') + DAY);
  await saveWith('Save times', 'Fog');
  await see(/^Pause removed: /);
  await see('Postponed');
});

test('a race is called off with a reason, never goes live, and can be brought back', async () => {
  const day = await setUpRace();
  await openAt('06:30', day);
  await press(/Call the race off/);
  await press('Yes, call it off');
  await see('Enter the reason.');
  await saveWith('Yes, call it off', 'Bird flu');
  await see('Race called off');
  await timeIs(at('08:00'));
  await press('Back');
  await see('Cancelled');

  await press(/Sample Race/);
  await screen.findByRole('button', { name: /Undo calling it off/ });
  expect(screen.queryByRole('button', { name: /Correct times|^Pause$|^Results$/ })).toBeNull();
  await press(/Undo calling it off/);
  await saveWith('Yes, undo it', 'That was another race');
  await see('Race no longer called off');
  await see('Live');
});

test('a close by mistake is undone', async () => {
  const day = await setUpRace();
  await day.control('close', '08:00');
  await openAt('08:05', day);
  await press(/Undo the close/);
  await saveWith('Yes, undo it', 'A slip of the thumb');
  await see('Race reopened');
  await see('Live');
});

test('a mistyped end is put back', async () => {
  const day = await setUpRace();
  await day.control('close', '12:00');
  await day.correct({ endAt: at('08:00') });
  await openAt('13:00', day);
  await press(/Correct times/);
  await pickDateTime('End', at('18:00'));
  await saveWith('Save times', 'Mistyped');
  await see('“Mistyped”');
  expect((await storedRace(day.admin, day.race)).endAt).toBe(at('18:00'));
});

test('a result is made final once all is decided, and then only that can be undone', async () => {
  const day = await setUpRace();
  const arrival = await day.arrive(await day.enter(), '08:20');
  await openAt('19:00', day);
  await press(/Make the result final/);
  await press('Yes, make it final');
  await see('Decide every arrival first: 1 still waiting.');
  await act(() => ok(day.approve(arrival)));
  await press('Yes, make it final');
  await see('Final');
  expect(screen.queryByRole('button', { name: /Correct times/ })).toBeNull();
  await press(/Undo “Final”/);
  await saveWith('Yes, undo it', 'A late bird');
  await see('Result no longer final');
  await see('Closed');
});
