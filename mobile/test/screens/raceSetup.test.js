import { DAY, LIMITS } from '@pigeon-race/rules';
import { SWATCHES, unusedColour } from '../../src/features/races/categoryColours';
import {
  act,
  at,
  choose,
  createClub,
  enterBird,
  fill,
  LIBERATION,
  ok,
  phone,
  pickDateTime,
  press,
  raceBody,
  screen,
  see,
  server,
  signUp,
  timeIs,
} from '../support';
import { loseNextReply } from '../support/lostReply';
import {
  newestRace,
  openRaceAs,
  openRacesAs,
  setUpRace,
  storedRace,
  typeNewRace,
} from '../support/races';

const TWO_CATEGORIES = { categories: [{}, { name: 'Young birds', colour: '#4d9fff' }] };

const button = (name) => screen.queryByRole('button', { name });

const newClub = async () => {
  const admin = await signUp(server);
  return { admin, club: await createClub(admin) };
};

const fillNewRace = async (typed) => {
  const { admin, club } = await newClub();
  await openRacesAs(admin);
  await see('No races yet');
  await typeNewRace(typed);
  return () => newestRace(admin, club);
};

const openDraft = async () => {
  const { admin, club } = await newClub();
  await ok(admin.post(`/clubs/${club.id}/races`, raceBody()));
  await openRaceAs(admin);
};

test.each([
  [' (12.5, 80.25) ', '10 5 2'],
  ['12°30′00″N 80°15′00″E', '10,5,2'],
  ['12,5 80,25', ' 10, 5 2, '],
])('the point %s and the ladder "%s" are read as typed', async (point, ladder) => {
  const saved = await fillNewRace({ 'Liberation point': point, 'Points ladder': ladder });
  await press('Save race');
  await see('12.500000, 80.250000');
  expect(await saved()).toMatchObject({
    liberation: { lat: 12.5, lng: 80.25 },
    categories: [{ pointsLadder: [10, 5, 2] }],
  });
});

test('each mistake is named, what was typed stays, and the mended form saves', async () => {
  await fillNewRace({ 'Liberation point': '12,5,80,25', 'Points ladder': '1,000 500' });
  await pickDateTime('End', at('06:30'));
  await press('Add a category');
  await fill({ 'Category name': 'Old birds', 'Points ladder': '3 2 1' }, 1);
  await press('Save race');
  await see(/The commas could be decimal marks/);
  await see(/"1,000" could be one number or two/);
  await see('The end must be after the start.');
  await see('Another category has this name.');
  await see(/^Not saved/);
  expect(screen.getByLabelText('Liberation point')).toHaveDisplayValue('12,5,80,25');

  await fill({ 'Liberation point': '12.5, 80.25' });
  await pickDateTime('End', at('18:00'));
  await press('Remove category 1');
  await press('Save race');
  await see('3, 2, 1');
});

test('a race that cannot be sent keeps its form, and leaving asks first', async () => {
  await fillNewRace();
  await act(async () => phone.setOnline(false));
  await press('Save race');
  await see(/Cannot reach the server/);
  await press('Back');
  await press('Keep editing');
  await act(async () => phone.setOnline(true));
  await press('Save race');
  await see('Draft');
});

test('a colour is chosen by its name, and a new category takes one that is free', async () => {
  const saved = await fillNewRace();
  await press('Colour: Yellow');
  await choose('Green');
  await press('Add a category');
  await fill({ 'Category name': 'Young birds' }, 1);
  await press('Save race');
  await see('Draft');
  expect((await saved()).categories.map(({ colour }) => colour)).toEqual(['#2ED573', '#FFCC00']);
});

test('the largest race can give every category its own colour', () => {
  const categories = [];
  while (categories.length < LIMITS.categories) {
    categories.push({ colour: unusedColour(categories).toLowerCase() });
  }
  expect(new Set(categories.map(({ colour }) => colour)).size).toBe(SWATCHES.length);
});

test('an entry locks the liberation point and its category, and the rest can be edited', async () => {
  const { admin, fancier, race } = await setUpRace(TWO_CATEGORIES);
  await enterBird(fancier, race);
  await enterBird(fancier, race);
  await openRaceAs(admin);
  await press('Edit race');
  expect(await screen.findByLabelText('Liberation point')).toBeDisabled();
  expect(button('Remove category 1')).toBeNull();

  await fill({ 'Race name': 'Sample Derby', 'Total limit': '1' });
  await press('Remove category 2');
  await press('Save race');
  await see('This category already has 2 entries.');
  await fill({ 'Total limit': '50' });
  await press('Save race');
  await see('2 of 50');
  expect(await storedRace(admin, race)).toMatchObject({
    name: 'Sample Derby',
    liberation: LIBERATION,
    categories: [{ id: race.categories[0].id }],
  });
});

test('an entry made during an edit saves its category, and puts the point back', async () => {
  const { admin, fancier, race } = await setUpRace(TWO_CATEGORIES);
  await openRaceAs(admin);
  await press('Edit race');
  await fill({ 'Liberation point': '11, 79' });
  await press('Remove category 2');
  await act(() => enterBird(fancier, race, race.categories[1]));
  await press('Save race');
  await screen.findByDisplayValue('12.183378, 80.270700');
  await press('Save race');
  await see('Young birds has entries, so it cannot be removed.');
});

test('a draft whose start has passed says why it cannot be published', async () => {
  await openDraft();
  await timeIs(at('07:30'));
  await press('Publish');
  await see('The start has passed, so nobody could enrol. Move it later.');
});

test('a draft is deleted after a question', async () => {
  await openDraft();
  await press('Delete draft');
  await press('Yes, delete');
  await see('No races yet');
});

test('a race is copied as a new draft, with its categories and ladders', async () => {
  const { admin, club, race } = await setUpRace({
    reportWithinMin: 15,
    categories: [{ pointsLadder: [30, 20, 10] }, { name: 'Young birds', colour: '#4d9fff' }],
  });
  await openRaceAs(admin);
  await press('Copy race');
  await fill({ 'Race name': 'Sample Derby', 'Liberation point': '11.5, 79.5' });
  await pickDateTime('Start', at('07:00') + 7 * DAY);
  await pickDateTime('End', at('18:00') + 7 * DAY);
  await press('Save race');
  await see('Draft');
  const copy = await newestRace(admin, club);
  expect(copy).toMatchObject({
    name: 'Sample Derby',
    reportWithinMin: 15,
    categories: [{ pointsLadder: [30, 20, 10] }, { name: 'Young birds' }],
  });
  expect(copy.categories[0].id).not.toBe(race.categories[0].id);
  expect((await storedRace(admin, race)).name).toBe('Sample Race');
});

test('a rising ladder is asked about, once', async () => {
  const saved = await fillNewRace({ 'Points ladder': '2, 5, 10' });
  await press('Save race');
  await see(/^In Old birds, a slower bird would get more points/);
  await press('Change it');
  await press('Save race');
  await press('Save as it is');
  await press('Edit race');
  await fill({ 'Report within (minutes)': '10' });
  await press('Save race');
  await see('10 min');
  expect((await saved()).categories[0].pointsLadder).toEqual([2, 5, 10]);
});

test('the form says where the point lies from my loft', async () => {
  await fillNewRace();
  await see('100 km south of your loft');
});

test("an open form undoes neither another admin's date nor their category", async () => {
  const { admin, race } = await setUpRace();
  await openRaceAs(admin);
  await press('Edit race');
  await fill({ 'Race name': 'Sample Derby', 'Total limit': '50' });
  const theirs = { startAt: at('07:00') + DAY, endAt: at('18:00') + DAY };
  const categories = [...race.categories, raceBody(TWO_CATEGORIES).categories[1]];
  await act(() => ok(admin.put(`/races/${race.id}`, { ...race, ...theirs, categories })));
  await see(/This was changed elsewhere/);
  await press('Save race');
  await see('0 of 50');
  expect(await storedRace(admin, race)).toMatchObject({
    ...theirs,
    name: 'Sample Derby',
    categories: [{ maxTotal: 50 }, { name: 'Young birds' }],
  });
});

test('a draft saved again after a lost reply has no twin', async () => {
  await fillNewRace();
  loseNextReply(/races$/);
  await press('Save race');
  await see(/Cannot reach the server/);
  await fill({ 'Race name': 'Sample Derby' });
  await press('Save race');
  await see('Draft');
  await press('Back');
  await see('Sample Derby');
  expect(screen.getAllByText('Draft')).toHaveLength(1);
});
