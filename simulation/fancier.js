import { canClock, MINUTE, SECOND } from '#rules';
import { newPhoto } from '../server/test/support/arrivals.js';
import { openApp, putToSleep } from './world/app.js';
import { sha256 } from './world/phone.js';

const pressOf = (world, { photoSha256 }) => world.presses.find((it) => it.sha256 === photoSha256);

const submit = async (world, run, capture) => {
  if (await run.attempt(run.engine.submit(capture.id))) pressOf(world, capture).saved = true;
};

/** The app reopens on any preview, and the fancier submits it. */
export const submitPreviews = async (world, run) => {
  for (const capture of run?.captures.filter(({ submitted }) => submitted === false) ?? []) {
    await submit(world, run, capture);
  }
};

/** The fancier's own engine on that phone, or null if they cannot get in. An expired token will do. */
const pickUp = async (world, phone, fancier) => {
  const app = openApp(world, phone);
  const isTheirs = () => app.run?.userId === fancier.id;
  if (!isTheirs() || (!phone.session.token && world.random.chance(0.5))) await app.signIn(fancier);
  await world.time.sleep(world.random.span(SECOND / 2, 4 * SECOND));
  if (!isTheirs()) return null;
  await submitPreviews(world, app.run);
  return app.run;
};

const photograph = async (world, phone, run, { fancier, race, bird }) => {
  const press = { fancier, bird, phone, run, app: phone.app };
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
  press.captureId = capture?.id;
  return capture;
};

const clockBird = async (world, phone, { fancier, birdId }) => {
  const { time, random } = world;
  const run = await pickUp(world, phone, fancier);
  const race = phone.cachedRaces?.userId === fancier.id && phone.cachedRaces.items[0];
  if (!run || !race || !canClock(race, time.now())) return true;

  const leaveCamera = phone.app.watchFixes(() => {});
  await time.sleep(random.span(200, 5 * SECOND));
  const bird = race.birds.find(({ id }) => id === birdId);
  const capture = await photograph(world, phone, run, { fancier, race, bird });
  leaveCamera();
  if (!capture) return false;

  await time.sleep(
    random.chance(0.85) ? random.span(200, 3 * SECOND) : random.span(SECOND, 3 * MINUTE),
  );
  if (phone.app.run !== run) await pickUp(world, phone, fancier);
  else if (random.chance(0.08)) {
    pressOf(world, capture).retaken = true;
    await run.attempt(run.engine.discard(capture.id));
    return false;
  } else if (random.chance(0.95)) {
    openApp(world, phone);
    await submit(world, run, capture);
  }
  return true;
};

/** Clocks each bird as it lands, and tries once more if the photo was not kept. */
export const waitAtLoft = async (world, household) => {
  const { time, random } = world;
  for (const [index, landing] of household.landings.entries()) {
    await time.sleep(landing.at - time.now());
    if (!(await clockBird(world, household.phone, landing))) {
      await clockBird(world, household.phone, landing);
    }
    const waitMs = (household.landings[index + 1]?.at ?? Infinity) - time.now();
    if (waitMs > 2 * MINUTE && random.chance(0.7)) {
      await time.sleep(random.span(SECOND, MINUTE));
      putToSleep(world, household.phone);
    }
  }
};
