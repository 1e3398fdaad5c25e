import { MINUTE, SECOND } from '#rules';
import * as api from '../server/test/support/api.js';
import { northOf } from '../server/test/support/arrivals.js';
import { openApp } from './world/app.js';
import { createPhone } from './world/phone.js';

const { at, ok } = api;

const enterBirds = async ({ random }, fancier, race, count) => {
  const birds = [];
  while (birds.length < count) birds.push(await api.addBird(fancier));
  await ok(api.enrol(fancier, race, birds));
  const inBoth = birds.filter(() => random.chance(0.3));
  if (inBoth.length > 0) await ok(api.enrol(fancier, race, inBoth, race.categories[1]));
  return birds;
};

/** Birds come in flocks, and now and then one is clocked twice. */
const planLandings = ({ random }, birds) => {
  const landings = [];
  for (const bird of [...birds, ...birds.filter(() => random.chance(0.08))]) {
    const inFlock = landings.length > 0 && random.chance(0.4);
    const alone = random.chance(0.06) ? [at('07:00'), at('11:00')] : [at('07:55'), at('09:15')];
    const when = inFlock
      ? landings.at(-1).at + random.span(SECOND, MINUTE)
      : random.between(...alone);
    landings.push({ ...bird, at: when });
  }
  return landings.sort((a, b) => a.at - b.at);
};

/** A loft, its phone, and the one or two fanciers who share them. */
const settleHousehold = async (world, { admin, club, race }, size) => {
  const { random } = world;
  const distanceM = random.between(80_000, 120_000);
  const loft = northOf(api.LIBERATION, distanceM);
  const birds = [];
  for (let left = size; left > 0; left -= 1) {
    const user = await api.joinClub(admin, club, await api.signUp(world.server, { loft }));
    const fancier = { ...user, distanceM };
    world.fanciers.push(fancier);
    const entered = await enterBirds(world, fancier, race, random.between(1, 3));
    birds.push(...entered.map(({ id }) => ({ fancier, birdId: id })));
  }
  const phone = Object.assign(createPhone(world), { loft });
  world.phones.push(phone);
  await openApp(world, phone).signIn(birds[0].fancier);
  return { phone, landings: planLandings(world, birds) };
};

/** A club with an open race of two categories, and two lofts. */
export const foundClub = async (world) => {
  const { random } = world;
  const admin = await api.signUp(world.server);
  const club = await api.createClub(admin);
  const race = await api.openRace(admin, club, {
    endAt: random.between(9, 11) * 60 * MINUTE + at('00:00'),
    categories: [{}, { name: 'Hens', colour: '#2ED573', startOffsetMin: random.pick([0, 10, 60]) }],
  });
  const households = [];
  for (const size of [1, random.pick([1, 2])]) {
    households.push(await settleHousehold(world, { admin, club, race }, size));
  }
  return { admin, race, households };
};
