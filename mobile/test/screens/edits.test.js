import {
  act,
  addBird,
  fill,
  LIBERATION,
  ok,
  openAppAs,
  openTab,
  phone,
  press,
  screen,
  see,
  server,
  signUp,
  startLine,
  waitFor,
} from '../support';
import { openClubAs } from '../support/clubs';
import { loseNextReply } from '../support/lostReply';

const CHANGED = /^This was changed elsewhere/;
const NO_REPLY = /Cannot reach the server/;

const shows = (label, value) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(value));

const openProfile = async () => {
  const user = await signUp(server);
  await openAppAs(user);
  await openTab('Profile');
  await see('Sample Loft');
  const editElsewhere = (changes) =>
    ok(
      user.put('/me', {
        displayName: user.displayName,
        loftName: user.loftName,
        loft: user.loft,
        ...changes,
      }),
    );
  return { editElsewhere, stored: () => ok(user.get('/me')) };
};

test('a form opened from an old cache takes fresh data, so the loft does not move back', async () => {
  const { editElsewhere, stored } = await openProfile();
  await editElsewhere({ loft: LIBERATION });
  await press('Edit profile');
  await shows('Loft position', '12.183378, 80.270700');
  expect(screen.queryByText(CHANGED)).toBeNull();
  await fill({ 'Your name': 'Sample Renamed' });
  await press('Save profile');
  await see('Sample Renamed');
  expect(await stored()).toMatchObject({ displayName: 'Sample Renamed', loft: LIBERATION });
});

test('offline it opens on the cache, and takes up a change on reconnecting', async () => {
  const { editElsewhere } = await openProfile();
  await act(async () => phone.setOnline(false));
  await editElsewhere({ loftName: 'Sample Barn' });
  await press('Edit profile');
  await fill({ 'Your name': 'Sample Renamed' });
  await shows('Loft name', 'Sample Loft');
  await act(async () => phone.setOnline(true));
  await see(CHANGED);
  await shows('Loft name', 'Sample Barn');
  await shows('Your name', 'Sample Renamed');
  await press('Back');
  await see('Leave without saving?');
});

test('a position says how far it lies from the saved loft, and which way', async () => {
  await openProfile();
  await press('Edit profile');
  await fill({ 'Loft position': '-13.0827, 80.2707' });
  await see('2,909 km south of your saved loft');
});

test('a position says so when Location is switched off', async () => {
  await openProfile();
  await press('Edit profile');
  phone.locationOn = false;
  await press('Use where I am now');
  await see(/^Location is switched off/);
});

const openLoft = async (...birds) => {
  const user = await signUp(server);
  for (const bird of birds) await addBird(user, bird);
  await openAppAs(user);
  await openTab('My Loft');
  return { user, stored: async () => (await ok(user.get('/birds'))).items };
};

test('a stale save keeps what was typed, takes up the rest, and marks a clash', async () => {
  const { user, stored } = await openLoft({ ring: 'CHICK-1' });
  await press(/CHICK-1/);
  await press('Edit bird');
  await fill({ Colour: 'Mealy' });
  const [bird] = await stored();
  await ok(user.put(`/birds/${bird.id}`, { ...bird, colour: 'Red', damRing: 'DAM-1' }));
  await press('Save bird');
  await see(CHANGED);
  await see('This was also changed elsewhere. Saving keeps yours.');
  await shows("Dam's ring (optional)", 'DAM-1');
  expect(await stored()).toMatchObject([{ colour: 'Red' }]);

  await press('Save bird');
  await see('Mealy');
  expect(await stored()).toMatchObject([{ colour: 'Mealy', damRing: 'DAM-1' }]);
});

test.each([
  ['as it was', 'Blue'],
  ['retyped', 'Mealy'],
])('a bird whose reply was lost is saved once when sent again %s', async (_, colour) => {
  const { stored } = await openLoft();
  await press('Add a bird');
  await fill({ 'Ring number': 'TN-1', Colour: 'Blue', 'Year of birth': '2024' });
  loseNextReply(/birds$/);
  await press('Save bird');
  await see(NO_REPLY);
  expect(await stored()).toHaveLength(1);
  await fill({ Colour: colour });
  await press('Save bird');
  await see(`${colour} · Sex unknown · 2024`);
  expect(await stored()).toMatchObject([{ ring: 'TN-1', colour }]);
});

test("a champion is made once, and an edit keeps another admin's", async () => {
  const { admin, club } = await startLine(server);
  const stored = async () => (await ok(admin.get(`/clubs/${club.id}/champions`))).items;
  await openClubAs(admin, 'Champions');
  await press('Add a champion');
  await fill({ "Fancier's name": 'Sample Champion', Achievement: 'First' });
  await press('Choose photo');
  await screen.findByLabelText('The chosen photo');
  loseNextReply(/champions$/);
  await press('Save champion');
  await see(NO_REPLY);
  await press('Save champion');

  await press('Edit Sample Champion');
  await fill({ "Fancier's name": 'Sample Winner' });
  const [champion] = await stored();
  await ok(admin.put(`/champions/${champion.id}`, { ...champion, achievement: 'Ace' }));
  await act(async () => phone.setOnline(false));
  await act(async () => phone.setOnline(true));
  await see(CHANGED);
  await press('Save champion');
  await screen.findByRole('button', { name: 'Edit Sample Winner' });
  expect(await stored()).toMatchObject([{ fancierName: 'Sample Winner', achievement: 'Ace' }]);
});
