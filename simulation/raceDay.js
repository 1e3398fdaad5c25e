import { HOUR, MINUTE } from '#rules';
import { auditRace } from '../server/src/features/audit/service.js';
import { LIBERATION } from '../server/test/support/api.js';
import { allPages } from '../server/test/support/arrivals.js';
import { createAdmin } from './admin.js';
import { foundClub, planRace } from './club.js';
import { waitAtLoft } from './fancier.js';
import { planMishaps, WELL } from './mishaps.js';
import { submitWaiting } from './naming.js';
import { keepBooks } from './oracle/books.js';
import { checkDelivery, checkSentUnaided } from './oracle/delivery.js';
import { checkFlags } from './oracle/flags.js';
import { checkResults } from './oracle/results.js';
import { troubleServer } from './serverMishaps.js';
import { countOutcome } from './tally.js';
import { openApp } from './world/app.js';
import { createRandom } from './world/random.js';
import { connectServer } from './world/server.js';
import { createTime } from './world/time.js';

const TIME_TO_SEND_MS = 15 * MINUTE;

const createWorld = (standIn, random, start) => {
  const world = {
    time: createTime(start),
    random,
    fanciers: [],
    entries: [],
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
  return Object.assign(world, connectServer(standIn, world));
};

/** Each user of the phone opens the app on it once more. Gives what is then left in their outboxes. */
const emptyPhone = async (world, phone) => {
  const left = [];
  for (const fancier of world.fanciers.filter(({ id }) => phone.users.has(id))) {
    const app = openApp(world, phone);
    await app.signIn(fancier);
    await world.time.sleep(MINUTE);
    await submitWaiting(world, app.run);
    await world.time.sleep(TIME_TO_SEND_MS);
    left.push(...app.run.captures.map((capture) => ({ ...capture, phone })));
  }
  return left;
};

const story = async (world, plan) => {
  const { time, random, phones } = world;
  const { race, households, ...club } = await foundClub(world, plan);
  const admin = createAdmin(world, club.admin, race);
  households.forEach((household) => planMishaps(world, household));
  await Promise.all([
    troubleServer(world),
    admin.runRace(plan),
    ...households.map((it) => waitAtLoft(world, it)),
  ]);
  await time.sleep(random.span(MINUTE, 180 * MINUTE));

  // The network heals without a word to the phones.
  world.healed = true;
  phones.forEach((phone) => Object.assign(phone, WELL, { link: 'healed' }));
  await time.sleep(TIME_TO_SEND_MS);
  const unaided = checkSentUnaided(phones);
  const left = (await Promise.all(phones.map((phone) => emptyPhone(world, phone)))).flat();
  await admin.finishRace();

  const tables = await Promise.all(race.categories.map(admin.readResults));
  const lists = await Promise.all(world.fanciers.map((it) => allPages(it, '/me/arrivals')));
  const audit = await time.standStill(() => auditRace(world.context, race.id));
  const books = keepBooks(world, { ...plan, liberation: LIBERATION });
  const outcome = { ...world, books, race, left, tables, shown: lists.flat() };
  countOutcome(outcome);
  return [
    ...books.faults,
    ...checkDelivery(outcome),
    ...unaided,
    ...checkFlags(outcome),
    ...checkResults(outcome),
    ...audit.differences.map((difference) => `Audit: ${difference}`),
  ];
};

/** Plays one seed's race day, and gives { seed, faults, counts }. */
export const playRaceDay = async (standIn, seed) => {
  const random = createRandom(seed);
  const plan = planRace(random);
  const world = createWorld(standIn, random, plan.startAt - HOUR);
  const found = await world.time.tell(() => story(world, plan)).catch((error) => [error.stack]);
  return { seed, faults: [...found, ...world.faults], counts: world.counts };
};
