import {
  act,
  at,
  enrol,
  fill,
  LIBERATION,
  ok,
  openRace,
  phone,
  pickOption,
  press,
  screen,
  see,
  tick,
  timeIs,
  waitFor,
} from '../support';
import { addBirds, enteredRings, openRaceAs, setUpRace } from '../support/races';

const checkbox = (name) => screen.queryByRole('checkbox', { name });

const openEnrolment = async (categories, ...rings) => {
  const line = await setUpRace({ categories });
  await addBirds(line.fancier, ...rings);
  await openRaceAs(line.fancier);
  await press('Enrol birds');
  return line;
};

test('too many birds enrol none, and the choice is kept to be mended', async () => {
  const { fancier, race } = await openEnrolment([{ maxPerMember: 4, maxTotal: 1 }], 'TN-1', 'TN-2');
  await see('You have entered 0 of your 4. 1 place left of 1.');
  await tick(/TN-1/);
  await tick(/TN-2/);
  await press('Enrol 2 birds');
  await see('Old birds has room for only 1 bird.');
  expect(await enteredRings(fancier, race)).toEqual([]);

  await tick(/TN-1/);
  expect(screen.queryByText(/has room for only/)).toBeNull();
  await press('Enrol 1 bird');
  await see('1 of 1');
  expect(await enteredRings(fancier, race)).toEqual(['TN-2']);
});

test('ticks outlast a search and a lost connection', async () => {
  const { fancier, race } = await openEnrolment([{}], 'TN-24-0117', 'GB-21-F10234');
  await see('Enrolling needs a connection.');
  await tick(/TN-24-0117/);
  await fill({ 'Search by ring': 'gb 21' });
  expect(checkbox(/TN-24-0117/)).toBeNull();
  await tick(/GB-21-F10234/);
  await act(async () => phone.setOnline(false));
  await press('Enrol 2 birds');
  await see(/Cannot reach the server/);

  await act(async () => phone.setOnline(true));
  await press('Enrol 2 birds');
  await see('2 of 100,000');
  expect(await enteredRings(fancier, race)).toEqual(['GB-21-F10234', 'TN-24-0117']);
});

test('a bird enters each category once', async () => {
  const { fancier, race } = await openEnrolment([{}, { name: 'Open class' }], 'TN-1');
  await tick(/TN-1/);
  await press('Enrol 1 bird');
  await see('Old birds · 100,000 m');
  await press('Enrol birds');
  await see('Entered in Old birds');
  expect(checkbox(/TN-1/)).toBeNull();

  await pickOption('Category', 'Open class');
  await tick(/TN-1/);
  await press('Enrol 1 bird');
  await see('Open class · 100,000 m');
  expect(await enteredRings(fancier, race)).toEqual(['TN-1', 'TN-1']);
});

test('an empty loft is sent to add a bird, and the start closes enrolment', async () => {
  await openEnrolment([{}]);
  await see('No birds to enrol');
  await timeIs(at('07:01'));
  await see('Enrolment has closed');
  await press('Back to the race');
  await see('Live');
});

test('an entry is withdrawn while the race is open, and not after', async () => {
  const { fancier, race } = await setUpRace();
  const rings = ['TN-1', 'TN-2', 'TN-3', 'TN-4', 'TN-5', 'TN-6'];
  await ok(enrol(fancier, race, await addBirds(fancier, ...rings)));
  await openRaceAs(fancier);
  await press('See all 6 entries');
  await press('Withdraw TN-6 from Old birds');
  await press('Yes, withdraw');
  await waitFor(() => expect(screen.queryAllByText('TN-6').length).toBe(0));
  expect(await enteredRings(fancier, race)).toEqual(rings.slice(0, 5));

  await timeIs(at('07:01'));
  await waitFor(() => expect(screen.queryAllByText('Withdraw').length).toBe(0));
  await see('TN-1');
});

test('a loft that moved after enrolling is pointed out', async () => {
  const { fancier, race } = await setUpRace();
  await ok(enrol(fancier, race, await addBirds(fancier, 'TN-1')));
  const { displayName, loftName } = fancier;
  await ok(fancier.put('/me', { displayName, loftName, loft: { lat: 13.1, lng: 80.2707 } }));
  await openRaceAs(fancier);
  await see(/Your loft has moved since you enrolled/);
  await see('100,000 m');
});

test('suggestions give their reasons, best first, and go into enrolment', async () => {
  const day = await setUpRace({ name: 'Trial' });
  const { admin, fancier, club } = day;
  const [, far, near] = await addBirds(fancier, 'TN-1', 'TN-2', 'TN-3');
  const long = await openRace(admin, club, {
    name: 'Long',
    liberation: { ...LIBERATION, lat: 11 },
  });
  const [nearEntry] = (await ok(enrol(fancier, day.race, [near]))).items;
  const [farEntry] = (await ok(enrol(fancier, long, [far]))).items;
  const race = await openRace(admin, club, { startAt: at('12:00') });
  await day.place(nearEntry, '08:20');
  const { id } = await day.arrive(farEntry, '09:30');
  const [{ version }] = (await ok(admin.get(`/races/${long.id}/review`))).items;
  await ok(admin.post(`/arrivals/${id}/approval`, { version }));

  await timeIs(at('10:00'));
  await openRaceAs(fancier);
  await press('Suggest birds');
  await see(/This is a formula/);
  const [first, second, third] = await screen.findAllByRole('checkbox');
  expect(first).toHaveTextContent(/TN-3Mean 1250.000 m\/min from 1 result at a similar distance/);
  expect(second).toHaveTextContent(/TN-2Mean 15\d\d.\d+ m\/min from 1 result at other distances/);
  expect(third).toHaveTextContent(/TN-1No results yet/);

  await tick(/TN-3/);
  await press('Accept 1 bird');
  await screen.findByRole('button', { name: 'Enrol 1 bird' });
  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/TN-3/);
  await press('Enrol 1 bird');
  await see('1 of 100,000');
  expect(await enteredRings(fancier, race)).toEqual(['TN-3']);
});

test('a basketed bird says so, and cannot be withdrawn', async () => {
  const { admin, fancier, race } = await setUpRace();
  const birds = await addBirds(fancier, 'TN-1', 'TN-2');
  await ok(enrol(fancier, race, birds));
  await ok(admin.put(`/races/${race.id}/basketing/${birds[0].id}`, {}));
  await openRaceAs(fancier);
  await screen.findByRole('button', { name: /^Withdraw TN-2/ });
  await see('Basketed');
  expect(screen.queryByRole('button', { name: /^Withdraw TN-1/ })).toBeNull();
});

test('enrolling says why it has stopped: closed entries, a postponement or a cancellation', async () => {
  const { admin, race } = await openEnrolment([{}], 'TN-1');
  const after = async (call, words) => {
    await ok(call);
    await act(async () => phone.setOnline(false));
    await act(async () => phone.setOnline(true));
    await see(words);
  };
  const path = `/races/${race.id}`;
  await after(admin.post(`${path}/entries-closure`), /^The race starts .*reopen entries/);
  const times = { startAt: at('09:00'), endAt: race.endAt, pauses: [], reason: 'Fog' };
  await after(admin.put(`${path}/times`, times), /^The race has moved to .*reopen entries/);
  await after(admin.delete(`${path}/entries-closure`), 'Choose birds to enrol');
  await after(admin.post(`${path}/cancellation`, { reason: 'Fog' }), 'This race is cancelled');
});
