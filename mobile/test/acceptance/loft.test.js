import {
  closeApp,
  fill,
  ok,
  openApp,
  openAppAs,
  openTab,
  phone,
  pickOption,
  press,
  screen,
  see,
  server,
  signUp,
  waitFor,
} from '../support';

const openBirdForm = async () => {
  const fancier = await signUp(server);
  await openAppAs(fancier);
  await openTab('My Loft');
  await press('Add a bird');
  return fancier;
};

test('acceptance 01: a new bird appears in My Loft and survives a restart', async () => {
  const fancier = await openBirdForm();
  await fill({ 'Ring number': 'TN-24-0117', Colour: 'Blue bar', 'Year of birth': '2024' });
  await pickOption('Sex', 'Hen');
  await press('Save bird');
  await see('Blue bar · Hen · 2024');
  expect((await ok(fancier.get('/birds'))).items).toMatchObject([
    { ring: 'TN-24-0117', sex: 'hen', birthYear: 2024 },
  ]);

  closeApp();
  phone.setOnline(false);
  await openApp();
  await openTab('My Loft');
  await see('TN-24-0117');
  await see(/You are offline/);
});

test("acceptance 02: a sire with the bird's own ring is refused at that field", async () => {
  const fancier = await openBirdForm();
  await fill({
    'Ring number': 'TN-24-0117',
    Colour: 'Blue bar',
    'Year of birth': '2024',
    "Sire's ring (optional)": 'tn 24 0117',
  });
  await press('Save bird');
  await see("The sire's ring must differ from the bird's own.");
  await waitFor(() =>
    expect(screen.getByLabelText('Ring number')).toHaveDisplayValue('TN-24-0117'),
  );
  expect((await ok(fancier.get('/birds'))).total).toBe(0);
});
