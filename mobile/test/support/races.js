import { raceDay } from '../../../server/test/support/arrivals';
import {
  act,
  addBird,
  at,
  fill,
  ok,
  openAppAs,
  openTab,
  pickDateTime,
  press,
  screen,
  server,
} from './index';

export const setUpRace = (race) => raceDay(server, race);

export const openRacesAs = async (user) => {
  const app = await openAppAs(user);
  await press(/Sample Club/);
  await openTab('Races');
  return app;
};

/** Signs in and reaches Sample Race as a member would: by Home, the club and its Races tab. */
export const openRaceAs = async (user) => {
  const app = await openRacesAs(user);
  await press(/Sample Race/);
  await screen.findByRole('heading', { name: 'Categories' });
  return app;
};

/** From the Races tab, fills in a race with one category. `typed` changes any text field. */
export const typeNewRace = async (typed) => {
  await press('New race');
  await fill({
    'Race name': 'Sample Race',
    'Liberation point': '12.183378, 80.2707',
    'Category name': 'Old birds',
    'Limit per member': '5',
    'Total limit': '200',
    ...typed,
  });
  await pickDateTime('Start', at('07:00'));
  await pickDateTime('End', at('18:00'));
};

export const addBirds = (owner, ...rings) =>
  Promise.all(rings.map((ring) => addBird(owner, { ring })));

/** The app carries on loading while a test asks the server. */
const read = (user, path) => act(() => ok(user.get(path)));

export const enteredRings = async (owner, race) =>
  (await read(owner, `/races/${race.id}/entries`)).items.map(({ ring }) => ring);

export const storedRace = (user, { id }) => read(user, `/races/${id}`);

export const newestRace = async (admin, club) =>
  storedRace(admin, (await read(admin, `/clubs/${club.id}/races`)).items[0]);
