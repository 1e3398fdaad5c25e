import { TextInput } from 'react-native';
import { allPages, northOf, raceDay } from '../../../server/test/support/arrivals';
import {
  at,
  enrol,
  enterBird,
  fill,
  fireAt,
  LOFT,
  ok,
  openRace,
  press,
  refused,
  screen,
  see,
  server,
  tick,
  waitFor,
} from '../support';
import { addBirds } from '../support/races';
import { meanwhile, openRaceScreenAs, storedOnPhone } from '../support/review';

const RINGS = ['TN-24-0117', 'TN-24-0118', 'TN-24-0250'];
const FIND = 'Find a ring by a few digits';
const SEAL = 'K-4821';

let day;
let entries;

beforeEach(async () => {
  day = await raceDay(server);
  await ok(enrol(day.fancier, day.race, await addBirds(day.fancier, ...RINGS)));
  entries = (await ok(day.fancier.get(`/races/${day.race.id}/entries`))).items;
});

const openLofts = () => openRaceScreenAs(day.admin, day.race, 'basketing');

const openLoft = (owner = day.fancier) =>
  openRaceScreenAs(day.admin, day.race, `basketing/${owner.id}`);

const pressEnterIn = (label) => fireAt(() => screen.getByLabelText(label), 'submitEditing');

const sealOf = (ring) => `Seal of ${ring}`;

const basketed = async () =>
  (await meanwhile(allPages(day.admin, `/races/${day.race.id}/basketing`)))
    .filter((bird) => bird.basketed)
    .map(({ ring, sealed }) => [ring, sealed]);

const sealOnCardOf = async (ring) => {
  const entry = entries.find((it) => it.ring === ring);
  return (await meanwhile(day.arrive(entry, '08:20').then(day.card))).seal;
};

test('a marker finds a ring by its digits, ticks it, seals it, and is ready for the next', async () => {
  const { store } = await openLofts();
  await see('0 of 3 basketed · 0 sealed');
  await press(/Sample Fancier/);
  await screen.findByRole('checkbox', { name: RINGS[0] });

  await fill({ [FIND]: '011' });
  await pressEnterIn(FIND);
  expect(screen.queryByLabelText(/^Seal of/)).toBeNull();
  await fill({ [FIND]: '118' });
  await pressEnterIn(FIND);
  await fill({ [sealOf(RINGS[1])]: SEAL });
  TextInput.prototype.focus.mockClear();
  await pressEnterIn(sealOf(RINGS[1]));

  await waitFor(() => expect(screen.queryByLabelText(/^Seal of/)).toBeNull());
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText(FIND)).toHaveDisplayValue('');
  await tick(RINGS[2]);
  await see('2 of 3 basketed · 1 sealed');

  expect(screen.queryByDisplayValue(SEAL)).toBeNull();
  expect(storedOnPhone() + JSON.stringify(store.getState())).not.toContain(SEAL);
  expect(await basketed()).toEqual([
    [RINGS[1], true],
    [RINGS[2], false],
  ]);
  expect(await sealOnCardOf(RINGS[1])).toBe(SEAL);
});

test('a failed save keeps the seal and names the bird, and saving again does both', async () => {
  await openLoft();
  await screen.findByRole('checkbox', { name: RINGS[0] });
  await meanwhile(server.set({ failing: true }));
  await tick(RINGS[0]);
  await see(/^Not basketed: TN-24-0117\./);
  await fill({ [sealOf(RINGS[0])]: SEAL });
  await press('Save the seal');
  await see(/^The seal is not saved\./);
  expect(screen.getByLabelText(sealOf(RINGS[0]))).toHaveDisplayValue(SEAL);

  await meanwhile(server.set({ failing: false }));
  await press('Save the seal');
  await see('1 of 3 basketed · 1 sealed');
  expect(screen.queryByText(/^Not basketed/)).toBeNull();
  expect(await sealOnCardOf(RINGS[0])).toBe(SEAL);
});

test('a half-typed seal is not lost to another bird or to Back, and a long one is refused', async () => {
  await openLoft();
  await tick(RINGS[0]);
  await fill({ [sealOf(RINGS[0])]: '4'.repeat(21) });
  expect(screen.getByRole('checkbox', { name: RINGS[1] })).toBeDisabled();
  await press('Back');
  await press('Keep editing');
  await press('Save the seal');
  await see(/20 characters/);

  await press('Cancel the seal');
  await tick(RINGS[1]);
  await see('2 of 3 basketed · 0 sealed');
});

test('a whole loft is ticked at once, sealed afterwards, and one bird is taken out', async () => {
  await openLoft();
  await press('Tick the whole loft');
  await see('Basket 3 birds of Sample Fancier?');
  await press('Basket them');
  await press(`Seal ${RINGS[0]}`);
  await fill({ [sealOf(RINGS[0])]: SEAL });
  await press('Save the seal');
  await see('3 of 3 basketed · 1 sealed');

  await tick(RINGS[0]);
  await see('Its seal is forgotten too.');
  await press('Take it out');
  await see('2 of 3 basketed · 0 sealed');
  expect((await basketed()).map(([ring]) => ring)).toEqual(RINGS.slice(1));
});

test('entries are closed, and reopened', async () => {
  const late = await addBirds(day.fancier, 'TN-24-0999');
  await openLofts();
  await press('Close entries');
  await see('Entries are closed.');
  await meanwhile(refused(enrol(day.fancier, day.race, late), 409));

  await press('Reopen entries');
  await see('Entries are open.');
  await meanwhile(ok(enrol(day.fancier, day.race, late)));
  await see('0 of 4 basketed · 0 sealed');
});

test('a ring entered twice and an outlying distance show, and a loft is found by name', async () => {
  const copier = await day.rival();
  await ok(enrol(copier, day.race, await addBirds(copier, 'TN240117')));
  await day.rival(101_000);
  await day.rival(99_000);
  const far = await day.rival(400_000);
  await ok(far.put('/me', { displayName: 'Sample Outlier', loftName: 'Far', loft: far.loft }));
  await openLofts();
  await see('1 ring also entered by another loft');

  await fill({ 'Search by fancier or loft': 'outlier' });
  await waitFor(() => expect(screen.queryByText('Sample Fancier')).toBeNull());
  await see('Its distance is unlike the others');
});

test('a moved pin shows how far, and one tap confirms it', async () => {
  const loft = northOf(LOFT, 18_000);
  await ok(day.fancier.put('/me', { displayName: 'Sample Fancier', loftName: 'Moved', loft }));
  const race = await openRace(day.admin, day.club, { startAt: at('19:00'), endAt: at('23:00') });
  await enterBird(day.fancier, race);
  await openRaceScreenAs(day.admin, race, 'basketing');

  await see('The pin has moved 18,000 m since their last race.');
  await press('Confirm the pin of Sample Fancier');
  await waitFor(() => expect(screen.queryByText(/^The pin has moved/)).toBeNull());
  const { items } = await meanwhile(ok(day.admin.get(`/races/${race.id}/lofts`)));
  expect(items).toMatchObject([{ movedM: null }]);
});

test('a marker is warned of the flags for their own loft and for a started race', async () => {
  await day.enter(day.admin);
  await day.setTime('07:30');
  await openLoft(day.admin);
  await see(/flagged "own basketing"/);
  await see(/flagged "basketed late"/);
});

test('a cancelled race shows its basketing, and offers no change', async () => {
  await ok(day.admin.post(`/races/${day.race.id}/cancellation`, { reason: 'Storm' }));
  await openLoft();
  await see('This race is cancelled, so its basketing is fixed.');
  expect(await screen.findByRole('checkbox', { name: RINGS[0] })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Tick the whole loft' })).toBeNull();
});

test('a member is turned away', async () => {
  await openRaceScreenAs(day.fancier, day.race, 'basketing');
  await see("Only the club's admins can do this");
});
