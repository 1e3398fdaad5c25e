import {
  addBird,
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
