import { randomUUID } from 'node:crypto';
import { ADMIN, FANCIER, RIVALS } from '../../server/src/demo/people.js';
import { addSampleSeason } from '../../server/src/demo/season.js';
import {
  addBird,
  clientOf,
  createClub,
  enrol,
  joinClub,
  ok,
  openRace,
  PASSWORD,
  raceBody,
  signUp,
} from '../../server/test/support/api.js';
import { DAY, HOUR, MINUTE } from '#rules';

// Each gives { fancier, admin, club, open, live, closed }, all of it sample data. One with birds
// also gives a `waiting` arrival of `live`, which is basketed and sealed.

const LONG_NAME =
  'Sample Fancier Venkatanarasimharajuvaripeta-Müller of the Eastern Coastal Federation';
const TAMIL_NAME = 'மாதிரி புறா வளர்ப்பாளர் செந்தில்குமரன்';

const LONG_SEAL = 'WWWW-2027-MMMMM-4821';

const signedIn = async (server, { login }) => {
  const { token, user } = await ok(
    clientOf(server).post('/sessions', { login, password: PASSWORD }),
  );
  return { ...clientOf(server, token), ...user, login };
};

const withRaces = async (people, club) => {
  const { items } = await ok(people.admin.get(`/clubs/${club.id}/races`));
  return { ...people, club, ...Object.fromEntries(items.map((race) => [race.status, race])) };
};

const daysAhead = (days) => ({
  startAt: Date.now() + days * DAY,
  endAt: Date.now() + days * DAY + 6 * HOUR,
});

const empty = async (server) => {
  const admin = await signUp(server, { login: ADMIN.login, displayName: 'Sample Admin' });
  const club = await createClub(admin);
  for (const days of [-2, -1 / 24, 2]) {
    const times = daysAhead(days);
    server.set({ fixedTime: times.startAt - HOUR });
    await openRace(admin, club, times);
  }
  server.reset();
  const fancier = await joinClub(admin, club, await signUp(server, { login: FANCIER.login }));
  return withRaces({ fancier, admin }, club);
};

const typical = async (server) => {
  await addSampleSeason(server.context);
  const [fancier, admin] = [await signedIn(server, FANCIER), await signedIn(server, ADMIN)];
  const season = await withRaces({ fancier, admin }, (await ok(admin.get('/me/clubs'))).items[0]);
  const [waiting] = (await ok(admin.get(`/races/${season.live.id}/review`))).items;
  return { ...season, waiting };
};

const crowded = async (server) => {
  const season = await typical(server);
  const { fancier, admin, club, live } = season;
  const { db } = server.context;
  await db.write(async (trx) => {
    await trx.updateTable('users').set({ displayName: TAMIL_NAME, loftName: TAMIL_NAME }).execute();
    await trx
      .updateTable('users')
      .set({ displayName: LONG_NAME })
      .where('id', '=', fancier.id)
      .execute();
    await trx.updateTable('basketings').set({ seal: LONG_SEAL }).execute();
    await trx
      .updateTable('clubs')
      .set({ name: `Sample ${TAMIL_NAME} and District Homing Society` })
      .execute();
    await trx
      .updateTable('races')
      .set({ name: 'Sample Combine Young Bird Memorial Classic from Villupuram Junction' })
      .execute();
  });

  const birds = [];
  for (let n = 100; n < 140; n += 1) {
    birds.push(
      await addBird(fancier, {
        ring: `WWWW-2024-MMMMMM-${n}`,
        colour: 'Dark chequer white flight pied',
      }),
    );
  }
  const categories = [
    'Old cocks and hens, east section',
    'இளம் புறாக்கள்',
    'Yearlings',
    'Nominated pairs',
  ].map((name, index) => ({ name, colour: ['#FF8A65', '#81C784', '#BA68C8', '#F06292'][index] }));
  const open = await ok(
    admin.put(`/races/${season.open.id}`, await widened(admin, season.open, categories)),
  );
  await ok(enrol(fancier, open, birds.slice(0, 12), open.categories.at(-1)));

  const second = { name: LONG_NAME, categories, startAt: Date.now() - HOUR, endAt: live.endAt };
  server.set({ fixedTime: second.startAt - HOUR });
  const busy = await openRace(admin, club, second);
  await ok(enrol(fancier, busy, birds));
  await basketOddly(server, season, busy, birds);
  server.reset();
  return { ...season, busy, byHand: await enterByHand(season) };
};

/** A loft half basketed, and beside it a pin that moved far away and a ring entered twice. */
const basketOddly = async (server, { admin }, race, birds) => {
  for (const { id } of birds.slice(0, 20)) {
    await ok(admin.put(`/races/${race.id}/basketing/${id}`, { seal: LONG_SEAL }));
  }
  const mover = await signedIn(server, RIVALS[0]);
  const profile = { displayName: LONG_NAME, loftName: TAMIL_NAME, loft: { lat: 13.9, lng: 80.1 } };
  await ok(mover.put('/me', profile));
  await ok(enrol(mover, race, [await addBird(mover, { ring: birds[0].ring })]));
};

const enterByHand = async ({ admin, fancier, live }) => {
  const entry = (await ok(fancier.get(`/races/${live.id}/entries`))).items.at(-1);
  const typed = { ntpTime: Date.now() - MINUTE, witness: LONG_NAME, reason: 'Flat battery' };
  return ok(admin.post(`/entries/${entry.id}/manual-arrival`, { id: randomUUID(), ...typed }));
};

const widened = async (admin, { id }, categories) => {
  const race = await ok(admin.get(`/races/${id}`));
  return { ...race, categories: [...race.categories, ...raceBody({ categories }).categories] };
};

export const SEASONS = { empty, typical, crowded };
