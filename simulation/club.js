import { DAY, HOUR, MINUTE, SECOND } from '#rules';
import * as api from '../server/test/support/api.js';
import { openApp, putToSleep } from './world/app.js';
import { createPhone } from './world/phone.js';
import { somewhere } from './world/places.js';

const { at, ok } = api;

/** Some nights last into the morning's flock, so that birds and pauses fall inside them. */
const nightBefore = (random, daysAgo) => ({
  from: random.between(at('18:00'), at('19:30')) - (daysAgo + 1) * DAY,
  to: random.between(at('06:00'), at('08:45')) - daysAgo * DAY,
});

/** The birds always land on the same morning. A long or postponed race was set for earlier. */
export const planRace = (random) => {
  const endAt = at('00:00') + random.between(9, 11) * HOUR;
  const nightCount = random.pick([0, 0, 0, 0, 1, 1, 2]);
  const nights = [1, 0].slice(2 - nightCount).map((daysAgo) => nightBefore(random, daysAgo));
  if (nightCount > 0) return { startAt: at('15:00') - nightCount * DAY, endAt, nights, delayMs: 0 };
  const delayMs = random.pick([0, 0, 0, 0, 40 * MINUTE, DAY]);
  return { startAt: at('07:00') - delayMs, endAt: endAt - delayMs, nights, delayMs };
};

/** Adds to `world.entries`, and gives the ids of the birds. */
const enterBirds = async (world, fancier, race, count) => {
  const birds = [];
  while (birds.length < count) birds.push(await api.addBird(fancier));
  const inBoth = birds.filter(() => world.random.chance(0.3));
  for (const [index, entered] of [birds, inBoth].entries()) {
    if (entered.length === 0) continue;
    const { items } = await ok(api.enrol(fancier, race, entered, race.categories[index]));
    for (const { id: birdId } of entered) {
      const { id } = items.find((entry) => entry.birdId === birdId);
      world.entries.push({ id, birdId, userId: fancier.id, categoryId: race.categories[index].id });
    }
  }
  return birds.map(({ id }) => id);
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

/** A loft, its phone, and the one or two fanciers who share them. Some set their pin badly. */
const settleHousehold = async (world, { admin, club, race }, size) => {
  const { random } = world;
  const distanceM = random.between(80_000, 120_000) * (1 + 3 * race.nights.length);
  const loft = somewhere(random, api.LIBERATION, distanceM);
  const birds = [];
  for (let left = size; left > 0; left -= 1) {
    const pin = random.chance(0.25) ? somewhere(random, loft, random.span(60, 3000)) : loft;
    const user = await api.joinClub(admin, club, await api.signUp(world.server, { loft: pin }));
    const birdIds = await enterBirds(world, user, race, random.between(1, 3));
    const fancier = { ...user, loft, pin, birdIds };
    world.fanciers.push(fancier);
    birds.push(...birdIds.map((birdId) => ({ fancier, birdId })));
  }
  const phone = Object.assign(createPhone(world), { loft });
  world.phones.push(phone);
  await openApp(world, phone).signIn(birds[0].fancier);
  if (race.startAt < at('00:00')) world.time.later(MINUTE, () => putToSleep(world, phone));
  return { phone, landings: planLandings(world, birds) };
};

/** A club with an open race of two categories, and two lofts. */
export const foundClub = async (world, { startAt, endAt, nights }) => {
  const { random } = world;
  const admin = await api.signUp(world.server);
  const club = await api.createClub(admin);
  const race = await api.openRace(admin, club, {
    ...{ startAt, endAt, nights },
    categories: [{}, { name: 'Hens', colour: '#2ED573', startOffsetMin: random.pick([0, 10, 60]) }],
  });
  if (nights.length > 0) world.count('race with nights');
  const households = [];
  for (const size of [1, random.pick([1, 2])]) {
    households.push(await settleHousehold(world, { admin, club, race }, size));
  }
  return { admin, race, households };
};
