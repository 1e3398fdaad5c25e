import {
  addBird,
  at,
  enrol,
  fill,
  ok,
  openAppAs,
  openRace,
  openTab,
  press,
  screen,
  see,
  server,
  signUp,
  createClub,
  timeIs,
  waitFor,
} from '../support';

const openLoft = async (...birds) => {
  const fancier = await signUp(server);
  const added = [];
  for (const bird of birds) added.push(await addBird(fancier, bird));
  await openAppAs(fancier);
  await openTab('My Loft');
  return { fancier, birds: added };
};

test('search ignores case and separators', async () => {
  await openLoft({ ring: 'TN-24-0117' }, { ring: 'GB-21-F10234' });
  await fill({ 'Search by ring': 'gb 21/f1' });
  await waitFor(() => expect(screen.queryByText('TN-24-0117')).toBeNull());
  await see('GB-21-F10234');
});

test('a parent in the loft is a link, and an edit shows on going back', async () => {
  await openLoft(
    { ring: 'CHICK-1', sireRing: 'SIRE-1', damRing: 'DAM-1' },
    { ring: 'SIRE-1', colour: 'Mealy' },
  );
  await press(/CHICK-1/);
  await see('Dam, not in your loft');
  await press(/SIRE-1/);
  await see('Mealy');
  await press('Edit bird');
  await fill({ Colour: 'Red chequer' });
  await press('Save bird');
  await see('Red chequer');
});

test("the server's refusal shows at its field, and leaving asks first", async () => {
  await openLoft({ ring: 'NHPA15-2041' });
  await press('Add a bird');
  await fill({ 'Ring number': 'nhpa15 2041', Colour: 'Blue', 'Year of birth': '2015' });
  await press('Save bird');
  await see(/already/);
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Ring number')).toHaveDisplayValue('NHPA15-2041');
});

test('a bird with an active entry cannot be deleted until it is withdrawn', async () => {
  const { fancier, birds } = await openLoft({ ring: 'RACER-1' });
  const race = await openRace(fancier, await createClub(fancier));
  const { items } = await ok(enrol(fancier, race, birds));
  await press(/RACER-1/);
  await see('Sample Race');
  await press('Edit bird');
  await press('Delete bird');
  await press('Yes, delete');
  await see(/entered|entry/);

  await ok(fancier.delete(`/entries/${items[0].id}`));
  await press('Yes, delete');
  await see('No birds yet');
});

test("saving and adding another keeps the year and the ring's prefix, and nothing else", async () => {
  const { fancier } = await openLoft();
  await press('Add a bird');
  await fill({
    'Ring number': 'tn ௨௪ 0117',
    Colour: 'Blue',
    'Year of birth': '२०२४',
    "Sire's ring (optional)": 'SIRE-1',
  });
  await press('Save and add another');
  await see('Saved TN-24-0117. Add the next bird.');
  expect(screen.getByLabelText('Ring number')).toHaveDisplayValue('TN-24-');
  expect(screen.getByLabelText('Colour')).toHaveDisplayValue('');

  await fill({ 'Ring number': 'TN-24-0118', Colour: 'Mealy' });
  await press('Save bird');
  await see('2 birds');
  expect((await ok(fancier.get('/birds'))).items).toMatchObject([
    { ring: 'TN-24-0117', birthYear: 2024, sireRing: 'SIRE-1' },
    { ring: 'TN-24-0118', birthYear: 2024, sireRing: null },
  ]);
});

test('a future year and one bird as both parents are refused at their fields', async () => {
  await openLoft();
  await press('Add a bird');
  await fill({ 'Ring number': 'TN-1', Colour: 'Blue', 'Year of birth': '2099' });
  await press('Save bird');
  await see('The year of birth cannot be after 2027.');
  await fill({ "Sire's ring (optional)": 'HEN-1', "Dam's ring (optional)": 'hen 1' });
  await press('Save bird');
  await see("The dam's ring must differ from the sire's.");
});

test('a history says "No result" only once the race is over', async () => {
  const { fancier, birds } = await openLoft({ ring: 'RACER-1' });
  const race = await openRace(fancier, await createClub(fancier));
  await ok(enrol(fancier, race, birds));
  for (const [time, words] of [
    ['06:30', 'Entered, not flown yet'],
    ['08:00', 'Race under way'],
    ['19:00', 'No result'],
  ]) {
    await timeIs(at(time));
    await press(/RACER-1/);
    await see(words);
    await press('Back');
  }
  await ok(fancier.post(`/races/${race.id}/cancellation`, { reason: 'Fog' }));
  await press(/RACER-1/);
  await see('Race cancelled');
});
