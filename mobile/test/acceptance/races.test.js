import {
  at,
  createClub,
  fill,
  joinClub,
  LIBERATION,
  press,
  screen,
  see,
  server,
  signUp,
  switchPhone,
  tick,
} from '../support';
import {
  addBirds,
  enteredRings,
  newestRace,
  openRaceAs,
  openRacesAs,
  setUpRace,
  typeNewRace,
} from '../support/races';

test('acceptance 04: a race with two categories in distinct colours is published and shows as open', async () => {
  const admin = await signUp(server);
  const club = await createClub(admin);
  const member = await joinClub(admin, club, await signUp(server));

  await openRacesAs(admin);
  await typeNewRace();
  await press('Add a category');
  await fill({ 'Category name': 'Young birds', 'Start offset (minutes)': '10' }, 1);
  await press('Save race');
  await see('Draft');
  await press('Publish');
  await see('Open');
  expect(await newestRace(admin, club)).toMatchObject({
    liberation: LIBERATION,
    startAt: at('07:00'),
    endAt: at('18:00'),
    categories: [
      { name: 'Old birds', colour: '#FFCC00', startOffsetMin: 0, maxPerMember: 5, maxTotal: 200 },
      { name: 'Young birds', colour: '#4D9FFF', startOffsetMin: 10 },
    ],
  });

  switchPhone();
  await openRaceAs(member);
  await see('Open');
  await see('Old birds');
  await see('Young birds');
  await see('100,000 m');
  expect(screen.getByRole('button', { name: 'Enrol birds' })).toBeEnabled();
});

test('acceptance 05: with a limit of two per member, a third bird is refused', async () => {
  const { fancier, race } = await setUpRace({ categories: [{ maxPerMember: 2 }] });
  await addBirds(fancier, 'TN-1', 'TN-2', 'TN-3');
  await openRaceAs(fancier);
  await press('Enrol birds');
  await tick(/TN-1/);
  await tick(/TN-2/);
  await press('Enrol 2 birds');
  await see('2 of 100,000');

  await press('Enrol birds');
  await tick(/TN-3/);
  await press('Enrol 1 bird');
  await see('Old birds takes 2 birds per member at most. You have entered 2.');
  expect(await enteredRings(fancier, race)).toEqual(['TN-1', 'TN-2']);
});
