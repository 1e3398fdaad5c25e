import { MINUTE } from '#rules';
import { at } from '../server/test/support/api.js';
import { allPages } from '../server/test/support/arrivals.js';
import { createAdmin } from './admin.js';
import { foundClub } from './club.js';
import { submitPreviews, waitAtLoft } from './fancier.js';
import { planMishaps, WELL } from './mishaps.js';
import { checkDelivery, checkSentUnaided } from './oracle/delivery.js';
import { checkFlags } from './oracle/flags.js';
import { checkResults } from './oracle/results.js';
import { openApp } from './world/app.js';
import { createRandom } from './world/random.js';
import { connectServer } from './world/server.js';
import { createTime } from './world/time.js';

const TIME_TO_SEND_MS = 15 * MINUTE;

const createWorld = (standIn, seed) => {
  const time = createTime(at('06:00'));
  standIn.context.clock.now = time.now;
  const world = {
    ...connectServer(standIn.app, time),
    time,
    random: createRandom(seed),
    fanciers: [],
    phones: [],
    presses: [],
    ownerOfToken: new Map(),
    counts: {},
    faults: [],
    count: (name, amount = 1) => {
      world.counts[name] = (world.counts[name] ?? 0) + amount;
    },
    fail: (error) => world.faults.push(error.stack),
  };
  return world;
};

/** Each user of the phone opens the app on it once more. Gives what is then left in their outboxes. */
const emptyPhone = async (world, phone) => {
  const left = [];
  for (const fancier of world.fanciers.filter(({ id }) => phone.users.has(id))) {
    const app = openApp(world, phone);
    await app.signIn(fancier);
    await world.time.sleep(MINUTE);
    await submitPreviews(world, app.run);
    await world.time.sleep(TIME_TO_SEND_MS);
    left.push(...app.run.captures.map((capture) => ({ ...capture, phone })));
  }
  return left;
};

const story = async (world) => {
  const { time, random, phones } = world;
  const { race, households, ...club } = await foundClub(world);
  const admin = createAdmin(world, club.admin, race);
  households.forEach((household) => planMishaps(world, household));
  await Promise.all([admin.runRace(), ...households.map((it) => waitAtLoft(world, it))]);
  await time.sleep(random.span(MINUTE, 180 * MINUTE));

  // The network heals without a word to the phones.
  world.healed = true;
  phones.forEach((phone) => Object.assign(phone, WELL, { link: 'healed' }));
  await time.sleep(TIME_TO_SEND_MS);
  const unaided = checkSentUnaided(phones);
  const left = (await Promise.all(phones.map((phone) => emptyPhone(world, phone)))).flat();
  await admin.reviewQueue(1);

  const lists = await Promise.all(world.fanciers.map((it) => allPages(it, '/me/arrivals')));
  const tables = await Promise.all(race.categories.map(admin.readResults));
  const outcome = { ...world, ...admin, race, left, tables, arrivals: lists.flat() };
  world.count('saved', world.presses.filter(({ saved }) => saved).length);
  world.count('records', outcome.arrivals.length);
  world.count('parked', left.length);
  world.count('ranked', tables.flatMap(({ items }) => items).length);
  outcome.arrivals
    .flatMap(({ flags }) => flags)
    .forEach(({ name }) => world.count(`flag: ${name}`));
  return [...checkDelivery(outcome), ...unaided, ...checkFlags(outcome), ...checkResults(outcome)];
};

/** Plays one seed's race day, and gives { seed, faults, counts }. */
export const playRaceDay = async (standIn, seed) => {
  const world = createWorld(standIn, seed);
  const found = await world.time.tell(() => story(world)).catch((error) => [error.stack]);
  return { seed, faults: [...found, ...world.faults, ...world.diary.faults], counts: world.counts };
};
