import { canClock, MINUTE, SECOND } from '#rules';
import { newPhoto } from '../server/test/support/arrivals.js';
import { pressOf, submitShot, submitWaiting, tileTapped } from './naming.js';
import { openApp, putToSleep } from './world/app.js';
import { sha256 } from './world/phone.js';

/** The fancier's own engine on that phone, or null if they cannot get in. An expired token will do. */
const pickUp = async (world, phone, fancier, which) => {
  const app = openApp(world, phone);
  const isTheirs = () => app.run?.userId === fancier.id;
  if (!isTheirs() || (!phone.session.token && world.random.chance(0.5))) await app.signIn(fancier);
  await world.time.sleep(world.random.span(SECOND / 2, 4 * SECOND));
  if (!isTheirs()) return null;
  await submitWaiting(world, app.run, which);
  return app.run;
};

/** `birdId` is the bird in the hand, and `bird` the tile that was picked first, if any. */
const photograph = async (world, phone, run, { fancier, birdId, race, bird }) => {
  const press = { fancier, birdId, race, phone, run, app: phone.app, said: bird ? [bird.id] : [] };
  const takePhoto = async (onShutter) => {
    await world.time.sleep(world.random.span(20, 200));
    if (phone.app.run !== run || !phone.awake) throw new Error('The camera has stopped.');
    const photo = newPhoto();
    const lastDiskTroubleAt = phone.lastDiskTroubleAt;
    Object.assign(press, phone.instant(), { sha256: sha256(photo), lastDiskTroubleAt });
    press.number = world.presses.push(press);
    onShutter();
    await world.time.sleep(world.random.span(50, 400));
    return photo;
  };
  const capture = await run.attempt(run.engine.shoot({ race, bird, takePhoto }));
  press.captureId ??= capture?.id;
  return capture;
};

/** Shoots with no bird picked, at times twice, and the second press may overlap the first. */
const shootUnnamed = async (world, phone, run, sighting) => {
  const delays = world.random.chance(0.15) ? [0, world.random.between(200, 600)] : [0];
  const shoot = (ms) => world.time.sleep(ms).then(() => photograph(world, phone, run, sighting));
  const captures = (await Promise.all(delays.map(shoot))).filter(Boolean);
  world.count('unnamed shot', captures.length);
  return captures[0];
};

const leavePreview = async (world, phone, run, capture) => {
  const { time, random } = world;
  const press = pressOf(world, capture);
  await time.sleep(
    random.chance(0.85) ? random.span(200, 3 * SECOND) : random.span(SECOND, 3 * MINUTE),
  );
  if (phone.app.run !== run) await pickUp(world, phone, press.fancier);
  else if (random.chance(0.08)) {
    press.retaken = true;
    await run.attempt(run.engine.discard(capture.id));
  } else if (random.chance(0.95)) {
    openApp(world, phone);
    await submitShot(world, run, capture);
  }
  return !press.retaken;
};

/** Gives false if the photo was not kept. */
const clockBird = async (world, phone, { fancier, birdId }) => {
  const { time, random } = world;
  const run = await pickUp(world, phone, fancier, { unnamedToo: false });
  const race = phone.cachedRaces?.userId === fancier.id && phone.cachedRaces.items[0];
  if (!run || !race || !canClock(race, time.now())) return true;

  const leaveCamera = phone.app.watchFixes(() => {});
  await time.sleep(random.span(200, 5 * SECOND));
  const sighting = { fancier, birdId, race };
  const bird = random.chance(0.5) ? tileTapped(world, sighting) : undefined;
  const capture = await (bird ? photograph : shootUnnamed)(world, phone, run, {
    ...sighting,
    bird,
  });
  leaveCamera();
  return capture && bird ? leavePreview(world, phone, run, capture) : Boolean(capture);
};

/** Clocks each bird as it lands, tries once more if need be, and names the shots in a lull. */
export const waitAtLoft = async (world, household) => {
  const { time, random } = world;
  for (const [index, landing] of household.landings.entries()) {
    await time.sleepUntil(landing.at);
    if (!(await clockBird(world, household.phone, landing))) {
      await clockBird(world, household.phone, landing);
    }
    const waitMs = (household.landings[index + 1]?.at ?? Infinity) - time.now();
    if (waitMs < 2 * MINUTE) continue;
    if (random.chance(0.8)) await pickUp(world, household.phone, landing.fancier);
    if (random.chance(0.7)) {
      await time.sleep(random.span(SECOND, MINUTE));
      putToSleep(world, household.phone);
    }
  }
};
