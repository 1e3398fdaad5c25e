import { MINUTE, SECOND } from '#rules';
import { openApp } from './world/app.js';

export const pressOf = (world, { photoSha256 }) =>
  world.presses.find((it) => it.sha256 === photoSha256);

/** Now and then the wrong tile is tapped. */
export const tileTapped = ({ random }, { fancier, birdId, race }) => {
  const id = random.chance(0.25) ? random.pick(fancier.birdIds) : birdId;
  return race.birds.find((bird) => bird.id === id);
};

/** `press.said` holds the last bird that the app accepted, and any cut short since. */
const name = async (world, run, press, bird) => {
  const { random } = world;
  if (run.hasEnded) return null;
  const isChange = press.said.length > 0;
  if (!world.healed && random.chance(isChange ? 0.35 : 0.15))
    press.phone.writesUntilKill = random.between(0, 4);
  press.said.push(bird.id);
  const capture = await run.attempt(run.engine.name(press.captureId, bird));
  if (capture) press.said = [bird.id];
  return capture;
};

const changeBird = async (world, run, press, birdId = press.birdId) => {
  const bird = press.race.birds.find(({ id }) => id === birdId);
  const capture = await name(world, run, press, bird);
  if (!capture) return;
  world.count(`bird changed: ${capture.changeTo ? 'after' : 'before'} it could leave`);
  if (capture.changeTo) press.signedFor ??= capture.records.map(({ entryId }) => entryId);
};

/** A slip may be noticed while the record is queued, in flight or delivered. */
const thinkAgain = async (world, press) => {
  const { time, random } = world;
  for (let left = random.pick([0, 1, 1, 1, 2]); left > 0; left -= 1) {
    await time.sleep(random.span(SECOND / 4, 5 * MINUTE));
    if (world.healed) return;
    const { run } = openApp(world, press.phone);
    const birdId = left > 1 ? random.pick(press.fancier.birdIds) : press.birdId;
    if (run?.userId === press.fancier.id) await changeBird(world, run, press, birdId);
  }
};

/** Names the shot if need be, and submits it. */
export const submitShot = async (world, run, capture) => {
  const { time, random } = world;
  const press = Object.assign(pressOf(world, capture), { captureId: capture.id });
  if (capture.birdId === null) {
    if (!(await name(world, run, press, tileTapped(world, press)))) return;
    const isOvertaken = run.captures.some((it) => !it.birdId && it.firstSeq < capture.firstSeq);
    world.count(isOvertaken ? 'shot named out of order' : 'shot named in order');
    await time.sleep(random.span(200, 2 * SECOND));
  }
  const isMisnamed = () => press.said.at(-1) !== press.birdId;
  if (isMisnamed() && random.chance(0.2)) await changeBird(world, run, press);
  if (run.hasEnded || !(await run.attempt(run.engine.submit(capture.id)))) return;
  press.saved = true;
  if (isMisnamed()) thinkAgain(world, press).catch(world.fail);
};

/** The app asks for every waiting shot, and the fancier takes them in any order. */
export const submitWaiting = async (world, run, { unnamedToo = true } = {}) => {
  const waiting = (run?.captures ?? []).filter(
    ({ submitted, birdId }) => submitted === false && (unnamedToo || birdId),
  );
  for (const capture of world.random.shuffled(waiting)) await submitShot(world, run, capture);
};
